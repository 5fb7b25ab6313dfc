import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { CHECKLIST_QUERY_KEY, useChecklistRepository } from '../context/ChecklistContext';
import { type ChecklistRow, groupEntriesByDay } from '../services/checklist/dayGroups';

const PAGE_SIZE = 200;

interface ChecklistRows {
  /** The rows of the pages read so far; undefined before the first. */
  rows: ChecklistRow[] | undefined;
  isError: boolean;
  loadNextPage(): void;
  refetch(): void;
}

export function useChecklistRows(): ChecklistRows {
  const repository = useChecklistRepository();
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [...CHECKLIST_QUERY_KEY, 'entries'],
    queryFn: ({ pageParam: offset }) => repository.listEntries(offset, PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    staleTime: Infinity,
  });
  const rows = useMemo(() => data && groupEntriesByDay(data.pages.flat()), [data]);

  function loadNextPage(): void {
    if (hasNextPage) {
      // Cancelling the refetch that follows a write would leave the earlier pages outdated.
      fetchNextPage({ cancelRefetch: false });
    }
  }

  return { rows, isError, loadNextPage, refetch };
}
