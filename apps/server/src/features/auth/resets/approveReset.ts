import { and, eq, inArray, isNull } from 'drizzle-orm';
import { runInTransaction } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { NotFoundError } from '../../../http/errors';
import type { Caller } from '../authenticateSession';
import { factorResets } from '../tables';
import { enqueueResetNotice, getRelatedUsers } from './resetContacts';

/** Approval does not shorten the wait. */
export function approveReset(
  dependencies: Dependencies,
  caller: Caller,
  resetId: string
): Promise<void> {
  return runInTransaction(dependencies, async (context) => {
    const { predecessorIds } = await getRelatedUsers(context, caller.userId);
    const [reset] = await context.database
      .update(factorResets)
      .set({ approvedBy: caller.userId })
      .where(
        and(
          eq(factorResets.id, resetId),
          inArray(factorResets.userId, predecessorIds),
          isNull(factorResets.approvedBy)
        )
      )
      .returning();
    if (!reset) {
      throw new NotFoundError('reset_not_found', `The caller cannot approve resetId ${resetId}`);
    }
    await enqueueResetNotice(context, reset.userId, {
      kind: 'reset_approved',
      title: `${caller.displayName} approved the reset of your sign-in`,
      paragraphs: ['We will e-mail you when the wait is over and you can sign in again.'],
    });
  });
}
