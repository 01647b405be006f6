import { MINUTE_MS } from '@kinrelay/shared/common/dates';
import { useEffect, useReducer } from 'react';
import { useIsAppActive } from '@/features/sync/hooks/useIsAppActive';
import { getServices } from '@/services/Services';

/** Renders again each minute and on return to the foreground, since a screen can stay open for days. */
export function useCurrentTime(): Date {
  const isAppActive = useIsAppActive();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    if (isAppActive) {
      const timer = setInterval(forceRender, MINUTE_MS);
      return () => clearInterval(timer);
    }
  }, [isAppActive]);
  return getServices().clock.now();
}
