import { addMilliseconds, DAY_MS, formatZonedDateTime } from '@kinrelay/shared/common/dates';
import { and, eq, lte } from 'drizzle-orm';
import type { TransactionContext } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { processEachRow } from '../../../jobs/processEachRow';
import { users } from '../../auth/tables';
import { enqueueNotification } from '../../notifications/enqueueNotification';
import { checkIns } from '../tables';
import { updateNextDueAt } from './updateNextDueAt';

async function sendReminder(context: TransactionContext, ownerId: string): Promise<void> {
  const { database, now } = context;
  const [owner] = await database
    .select({ timeZone: users.timeZone })
    .from(checkIns)
    .innerJoin(users, eq(users.id, checkIns.ownerId))
    .where(and(eq(checkIns.ownerId, ownerId), lte(checkIns.nextReminderAt, now)))
    .for('update', { of: checkIns, skipLocked: true });
  if (!owner) {
    return;
  }
  // Deleting a record or a successor's account removes rules without updating `nextDueAt`.
  const nextDueAt = await updateNextDueAt(context, ownerId);
  if (!nextDueAt || nextDueAt > now) {
    return;
  }

  const missedCount = Math.floor((now.getTime() - nextDueAt.getTime()) / DAY_MS) + 1;
  await database
    .update(checkIns)
    .set({ missedCount, nextReminderAt: addMilliseconds(nextDueAt, missedCount * DAY_MS) })
    .where(eq(checkIns.ownerId, ownerId));
  await enqueueNotification(context, {
    recipient: { userId: ownerId },
    category: 'handoff',
    kind: 'check_in_due',
    title: missedCount === 1 ? 'Time to check in' : 'Your check-in is overdue',
    paragraphs: [
      `Your check-in was due on ${formatZonedDateTime(nextDueAt, owner.timeZone)}. Open Kinrelay and tap “I’m here”.`,
      'If you do not, your hand-off rules will give a successor access to the whole record.',
    ],
    linkPath: 'check-in',
  });
}

/** Reminds each overdue owner once a day. */
export async function sendCheckInReminders(dependencies: Dependencies): Promise<void> {
  const dueOwners = await dependencies.database
    .select({ id: checkIns.ownerId })
    .from(checkIns)
    .where(lte(checkIns.nextReminderAt, dependencies.clock.now()));
  await processEachRow(dependencies, dueOwners, (context, { id }) => sendReminder(context, id));
}
