import { replayEditQueue } from '@kinrelay/shared/sync/replayEditQueue';
import type { ApiError } from '@/services/api/ApiError';
import { sendEdit } from '@/services/api/endpoints/sync';
import { createSerialRunner } from './createSerialRunner';
import { createCacheGuard } from './recordCache';
import { useConnectivityStore } from './useConnectivityStore';
import { getQueuedEdits, saveQueuedEdits } from './useEditQueueStore';
import { useSessionStore } from './useSessionStore';
import { showUpgradePrompt } from './useUpgradePromptStore';

export const sendQueuedEdits = createSerialRunner(() => {
  const isCacheCurrent = createCacheGuard();
  return replayEditQueue({
    getEntries: getQueuedEdits,
    saveEntries: saveQueuedEdits,
    canSend: () =>
      isCacheCurrent() &&
      useSessionStore.getState().status === 'signedIn' &&
      useConnectivityStore.getState().isOnline,
    sendRequest: (request, idempotencyKey) =>
      sendEdit(request, idempotencyKey).catch((error: ApiError) => {
        showUpgradePrompt(error);
        return error;
      }),
  });
});
