import { ConflictError } from '../../http/errors';
import type { EntitledUser } from './listEntitledUsers';

/** A copy wrapped to a replaced key would count as delivered, yet nobody could open it. */
export function assertCurrentPublicKey(user: EntitledUser, publicKey: string): void {
  if (user.publicKey !== publicKey) {
    throw new ConflictError(
      'public_key_changed',
      `publicKey is not the current key of userId ${user.userId}`
    );
  }
}
