import { useFieldArray, useWatch } from 'react-hook-form';
import { Labelled } from '@/components/form/labelled';
import { SelectField } from '@/components/form/picked-fields';
import { NumberField, TextField } from '@/components/form/typed-fields';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Grid, Row, Stack } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import type { ApiForm } from '@/hooks/use-api-form';
import {
  type BankTemplate,
  type bankTemplateApi,
  CELL_CONTENTS,
  DATE_STYLES,
  TEMPLATE_LIMITS,
} from '@/shared/api/bank-templates';
import { CSV_CONTENTS } from '@/shared/api/file-settings';
import { columnLetter } from '@/shared/cell-names';
import { codesOf } from '@/shared/collections';
import type { Sent } from '@/shared/contract/route';
import { SheetView } from './sheet-view';

interface Props {
  form: ApiForm<Sent<typeof bankTemplateApi.match>>;
}

const COLUMN_OPTIONS = [{ value: null, label: 'Leave empty' }, ...optionsOf(CSV_CONTENTS)];

function SingleCells({ form: { control } }: Props) {
  const { fields, append, remove } = useFieldArray({ control, name: 'cells' });
  const [cells = [], columns] = useWatch({ control, name: ['cells', 'columns'] });
  return (
    <Card title="Totals and dates" subtitle="Single cells above or below the people, if the template has any.">
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-end" gap={6}>
          <Stack grow>
            <Grid columnWidth={150}>
              <TextField
                control={control}
                name={`cells.${index}.at`}
                label="Cell"
                placeholder="B2"
                autoCapitalize="characters"
              />
              <SelectField
                control={control}
                name={`cells.${index}.holds`}
                label="Holds"
                options={optionsOf(CELL_CONTENTS)}
              />
              {cells[index]?.holds === 'fixed' && (
                <TextField control={control} name={`cells.${index}.text`} label="Text" />
              )}
            </Grid>
          </Stack>
          <IconButton icon="trash-outline" label={`Remove cell ${index + 1}`} onPress={() => remove(index)} />
        </Row>
      ))}
      {[...cells, ...columns].some(({ holds }) => holds === 'creditDate') && (
        <SelectField control={control} name="dateStyle" label="Dates are written" options={optionsOf(DATE_STYLES)} />
      )}
      <Row>
        <Button
          kind="secondary"
          size="small"
          icon="add"
          label="Add a cell"
          disabled={fields.length >= TEMPLATE_LIMITS.cells}
          onPress={() => append({ at: '', holds: 'total', text: null })}
        />
      </Row>
    </Card>
  );
}

export function MatchCards({ form, sheets }: Props & Pick<BankTemplate, 'sheets'>) {
  const { control } = form;
  const [sheet, firstRow, footerRow, columns] = useWatch({
    control,
    name: ['sheet', 'firstRow', 'footerRow', 'columns'],
  });
  const shown = sheets.find(({ likelyMatches }) => likelyMatches.sheet === sheet) ?? sheets[0]!;
  // The fields hold whatever is being typed.
  const peoplesRows = { firstRow: Number(firstRow) || 1, footerRow: Number(footerRow) || null };
  const headings = shown.rows[Math.min(peoplesRows.firstRow, shown.likelyMatches.firstRow) - 2];
  const labelOf = (column: number) => [columnLetter(column), headings?.[column]].filter(Boolean).join(': ');

  function chooseSheet(name: string) {
    const { likelyMatches } = sheets.find((each) => each.name === name)!;
    for (const field of codesOf(likelyMatches)) form.setValue(field, likelyMatches[field], { shouldDirty: true });
  }

  return (
    <>
      <Card title="Rows" subtitle="People go in the tinted rows. Any example there is cleared.">
        {sheets.length > 1 && (
          <Labelled label="Sheet">
            <Select
              label="Sheet"
              options={sheets.map(({ name }) => ({ value: name, label: name }))}
              value={shown.name}
              onChange={(name) => name !== shown.name && chooseSheet(name)}
            />
          </Labelled>
        )}
        <SheetView rows={shown.rows} {...peoplesRows} />
        <Grid columnWidth={220}>
          <NumberField control={control} name="firstRow" label="First person’s row" />
          <NumberField
            control={control}
            name="footerRow"
            label="First row to keep below"
            hint="Such as a total’s. Empty if there is none."
          />
        </Grid>
      </Card>
      <Card title="Columns" subtitle="What each person’s row holds.">
        <Grid key={sheet} columnWidth={220}>
          {columns.map(({ holds }, column) => (
            <Stack key={column} gap={8}>
              <SelectField
                control={control}
                name={`columns.${column}.holds`}
                label={labelOf(column)}
                options={COLUMN_OPTIONS}
              />
              {holds === 'fixed' && (
                <TextField
                  control={control}
                  name={`columns.${column}.text`}
                  label={`Text for ${columnLetter(column)}`}
                />
              )}
            </Stack>
          ))}
        </Grid>
      </Card>
      <SingleCells form={form} />
    </>
  );
}
