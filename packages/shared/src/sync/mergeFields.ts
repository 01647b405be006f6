import type { FieldValue, FieldValues, GroupRow } from '../records/fieldDeclarations';
import type { FieldChanges } from '../records/itemEdits';
import { indexRows, isSameValue, listFieldDifferences, type FieldPath } from './fieldDifferences';

/** When the path names a row, each value is a group of that one row, or `null` if removed. */
export interface FieldConflict extends FieldPath {
  currentValue: FieldValue;
  editedValue: FieldValue;
}

export type ConflictChoice = 'current' | 'edited';
export type ConflictResolver = (conflict: FieldConflict) => ConflictChoice;

interface Versions<Value> {
  base: Value;
  current: Value;
  edited: Value;
}

function mergeRow(
  path: { fieldKey: string; rowId: string },
  { base, current, edited }: Versions<GroupRow | undefined>,
  resolveConflict: ConflictResolver
): GroupRow | undefined {
  if (current && edited) {
    const fields = mergeFields(current, { baseFields: base ?? {}, fields: edited }, (conflict) =>
      resolveConflict({ ...conflict, groupKey: path.fieldKey, rowId: path.rowId })
    );
    return fields as GroupRow;
  }
  const remainingRow = current ?? edited;
  if (!base || !remainingRow) {
    return remainingRow;
  }

  // One side removed the row. That conflicts only if the other side changed it.
  if (listFieldDifferences({ baseFields: base, fields: remainingRow }).length === 0) {
    return undefined;
  }
  const choice = resolveConflict({
    ...path,
    currentValue: current ? [current] : null,
    editedValue: edited ? [edited] : null,
  });
  return choice === 'current' ? current : edited;
}

/** The editor's order applies only if the editor did more than append and remove rows. */
function mergeRowOrder({ base, current, edited }: Versions<Map<string, GroupRow>>): string[] {
  const editedIds = [...edited.keys()];
  const isReordered = [...base.keys()]
    .filter((rowId) => edited.has(rowId))
    .some((rowId, index) => rowId !== editedIds[index]);
  const rowIds = isReordered
    ? [...editedIds, ...current.keys()]
    : [...current.keys(), ...editedIds];
  return [...new Set(rowIds)];
}

function mergeValue(
  fieldKey: string,
  { base, current, edited }: Versions<FieldValue>,
  resolveConflict: ConflictResolver
): FieldValue {
  if (isSameValue(current, base) || isSameValue(current, edited)) {
    return edited;
  }
  if (![base, current, edited].some(Array.isArray)) {
    const choice = resolveConflict({ fieldKey, currentValue: current, editedValue: edited });
    return choice === 'current' ? current : edited;
  }

  const rows = { base: indexRows(base), current: indexRows(current), edited: indexRows(edited) };
  return mergeRowOrder(rows).flatMap((rowId) => {
    const versions = {
      base: rows.base.get(rowId),
      current: rows.current.get(rowId),
      edited: rows.edited.get(rowId),
    };
    return mergeRow({ fieldKey, rowId }, versions, resolveConflict) ?? [];
  });
}

/**
 * Three-way merge by field, and by row and sub-field in groups. `resolveConflict` is called for
 * each value that both sides changed differently.
 */
export function mergeFields(
  currentFields: FieldValues,
  { baseFields, fields }: FieldChanges,
  resolveConflict: ConflictResolver = () => 'edited'
): FieldValues {
  const mergedFields = { ...currentFields };
  for (const [key, edited] of Object.entries(fields)) {
    if (edited !== undefined && !isSameValue(edited, baseFields[key])) {
      const versions = {
        base: baseFields[key] ?? null,
        current: currentFields[key] ?? null,
        edited,
      };
      mergedFields[key] = mergeValue(key, versions, resolveConflict);
    }
  }
  return mergedFields;
}
