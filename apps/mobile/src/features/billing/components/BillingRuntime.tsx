/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

export function BillingRuntime(): ReactNode {
  return null;
}
