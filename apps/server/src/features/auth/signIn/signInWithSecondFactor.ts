import type { NewSession, SecondFactorRequest } from '@kinrelay/shared/auth/signInSchemas';
import { formatZonedDateTime } from '@kinrelay/shared/common/dates';
import { runInTransaction } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { createSession } from '../createSession';
import { getUser } from '../getUser';
import { notifySecurityChange } from '../notifySecurityChange';
import { cancelUnneededReset } from '../resets/cancelReset';
import { deletePendingSignIns, getPendingUserId } from './pendingSignIns';
import { verifySecondFactor } from './verifySecondFactor';

const METHOD_LABELS = {
  passkey: 'a passkey',
  second_code: 'two e-mailed codes',
  recovery_key: 'an e-mailed code and your recovery key',
};

export async function signInWithSecondFactor(
  dependencies: Dependencies,
  { signInToken, factor, deviceName }: SecondFactorRequest
): Promise<NewSession> {
  const pendingUserId = signInToken && (await getPendingUserId(dependencies, signInToken));
  const { userId, encryptedPrivateKey } = await verifySecondFactor(
    dependencies,
    pendingUserId,
    factor
  );

  return runInTransaction(dependencies, async (context) => {
    await cancelUnneededReset(context, userId);
    await deletePendingSignIns(context, userId);
    const token = await createSession(context, { userId, deviceName, hasPassedSecondFactor: true });
    const user = await getUser(context, userId);
    await notifySecurityChange(context, user, {
      kind: 'signed_in',
      title: `New sign-in on ${deviceName}`,
      description: `Your account was opened with ${METHOD_LABELS[factor.method]} on ${formatZonedDateTime(context.now, user.timeZone)}.`,
    });
    return { status: 'signed_in', token, user, encryptedPrivateKey };
  });
}
