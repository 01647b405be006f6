import type { RouteTable } from '../RouteTable';

export type AuditParamList = {
  AuditLog: { recordId: string };
};

// PLACEHOLDER
export const AUDIT_ROUTES: RouteTable<AuditParamList> = {};
