import { useEffect, useState } from 'react';
import { useServices } from '@context/ServicesContext';

/** Returns the clock's time in milliseconds, refreshed every `intervalMs` and when the app becomes active. */
export function useNow(intervalMs = 60_000) {
  const { appLifecycle, clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    let timeoutHandle = clock.setTimeout(updateNow, intervalMs);
    function updateNow() {
      setNowMs(clock.now());
      clock.clearTimeout(timeoutHandle);
      timeoutHandle = clock.setTimeout(updateNow, intervalMs);
    }
    const unsubscribe = appLifecycle.subscribe(updateNow);
    return () => {
      unsubscribe();
      clock.clearTimeout(timeoutHandle);
    };
  }, [appLifecycle, clock, intervalMs]);

  return nowMs;
}
