import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const previewSettingsSchema = z.object({
  platform: z.enum(['ios', 'android']).default('ios'),
  textSize: z.enum(['100%', '200%']).default('100%'),
  systemBars: z.enum(['hidden', 'visible']).default('hidden'),
  network: z.enum(['online', 'offline']).default('online'),
  server: z.enum(['normal', 'slow', 'unresponsive', 'failing']).default('normal'),
  camera: z.enum(['granted', 'undetermined', 'denied', 'unavailable']).default('granted'),
  storage: z.enum(['normal', 'writeFailure', 'readFailure']).default('normal'),
  /** Overrides PREVIEW_SERVER_URL. It takes effect at the next launch. */
  serverUrl: z.url().optional(),
  /** How far the phone's clock is ahead of the computer's. */
  clockOffsetMs: z.coerce.number().default(0),
});

export type PreviewSettings = z.infer<typeof previewSettingsSchema>;

export const usePreviewSettings = create<PreviewSettings>()(
  persist(() => previewSettingsSchema.parse({}), { name: 'previewSettings' }),
);

// The panel and the phone are separate windows that share localStorage.
window.addEventListener('storage', () => void usePreviewSettings.persist.rehydrate());

/** Applies each URL parameter that has the name of a setting. Throws on an unknown value. */
export function applySettingsParameters(parameters: URLSearchParams): void {
  const settings = { ...usePreviewSettings.getState(), ...Object.fromEntries(parameters) };
  usePreviewSettings.setState(previewSettingsSchema.parse(settings));
}
