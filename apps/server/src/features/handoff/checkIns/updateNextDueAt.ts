import { getCheckInDueAt } from '@kinrelay/shared/handoff/ruleDeadlines';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../../database/definePreparedQuery';
import type { TransactionContext } from '../../../database/runInTransaction';
import { users } from '../../auth/tables';
import { listOwnerRules } from '../rules/listOwnerRules';
import { checkIns } from '../tables';

const getCheckInLock = definePreparedQuery((database) =>
  database
    .select({ checkIn: checkIns, deletionDueAt: users.deletionDueAt })
    .from(checkIns)
    .innerJoin(users, eq(users.id, checkIns.ownerId))
    .where(eq(checkIns.ownerId, sql.placeholder('ownerId')))
    .for('update', { of: checkIns })
    .prepare('lock_check_in')
);

/** Stores and returns the earliest deadline of the owner's check-in rules that can still release. */
export async function updateNextDueAt(
  context: TransactionContext,
  ownerId: string
): Promise<Date | null> {
  const [row] = await getCheckInLock(context.database).execute({ ownerId });
  if (!row) {
    return null;
  }
  const ownerRules = await listOwnerRules(context, ownerId, 'missed_checkin');
  const intervals = ownerRules
    .filter(({ isReleased }) => !isReleased)
    .flatMap(({ rule }) => rule.intervalDays ?? []);
  const nextDueAt =
    intervals.length > 0 && !row.deletionDueAt
      ? getCheckInDueAt(row.checkIn, Math.min(...intervals))
      : null;

  if (nextDueAt?.getTime() !== row.checkIn.nextDueAt?.getTime()) {
    await context.database
      .update(checkIns)
      .set({ nextDueAt, nextReminderAt: nextDueAt, missedCount: 0 })
      .where(eq(checkIns.ownerId, ownerId));
  }
  return nextDueAt;
}
