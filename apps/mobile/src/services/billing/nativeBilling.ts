/* eslint-disable -- PLACEHOLDER */
import type { Billing } from './Billing';

export const nativeBilling = {} as Billing;
