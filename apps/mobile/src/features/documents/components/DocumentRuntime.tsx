/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

export function DocumentRuntime(): ReactNode {
  return null;
}
