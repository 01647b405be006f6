import type { KeyBackup } from '@kinrelay/shared/auth/privateKeyBackup';
import type { User } from '@kinrelay/shared/auth/userSchemas';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { ConflictError, ValidationError } from '../../../http/errors';
import { handleKeyPairReplaced } from '../../keys/handleKeyPairReplaced';
import { assertHasSecondFactor } from '../assertHasSecondFactor';
import type { Caller } from '../authenticateSession';
import { createKeyBackupColumns } from '../createKeyBackupColumns';
import { getUser, getUserRow } from '../getUser';
import { lockAccount } from '../lockAccount';
import { sessions, users } from '../tables';

/** Repeating the same request succeeds, so a phone that lost the response can retry. */
export function completeEnrolment(
  dependencies: Dependencies,
  caller: Caller,
  backup: KeyBackup
): Promise<User> {
  return runInTransaction(dependencies, async (context) => {
    const { database, now } = context;
    const keyColumns = createKeyBackupColumns(backup, now);
    const { recoverySecretHash } = await getUserRow(context, caller.userId);
    if (recoverySecretHash === keyColumns.recoverySecretHash) {
      return getUser(context, caller.userId);
    }

    const user = await lockAccount(context, caller);
    if (user.mfaEnrolled) {
      throw new ConflictError('already_enrolled', `mfaEnrolled is true for userId ${user.id}`);
    }
    if (!user.displayName) {
      throw new ValidationError('displayName', 'Enter your name.');
    }
    assertHasSecondFactor(await getUser(context, user.id));

    await database
      .update(users)
      .set({ ...keyColumns, mfaEnrolled: true })
      .where(eq(users.id, user.id));
    await database
      .update(sessions)
      .set({ secondFactorAt: now })
      .where(eq(sessions.id, caller.sessionId));
    // After a reset the account already has a key pair, which the phone may no longer hold.
    if (user.publicKey && user.publicKey !== backup.publicKey) {
      await handleKeyPairReplaced(context, caller);
    }
    return getUser(context, user.id);
  });
}
