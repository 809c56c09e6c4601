import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';

import { createDriveBackupStore } from '@/api/driveBackupStore';
import type { Services } from '@/services/Services';

import { barcodeScanner } from './barcodeScanner';
import { billing } from './billing';
import { DatePickerDialog } from './DatePickerDialog';
import { createDevice } from './device';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { links } from './links';
import { createNetworkMonitor } from './networkMonitor';
import { pdfExporter } from './pdfExporter';
import { photoPicker } from './photoPicker';
import { getServerUrl } from './serverUrl';
import { shareSheet } from './shareSheet';
import { createTokenStore } from './tokenStore';

export function createNativeServices(appVersion: string): Services {
  const services = {
    serverUrl: getServerUrl(),
    httpAdapter: getAdapter('xhr'),
    getNow: () => new Date(),
    storage: createAsyncStorage('records'),
    tokenStore: createTokenStore(createAsyncStorage('installation')),
    fileStore,
    network: createNetworkMonitor(),
    links,
    device: createDevice(appVersion),
    haptics,
    barcodeScanner,
    DatePicker: DatePickerDialog,
    photoPicker,
    documentPicker,
    pdfExporter,
    shareSheet,
    billing,
  };
  return { ...services, backupStore: createDriveBackupStore(services) };
}
