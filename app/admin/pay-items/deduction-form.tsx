import { StackActions, useNavigation } from '@react-navigation/native';
import type { Control } from 'react-hook-form';
import { CheckField, ChipsField, DateField, RecordField } from '@/components/form/picked-fields';
import { MoneyField, TextField } from '@/components/form/typed-fields';
import { RecordForm, type RecordValues } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { useShownValues } from '@/hooks/use-shown-fields';
import { call } from '@/lib/api';
import { DEDUCTION_KINDS, deductionApi, deductionFields, isLoanKind, termsOf } from '@/shared/api/deductions';
import { employeeApi } from '@/shared/api/employees';
import type { Received } from '@/shared/contract/route';
import { CUTOFF_CHOICES } from '@/shared/pay-calendar';
import { reachesOverPosted, ResumeButton } from './catch-up';
import { ScheduleCard } from './schedule-card';
import type { PayItemScreenProps } from './screen-props';

interface FieldsProps {
  control: Control<RecordValues<typeof deductionApi>>;
  stored: Received<typeof deductionApi.get> | undefined;
}

function Fields({ control, stored }: FieldsProps) {
  const values = useShownValues(control);
  const isLoan = isLoanKind(values.kind ?? 'loan');
  const isMonthly = values.kind !== 'loan';
  const complete = deductionFields.safeParse({ ...values, name: 'Unnamed' }).data;
  return (
    <>
      <Card>
        <RecordField control={control} name="employeeId" label="Employee" api={employeeApi} />
        <ChipsField
          control={control}
          name="kind"
          label="Kind"
          options={optionsOf(DEDUCTION_KINDS)}
          hint="Article 113 of the Labor Code requires the employee’s written authority. Only union dues come off before tax."
        />
        <TextField control={control} name="name" label="Name" hint="As it shows on the payslip." />
      </Card>
      <Card title="Amount and dates">
        <Grid columnWidth={220}>
          {isLoan && (
            <MoneyField control={control} name="principal" label="Principal" hint="All that is to be repaid." />
          )}
          {isMonthly && <MoneyField control={control} name="monthlyAmount" label="Amount a month" />}
          {isLoan && (
            <MoneyField
              control={control}
              name="openingBalance"
              label="Opening balance"
              hint="What is still owed on a loan from before Tapat. Leave it empty for a new loan."
            />
          )}
          <DateField control={control} name="startDate" label="Starts" />
          {isLoan !== isMonthly && (
            <DateField
              control={control}
              name="endDate"
              label="Ends"
              hint={isLoan ? undefined : 'Leave it empty to go on.'}
            />
          )}
        </Grid>
        {reachesOverPosted(stored, values.endDate) && (
          <CheckField
            control={control}
            name="catchUp"
            label="Also take the posted cutoffs in between"
            hint="They would come off the next payslip."
          />
        )}
        {isMonthly && (
          <ChipsField
            control={control}
            name="takenOn"
            label="Taken on"
            options={optionsOf(CUTOFF_CHOICES)}
            hint="“Every cutoff” splits the month’s amount evenly."
          />
        )}
      </Card>
      <ScheduleCard terms={complete && { ...termsOf(complete), deductionId: stored?.id, catchUp: values.catchUp }} />
    </>
  );
}

export function DeductionFormScreen({ route: { params } }: PayItemScreenProps) {
  const { dispatch, goBack } = useNavigation();
  return (
    <RecordForm
      api={deductionApi}
      noun="deduction"
      id={params?.id}
      initial={{ employeeId: params?.employeeId }}
      onDeleted={() => dispatch(StackActions.popTo('Deductions'))}
      restoreButton={({ id, payState }) => (
        <ResumeButton
          label="Restore"
          done="Restored"
          verb="take"
          missed={payState.missed}
          resume={(catchUp) => call(deductionApi.archive, { id, archived: false, catchUp })}
          onDone={goBack}
        />
      )}
    >
      {({ control }, stored) => <Fields control={control} stored={stored} />}
    </RecordForm>
  );
}
