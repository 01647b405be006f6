import isEqual from 'fast-deep-equal';
import {
  getAnsweredRows,
  isAnswered,
  isFieldApplicable,
  type FieldValue,
  type FieldValues,
} from './fieldDeclarations';
import type { FieldChanges } from './itemEdits';
import { getScopeFields } from './scopeFields';
import type { RecordScope } from './scopes';

/** Maps every unanswered value to `null` and drops empty rows. Text is kept exactly as typed. */
export function normalizeFieldValue(value: FieldValue | undefined): FieldValue {
  if (value === undefined || !isAnswered(value)) {
    return null;
  }
  return Array.isArray(value) ? getAnsweredRows(value) : value;
}

export function isSameFieldValue(
  first: FieldValue | undefined,
  second: FieldValue | undefined
): boolean {
  return isEqual(normalizeFieldValue(first), normalizeFieldValue(second));
}

/**
 * Returns what publishing `draft` over `savedFields` changes. A field that no longer applies is
 * cleared, so that a taper never keeps the fixed dose that it replaced.
 */
export function getFieldChanges(
  scope: RecordScope,
  savedFields: FieldValues,
  draft: FieldChanges
): FieldChanges {
  const values = { ...savedFields, ...draft.fields };
  const baseValues = { ...savedFields, ...draft.baseFields };
  const changes: FieldChanges = { fields: {}, baseFields: {} };
  for (const [key, declaration] of Object.entries(getScopeFields(scope))) {
    const value = isFieldApplicable(declaration, values) ? normalizeFieldValue(values[key]) : null;
    if (!isSameFieldValue(value, baseValues[key]) && !isSameFieldValue(value, savedFields[key])) {
      changes.fields[key] = value;
      changes.baseFields[key] = baseValues[key] ?? null;
    }
  }
  return changes;
}
