import { sql } from 'drizzle-orm';
import { heartbeats } from '../src/features/handoff/tables';
import type { DevDependencies } from './createDevDependencies';

/** Moves the clock and the heartbeats together, so that the jump is not taken for an outage. */
export async function advanceClock(
  { database, clock }: DevDependencies,
  durationMs: number
): Promise<void> {
  // Heartbeats move first: one recorded between the two steps then finds no gap.
  await database
    .update(heartbeats)
    .set({ lastAt: sql`${heartbeats.lastAt} + ${durationMs} * interval '1 millisecond'` });
  clock.offsetMs += durationMs;
}
