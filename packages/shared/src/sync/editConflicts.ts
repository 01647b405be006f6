import type { FieldValues } from '../records/fieldDeclarations';
import type { ItemEdit } from '../records/itemEdits';
import { pickChangedFields } from './fieldDifferences';
import { mergeFields, type ConflictResolver, type FieldConflict } from './mergeFields';

/** A value is `null` when the history does not tell, as after the author deletes their account. */
export interface ChangeAuthor {
  authorName: string | null;
  changedAt: string | null;
}

/** The `details` of a 409 with the code `edit_conflict`. */
export type EditConflict = {
  /** The item as it is stored, or as it was when it was deleted. */
  currentFields: FieldValues;
  /** Each entry names the author of its `currentValue`. */
  conflicts: (FieldConflict & ChangeAuthor)[];
  /** Set when the edited item has been deleted. */
  deletion: ChangeAuthor | null;
  /** The author of every `editedValue`. */
  editedByName: string;
};

/** Restates `edit` against the stored item. An update of a deleted item becomes its restoration. */
export function rebaseEdit(
  edit: ItemEdit,
  { currentFields, deletion }: EditConflict,
  resolveConflict?: ConflictResolver
): ItemEdit {
  if (edit.type === 'deleteItem') {
    return { ...edit, baseFields: currentFields };
  }
  if (edit.type !== 'updateItem' && edit.type !== 'updateForm') {
    return edit;
  }
  const fields = mergeFields(currentFields, edit, resolveConflict);
  if (deletion && edit.type === 'updateItem') {
    return { type: 'createItem', scope: edit.scope, itemId: edit.itemId, fields };
  }
  return { ...edit, ...pickChangedFields(currentFields, fields) };
}
