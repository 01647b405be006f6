import type { KeyBackup } from '@kinrelay/shared/auth/privateKeyBackup';
import type { UserRow } from './tables';
import { hashToken } from './tokens';

export function createKeyBackupColumns(
  { publicKey, encryptedPrivateKey, recoverySecret }: KeyBackup,
  now: Date
): Partial<UserRow> {
  return {
    publicKey,
    encryptedPrivateKey,
    recoverySecretHash: hashToken(recoverySecret),
    recoveryKeyCreatedAt: now,
  };
}
