import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { ConflictError } from '../../http/errors';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { assertCanWriteReminder, findReminderRow } from './reminderAccess';
import { decodeReminder } from './reminderRows';
import { auditReminder } from './saveReminder';
import { reminders } from './tables';

/** Succeeds when someone else has already deleted the reminder. */
export async function deleteReminder(
  context: TransactionContext,
  access: RecordAccess,
  reminderId: string
): Promise<void> {
  const row = await findReminderRow(context, access, reminderId);
  if (!row) {
    return;
  }
  assertCanWriteReminder(access, row);
  const reminder = decodeReminder(context.keyRing, row);
  if (reminder.isDerived) {
    throw new ConflictError('reminder_is_derived', `reminderId ${reminderId} mirrors a date`);
  }
  await context.database.delete(reminders).where(eq(reminders.id, reminderId));
  await auditReminder(context, access, 'reminder.deleted', reminder);
}
