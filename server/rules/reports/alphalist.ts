import type { EmployeeFields } from '@/shared/api/employees';
import type { WageRegion } from '@/shared/api/offices';
import { type Centavos, plainAmount, sumOf } from '@/shared/money';
import { type AllItems, grossOf, taxableOf } from '@/shared/tax-items';
import { plainCapitals, writeDate } from './plain-text';
import { hasSubstitutedFiling, type TaxYear } from './tax-year';

/** Schedule 2 lists minimum-wage earners, and schedule 1 everyone else. */
export const SCHEDULES = [1, 2] as const;
type Schedule = (typeof SCHEDULES)[number];

export interface Listed extends TaxYear {
  employee: Pick<
    EmployeeFields,
    'tin' | 'lastName' | 'firstName' | 'middleName' | 'suffix' | 'nationality' | 'employmentStatus' | 'leavingReason'
  >;
  region: WageRegion | null;
  /** At the end of the year, or of the employment. */
  minimumWageEarner: boolean;
  wage: { dailyRate: Centavos; monthlyRate: Centavos; daysPerYear: number } | undefined;
}

export type AlphalistField = { header: string; only?: Schedule } & (
  | { kind: 'amount'; value: (person: Listed) => Centavos }
  | { kind: 'text' | 'date'; isName?: boolean; value: (person: Listed) => string }
);

const LONGEST_NAME = 50;
const STATUS_CODES = { regular: 'R', resigned: 'R', probationary: 'P', contractual: 'CP' };
const LEAVING_CODES = { resigned: 'T', terminated: 'T', transferred: 'TR', retired: 'R', died: 'D' };

export const scheduleOf = ({ minimumWageEarner }: Listed): Schedule => (minimumWageEarner ? 2 : 1);
const branchOf = (tin: string) => String(Number(tin.slice(9))).padStart(4, '0');

const amount = (header: string, value: (person: Listed) => Centavos, only?: Schedule): AlphalistField => ({
  header,
  kind: 'amount',
  value,
  only,
});
const text = (header: string, value: (person: Listed) => string, only?: Schedule): AlphalistField => ({
  header,
  kind: 'text',
  value,
  only,
});
const name = (header: string, value: (employee: Listed['employee']) => string): AlphalistField => ({
  header,
  kind: 'text',
  isName: true,
  value: ({ employee }) => value(employee),
});

/** Pay that a schedule has no field for, as after a raise above the minimum wage, goes into its "other". */
function payFrom(employer: string, itemsOf: (person: Listed) => AllItems) {
  const field = (header: string, value: (items: AllItems, schedule: Schedule) => Centavos, only?: Schedule) =>
    amount(
      `${employer}: ${header}`,
      (person) =>
        (only ?? scheduleOf(person)) === scheduleOf(person) ? value(itemsOf(person), scheduleOf(person)) : 0,
      only,
    );
  return {
    gross: field('gross', grossOf),
    exemptBasic: field('exempt basic', (items) => items.minimumWageBasic),
    rest: [
      field('exempt holiday', (items) => items.minimumWageHoliday, 2),
      field('exempt overtime', (items) => items.minimumWageOvertime, 2),
      field('exempt night', (items) => items.minimumWageNight, 2),
      field('exempt hazard', (items) => items.minimumWageHazard, 2),
      field('exempt benefits', (items) => items.exemptBenefits),
      field('de minimis', (items) => items.deMinimis),
      field('contributions', (items) => items.contributions),
      field(
        'other exempt',
        (items, schedule) =>
          items.otherExempt +
          (schedule === 1
            ? items.minimumWageHoliday + items.minimumWageOvertime + items.minimumWageNight + items.minimumWageHazard
            : 0),
      ),
      field('total exempt', (items) => grossOf(items) - taxableOf(items)),
      field('taxable basic', (items) => items.taxableBasic, 1),
      field('taxable benefits', (items) => items.taxableBenefits),
      field(
        'other taxable',
        (items, schedule) => taxableOf(items) - items.taxableBenefits - (schedule === 1 ? items.taxableBasic : 0),
      ),
      field('total taxable', taxableOf),
    ],
  };
}

const previous = payFrom('Previous', (person) => person.previous.items);
const present = payFrom('Present', ({ items }) => items);

const wageListed = (person: Listed) => (scheduleOf(person) === 2 ? person.wage : undefined);
const yearlyRateOf = (wage: Listed['wage']) => (wage ? wage.dailyRate * wage.daysPerYear : 0);

