import type { AuditAction } from '@kinrelay/shared/audit/auditActions';
import type { StaffPlan } from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import type { TransactionContext } from '../../database/runInTransaction';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import type { RecordAccess } from '../records/resolveRecordAccess';

export async function auditStaffPlanEvent(
  context: TransactionContext,
  { recordId, caller }: RecordAccess,
  action: AuditAction,
  { id, fields }: Pick<StaffPlan, 'id' | 'fields'>
): Promise<void> {
  await insertAuditEvent(context, {
    recordId,
    actor: caller,
    action,
    target: id,
    targetLabel: fields.title,
  });
}
