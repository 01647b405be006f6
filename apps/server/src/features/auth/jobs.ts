import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { and, isNull, lt } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/Job';
import { SESSION_IDLE_TIMEOUT_MS } from './authenticateSession';
import { FAILURE_WINDOW_HOURS } from './codes/codeLimits';
import { advanceResets } from './resets/advanceResets';
import { oneTimeCodes, passkeyChallenges, pendingSignIns, sessions } from './tables';

async function deleteExpiredCredentials({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await database.delete(passkeyChallenges).where(lt(passkeyChallenges.expiresAt, now));
  await database.delete(pendingSignIns).where(lt(pendingSignIns.expiresAt, now));
  await database
    .delete(oneTimeCodes)
    .where(lt(oneTimeCodes.createdAt, addMilliseconds(now, -FAILURE_WINDOW_HOURS * HOUR_MS)));
  await database
    .delete(sessions)
    .where(
      and(
        isNull(sessions.revokedAt),
        lt(sessions.lastUsedAt, addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS))
      )
    );
}

export const AUTH_JOBS: Job[] = [
  { name: 'advance_resets', intervalMs: MINUTE_MS, run: advanceResets },
  { name: 'delete_expired_credentials', intervalMs: HOUR_MS, run: deleteExpiredCredentials },
];
