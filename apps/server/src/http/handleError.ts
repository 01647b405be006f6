import type { ErrorResponse } from '@kinrelay/shared/common/errorTypes';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  BadRequestError,
  HttpError,
  PayloadTooLargeError,
  ServiceUnavailableError,
  TooManyRequestsError,
  ValidationError,
} from './errors';
import { isOutageError } from './isOutageError';

function toHttpError(error: FastifyError): HttpError | null {
  const [issue] = error.validation ?? [];
  if (issue) {
    const field =
      issue.instancePath.slice(1).replaceAll('/', '.') || String(error.validationContext);
    return new ValidationError(field, String(issue.message));
  }
  if (error.statusCode === 413) {
    return new PayloadTooLargeError('request_too_large', error.message);
  }
  if (error.statusCode === 429) {
    return new TooManyRequestsError('rate_limited', error.message);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new BadRequestError('request_malformed', `Request rejected with ${error.code}`);
  }
  if (isOutageError(error)) {
    return new ServiceUnavailableError('service_unavailable', 'A dependency is unavailable');
  }
  return null;
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const httpError = error instanceof HttpError ? error : toHttpError(error);
  if (!httpError || isOutageError(error)) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  }
  const body: ErrorResponse = {
    code: httpError?.code ?? 'internal_error',
    message: httpError?.message ?? `Request ${request.id} failed; see the server log`,
    details: httpError?.details ?? {},
  };
  reply
    .status(httpError?.statusCode ?? 500)
    .type('application/json')
    .send(body);
}
