/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

export function AuthRuntime(): ReactNode {
  return null;
}
