import { StackActions, useNavigation } from '@react-navigation/native';
import type { Control } from 'react-hook-form';
import type { RecordScreenProps } from '@/app/admin/record-screen';
import { CheckField, ChipsField, DateField, RecordField, SelectField } from '@/components/form/picked-fields';
import { MoneyField, NumberField, TextField } from '@/components/form/typed-fields';
import { RecordForm, type RecordValues } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { employeeApi, EMPLOYMENT_STATUSES, RATE_KINDS, ROLES, WEEKDAY_NAMES } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { shiftApi } from '@/shared/api/shifts';
import { codesOf } from '@/shared/collections';
import { GOVERNMENT_NUMBERS } from '@/shared/government-numbers';

interface Props {
  control: Control<RecordValues<typeof employeeApi>>;
}

function Person({ control }: Props) {
  return (
    <Card title="Person">
      <Grid columnWidth={240}>
        <TextField control={control} name="firstName" label="First name" />
        <TextField control={control} name="lastName" label="Last name" />
        <TextField control={control} name="employeeNo" label="Employee number" autoCapitalize="characters" />
        <TextField
          control={control}
          name="email"
          label="E-mail"
          keyboardType="email-address"
          autoCapitalize="none"
          hint="Without one, you give them their sign-in codes."
        />
      </Grid>
    </Card>
  );
}

function Work({ control }: Props) {
  return (
    <Card title="Work">
      <Grid columnWidth={240}>
        <DateField control={control} name="hiredOn" label="Hire date" />
        <SelectField
          control={control}
          name="employmentStatus"
          label="Status"
          options={optionsOf(EMPLOYMENT_STATUSES)}
        />
        <TextField control={control} name="department" label="Department" />
        <TextField control={control} name="position" label="Position" />
        <RecordField
          several
          control={control}
          name="officeIds"
          label="Offices"
          api={officeApi}
          hint="The first is their home office."
        />
        <RecordField control={control} name="shiftId" label="Shift" api={shiftApi} />
        <DateField control={control} name="separatedOn" label="Last day (if leaving)" />
      </Grid>
      <ChipsField control={control} name="restDays" label="Rest days" options={optionsOf(WEEKDAY_NAMES)} />
    </Card>
  );
}

function Pay({ control }: Props) {
  return (
    <Card title="Pay">
      <ChipsField control={control} name="rateKind" label="Paid by" options={optionsOf(RATE_KINDS)} />
      <Grid columnWidth={240}>
        <MoneyField control={control} name="rate" label="Rate" />
        <RecordField control={control} name="payGroupId" label="Pay group" api={payGroupApi} />
        {codesOf(GOVERNMENT_NUMBERS).map((agency) => (
          <TextField
            key={agency}
            control={control}
            name={agency}
            label={GOVERNMENT_NUMBERS[agency].label}
            keyboardType="number-pad"
          />
        ))}
      </Grid>
    </Card>
  );
}

function Access({ control }: Props) {
  return (
    <Card title="Access">
      <ChipsField control={control} name="role" label="Role" options={optionsOf(ROLES)} />
      <NumberField control={control} name="deviceLimit" label="Device limit" />
      <CheckField control={control} name="isApprover" label="Approves requests" />
    </Card>
  );
}

export function EmployeeFormScreen({ route }: RecordScreenProps) {
  const { dispatch } = useNavigation();
  return (
    <RecordForm
      api={employeeApi}
      noun="employee"
      id={route.params?.id}
      onSaved={({ id }) => dispatch(route.params?.id ? StackActions.pop() : StackActions.replace('Employee', { id }))}
    >
      {({ control }, employee) => (
        <>
          <Person control={control} />
          <Work control={control} />
          <Pay control={control} />
          {employee && (
            <Card>
              <DateField
                control={control}
                name="effectiveFrom"
                label="A new rate, shift or rest day applies from"
                hint="Today if blank. Earlier days stay as they are."
              />
            </Card>
          )}
          <Access control={control} />
        </>
      )}
    </RecordForm>
  );
}
