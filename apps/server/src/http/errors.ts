import type { ErrorCode } from '@kinrelay/shared/common/errorMessages';
import type { ErrorDetails } from '@kinrelay/shared/common/errorTypes';

/** `message` names parameters and ids. It never holds a secret or record content. */
export abstract class HttpError extends Error {
  abstract readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {}
  ) {
    super(message);
  }
}

export class BadRequestError extends HttpError {
  readonly statusCode = 400;
}

/** `reason` is shown to the user beside `field`. */
export class ValidationError extends BadRequestError {
  constructor(field: string, reason: string) {
    super('validation_failed', `${field} is invalid: ${reason}`, { field, reason });
  }
}

export class UnauthorizedError extends HttpError {
  readonly statusCode = 401;
}

export class PaymentRequiredError extends HttpError {
  readonly statusCode = 402;
}

export class ForbiddenError extends HttpError {
  readonly statusCode = 403;
}

export class NotFoundError extends HttpError {
  readonly statusCode = 404;
}

export class ConflictError extends HttpError {
  readonly statusCode = 409;
}

export class PayloadTooLargeError extends HttpError {
  readonly statusCode = 413;
}

export class TooManyRequestsError extends HttpError {
  readonly statusCode = 429;
}

export class ServiceUnavailableError extends HttpError {
  readonly statusCode = 503;
}
