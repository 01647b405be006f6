import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Query errors quote bound parameters and row values, so only their codes are logged. */
function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, ...serializeError(error.cause) };
  }
  if (error instanceof DatabaseError) {
    return {
      type: 'DatabaseError',
      code: error.code,
      constraint: error.constraint,
      routine: error.routine,
    };
  }
  if (error instanceof Error) {
    return { type: error.name, message: error.message, stack: error.stack };
  }
  return { type: typeof error };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
