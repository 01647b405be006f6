import { vi } from 'vitest';

/** Reached only by a hang: every condition holds within seconds on an idle machine. */
export const CONDITION_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

/** Returns the first truthy result of `getResult`. An error from `getResult` is not retried. */
export function waitUntil(getResult) {
  return vi.waitUntil(getResult, { timeout: CONDITION_TIMEOUT_MS, interval: POLL_INTERVAL_MS });
}
