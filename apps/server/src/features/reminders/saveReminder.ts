import type { AuditAction } from '@kinrelay/shared/audit/auditActions';
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';
import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import { documents } from '../documents/tables';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { setItemDate } from '../records/setItemDate';
import { decodeReminder, updateReminderRow } from './reminderRows';
import type { ReminderRow } from './tables';

interface ReminderWrite {
  action: AuditAction;
  row: ReminderRow;
  reminder: Reminder;
  isSensitive?: boolean;
}

export function auditReminder(
  context: TransactionContext,
  { recordId, caller }: RecordAccess,
  action: AuditAction,
  { id, title }: Reminder
): Promise<void> {
  return insertAuditEvent(context, {
    recordId,
    actor: caller,
    action,
    target: id,
    targetLabel: title,
  });
}

/** Replaces `row` with `reminder`, audits it, and moves the date that a derived reminder mirrors. */
export async function saveReminder(
  context: TransactionContext,
  access: RecordAccess,
  { action, row, reminder, isSensitive = row.isSensitive }: ReminderWrite
): Promise<void> {
  const previous = decodeReminder(context.keyRing, row);
  // Written first: `setItemDate` then finds the reminder on the new date and keeps its anchor.
  await updateReminderRow(context, previous, reminder, { isSensitive });
  await auditReminder(context, access, action, reminder);
  if (reminder.dueOn === previous.dueOn) {
    return;
  }

  const { recordId, sourceField, sourceDocumentId } = row;
  if (sourceField) {
    await setItemDate(context, access.caller, { ...sourceField, recordId, date: reminder.dueOn });
  }
  if (sourceDocumentId) {
    await context.database
      .update(documents)
      .set({ expiresOn: reminder.dueOn })
      .where(eq(documents.id, sourceDocumentId));
  }
}
