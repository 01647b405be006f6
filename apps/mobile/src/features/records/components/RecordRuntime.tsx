import { hasWriteGrant } from '@kinrelay/shared/members/permissions';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useRecords } from '@/store/recordSelectors';
import { useRecordIndexStore } from '@/store/useRecordCacheStore';
import { publishFormDraft } from '../store/publishFormDraft';
import { deleteDraft, useDraftStore } from '../store/useDraftStore';

function publishFormDrafts(): void {
  for (const { target } of Object.values(useDraftStore.getState().drafts)) {
    if (target.itemId === null) {
      void publishFormDraft(target);
    }
  }
}

/** A record that is indexed but not loaded has an unreadable file, and its access has not ended. */
function deleteInaccessibleDrafts(records: RecordSnapshot[], indexedRecordIds: string[]): void {
  for (const { target } of Object.values(useDraftStore.getState().drafts)) {
    const record = records.find(({ id }) => id === target.recordId);
    const hasAccess = record
      ? hasWriteGrant(record.permissions, target.scope)
      : indexedRecordIds.includes(target.recordId);
    if (!hasAccess) {
      deleteDraft(target);
    }
  }
}

/** Publishes form drafts at start-up and on an app switch, and deletes drafts when access ends. */
export function RecordRuntime(): ReactNode {
  const records = useRecords();
  const { syncedAtByRecordId } = useRecordIndexStore();

  useEffect(() => {
    deleteInaccessibleDrafts(records, Object.keys(syncedAtByRecordId));
  }, [records, syncedAtByRecordId]);

  useEffect(() => {
    publishFormDrafts();
    const subscription = AppState.addEventListener('change', publishFormDrafts);
    return () => subscription.remove();
  }, []);

  return null;
}
