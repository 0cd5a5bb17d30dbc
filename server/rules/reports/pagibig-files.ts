import type { Employment } from '@/server/rules/employment';
import { type CalendarDate, monthOf } from '@/shared/calendar';
import { type Centavos, plainAmount } from '@/shared/money';
import type { UploadCell } from './bank-file';
import { atWidth } from './fixed-width';
import { plainCapitals, writeDate } from './plain-text';

// docs/reports.md says what these rest on. The Fund has not tried them.

type Texts<Name extends string> = Record<Name, string | null>;
type PagibigMember = Texts<'hdmf' | 'mp2Account' | 'middleName' | 'suffix' | 'tin'> &
  Record<'employeeNo' | 'lastName' | 'firstName', string> & { birthDate: CalendarDate | null };
type Remitter = Texts<'hdmf' | 'name' | 'address' | 'zipCode' | 'phone'>;

export interface PagibigLine<Member = PagibigMember> {
  employee: Member;
  programme: 'savings' | 'mp2' | 'loan';
  month: string;
  /** Or the payment of a loan. */
  employeeShare: Centavos;
  employerShare: Centavos;
  employments: Pick<Employment, 'hiredOn' | 'separatedOn'>[];
}

const TIN_WITHOUT_BRANCH = 9;

const capitals = (text: string | null) => plainCapitals(text ?? '');
const birthDateOf = ({ birthDate }: PagibigMember) => birthDate && writeDate(birthDate, 'YYYYMMDD');
const tinOf = ({ tin }: PagibigMember) => tin && tin.slice(0, TIN_WITHOUT_BRANCH);

const rowOf = (...values: (string | Centavos | null)[]) =>
  values.map((value): UploadCell =>
    typeof value === 'number' ? { text: plainAmount(value), figure: 'amount' } : { text: value ?? '' },
  );

function remarkOn({ employments, month }: PagibigLine) {
  const dated = (code: string, date: CalendarDate) => `${code} ${writeDate(date, 'MM/DD/YY')}`;
  const { hiredOn, separatedOn } = employments.at(-1) ?? {};
  if (separatedOn && monthOf(separatedOn) <= month) return dated('RS', separatedOn);
  return hiredOn && monthOf(hiredOn) === month ? dated('N', hiredOn) : null;
}

export const savingsSheet = {
  head: (employer: Remitter) => [
    rowOf('Employer ID', employer.hdmf),
    rowOf('Employer Name', capitals(employer.name)),
    rowOf('Address', capitals(employer.address)),
    [],
    rowOf(
      'Pag-IBIG MID NO.',
      'MP2 ACCOUNT NO.',
      'MEMBERSHIP PROGRAM',
      'LAST NAME',
      'FIRST NAME',
      'NAME EXTENSION',
      'MIDDLE NAME',
      'PERCOV',
      'EE SHARE',
      'ER SHARE',
      'REMARKS',
    ),
  ],
  row(line: PagibigLine) {
    const { employee } = line;
    const isMp2 = line.programme === 'mp2';
    return rowOf(
      employee.hdmf,
      isMp2 ? employee.mp2Account : null,
      isMp2 ? 'M2-Modified Pag-IBIG 2' : 'F1-Pag-IBIG 1',
      ...[employee.lastName, employee.firstName, employee.suffix, employee.middleName].map(capitals),
      line.month.replace('-', ''),
      line.employeeShare,
      isMp2 ? null : line.employerShare,
      remarkOn(line),
    );
  },
};

export const loanSheet = {
  head: () => [
    rowOf('PAGIBIG NO', 'ID NUMBER', 'LAST NAME', 'FIRST NAME', 'MIDDLE NAME', 'EE AMT', 'ER AMT', 'TIN', 'BIRTHDATE'),
  ],
  row: ({ employee, employeeShare }: PagibigLine) =>
    rowOf(
      employee.hdmf,
      employee.employeeNo,
      ...[employee.lastName, employee.firstName, employee.middleName].map(capitals),
      employeeShare,
      0,
      tinOf(employee),
      birthDateOf(employee),
    ),
};

type OnFault = (message: string) => void;

const fieldsWriter = (onFault: OnFault) => (label: string, text: string | null, width: number) =>
  atWidth(text ?? '', { label, width, fill: 'left' }, onFault);

const LONGEST_PHONE = 15;

export function employerRecord(
  employer: Remitter,
  { branch, month, kind }: { branch: string; month: string; kind: 'MC' | 'ST' },
  onFault: OnFault,
) {
  const field = fieldsWriter(onFault);
  return [
    'EH',
    branch,
    month.replace('-', ''),
    field('Pag-IBIG number', employer.hdmf, 15),
    'P',
    kind,
    field('name', capitals(employer.name), 100),
    field('address', capitals(employer.address), 100),
    field('ZIP code', employer.zipCode, 7),
    field('phone number', employer.phone && employer.phone.replace(/\D/g, ''), LONGEST_PHONE).trimEnd(),
  ].join('');
}

export function memberRecord({ employee, programme, employeeShare, employerShare }: PagibigLine, onFault: OnFault) {
  const field = fieldsWriter(onFault);
  return [
    'DT',
    field('Pag-IBIG number', employee.hdmf, 12),
    field('employee number', capitals(employee.employeeNo), 15),
    field('last name', capitals(employee.lastName), 30),
    field('first name', capitals(employee.firstName), 30),
    field('middle name', capitals(employee.middleName), 30),
    field('employee’s share', plainAmount(employeeShare), 13),
    field('employer’s share', programme === 'loan' ? '0' : plainAmount(employerShare), 13),
    field('TIN', tinOf(employee), 15),
    field('birth date', birthDateOf(employee), 8),
  ].join('');
}
