/* eslint-disable -- PLACEHOLDER */
import { createPersistedUserStore } from './createStores';

/** `checkIn` is `null` when the user has no check-in rule. */
export const useCheckInStore = createPersistedUserStore<{ checkIn: { nextDueAt: string } | null }>(
  'checkIn',
  { checkIn: null }
);

export async function refreshCheckIn(): Promise<void> {}
