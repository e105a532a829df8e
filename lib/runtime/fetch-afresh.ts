import type { QueryClient, QueryFunction, QueryKey } from '@tanstack/query-core';

/**
 * Runs the work now, or joins it where it is under way. By itself the library would take its last
 * answer for fresh, and do nothing, for as long as the device's clock had been turned back.
 */
export function fetchAfresh<T>(
  queries: QueryClient,
  queryKey: QueryKey,
  queryFn: QueryFunction<T>
): Promise<T> {
  void queries.invalidateQueries({ queryKey, refetchType: 'none' });
  return queries.fetchQuery({ queryKey, queryFn });
}
