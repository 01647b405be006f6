import { CODE_LIFETIME_MINUTES, type CodeSubmission } from '@kinrelay/shared/auth/signInSchemas';
import { addMilliseconds, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { and, eq, gt, lt, not, sql } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { BadRequestError } from '../../../http/errors';
import { oneTimeCodes, type CodePurpose } from '../tables';
import { hashToken } from '../tokens';
import { assertBelowFailureLimit, lockCodeAddress } from './codeLimits';
import { hashCode } from './hashCode';

const MAX_ATTEMPTS_PER_CODE = 5;

interface CodeAttempt extends CodeSubmission {
  purpose: CodePurpose;
  userId: string | null;
}

/** Returns the updated row, or `undefined` when `codeToken` names no usable code. */
async function recordAttempt(
  context: TransactionContext,
  attempt: CodeAttempt
): Promise<typeof oneTimeCodes.$inferSelect | undefined> {
  const { database, now } = context;
  const hasToken = eq(oneTimeCodes.tokenHash, hashToken(attempt.codeToken));
  const [storedCode] = await database.select().from(oneTimeCodes).where(hasToken);
  if (storedCode?.purpose !== attempt.purpose || storedCode.userId !== attempt.userId) {
    return undefined;
  }
  await lockCodeAddress(context, storedCode.email);
  await assertBelowFailureLimit(context, storedCode);

  const isCorrect = hashCode(attempt) === storedCode.codeHash;
  const [updatedCode] = await database
    .update(oneTimeCodes)
    .set(isCorrect ? { isUsed: true } : { failureCount: sql`${oneTimeCodes.failureCount} + 1` })
    .where(
      and(
        hasToken,
        not(oneTimeCodes.isUsed),
        lt(oneTimeCodes.failureCount, MAX_ATTEMPTS_PER_CODE),
        gt(oneTimeCodes.createdAt, addMilliseconds(now, -CODE_LIFETIME_MINUTES * MINUTE_MS))
      )
    )
    .returning();
  return updatedCode;
}

/** Returns the address that the code proves. A wrong attempt is committed before this throws. */
export async function consumeCode(
  dependencies: Dependencies,
  attempt: CodeAttempt
): Promise<string> {
  const storedCode = await runInTransaction(dependencies, (context) =>
    recordAttempt(context, attempt)
  );
  if (!storedCode) {
    throw new BadRequestError('code_expired', 'codeToken is unknown, used, expired or exhausted');
  }
  if (!storedCode.isUsed) {
    throw new BadRequestError('code_incorrect', 'code does not match codeToken', {
      remainingAttemptCount: MAX_ATTEMPTS_PER_CODE - storedCode.failureCount,
    });
  }
  return storedCode.email;
}
