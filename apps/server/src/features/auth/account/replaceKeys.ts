import type { KeyBackup } from '@kinrelay/shared/auth/privateKeyBackup';
import type { User } from '@kinrelay/shared/auth/userSchemas';
import { eq } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { ConflictError } from '../../../http/errors';
import { handleKeyPairReplaced } from '../../keys/handleKeyPairReplaced';
import type { Caller } from '../authenticateSession';
import { createKeyBackupColumns } from '../createKeyBackupColumns';
import { getUser } from '../getUser';
import { lockAccount } from '../lockAccount';
import { notifySecurityChange } from '../notifySecurityChange';
import { passkeys, users } from '../tables';

async function saveKeyBackup(
  { database, now }: TransactionContext,
  userId: string,
  backup: KeyBackup
): Promise<void> {
  await database.update(users).set(createKeyBackupColumns(backup, now)).where(eq(users.id, userId));
}

export function replaceRecoveryKey(
  dependencies: Dependencies,
  caller: Caller,
  backup: KeyBackup
): Promise<User> {
  return runInTransaction(dependencies, async (context) => {
    const user = await lockAccount(context, caller);
    if (backup.publicKey !== user.publicKey) {
      throw new ConflictError('public_key_mismatch', `publicKey is not that of userId ${user.id}`);
    }
    await saveKeyBackup(context, user.id, backup);
    await notifySecurityChange(context, user, {
      kind: 'recovery_key_replaced',
      title: 'You have a new recovery key',
      description: 'The old recovery key no longer works. You can throw away any copy of it.',
    });
    return getUser(context, user.id);
  });
}

export function replaceKeyPair(
  dependencies: Dependencies,
  caller: Caller,
  backup: KeyBackup
): Promise<User> {
  return runInTransaction(dependencies, async (context) => {
    const user = await lockAccount(context, caller);
    await saveKeyBackup(context, user.id, backup);
    await context.database
      .update(passkeys)
      .set({ encryptedPrivateKey: null })
      .where(eq(passkeys.userId, user.id));
    await handleKeyPairReplaced(context, caller);
    await notifySecurityChange(context, user, {
      kind: 'key_pair_replaced',
      title: 'Your personal key was replaced',
      description: 'You have a new recovery key too. The old one no longer works.',
    });
    return getUser(context, user.id);
  });
}
