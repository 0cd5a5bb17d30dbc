import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { type HeadingProps, Screen } from '@/components/ui/screen';
import { useScreenParams } from '@/hooks/use-screen-params';
import type { RecordApi } from '@/shared/contract/records';
import { PagedTable, type PagedTableProps } from './paged-table';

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
  archivedLabel?: string;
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
  archivedLabel = 'Archived',
  ...heading
}: Props<Api>) {
  const [params, setParams] = useScreenParams();
  const archived = params.show === 'archived';
  const shelves = [
    { value: false, label: 'Current' },
    { value: true, label: archivedLabel },
  ];
  return (
    <Screen
      wide
      {...heading}
      actions={
        <>
          {actions}
          <Button size="small" icon="add" label={`Add ${noun}`} onPress={() => onOpen()} />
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
            {toolbar}
            <Chips
              label="Show"
              options={shelves}
              chosen={archived}
              onPress={(chosen) => setParams({ show: chosen ? 'archived' : undefined })}
            />
          </>
        }
        empty={archived ? { icon: 'archive', title: 'Nothing is archived' } : empty}
        onOpen={(row) => onOpen((row as { id: string }).id)}
      />
    </Screen>
  );
}
