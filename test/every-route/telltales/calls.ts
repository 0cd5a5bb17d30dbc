import { sampledFormatsOf } from '@/dev/demo/files';
import { declaredRoutes, wireSchemaOf } from '@/scripts/contract';
import { SHEET_KINDS } from '@/shared/api/imports';
import { groupBy } from '@/shared/collections';
import { isWrite } from '@/shared/contract/route';
import { REPORTS } from '@/shared/report-catalogue';
import { SPREADSHEET_FORMATS } from '@/shared/spreadsheet-formats';
import { adminRoutes } from '@/test/every-route/admin-routes';
import { employeeRoutes } from '@/test/every-route/employee-routes';
import { otherInputs } from '@/test/every-route/other-inputs';

export const routes = await declaredRoutes();

const fieldsOf = Object.fromEntries(
  Object.entries(routes).map(([name, { input }]) => [name, Object.keys(wireSchemaOf(input).properties ?? {})]),
);
const call = (name, input = {}, file = undefined) => ({ name, route: routes[name], input, file });
const callsIn = (table) => Object.entries(table).map(([name, [, input, file]]) => call(name, input, file));
const distinct = (calls) =>
  [...groupBy(calls, ({ name, input }) => name + JSON.stringify(input)).values()].map(([first]) => first);

/** The whole company, with a planted person and their records in the places that the tables take their inputs from. */
function aimedAt(world, { person, bonus, plannedBonus, adjustment, raise, ...records }) {
  // A write that copied a telltale amount would make it the new item's own.
  const items = {
    earning: { ...bonus, amount: 100_00 },
    adjustment: { ...adjustment, amount: 100_00 },
    deduction: records.loan,
  };
  const spare = { ...world.spare, ...items, employee: person, raise };
  return {
    ...world,
    ...records,
    owner: person,
    newHire: person,
    spare,
    checked: { ...world.checked, computed: records.draft },
  };
}

/** A read again with each filter that it takes, and a spreadsheet in each format. */
function variantsOf({ name, route, input }, { owner, office, payGroup, draft, payslip }) {
  if (name.startsWith('reportApi')) return [];
  const formats = Object.keys(SPREADSHEET_FORMATS).map((format) => ['format', format]);
  const filters = [
    ['employeeId', owner.id],
    ['officeId', office.id],
    ['payGroupId', payGroup.id],
    ['employerId', payGroup.employerId],
    ['payPeriodId', draft.id],
    ['payPeriodId', payslip.payPeriodId],
    ...(route.about === 'run' ? [draft.id, payslip.payPeriodId].map((id) => ['id', id]) : []),
  ];
  return [...formats, ...(isWrite(route) ? [] : filters)]
    .filter(([field]) => fieldsOf[name].includes(field))
    .map(([field, value]) => ({ ...call(name, { ...input, [field]: value }), isVariant: true }));
}

function filesOf({ owner, office, draft, payslip: { employerId, payPeriodId } }) {
  const covered = {
    run: { payPeriodId },
    month: { employerId, month: '2026-06' },
    year: { employerId, year: 2026 },
    dates: { employerId, start: '2026-06-01', end: '2026-06-02' },
    day: { employerId, date: '2026-07-01' },
    employee: { employeeId: owner.id },
  };
  return Object.entries(REPORTS).flatMap(([report, { covers, narrows, divides }]) => {
    const formats = sampledFormatsOf(report);
    if (!formats.length) return [];
    // Two days keep time records short, but costs go by whole runs.
    const choice = { report, ...covered[covers], ...(report === 'labour_cost' && { end: '2026-06-30' }) };
    return [
      call('reportApi.preview', choice),
      ...formats.map((format) => call('reportApi.download', { ...choice, format })),
      ...(divides ? [call('reportApi.preview', { ...choice, officeId: office.id })] : []),
      ...(narrows ? [call('reportApi.download', { ...choice, employeeId: owner.id })] : []),
      ...(['register', 'payslips'].includes(report)
        ? [call('reportApi.download', { report, payPeriodId: draft.id })]
        : []),
    ];
  });
}

function callsAbout(world) {
  const usual = callsIn(adminRoutes(world));
  return [
    ...usual,
    ...usual.flatMap((each) => variantsOf(each, world)),
    ...otherInputs(world).map(([name, , input]) => call(name, input)),
    ...filesOf(world),
    call('payrollApi.periods'),
    call('reportApi.download', { report: 'final_pay', format: 'pdf', employeeId: world.leaver.id }),
    call('mediaApi.read', { id: world.punch.selfieUrl.split('/').pop() }),
  ];
}

/** Every admin route and file, about the whole company and then about each planted person. */
export function adminCalls(world, morePayslips) {
  const about = (whom) => callsAbout(aimedAt(world, world.planted[whom]));
  // To save time, the branch's files are left to the sister's, and the sister's writes to the branch's.
  return distinct([
    ...callsAbout(world),
    ...about('executive'),
    ...about('mover'),
    ...about('branch').filter(({ input }) => REPORTS[input.report]?.covers !== 'run'),
    ...about('sister').filter(({ route }) => !isWrite(route)),
    ...morePayslips.map(({ id }) => call('payslipApi.get', { id })),
  ]);
}

export const phoneReads = (world) => callsIn(employeeRoutes(world)).filter(({ route }) => !isWrite(route));

export const searchableLists = (world) =>
  callsIn(adminRoutes(world)).filter(({ name }) => fieldsOf[name].includes('search'));

/** A file of each kind. Its rows give planted people's numbers with other names, and their names with another's number. */
export function filesToImport({ owner, planted }) {
  const people = [owner, ...Object.values(planted).map(({ person }) => person)];
  const columns = {
    employees: { Position: 'Clerk', Rate: '900', 'Bank account': '1234567890' },
    balances: { Year: '2026', 'Basic pay': '1000' },
    leave: { Vacation: '3' },
    loans: {
      Kind: 'SSS loan',
      Description: 'Loan',
      Principal: '5000',
      'Monthly amount': '200',
      'Start date': '2026-06-01',
    },
    earnings: { Kind: 'Bonus', Description: 'Bonus', Amount: '100', Date: '2026-06-05' },
    quantities: { Quantity: '2', Date: '2026-08-03' },
    totals: { 'Days absent': '0' },
    register: { 'Net pay': '1000' },
  };
  const named = [
    ...people.map(({ employeeNo }) => [employeeNo, '']),
    ...people.map(({ employeeNo }) => [employeeNo, 'Jose Rizal']),
  ];
  const sheet = (kind, rows) =>
    [
      ['Employee No', 'Name', ...Object.keys(columns[kind])],
      ...rows.map((row) => [...row, ...Object.values(columns[kind])]),
    ].join('\n');
  const taps = ['7', ...Object.values(planted).map(({ terminalNo }) => terminalNo)];
  return [
    ...Object.keys(SHEET_KINDS).map((kind) => [kind, sheet(kind, named)]),
    ...['employees', 'earnings'].flatMap((kind) =>
      people.slice(0, 2).map(({ employeeNo }) => [
        kind,
        sheet(
          kind,
          people.map(({ name }) => [employeeNo, name]),
        ),
      ]),
    ),
    ['punches', taps.map((terminalNo) => `${terminalNo}\t2026-06-17 07:55:00\t1\t0\t1\t0\r\n`).join('')],
  ].map(([kind, file]) => call('importApi.upload', { kind, fileName: 'file.csv' }, file));
}
