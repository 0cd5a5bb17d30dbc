import { stringify } from 'csv-stringify/sync';
import { sampleMasterlist, sampleTerminalLog, uploadFile } from '@/dev/company/files';
import { findPeriodId } from '@/dev/company/steps';
import { untidyMasterlist } from '@/dev/company/untidy-masterlist';
import { openingFirstRow, pressing, scrollingTo, type Stop } from '@/dev/tour/stop';
import { deductionApi } from '@/shared/api/deductions';
import { employeeApi } from '@/shared/api/employees';
import type { ImportChoices } from '@/shared/api/imports';
import { officeApi } from '@/shared/api/offices';
import { payslipApi } from '@/shared/api/payslips';
import { shiftApi } from '@/shared/api/shifts';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { addDays } from '@/shared/calendar';
import type { Call } from '@/shared/contract/client';

const showing = (file: string, choices: Partial<ImportChoices>) =>
  `?${new URLSearchParams({ file, choices: JSON.stringify(choices) })}`;
const firstOfficeId = async (hr: Call) => (await hr(officeApi.list, {})).rows[0]!.id;

const masterlist =
  (rows: string[][]): Stop['path'] =>
  async ({ hr, payGroup }) => {
    const choices = {
      officeId: await firstOfficeId(hr),
      shiftId: (await hr(shiftApi.list, {})).rows[0]!.id,
      payGroupId: payGroup.id,
    };
    return `/hr/imports/employees${showing(await uploadFile(hr, 'employees', stringify(rows), 'Masterlist.csv'), choices)}`;
  };

const FLAWED = [
  ['Emp. No.', 'Name', 'Date Hired', 'Pag-IBIG #', 'Email'],
  ['N-1', 'PEÑA, ANA', '03/04/2021', '1.21E+11', ''],
  ['N-2', 'TAN, JOSE', '05/06/2022', '', 'jose at example.test'],
];

const doubtfulNames: Stop['path'] = async ({ hr, people }) => {
  const [married, initialled] = await Promise.all(people.slice(0, 2).map(({ id }) => hr(employeeApi.get, { id })));
  const rows = [
    ['Emp. No.', 'Surname', 'Given name'],
    [married!.employeeNo, 'Evangelista', married!.firstName],
    [initialled!.employeeNo, initialled!.lastName, `${initialled!.firstName[0]}.`],
  ];
  return `/hr/imports/employees${showing(await uploadFile(hr, 'employees', stringify(rows), 'Names.csv'), {})}`;
};

const correctedLoans: Stop['path'] = async ({ hr }) => {
  const rows = (await hr(deductionApi.list, { status: 'active' })).rows.slice(0, 2).map(async (loan) => {
    const { employeeNo } = await hr(employeeApi.get, { id: loan.employeeId });
    const raised = [loan.principal, loan.monthlyAmount].map((amount) => amount && amount / 100 + 500);
    return [employeeNo, loan.employeeName, loan.kind, loan.name, ...raised, loan.startDate, loan.endDate];
  });
  const header = ['ID', 'Name', 'Kind', 'Description', 'Principal', 'Monthly', 'Start', 'End'];
  const file = await uploadFile(hr, 'loans', stringify([header, ...(await Promise.all(rows))]), 'Loans.csv');
  return `/hr/imports/loans${showing(file, { answers: { correction: 'correct' } })}`;
};

const terminalLog: Stop['path'] = async ({ hr, today, people }) => {
  const [officeId, start, end] = [await firstOfficeId(hr), addDays(today, -7), addDays(today, -1)];
  await hr(terminalNumberApi.match, {
    officeId,
    matches: people.slice(0, 3).map(({ id }, index) => ({ terminalNo: String(901 + index), employeeId: id })),
  });
  const lines = [
    ...sampleTerminalLog([901, 902, 903, 110, 977], { start: addDays(start, -5), end }),
    '       12\t1990-00--8 -16:-29:-40\t1\t0\t1\t0',
  ];
  return `/hr/imports/punches${showing(await uploadFile(hr, 'punches', lines.join('\r\n'), '1_attlog.dat'), { officeId, start, end })}`;
};

const parallelRun: Stop['path'] = async ({ hr, payGroup, firstDay }) => {
  const payPeriodId = await findPeriodId(hr, payGroup.id, firstDay);
  const rows = (await hr(payslipApi.list, { payPeriodId })).rows
    .slice(0, -1)
    .map(({ employeeNo, employeeName, gross, tax, net }, index) => {
      const moreTax = index % 9 ? 0 : 1250 * (index + 1);
      return [employeeNo, employeeName, gross / 100, (tax + moreTax) / 100, (net - moreTax) / 100];
    });
  const file = await uploadFile(
    hr,
    'register',
    stringify([['ID No.', 'Name', 'Gross', 'W/Tax', 'Net Pay'], ...rows]),
    'Register.csv',
  );
  return `/hr/imports/parallel-run${showing(file, { payPeriodId })}`;
};

export const stops: Stop[] = [
  { name: 'hr-imports', as: 'hr', path: '/hr/imports' },
  { name: 'hr-import-start', as: 'hr', path: '/hr/imports/loans' },
  { name: 'hr-import-masterlist', as: 'hr', path: masterlist(sampleMasterlist(12)) },
  { name: 'hr-import-problems', as: 'hr', path: masterlist(FLAWED), act: pressing('Change the match') },
  { name: 'hr-import-untidy', as: 'hr', path: masterlist(untidyMasterlist()), act: scrollingTo('What do these mean?') },
  { name: 'hr-import-row', as: 'hr', path: masterlist(untidyMasterlist()), act: pressing('Open the row') },
  { name: 'hr-import-names', as: 'hr', path: doubtfulNames, act: scrollingTo('Names written differently') },
  { name: 'hr-import-corrections', as: 'hr', path: correctedLoans },
  { name: 'hr-import-log', as: 'hr', path: terminalLog },
  { name: 'hr-import-terminal-numbers', as: 'hr', path: '/hr/imports/terminal-numbers' },
  { name: 'hr-parallel-run', as: 'hr', path: parallelRun },
  { name: 'hr-parallel-run-person', as: 'hr', path: parallelRun, act: openingFirstRow(/^\+₱12\.50$/) },
];
