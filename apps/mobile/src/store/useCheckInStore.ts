import type { CheckInResponse } from '@kinrelay/shared/handoff/handoffSchemas';
import { getSessionToken } from '@/services/api/apiClient';
import { getCheckIn } from '@/services/api/endpoints/checkIn';
import { createPersistedUserStore } from './createStores';

/** `checkIn` is `null` when the user has no check-in rule. */
export const useCheckInStore = createPersistedUserStore<CheckInResponse>('checkIn', {
  checkIn: null,
});

let latestSentSequence = 0;
let latestStoredSequence = 0;

/** Stores the response of `sendRequest`, unless a later request or another session superseded it. */
export async function updateCheckInStore(
  sendRequest: () => Promise<CheckInResponse>
): Promise<CheckInResponse> {
  const sessionToken = getSessionToken();
  const sequence = ++latestSentSequence;
  const response = await sendRequest();
  if (sequence > latestStoredSequence && sessionToken === getSessionToken()) {
    latestStoredSequence = sequence;
    useCheckInStore.setState(response);
  }
  return response;
}

/** Never rejects: after a failure the stored value stays until the next refresh. */
export async function refreshCheckIn(): Promise<void> {
  await updateCheckInStore(getCheckIn).catch(() => undefined);
}
