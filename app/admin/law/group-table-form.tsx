import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type FieldValues, get } from 'react-hook-form';
import type { z } from 'zod';
import { GroupFields } from '@/app/admin/group-fields';
import { FormScreen } from '@/components/form/form-screen';
import { FreshRead } from '@/components/form/fresh-read';
import { ChipsField, DateField } from '@/components/form/picked-fields';
import { NumberField, TextField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { useApi } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { useToday } from '@/hooks/use-time-clock';
import { showDone } from '@/lib/notices';
import { groupPremiumApi, type GroupPremiums } from '@/shared/api/group-premiums';
import { kindOf } from '@/shared/api/groups';
import { lawApi } from '@/shared/api/law';
import { inForceOn } from '@/shared/calendar';
import { COMPANY_RULES } from './company-rules';
import { FIGURES } from './figures';
import { addTable } from './table-form';

const HEADING = { eyebrow: 'Add dated table', title: 'A group’s premium rates' };

const YES_OR_NO = [
  { value: null, label: 'As the company' },
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

function Editor({ replaced }: { replaced: GroupPremiums | undefined }) {
  const { dispatch } = useNavigation();
  const today = useToday();
  const company = inForceOn(useApi(lawApi.get, {}).data?.premiums ?? [], today);
  const form = useApiForm<FieldValues>(
    groupPremiumApi.add.input as z.ZodType<unknown, FieldValues>,
    async (values) => {
      await addTable(groupPremiumApi.add, values);
      showDone('Saved');
      dispatch(StackActions.popTo('Law', { kind: 'premiums' }));
    },
    { ...replaced, from: null, source: null },
  );
  const { control } = form;
  return (
    <FormScreen {...HEADING} form={form} subtitle="Fill in only what differs. A rate left empty follows the company’s.">
      <Card>
        <GroupFields control={control} firstKind={replaced && kindOf(replaced)} />
        <DateField
          control={control}
          name="from"
          label="In force from"
          hint="It replaces the group’s earlier table. For a date in a posted period, the difference goes on the next payslip."
        />
        <TextField control={control} name="source" label="Source" hint="The contract or policy. Payslips cite it." />
      </Card>
      {Object.entries(FIGURES.premiums)
        .reverse()
        .map(([heading, figures]) => (
          <Card key={heading} title={heading}>
            <Grid columnWidth={260}>
              {figures.map(([path, label]) => (
                <NumberField
                  key={path}
                  control={control}
                  name={`rates.${path}`}
                  label={`${label}, %`}
                  hint={company && `The company’s is ${get(company, path)}%.`}
                />
              ))}
            </Grid>
          </Card>
        ))}
      <Card title="Rules">
        {(['holidaysFollowShiftDay', 'restDayWorkNeedsApproval'] as const).map((rule) => (
          <ChipsField
            key={rule}
            control={control}
            name={`rates.${rule}`}
            options={YES_OR_NO}
            {...COMPANY_RULES[rule]}
          />
        ))}
        <NumberField control={control} name="rates.suspensionPaidAfterMin" {...COMPANY_RULES.suspensionPaidAfterMin} />
      </Card>
    </FormScreen>
  );
}

/** With `like`, the form starts as that table. */
export function GroupTableScreen({ route }: StaticScreenProps<{ like?: string } | undefined>) {
  return (
    <FreshRead route={groupPremiumApi.list} input={{}} heading={{ ...HEADING, back: true }}>
      {(tables) => <Editor replaced={tables.find(({ id }) => id === route.params?.like)} />}
    </FreshRead>
  );
}
