/* eslint-disable -- PLACEHOLDER */
import type { ShareSheet } from './ShareSheet';

export const nativeShareSheet = {} as ShareSheet;
