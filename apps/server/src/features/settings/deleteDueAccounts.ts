import { and, eq, lte, notExists, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { processEachRow } from '../../jobs/processEachRow';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import { users } from '../auth/tables';
import { emergencyRequests, handoffRules } from '../handoff/tables';
import { isMemberActive } from '../members/isMemberActive';
import { members } from '../members/tables';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getRecordHeader } from '../records/getRecordHeader';
import { markRecordChanged } from '../records/markRecordChanged';
import { careRecords } from '../records/tables';

/** An open emergency request, or the release that it caused, suspends the deletion. */
function isDeletionDue(database: Queryable, now: Date): SQL | undefined {
  const emergencies = database
    .select({ id: handoffRules.id })
    .from(careRecords)
    .innerJoin(members, and(eq(members.recordId, careRecords.id), isMemberActive(now)))
    .innerJoin(handoffRules, eq(handoffRules.memberId, members.id))
    .leftJoin(emergencyRequests, eq(emergencyRequests.memberId, members.id))
    .where(
      and(
        eq(careRecords.ownerId, users.id),
        eq(handoffRules.trigger, 'emergency'),
        or(eq(handoffRules.state, 'released'), eq(emergencyRequests.state, 'open'))
      )
    );
  return and(lte(users.deletionDueAt, now), notExists(emergencies));
}

async function announceDeparture(
  context: TransactionContext,
  membership: { id: string; recordId: string },
  displayName: string
): Promise<void> {
  const { recordId } = membership;
  await markRecordChanged(context, recordId);
  await insertAuditEvent(context, {
    recordId,
    actor: null,
    action: 'member_account.deleted',
    target: membership.id,
    targetLabel: displayName,
  });
  const { name, ownerId } = await getRecordHeader(context, recordId);
  await enqueueNotification(context, {
    recipient: { userId: ownerId },
    recordId,
    category: 'circle',
    kind: 'member_account_deleted',
    title: `${displayName} has left ${name}’s circle`,
    paragraphs: [
      'They deleted their Kinrelay account. If they were a successor, please name another.',
    ],
    linkPath: `records/${recordId}/circle`,
  });
}

async function deleteAccount(context: TransactionContext, userId: string): Promise<void> {
  const { database, now } = context;
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isDeletionDue(database, now)))
    .for('update', { skipLocked: true });
  if (!user) {
    return;
  }

  const memberships = await database
    .select()
    .from(members)
    .where(and(eq(members.userId, userId), isMemberActive(now)));
  for (const membership of memberships) {
    await announceDeparture(context, membership, user.displayName);
  }
  // Every other row cascades, and the vault's job then removes the files.
  await database.delete(careRecords).where(eq(careRecords.ownerId, userId));
  await database.delete(users).where(eq(users.id, userId));
}

export async function deleteDueAccounts(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const dueUsers = await database
    .select({ id: users.id })
    .from(users)
    .where(isDeletionDue(database, clock.now()));
  await processEachRow(dependencies, dueUsers, (context, { id }) => deleteAccount(context, id));
}
