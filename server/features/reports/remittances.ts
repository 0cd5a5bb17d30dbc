import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { type Employee, employees } from '@/server/db/schema/employees';
import { payslips } from '@/server/db/schema/payslips';
import type { Fund } from '@/server/rules/pay/types';
import { employmentsReported } from '@/server/rules/reports/employments';
import type { PagibigLine } from '@/server/rules/reports/pagibig-files';
import { paidAs, remittanceTo } from '@/server/rules/reports/remittance';
import { PHILHEALTH_COVERAGES } from '@/shared/api/contributions';
import type { Employer } from '@/shared/api/employers';
import { addMonths, monthOf, wholeMonth } from '@/shared/calendar';
import { codesOf, groupBy } from '@/shared/collections';
import { formatDate, formatMonth } from '@/shared/format';
import { type Agency, formatGovernmentNumber, GOVERNMENT_NUMBERS } from '@/shared/government-numbers';
import { formatPeso, sumOf, totalOf } from '@/shared/money';
import { nameOfLine } from '@/shared/pay-wording/lines';
import { figure, filingName, type ListColumn, money, words } from './columns';
import { listFile, numberOf } from './files';
import { isPagibigUpload, pagibigUpload } from './pagibig-uploads';
import { byEmployeeWith, employmentsOf, onPayrollOf } from './people';
import { postedPay } from './posted-pay';
import { chosen, distinctPeople, type PrepareReport, type ReportRequest, warningAbout } from './report';

const AGENCY_OF = {
  sss: 'sss',
  philhealth: 'philhealth',
  pagibig: 'hdmf',
  sss_loan: 'sss',
  pagibig_loan: 'hdmf',
} as const;
type AgencyLoan = Exclude<keyof typeof AGENCY_OF, Fund>;

const isAgencyLoan = (code: string): code is AgencyLoan => code === 'sss_loan' || code === 'pagibig_loan';

/** For reading a month of each person's payslips. */
const MONTH_AT_A_TIME = 100;

const payOfMonth = (db: Db, employer: Employer, month: string) => postedPay(db, employer, eq(payslips.month, month));

/** What a month's list for each fund, and for each kind of loan, adds up to. */
export async function totalsToRemit(db: Db, employer: Employer, month: string) {
  const pay = payOfMonth(db, employer, month);
  const totals = { sss: 0, philhealth: 0, pagibig: 0, sss_loan: 0, pagibig_loan: 0 };
  for await (const own of pay.byPerson(await pay.people(), ['lines', 'employer', 'carry'], MONTH_AT_A_TIME))
    for (const kind of codesOf(totals))
      totals[kind] += isAgencyLoan(kind)
        ? sumOf(own, (payslip) => paidAs(payslip, kind))
        : remittanceTo(kind, own).total;
  return totals;
}

async function loadRemittances(db: Db, employer: Employer, month: string) {
  const pay = payOfMonth(db, employer, month);
  const ids = await pay.people();
  const employed = byEmployeeWith(employer, await employmentsOf(db, ids));
  const members = [];
  for await (const { employee, payslips: own } of pay.each(
    ids,
    ['lines', 'employer', 'carry', 'terms'],
    MONTH_AT_A_TIME,
  )) {
    const { carry, terms } = own.at(-1)!;
    const payments = own.flatMap(({ lines }) => lines).filter(({ code, amount }) => amount && isAgencyLoan(code));
    members.push({
      employee,
      employments: employmentsReported(employed.get(employee.id)!, wholeMonth(month), own),
      month: carry.month,
      monthlyRate: carry.month.onCall ? carry.month.basicPay : terms.monthlyRate,
      sss: remittanceTo('sss', own),
      philhealth: remittanceTo('philhealth', own),
      pagibig: remittanceTo('pagibig', own),
      loans: [...groupBy(payments, ({ sourceId }) => sourceId).values()].map((lines) => ({
        employee,
        code: lines[0]!.code,
        name: nameOfLine(lines[0]!).name,
        amount: totalOf(lines),
      })),
    });
  }
  return members;
}
type Member = Awaited<ReturnType<typeof loadRemittances>>[number] & { isMp2?: boolean };

