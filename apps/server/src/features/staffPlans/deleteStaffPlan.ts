import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { markRecordChanged } from '../records/markRecordChanged';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { auditStaffPlanEvent } from './auditStaffPlanEvent';
import { getStaffPlan } from './listStaffPlans';
import { syncStaffPlanGrants } from './syncStaffPlanGrants';
import { staffPlans } from './tables';

/** Also deletes the plan's shift notes, and ends the access that it gave. */
export async function deleteStaffPlan(
  dependencies: Dependencies,
  access: RecordAccess,
  planId: string
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    await markRecordChanged(context, access.recordId);
    const plan = await getStaffPlan(context, access, planId);
    await context.database.delete(staffPlans).where(eq(staffPlans.id, planId));
    await syncStaffPlanGrants(context, access.recordId);
    await auditStaffPlanEvent(context, access, 'staff_plan.deleted', plan);
  });
}
