import type { SecurityOverview } from '@kinrelay/shared/auth/securitySchemas';
import { addMilliseconds } from '@kinrelay/shared/common/dates';
import { and, desc, eq, gte, isNull } from 'drizzle-orm';
import type { Dependencies } from '../../../dependencies';
import { SESSION_IDLE_TIMEOUT_MS, type Caller } from '../authenticateSession';
import { getUserRow } from '../getUser';
import { passkeys, sessions } from '../tables';

export async function getSecurityOverview(
  dependencies: Dependencies,
  { userId, sessionId }: Caller
): Promise<SecurityOverview> {
  const { database, clock } = dependencies;
  const user = await getUserRow(dependencies, userId);
  const passkeyRows = await database
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt);
  const sessionRows = await database
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        isNull(sessions.revokedAt),
        gte(sessions.lastUsedAt, addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS))
      )
    )
    .orderBy(desc(eq(sessions.id, sessionId)), desc(sessions.lastUsedAt));

  return {
    recoveryKeyCreatedAt: user.recoveryKeyCreatedAt?.toISOString() ?? null,
    passkeys: passkeyRows.map(({ id, deviceName, createdAt, encryptedPrivateKey }) => ({
      id,
      deviceName,
      createdAt: createdAt.toISOString(),
      hasPrivateKey: encryptedPrivateKey !== null,
    })),
    sessions: sessionRows.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
      id,
      deviceName,
      createdAt: createdAt.toISOString(),
      lastUsedAt: lastUsedAt.toISOString(),
      isCurrent: id === sessionId,
    })),
  };
}
