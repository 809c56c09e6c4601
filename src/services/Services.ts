import type { AxiosAdapter } from 'axios';

import type { BackupStore } from './BackupStore';
import type { BarcodeScanner } from './BarcodeScanner';
import type { Billing } from './Billing';
import type { DatePicker } from './DatePicker';
import type { Device } from './Device';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Links } from './Links';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PdfExporter } from './PdfExporter';
import type { PhotoPicker } from './PhotoPicker';
import type { ShareSheet } from './ShareSheet';
import type { TokenStore } from './TokenStore';

/** Everything that the app needs from the phone. The entry point passes it to `App`. */
export interface Services {
  /** The base URL of the Oncemore server, without a trailing slash. */
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  getNow: () => Date;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  fileStore: FileStore;
  network: NetworkMonitor;
  links: Links;
  device: Device;
  haptics: Haptics;
  barcodeScanner: BarcodeScanner;
  DatePicker: DatePicker;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  pdfExporter: PdfExporter;
  shareSheet: ShareSheet;
  billing: Billing;
  backupStore: BackupStore;
}
