import { type Control, useFormState } from 'react-hook-form';
import { OfficesField } from '@/app/admin/common-fields';
import { ChipsField, DateField, RecordField, SelectField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import type { RecordValues } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { type employeeApi, EMPLOYMENT_STATUSES, RATE_KINDS } from '@/shared/api/employees';
import { payGroupApi } from '@/shared/api/pay-groups';
import { shiftApi } from '@/shared/api/shifts';
import { RateField } from './rate-field';
import { REST_DAY_OPTIONS } from './rest-days';

export type EmployeeValues = RecordValues<typeof employeeApi>;
export interface PartProps {
  control: Control<EmployeeValues>;
}

export function Person({ control }: PartProps) {
  return (
    <Card title="Person">
      <Grid columnWidth={240}>
        <TextField control={control} name="firstName" label="First name" autoCapitalize="words" />
        <TextField control={control} name="lastName" label="Last name" autoCapitalize="words" />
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

export function Work({ control }: PartProps) {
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
        <TextField control={control} name="department" label="Department" autoCapitalize="words" />
        <TextField control={control} name="position" label="Position" autoCapitalize="words" />
      </Grid>
    </Card>
  );
}

export function WorkingTerms({ control }: PartProps) {
  const { dirtyFields: changed, defaultValues: stored } = useFormState({ control });
  const replacesTerms =
    (stored?.rate && (changed.rate || changed.rateKind)) || (stored?.shiftId && (changed.shiftId || changed.restDays));
  return (
    <Card title="Schedule and pay">
      <Grid columnWidth={240}>
        <OfficesField control={control} hint="The first is their home office." />
        <RecordField control={control} name="shiftId" label="Shift" api={shiftApi} />
      </Grid>
      <ChipsField control={control} name="restDays" label="Rest days" options={REST_DAY_OPTIONS} />
      <ChipsField control={control} name="rateKind" label="Paid by" options={optionsOf(RATE_KINDS)} />
      <Grid columnWidth={240}>
        <RateField control={control} name="rate" kindName="rateKind" label="Rate" />
        <RecordField
          control={control}
          name="payGroupId"
          label="Pay group"
          api={payGroupApi}
          hint="Without one they get no payslip."
        />
      </Grid>
      {Boolean(replacesTerms) && (
        <DateField
          control={control}
          name="effectiveFrom"
          label="The new rate or schedule applies from"
          hint="Today if blank. Earlier days stay as they are."
        />
      )}
    </Card>
  );
}
