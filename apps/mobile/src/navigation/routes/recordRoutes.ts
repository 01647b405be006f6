import type { RecordScope } from '@kinrelay/shared/records/scopes';
import { IntakeWizardScreen } from '@/features/intake/screens/IntakeWizardScreen';
import {
  ItemEditorScreen,
  type ItemEditorParams,
} from '@/features/records/screens/ItemEditorScreen';
import { RecordOverviewScreen } from '@/features/records/screens/RecordOverviewScreen';
import { RecordScopeScreen } from '@/features/records/screens/RecordScopeScreen';
import { RecordSearchScreen } from '@/features/records/screens/RecordSearchScreen';
import type { RouteTable } from '../RouteTable';

export type RecordParamList = {
  RecordOverview: { recordId: string };
  IntakeWizard: { recordId: string };
  RecordScope: { recordId: string; scope: RecordScope };
  ItemEditor: ItemEditorParams;
  RecordSearch: { recordId: string };
};

export const RECORD_ROUTES: RouteTable<RecordParamList> = {
  RecordOverview: { component: RecordOverviewScreen, path: 'records/:recordId' },
  IntakeWizard: { component: IntakeWizardScreen, path: 'records/:recordId/intake' },
  RecordScope: { component: RecordScopeScreen, path: 'records/:recordId/parts/:scope' },
  ItemEditor: { component: ItemEditorScreen, path: 'records/:recordId/parts/:scope/items/:itemId' },
  RecordSearch: { component: RecordSearchScreen, path: 'records/:recordId/search' },
};
