import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useChecklistRepository } from '../context/ChecklistContext';
import type { ChecklistEntry } from '../types/checklist';

/** Reads the entry once for each opening of the form. Reads nothing without an `entryId`. */
export function useChecklistEntry(entryId: string | undefined): UseQueryResult<ChecklistEntry> {
  const repository = useChecklistRepository();
  return useQuery({
    queryKey: ['checklistEntry', entryId],
    queryFn: entryId === undefined ? skipToken : () => repository.getEntry(entryId),
    staleTime: Infinity,
    gcTime: 0,
  });
}
