import type { RecordScope } from '@kinrelay/shared/records/scopes';
import type { RouteTable } from '../RouteTable';

export type RecordParamList = {
  RecordOverview: { recordId: string };
  IntakeWizard: { recordId: string };
  RecordScope: { recordId: string; scope: RecordScope };
};

// PLACEHOLDER
export const RECORD_ROUTES: RouteTable<RecordParamList> = {};
