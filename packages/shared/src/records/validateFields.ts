import type { z } from 'zod';
import { getCalendarDate } from '../common/dates';
import { getDialUrl } from '../common/phoneNumbers';
import {
  getGroupRows,
  isAnswered,
  isFieldApplicable,
  type FieldDeclaration,
  type FieldDeclarations,
  type FieldValues,
  type GroupRow,
} from './fieldDeclarations';
import { getFieldValuesSchema } from './fieldSchemas';
import { getScopeFields } from './scopeFields';
import type { RecordScope } from './scopes';

/** No time zone starts a day earlier. It applies to an item that names no zone of its own. */
const EASTERNMOST_TIME_ZONE = 'Pacific/Kiritimati';

/** Maps a field path, such as `name` or `taperSteps.1.startsOn`, to a message for the user. */
export type FieldErrors = Record<string, string>;

function getRequiredMessage(declaration: FieldDeclaration): string {
  switch (declaration.type) {
    case 'group':
      return `Add at least one ${declaration.rowLabel}.`;
    case 'date':
      return 'Choose a date.';
    case 'boolean':
    case 'enum':
    case 'timeZone':
      return 'Choose one of the options.';
    default:
      return 'This needs an answer.';
  }
}

function getIssuePath(issue: z.core.$ZodIssue): string {
  const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
  return path.join('.');
}

function getDeclarationErrors(
  declarations: FieldDeclarations,
  values: FieldValues,
  pathPrefix = ''
): FieldErrors {
  const errors: FieldErrors = {};
  for (const [key, declaration] of Object.entries(declarations)) {
    if (!isFieldApplicable(declaration, values)) {
      continue;
    }
    const path = pathPrefix + key;
    const value = values[key];
    const rows = getGroupRows(value);
    if (declaration.type === 'group' && rows.length > 0) {
      rows.forEach((row, index) => {
        Object.assign(errors, getDeclarationErrors(declaration.fields, row, `${path}.${index}.`));
      });
    } else if (declaration.isRequired && !isAnswered(value)) {
      errors[path] = getRequiredMessage(declaration);
    } else if (declaration.type === 'phone' && isAnswered(value) && !getDialUrl(String(value))) {
      errors[path] = 'Enter a phone number, such as (555) 010-4477.';
    }
  }
  return errors;
}

function getTaperStepErrors(steps: GroupRow[]): FieldErrors {
  const errors: FieldErrors = {};
  steps.forEach(({ startsOn, endsOn }, index) => {
    const previousEndsOn = steps[index - 1]?.endsOn;
    if (startsOn && previousEndsOn && startsOn <= previousEndsOn) {
      errors[`taperSteps.${index}.startsOn`] = `Choose a day after step ${index} ends.`;
    }
    if (startsOn && endsOn && endsOn < startsOn) {
      errors[`taperSteps.${index}.endsOn`] = 'The last day cannot be before the first day.';
    }
  });
  return errors;
}

function getFutureDateErrors(scope: RecordScope, fields: FieldValues, now: Date): FieldErrors {
  const errors: FieldErrors = {};
  const timeZone = String(fields.timeZone ?? EASTERNMOST_TIME_ZONE);
  for (const [key, declaration] of Object.entries(getScopeFields(scope))) {
    const isPastEvent = declaration.type === 'date' && declaration.isPastEvent;
    const date = isFieldApplicable(declaration, fields) ? fields[key] : null;
    if (isPastEvent && date && date > getCalendarDate(now, timeZone)) {
      errors[key] = 'Choose today or an earlier date.';
    }
  }
  return errors;
}

/**
 * Validates all the `fields` of one form or list item, which may be unparsed JSON. The result is
 * empty when they can be saved.
 */
export function validateFields(scope: RecordScope, fields: FieldValues, now: Date): FieldErrors {
  const issues = getFieldValuesSchema(scope).safeParse(fields).error?.issues ?? [];
  const schemaErrors = Object.fromEntries(
    issues.map((issue) => [getIssuePath(issue), issue.message])
  );
  // The remaining rules rely on each value having its declared type.
  if (issues.some((issue) => issue.code === 'invalid_type' || issue.code === 'invalid_value')) {
    return schemaErrors;
  }
  const isTaper = scope === 'medications' && fields.kind === 'tapering';
  return {
    ...getDeclarationErrors(getScopeFields(scope), fields),
    ...(isTaper && getTaperStepErrors(getGroupRows(fields.taperSteps))),
    ...getFutureDateErrors(scope, fields, now),
    ...schemaErrors,
  };
}

/** Returns the top-level field keys that have an error at or below them. */
export function listInvalidKeys(errors: FieldErrors): string[] {
  return [...new Set(Object.keys(errors).map((path) => path.replace(/\..*/, '')))];
}
