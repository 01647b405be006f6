import { hash, randomBytes } from 'node:crypto';
import type { TransactionContext } from '../../database/runInTransaction';
import { sessions } from './tables';

interface CreateSessionInput {
  userId: string;
  deviceName: string;
  hasPassedSecondFactor: boolean;
}

export function hashSessionToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  { database, now }: TransactionContext,
  { userId, deviceName, hasPassedSecondFactor }: CreateSessionInput
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.insert(sessions).values({
    userId,
    tokenHash: hashSessionToken(token),
    deviceName,
    createdAt: now,
    lastUsedAt: now,
    secondFactorAt: hasPassedSecondFactor ? now : null,
  });
  return token;
}
