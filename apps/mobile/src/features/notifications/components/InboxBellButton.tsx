/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

export function InboxBellButton(): ReactNode {
  return null;
}
