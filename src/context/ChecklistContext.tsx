import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { ChecklistRepository } from '../services/checklist/ChecklistRepository';
import type { SpeciesTotal } from '../types/checklist';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

/** The key prefix of the queries that a write to the checklist invalidates. */
export const CHECKLIST_QUERY_KEY = ['checklist'];

export const [ChecklistContext, useChecklistRepository] =
  createRequiredContext<ChecklistRepository>('ChecklistContext');

/** Reads nothing at launch: each query runs when the first screen that needs it opens. */
export function ChecklistProvider({ children }: PropsWithChildren): ReactElement {
  const { userDatabase } = useServices();
  const repository = useMemo(() => new ChecklistRepository(userDatabase), [userDatabase]);
  return <ChecklistContext value={repository}>{children}</ChecklistContext>;
}

/** The totals are sorted most recently logged first. */
export function useSpeciesTotals(): UseQueryResult<SpeciesTotal[]> {
  const repository = useChecklistRepository();
  return useQuery({
    queryKey: [...CHECKLIST_QUERY_KEY, 'speciesTotals'],
    queryFn: () => repository.listSpeciesTotals(),
    staleTime: Infinity,
  });
}

/** Empty until the totals have been read. The Checklist tab reports a failed read. */
export function useSeenSpeciesIds(): ReadonlySet<string> {
  const speciesTotals = useSpeciesTotals().data;
  return useMemo(() => new Set(speciesTotals?.map(total => total.speciesId)), [speciesTotals]);
}
