import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { type HeadingProps, Screen } from '@/components/ui/screen';
import type { RecordApi } from '@/shared/contract/records';
import { PagedTable, type PagedTableProps } from './paged-table';

interface Props<Api extends RecordApi>
  extends HeadingProps, Pick<PagedTableProps<Api['list']>, 'columns' | 'empty' | 'filters' | 'toolbar'> {
  api: Api;
  noun: string;
  /** Opens a record, or with no id the form for a new one. */
  onOpen: (id?: string) => void;
  /** Stands above the table. */
  children?: ReactNode;
}

const SHELVES = [
  { value: false, label: 'Current' },
  { value: true, label: 'Archived' },
];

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
  children,
  ...heading
}: Props<Api>) {
  const [archived, setArchived] = useState(false);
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
        filters={Object.assign({ archived }, filters)}
        toolbar={
          <>
            {toolbar}
            <Chips label="Show" options={SHELVES} chosen={archived} onPress={setArchived} />
          </>
        }
        empty={archived ? { icon: 'archive', title: 'Nothing is archived' } : empty}
        onOpen={(row) => onOpen((row as { id: string }).id)}
      />
    </Screen>
  );
}
