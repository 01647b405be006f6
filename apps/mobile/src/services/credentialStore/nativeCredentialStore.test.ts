import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { nativeCredentialStore } from './nativeCredentialStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it.each([
  [{ username: 'sessionToken', password: 'token' }, 'token'],
  [false, null],
])('maps the keychain result %j to %j', async (result, expectedValue) => {
  getGenericPassword.mockResolvedValue(result);

  expect(await nativeCredentialStore.getCredential('sessionToken')).toBe(expectedValue);
});

it('does not report an unreadable credential as missing', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(nativeCredentialStore.getCredential('storageKey')).rejects.toThrow('not allowed');
});

it('stores a credential under its own service, for this device only', async () => {
  setGenericPassword.mockResolvedValue({ service: 'app.kinrelay.privateKey' });

  await nativeCredentialStore.setCredential('privateKey', 'key');

  expect(setGenericPassword).toHaveBeenLastCalledWith('privateKey', 'key', {
    service: 'app.kinrelay.privateKey',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain does not store a credential', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(nativeCredentialStore.setCredential('privateKey', 'key')).rejects.toThrow(
    'The keychain did not store credential "privateKey"'
  );
});

it('removes only the named credential', async () => {
  await nativeCredentialStore.removeCredential('sessionToken');

  expect(resetGenericPassword.mock.calls).toEqual([[{ service: 'app.kinrelay.sessionToken' }]]);
});
