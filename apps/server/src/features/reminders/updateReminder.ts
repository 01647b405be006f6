import { formatReminderSummary } from '@kinrelay/shared/reminders/formatReminders';
import {
  REMINDER_FIELD_KEYS,
  REPEAT_DAYS_MESSAGE,
  type Reminder,
  type ReminderChanges,
} from '@kinrelay/shared/reminders/reminderSchemas';
import { applyReminderFields } from '@kinrelay/shared/reminders/reminderTransitions';
import type { TransactionContext } from '../../database/runInTransaction';
import { ConflictError, ValidationError } from '../../http/errors';
import { assertPlanActive, type RecordAccess } from '../records/resolveRecordAccess';
import { assertCanWriteReminder, classifyLink, getReminderRow } from './reminderAccess';
import { decodeReminder } from './reminderRows';
import { saveReminder } from './saveReminder';

const DERIVED_FIELD_KEYS = ['type', 'title', 'linkedId', 'scope'] as const;

function assertNoConflict(current: Reminder, { fields, baseFields }: ReminderChanges): void {
  const field = REMINDER_FIELD_KEYS.find(
    (key) => key in fields && current[key] !== baseFields[key] && current[key] !== fields[key]
  );
  if (field) {
    throw new ConflictError('reminder_changed', `${field} differs from baseFields.${field}`, {
      field,
      currentValue: current[field],
      requestedValue: fields[field],
      currentSummary: formatReminderSummary(current),
    });
  }
}

export async function updateReminder(
  context: TransactionContext,
  access: RecordAccess,
  reminderId: string,
  changes: ReminderChanges
): Promise<void> {
  const row = await getReminderRow(context, access, reminderId);
  const current = decodeReminder(context.keyRing, row);
  assertCanWriteReminder(access, row);
  assertPlanActive(access);
  assertNoConflict(current, changes);

  const reminder = applyReminderFields(current, changes.fields);
  const derivedKey = DERIVED_FIELD_KEYS.find((key) => reminder[key] !== current[key]);
  if (current.isDerived && derivedKey) {
    throw new ConflictError('reminder_is_derived', `${derivedKey} of a derived reminder is fixed`);
  }
  if (reminder.repeat === 'days' && reminder.repeatDays === null) {
    throw new ValidationError('repeatDays', REPEAT_DAYS_MESSAGE);
  }

  // An unchanged link is not looked up, so a reminder stays editable after its item is deleted.
  const isRelinked = reminder.linkedId !== current.linkedId || reminder.scope !== current.scope;
  const { scope, isSensitive } = isRelinked ? await classifyLink(context, access, reminder) : row;
  assertCanWriteReminder(access, { scope, isSensitive });
  await saveReminder(context, access, {
    action: 'reminder.updated',
    row,
    reminder: { ...reminder, scope },
    isSensitive,
  });
}
