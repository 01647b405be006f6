/** `unavailable` means that the device has no usable biometrics and no passcode. */
export type BiometricResult = 'passed' | 'cancelled' | 'unavailable';

export interface Biometrics {
  /** Falls back to the device passcode. */
  authenticateUser(promptMessage: string): Promise<BiometricResult>;
}
