import { addMilliseconds, HOUR_MS } from '@kinrelay/shared/common/dates';
import { and, eq, gt, sql, sum, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../../database/getOnlyRow';
import type { TransactionContext } from '../../../database/runInTransaction';
import { TooManyRequestsError } from '../../../http/errors';
import { oneTimeCodes, type CodePurpose } from '../tables';

const MAX_CODES_PER_HOUR = 10;
const MAX_FAILURES_PER_WINDOW = 15;
export const FAILURE_WINDOW_HOURS = 24;
// Anyone who knows an address can fail its first code, so that lockout must be short.
const SIGN_IN_FAILURE_WINDOW_HOURS = 1;

export interface CodeRecipient {
  purpose: CodePurpose;
  email: string;
}

function isSentWithin(
  { purpose, email }: CodeRecipient,
  now: Date,
  hours: number
): SQL | undefined {
  return and(
    eq(oneTimeCodes.email, email),
    eq(oneTimeCodes.purpose, purpose),
    gt(oneTimeCodes.createdAt, addMilliseconds(now, -hours * HOUR_MS))
  );
}

/** Serializes the transactions that count the codes of `email`. */
export async function lockCodeAddress(
  { database }: TransactionContext,
  email: string
): Promise<void> {
  await database.execute(
    sql`SELECT pg_advisory_xact_lock(hashtext('one_time_codes'), hashtext(${email}))`
  );
}

export async function assertBelowSendLimit(
  { database, now }: TransactionContext,
  recipient: CodeRecipient
): Promise<void> {
  const codeCount = await database.$count(oneTimeCodes, isSentWithin(recipient, now, 1));
  if (codeCount >= MAX_CODES_PER_HOUR) {
    throw new TooManyRequestsError(
      'code_send_limit_reached',
      `codeCount ${codeCount} has reached MAX_CODES_PER_HOUR ${MAX_CODES_PER_HOUR}`
    );
  }
}

/** Counts wrong codes across resends. */
export async function assertBelowFailureLimit(
  { database, now }: TransactionContext,
  recipient: CodeRecipient
): Promise<void> {
  const windowHours =
    recipient.purpose === 'sign_in' ? SIGN_IN_FAILURE_WINDOW_HOURS : FAILURE_WINDOW_HOURS;
  const { failureCount } = await database
    .select({ failureCount: sum(oneTimeCodes.failureCount) })
    .from(oneTimeCodes)
    .where(isSentWithin(recipient, now, windowHours))
    .then(getOnlyRow);
  if (Number(failureCount) >= MAX_FAILURES_PER_WINDOW) {
    throw new TooManyRequestsError(
      'code_attempt_limit_reached',
      `failureCount ${failureCount} has reached MAX_FAILURES_PER_WINDOW ${MAX_FAILURES_PER_WINDOW}`,
      { windowHours }
    );
  }
}
