import { CodedError } from '@kinrelay/shared/common/CodedError';
import { z } from 'zod';

// A proxy in front of the API answers in its own format, such as an HTML page for a 502.
const errorResponseSchema = z
  .object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()) })
  .catch({
    code: 'service_unavailable',
    message: 'The response body is not an API error',
    details: {},
  });

export class ApiError extends CodedError {
  /** 0 when no response arrived. */
  readonly statusCode: number;

  constructor(statusCode: number, responseBody: unknown) {
    const { code, message, details } = errorResponseSchema.parse(responseBody);
    super(code, message, details);
    this.statusCode = statusCode;
  }
}

export function createNetworkError({ message }: Error): ApiError {
  return new ApiError(0, { code: 'network_unreachable', message, details: {} });
}
