import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showUpgradePrompt } from './useUpgradePromptStore';

/** Holds server data that is needed only online, such as the inbox. Records have their own cache. */
export const queryClient = new QueryClient({
  mutationCache: new MutationCache({ onError: showUpgradePrompt }),
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
    // An action that changes access fails at once while offline. It is never held for later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
