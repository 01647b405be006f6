import type { RecordScope } from '@kinrelay/shared/records/scopes';
import { ItemHistoryScreen } from '@/features/sync/screens/ItemHistoryScreen';
import { SyncStatusScreen } from '@/features/sync/screens/SyncStatusScreen';
import type { RouteTable } from '../RouteTable';

export type SyncParamList = {
  SyncStatus: undefined;
  ItemHistory: { recordId: string; scope: RecordScope; itemId?: string };
};

export const SYNC_ROUTES: RouteTable<SyncParamList> = {
  SyncStatus: { component: SyncStatusScreen, path: 'sync' },
  ItemHistory: { component: ItemHistoryScreen, path: 'records/:recordId/history/:scope/:itemId?' },
};