/** A detail record from its seventh field on. */
export const ALPHALIST_FIELDS: AlphalistField[] = [
  text('TIN', ({ employee }) => employee.tin?.slice(0, 9) ?? ''),
  text('Branch', ({ employee }) => branchOf(employee.tin ?? '')),
  name('Last name', ({ lastName }) => lastName),
  name('First name', ({ firstName, suffix }) => (suffix ? `${firstName} ${suffix}` : firstName)),
  name('Middle name', ({ middleName }) => middleName ?? ''),
  text('Region', ({ region }) => (region === 'BARMM' ? 'ARMM' : (region ?? ''))),
  previous.gross,
  previous.exemptBasic,
  ...previous.rest,
  { header: 'Employed from', kind: 'date', value: ({ employed }) => employed.start },
  { header: 'Employed to', kind: 'date', value: ({ employed }) => employed.end },
  present.gross,
  { ...present.exemptBasic, only: 1 },
  amount('Minimum wage a day', (person) => wageListed(person)?.dailyRate ?? 0, 2),
  amount('Minimum wage a month', (person) => wageListed(person)?.monthlyRate ?? 0, 2),
  amount('Minimum wage a year', (person) => yearlyRateOf(wageListed(person)), 2),
  text('Days a year', (person) => String(wageListed(person)?.daysPerYear ?? ''), 2),
  ...present.rest,
  amount('Taxable at both employers', ({ taxable }) => taxable),
  amount('Net taxable', ({ taxable }) => taxable),
  amount('Tax due', ({ taxDue }) => taxDue),
  amount('Withheld by previous employer', (person) => person.previous.withheld),
  amount('Withheld to November', ({ withheldToNovember }) => withheldToNovember),
  amount('Withheld in December', ({ withheld, withheldToNovember }) => Math.max(0, withheld - withheldToNovember)),
  amount('Refunded', ({ withheld, withheldToNovember }) => Math.max(0, withheldToNovember - withheld)),
  amount('Withheld as adjusted', (person) => person.withheld + person.previous.withheld),
  text('Nationality', ({ employee }) => plainCapitals(employee.nationality)),
  text('Status', ({ employee }) => STATUS_CODES[employee.employmentStatus]),
  text('Reason for leaving', ({ left, employee }) =>
    left ? LEAVING_CODES[employee.leavingReason ?? 'resigned'] : 'NA',
  ),
  text('Substituted filing', (person) => (hasSubstitutedFiling(person) ? 'Y' : 'N')),
  amount('PERA credit', () => 0),
  { ...present.exemptBasic, only: 2 },
];

export function faultsOfTin(tin: string | null): string[] {
  if (!tin) return ['The TIN is missing.'];
  if (/^(\d)\1{8}/.test(tin)) return ['BIR doesn’t accept a dummy TIN.'];
  return branchOf(tin).length > 4 ? ['The TIN’s branch code has 5 digits, and this file has room for 4.'] : [];
}

export function faultsOfListed(person: Listed): string[] {
  const names = ALPHALIST_FIELDS.flatMap((field) => {
    if (field.kind === 'amount' || !field.isName || !field.value(person)) return [];
    const [{ length }, label] = [plainCapitals(field.value(person)), field.header.toLowerCase()];
    if (!length) return `The ${label} needs Latin letters.`;
    return length > LONGEST_NAME
      ? `The ${label} has ${length} characters, and this file has room for ${LONGEST_NAME}.`
      : [];
  });
  return [
    ...faultsOfTin(person.employee.tin),
    ...names,
    ...(person.region ? [] : ['They need a home office with a wage region.']),
  ];
}

function written(field: AlphalistField, person: Listed) {
  if (field.kind === 'amount') return plainAmount(field.value(person));
  if (field.kind === 'date') return writeDate(field.value(person), 'MM/DD/YYYY');
  return field.isName ? `"${plainCapitals(field.value(person))}"` : field.value(person);
}

/** The records of the `.DAT` file of RMC 25-2024. */
export function alphalistWriter(employerTin: string, year: number) {
  const [tin, branch] = [employerTin.slice(0, 9), branchOf(employerTin)];
  const employer = `1604C,${tin},${branch},12/31/${year}`;
  const fieldsOf = (schedule: Schedule) => ALPHALIST_FIELDS.filter(({ only = schedule }) => only === schedule);
  return {
    fileName: `${tin}${branch}1231${year}1604C.DAT`,
    header: `H${employer}`,
    detail: (person: Listed, sequence: number) =>
      [
        `D${scheduleOf(person)}`,
        employer,
        sequence,
        ...fieldsOf(scheduleOf(person)).map((field) => written(field, person)),
      ].join(),
    control: (schedule: Schedule, people: Listed[]) =>
      [
        `C${schedule}`,
        employer,
        ...fieldsOf(schedule).flatMap((field) =>
          field.kind === 'amount' ? plainAmount(sumOf(people, field.value)) : [],
        ),
      ].join(),
  };
}
