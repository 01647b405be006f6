import {
  isFieldApplicable,
  isSensitiveField,
  type FieldDeclaration,
  type FieldDeclarations,
  type FieldValues,
  type GroupRow,
} from '../records/fieldDeclarations';
import type { ItemList, RecordContent, RecordItem } from '../records/recordContent';
import { getScopeFields, listContentFields } from '../records/scopeFields';
import { FORM_SCOPES, LIST_SCOPES, type ListScope, type RecordScope } from '../records/scopes';
import { canReadScope, canReadWholeRecord, type Permissions } from './permissions';

export function canReadField(
  permissions: Permissions,
  scope: RecordScope,
  declaration: FieldDeclaration
): boolean {
  if (isSensitiveField(declaration)) {
    return permissions.canReadSensitive && canReadScope(permissions, scope);
  }
  return (
    canReadScope(permissions, scope) ||
    (declaration.isOnEmergencySheet === true && permissions.grants.includes('emergencySheet')) ||
    (declaration.isInStaffPlan === true && permissions.grants.includes('staffPlan'))
  );
}

export function canReadAnyField(permissions: Permissions, scope: RecordScope): boolean {
  return listContentFields(scope).some(([, declaration]) =>
    canReadField(permissions, scope, declaration)
  );
}

/** The emergency sheet omits stopped medications; a staff plan also omits most contacts. */
function canReadListItem(permissions: Permissions, scope: ListScope, fields: FieldValues): boolean {
  if (canReadScope(permissions, scope)) {
    return true;
  }
  if (scope === 'contacts') {
    return fields.kind === 'emergency' || permissions.grants.includes('emergencySheet');
  }
  return fields.isStopped !== true;
}

function removeSensitiveValues(declarations: FieldDeclarations, row: GroupRow): GroupRow {
  const visibleRow: GroupRow = { id: row.id };
  for (const [key, declaration] of Object.entries(declarations)) {
    if (key in row && !isSensitiveField(declaration)) {
      visibleRow[key] = row[key];
    }
  }
  return visibleRow;
}

/** A value stays stored after its field, or its whole section, stops applying. */
function isValueInEffect(key: string, declaration: FieldDeclaration, fields: FieldValues): boolean {
  return fields.isNotApplicable
    ? key === 'isNotApplicable'
    : isFieldApplicable(declaration, fields);
}

export function filterFields(
  permissions: Permissions,
  scope: RecordScope,
  fields: FieldValues
): FieldValues {
  const hasScopeGrant = canReadScope(permissions, scope);
  const canReadSensitiveValues = permissions.canReadSensitive && hasScopeGrant;
  const visibleFields: FieldValues = {};
  for (const [key, declaration] of Object.entries(getScopeFields(scope))) {
    const value = fields[key];
    const isVisible =
      canReadField(permissions, scope, declaration) &&
      (hasScopeGrant || isValueInEffect(key, declaration, fields));
    if (value === undefined || !isVisible) {
      continue;
    }
    visibleFields[key] =
      declaration.type === 'group' && Array.isArray(value) && !canReadSensitiveValues
        ? value.map((row) => removeSensitiveValues(declaration.fields, row))
        : value;
  }
  return visibleFields;
}

/** Removes every form, list, item and field that `permissions` does not cover. */
export function filterRecordContent(
  permissions: Permissions,
  content: RecordContent
): RecordContent {
  if (canReadWholeRecord(permissions)) {
    return { forms: content.forms, lists: content.lists };
  }

  const forms: Record<string, RecordItem> = {};
  for (const scope of FORM_SCOPES) {
    const form: RecordItem | undefined = content.forms[scope];
    if (form && canReadAnyField(permissions, scope)) {
      forms[scope] = { ...form, fields: filterFields(permissions, scope, form.fields) };
    }
  }

  const lists: Record<string, ItemList> = {};
  for (const scope of LIST_SCOPES) {
    const list: ItemList | undefined = content.lists[scope];
    if (list && canReadAnyField(permissions, scope)) {
      const items = list.items
        .filter((item) => canReadListItem(permissions, scope, item.fields))
        .map((item) => ({ ...item, fields: filterFields(permissions, scope, item.fields) }));
      lists[scope] = { ...list, items };
    }
  }
  return { forms, lists };
}
