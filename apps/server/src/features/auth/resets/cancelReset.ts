import { and, eq } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { NotFoundError } from '../../../http/errors';
import type { Caller } from '../authenticateSession';
import { getUserRow } from '../getUser';
import { factorResets } from '../tables';
import { isResetVisible } from './listResets';
import { enqueueResetNotice, getRelatedUsers, notifyResetContacts } from './resetContacts';

async function notifyCancellation(
  context: TransactionContext,
  userId: string,
  reason: string
): Promise<void> {
  const { displayName } = await getUserRow(context, userId);
  const notice = {
    kind: 'reset_cancelled',
    paragraphs: [`${reason} The sign-in stays as it was.`],
  };
  await enqueueResetNotice(context, userId, {
    ...notice,
    title: 'The reset of your sign-in was cancelled',
  });
  await notifyResetContacts(context, userId, {
    ...notice,
    title: `The reset of ${displayName}’s sign-in was cancelled`,
  });
}

export function cancelReset(
  dependencies: Dependencies,
  caller: Caller,
  resetId: string
): Promise<void> {
  return runInTransaction(dependencies, async (context) => {
    const relatedUsers = await getRelatedUsers(context, caller.userId);
    const [reset] = await context.database
      .delete(factorResets)
      .where(and(eq(factorResets.id, resetId), isResetVisible(caller.userId, relatedUsers)))
      .returning();
    if (!reset) {
      throw new NotFoundError('reset_not_found', `The caller cannot cancel resetId ${resetId}`);
    }
    await notifyCancellation(context, reset.userId, `${caller.displayName} cancelled it.`);
  });
}

/** Call after `userId` passes a second factor, which shows that not every factor is lost. */
export async function cancelUnneededReset(
  context: TransactionContext,
  userId: string
): Promise<void> {
  const { rowCount } = await context.database
    .delete(factorResets)
    .where(eq(factorResets.userId, userId));
  if (rowCount !== 0) {
    await notifyCancellation(
      context,
      userId,
      'The account’s second sign-in step was used, so no reset is needed.'
    );
  }
}
