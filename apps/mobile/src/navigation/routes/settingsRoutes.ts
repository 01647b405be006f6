import type { RouteTable } from '../RouteTable';

export type SettingsParamList = {
  Plan: undefined;
};

// PLACEHOLDER
export const SETTINGS_ROUTES: RouteTable<SettingsParamList> = {};
