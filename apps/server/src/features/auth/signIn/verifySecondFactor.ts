import type { SecondFactor } from '@kinrelay/shared/auth/signInSchemas';
import type { Dependencies } from '../../../dependencies';
import { BadRequestError, UnauthorizedError } from '../../../http/errors';
import { consumeCode } from '../codes/consumeCode';
import { getUserRow } from '../getUser';
import { verifyAssertion } from '../passkeys/verifyAssertion';
import { hashToken } from '../tokens';

interface VerifiedFactor {
  userId: string;
  encryptedPrivateKey: string | null;
}

/** `userId` comes from a session or from the first code. Only a passkey may go without one. */
export async function verifySecondFactor(
  dependencies: Dependencies,
  userId: string | undefined,
  factor: SecondFactor
): Promise<VerifiedFactor> {
  if (factor.method === 'passkey') {
    const passkey = await verifyAssertion(dependencies, factor.credential);
    if (userId && passkey.userId !== userId) {
      throw new BadRequestError('passkey_invalid', 'credential belongs to another user');
    }
    return { userId: passkey.userId, encryptedPrivateKey: passkey.encryptedPrivateKey };
  }
  if (!userId) {
    throw new UnauthorizedError(
      'sign_in_expired',
      `method "${factor.method}" requires signInToken`
    );
  }

  const user = await getUserRow(dependencies, userId);
  if (factor.method === 'recovery_key') {
    if (hashToken(factor.recoverySecret) !== user.recoverySecretHash) {
      throw new BadRequestError('recovery_key_incorrect', 'recoverySecret does not match');
    }
    return { userId, encryptedPrivateKey: user.encryptedPrivateKey };
  }

  const email = await consumeCode(dependencies, { ...factor, purpose: 'second_factor', userId });
  if (email !== user.secondEmail) {
    throw new BadRequestError('code_expired', 'secondEmail changed after the code was sent');
  }
  return { userId, encryptedPrivateKey: null };
}
