import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** True if the phone has a network connection. The server may still be unreachable. */
export function useIsOnline(): boolean {
  const { connectivity } = useServices().adapters;
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);
  return isOnline;
}
