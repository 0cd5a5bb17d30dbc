import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SearchInput } from '@/components/ui/input';
import { Row } from '@/components/ui/layout';
import { type Emptiness, EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { type RowOf, useApi } from '@/hooks/use-api';
import { useDebounced } from '@/hooks/use-debounced';
import { type Page, PAGE_SIZE } from '@/shared/contract/records';
import type { Route, Sent } from '@/shared/contract/route';
import { type Column, type Sorting, Table } from './table';

export interface PagedTableProps<R extends Route> {
  route: R;
  /** What the rows are, in the plural and in lower case. */
  label: string;
  filters?: Partial<Sent<R>>;
  /** The controls that set `filters`. */
  toolbar?: ReactNode;
  columns: Column<RowOf<R>>[];
  onOpen?: (row: RowOf<R>) => void;
  empty: Emptiness;
}

export function Pager({ offset, total, onMove }: { offset: number; total: number; onMove: (offset: number) => void }) {
  if (total <= PAGE_SIZE && offset === 0) return null;
  return (
    <Row gap={8} justify="flex-end">
      <Text variant="caption" figures>
        {offset + 1}–{Math.min(offset + PAGE_SIZE, total)} of {total.toLocaleString('en-US')}
      </Text>
      <IconButton
        icon="chevron-back"
        label="Previous page"
        disabled={offset === 0}
        onPress={() => onMove(offset - PAGE_SIZE)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next page"
        disabled={offset + PAGE_SIZE >= total}
        onPress={() => onMove(offset + PAGE_SIZE)}
      />
    </Row>
  );
}

/** A table that searches, filters, sorts and pages on the server. */
export function PagedTable<R extends Route>({
  route,
  label,
  filters,
  toolbar,
  columns,
  onOpen,
  empty,
}: PagedTableProps<R>) {
  const [typed, setTyped] = useState('');
  const [sorting, setSorting] = useState<Sorting>({});
  const search = useDebounced(typed) || undefined;
  const selection = { ...filters, ...sorting, search };
  // A page belongs to one selection, so another selection starts from its first row.
  const [page, setPage] = useState({ of: '', offset: 0 });
  const offset = page.of === JSON.stringify(selection) ? page.offset : 0;
  const query = useApi(route, { ...selection, offset } as Sent<R>, { keepPrevious: true });

  return (
    <>
      <Row wrap gap={8}>
        <View style={{ flexGrow: 1, flexBasis: 220, maxWidth: 420 }}>
          <SearchInput label={`Search ${label}`} value={typed} onChangeText={setTyped} />
        </View>
        {toolbar}
      </Row>
      <QueryView query={query}>
        {(data) => {
          const { rows, total } = data as Page<RowOf<R>>;
          if (!total)
            return (
              <Card>
                <EmptyState
                  {...(search
                    ? { icon: 'search', title: 'Nothing matches', message: 'Try fewer words, or another spelling.' }
                    : empty)}
                />
              </Card>
            );
          return (
            <>
              <Table
                label={label}
                columns={columns}
                items={rows}
                onOpen={onOpen}
                sorting={sorting}
                onSort={setSorting}
              />
              <Pager
                offset={offset}
                total={total}
                onMove={(moved) => setPage({ of: JSON.stringify(selection), offset: moved })}
              />
            </>
          );
        }}
      </QueryView>
    </>
  );
}
