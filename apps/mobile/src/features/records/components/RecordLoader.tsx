import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRecordViewReport } from '@/features/sync/hooks/useRecordViewReport';
import { useRecord } from '@/store/recordSelectors';
import { syncRecords } from '@/store/syncRecords';
import { useRecordCacheStore } from '@/store/useRecordCacheStore';

interface RecordLoaderProps {
  recordId: string;
  /** The screen's title while there is no record to show. */
  title: string;
  /** Returns the whole `Screen`. */
  children: (record: RecordSnapshot) => ReactNode;
}

/** Renders the cached record, or the loading, error or missing state when there is none. */
export function RecordLoader({ recordId, title, children }: RecordLoaderProps): ReactNode {
  const record = useRecord(recordId);
  const status = useRecordCacheStore((state) => state.status);
  const error = useRecordCacheStore((state) => state.error);
  useRecordViewReport(record);
  if (record) {
    return children(record);
  }
  return (
    <Screen title={title}>
      {status === 'loading' && <Skeleton />}
      {status === 'error' && <ErrorNotice error={error} onRetry={syncRecords} />}
      {status === 'ready' && (
        <EmptyState
          icon="lock-outline"
          title="This record is not available"
          message="It is no longer shared with you. Ask its owner if you still need it."
        />
      )}
    </Screen>
  );
}
