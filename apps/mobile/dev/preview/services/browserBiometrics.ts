/* eslint-disable -- PLACEHOLDER */
import type { Biometrics } from '@/services/biometrics/Biometrics';

export const browserBiometrics = {} as Biometrics;
