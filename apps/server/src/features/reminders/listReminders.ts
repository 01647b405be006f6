import { canReadReminder } from '@kinrelay/shared/reminders/reminderPermissions';
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { QueryContext } from '../../database/runInTransaction';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { decodeReminder } from './reminderRows';
import { reminders } from './tables';

const getRemindersQuery = definePreparedQuery((database) => {
  const { id, type, dueAt, repeat, linkedId, scope, isSensitive, done, content } = reminders;
  return database
    .select({ id, type, dueAt, repeat, linkedId, scope, isSensitive, done, content })
    .from(reminders)
    .where(eq(reminders.recordId, sql.placeholder('recordId')))
    .orderBy(dueAt, id)
    .prepare('select_reminders');
});

export async function listReminders(
  { database, keyRing }: QueryContext,
  { recordId, permissions }: RecordAccess
): Promise<Reminder[]> {
  const rows = await getRemindersQuery(database).execute({ recordId });
  return rows
    .filter((row) => canReadReminder(permissions, row))
    .map((row) => decodeReminder(keyRing, row));
}
