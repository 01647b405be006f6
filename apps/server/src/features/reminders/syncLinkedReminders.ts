/* eslint-disable -- PLACEHOLDER */
import type { FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import type { TransactionContext } from '../../database/runInTransaction';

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

/** Keeps exactly one reminder per date field. Runs no query when no reminder is affected. */
export async function syncItemReminders(
  context: TransactionContext,
  change: ItemChange
): Promise<void> {}

/** Keeps exactly one reminder for a document's `expiresOn`. Call after inserting or updating its row. */
export async function syncDocumentReminder(
  context: TransactionContext,
  documentId: string
): Promise<void> {}
