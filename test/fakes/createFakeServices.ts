import type { Haptics } from '@/services/Haptics';
import type { PdfExporter } from '@/services/PdfExporter';
import type { Services } from '@/services/Services';

import { createFakeBilling, type FakeBilling } from '../../dev/billing/createFakeBilling';
import { createFakeNetwork, type FakeNetwork } from '../../dev/standIns/createFakeNetwork';
import { createFileStore } from '../../dev/standIns/createFileStore';
import { createPdfExporter } from '../../dev/standIns/createPdfExporter';
import { createTokenStore } from '../../dev/standIns/createTokenStore';
import { createFakeBackupStore, type FakeBackupStore } from './createFakeBackupStore';
import { createFakeDatePicker, type FakeDatePicker } from './createFakeDatePicker';
import { createFakeDevice, type FakeDevice } from './createFakeDevice';
import { createFakeHttp, type FakeHttp } from './createFakeHttp';
import { createFakeLinks, type FakeLinks } from './createFakeLinks';
import {
  createFakeDocumentPicker,
  createFakePhotoPicker,
  type FakeDocumentPicker,
  type FakePhotoPicker,
} from './createFakePickers';
import { createFakeScanner, type FakeScanner } from './createFakeScanner';
import { createFakeShareSheet, type FakeShareSheet } from './createFakeShareSheet';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';
import { createMemoryItemStore } from './createMemoryItemStore';

export interface FakeServices extends Services {
  /** `getNow` returns `clock.now`, which changes only when a test assigns it. */
  clock: { now: Date };
  http: FakeHttp;
  datePicker: FakeDatePicker;
  storage: FakeStorage;
  network: FakeNetwork;
  links: FakeLinks;
  device: FakeDevice;
  haptics: jest.Mocked<Haptics>;
  barcodeScanner: FakeScanner;
  photoPicker: FakePhotoPicker;
  documentPicker: FakeDocumentPicker;
  pdfExporter: jest.Mocked<PdfExporter>;
  shareSheet: FakeShareSheet;
  billing: FakeBilling;
  backupStore: FakeBackupStore;
}

export interface FakeServicesOptions {
  /** Defaults to Monday, June 15, 2026 at 19:30 local time. */
  now?: Date;
  storageEntries?: Record<string, string>;
}

/** The services of one phone. Render the app with the same object again to simulate a restart. */
export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
  const clock = { now: options.now ?? new Date(2026, 5, 15, 19, 30) };
  const getNow = () => new Date(clock.now);
  const network = createFakeNetwork();
  const http = createFakeHttp(network);
  const datePicker = createFakeDatePicker();
  const fileStore = createFileStore(createMemoryItemStore());
  return {
    clock,
    getNow,
    network,
    http,
    httpAdapter: http.sendRequest,
    serverUrl: 'https://oncemore.test',
    datePicker,
    DatePicker: datePicker.Dialog,
    fileStore,
    storage: createFakeStorage(options.storageEntries),
    tokenStore: createTokenStore(createMemoryItemStore()),
    links: createFakeLinks(),
    device: createFakeDevice(),
    haptics: { playTick: jest.fn(), playSuccess: jest.fn() },
    barcodeScanner: createFakeScanner(),
    photoPicker: createFakePhotoPicker(),
    documentPicker: createFakeDocumentPicker(),
    pdfExporter: { exportPdf: jest.fn(createPdfExporter(fileStore).exportPdf) },
    shareSheet: createFakeShareSheet(fileStore),
    billing: createFakeBilling(),
    backupStore: createFakeBackupStore({ network, getNow }),
  };
}
