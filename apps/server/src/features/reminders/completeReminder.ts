import type { AuditAction } from '@kinrelay/shared/audit/auditActions';
import type { Completion, Occurrence, Reminder } from '@kinrelay/shared/reminders/reminderSchemas';
import {
  completeOccurrence,
  reopenOccurrence,
} from '@kinrelay/shared/reminders/reminderTransitions';
import type { TransactionContext } from '../../database/runInTransaction';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { assertCanCompleteReminder, getReminderRow } from './reminderAccess';
import { decodeReminder } from './reminderRows';
import { saveReminder } from './saveReminder';

interface Transition {
  reminderId: string;
  action: AuditAction;
  getNextState: (reminder: Reminder) => Reminder;
}

/** Needs no active plan: refills go on after the owner's card is closed. */
async function applyTransition(
  context: TransactionContext,
  access: RecordAccess,
  { reminderId, action, getNextState }: Transition
): Promise<void> {
  const row = await getReminderRow(context, access, reminderId);
  assertCanCompleteReminder(access, row);
  const current = decodeReminder(context.keyRing, row);
  const reminder = getNextState(current);
  if (reminder !== current) {
    await saveReminder(context, access, { action, row, reminder });
  }
}

export function completeReminder(
  context: TransactionContext,
  access: RecordAccess,
  reminderId: string,
  completion: Completion
): Promise<void> {
  return applyTransition(context, access, {
    reminderId,
    action: 'reminder.completed',
    getNextState: (reminder) => completeOccurrence(reminder, completion),
  });
}

export function reopenReminder(
  context: TransactionContext,
  access: RecordAccess,
  reminderId: string,
  occurrence: Occurrence
): Promise<void> {
  return applyTransition(context, access, {
    reminderId,
    action: 'reminder.reopened',
    getNextState: (reminder) => reopenOccurrence(reminder, occurrence),
  });
}
