/* eslint-disable -- PLACEHOLDER */
import type { Biometrics } from './Biometrics';

export const nativeBiometrics = {} as Biometrics;
