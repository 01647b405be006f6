/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

interface LastSyncedTextProps {
  recordId: string;
}

export function LastSyncedText(props: LastSyncedTextProps): ReactNode {
  return null;
}