/** Pag-IBIG takes MP2 savings on a row of their own, with no employer's share. */
function byProgramme(member: Member): Member[] {
  const { pagibig, month } = member;
  const mp2 = month.savings?.mp2;
  if (!mp2) return [member];
  return [
    { ...member, pagibig: { ...pagibig, employee: pagibig.employee - mp2, total: pagibig.total - mp2 } },
    {
      ...member,
      isMp2: true,
      pagibig: {
        base: 0,
        employee: mp2,
        employer: 0,
        takenBeforeTapat: 0,
        forMonthBefore: 0,
        employerForMonthBefore: 0,
        total: mp2,
      },
    },
  ];
}

/** What a change of pay group left of the month before goes on a line of that month. */
function savingsLines({ employee, employments, pagibig, isMp2, month: { month } }: Member): PagibigLine<Employee>[] {
  const saver = { employee, employments, programme: isMp2 ? ('mp2' as const) : ('savings' as const) };
  return [
    { ...saver, month, employeeShare: pagibig.employee, employerShare: pagibig.employer },
    {
      ...saver,
      month: monthOf(addMonths(wholeMonth(month).start, -1)),
      employeeShare: pagibig.forMonthBefore - pagibig.employerForMonthBefore,
      employerShare: pagibig.employerForMonthBefore,
    },
  ].filter(({ employeeShare, employerShare }) => employeeShare || employerShare);
}

const loanPaymentsTo = (kind: AgencyLoan, members: Member[]) =>
  members.flatMap(({ loans }) => loans).filter(({ code }) => code === kind);

const NAME = words<{ employee: Employee }>('Name', ({ employee }) => filingName(employee), 32);
const sharesOf = (fund: Fund): ListColumn<Member>[] => [
  money('Employee share', (member) => member[fund].employee),
  money('Employer share', (member) => member[fund].employer),
];

const COLUMNS: Record<Fund, ListColumn<Member>[]> = {
  sss: [
    NAME,
    figure('Month’s pay', ({ month }) => month.pay),
    figure('Salary credit', ({ sss }) => sss.base),
    money('Employee SS', ({ sss, month }) => sss.employee - month.provident.employee),
    money('Employee MPF', ({ month }) => month.provident.employee),
    money('Employer SS', ({ sss, month }) => sss.employer - month.provident.employer),
    money('Employer MPF', ({ month }) => month.provident.employer),
    money('EC', ({ month }) => month.employer.compensation),
  ],
  philhealth: [
    NAME,
    { header: 'Birth date', kind: 'date', value: ({ employee }) => employee.birthDate },
    figure('Monthly basic salary', ({ monthlyRate }) => monthlyRate),
    ...sharesOf('philhealth'),
  ],
  pagibig: [
    words(
      'MP2 account',
      ({ isMp2, employee }) => (isMp2 ? formatGovernmentNumber('hdmf', employee.mp2Account!) : null),
      12,
    ),
    words('Programme', ({ isMp2 }) => (isMp2 ? 'Modified Pag-IBIG II' : 'Pag-IBIG I'), 13),
    words('Last name', ({ employee }) => employee.lastName, 18),
    words('First name', ({ employee }) => employee.firstName, 18),
    words('Suffix', ({ employee }) => employee.suffix, 8),
    words('Middle name', ({ employee }) => employee.middleName),
    words('Period', ({ month }) => formatMonth(month.month), 18),
    figure('Month’s pay', ({ month }) => month.pay),
    ...sharesOf('pagibig'),
  ],
};

function remarksOn({ employments, month: { month, coverage } }: Member, fund: Fund) {
  const remarks = employments.flatMap(({ hiredOn, separatedOn }) => {
    if (separatedOn && monthOf(separatedOn) <= month) return `Left ${formatDate(separatedOn)}`;
    return monthOf(hiredOn) === month ? `Hired ${formatDate(hiredOn)}` : [];
  });
  if (coverage?.[fund]) remarks.push(PHILHEALTH_COVERAGES[coverage[fund]]);
  return remarks.join('; ') || null;
}

