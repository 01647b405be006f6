import type { PasskeyBackup } from '@kinrelay/shared/auth/securitySchemas';
import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../../dependencies';
import { NotFoundError } from '../../../http/errors';
import { passkeys } from '../tables';

export async function savePasskeyBackup(
  { database }: Dependencies,
  userId: string,
  { credentialId, encryptedPrivateKey }: PasskeyBackup
): Promise<void> {
  const { rowCount } = await database
    .update(passkeys)
    .set({ encryptedPrivateKey })
    .where(and(eq(passkeys.credentialId, credentialId), eq(passkeys.userId, userId)));
  if (rowCount === 0) {
    throw new NotFoundError('not_found', 'The caller has no passkey with credentialId');
  }
}
