import type { Biometrics } from '@/services/biometrics/Biometrics';

/** A browser has no biometric prompt, so the check always passes. */
export const browserBiometrics: Biometrics = { authenticateUser: async () => 'passed' };
