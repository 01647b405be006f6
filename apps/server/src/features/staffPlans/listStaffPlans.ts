import { getMemberName } from '@kinrelay/shared/members/memberStatus';
import { canReadWholeRecord } from '@kinrelay/shared/members/permissions';
import type { StaffPlan } from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { QueryContext } from '../../database/runInTransaction';
import { NotFoundError } from '../../http/errors';
import { users } from '../auth/tables';
import { members } from '../members/tables';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { staffPlanAssignments, staffPlans } from './tables';

const getPlansQuery = definePreparedQuery((database) =>
  database
    .select({
      plan: { id: staffPlans.id, content: staffPlans.content, version: staffPlans.version },
      assignment: { id: staffPlanAssignments.id, content: staffPlanAssignments.content },
      member: { id: members.id, email: members.email },
      displayName: users.displayName,
    })
    .from(staffPlans)
    .leftJoin(staffPlanAssignments, eq(staffPlanAssignments.planId, staffPlans.id))
    .leftJoin(
      members,
      and(eq(members.id, staffPlanAssignments.memberId), sql`${members.state} <> 'revoked'`)
    )
    .leftJoin(users, eq(users.id, members.userId))
    .where(eq(staffPlans.recordId, sql.placeholder('recordId')))
    .orderBy(staffPlans.createdAt, staffPlans.id, members.invitedAt)
    .prepare('select_staff_plans')
);

/** The owner and released successors see every plan. Anyone else sees the plans assigned to them. */
export async function listStaffPlans(
  { database, keyRing }: QueryContext,
  { recordId, permissions }: RecordAccess
): Promise<StaffPlan[]> {
  const canReadEveryPlan = canReadWholeRecord(permissions);
  if (!canReadEveryPlan && !permissions.grants.includes('staffPlan')) {
    return [];
  }
  const rows = await getPlansQuery(database).execute({ recordId });
  const visibleRows = rows.filter(
    ({ member }) => canReadEveryPlan || member?.id === permissions.memberId
  );

  const planById = new Map<string, StaffPlan>();
  for (const { plan, assignment, member, displayName } of visibleRows) {
    const { id, version } = plan;
    const staffPlan = planById.get(id) ?? {
      id,
      version,
      fields: keyRing.decrypt(plan),
      assignments: [],
    };
    planById.set(id, staffPlan);
    if (assignment && member) {
      staffPlan.assignments.push({
        memberId: member.id,
        memberName: getMemberName({ displayName, email: member.email }),
        ...keyRing.decrypt(assignment),
      });
    }
  }
  return [...planById.values()];
}

/** Throws `staff_plan_not_found` unless `planId` is a plan of the record that `access` may read. */
export async function getStaffPlan(
  context: QueryContext,
  access: RecordAccess,
  planId: string
): Promise<StaffPlan> {
  const plan = (await listStaffPlans(context, access)).find(({ id }) => id === planId);
  if (!plan) {
    throw new NotFoundError(
      'staff_plan_not_found',
      `planId ${planId} is not visible to the caller`
    );
  }
  return plan;
}
