import { type Control, useFormState, useWatch } from 'react-hook-form';
import { EmployerField } from '@/app/admin/common-fields';
import type { NamedRecordScreenProps } from '@/app/admin/record-screen';
import { ChipsField, DateField, SelectField } from '@/components/form/picked-fields';
import { NumberField, TextField } from '@/components/form/typed-fields';
import { RecordForm, type RecordValues } from '@/components/records/record-form';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { useAccess } from '@/hooks/use-access';
import { SEES_PAY } from '@/shared/access';
import { WEEKDAY_NAMES } from '@/shared/api/employees';
import { payGroupApi } from '@/shared/api/pay-groups';
import { addDays } from '@/shared/calendar';
import { formatDay, formatRange } from '@/shared/format';
import { FREQUENCIES, periodsTouching } from '@/shared/pay-calendar';
import { PeriodsCard } from './periods-card';

const PREVIEW_DAYS = 35;

function Cutoffs({ control, isNew }: { control: Control<RecordValues<typeof payGroupApi>>; isNew: boolean }) {
  const values = useWatch({ control });
  const { frequency } = values;
  const { isDirty } = useFormState({ control });
  const group = payGroupApi.create.input.safeParse(values).data;
  const periods =
    group &&
    periodsTouching(group, { start: group.firstPeriodStart, end: addDays(group.firstPeriodStart, PREVIEW_DAYS) });
  return (
    <>
      {frequency === 'monthly' && (
        <Banner
          tone="warning"
          message="Article 103 of the Labor Code has wages paid at least twice a month. One payday a month generally does not comply."
        />
      )}
      <Card title="Cutoffs">
        <Grid columnWidth={190}>
          {frequency === 'weekly' && (
            <SelectField
              control={control}
              name="cutoffRules.weekEndsOn"
              label="Week ends on"
              options={optionsOf(WEEKDAY_NAMES)}
            />
          )}
          {frequency === 'semi_monthly' && (
            <NumberField
              control={control}
              name="cutoffRules.firstCutoffDay"
              label="First cutoff ends on"
              hint="A day of the month."
            />
          )}
          {frequency !== 'weekly' && (
            <NumberField
              control={control}
              name="cutoffRules.lastCutoffDay"
              label={frequency === 'monthly' ? 'Cutoff ends on' : 'Second cutoff ends on'}
              hint="31 is the end of any month."
            />
          )}
          <NumberField
            control={control}
            name="cutoffRules.payLagDays"
            label="Days until payday"
            hint="After a cutoff’s last day."
          />
        </Grid>
      </Card>
      {periods && (isNew || isDirty) && (
        <Card title="First periods">
          {periods.map((period) => (
            <Fact key={period.start} label={formatRange(period)} value={`Paid ${formatDay(period.payDate)}`} />
          ))}
        </Card>
      )}
    </>
  );
}

export function PayGroupScreen({ route }: NamedRecordScreenProps) {
  const { holdsForGroup } = useAccess();
  return (
    <RecordForm
      api={payGroupApi}
      noun="pay group"
      id={route.params?.id}
      initial={{ ...route.params, frequency: 'semi_monthly' }}
    >
      {({ control }, group) => (
        <>
          <Card>
            <TextField control={control} name="name" label="Name" />
            <EmployerField control={control} hint="It is fixed once the group has people or runs." />
            <ChipsField control={control} name="frequency" label="Frequency" options={optionsOf(FREQUENCIES)} />
            <DateField
              control={control}
              name="firstPeriodStart"
              label="First period"
              hint="Any day of the first period that Tapat pays. It can be in the past."
            />
          </Card>
          <Cutoffs control={control} isNew={!group} />
          {group && holdsForGroup(SEES_PAY, group.id) && <PeriodsCard payGroupId={group.id} />}
        </>
      )}
    </RecordForm>
  );
}
