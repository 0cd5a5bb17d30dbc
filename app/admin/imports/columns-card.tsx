import { useState } from 'react';
import { Labelled } from '@/components/form/labelled';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid, Row } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { COLUMN_TOPIC, UNUSED } from '@/shared/api/import-mends';
import type { ImportPreview } from '@/shared/api/imports';
import type { ImportFile } from './use-import-file';

const NO_FIELD = { value: null, label: 'Not used' };

/** What each of the file's columns was taken to mean, which HR can correct. */
export function ColumnsCard({
  file,
  layout: { columns, fields, notes },
}: {
  file: ImportFile;
  layout: NonNullable<ImportPreview['layout']>;
}) {
  const [editing, setEditing] = useState(false);
  const match = (key: string, field: string | null) =>
    file.match([{ topic: COLUMN_TOPIC, key, value: field ?? UNUSED }]);
  function summaryOf({ header, field }: (typeof columns)[number]) {
    const label = fields.find(({ value }) => value === field)?.label;
    if (!label) return `${header}: not used`;
    return label.toLowerCase() === header.toLowerCase() ? label : `${header} → ${label}`;
  }

  return (
    <Card
      title="Columns"
      subtitle={`${columns.filter(({ field }) => field).length} of ${columns.length} are used.`}
      action={
        <Button
          kind="secondary"
          size="small"
          label={editing ? 'Done' : 'Change the match'}
          onPress={() => setEditing(!editing)}
        />
      }
    >
      {notes.map((note) => (
        <Text key={note}>{note}</Text>
      ))}
      {editing ? (
        <Grid columnWidth={220} gap={16}>
          {columns.map(({ key, header, example, field }) => (
            <Labelled key={key} label={header} hint={example ? `Such as ${example}` : 'Empty'}>
              <Select<string | null>
                label={header}
                options={[NO_FIELD, ...fields]}
                value={field}
                onChange={(chosen) => match(key, chosen)}
              />
            </Labelled>
          ))}
        </Grid>
      ) : (
        <Row wrap gap={6}>
          {columns.map((column) => (
            <Pill key={column.index} tone={column.field ? 'good' : 'warning'} label={summaryOf(column)} />
          ))}
        </Row>
      )}
    </Card>
  );
}
