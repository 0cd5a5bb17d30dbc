import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import type { FileRow, SentMend } from '@/shared/api/import-mends';
import { FirstRows } from './lists';
import { rowTitle } from './row-dialog';
import type { ImportFile } from './use-import-file';

function changesTo(row: FileRow): { title: string; detail: string; undo: SentMend }[] {
  const title = rowTitle(row);
  if (row.leftOut) return [{ title, detail: 'Left out', undo: { rowKey: row.key, leftOut: false } }];
  return row.corrections.map(({ cell, column, was, now }) => ({
    title,
    detail: `${column}: ${was || 'blank'} → ${now || 'blank'}`,
    undo: { rowKey: row.key, cells: { [cell]: null } },
  }));
}

export function MendsCard({ file, rows }: { file: ImportFile; rows: FileRow[] }) {
  const changes = rows.flatMap(changesTo);
  if (!changes.length) return null;
  return (
    <Card title="Your changes" subtitle="They are for this import. Your own copy of the file stays as it is.">
      <FirstRows page={{ rows: changes, total: changes.length }}>
        {({ title, detail, undo }) => (
          <ListRow
            title={title}
            detail={detail}
            trailing={
              <Button kind="quiet" size="small" icon="arrow-undo" label="Undo" onPress={() => file.mend([undo])} />
            }
          />
        )}
      </FirstRows>
    </Card>
  );
}
