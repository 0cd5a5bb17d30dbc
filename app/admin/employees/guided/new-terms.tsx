import type { Control, Path } from 'react-hook-form';
import { OfficesField } from '@/app/admin/common-fields';
import type { EmployeeProps } from '@/app/admin/employees/fact-cards';
import { RateField } from '@/app/admin/employees/rate-field';
import { formatRestDays, REST_DAY_OPTIONS } from '@/app/admin/employees/rest-days';
import type { GuidedStep } from '@/components/form/guided-form';
import { ChipsField, RecordField, SelectField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { useRecordNames } from '@/components/ui/record-picker';
import { Fact } from '@/components/ui/rows';
import { useApi } from '@/hooks/use-api';
import { EMPLOYMENT_STATUSES, formatRate, RATE_KINDS } from '@/shared/api/employees';
import type { employmentApi } from '@/shared/api/employments';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { shiftApi } from '@/shared/api/shifts';
import type { Sent } from '@/shared/contract/route';

type NewTerms = Sent<typeof employmentApi.rehire>;

const STATUS_OPTIONS = optionsOf(EMPLOYMENT_STATUSES).filter(({ value }) => value !== 'resigned');

/** `withPay` is false where payroll sees to the rate afterwards. */
type TermsProps = EmployeeProps & { withPay: boolean };

/** A new employment starts from the terms of the last. */
export function lastTermsOf({ employee, withPay }: TermsProps) {
  const { id, rate, rateKind, shiftId, restDays, officeIds, department, position, employmentStatus: status } = employee;
  const employmentStatus = status === 'resigned' ? 'regular' : status;
  return {
    id,
    ...(withPay && { rate, rateKind }),
    shiftId,
    restDays,
    officeIds,
    department,
    position,
    employmentStatus,
  };
}

export function PayGroupFacts({ id }: { id: string | null | undefined }) {
  const group = useApi(payGroupApi.get, { id: id! }, { enabled: Boolean(id) }).data;
  return (
    <>
      {group?.employerName && <Fact label="Employer" value={group.employerName} />}
      <Fact label="Pay group" value={group?.name} />
    </>
  );
}

function TermFields({ control, withPay }: TermsProps & { control: Control<NewTerms> }) {
  return (
    <Card title="Their terms" subtitle="These are as they were. What you change starts on the first day.">
      {withPay && <ChipsField control={control} name="rateKind" label="Paid by" options={optionsOf(RATE_KINDS)} />}
      <Grid columnWidth={240}>
        {withPay && <RateField control={control} name="rate" kindName="rateKind" label="Rate" />}
        <SelectField control={control} name="employmentStatus" label="Status" options={STATUS_OPTIONS} />
        <TextField control={control} name="department" label="Department" autoCapitalize="words" />
        <TextField control={control} name="position" label="Position" autoCapitalize="words" />
        <OfficesField control={control} hint="The first is their home office." />
        <RecordField control={control} name="shiftId" label="Shift" api={shiftApi} />
      </Grid>
      <ChipsField control={control} name="restDays" label="Rest days" options={REST_DAY_OPTIONS} />
    </Card>
  );
}

/** A field that was emptied goes on as it was. */
function TermFacts({ values, ...props }: TermsProps & { values: NewTerms }) {
  const last = lastTermsOf(props);
  const rateKind = values.rateKind ?? last.rateKind;
  const rate = values.rate ?? last.rate;
  const officeIds = values.officeIds?.length ? values.officeIds : last.officeIds;
  return (
    <>
      {rateKind && <Fact label="Rate" value={rate ? formatRate(rate, rateKind) : null} />}
      <Fact label="Status" value={EMPLOYMENT_STATUSES[values.employmentStatus ?? last.employmentStatus]} />
      <Fact label="Department" value={values.department ?? last.department} />
      <Fact label="Position" value={values.position ?? last.position} />
      <Fact label="Offices" value={useRecordNames(officeApi, officeIds)} />
      <Fact label="Shift" value={useRecordNames(shiftApi, [values.shiftId ?? last.shiftId ?? []].flat())} />
      <Fact label="Rest days" value={formatRestDays(values.restDays ?? last.restDays)} />
    </>
  );
}

/** The step that a rehire and a transfer share. */
export const termsStep = <Values extends NewTerms>(
  control: Control<Values>,
  values: Values,
  props: TermsProps,
): GuidedStep<Values> => ({
  title: 'Terms',
  fields: [
    'rateKind',
    'rate',
    'employmentStatus',
    'department',
    'position',
    'officeIds',
    'shiftId',
    'restDays',
  ] as Path<Values>[],
  content: <TermFields {...props} control={control as unknown as Control<NewTerms>} />,
  summary: <TermFacts values={values} {...props} />,
});
