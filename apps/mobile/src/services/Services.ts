import type { Billing } from './billing/Billing';
import type { Biometrics } from './biometrics/Biometrics';
import type { Connectivity } from './connectivity/Connectivity';
import type { CredentialStore } from './credentialStore/CredentialStore';
import type { DatePicker } from './datePicker/DatePicker';
import type { DocumentPicker } from './documentPicker/DocumentPicker';
import type { FileCache } from './fileCache/FileCache';
import type { ImagePicker } from './imagePicker/ImagePicker';
import type { LocalNotifications } from './localNotifications/LocalNotifications';
import type { Passkeys } from './passkeys/Passkeys';
import type { PdfViewer } from './pdfViewer/PdfViewer';
import type { ShareSheet } from './shareSheet/ShareSheet';
import type { PushService } from './push/PushService';

/** Everything that the app takes from the device. An entry point builds it. */
export interface Services {
  apiUrl: string;
  /** Names this phone in the account's device list. */
  deviceName: string;
  clock: { now(): Date };
  billing: Billing;
  biometrics: Biometrics;
  connectivity: Connectivity;
  credentialStore: CredentialStore;
  datePicker: DatePicker;
  documentPicker: DocumentPicker;
  fileCache: FileCache;
  imagePicker: ImagePicker;
  localNotifications: LocalNotifications;
  passkeys: Passkeys;
  pdfViewer: PdfViewer;
  shareSheet: ShareSheet;
  pushService: PushService;
}

let installedServices: Services | undefined;

export function installServices(services: Services): void {
  installedServices = services;
}

export function getServices(): Services {
  if (!installedServices) {
    throw new Error('getServices was called before installServices');
  }
  return installedServices;
}
