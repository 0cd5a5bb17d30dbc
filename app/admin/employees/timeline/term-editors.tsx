import type { ReactNode } from 'react';
import type { FieldProps } from '@/components/form/field';
import { ChipsField, RecordField } from '@/components/form/picked-fields';
import { MoneyField, NumberField, TextField } from '@/components/form/typed-fields';
import { type Option, optionsOf } from '@/components/ui/chips';
import type { RecordPickerProps } from '@/components/ui/record-picker';
import { COVERAGES, PHILHEALTH_COVERAGES } from '@/shared/api/contributions';
import { MINIMUM_WAGE_OVERRULINGS, type Term, type termApi, type TimelineEvent } from '@/shared/api/employments';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import type { Sent } from '@/shared/contract/route';
import { formatPeso } from '@/shared/money';

interface TermEditor {
  describe: (event: Pick<TimelineEvent, 'value' | 'name'>) => string;
  field: (props: FieldProps<Sent<typeof termApi.set>>) => ReactNode;
  hint?: string;
  /** Where this is set, the form also asks for a reason. */
  reasonHint?: string;
  /** For a term that doesn't reach into posted pay as others do. */
  dateHint?: string;
}

const aRecord = (api: RecordPickerProps['api'], none: string): TermEditor => ({
  describe: ({ name }) => name ?? none,
  field: (props) => <RecordField {...props} api={api} placeholder={none} />,
});

const aName = (none: string): TermEditor => ({
  describe: ({ value }) => String(value ?? none),
  field: (props) => <TextField {...props} autoCapitalize="words" />,
});

const aChoice = (options: Option<TimelineEvent['value']>[]): TermEditor => ({
  describe: ({ value }) => options.find((option) => option.value === value)?.label ?? '',
  field: (props) => <ChipsField {...props} options={options} />,
});

const aSwitch = (on: string, off: string) =>
  aChoice([
    { value: true, label: on },
    { value: false, label: off },
  ]);

const BY_WHOLE_MONTHS =
  'It counts for its whole month, which the next cutoff puts right. A month that is fully posted stays as it was.';

const aCoverage = (coverages: Record<string, string>, hint: string): TermEditor => ({
  ...aChoice(optionsOf(coverages)),
  hint,
  reasonHint: 'For your records.',
  dateHint: BY_WHOLE_MONTHS,
});

const MONTHLY_SAVINGS: TermEditor = {
  describe: ({ value }) => (value ? `${formatPeso(Number(value))} a month` : 'None'),
  field: (props) => <MoneyField {...props} />,
  hint: 'A month’s amount, taken after tax. Leave it empty to stop.',
  dateHint: BY_WHOLE_MONTHS,
};

/** How the timeline words each dated term, and asks for it. */
export const TERM_EDITORS: Record<Term, TermEditor> = {
  payGroupId: { ...aRecord(payGroupApi, 'No pay group'), hint: 'Without one they get no payslip.' },
  homeOfficeId: { ...aRecord(officeApi, 'No office'), hint: 'It decides their local holidays and minimum wage.' },
  department: aName('No department'),
  position: aName('No position'),
  daysPerYear: {
    describe: ({ value }) => (value ? `${value} days` : 'Follows their rest days'),
    field: (props) => <NumberField {...props} />,
    hint: 'Turns a monthly rate into a daily one. If blank, it follows their rest days.',
  },
  overtimeExempt: { ...aSwitch('Exempt from overtime', 'Earns overtime'), hint: 'For managers and field staff.' },
  punchExempt: {
    ...aSwitch('Exempt from punching', 'Clocks in and out'),
    hint: 'Someone who is exempt is paid as fully present.',
  },
  onCall: {
    ...aSwitch('Works only when called', 'Keeps a schedule'),
    hint: 'A day with no punch is no absence, so a monthly salary is not docked for it. PhilHealth counts what they earn.',
  },
  managerial: {
    ...aSwitch('A manager', 'Not a manager'),
    hint: 'A manager has no share in a service charge. Their overtime is set apart from this.',
  },
  minimumWage: {
    ...aChoice([{ value: null, label: 'Their rate decides' }, ...optionsOf(MINIMUM_WAGE_OVERRULINGS)]),
    hint: 'Pay at the minimum is tax-free by itself. An exemption that you give ends at their next raise.',
    reasonHint: 'Needed to exempt a rate above the minimum.',
  },
  sssCoverage: aCoverage(COVERAGES, 'Neither side pays for someone who is exempt.'),
  philhealthCoverage: aCoverage(
    PHILHEALTH_COVERAGES,
    'Only the employer pays for a solo parent or a person with a disability. Check that PhilHealth’s bill marks them so.',
  ),
  pagibigCoverage: aCoverage(COVERAGES, 'Neither side pays for someone who is exempt.'),
  extraSavings: MONTHLY_SAVINGS,
  mp2Savings: {
    ...MONTHLY_SAVINGS,
    field: (props) => (
      <>
        <MoneyField {...props} />
        <TextField
          control={props.control}
          name="mp2Account"
          label="MP2 account number"
          keyboardType="number-pad"
          hint="Needed the first time, or to change it."
        />
      </>
    ),
  },
};
