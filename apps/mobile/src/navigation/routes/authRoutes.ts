import type { RouteTable } from '../RouteTable';

export type AuthParamList = {
  Security: undefined;
  RestoreKey: undefined;
};

// PLACEHOLDER
export const AUTH_ROUTES: RouteTable<AuthParamList> = {};
