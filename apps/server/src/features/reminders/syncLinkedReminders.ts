import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isSensitiveCategory } from '@kinrelay/shared/documents/documentPermissions';
import type { FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import {
  listDerivedReminders,
  type DerivedReminder,
} from '@kinrelay/shared/reminders/derivedReminders';
import type { Reminder, ReminderFields } from '@kinrelay/shared/reminders/reminderSchemas';
import {
  applyReminderFields,
  initializeReminder,
} from '@kinrelay/shared/reminders/reminderTransitions';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { TransactionContext } from '../../database/runInTransaction';
import { documents } from '../documents/tables';
import { getRecordHeader } from '../records/getRecordHeader';
import { decodeReminder, insertReminderRow, updateReminderRow } from './reminderRows';
import { reminders, type ReminderRow } from './tables';

const EXPIRY_REMINDER_DEFAULTS = {
  type: 'renewal',
  dueTime: null,
  repeat: 'none',
  repeatDays: null,
  leadDays: 30,
} as const;

export interface ItemChange {
  recordId: string;
  scope: RecordScope;
  /** `null` for a form. */
  itemId: string | null;
  /** Empty for a new item. */
  previousFields: FieldValues;
  /** Empty for a deleted item. */
  fields: FieldValues;
}

async function insertDerivedReminder(
  context: TransactionContext,
  recordId: string,
  fields: ReminderFields,
  source: Pick<ReminderRow, 'sourceField'> | Pick<ReminderRow, 'sourceDocumentId'>
): Promise<void> {
  const { timeZone } = await getRecordHeader(context, recordId);
  const reminder = { ...initializeReminder(randomUUID(), fields, timeZone), isDerived: true };
  await insertReminderRow(context, recordId, reminder, source);
}

async function setReminderFields(
  context: TransactionContext,
  row: ReminderRow,
  fields: Partial<Pick<Reminder, 'title' | 'dueOn' | 'timeZone'>>
): Promise<void> {
  const previous = decodeReminder(context.keyRing, row);
  const reminder = applyReminderFields(previous, fields);
  if (!isDeepStrictEqual(previous, reminder)) {
    await updateReminderRow(context, previous, reminder);
  }
}

async function replaceDerivedReminders(
  context: TransactionContext,
  { recordId, scope, itemId }: ItemChange,
  derivedReminders: DerivedReminder[]
): Promise<void> {
  let unmatchedRows = await context.database
    .select()
    .from(reminders)
    .where(
      and(
        eq(reminders.recordId, recordId),
        eq(reminders.scope, scope),
        itemId ? eq(reminders.linkedId, itemId) : undefined,
        isNotNull(reminders.sourceField)
      )
    );
  for (const { path, fields } of derivedReminders) {
    const sourceField = { ...path, scope, itemId };
    const row = unmatchedRows.find((other) => isDeepStrictEqual(other.sourceField, sourceField));
    if (row) {
      unmatchedRows = unmatchedRows.filter((other) => other !== row);
      await setReminderFields(context, row, { title: fields.title, dueOn: fields.dueOn });
    } else {
      const linkedFields = { ...fields, scope, linkedId: itemId };
      await insertDerivedReminder(context, recordId, linkedFields, { sourceField });
    }
  }
  if (unmatchedRows.length > 0) {
    const unmatchedIds = unmatchedRows.map((row) => row.id);
    await context.database.delete(reminders).where(inArray(reminders.id, unmatchedIds));
  }
}

/** Keeps each reminder's date and time of day, and moves its instant. */
async function setTimeZone(
  context: TransactionContext,
  recordId: string,
  timeZone: string
): Promise<void> {
  const rows = await context.database
    .select()
    .from(reminders)
    .where(eq(reminders.recordId, recordId));
  for (const row of rows) {
    await setReminderFields(context, row, { timeZone });
  }
}

/** Ends the refill reminders that the family added by hand. They are kept and can be reopened. */
async function closeRefillReminders(
  context: TransactionContext,
  recordId: string,
  medicationId: string
): Promise<void> {
  const rows = await context.database
    .select()
    .from(reminders)
    .where(
      and(
        eq(reminders.recordId, recordId),
        eq(reminders.linkedId, medicationId),
        eq(reminders.type, 'refill')
      )
    );
  for (const row of rows) {
    const reminder = decodeReminder(context.keyRing, row);
    const closedReminder = { ...reminder, done: true, completedDueOn: reminder.dueOn };
    await updateReminderRow(context, reminder, closedReminder);
  }
}

function isCurrentMedication(fields: FieldValues): boolean {
  return Object.keys(fields).length > 0 && !fields.isStopped;
}

/** Keeps exactly one reminder per date field. An edit that can affect no reminder runs no query. */
export async function syncItemReminders(
  context: TransactionContext,
  change: ItemChange
): Promise<void> {
  const { recordId, scope, itemId, previousFields, fields } = change;
  const derivedReminders = listDerivedReminders(scope, fields);
  if (!isDeepStrictEqual(derivedReminders, listDerivedReminders(scope, previousFields))) {
    await replaceDerivedReminders(context, change, derivedReminders);
  }
  if (scope === 'identity' && fields.timeZone && fields.timeZone !== previousFields.timeZone) {
    await setTimeZone(context, recordId, String(fields.timeZone));
  }
  const hasEnded = isCurrentMedication(previousFields) && !isCurrentMedication(fields);
  if (scope === 'medications' && itemId && hasEnded) {
    await closeRefillReminders(context, recordId, itemId);
  }
}

/**
 * Keeps exactly one reminder for a document's `expiresOn`, and gives every linked reminder the
 * document's visibility. Call after inserting or updating its row.
 */
export async function syncDocumentReminder(
  context: TransactionContext,
  documentId: string
): Promise<void> {
  const { database, keyRing } = context;
  const { document, row } = getOnlyRow(
    await database
      .select({ document: documents, row: reminders })
      .from(documents)
      .leftJoin(reminders, eq(reminders.sourceDocumentId, documents.id))
      .where(eq(documents.id, documentId))
  );
  const { recordId, sectionKey: scope } = document;
  const dueOn = document.scanState === 'rejected' ? null : document.expiresOn;
  const title = `${keyRing.decrypt(document).title} expires`;

  if (dueOn && row) {
    await setReminderFields(context, row, { title, dueOn });
  } else if (dueOn) {
    const fields = { ...EXPIRY_REMINDER_DEFAULTS, title, dueOn, scope, linkedId: documentId };
    await insertDerivedReminder(context, recordId, fields, { sourceDocumentId: documentId });
  } else if (row) {
    await database.delete(reminders).where(eq(reminders.id, row.id));
  }
  await database
    .update(reminders)
    .set({ scope, isSensitive: isSensitiveCategory(document.category) })
    .where(and(eq(reminders.recordId, recordId), eq(reminders.linkedId, documentId)));
}
