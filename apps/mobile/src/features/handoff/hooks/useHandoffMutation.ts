import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { syncRecords } from '@/store/syncRecords';
import { refreshCheckIn } from '@/store/useCheckInStore';

async function refreshHandoffState(): Promise<void> {
  await Promise.all([syncRecords(), refreshCheckIn()]);
}

/** An online-only action. It succeeds only after the server has confirmed it. */
export function useHandoffMutation<Input = void>(
  sendRequest: (input: Input) => Promise<unknown>
): UseMutationResult<unknown, Error, Input> {
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: refreshHandoffState,
    // A refusal usually means that the cached state is stale. The error does not wait for the refresh.
    onError: () => {
      refreshHandoffState();
    },
  });
}
