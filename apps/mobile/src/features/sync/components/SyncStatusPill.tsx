/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

interface SyncStatusPillProps {
  recordId: string;
  itemKey: string;
}

/** `itemKey` is the id of a list item, reminder or document, or a scope. Renders nothing when synced. */
export function SyncStatusPill(props: SyncStatusPillProps): ReactNode {
  return null;
}
