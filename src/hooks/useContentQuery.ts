import { useQuery } from '@tanstack/react-query';
import { useContent } from '../context/ContentContext';
import type { SqlDatabase } from '../types/adapters';

/**
 * Reads from the content database and caches the result under `key` for the installed pack.
 * Returns undefined while loading. A failed read goes to the error boundary.
 */
export function useContentQuery<Result>(
  key: readonly unknown[],
  readResult: (database: SqlDatabase) => Promise<Result>,
): Result | undefined {
  const { pack, database } = useContent();
  return useQuery({
    queryKey: ['content', pack.manifest.version, ...key],
    queryFn: () => readResult(database),
    staleTime: Infinity,
    throwOnError: true,
  }).data;
}
