import { createDriveBackupStore } from '@/api/driveBackupStore';
import type { Device } from '@/services/Device';
import type { Services } from '@/services/Services';

import { version } from '../../app.json';
import { createFakeBilling, type FakeBilling } from '../billing/createFakeBilling';
import { usePreviewStoreAccount } from '../billing/usePreviewStoreAccount';
import { createShareSheet } from '../dialogs/createShareSheet';
import { openSystemBrowser } from '../dialogs/openSystemBrowser';
import { PreviewDatePicker } from '../dialogs/PreviewDatePicker';
import { usePreviewSettings } from '../previewSettings';
import type { Emitter } from '../standIns/createEmitter';
import { createFakeNetwork } from '../standIns/createFakeNetwork';
import { createFileStore } from '../standIns/createFileStore';
import { createPdfExporter } from '../standIns/createPdfExporter';
import { createTokenStore } from '../standIns/createTokenStore';
import { previewDatabases, previewStorage } from './previewDatabases';
import { previewDocumentPicker, previewPhotoPicker } from './previewPickers';
import { previewScanner } from './previewScanner';
import { sendPreviewRequest } from './sendPreviewRequest';

const DEFAULT_SERVER_URL = String(import.meta.env.PREVIEW_SERVER_URL ?? 'http://127.0.0.1:4000');

export interface PreviewServices extends Services {
  billing: FakeBilling;
}

const previewDevice: Device = {
  appVersion: version,
  getRegionCode: () => new Intl.Locale(navigator.language).maximize().region ?? 'US',
  uses24HourClock: () => !Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions().hour12,
  copyText: (text) => void navigator.clipboard.writeText(text),
  overrideColorScheme: () => undefined,
  hideSplashScreen: () => undefined,
};

export function createPreviewServices(
  initialUrl: string | null,
  incomingUrls: Emitter<string>,
): PreviewServices {
  const fileStore = createFileStore(previewDatabases.files);
  const network = createFakeNetwork();
  network.setOnline(usePreviewSettings.getState().network === 'online');
  usePreviewSettings.subscribe((settings) => network.setOnline(settings.network === 'online'));

  const services: Omit<PreviewServices, 'backupStore'> = {
    serverUrl: usePreviewSettings.getState().serverUrl ?? DEFAULT_SERVER_URL,
    httpAdapter: sendPreviewRequest,
    getNow: () => new Date(Date.now() + usePreviewSettings.getState().clockOffsetMs),
    storage: previewStorage,
    tokenStore: createTokenStore(previewDatabases.tokens),
    fileStore,
    network,
    links: {
      getInitialUrl: async () => initialUrl,
      subscribe: incomingUrls.subscribe,
      openUrl: (url) => openSystemBrowser({ url }, incomingUrls.emit),
      openAppSettings: () => openSystemBrowser({ url: 'app-settings:' }, incomingUrls.emit),
    },
    device: previewDevice,
    haptics: { playTick: () => undefined, playSuccess: () => undefined },
    barcodeScanner: previewScanner,
    DatePicker: PreviewDatePicker,
    photoPicker: previewPhotoPicker,
    documentPicker: previewDocumentPicker,
    pdfExporter: createPdfExporter(fileStore),
    shareSheet: createShareSheet(fileStore),
    billing: createFakeBilling(usePreviewStoreAccount),
  };
  return { ...services, backupStore: createDriveBackupStore(services) };
}
