import type { ItemEdit } from '../records/itemEdits';
import type { ItemList, RecordContent, RecordItem } from '../records/recordContent';
import { isListScope, type RecordScope } from '../records/scopes';
import { validateFields } from '../records/validateFields';
import { pickChangedFields } from './fieldDifferences';
import { mergeFields } from './mergeFields';
import type { ItemVersion } from './syncSchemas';

function findItem(
  { forms, lists }: RecordContent,
  scope: RecordScope,
  itemId: string | null
): RecordItem | undefined {
  if (!isListScope(scope)) {
    return forms[scope];
  }
  const list: ItemList | undefined = lists[scope];
  return list?.items.find(({ id }) => id === itemId);
}

/**
 * Returns the edit that brings back what `version` replaced or deleted, and keeps every other
 * value. Returns `null` when nothing would change or the result could not be saved.
 */
export function getRestoringEdit(
  content: RecordContent,
  scope: RecordScope,
  { action, itemId, baseFields, fields }: ItemVersion
): ItemEdit | null {
  const item = findItem(content, scope, itemId);
  if (action === 'deleted' && !item && itemId && isListScope(scope)) {
    return { type: 'createItem', scope, itemId, fields: baseFields };
  }
  if (action !== 'updated' || !item) {
    return null;
  }

  const restoredFields = mergeFields(item.fields, { baseFields: fields, fields: baseFields });
  const changes = pickChangedFields(item.fields, restoredFields);
  const errors = validateFields(scope, restoredFields, new Date(item.updatedAt));
  if (Object.keys(changes.fields).length === 0 || Object.keys(errors).length > 0) {
    return null;
  }
  if (!isListScope(scope)) {
    return { type: 'updateForm', scope, ...changes };
  }
  return itemId ? { type: 'updateItem', scope, itemId, ...changes } : null;
}
