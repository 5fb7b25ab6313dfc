import { useEffect, useState } from 'react';
import { useIsForeground } from './useIsForeground';

const TICK_INTERVAL_MS = 15_000;

/** Returns the current epoch milliseconds, refreshed often enough for ages in minutes. */
export function useNow(): number {
  const isForeground = useIsForeground();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (isForeground) {
      const updateNow = (): void => setNow(Date.now());
      updateNow();
      const timer = setInterval(updateNow, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isForeground]);

  return now;
}
