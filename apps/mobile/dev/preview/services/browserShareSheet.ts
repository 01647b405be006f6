/* eslint-disable -- PLACEHOLDER */
import type { ShareSheet } from '@/services/shareSheet/ShareSheet';

export const browserShareSheet = {} as ShareSheet;
