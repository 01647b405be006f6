/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

export function NotificationRuntime(): ReactNode {
  return null;
}
