import type { RecordScope } from '@kinrelay/shared/records/scopes';
import type { RouteTable } from '../RouteTable';

export type SyncParamList = {
  SyncStatus: undefined;
  ItemHistory: { recordId: string; scope: RecordScope; itemId?: string };
};

// PLACEHOLDER
export const SYNC_ROUTES: RouteTable<SyncParamList> = {};
