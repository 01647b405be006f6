import type { User } from '@kinrelay/shared/auth/userSchemas';
import { ConflictError } from '../../http/errors';

export function assertHasSecondFactor({ id, hasPasskey, secondEmail }: User): void {
  if (!hasPasskey && !secondEmail) {
    throw new ConflictError(
      'second_factor_required',
      `userId ${id} needs a passkey or a secondEmail`
    );
  }
}
