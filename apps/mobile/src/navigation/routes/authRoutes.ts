import type { RouteTable } from '../RouteTable';

export type AuthParamList = {
  Security: undefined;
};

// PLACEHOLDER
export const AUTH_ROUTES: RouteTable<AuthParamList> = {};
