import { WebSocketPushService } from '@/services/push/WebSocketPushService';
import type { Services } from '@/services/Services';
import { FakeBilling } from '../FakeBilling';
import { API_URL } from './devApi';
import { browserBiometrics } from './services/browserBiometrics';
import { browserClock } from './services/browserClock';
import { browserConnectivity } from './services/browserConnectivity';
import { browserCredentialStore } from './services/browserCredentialStore';
import { browserDatePicker } from './services/browserDatePicker';
import { browserDocumentPicker } from './services/browserDocumentPicker';
import { browserFileCache } from './services/browserFileCache';
import { browserImagePicker } from './services/browserImagePicker';
import { browserLocalNotifications } from './services/browserLocalNotifications';
import { browserPasskeys } from './services/browserPasskeys';
import { browserPdfViewer } from './services/browserPdfViewer';
import { browserShareSheet } from './services/browserShareSheet';

export function createBrowserServices(): Services {
  return {
    apiUrl: API_URL,
    deviceName: window.name || 'Preview phone',
    clock: browserClock,
    billing: new FakeBilling(),
    biometrics: browserBiometrics,
    connectivity: browserConnectivity,
    credentialStore: browserCredentialStore,
    datePicker: browserDatePicker,
    documentPicker: browserDocumentPicker,
    fileCache: browserFileCache,
    imagePicker: browserImagePicker,
    localNotifications: browserLocalNotifications,
    passkeys: browserPasskeys,
    pdfViewer: browserPdfViewer,
    shareSheet: browserShareSheet,
    pushService: new WebSocketPushService(API_URL),
  };
}
