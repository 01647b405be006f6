import { PlanScreen } from '@/features/billing/screens/PlanScreen';
import { AppearanceScreen } from '@/features/settings/screens/AppearanceScreen';
import { DataExportScreen } from '@/features/settings/screens/DataExportScreen';
import { DeleteAccountScreen } from '@/features/settings/screens/DeleteAccountScreen';
import { ProfileScreen } from '@/features/settings/screens/ProfileScreen';
import { SupportScreen } from '@/features/settings/screens/SupportScreen';
import type { RouteTable } from '@/navigation/RouteTable';

export type SettingsParamList = {
  Plan: undefined;
  Profile: undefined;
  Appearance: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
  Support: undefined;
};

export const SETTINGS_ROUTES: RouteTable<SettingsParamList> = {
  Plan: { component: PlanScreen, path: 'plan' },
  Profile: { component: ProfileScreen, path: 'profile' },
  Appearance: { component: AppearanceScreen, path: 'appearance' },
  DataExport: { component: DataExportScreen, path: 'export' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'delete-account' },
  Support: { component: SupportScreen, path: 'support' },
};
