import type { PropsWithChildren, ReactNode } from 'react';
import type { RecentSighting } from '../types/sighting';

const NO_SIGHTINGS: RecentSighting[] = [];

export function SightingsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}

export function useRecentSightings(): RecentSighting[] {
  return NO_SIGHTINGS;
}
