import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

/** Retries an interrupted check or download on mounting, reconnecting and entering the foreground. */
export function usePackRetry(): void {
  const { packManager } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isOnline && isForeground) {
      packManager.retryIfInterrupted();
    }
  }, [packManager, isOnline, isForeground]);
}
