import { StackActions, useNavigation } from '@react-navigation/native';
import { OfficesField } from '@/app/admin/common-fields';
import type { RecordScreenProps } from '@/app/admin/record-screen';
import { CheckField, DateField, TimeField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { RecordForm } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { useAccess } from '@/hooks/use-access';
import { useHasSeveralOffices } from '@/hooks/use-several-offices';
import { useToday } from '@/hooks/use-time-clock';
import { suspensionApi } from '@/shared/api/suspensions';
import { type SuspensionControl, SuspensionCoverage } from './suspension-coverage';

function Times({ control }: { control: SuspensionControl }) {
  return (
    <Grid columnWidth={240}>
      <DateField
        control={control}
        name="dateFrom"
        label="First day"
        hint="Its night shift is covered through to the next morning."
      />
      <TimeField
        control={control}
        name="timeFrom"
        label="Work stops at (optional)"
        hint="Cuts short any shift that is running then. If blank, the night before is worked to its end."
      />
      <DateField control={control} name="dateTo" label="Last day (optional)" />
      <TimeField
        control={control}
        name="timeTo"
        label="Work resumes at (optional)"
        hint="On the last day. If blank, work resumes with the next day’s shifts."
      />
    </Grid>
  );
}

export function SuspensionScreen({ route }: RecordScreenProps) {
  const { dispatch } = useNavigation();
  const hasSeveralOffices = useHasSeveralOffices();
  const isLimited = !useAccess().holdsForEveryone('time');
  const today = useToday();
  return (
    <RecordForm
      api={suspensionApi}
      noun="work suspension"
      id={route.params?.id}
      initial={{ dateFrom: today }}
      onSaved={() => dispatch(StackActions.popTo('Holidays', { tab: 'suspensions' }))}
    >
      {({ control }, suspension) => (
        <>
          <Card>
            <TextField
              control={control}
              name="reason"
              label="Reason"
              hint="Such as a typhoon or a power cut. Employees see it."
            />
            {(hasSeveralOffices || Boolean(suspension?.officeIds.length)) && (
              <OfficesField
                control={control}
                placeholder={isLimited && suspension?.changeable !== false ? 'All your offices' : 'All offices'}
                hint="A day counts where it is rostered, or else where it is punched, or else at the home office."
              />
            )}
            <Times control={control} />
            <CheckField
              control={control}
              name="paid"
              label="Pay the time lost"
              hint="For a day that is already posted, any difference goes on the next payslip."
            />
          </Card>
          {suspension?.changeable !== false && <SuspensionCoverage control={control} />}
        </>
      )}
    </RecordForm>
  );
}
