import { isDeepStrictEqual } from 'node:util';
import {
  MAX_STAFF_PLAN_COUNT,
  type SaveStaffPlanRequest,
  type StaffPlanFields,
} from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import { eq } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { ConflictError } from '../../http/errors';
import { markRecordChanged } from '../records/markRecordChanged';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { auditStaffPlanEvent } from './auditStaffPlanEvent';
import { listStaffPlans } from './listStaffPlans';
import { staffPlans } from './tables';

async function insertStaffPlan(
  context: TransactionContext,
  access: RecordAccess,
  id: string,
  fields: StaffPlanFields
): Promise<void> {
  const { database, keyRing, now } = context;
  const { recordId } = access;
  const planCount = await database.$count(staffPlans, eq(staffPlans.recordId, recordId));
  if (planCount >= MAX_STAFF_PLAN_COUNT) {
    throw new ConflictError(
      'staff_plan_limit_reached',
      `planCount ${planCount} has reached MAX_STAFF_PLAN_COUNT`
    );
  }
  const { rowCount } = await database
    .insert(staffPlans)
    .values({ id, recordId, content: keyRing.encrypt(id, fields), createdAt: now })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new ConflictError('id_already_used', `planId ${id} belongs to another record`);
  }
  await auditStaffPlanEvent(context, access, 'staff_plan.created', { id, fields });
}

/** Creates or replaces a plan. Repeating a request whose response was lost is a no-op. */
export async function saveStaffPlan(
  dependencies: Dependencies,
  access: RecordAccess,
  planId: string,
  { fields, baseVersion }: SaveStaffPlanRequest
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    await markRecordChanged(context, access.recordId);
    const plan = (await listStaffPlans(context, access)).find(({ id }) => id === planId);
    if (!plan) {
      await insertStaffPlan(context, access, planId, fields);
      return;
    }
    if (isDeepStrictEqual(plan.fields, fields)) {
      return;
    }
    if (plan.version !== baseVersion) {
      throw new ConflictError(
        'staff_plan_version_conflict',
        `baseVersion ${baseVersion} is not the current version ${plan.version}`,
        { version: plan.version }
      );
    }
    await context.database
      .update(staffPlans)
      .set({ content: context.keyRing.encrypt(planId, fields), version: plan.version + 1 })
      .where(eq(staffPlans.id, planId));
    await auditStaffPlanEvent(context, access, 'staff_plan.updated', { id: planId, fields });
  });
}
