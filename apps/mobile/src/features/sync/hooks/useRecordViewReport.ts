import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { isViewAudited } from '@kinrelay/shared/sync/isViewAudited';
import { useEffect } from 'react';
import { enqueueRecordView } from '@/store/recordViews';
import { useIsAppActive } from './useIsAppActive';

/** Reports that a member sees the cached `record`, on mount and on return to the foreground. */
export function useRecordViewReport(record: RecordSnapshot | undefined): void {
  const isAppActive = useIsAppActive();
  const viewedRecordId = record && isViewAudited(record.permissions) ? record.id : null;

  useEffect(() => {
    if (isAppActive && viewedRecordId) {
      enqueueRecordView(viewedRecordId);
    }
  }, [isAppActive, viewedRecordId]);
}
