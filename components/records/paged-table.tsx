import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { type Emptiness, EmptyState, QueryView } from '@/components/ui/states';
import { LIVE, type RowOf, useApi } from '@/hooks/use-api';
import type { Page } from '@/shared/contract/records';
import type { Route, Sent } from '@/shared/contract/route';
import { ListSearch } from './list-search';
import { Pager } from './pager';
import { type BulkActions, SelectionBar, Tick, useTicks } from './selection';
import { type Column, Table } from './table';
import { useListState } from './use-list-state';

export interface PagedTableProps<R extends Route> {
  route: R;
  /** What the rows are, in the plural and in lower case. */
  label: string;
  filters?: Partial<Sent<R>>;
  /** The controls that set `filters`. */
  toolbar?: ReactNode;
  searchable?: boolean;
  /** Reads the rows again every few seconds. */
  live?: boolean;
  columns: Column<RowOf<R>>[];
  onOpen?: (row: RowOf<R>) => void;
  empty: Emptiness;
  /** Lets rows with an id and a name be ticked, and gives the buttons that act on them. */
  bulkActions?: BulkActions;
}

const NO_MATCH: Emptiness = {
  icon: 'search',
  title: 'Nothing matches',
  message: 'Try fewer words, or another spelling.',
};

/** A table that searches, filters, sorts and pages on the server. */
export function PagedTable<R extends Route>({
  route,
  label,
  filters,
  toolbar,
  searchable = true,
  live,
  columns,
  onOpen,
  empty,
  bulkActions,
}: PagedTableProps<R>) {
  const { searchBox, search, sorting, offset, onSort, onMove } = useListState(label, filters);
  const ticks = useTicks(JSON.stringify([filters, search]));
  const query = useApi(route, { ...filters, ...sorting, search, offset } as Sent<R>, {
    keepPrevious: true,
    ...(live && LIVE),
  });

  return (
    <>
      {(searchable || toolbar) && (
        <Row wrap gap={8}>
          {searchable && <ListSearch {...searchBox} />}
          {toolbar}
        </Row>
      )}
      <QueryView query={query}>
        {(data) => {
          const { rows, total } = data as Page<RowOf<R>>;
          if (!total)
            return (
              <Card>
                <EmptyState {...(search ? NO_MATCH : empty)} />
              </Card>
            );
          return (
            <>
              {bulkActions && <SelectionBar ticks={ticks} search={search} total={total} actions={bulkActions} />}
              <Pager offset={offset} total={total} onMove={onMove}>
                <Table<RowOf<R>>
                  {...{ label, columns, onOpen, sorting, onSort }}
                  items={rows}
                  tickOf={bulkActions && ((row) => <Tick ticks={ticks} row={row as { id: string; name: string }} />)}
                />
              </Pager>
            </>
          );
        }}
      </QueryView>
    </>
  );
}
