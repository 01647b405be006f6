import { and, eq, lte } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { processEachRow } from '../../jobs/processEachRow';
import { users } from '../auth/tables';
import { lockSubscriptionRow } from '../billing/refreshSubscription';
import { hasHandoffInProgress } from '../handoff/hasHandoffInProgress';
import { endOwnMembership } from '../members/leaveCircle';
import { listUserRecordIds, lockMatchingMember } from '../members/memberQueries';
import { members } from '../members/tables';
import { markRecordChanged } from '../records/markRecordChanged';
import { careRecords } from '../records/tables';

async function deleteAccount(context: TransactionContext, userId: string): Promise<void> {
  const { database, now } = context;
  // FOR UPDATE would deadlock with a transaction that holds a record and notifies this user.
  const [user] = await database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), lte(users.deletionDueAt, now)))
    .for('no key update', { skipLocked: true });
  if (!user || (await hasHandoffInProgress(context, userId))) {
    return;
  }

  await lockSubscriptionRow(context, userId);
  const recordIds = await listUserRecordIds(context, userId);
  for (const recordId of recordIds) {
    await markRecordChanged(context, recordId);
  }
  // Checked again under the records' locks, so that a concurrent emergency request counts.
  if (await hasHandoffInProgress(context, userId)) {
    return;
  }

  const isOwnMembership = and(eq(members.userId, userId), eq(members.state, 'active'));
  for (const recordId of recordIds) {
    const member = await lockMatchingMember(context, recordId, isOwnMembership);
    if (member) {
      await endOwnMembership(context, member, { actor: null, action: 'member.account_deleted' });
    }
  }
  // Every other row cascades, and the vault's job then removes the files.
  await database.delete(careRecords).where(eq(careRecords.ownerId, userId));
  await database.delete(users).where(eq(users.id, userId));
}

/** A hand-off in progress suspends the deletion, because a successor may depend on the record. */
export async function deleteDueAccounts(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const dueUsers = await database
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionDueAt, clock.now()));
  await processEachRow(dependencies, dueUsers, (context, { id }) => deleteAccount(context, id));
}
