/* eslint-disable -- PLACEHOLDER */
import type { DatePicker } from '@/services/datePicker/DatePicker';

export const browserDatePicker = {} as DatePicker;
