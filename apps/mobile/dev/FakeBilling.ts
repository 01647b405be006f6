/* eslint-disable -- PLACEHOLDER */
import type { Billing } from '@/services/billing/Billing';

export class FakeBilling implements Billing {}
