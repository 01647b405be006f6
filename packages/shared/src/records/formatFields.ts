import { formatDate } from '../common/dates';
import {
  getAnsweredRows,
  isAnswered,
  isFieldApplicable,
  isSensitiveField,
  type FieldDeclaration,
  type FieldValue,
  type FieldValues,
  type GroupFieldDeclaration,
  type GroupRow,
} from './fieldDeclarations';
import { getScopeFields } from './scopeFields';
import { isListScope, SCOPE_LABELS, type ListScope, type RecordScope } from './scopes';

export const NOT_ANSWERED_TEXT = 'Not answered yet';
export const NONE_KNOWN_TEXT = 'None known';
export const NOT_SHARED_TEXT = 'Not shared with you';
const MASKED_TEXT = '••••••••';

/** Completes "Add …" and "Delete …". */
export const ITEM_LABELS: Record<ListScope, string> = {
  allergies: 'allergy',
  medications: 'medication',
  protocols: 'plan',
  contacts: 'contact',
  coverage: 'coverage',
};

/** The first answered field names the item. */
export const ITEM_TITLE_KEYS: Record<ListScope, string[]> = {
  allergies: ['substance'],
  medications: ['name'],
  protocols: ['kind'],
  contacts: ['name'],
  coverage: ['insurerName', 'kind'],
};

const ITEM_SUMMARY_KEYS: Record<ListScope, string[]> = {
  allergies: ['severity', 'reaction'],
  medications: ['dose', 'schedule', 'kind'],
  protocols: ['rescueMed', 'rescueMedLocation'],
  contacts: ['kind', 'phone'],
  coverage: ['kind', 'insurerPhone'],
};

function formatGroupRow(declaration: GroupFieldDeclaration, row: GroupRow): string {
  return Object.entries(declaration.fields)
    .filter(([key]) => isAnswered(row[key]))
    .map(([key, field]) => {
      const separator = field.label.endsWith('?') ? ' ' : ': ';
      return field.label + separator + formatFieldValue(field, row[key]);
    })
    .join(' · ');
}

/**
 * Returns the display text of `value`: empty when unanswered, a mask when sensitive, and one line
 * per row for a group. Typed text is returned unchanged.
 */
export function formatFieldValue(
  declaration: FieldDeclaration,
  value: FieldValue | undefined
): string {
  if (!isAnswered(value)) {
    return '';
  }
  if (isSensitiveField(declaration)) {
    return MASKED_TEXT;
  }
  switch (declaration.type) {
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'date':
      return formatDate(String(value));
    case 'enum':
      // A newer build may have saved an option that this build lacks.
      return declaration.options[String(value)] ?? 'Update the app to see this answer';
    case 'timeZone':
      return formatTimeZone(String(value));
    case 'group':
      return getAnsweredRows(value)
        .map((row) => formatGroupRow(declaration, row))
        .join('\n');
    default:
      return String(value);
  }
}

/** Formats `America/New_York` as "New York (America)". */
export function formatTimeZone(timeZone: string): string {
  const segments = timeZone.replaceAll('_', ' ').split('/');
  return segments.length > 1 ? `${segments.at(-1)} (${segments[0]})` : timeZone;
}

function formatAnsweredFields(scope: ListScope, fields: FieldValues, keys: string[]): string[] {
  const declarations = getScopeFields(scope);
  return keys.flatMap((key) => {
    const declaration = declarations[key];
    return declaration && isFieldApplicable(declaration, fields) && isAnswered(fields[key])
      ? formatFieldValue(declaration, fields[key]).trim()
      : [];
  });
}

/** Names a list item, such as "Levetiracetam". A form is named by its scope. */
export function getItemTitle(scope: RecordScope, fields: FieldValues): string {
  if (!isListScope(scope)) {
    return SCOPE_LABELS[scope];
  }
  const [title] = formatAnsweredFields(scope, fields, ITEM_TITLE_KEYS[scope]);
  return title ?? `Unnamed ${ITEM_LABELS[scope]}`;
}

/** Returns the line under an item's title, such as "500 mg · 8 AM and 8 PM". It may be empty. */
export function getItemSummary(scope: ListScope, fields: FieldValues): string {
  if (fields.isStopped) {
    return typeof fields.stoppedOn === 'string'
      ? `Stopped ${formatDate(fields.stoppedOn)}`
      : 'Stopped';
  }
  const isKindImplied = fields.kind === 'scheduled' && isAnswered(fields.schedule);
  const keys = ITEM_SUMMARY_KEYS[scope].filter((key) => key !== 'kind' || !isKindImplied);
  const title = getItemTitle(scope, fields);
  return formatAnsweredFields(scope, fields, keys)
    .filter((text) => text !== title)
    .join(' · ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
