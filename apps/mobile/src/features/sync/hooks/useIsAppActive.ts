import { useEffect, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** The state is unknown for a moment at launch. */
function isActive(state: AppStateStatus | null): boolean {
  return state !== 'background' && state !== 'inactive';
}

export function useIsAppActive(): boolean {
  const [isAppActive, setIsAppActive] = useState(() => isActive(AppState.currentState));
  useEffect(() => {
    // The state may have changed between the first render and this subscription.
    setIsAppActive(isActive(AppState.currentState));
    const subscription = AppState.addEventListener('change', (state) =>
      setIsAppActive(isActive(state))
    );
    return () => subscription.remove();
  }, []);
  return isAppActive;
}
