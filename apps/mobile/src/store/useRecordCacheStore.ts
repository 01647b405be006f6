/* eslint-disable -- PLACEHOLDER */
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { createUserStore } from './createStores';

interface RecordCacheState {
  snapshots: RecordSnapshot[];
  status: 'loading' | 'ready' | 'error';
  error: unknown;
}

export const useRecordCacheStore = createUserStore<RecordCacheState>({
  snapshots: [],
  status: 'loading',
  error: null,
});
