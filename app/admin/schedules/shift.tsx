import type { RecordScreenProps } from '@/app/admin/record-screen';
import { CheckField, DateField, TimeField } from '@/components/form/picked-fields';
import { NumberField, TextField } from '@/components/form/typed-fields';
import { RecordForm } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { shiftApi } from '@/shared/api/shifts';
import { formatDate } from '@/shared/format';

export function ShiftScreen({ route }: RecordScreenProps) {
  return (
    <RecordForm api={shiftApi} noun="shift" id={route.params?.id}>
      {({ control }, shift) => (
        <>
          <Card>
            <TextField control={control} name="name" label="Name" />
            <Grid columnWidth={240}>
              <TimeField control={control} name="start" label="Starts" />
              <TimeField control={control} name="end" label="Ends" hint="A time before the start is on the next day." />
              <NumberField control={control} name="breakMin" label="Unpaid break in minutes" />
              <TimeField
                control={control}
                name="breakStart"
                label="Break begins (optional)"
                hint="If blank, it lies in the middle and still earns any night differential."
              />
            </Grid>
            {shift && (
              <DateField
                control={control}
                name="effectiveFrom"
                label="These hours and rules apply from"
                hint={`${shift.plannedFrom ? `${formatDate(shift.plannedFrom)}, as planned,` : 'Today'} if blank. Earlier days keep the old ones.`}
              />
            )}
          </Card>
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
            <CheckField
              control={control}
              name="compressedWeek"
              label="Compressed work week"
              hint="By agreement, hours past the eighth are not overtime."
            />
          </Card>
        </>
      )}
    </RecordForm>
  );
}
