import { AuditLogScreen } from '@/features/audit/screens/AuditLogScreen';
import type { RouteTable } from '../RouteTable';

export type AuditParamList = {
  AuditLog: { recordId: string };
};

export const AUDIT_ROUTES: RouteTable<AuditParamList> = {
  AuditLog: { component: AuditLogScreen, path: 'records/:recordId/activity' },
};
