import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { CredentialName, CredentialStore } from './CredentialStore';

function getServiceName(name: CredentialName): string {
  return `app.kinrelay.${name}`;
}

export const nativeCredentialStore: CredentialStore = {
  async getCredential(name) {
    const credentials = await getGenericPassword({ service: getServiceName(name) });
    return credentials ? credentials.password : null;
  },

  async setCredential(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getServiceName(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store credential "${name}"`);
    }
  },

  async removeCredential(name) {
    await resetGenericPassword({ service: getServiceName(name) });
  },
};
