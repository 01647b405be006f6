import { getMemberName } from '@kinrelay/shared/members/memberStatus';
import { canReadWholeRecord } from '@kinrelay/shared/members/permissions';
import type { StaffPlan } from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import { and, eq, sql } from 'drizzle-orm';
import {
  buildJsonObject,
  buildNullableJsonObject,
  decryptJsonRow,
  defineJsonRowsQuery,
  selectJsonRows,
  type RowsOf,
} from '../../database/jsonRows';
import type { QueryContext } from '../../database/runInTransaction';
import { NotFoundError } from '../../http/errors';
import type { KeyRing } from '../../services/encryption/KeyRing';
import { users } from '../auth/tables';
import { members } from '../members/tables';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { staffPlanAssignments, staffPlans } from './tables';

export const STAFF_PLAN_ROWS = selectJsonRows({
  columns: {
    plan: buildJsonObject({
      id: staffPlans.id,
      content: staffPlans.content,
      version: staffPlans.version,
    }),
    assignment: buildNullableJsonObject(staffPlanAssignments.id, {
      id: staffPlanAssignments.id,
      content: staffPlanAssignments.content,
    }),
    member: buildNullableJsonObject(members.id, { id: members.id, email: members.email }),
    displayName: sql<string | null>`${users.displayName}`,
  },
  orderBy: [staffPlans.createdAt, staffPlans.id, members.invitedAt],
  addSource: (select) =>
    select
      .from(staffPlans)
      .leftJoin(staffPlanAssignments, eq(staffPlanAssignments.planId, staffPlans.id))
      .leftJoin(
        members,
        and(eq(members.id, staffPlanAssignments.memberId), sql`${members.state} <> 'revoked'`)
      )
      .leftJoin(users, eq(users.id, members.userId))
      .where(eq(staffPlans.recordId, sql.placeholder('recordId'))),
});

const queryStaffPlanRows = defineJsonRowsQuery('select_staff_plans', STAFF_PLAN_ROWS);

/** The owner and released successors see every plan. Anyone else sees the plans assigned to them. */
export function decodeStaffPlans(
  keyRing: KeyRing,
  { permissions }: RecordAccess,
  rows: RowsOf<typeof STAFF_PLAN_ROWS>
): StaffPlan[] {
  const canReadEveryPlan = canReadWholeRecord(permissions);
  if (!canReadEveryPlan && !permissions.grants.includes('staffPlan')) {
    return [];
  }
  const visibleRows = rows.filter(
    ({ member }) => canReadEveryPlan || member?.id === permissions.memberId
  );

  const planById = new Map<string, StaffPlan>();
  for (const { plan, assignment, member, displayName } of visibleRows) {
    const { id, version } = plan;
    const staffPlan = planById.get(id) ?? {
      id,
      version,
      fields: decryptJsonRow(keyRing, plan),
      assignments: [],
    };
    planById.set(id, staffPlan);
    if (assignment && member) {
      staffPlan.assignments.push({
        memberId: member.id,
        memberName: getMemberName({ displayName, email: member.email }),
        ...decryptJsonRow(keyRing, assignment),
      });
    }
  }
  return [...planById.values()];
}

export async function listStaffPlans(
  { database, keyRing }: QueryContext,
  access: RecordAccess
): Promise<StaffPlan[]> {
  const rows = await queryStaffPlanRows(database, { recordId: access.recordId });
  return decodeStaffPlans(keyRing, access, rows);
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
