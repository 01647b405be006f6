import type { Grant } from '../members/grants';
import { canReadScope, type Permissions } from '../members/permissions';
import type { FieldValues, GroupRow } from '../records/fieldDeclarations';
import type { FieldChanges } from '../records/itemEdits';
import { RECORD_SCOPES, SCOPE_LABELS } from '../records/scopes';
import { indexRows, pickChangedFields } from './fieldDifferences';
import { isItemEdit, type QueuedEdit, type RecordEdit } from './queuedEdits';

const FIELD_GRANTS: Grant[] = ['emergencySheet', 'staffPlan'];

export function hasAccessEnded({ endsAt }: Permissions, now: Date): boolean {
  return endsAt !== null && new Date(endsAt) <= now;
}

export function isReadAccessReduced(previous: Permissions, current: Permissions): boolean {
  return (
    (previous.isReleased && !current.isReleased && current.role !== 'owner') ||
    (previous.canReadSensitive && !current.canReadSensitive) ||
    RECORD_SCOPES.some((scope) => canReadScope(previous, scope) && !canReadScope(current, scope)) ||
    (current.role !== 'owner' &&
      FIELD_GRANTS.some(
        (grant) => previous.grants.includes(grant) && !current.grants.includes(grant)
      ))
  );
}

/** An edit of a group carries all of its rows. This keeps only the values that the editor typed. */
function pickTypedValues({ baseFields, fields }: FieldChanges): FieldValues {
  const typedValues = { ...fields };
  for (const [key, value] of Object.entries(fields)) {
    if (Array.isArray(value)) {
      const baseRows = indexRows(baseFields[key]);
      typedValues[key] = value.map(
        (row) =>
          ({ ...pickChangedFields(baseRows.get(row.id) ?? {}, row).fields, id: row.id }) as GroupRow
      );
    }
  }
  return typedValues;
}

function redactEdit(edit: RecordEdit): RecordEdit {
  if (edit.type === 'deleteItem') {
    return { ...edit, baseFields: {} };
  }
  if (edit.type === 'updateForm' || edit.type === 'updateItem') {
    return { ...edit, baseFields: {}, fields: pickTypedValues(edit) };
  }
  return edit;
}

/**
 * Refuses the edits of content that the user may no longer read, and removes that content from
 * them. What the user typed stays, so that it can be copied. `permissions` is `null` once the
 * membership has ended.
 */
export function redactInaccessibleEdits(
  entries: QueuedEdit[],
  recordId: string,
  permissions: Permissions | null
): QueuedEdit[] {
  return entries.flatMap((entry): QueuedEdit[] => {
    const { edit, status } = entry;
    const isAccessible =
      permissions && (!isItemEdit(edit) || canReadScope(permissions, edit.scope));
    if (entry.recordId !== recordId || isAccessible) {
      return [entry];
    }
    if (status.state === 'acknowledged') {
      return [];
    }
    return [
      {
        ...entry,
        edit: redactEdit(edit),
        title: isItemEdit(edit) ? SCOPE_LABELS[edit.scope] : entry.title,
        status: { state: 'refused', code: 'access_ended', details: {} },
      },
    ];
  });
}
