import type { CheckInResponse } from '@kinrelay/shared/handoff/handoffSchemas';
import { eq } from 'drizzle-orm';
import type { QueryContext } from '../../../database/runInTransaction';
import { checkIns } from '../tables';

export async function getCheckIn(
  { database }: QueryContext,
  ownerId: string
): Promise<CheckInResponse> {
  const [row] = await database.select().from(checkIns).where(eq(checkIns.ownerId, ownerId));
  if (!row?.nextDueAt) {
    return { checkIn: null };
  }
  return {
    checkIn: {
      lastAt: row.lastAt.toISOString(),
      nextDueAt: row.nextDueAt.toISOString(),
      missedCount: row.missedCount,
      pausedUntil: row.pausedUntil?.toISOString() ?? null,
    },
  };
}
