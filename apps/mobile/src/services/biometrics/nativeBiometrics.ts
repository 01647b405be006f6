import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from './Biometrics';

export const nativeBiometrics: Biometrics = {
  async authenticateUser(promptMessage) {
    const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });
    try {
      const { success } = await biometrics.simplePrompt({ promptMessage });
      return success ? 'passed' : 'cancelled';
    } catch {
      // The prompt rejects, with no stable error code, on a lockout or when no passcode is set.
      return 'unavailable';
    }
  },
};
