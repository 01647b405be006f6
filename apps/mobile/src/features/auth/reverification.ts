import { hasErrorCode } from '@kinrelay/shared/common/CodedError';
import { createUserStore } from '@/store/createStores';

interface ReverificationState {
  /** The callers that wait for the dialog. It is open while there are any. */
  resolvers: ((isVerified: boolean) => void)[];
}

export const useReverificationStore = createUserStore<ReverificationState>({ resolvers: [] });

/** Asks for the second factor in a dialog. Resolves to false when the user cancels. */
export function requestReverification(): Promise<boolean> {
  return new Promise((resolve) => {
    useReverificationStore.setState(({ resolvers }) => ({ resolvers: [...resolvers, resolve] }));
  });
}

export function settleReverification(isVerified: boolean): void {
  const { resolvers } = useReverificationStore.getState();
  useReverificationStore.setState({ resolvers: [] });
  resolvers.forEach((resolve) => resolve(isVerified));
}

/**
 * Runs `action`. On `reverification_required` it asks for the second factor and runs it again, or
 * rethrows that error when the user cancels.
 */
export async function runWithReverification<Result>(
  action: () => Promise<Result>
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    if (hasErrorCode(error, 'reverification_required') && (await requestReverification())) {
      return action();
    }
    throw error;
  }
}
