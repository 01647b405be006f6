/* eslint-disable -- PLACEHOLDER */
import type { Passkeys } from '@/services/passkeys/Passkeys';

export const browserPasskeys = {} as Passkeys;
