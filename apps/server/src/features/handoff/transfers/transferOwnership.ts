import { and, eq, ne } from 'drizzle-orm';
import type { TransactionContext } from '../../../database/runInTransaction';
import { lockSubscription } from '../../billing/lockSubscription';
import { enqueueLetterArchive } from '../../exports/enqueueLetterArchive';
import { deleteWrappedKey } from '../../keys/wrappedKeyQueries';
import { members } from '../../members/tables';
import { markRecordChanged } from '../../records/markRecordChanged';
import { careRecords } from '../../records/tables';
import { updateNextDueAt } from '../checkIns/updateNextDueAt';
import { getSuccessor, type Successor } from '../getSuccessor';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { restartOpenRequest } from '../requests/restartOpenRequest';
import { listRules, updateRule } from '../rules/ruleRows';
import { cancelSuccessorRules } from '../successorRules';
import { ownershipTransfers } from '../tables';

/** Cancels what ran on the previous owner's clock. Emergency rules and releases stay. */
async function resetRemainingSuccessors(
  context: TransactionContext,
  recordId: string
): Promise<void> {
  const remainingMembers = await context.database
    .select({ id: members.id })
    .from(members)
    .where(
      and(
        eq(members.recordId, recordId),
        eq(members.role, 'successor'),
        ne(members.state, 'revoked')
      )
    );
  for (const member of remainingMembers) {
    const successor = await getSuccessor(context, member.id);
    for (const rule of await listRules(context, successor)) {
      if (rule.trigger !== 'emergency' && rule.state !== 'released') {
        await updateRule(context, successor, rule, { state: 'cancelled' });
        await recordHandoffEvent(context, successor, {
          event: 'handoff_rule.cancelled',
          actor: null,
        });
      }
    }
    await restartOpenRequest(context, successor);
  }
}

/** Makes the claimant the owner. Neither a plan limit nor a lapse blocks it. */
export async function transferOwnership(
  context: TransactionContext,
  claimant: Successor,
  newOwnerId: string
): Promise<void> {
  const { database } = context;
  const { recordId, memberId, owner: previousOwner } = claimant;
  await lockSubscription(context, newOwnerId);
  await markRecordChanged(context, recordId);
  // Both name the previous owner, so they precede the change.
  await enqueueLetterArchive(context, recordId);
  await recordHandoffEvent(context, claimant, {
    event: 'ownership_transfer.completed',
    actor: null,
  });

  await database.delete(ownershipTransfers).where(eq(ownershipTransfers.recordId, recordId));
  await cancelSuccessorRules(context, memberId);
  await database.update(members).set({ state: 'revoked' }).where(eq(members.id, memberId));
  await database.insert(ownershipTransfers).values({ memberId, recordId, state: 'completed' });

  await database
    .update(careRecords)
    .set({ ownerId: newOwnerId })
    .where(eq(careRecords.id, recordId));
  await deleteWrappedKey(context, recordId, previousOwner.id);
  await resetRemainingSuccessors(context, recordId);
  await updateNextDueAt(context, previousOwner.id);
}
