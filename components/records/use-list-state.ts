import { useEffect, useRef } from 'react';
import { useScreenParams } from '@/hooks/use-screen-params';
import { PAGE_SIZE } from '@/shared/contract/records';
import type { Sorting } from './table';

/** A list's search, sort and page. They stand in the address under its label, since a screen can hold several lists. */
export function useListState(label: string, filters: unknown) {
  const [params, setParams] = useScreenParams();
  const prefix = label.replace(/\W+/g, '-');
  const [searchKey, sortKey, pageKey] = [`${prefix}.search`, `${prefix}.sort`, `${prefix}.page`];
  const [search, sort] = [params[searchKey] ?? '', params[sortKey]];

  const filtered = JSON.stringify(filters);
  const pagedUnder = useRef(filtered);
  useEffect(() => {
    if (pagedUnder.current !== filtered) setParams({ [pageKey]: undefined });
    pagedUnder.current = filtered;
  }, [filtered, pageKey, setParams]);

  const sorting: Sorting = sort ? { sort: sort.replace(/^-/, ''), descending: sort.startsWith('-') } : {};
  return {
    searchBox: {
      label,
      searched: search,
      onSearch: (text: string) => setParams({ [searchKey]: text || undefined, [pageKey]: undefined }),
    },
    search: search.trim() || undefined,
    sorting,
    offset: Math.max(0, (parseInt(params[pageKey] ?? '', 10) || 1) - 1) * PAGE_SIZE,
    onSort: (chosen: Sorting) =>
      setParams({ [sortKey]: chosen.descending ? `-${chosen.sort}` : chosen.sort, [pageKey]: undefined }),
    onMove: (offset: number) => setParams({ [pageKey]: offset ? String(offset / PAGE_SIZE + 1) : undefined }),
  };
}
