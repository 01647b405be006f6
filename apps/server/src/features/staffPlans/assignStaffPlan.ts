import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { auditMemberEvent, notifyMember } from '../members/circleEvents';
import { lockMember } from '../members/memberQueries';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { getStaffPlan } from './listStaffPlans';
import { syncStaffPlanGrants } from './syncStaffPlanGrants';
import { staffPlanAssignments } from './tables';

interface AssignmentKey {
  planId: string;
  memberId: string;
}

/** An invited member can be assigned, and reads the plan after accepting. Repeating is a no-op. */
export async function assignStaffPlan(
  dependencies: Dependencies,
  access: RecordAccess,
  { planId, memberId }: AssignmentKey
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const { recordId, caller } = access;
    const member = await lockMember(context, recordId, memberId);
    await getStaffPlan(context, access, planId);
    const id = randomUUID();
    const { rowCount } = await context.database
      .insert(staffPlanAssignments)
      .values({
        id,
        planId,
        memberId,
        content: context.keyRing.encrypt(id, { acknowledgement: null }),
      })
      .onConflictDoNothing();
    if (rowCount === 0) {
      return;
    }

    await syncStaffPlanGrants(context, recordId);
    await auditMemberEvent(context, member, { actor: caller, action: 'staff_plan.assigned' });
    if (member.state === 'active') {
      await notifyMember(context, member, {
        kind: 'staff_plan_assigned',
        title: `${caller.displayName} shared a staff plan for ${member.record.name}`,
        paragraphs: ['Read it before your next shift, and confirm that you have.'],
        linkPath: `records/${recordId}/staff-plans/${planId}`,
      });
    }
  });
}

export async function unassignStaffPlan(
  dependencies: Dependencies,
  access: RecordAccess,
  { planId, memberId }: AssignmentKey
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const member = await lockMember(context, access.recordId, memberId);
    await getStaffPlan(context, access, planId);
    const { rowCount } = await context.database
      .delete(staffPlanAssignments)
      .where(
        and(eq(staffPlanAssignments.planId, planId), eq(staffPlanAssignments.memberId, memberId))
      );
    if (rowCount === 0) {
      return;
    }
    await syncStaffPlanGrants(context, access.recordId);
    await auditMemberEvent(context, member, {
      actor: access.caller,
      action: 'staff_plan.unassigned',
    });
  });
}
