import { ApiError } from '@/services/api/ApiError';
import { createUserStore } from './createStores';

export const useUpgradePromptStore = createUserStore<{ error: ApiError | null }>({ error: null });

/** Opens the upgrade prompt when `error` is a 402, and ignores any other error. */
export function showUpgradePrompt(error: unknown): void {
  if (error instanceof ApiError && error.statusCode === 402) {
    useUpgradePromptStore.setState({ error });
  }
}
