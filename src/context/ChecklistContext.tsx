import type { PropsWithChildren, ReactNode } from 'react';

const NO_IDS = new Set<string>();

export function ChecklistProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}

export function useSeenSpeciesIds(): ReadonlySet<string> {
  return NO_IDS;
}
