import { and, eq, isNull } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { deletePendingSignIns } from './signIn/pendingSignIns';
import { passkeys, sessions, users } from './tables';

/**
 * Returns the account to the start of enrolment. `publicKey` stays, and sessions end without being
 * revoked, because one of the user's phones may hold the only copy of the private key.
 */
export async function clearSignInMethods(
  context: TransactionContext,
  userId: string
): Promise<void> {
  const { database } = context;
  await database
    .update(users)
    .set({
      mfaEnrolled: false,
      secondEmail: null,
      encryptedPrivateKey: null,
      recoverySecretHash: null,
      recoveryKeyCreatedAt: null,
    })
    .where(eq(users.id, userId));
  await database.delete(passkeys).where(eq(passkeys.userId, userId));
  await database
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), isNull(sessions.revokedAt)));
  await deletePendingSignIns(context, userId);
}
