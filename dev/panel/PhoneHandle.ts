import type { LaunchParameters, PreviewControls } from '../phone/PreviewControls';

/** A panel section's access to the phone in the iframe. */
export interface PhoneHandle {
  restartApp(parameters?: LaunchParameters): void;
  /** Returns undefined while the phone loads. */
  getControls(): PreviewControls | undefined;
}
