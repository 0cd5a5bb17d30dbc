import { type Control, useFormState, useWatch } from 'react-hook-form';
import { OfficesField } from '@/app/admin/common-fields';
import { ChipsField, DateField, RecordField, SelectField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import type { RecordValues } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { useApi } from '@/hooks/use-api';
import { useEmployers } from '@/hooks/use-employers';
import { type employeeApi, EMPLOYMENT_STATUSES, RATE_KINDS } from '@/shared/api/employees';
import { employmentApi, TERMS } from '@/shared/api/employments';
import { payGroupApi } from '@/shared/api/pay-groups';
import { shiftApi } from '@/shared/api/shifts';
import { codesOf } from '@/shared/collections';
import { RateField } from './rate-field';
import { REST_DAY_OPTIONS } from './rest-days';
import { SupervisorField } from './supervisor-field';
import { HireDateNotice, ONLY_A_CORRECTION } from './timeline/hire-date';
import { useRecordAccess } from './use-record-access';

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

/** `id` is left out for someone new. */
export function Work({ control, id, resetHireDate }: PartProps & { id?: string; resetHireDate: () => void }) {
  const employment = useApi(employmentApi.timeline, { id: id! }, { enabled: Boolean(id) }).data?.employments.at(-1);
  const hiredOn = useWatch({ control, name: 'hiredOn' });
  // Separating them sets this status.
  const statuses = optionsOf(EMPLOYMENT_STATUSES).filter(
    ({ value }) => value !== 'resigned' || employment?.separatedOn,
  );
  return (
    <Card title="Work">
      <Grid columnWidth={240}>
        <DateField control={control} name="hiredOn" label="Hire date" hint={id && ONLY_A_CORRECTION} />
        <SelectField control={control} name="employmentStatus" label="Status" options={statuses} />
        <TextField control={control} name="department" label="Department" autoCapitalize="words" />
        <TextField control={control} name="position" label="Position" autoCapitalize="words" />
        <SupervisorField
          control={control}
          placeholder="Nobody"
          hint="An approval chain can send their requests there."
        />
      </Grid>
      {id && employment && <HireDateNotice id={id} employment={employment} typed={hiredOn} onLeave={resetHireDate} />}
    </Card>
  );
}

export function WorkingTerms({ control, id }: PartProps & { id?: string }) {
  const { dirtyFields: changed, defaultValues: stored } = useFormState({ control });
  const { changes } = useRecordAccess();
  const employers = useEmployers().options;
  const replacesTerms =
    (stored?.rate && (changed.rate || changed.rateKind)) ||
    (stored?.shiftId && (changed.shiftId || changed.restDays)) ||
    (id && (changed.officeIds || codesOf(TERMS).some((term) => term in changed)));
  return (
    <Card
      title={!changes('rate') ? 'Schedule' : changes('shiftId') ? 'Schedule and pay' : 'Pay'}
      subtitle={id || changes('rate') ? undefined : 'Payroll gives them their rate and pay group afterwards.'}
    >
      {changes('shiftId') && (
        <>
          <Grid columnWidth={240}>
            {changes('officeIds') && <OfficesField control={control} hint="The first is their home office." />}
            <RecordField control={control} name="shiftId" label="Shift" api={shiftApi} />
          </Grid>
          <ChipsField control={control} name="restDays" label="Rest days" options={REST_DAY_OPTIONS} />
        </>
      )}
      {!id && !changes('payGroupId') && employers.length > 1 && (
        <SelectField
          control={control}
          name="hiringEmployerId"
          label="Employer"
          options={employers}
          hint={`If blank, ${employers[0]!.label}.`}
        />
      )}
      {changes('rate') && (
        <>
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
        </>
      )}
      {Boolean(replacesTerms) && (
        <DateField
          control={control}
          name="effectiveFrom"
          label="The changed terms apply from"
          hint="If blank, a rate or schedule starts today, and the others on their first unpaid day."
        />
      )}
    </Card>
  );
}
