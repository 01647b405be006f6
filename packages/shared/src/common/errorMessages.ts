import { AUTH_ERROR_MESSAGES } from '../auth/errorMessages';
import { BILLING_ERROR_MESSAGES } from '../billing/errorMessages';
import { DOCUMENT_ERROR_MESSAGES } from '../documents/errorMessages';
import { DRILL_ERROR_MESSAGES } from '../drills/errorMessages';
import { EXPORT_ERROR_MESSAGES } from '../exports/errorMessages';
import { HANDOFF_ERROR_MESSAGES } from '../handoff/errorMessages';
import { KEY_ERROR_MESSAGES } from '../keys/errorMessages';
import { MEMBER_ERROR_MESSAGES } from '../members/errorMessages';
import { RECORD_ERROR_MESSAGES } from '../records/errorMessages';
import { REMINDER_ERROR_MESSAGES } from '../reminders/errorMessages';
import { SETTINGS_ERROR_MESSAGES } from '../settings/errorMessages';
import { STAFF_PLAN_ERROR_MESSAGES } from '../staffPlans/errorMessages';
import { CodedError } from './CodedError';
import type { ErrorDetails, ErrorMessages } from './errorTypes';

const ERROR_MESSAGES = {
  network_unreachable: 'Kinrelay cannot be reached. Check your connection and try again.',
  validation_failed: ({ reason }) => String(reason),
  request_malformed: 'The request could not be read. Please try again.',
  request_too_large: 'This is too much to save at once. Try shorter text.',
  rate_limited: 'Too many tries. Wait a little and try again.',
  not_found: 'This is no longer here.',
  service_unavailable: 'Kinrelay is briefly unavailable. Please try again in a moment.',
  internal_error: 'Something went wrong. Please try again.',
  ...AUTH_ERROR_MESSAGES,
  ...BILLING_ERROR_MESSAGES,
  ...DOCUMENT_ERROR_MESSAGES,
  ...DRILL_ERROR_MESSAGES,
  ...EXPORT_ERROR_MESSAGES,
  ...HANDOFF_ERROR_MESSAGES,
  ...KEY_ERROR_MESSAGES,
  ...MEMBER_ERROR_MESSAGES,
  ...RECORD_ERROR_MESSAGES,
  ...REMINDER_ERROR_MESSAGES,
  ...SETTINGS_ERROR_MESSAGES,
  ...STAFF_PLAN_ERROR_MESSAGES,
} satisfies ErrorMessages;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

/** Returns the user's text for `code`. A newer server may send a code that this build lacks. */
export function getErrorCodeMessage(code: string, details: ErrorDetails = {}): string {
  const messages: ErrorMessages = ERROR_MESSAGES;
  const message = messages[code] ?? ERROR_MESSAGES.internal_error;
  return typeof message === 'string' ? message : message(details);
}

/** Returns the user's text for anything that was thrown. */
export function getErrorMessage(error: unknown): string {
  return error instanceof CodedError
    ? getErrorCodeMessage(error.code, error.details)
    : ERROR_MESSAGES.internal_error;
}
