import { formatDateTime } from '@kinrelay/shared/common/dates';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useRecordIndexStore } from '@/store/useRecordCacheStore';

interface LastSyncedTextProps {
  recordId: string;
}

export function LastSyncedText({ recordId }: LastSyncedTextProps): ReactNode {
  const syncedAt = useRecordIndexStore((state) => state.syncedAtByRecordId[recordId]);
  return syncedAt ? (
    <AppText variant="caption">Last synced {formatDateTime(syncedAt)}</AppText>
  ) : null;
}
