import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { applyPendingEdits } from '@kinrelay/shared/sync/applyPendingEdits';
import { isOverlaidOn, type RecordEdit } from '@kinrelay/shared/sync/queuedEdits';
import { useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';
import { getQueuedEdits, useEditQueueStore } from './useEditQueueStore';
import { findSnapshot, useRecordCacheStore } from './useRecordCacheStore';

const resultBySnapshot = new WeakMap<
  RecordSnapshot,
  { edits: RecordEdit[]; record: RecordSnapshot }
>();
let latestRecords: RecordSnapshot[] = [];

/** Memoized on the edits and not their status, so that sending an edit re-renders no screen. */
function getEditedRecord(snapshot: RecordSnapshot): RecordSnapshot {
  const entries = getQueuedEdits().filter((entry) => isOverlaidOn(entry, snapshot));
  const edits = entries.map((entry) => entry.edit);
  let result = resultBySnapshot.get(snapshot);
  if (!result || !shallow(result.edits, edits)) {
    result = { edits, record: applyPendingEdits(snapshot, entries) };
    resultBySnapshot.set(snapshot, result);
  }
  return result.record;
}

/** Calls `listener` whenever `getRecords` may have changed. Returns a function that stops. */
export function subscribeToRecords(listener: () => void): () => void {
  const unsubscribeFromCache = useRecordCacheStore.subscribe(listener);
  const unsubscribeFromQueue = useEditQueueStore.subscribe(listener);
  return () => {
    unsubscribeFromCache();
    unsubscribeFromQueue();
  };
}

export function getRecords(): RecordSnapshot[] {
  const records = useRecordCacheStore.getState().snapshots.map(getEditedRecord);
  if (!shallow(records, latestRecords)) {
    latestRecords = records;
  }
  return latestRecords;
}

export function getRecord(recordId: string): RecordSnapshot | undefined {
  const snapshot = findSnapshot(recordId);
  return snapshot && getEditedRecord(snapshot);
}

/** Every cached record, with its pending edits applied. References are stable between changes. */
export function useRecords(): RecordSnapshot[] {
  return useSyncExternalStore(subscribeToRecords, getRecords);
}

export function useRecord(recordId: string): RecordSnapshot | undefined {
  return useSyncExternalStore(subscribeToRecords, () => getRecord(recordId));
}
