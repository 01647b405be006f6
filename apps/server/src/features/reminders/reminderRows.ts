import { getLeadAt } from '@kinrelay/shared/reminders/reminderSchedule';
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';
import { eq } from 'drizzle-orm';
import type { QueryContext } from '../../database/runInTransaction';
import { ConflictError } from '../../http/errors';
import type { KeyRing } from '../../services/encryption/KeyRing';
import { reminders, type ReminderRow } from './tables';

type ReminderColumns = Pick<ReminderRow, Extract<keyof ReminderRow, keyof Reminder> | 'content'>;
type ServerColumns = Partial<Pick<ReminderRow, 'isSensitive' | 'sourceField' | 'sourceDocumentId'>>;

export function decodeReminder(keyRing: KeyRing, row: ReminderColumns): Reminder {
  const { id, type, dueAt, repeat, linkedId, scope, done } = row;
  return {
    id,
    type,
    dueAt: dueAt.toISOString(),
    repeat,
    linkedId,
    scope,
    done,
    ...keyRing.decrypt(row),
  };
}

function encodeReminder(keyRing: KeyRing, reminder: Reminder): ReminderColumns {
  const { id, type, dueAt, repeat, linkedId, scope, done, ...content } = reminder;
  return {
    id,
    type,
    dueAt: new Date(dueAt),
    repeat,
    linkedId,
    scope,
    done,
    content: keyRing.encrypt(id, content),
  };
}

function getFirstNoticeAt(reminder: Reminder): Date | null {
  return reminder.done ? null : new Date(getLeadAt(reminder));
}

export async function insertReminderRow(
  { database, keyRing }: QueryContext,
  recordId: string,
  reminder: Reminder,
  columns: ServerColumns
): Promise<void> {
  const { rowCount } = await database
    .insert(reminders)
    .values({
      ...encodeReminder(keyRing, reminder),
      ...columns,
      recordId,
      nextNoticeAt: getFirstNoticeAt(reminder),
    })
    .onConflictDoNothing({ target: reminders.id });
  if (rowCount === 0) {
    throw new ConflictError('id_already_used', `id ${reminder.id} belongs to another reminder`);
  }
}

/** Notices start again only when the schedule differs from that of `previous`. */
export async function updateReminderRow(
  { database, keyRing }: QueryContext,
  previous: Reminder,
  reminder: Reminder,
  columns: ServerColumns = {}
): Promise<void> {
  const isRescheduled =
    reminder.dueAt !== previous.dueAt ||
    reminder.leadDays !== previous.leadDays ||
    reminder.done !== previous.done;
  await database
    .update(reminders)
    .set({
      ...encodeReminder(keyRing, reminder),
      ...columns,
      ...(isRescheduled && { nextNoticeAt: getFirstNoticeAt(reminder) }),
    })
    .where(eq(reminders.id, reminder.id));
}
