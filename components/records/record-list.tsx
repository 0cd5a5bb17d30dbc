import type { ReactNode } from 'react';
import { IfAllowed } from '@/components/access';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { type HeadingProps, Screen } from '@/components/ui/screen';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import type { Page, RecordApi } from '@/shared/contract/records';
import { PagedTable, type PagedTableProps } from './paged-table';
import { ARCHIVING, type Shelving } from './shelving';

interface Props<Api extends RecordApi>
  extends
    HeadingProps,
    Pick<PagedTableProps<Api['list']>, 'columns' | 'empty' | 'filters' | 'toolbar' | 'bulkActions'> {
  api: Api;
  noun: string;
  /** Opens a record, or with no id the form for a new one. */
  onOpen: (id?: string) => void;
  /** Stands above the table. */
  children?: ReactNode;
  shelving?: Shelving;
}

/** The list screen of anything that HR maintains. */
export function RecordList<Api extends RecordApi>({
  api,
  noun,
  onOpen,
  columns,
  empty,
  filters,
  toolbar,
  actions,
  bulkActions,
  children,
  shelving = ARCHIVING,
  ...heading
}: Props<Api>) {
  const [params, setParams] = useScreenParams();
  const archived = params.show === 'archived';
  const { list }: RecordApi = api;
  const shelf = useApi(list, { archived: true, limit: 1 }).data as Page<unknown> | undefined;
  const shelves = [
    { value: false, label: 'Current' },
    { value: true, label: shelving.done },
  ];
  return (
    <Screen
      wide
      {...heading}
      actions={
        <>
          {actions}
          <IfAllowed to={api.create}>
            <Button size="small" icon="add" label={`Add ${noun}`} onPress={() => onOpen()} />
          </IfAllowed>
        </>
      }
    >
      {children}
      <PagedTable<Api['list']>
        route={api.list}
        label={heading.title.toLowerCase()}
        columns={columns}
        bulkActions={archived ? undefined : bulkActions}
        filters={Object.assign({ archived }, filters)}
        toolbar={
          <>
            {(archived || !!shelf?.total) && (
              <Chips
                label="Show"
                options={shelves}
                chosen={archived}
                onPress={(chosen) => setParams({ show: chosen ? 'archived' : undefined })}
              />
            )}
            {toolbar}
          </>
        }
        empty={archived ? { icon: 'archive', title: `None is ${shelving.done.toLowerCase()}` } : empty}
        onOpen={(row) => onOpen((row as { id: string }).id)}
      />
    </Screen>
  );
}
