import type { ErrorDetails } from './errorTypes';

/** An error whose `code` selects the text that the user sees. */
export class CodedError extends Error {
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(code: string, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: string): error is CodedError {
  return error instanceof CodedError && error.code === code;
}
