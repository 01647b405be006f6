import type { TransactionContext } from '../../database/runInTransaction';
import { sessions } from './tables';
import { generateToken, hashToken } from './tokens';

interface CreateSessionInput {
  userId: string;
  deviceName: string;
  hasPassedSecondFactor: boolean;
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  { database, now }: TransactionContext,
  { userId, deviceName, hasPassedSecondFactor }: CreateSessionInput
): Promise<string> {
  const token = generateToken();
  await database.insert(sessions).values({
    userId,
    tokenHash: hashToken(token),
    deviceName,
    createdAt: now,
    lastUsedAt: now,
    secondFactorAt: hasPassedSecondFactor ? now : null,
  });
  return token;
}
