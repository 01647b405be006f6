import { listChangeLabels } from '@kinrelay/shared/exports/fingerprints';
import { listStaffPlanParts } from '@kinrelay/shared/staffPlans/acknowledgement';
import { and, eq, lt } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { processEachRow } from '../../jobs/processEachRow';
import { users } from '../auth/tables';
import { isMemberActive } from '../members/isMemberActive';
import { members } from '../members/tables';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getPrintableRecord } from '../exports/getPrintableRecord';
import { careRecords } from '../records/tables';
import { staffPlanAssignments, staffPlans } from './tables';

interface UncheckedAssignment {
  id: string;
  plan: typeof staffPlans.$inferSelect;
  revision: number;
  userId: string;
}

async function compareAcknowledgement(
  context: TransactionContext,
  { id, plan, revision, userId }: UncheckedAssignment
): Promise<void> {
  const { database, keyRing } = context;
  const { recordId } = plan;
  const [assignment] = await database
    .update(staffPlanAssignments)
    .set({ checkedRevision: revision })
    .where(and(eq(staffPlanAssignments.id, id), lt(staffPlanAssignments.checkedRevision, revision)))
    .returning();
  const acknowledgement = assignment && keyRing.decrypt(assignment).acknowledgement;
  if (!acknowledgement) {
    return;
  }
  const record = await getPrintableRecord(context, recordId);
  const parts = listStaffPlanParts(record, keyRing.decrypt(plan));
  if (listChangeLabels(parts, acknowledgement.fingerprint).length === 0) {
    return;
  }

  await database
    .update(staffPlanAssignments)
    .set({ checkedRevision: null })
    .where(eq(staffPlanAssignments.id, id));
  await enqueueNotification(context, {
    recipient: { userId },
    recordId,
    category: 'change',
    kind: 'staff_plan_changed',
    title: `${record.name}’s staff plan has changed`,
    paragraphs: ['Read what changed before your next shift, and confirm that you have.'],
    linkPath: `records/${recordId}/staff-plans/${plan.id}`,
  });
}

/** Notifies a worker once per acknowledgement, after something in their plan has changed. */
export async function promptAcknowledgements(dependencies: Dependencies): Promise<void> {
  const assignments = await dependencies.database
    .select({
      id: staffPlanAssignments.id,
      plan: staffPlans,
      revision: careRecords.revision,
      userId: users.id,
    })
    .from(staffPlanAssignments)
    .innerJoin(staffPlans, eq(staffPlans.id, staffPlanAssignments.planId))
    .innerJoin(careRecords, eq(careRecords.id, staffPlans.recordId))
    .innerJoin(members, eq(members.id, staffPlanAssignments.memberId))
    .innerJoin(users, eq(users.id, members.userId))
    .where(
      and(
        lt(staffPlanAssignments.checkedRevision, careRecords.revision),
        isMemberActive(dependencies.clock.now())
      )
    );
  await processEachRow(dependencies, assignments, compareAcknowledgement);
}
