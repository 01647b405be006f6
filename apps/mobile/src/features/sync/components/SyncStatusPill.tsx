import {
  getEditItemKey,
  isItemEdit,
  isPending,
  type QueuedEdit,
} from '@kinrelay/shared/sync/queuedEdits';
import type { ReactNode } from 'react';
import { StatusPill } from '@/components/ui/StatusPill';
import { useEditQueueStore } from '@/store/useEditQueueStore';

const PILLS = {
  conflicted: { label: 'Needs a decision', tone: 'secondary', icon: 'call-split' },
  refused: { label: 'Change not saved', tone: 'error', icon: 'alert-circle-outline' },
  pending: { label: 'Pending sync', tone: 'warning', icon: 'cloud-upload-outline' },
} as const;

export interface SyncStatusPillProps {
  recordId: string;
  itemKey: string;
}

function getSyncState(
  entries: QueuedEdit[],
  { recordId, itemKey }: SyncStatusPillProps
): keyof typeof PILLS | null {
  const itemEntries = entries
    .filter((entry) => entry.recordId === recordId)
    .filter(
      ({ edit }) => getEditItemKey(edit) === itemKey || (isItemEdit(edit) && edit.scope === itemKey)
    );
  if (itemEntries.some(({ status }) => status.state === 'conflicted')) {
    return 'conflicted';
  }
  if (itemEntries.some(({ status }) => status.state === 'refused')) {
    return 'refused';
  }
  return itemEntries.some(isPending) ? 'pending' : null;
}

export function useSyncLabel(item: SyncStatusPillProps): string | null {
  const syncState = useEditQueueStore(({ entries }) => getSyncState(entries, item));
  return syncState && PILLS[syncState].label;
}

/** `itemKey` is the id of a list item, reminder or document, or a scope. Renders nothing when synced. */
export function SyncStatusPill(props: SyncStatusPillProps): ReactNode {
  const syncState = useEditQueueStore(({ entries }) => getSyncState(entries, props));
  return syncState && <StatusPill {...PILLS[syncState]} />;
}
