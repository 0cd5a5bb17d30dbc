import { useFieldArray, useWatch } from 'react-hook-form';
import { CheckField, SelectField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Divider, Grid, Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ApiForm } from '@/hooks/use-api-form';
import { CSV_CONTENTS, type fileSettingsApi, MOST_CSV_COLUMNS } from '@/shared/api/file-settings';
import type { Sent } from '@/shared/contract/route';

export function CsvColumns({ form: { control, formState } }: { form: ApiForm<Sent<typeof fileSettingsApi.update>> }) {
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'csvColumns' });
  const [columns, hasHeadings] = useWatch({ control, name: ['csvColumns', 'csvHeadings'] });
  const fault = formState.errors.csvColumns?.root?.message ?? formState.errors.csvColumns?.message;
  return (
    <Card title="Your own CSV" subtitle="For a bank that has no layout here, and gave you no template.">
      <CheckField control={control} name="csvHeadings" label="Start with a row of headings" />
      {fields.map(({ id }, index) => (
        <Stack key={id} gap={6}>
          <Divider />
          <Row gap={6}>
            <Text variant="strong" style={{ flex: 1 }}>{`Column ${index + 1}`}</Text>
            <IconButton
              icon="arrow-up"
              label={`Move column ${index + 1} earlier`}
              disabled={!index}
              onPress={() => swap(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={`Move column ${index + 1} later`}
              disabled={index === fields.length - 1}
              onPress={() => swap(index, index + 1)}
            />
            <IconButton icon="trash-outline" label={`Remove column ${index + 1}`} onPress={() => remove(index)} />
          </Row>
          <Grid columnWidth={200}>
            <SelectField
              control={control}
              name={`csvColumns.${index}.holds`}
              label="Holds"
              options={optionsOf(CSV_CONTENTS)}
            />
            {columns?.[index]?.holds === 'fixed' && (
              <TextField control={control} name={`csvColumns.${index}.text`} label="Text" />
            )}
            {hasHeadings && (
              <TextField
                control={control}
                name={`csvColumns.${index}.heading`}
                label="Heading"
                placeholder="The usual one"
              />
            )}
          </Grid>
        </Stack>
      ))}
      {fault && <Banner tone="danger" message={fault} />}
      <Row>
        <Button
          kind="secondary"
          size="small"
          icon="add"
          label="Add a column"
          disabled={fields.length >= MOST_CSV_COLUMNS}
          onPress={() => append({ holds: 'fixed', heading: null, text: null })}
        />
      </Row>
    </Card>
  );
}
