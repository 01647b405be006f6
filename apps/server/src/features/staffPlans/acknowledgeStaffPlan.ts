import { isDeepStrictEqual } from 'node:util';
import { createFingerprint, type Fingerprint } from '@kinrelay/shared/exports/fingerprints';
import { listStaffPlanParts } from '@kinrelay/shared/staffPlans/acknowledgement';
import { eq } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { getPrintableRecord } from '../exports/getPrintableRecord';
import { markRecordChanged } from '../records/markRecordChanged';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { auditStaffPlanEvent } from './auditStaffPlanEvent';
import { getStaffPlan } from './listStaffPlans';
import { staffPlanAssignments } from './tables';

async function getOwnAssignmentId(
  { database }: TransactionContext,
  { permissions: { memberId } }: RecordAccess,
  planId: string
): Promise<string> {
  const assignments = await database
    .select({ id: staffPlanAssignments.id, memberId: staffPlanAssignments.memberId })
    .from(staffPlanAssignments)
    .where(eq(staffPlanAssignments.planId, planId));
  const assignment = assignments.find((row) => row.memberId === memberId);
  if (!assignment) {
    throw new ForbiddenError('access_denied', `planId ${planId} is not assigned to the caller`);
  }
  return assignment.id;
}

/** Throws `staff_plan_fingerprint_stale` unless the worker's phone showed the current content. */
export async function acknowledgeStaffPlan(
  dependencies: Dependencies,
  access: RecordAccess,
  planId: string,
  fingerprint: Fingerprint
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const revision = await markRecordChanged(context, access.recordId);
    const plan = await getStaffPlan(context, access, planId);
    const assignmentId = await getOwnAssignmentId(context, access, planId);
    const parts = listStaffPlanParts(
      await getPrintableRecord(context, access.recordId),
      plan.fields
    );
    if (!isDeepStrictEqual(fingerprint, createFingerprint(parts))) {
      throw new ConflictError(
        'staff_plan_fingerprint_stale',
        `fingerprint does not match the current content of planId ${planId}`
      );
    }

    const acknowledgement = { at: context.now.toISOString(), fingerprint };
    await context.database
      .update(staffPlanAssignments)
      .set({
        content: context.keyRing.encrypt(assignmentId, { acknowledgement }),
        checkedRevision: revision,
      })
      .where(eq(staffPlanAssignments.id, assignmentId));
    await auditStaffPlanEvent(context, access, 'staff_plan.acknowledged', plan);
  });
}
