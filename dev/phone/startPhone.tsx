import './phone.css';

import type { Root } from 'react-dom/client';
import { z } from 'zod';

import { App } from '@/App';

import { usePreviewSettings } from '../previewSettings';
import { createEmitter } from '../standIns/createEmitter';
import { createPreviewServices } from './createPreviewServices';
import { emulateFontScale } from './emulateFontScale';
import { loadFonts } from './loadFonts';
import { lockClippedViews } from './lockClippedViews';
import { installReactNativeShims, pressBack } from './reactNativeShims';
import { resetPhone } from './resetPhone';

const launchParametersSchema = z.object({
  data: z.enum(['empty', 'sample', 'large', 'huge']).optional(),
  link: z.string().optional(),
});

export async function startPhone(root: Root): Promise<void> {
  const { data, link } = launchParametersSchema.parse(
    Object.fromEntries(new URLSearchParams(location.search)),
  );
  history.replaceState(null, '', '/');
  const incomingUrls = createEmitter<string>();
  const services = createPreviewServices(link ?? null, incomingUrls);
  if (data) await resetPhone(data, services.getNow());
  await loadFonts();

  const { platform, textSize, systemBars } = usePreviewSettings.getState();
  installReactNativeShims();
  lockClippedViews();
  if (textSize === '200%') emulateFontScale(2);
  if (systemBars === 'visible' || window.frameElement) document.body.dataset.systemBars = platform;
  usePreviewSettings.subscribe((settings) => {
    if (settings.platform !== platform || settings.textSize !== textSize) location.reload();
  });

  window.preview = {
    services,
    updateSettings: (settings) => usePreviewSettings.setState(settings),
    deliverUrl: incomingUrls.emit,
    openUrl: (url) => services.links.openUrl(url),
    pressBack,
  };
  root.render(<App services={services} platform={platform} />);
}
