import { and, eq, isNull } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { UnauthorizedError } from '../../http/errors';
import { assertReverified, type Caller } from './authenticateSession';
import { sessions, users, type UserRow } from './tables';

/** Enrolment adds the first factor. Every later change needs re-verification. */
export function assertCanChangeSignIn(caller: Caller, now: Date): void {
  if (caller.mfaEnrolled) {
    assertReverified(caller, now);
  }
}

/**
 * Locks the caller's row for a change to their sign-in. The session is checked again under the
 * lock, because `caller` was resolved before the request body arrived, and another session may have
 * enrolled the account since.
 */
export async function lockAccount(
  { database, now }: TransactionContext,
  caller: Caller
): Promise<UserRow> {
  const [user] = await database
    .select()
    .from(users)
    .where(eq(users.id, caller.userId))
    .for('no key update');
  const sessionCount = await database.$count(
    sessions,
    and(eq(sessions.id, caller.sessionId), isNull(sessions.revokedAt))
  );
  if (!user || sessionCount === 0) {
    throw new UnauthorizedError('session_invalid', `sessionId ${caller.sessionId} has ended`);
  }
  assertCanChangeSignIn({ ...caller, mfaEnrolled: user.mfaEnrolled }, now);
  return user;
}
