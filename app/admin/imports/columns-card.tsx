import { useState } from 'react';
import { Labelled } from '@/components/form/labelled';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid, Row } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { Pill } from '@/components/ui/pill';
import type { ImportPreview } from '@/shared/api/imports';
import type { ImportFile } from './use-import-file';

const UNUSED = { value: null, label: 'Not used' };

/** What each of the file's columns was taken to mean, which HR can correct. */
export function ColumnsCard({
  file: { choices, choose },
  layout: { columns, fields },
}: {
  file: ImportFile;
  layout: NonNullable<ImportPreview['layout']>;
}) {
  const [editing, setEditing] = useState(false);
  const match = (index: number, field: string | null) =>
    choose({ columns: [...choices.columns.filter((each) => each.index !== index), { index, field }] });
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
      {editing ? (
        <Grid columnWidth={220} gap={16}>
          {columns.map(({ index, header, example, field }) => (
            <Labelled key={index} label={header} hint={example ? `Such as ${example}` : 'Empty'}>
              <Select<string | null>
                label={header}
                options={[UNUSED, ...fields]}
                value={field}
                onChange={(chosen) => match(index, chosen)}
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
