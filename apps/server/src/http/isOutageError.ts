import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { z } from 'zod';

/** Connection failure, exhausted resources, shutdown, idle transaction, and a read-only standby. */
const OUTAGE_SQLSTATE_PATTERN = /^(080|53|57P|25P03|25006)/;

/** These errors of pg have no code. */
const POSTGRES_CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

const outageErrorSchema = z.union([
  z.object({
    code: z.enum([
      'EAI_AGAIN',
      'ECONNREFUSED',
      'ECONNRESET',
      'EHOSTUNREACH',
      'ENETUNREACH',
      'ENOSPC',
      'ENOTFOUND',
      'EPIPE',
      'ETIMEDOUT',
    ]),
  }),
  z.object({ message: z.string().regex(POSTGRES_CONNECTION_MESSAGE_PATTERN) }),
  // The last two come from the S3 client.
  z.object({ name: z.literal('TimeoutError') }),
  z.object({ $metadata: z.object({ httpStatusCode: z.int().min(500) }) }),
]);

/** Tells an unavailable database or file store, which a retry may overcome, from a defect. */
export function isOutageError(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) {
    return isOutageError(error.cause);
  }
  if (error instanceof DatabaseError) {
    return OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  return outageErrorSchema.safeParse(error).success;
}
