import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { PlannedChanges } from '@/app/admin/planned-changes';
import type { NamedRecordScreenProps } from '@/app/admin/record-screen';
import { Labelled } from '@/components/form/labelled';
import { CheckField, DateField, TimeField } from '@/components/form/picked-fields';
import { NumberField, TextField } from '@/components/form/typed-fields';
import { RecordForm } from '@/components/records/record-form';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { FoldingCard } from '@/components/ui/folding-card';
import { Grid } from '@/components/ui/layout';
import { shiftApi } from '@/shared/api/shifts';
import type { Received } from '@/shared/contract/route';
import { explainShift } from '@/shared/shift-wording';
import { hoursMeant } from '@/shared/written-hours';
import { SHIFT_PRESETS } from './shift-presets';
import { describeShiftTerms } from './shift-terms';
import { type ShiftForm, useBreakDefaults } from './use-break-defaults';

type PartProps = Pick<ShiftForm, 'control'>;

const shiftFields = shiftApi.create.input;
const PRESET_OPTIONS = Object.keys(SHIFT_PRESETS).map((label) => ({ value: label, label }));

function Presets({ form, onFilled }: { form: ShiftForm; onFilled: () => void }) {
  const [chosen, setChosen] = useState('');
  function fill(label: string) {
    const preset = shiftFields.parse(SHIFT_PRESETS[label]);
    const name = form.getValues('name');
    const wasTyped = name && name !== SHIFT_PRESETS[chosen]?.name;
    form.reset({ ...preset, name: wasTyped ? name : preset.name }, { keepDefaultValues: true });
    setChosen(label);
    onFilled();
  }
  return (
    <Labelled label="Start from (optional)">
      <Chips label="Start from" options={PRESET_OPTIONS} chosen={chosen} onPress={fill} />
    </Labelled>
  );
}

function Meaning({ control }: PartProps) {
  const { data: shift } = shiftFields.safeParse({ ...useWatch({ control }), name: 'Unnamed' });
  return shift ? <Banner {...explainShift(shift)} /> : null;
}

function UnusualHours({ control }: PartProps) {
  const inUse = useWatch({ control, name: ['latestStart', 'gapsUnpaid', 'compressedWeek'] }).some(Boolean);
  const { errors } = useFormState({ control });
  return (
    <FoldingCard
      title="Other kinds of shift"
      subtitle="A flexible start, clocked breaks or a compressed week"
      reveal={inUse || Boolean(errors.latestStart)}
    >
      <TimeField
        control={control}
        name="latestStart"
        label="Latest start (optional)"
        hint="Makes it flexible. The whole shift moves to the first clock-in, up to this time."
      />
      <CheckField
        control={control}
        name="gapsUnpaid"
        label="Time clocked out is unpaid"
        hint="People clock their breaks. Otherwise a day runs from the first in to the last out."
      />
      <CheckField
        control={control}
        name="compressedWeek"
        label="Compressed work week"
        hint="By agreement, hours past the eighth are not overtime."
      />
    </FoldingCard>
  );
}

function Rules({ control }: PartProps) {
  return (
    <Card title="Rules">
      <Grid columnWidth={240}>
        <NumberField
          control={control}
          name="graceMin"
          label="Grace in minutes"
          hint="Past it, the whole late time counts."
        />
        <NumberField
          control={control}
          name="otThresholdMin"
          label="Overtime threshold in minutes"
          hint="Staying less than this shows no overtime."
        />
        <TimeField control={control} name="nightStart" label="Night differential from" />
        <TimeField control={control} name="nightEnd" label="Night differential until" />
      </Grid>
    </Card>
  );
}

function Hours({ form, shift }: { form: ShiftForm; shift: Received<typeof shiftApi.get> | undefined }) {
  const { control } = form;
  const restartDefaults = useBreakDefaults(form);
  return (
    <Card>
      {!shift && <Presets form={form} onFilled={restartDefaults} />}
      <TextField control={control} name="name" label="Name" />
      <Grid columnWidth={240}>
        <TimeField control={control} name="start" label="Starts" />
        <TimeField
          control={control}
          name="end"
          label="Ends"
          hint="The start, or a time before it, is on the next day."
        />
        <NumberField control={control} name="breakMin" label="Break in minutes" hint="Over 120 makes a split shift." />
        <TimeField
          control={control}
          name="breakStart"
          label="Break begins (optional)"
          hint="If blank, it lies in the middle and still earns any night differential."
        />
      </Grid>
      <CheckField control={control} name="breakPaid" label="The break is paid" hint="By law, one under an hour is." />
      <Meaning control={control} />
      {shift && (
        <DateField
          control={control}
          name="effectiveFrom"
          label="These hours and rules apply from"
          hint="Today if blank. Earlier days keep the old ones."
        />
      )}
    </Card>
  );
}

export function ShiftScreen({ route }: NamedRecordScreenProps) {
  const { id, name } = route.params ?? {};
  return (
    <RecordForm api={shiftApi} noun="shift" id={id} initial={name ? { name, ...hoursMeant(name)[0] } : undefined}>
      {(form, shift) => (
        <>
          <PlannedChanges form={form} record={shift} describe={describeShiftTerms} />
          <Hours form={form} shift={shift} />
          <Rules control={form.control} />
          <UnusualHours control={form.control} />
        </>
      )}
    </RecordForm>
  );
}
