import { useNavigation } from '@react-navigation/native';
import { type Control, type FieldValues, useFieldArray } from 'react-hook-form';
import type { z } from 'zod';
import { FormScreen } from '@/components/form/form-screen';
import { CheckField, DateField, SelectField } from '@/components/form/picked-fields';
import { MoneyField, NumberField, TextField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Grid, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { showDone } from '@/lib/notices';
import { addLawTableApi, LAW_KINDS, lawApi, type LawKind, type LawTable, TAX_COLUMNS } from '@/shared/api/law';
import { WAGE_REGIONS } from '@/shared/api/offices';
import { hasCode } from '@/shared/contract/api-error';
import type { Route } from '@/shared/contract/route';
import { COMPANY_RULES } from './company-rules';
import { FIGURES } from './figures';
import { kindIn, type LawScreenProps } from './law';

function Brackets({ control, column, title }: { control: Control; column: string; title: string }) {
  const name = `brackets.${column}`;
  const { fields, append, remove } = useFieldArray({ control, name });
  return (
    <Card title={title}>
      {fields.map(({ id }, index) => (
        <Grid key={id} columnWidth={145} gap={8}>
          <MoneyField control={control} name={`${name}.${index}.over`} label={`Bracket ${index + 1} from`} />
          <MoneyField control={control} name={`${name}.${index}.fixed`} label="Fixed tax" />
          <NumberField control={control} name={`${name}.${index}.percent`} label="Rate, %" />
        </Grid>
      ))}
      <Row wrap gap={8}>
        <Button
          size="small"
          kind="secondary"
          icon="add"
          label="Add bracket"
          onPress={() => append({ over: null, fixed: null, percent: null })}
        />
        {fields.length > 1 && (
          <Button size="small" kind="quiet" label="Remove the last" onPress={() => remove(fields.length - 1)} />
        )}
      </Row>
    </Card>
  );
}

function CompanyRules({ control }: { control: Control }) {
  return (
    <Card title="Company rules">
      <CheckField control={control} name="holidaysFollowShiftDay" {...COMPANY_RULES.holidaysFollowShiftDay} />
      <CheckField control={control} name="restDayWorkNeedsApproval" {...COMPANY_RULES.restDayWorkNeedsApproval} />
      <NumberField control={control} name="suspensionPaidAfterMin" {...COMPANY_RULES.suspensionPaidAfterMin} />
    </Card>
  );
}

export async function addTable(route: Route, values: FieldValues) {
  try {
    await call(route, values);
  } catch (error) {
    const agreed =
      hasCode(error, 'below_legal_minimum') &&
      (await confirm({
        title: 'Pay below the legal minimum?',
        message: error.message,
        action: 'Pay below the law',
        destructive: true,
      }));
    if (!agreed) throw error;
    await call(route, { ...values, belowLawConfirmed: true });
  }
}

function Editor({ kind, latest }: { kind: LawKind; latest: LawTable | undefined }) {
  const { goBack } = useNavigation();
  const route: Route = addLawTableApi[kind];
  const form = useApiForm<FieldValues>(
    route.input as z.ZodType<unknown, FieldValues>,
    async (values) => {
      await addTable(route, values);
      showDone('Saved');
      goBack();
    },
    { ...latest, from: null, source: null },
  );
  const { control } = form;
  return (
    <FormScreen
      form={form}
      eyebrow="Add dated table"
      title={LAW_KINDS[kind]}
      subtitle={latest && 'The figures start as the latest table’s. Change those that differ.'}
    >
      <Card>
        <DateField
          control={control}
          name="from"
          label="In force from"
          hint={
            kind === 'premiums'
              ? 'For a date in a posted period, the difference goes on the next payslip.'
              : 'Posted payslips don’t change.'
          }
        />
        <TextField
          control={control}
          name="source"
          label="Source"
          hint="The circular, order or policy. Payslips cite it."
        />
        {kind === 'minimumWages' && (
          <SelectField control={control} name="region" label="Region" options={optionsOf(WAGE_REGIONS)} />
        )}
      </Card>
      {kind === 'premiums' && <CompanyRules control={control} />}
      {Object.entries(FIGURES[kind]).map(([heading, figures]) => (
        <Card key={heading} title={heading}>
          <Grid columnWidth={260}>
            {figures.map(([name, label, unit]) =>
              unit === 'pesos' ? (
                <MoneyField key={name} {...{ control, name, label }} />
              ) : (
                <NumberField key={name} {...{ control, name }} label={`${label}, ${unit === 'percent' ? '%' : unit}`} />
              ),
            )}
          </Grid>
        </Card>
      ))}
      {kind === 'tax' &&
        Object.entries(TAX_COLUMNS).map(([column, title]) => <Brackets key={column} {...{ control, column, title }} />)}
    </FormScreen>
  );
}

export function LawTableScreen({ route }: LawScreenProps) {
  const kind = kindIn(route);
  const query = useApi(lawApi.get, {});
  if (query.data)
    return <Editor key={kind} kind={kind} latest={kind === 'minimumWages' ? undefined : query.data[kind].at(-1)} />;
  return (
    <Screen back eyebrow="Add dated table" title={LAW_KINDS[kind]}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
