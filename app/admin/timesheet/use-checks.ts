import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebounced } from '@/hooks/use-debounced';
import { queryClient } from '@/lib/query-client';

/**
 * Asks the server what typed cells would count as. They go in batches, and only a batch that changed is sent again.
 * `onBehind` is called when a colleague turns out to have changed one of them.
 */
export function useChecks<Row extends { changedMeanwhile: boolean }>(
  name: string,
  batches: object[][],
  check: (json: string) => Promise<{ rows: Row[] }>,
  onBehind: () => unknown,
) {
  async function checkAll(all: object[][]) {
    const replies = all
      .map((batch) => JSON.stringify(batch))
      .map((json) =>
        queryClient.fetchQuery({ queryKey: [name, json], queryFn: () => check(json), staleTime: Infinity }),
      );
    return (await Promise.all(replies)).flatMap(({ rows }) => rows);
  }
  const settled = useDebounced(JSON.stringify(batches));
  const { data, error } = useQuery({
    queryKey: [name, 'all', settled],
    queryFn: () => checkAll(JSON.parse(settled) as object[][]),
    placeholderData: keepPreviousData,
  });
  const behind = data?.filter(({ changedMeanwhile }) => changedMeanwhile).length;
  useEffect(() => {
    if (behind) void onBehind();
  }, [behind, onBehind]);
  return { rows: data, error, checkNow: () => checkAll(batches) };
}
