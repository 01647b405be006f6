/* eslint-disable -- PLACEHOLDER */
import type { Passkeys } from './Passkeys';

export const nativePasskeys = {} as Passkeys;
