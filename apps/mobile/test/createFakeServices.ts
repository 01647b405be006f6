import { FakeBilling } from '../dev/FakeBilling';
import { FakeBiometrics } from './fakes/FakeBiometrics';
import { FakeConnectivity } from './fakes/FakeConnectivity';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { FakeDocumentPicker } from './fakes/FakeDocumentPicker';
import { FakeImagePicker } from './fakes/FakeImagePicker';
import { FakeLocalNotifications } from './fakes/FakeLocalNotifications';
import { FakePasskeys } from './fakes/FakePasskeys';
import { FakePdfViewer } from './fakes/FakePdfViewer';
import { FakePushService } from './fakes/FakePushService';
import { FakeShareSheet } from './fakes/FakeShareSheet';
import { InMemoryCredentialStore } from './fakes/InMemoryCredentialStore';
import { InMemoryFileCache } from './fakes/InMemoryFileCache';

export function createFakeServices() {
  return {
    apiUrl: 'https://kinrelay.example',
    deviceName: 'iPhone',
    clock: { now: () => new Date('2027-03-01T12:00:00Z') },
    billing: new FakeBilling(),
    biometrics: new FakeBiometrics(),
    connectivity: new FakeConnectivity(),
    credentialStore: new InMemoryCredentialStore(),
    datePicker: new FakeDatePicker(),
    documentPicker: new FakeDocumentPicker(),
    fileCache: new InMemoryFileCache(),
    imagePicker: new FakeImagePicker(),
    localNotifications: new FakeLocalNotifications(),
    passkeys: new FakePasskeys(),
    pdfViewer: new FakePdfViewer(),
    shareSheet: new FakeShareSheet(),
    pushService: new FakePushService(),
  };
}
