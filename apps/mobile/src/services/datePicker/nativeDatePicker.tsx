/* eslint-disable -- PLACEHOLDER */
import type { DatePicker } from './DatePicker';

export const nativeDatePicker = {} as DatePicker;
