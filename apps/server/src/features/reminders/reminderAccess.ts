import { isSensitiveCategory } from '@kinrelay/shared/documents/documentPermissions';
import { isListScope } from '@kinrelay/shared/records/scopes';
import {
  canCompleteReminder,
  canWriteReminder,
  type ReminderClassification,
} from '@kinrelay/shared/reminders/reminderPermissions';
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';
import { and, eq } from 'drizzle-orm';
import type { QueryContext } from '../../database/runInTransaction';
import { ForbiddenError, NotFoundError } from '../../http/errors';
import { documents } from '../documents/tables';
import { findStoredItem } from '../records/itemRows';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { reminders, type ReminderRow } from './tables';

export async function findReminderRow(
  { database }: QueryContext,
  { recordId }: RecordAccess,
  reminderId: string
): Promise<ReminderRow | undefined> {
  const [row] = await database
    .select()
    .from(reminders)
    .where(and(eq(reminders.recordId, recordId), eq(reminders.id, reminderId)));
  return row;
}

export async function getReminderRow(
  context: QueryContext,
  access: RecordAccess,
  reminderId: string
): Promise<ReminderRow> {
  const row = await findReminderRow(context, access, reminderId);
  if (!row) {
    throw new NotFoundError('reminder_not_found', `reminderId ${reminderId} is not in the record`);
  }
  return row;
}

/** Returns the visibility that a link gives. A document decides it, whatever `scope` says. */
export async function classifyLink(
  context: QueryContext,
  { recordId }: RecordAccess,
  { linkedId, scope }: Pick<Reminder, 'linkedId' | 'scope'>
): Promise<Required<ReminderClassification>> {
  if (!linkedId) {
    return { scope, isSensitive: false };
  }
  const [document] = await context.database
    .select()
    .from(documents)
    .where(and(eq(documents.recordId, recordId), eq(documents.id, linkedId)));
  if (document) {
    return { scope: document.sectionKey, isSensitive: isSensitiveCategory(document.category) };
  }
  const item =
    scope &&
    isListScope(scope) &&
    (await findStoredItem(context, { recordId, scope, itemId: linkedId }));
  if (!item) {
    throw new NotFoundError('reminder_link_not_found', `linkedId ${linkedId} is not in the record`);
  }
  return { scope, isSensitive: false };
}

export function assertCanWriteReminder(
  { permissions }: RecordAccess,
  reminder: ReminderClassification
): void {
  if (!canWriteReminder(permissions, reminder)) {
    throw new ForbiddenError('access_denied', 'The caller may not write the scope of the reminder');
  }
}

export function assertCanCompleteReminder(
  { permissions }: RecordAccess,
  reminder: ReminderClassification
): void {
  if (!canCompleteReminder(permissions, reminder)) {
    throw new ForbiddenError('access_denied', 'The caller is not released and has no write grant');
  }
}
