/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

export function SyncRuntime(): ReactNode {
  return null;
}
