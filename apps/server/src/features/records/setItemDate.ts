import { getGroupRows, type FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Caller } from '../auth/authenticateSession';
import { getRecordHeader } from './getRecordHeader';
import { findStoredItem, type ItemKey } from './itemRows';
import { saveItem } from './saveItem';

export interface ItemDate extends ItemKey {
  fieldKey: string;
  /** Set with `rowId` when the date is a field of a group row. */
  groupKey?: string | null;
  rowId?: string | null;
  date: string | null;
}

function replaceDate(
  fields: FieldValues,
  { groupKey, rowId, fieldKey, date }: ItemDate
): FieldValues {
  if (!groupKey) {
    return { ...fields, [fieldKey]: date };
  }
  const rows = getGroupRows(fields[groupKey]).map((row) =>
    row.id === rowId ? { ...row, [fieldKey]: date } : row
  );
  return { ...fields, [groupKey]: rows };
}

/**
 * Moves the date behind a linked reminder, as an edit by `caller`. The calling operation holds the
 * record's lock and has authorized the change. Does nothing when the item or row is gone.
 */
export async function setItemDate(
  context: TransactionContext,
  caller: Caller,
  itemDate: ItemDate
): Promise<void> {
  const { recordId, scope, itemId } = itemDate;
  const storedItem = await findStoredItem(context, itemDate);
  if (!storedItem) {
    return;
  }
  const { ownerId } = await getRecordHeader(context, recordId);
  const fields = replaceDate(storedItem.fields, itemDate);
  await saveItem(context, { recordId, ownerId, caller }, 'updated', {
    recordId,
    scope,
    itemId,
    storedItem,
    fields,
  });
}
