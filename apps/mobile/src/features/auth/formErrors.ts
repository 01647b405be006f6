import { CodedError } from '@kinrelay/shared/common/CodedError';
import { getErrorMessage } from '@kinrelay/shared/common/errorMessages';
import type { z } from 'zod';

const FIELD_ERROR_CODES = [
  'validation_failed',
  'code_incorrect',
  'code_expired',
  'mail_refused',
  'same_mailbox',
  'recovery_key_malformed',
  'recovery_key_incorrect',
];

const RETRYABLE_ERROR_CODES = ['network_unreachable', 'service_unavailable', 'mail_unavailable'];

interface FormError {
  /** Set when the typed value is at fault. */
  fieldError?: string;
  /** Props for an `ErrorNotice`, which shows every other error. */
  noticeProps: { error: unknown; onRetry?: () => void };
}

export function splitFormError(error: unknown, onRetry: () => void): FormError {
  const code = error instanceof CodedError ? error.code : '';
  if (FIELD_ERROR_CODES.includes(code)) {
    return { fieldError: getErrorMessage(error), noticeProps: { error: null } };
  }
  return {
    noticeProps: { error, onRetry: RETRYABLE_ERROR_CODES.includes(code) ? onRetry : undefined },
  };
}

/** Throws the same `validation_failed` error that the server would return for `text`. */
export function parseField(schema: z.ZodType<string>, text: string): string {
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new CodedError('validation_failed', 'text does not match schema', {
      reason: result.error.issues[0]?.message,
    });
  }
  return result.data;
}
