import isEqual from 'fast-deep-equal';
import {
  getGroupRows,
  type FieldDeclaration,
  type FieldValue,
  type FieldValues,
  type GroupRow,
} from '../records/fieldDeclarations';
import type { FieldChanges } from '../records/itemEdits';
import { getScopeFields } from '../records/scopeFields';
import type { RecordScope } from '../records/scopes';

/**
 * Names a field of an item (`fieldKey`), a row of a group (`fieldKey`, `rowId`) or a field of a
 * row (`groupKey`, `rowId`, `fieldKey`).
 */
export interface FieldPath {
  fieldKey: string;
  groupKey?: string;
  rowId?: string;
}

export interface FieldDifference extends FieldPath {
  baseValue: FieldValue;
  value: FieldValue;
}

function normalizeValue(value: FieldValue | undefined): FieldValue {
  const isEmpty = value === undefined || value === '' || isEqual(value, []);
  return isEmpty ? null : value;
}

/** A missing key, `null`, empty text and an empty group are the same value. */
export function isSameValue(left: FieldValue | undefined, right: FieldValue | undefined): boolean {
  return isEqual(normalizeValue(left), normalizeValue(right));
}

export function indexRows(value: FieldValue | undefined): Map<string, GroupRow> {
  return new Map(getGroupRows(value).map((row) => [row.id, row]));
}

/** Reduces two versions of an item to the fields that differ. */
export function pickChangedFields(baseFields: FieldValues, fields: FieldValues): FieldChanges {
  const changes: FieldChanges = { fields: {}, baseFields: {} };
  for (const key of Object.keys({ ...baseFields, ...fields })) {
    if (!isSameValue(baseFields[key], fields[key])) {
      changes.baseFields[key] = baseFields[key] ?? null;
      changes.fields[key] = fields[key] ?? null;
    }
  }
  return changes;
}

function listRowDifferences({ fieldKey, baseValue, value }: FieldDifference): FieldDifference[] {
  const baseRows = indexRows(baseValue);
  const rows = indexRows(value);
  return [...new Set([...rows.keys(), ...baseRows.keys()])].flatMap((rowId) =>
    listFieldDifferences({
      baseFields: baseRows.get(rowId) ?? { id: rowId },
      fields: rows.get(rowId) ?? { id: rowId },
    }).map((difference) => ({ ...difference, groupKey: fieldKey, rowId }))
  );
}

/** Lists the scalar values that differ, those inside group rows included. */
export function listFieldDifferences({ baseFields, fields }: FieldChanges): FieldDifference[] {
  return Object.keys(pickChangedFields(baseFields, fields).fields).flatMap((fieldKey) => {
    const difference = {
      fieldKey,
      baseValue: normalizeValue(baseFields[fieldKey]),
      value: normalizeValue(fields[fieldKey]),
    };
    const isGroup = Array.isArray(difference.value ?? difference.baseValue);
    return isGroup ? listRowDifferences(difference) : difference;
  });
}

/** Returns `undefined` for a field that a newer build declared. */
export function findFieldDeclaration(
  scope: RecordScope,
  { groupKey, fieldKey }: FieldPath
): FieldDeclaration | undefined {
  const declaration = getScopeFields(scope)[groupKey ?? fieldKey];
  return groupKey && declaration?.type === 'group' ? declaration.fields[fieldKey] : declaration;
}

/** The key of a row is a prefix of the keys of its fields. */
export function getFieldPathKey({ groupKey, rowId, fieldKey }: FieldPath): string {
  const segments = groupKey ? [groupKey, rowId, fieldKey] : [fieldKey, rowId];
  return `${segments.filter(Boolean).join('/')}/`;
}
