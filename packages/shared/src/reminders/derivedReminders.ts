import {
  getGroupRows,
  isFieldApplicable,
  type DateFieldDeclaration,
  type FieldDeclarations,
  type FieldValues,
} from '../records/fieldDeclarations';
import { formatFieldValue, getItemTitle } from '../records/formatFields';
import { getScopeFields } from '../records/scopeFields';
import type { RecordScope } from '../records/scopes';
import type { ReminderFields } from './reminderSchemas';
import type { ReminderRepeat, ReminderType } from './reminderTypes';

/** Other dates, such as an appeal deadline, do not recur, and a guessed date would be a wrong one. */
const YEARLY_FIELD_KEYS = [
  'recertDue',
  'recertificationDueOn',
  'annualReviewOn',
  'annualReportDueOn',
  'payeeReportDueOn',
  'servicePlanReviewOn',
  'taxFilingDueOn',
  'nextReviewOn',
];

/** Locates a date within one item. `groupKey` and `rowId` are set for a field of a group row. */
export interface DatePath {
  fieldKey: string;
  groupKey: string | null;
  rowId: string | null;
}

export interface DerivedReminder {
  path: DatePath;
  /** `title` and `dueOn` follow the record. The others are defaults that the family may change. */
  fields: Omit<ReminderFields, 'scope' | 'linkedId'>;
}

function getDefaultRepeat(fieldKey: string, type: ReminderType): ReminderRepeat {
  if (type === 'refill') {
    return 'monthly';
  }
  return YEARLY_FIELD_KEYS.includes(fieldKey) ? 'yearly' : 'none';
}

function deriveReminder(
  { label, reminder }: DateFieldDeclaration,
  path: DatePath,
  dueOn: string,
  subject: string
): DerivedReminder[] {
  if (!reminder) {
    return [];
  }
  const title = `${subject}: ${label}`;
  const repeat = getDefaultRepeat(path.fieldKey, reminder.type);
  return [{ path, fields: { title, dueOn, dueTime: null, repeat, repeatDays: null, ...reminder } }];
}

/** A group row is named by its first field. */
function getRowTitle(declarations: FieldDeclarations, row: FieldValues): string | undefined {
  const [firstField] = Object.entries(declarations);
  return firstField && formatFieldValue(firstField[1], row[firstField[0]]).trim();
}

function deriveReminders(
  declarations: FieldDeclarations,
  values: FieldValues,
  rowPath: Omit<DatePath, 'fieldKey'>,
  subject: string
): DerivedReminder[] {
  return Object.entries(declarations).flatMap(([key, declaration]) => {
    const value = values[key];
    if (!value || !isFieldApplicable(declaration, values)) {
      return [];
    }
    if (declaration.type === 'group') {
      const { fields } = declaration;
      return getGroupRows(value).flatMap((row) =>
        deriveReminders(
          fields,
          row,
          { groupKey: key, rowId: row.id },
          getRowTitle(fields, row) || subject
        )
      );
    }
    return declaration.type === 'date'
      ? deriveReminder(declaration, { fieldKey: key, ...rowPath }, String(value), subject)
      : [];
  });
}

/** Lists the reminders that the dates of one item call for. */
export function listDerivedReminders(scope: RecordScope, values: FieldValues): DerivedReminder[] {
  if (values.isStopped || values.isNotApplicable) {
    return [];
  }
  const rowPath = { groupKey: null, rowId: null };
  return deriveReminders(getScopeFields(scope), values, rowPath, getItemTitle(scope, values));
}
