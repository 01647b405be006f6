/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

export function KeyRuntime(): ReactNode {
  return null;
}
