import { MINUTE_MS } from '@kinrelay/shared/common/dates';
import { useEffect, useState } from 'react';
import { useIsAppActive } from '@/features/sync/hooks/useIsAppActive';
import { getServices } from '@/services/Services';

/** Updates each minute, so that a screen left open overnight shows what has become overdue. */
export function useCurrentTime(): Date {
  const { clock } = getServices();
  const isAppActive = useIsAppActive();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    if (isAppActive) {
      setNow(clock.now());
      const timer = setInterval(() => setNow(clock.now()), MINUTE_MS);
      return () => clearInterval(timer);
    }
  }, [clock, isAppActive]);
  return now;
}
