import type { FactorResult, SecondFactor } from '@kinrelay/shared/auth/signInSchemas';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import type { Caller } from '../authenticateSession';
import { getUser } from '../getUser';
import { cancelUnneededReset } from '../resets/cancelReset';
import { sessions } from '../tables';
import { verifySecondFactor } from './verifySecondFactor';

export async function reverifySession(
  dependencies: Dependencies,
  { userId, sessionId }: Caller,
  factor: SecondFactor
): Promise<FactorResult> {
  const { encryptedPrivateKey } = await verifySecondFactor(dependencies, userId, factor);
  await runInTransaction(dependencies, async (context) => {
    await cancelUnneededReset(context, userId);
    await context.database
      .update(sessions)
      .set({ secondFactorAt: context.now })
      .where(eq(sessions.id, sessionId));
  });
  return { user: await getUser(dependencies, userId), encryptedPrivateKey };
}
