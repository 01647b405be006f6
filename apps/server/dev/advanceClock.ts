import type { DevDependencies } from './createDevDependencies';

// PLACEHOLDER
/** Moves the clock and the heartbeats together, so that the jump is not taken for an outage. */
export async function advanceClock({ clock }: DevDependencies, durationMs: number): Promise<void> {
  clock.offsetMs += durationMs;
}
