import { getGroupRows, type FieldValues } from '../records/fieldDeclarations';
import { getScopeFields } from '../records/scopeFields';
import type { RecordScope } from '../records/scopes';
import { findFieldDeclaration, type FieldPath } from './fieldDifferences';

/**
 * Labels a field, such as "Dose" or "Taper steps, step 2: Dose". A row is numbered by the first of
 * `itemVersions` that has it.
 */
export function getFieldLabel(
  scope: RecordScope,
  path: FieldPath,
  itemVersions: FieldValues[]
): string {
  const label = findFieldDeclaration(scope, path)?.label ?? 'Another field';
  const groupKey = path.groupKey ?? path.fieldKey;
  const group = getScopeFields(scope)[groupKey];
  if (group?.type !== 'group') {
    return label;
  }
  const rowIndex = itemVersions
    .map((fields) => getGroupRows(fields[groupKey]).findIndex((row) => row.id === path.rowId))
    .find((index) => index >= 0);
  const rowLabel =
    rowIndex === undefined ? group.label : `${group.label}, ${group.rowLabel} ${rowIndex + 1}`;
  return path.groupKey ? `${rowLabel}: ${label}` : rowLabel;
}