/** Who is missing from a month, or in it only in part. A pay group with no run posted in it has no payslip to say so. */
async function gapsIn(request: ReportRequest, members: Member[]) {
  const dates = wholeMonth(chosen(request, 'month'));
  const { id, firstName, lastName, suffix } = employees;
  const onPayroll = await request.db
    .select({ employee: { id, firstName, lastName, suffix } })
    .from(employees)
    .where(await onPayrollOf(request.db, request.employer, dates))
    .orderBy(lastName, firstName);
  const paid = new Set(members.map(({ employee }) => employee.id));
  return [
    warningAbout(
      members.filter(({ month }) => !month.settled),
      'These amounts are not final. The month’s last cutoff is not posted for',
    ),
    members.length > 0 &&
      warningAbout(
        onPayroll.filter(({ employee }) => !paid.has(employee.id)),
        'Left out, with no pay posted for this month',
      ),
  ];
}

/** These lists are read, not uploaded, so one member's missing number is marked and doesn't hold up everyone's remittance. */
function agencyList<Row extends { employee: Employee }>(
  request: ReportRequest,
  agency: Agency,
  rows: Row[],
  columns: ListColumn<Row>[],
) {
  const subject = formatMonth(chosen(request, 'month'));
  const label = `${GOVERNMENT_NUMBERS[agency].label} number`;
  return {
    subject,
    people: distinctPeople(rows).length,
    warnings: [
      warningAbout(
        rows.filter(({ employee }) => !employee[agency]),
        `Listed with no ${label}`,
      ),
      !request.employer[agency] && `The company’s ${label} is missing from Company settings.`,
    ],
    write: () =>
      listFile(request, {
        subject,
        remark: `Employer’s ${label}: ${numberOf(request.employer, agency) ?? 'Missing'}`,
        rows,
        columns: [words<Row>(label, ({ employee }) => numberOf(employee, agency) ?? 'Missing', 19), ...columns],
      }),
  };
}

export const contributionsTo =
  (fund: Fund): PrepareReport =>
  async (request) => {
    const members = await loadRemittances(request.db, request.employer, chosen(request, 'month'));
    const rows = (fund === 'pagibig' ? members.flatMap(byProgramme) : members).filter((member) => member[fund].total);
    if (isPagibigUpload(request))
      return pagibigUpload(request, rows.flatMap(savingsLines), await gapsIn(request, members));
    const sum = (part: keyof Member[Fund]) => sumOf(rows, (member) => member[fund][part]);
    const late = rows.filter((member) => member[fund].forMonthBefore);
    const list = agencyList(request, AGENCY_OF[fund], rows, [
      ...COLUMNS[fund],
      ...(late.length ? [money<Member>('For the month before', (member) => member[fund].forMonthBefore)] : []),
      money('Total', (member) => member[fund].total),
      words('Remarks', (member) => remarksOn(member, fund), 20),
    ]);
    return {
      ...list,
      totals: [
        { label: 'Employees’ share', amount: sum('employee') },
        { label: 'Employer’s share', amount: sum('total') - sum('employee') - sum('forMonthBefore') },
        { label: 'Total to remit', amount: sum('total') },
      ],
      warnings: [
        ...(await gapsIn(request, members)),
        warningAbout(
          members.filter(
            (member) => member.month.settled && !member[fund].total && member.month.coverage?.[fund] !== 'exempt',
          ),
          'Left out, with nothing to remit',
        ),
        warningAbout(late, 'After a change of pay group, the total includes the rest of the month before for'),
        sum('takenBeforeTapat') > 0 &&
          `The employees’ share includes ${formatPeso(sum('takenBeforeTapat'))} that was deducted before Tapat.`,
        ...list.warnings,
      ],
    };
  };

export const loanPaymentsOf =
  (kind: AgencyLoan): PrepareReport =>
  async (request) => {
    const members = await loadRemittances(request.db, request.employer, chosen(request, 'month'));
    const rows = loanPaymentsTo(kind, members);
    if (isPagibigUpload(request)) {
      const loan = { programme: 'loan' as const, month: chosen(request, 'month'), employerShare: 0, employments: [] };
      const lines = rows.map(({ employee, amount }) => ({ ...loan, employee, employeeShare: amount }));
      return pagibigUpload(request, lines, await gapsIn(request, members));
    }
    const list = agencyList(request, AGENCY_OF[kind], rows, [
      NAME,
      words('Loan', ({ name }) => name, 28),
      money('Amount', ({ amount }) => amount),
    ]);
    return {
      ...list,
      warnings: [...(await gapsIn(request, members)), ...list.warnings],
      totals: [{ label: 'Total to remit', amount: totalOf(rows) }],
    };
  };
