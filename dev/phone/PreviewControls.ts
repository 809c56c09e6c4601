import type { PreviewSettings } from '../previewSettings';
import type { PreviewServices } from './createPreviewServices';

export type DataSetName = 'empty' | 'sample' | 'large' | 'huge';

/** URL parameters that apply to one launch. A reload restarts the app without them. */
export interface LaunchParameters {
  /** Erases the phone and then stores this data set. */
  data?: DataSetName;
  /** The `oncemore://` link that starts the app. */
  link?: string;
}

/** What the panel and Playwright can do to the running phone. */
export interface PreviewControls {
  services: PreviewServices;
  updateSettings(settings: Partial<PreviewSettings>): void;
  /** Delivers a link to the running app. */
  deliverUrl(url: string): void;
  /** Opens `url` in the system browser stand-in, like a link tapped in a message. */
  openUrl(url: string): Promise<void>;
  /** Presses Android's back button, for the app's own `BackHandler` listeners. */
  pressBack(): void;
}

declare global {
  interface Window {
    /** Defined in the phone's window just before the app renders. */
    preview: PreviewControls;
  }
}
