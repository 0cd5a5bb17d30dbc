import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PlannedChanges } from '@/app/admin/planned-changes';
import type { RecordScreenProps } from '@/app/admin/record-screen';
import { DateField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { RecordForm } from '@/components/records/record-form';
import { ARCHIVING } from '@/components/records/shelving';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import type { ApiForm } from '@/hooks/use-api-form';
import { payItemApi, usuallyContributes } from '@/shared/api/pay-items';
import { codesOf } from '@/shared/collections';
import { formatDate } from '@/shared/format';
import { AmountFields, type ItemValues } from './amount-fields';
import { AudienceFields } from './audience-fields';
import { describeTerms } from './describe';
import { PRESETS } from './presets';
import { TaxFields } from './tax-fields';

type PresetName = keyof typeof PRESETS;

function Presets({ form }: { form: ApiForm<ItemValues> }) {
  const [chosen, setChosen] = useState<PresetName>();
  function choose(name: PresetName | undefined) {
    setChosen(name);
    form.reset({ ...form.getValues(), ...PRESETS[name!].terms }, { keepDefaultValues: true });
  }
  return (
    <Card title="Start from" subtitle="Each comes with its tax treatment">
      <Chips<PresetName | undefined>
        label="Start from"
        options={codesOf(PRESETS).map((value) => ({ value, label: PRESETS[value].label }))}
        tileOf={(name) => PRESETS[name!]}
        chosen={chosen}
        onPress={choose}
      />
    </Card>
  );
}

export function PayItemFormScreen({ route: { params } }: RecordScreenProps) {
  const { dispatch } = useNavigation();
  return (
    <RecordForm
      api={payItemApi}
      noun="pay item"
      id={params?.id}
      onSaved={params?.id ? undefined : ({ id }) => dispatch(StackActions.replace('PayItem', { id }))}
      onDeleted={() => dispatch(StackActions.popTo('Allowances', { tab: 'items' }))}
      shelving={{ ...ARCHIVING, advice: 'Archiving ends it with the last posted cutoff, and keeps its history.' }}
    >
      {(form, item) => (
        <>
          {item ? <PlannedChanges form={form} record={item} describe={describeTerms} /> : <Presets form={form} />}
          <Card>
            <TextField control={form.control} name="name" label="Name" hint="As it shows on the payslip." />
            <AmountFields control={form.control} storedBasis={item?.basis} />
          </Card>
          {(!item || item.changeable || item.givenTo.length > 0) && (
            <AudienceFields control={form.control} isConfined={!!item?.withinPayGroupIds.length} />
          )}
          <Card title="Dates">
            <Grid columnWidth={220}>
              <DateField
                control={form.control}
                name="startDate"
                label="Starts"
                hint="Cutoffs that are posted since then get back pay."
              />
              <DateField control={form.control} name="endDate" label="Ends" hint="Leave it empty to go on." />
            </Grid>
            {item && (
              <DateField
                control={form.control}
                name="effectiveFrom"
                label="This change takes effect"
                hint={`If empty, on ${formatDate(item.unpaidFrom)}, so that no posted cutoff changes.`}
              />
            )}
          </Card>
          <TaxFields
            control={form.control}
            onTaxKind={(kind) => form.setValue('contributes', usuallyContributes(kind))}
          />
        </>
      )}
    </RecordForm>
  );
}
