import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { Workbook } from 'exceljs';
import { encode } from 'iconv-lite';
import { expect, test } from 'vitest';
import { FIELDS_OF } from '@/server/rules/imports/kinds';
import { readMasterlist, readRegister, readSheet } from '@/server/features/imports/read';
import { readPunches } from '@/server/features/imports/read-punches';
import { readAmount, Unreadable } from '@/server/rules/imports/cells';
import { Findings } from '@/server/rules/imports/findings';
import { matchHeaders } from '@/server/rules/imports/headers';
import { readFullName } from '@/server/rules/imports/names';
import { readRestDays } from '@/server/rules/imports/rest-days';
import { importChoices } from '@/shared/api/imports';

const fixture = (name) => readFileSync(`test/fixtures/imports/${name}`, 'utf8').replaceAll('\r', '');
const sourceOf = (contents, choices = {}) => ({
  bytes: Buffer.from(contents),
  choices: importChoices.parse(choices),
  findings: new Findings(),
});

async function read(contents, choices = {}, kind = 'employees') {
  const source = sourceOf(contents, choices);
  const reader = { employees: readMasterlist, register: readRegister }[kind] ?? readSheet;
  const { rows } = await reader(source, FIELDS_OF[kind]);
  return { rows: rows.map(({ values }) => values), problems: source.findings.problems };
}

async function workbookOf(sheets) {
  const book = new Workbook();
  for (const [name, rows] of Object.entries(sheets)) book.addWorksheet(name).addRows(rows);
  return book.xlsx.writeBuffer();
}

const MARIA = {
  employeeNo: '00123',
  lastName: 'Peña',
  firstName: 'María Luisa',
  middleName: 'S.',
  email: 'maria@example.test',
  phone: '09171234567',
  birthDate: '1990-03-04',
  hiredOn: '2020-01-06',
  employmentStatus: 'regular',
  department: 'Production',
  restDays: ['sat', 'sun'],
  rateKind: 'daily',
  rate: 69550,
  minimumWageEarner: true,
  sss: '0341234567',
  philhealth: '120500000012',
  hdmf: '121000000012',
  tin: '200100001',
};

test('check-file prints a masterlist’s rows, with no database or settings', () => {
  const printed = execFileSync(
    'npm',
    ['run', '-s', 'cli', '--', 'check-file', 'employees', 'test/fixtures/imports/masterlist.csv'],
    { env: { PATH: process.env.PATH } },
  );
  expect(JSON.parse(String(printed))).toMatchObject({
    rows: [MARIA, { department: 'Sales, North', rate: 2500000 }, { rate: 1825075 }],
    problems: [],
  });
});

test.each([
  [
    'a title, blank rows, a total and a signature',
    (csv) => `ACME, INC.\n\nAs of June\n${csv.replaceAll('\n', '\n,,,\n')}TOTAL,3\nPrepared by:,Helen\n`,
  ],
  ['semicolons and decimal commas', (csv) => csv.replace(/,(?! )/g, ';').replace(/(\d)\.(\d)/g, '$1,$2')],
  ['Unicode Text', (csv) => encode(csv.replace(/,(?! )/g, '\t'), 'utf16')],
  ['Windows-1252', (csv) => encode(csv.replaceAll('\n', '\r\n'), 'win1252')],
  ['a byte order mark and spaces', (csv) => `\uFEFF${csv.replace(/,(?! )/g, ' , ')}`],
  [
    'a header repeated, in capitals',
    (csv) => csv.replace(/(.*\n)(.*\n)/, (_, head, row) => head.toUpperCase() + row + head.toUpperCase()),
  ],
  [
    'guarded text and N/A',
    (csv) => csv.replace('00123', '"=""00123"""').replace('00124', "'00124").replace(',,,,', ',N/A,-,none,to follow'),
  ],
])('a masterlist with %s reads like a clean one', async (_name, change) => {
  expect(await read(change(fixture('masterlist.csv')))).toEqual(await read(fixture('masterlist.csv')));
});

test('a workbook’s right sheet is found, under a header of two rows', async () => {
  const people = [
    ['Emp #', 'Name', null, 'Hired', 'HDMF', 'Rate/day'],
    [null, 'Last', 'First'],
    [7, 'Peña', 'Ana', new Date('2020-01-06'), 121000000012, { formula: '16000/23', result: 16000 / 23 }],
  ];
  expect(await read(await workbookOf({ Notes: [['Read me']], People: people }))).toEqual({
    rows: [
      {
        employeeNo: '7',
        lastName: 'Peña',
        firstName: 'Ana',
        hiredOn: '2020-01-06',
        hdmf: '121000000012',
        rate: 69565,
        rateKind: 'daily',
      },
    ],
    problems: [],
  });
});

const datesOf = async (dates, order = undefined) => {
  const { rows, problems } = await read(
    `ID;Hired\n${dates.map((date, index) => `${index};${date}`).join('\n')}`,
    order && { dateOrders: { hiredOn: order } },
  );
  return problems[0]?.message ?? rows.map(({ hiredOn }) => hiredOn);
};

test('dates are read as serials, words and numbers', async () => {
  const spellings = [
    '46174',
    '20260601',
    '2026/6/1',
    '2026-06-01T00:00:00Z',
    'June 1, 2026',
    '01-Jun-26',
    'Monday, 1st of June 2026',
    'Hunyo 1, 2026',
  ];
  expect(await datesOf(spellings)).toEqual(spellings.map(() => '2026-06-01'));
  for (const wrong of ['2026', '30/02/2026', 'June 2026']) expect(await datesOf([wrong])).toMatch(/real date/);
});

test('a column settles its day and month, or HR is asked', async () => {
  expect(await datesOf(['03/04/2020', '25/04/2020'])).toEqual(['2020-04-03', '2020-04-25']);
  expect(await datesOf(['03/04/95', '4/25/20 12:00 AM'])).toEqual(['1995-03-04', '2020-04-25']);
  expect(await datesOf(['03/04/2020'])).toMatch(/could be 4 Mar 2020 or 3 Apr 2020/);
  expect(await datesOf(['03/04/2020'], 'dmy')).toEqual(['2020-04-03']);
  expect(await datesOf(['03/04/2020', '25/04/2020', '04/25/2020'], 'dmy')).toMatch(
    /has both 25\/04\/2020 and 04\/25\/2020/,
  );
});

test('dates that Excel may have swapped are asked about', async () => {
  const book = await workbookOf({
    People: [
      ['ID', 'Hired'],
      [1, new Date('2020-03-04')],
      [2, '25/04/2020'],
    ],
  });
  expect((await read(book)).problems).toMatchObject([{ column: 'Hired', value: '03/04/2020' }]);
  expect((await read(book, { dateOrders: { hiredOn: 'dmy' } })).rows).toMatchObject([
    { hiredOn: '2020-04-03' },
    { hiredOn: '2020-04-25' },
  ]);
});

test('a formula’s error or a pending amount is a problem, and never a blank', async () => {
  const rows = [
    ['ID', 'Start', 'Balance', 'Remarks'],
    [1, '2026-06-01', { formula: '1/0', result: { error: '#DIV/0!' } }],
    [2, '2026-06-01', 'pending'],
    [3, '2026-06-01', '３５０', 'Slow to pay'],
  ];
  expect(await read(await workbookOf({ Notes: [['Read me']], Loans: rows }), {}, 'loans')).toEqual({
    rows: [{ employeeNo: '3', startDate: '2026-06-01', openingBalance: 35000 }],
    problems: [2, 3].map((row) => expect.objectContaining({ row, column: 'Balance' })),
  });
});

test('amounts are read as people write them', () => {
  for (const written of [
    '₱1,234.50',
    'PHP 1234.5',
    'P1,234.50',
    '?1,234.50',
    '1.234,50',
    '1 234,5',
    '1234.4999999',
    '1.23450E+03',
    1234.5,
  ])
    expect(readAmount(written), written).toBe(123450);
  for (const written of ['(1,234.50)', '-₱1,234.50', '1,234.50-']) expect(readAmount(written), written).toBe(-123450);
  for (const written of ['1.234', '12,34,56', '$800', '25k', '1.23E+03', '₱'])
    expect(readAmount(written), written).toBeInstanceOf(Unreadable);
});

test.each([
  ['DELA CRUZ, JUAN', { lastName: 'DELA CRUZ', firstName: 'JUAN' }],
  [
    'Dela Cruz, Jr., Juan Miguel P.',
    { lastName: 'Dela Cruz', firstName: 'Juan Miguel', middleName: 'P.', suffix: 'Jr.' },
  ],
  ['Tan, Ana, Reyes', { lastName: 'Tan', firstName: 'Ana', middleName: 'Reyes' }],
  ['Ma. Luisa de los Santos', { lastName: 'de los Santos', firstName: 'Ma. Luisa' }],
  ['Jose R. Tan III', { lastName: 'Tan', firstName: 'Jose', middleName: 'R.', suffix: 'III' }],
  ['Ana Maria Reyes', { message: expect.stringContaining('which part is the surname') }],
])('the name %s', (written, parts) => expect(readFullName(written)).toEqual(parts));

test('rest days are read as lists and ranges', () => {
  for (const written of ['Sat/Sun', 'SATURDAY AND SUNDAY', 'Sat. - Sun.', 'Sun-Sat', 'weekends'])
    expect(readRestDays(written), written).toEqual(['sat', 'sun']);
  expect(readRestDays('Sat to Mon')).toEqual(['mon', 'sat', 'sun']);
});

test('each problem names its row and column', async () => {
  const { rows, problems } = await read(
    'Staff\nID,Surname,Pag-IBIG #,SSS,Rate\n1,Total,,,\n2,Cruz,1.23E+11,,\n3,Pe\uFFFDa,,341234567,\n,Tan,,,\n4,Uy,,,1,200\n1,Go,,,',
  );
  expect(rows[0]).toEqual({ employeeNo: '1', lastName: 'Total' });
  expect(problems.map(({ row, column, message }) => [row, column, message])).toEqual([
    [4, 'Pag-IBIG #', expect.stringContaining('shortened this number to 1.23E+11')],
    [5, 'Surname', expect.stringContaining('ñ was lost')],
    [5, 'SSS', expect.stringContaining('dropped a leading zero')],
    [6, 'ID', 'This is required.'],
    [7, null, expect.stringContaining('more cells than the header')],
    [8, 'ID', 'Row 3 has this too.'],
  ]);
  await expect(read('ID,Name\n1,"Cruz, Ana\n2,Tan')).rejects.toThrow('Row 2 has a quotation mark');
});

test('HR’s match of a column replaces the guess', async () => {
  const csv = 'ID,Kawani,Status\n1,A-7,Married';
  expect(
    await read(csv, {
      columns: [
        { index: 1, field: 'employeeNo' },
        { index: 2, field: null },
      ],
    }),
  ).toEqual({ rows: [{ employeeNo: 'A-7' }], problems: [] });
});

test.each(Object.entries(FIELDS_OF))('every header of the %s template means its own field', (_kind, fields) => {
  const listed = Object.entries(fields).filter(([, field]) => !field.standsFor);
  expect(
    matchHeaders(
      listed.map(([, field]) => field.label),
      fields,
    ),
  ).toEqual(listed.map(([name]) => name));
});

test.each([
  [
    'loans',
    { kind: 'loan', principal: 600000, startDate: '2026-03-16', endDate: '2026-09-15', openingBalance: 350050 },
  ],
  ['quantities', { date: '2026-06-15', quantity: 1250, amount: 123450 }],
  [
    'totals',
    {
      daysWorked: 9.5,
      daysAbsent: 1,
      paidLeaveDays: 0.5,
      lateMin: 1250,
      ordinaryOvertimeMin: 135,
      ordinaryNightOvertimeMin: 90,
      restDayMin: 960,
      holidayRestDayOvertimeMin: 150,
    },
  ],
  ['earnings', { kind: 'bonus', name: 'Perfect attendance', amount: 123450, startDate: '2026-06-15' }],
  [
    'balances',
    { year: 2026, basic: 10000000, gross: 10000000, taxable: 9150000, 'items.contributions': 850000, tax: 0 },
  ],
  [
    'register',
    {
      basic: 880000,
      timeMissed: 5025,
      overtime: 51000,
      gross: 925975,
      sss: 45000,
      tax: 0,
      deductions: 50000,
      net: 830975,
    },
  ],
])('%s are read under another system’s headers', async (kind, values) => {
  const { rows, problems } = await read(fixture(`${kind}.csv`), {}, kind);
  expect([rows[0], rows.length, problems]).toEqual([
    { employeeNo: '00123', employeeName: 'Peña, María', ...values },
    2,
    [],
  ]);
});

const readLog = async ({ bytes, choices, findings }) =>
  (await readPunches([{ name: 'attlog.dat', bytes }], choices, findings)).taps;

test.each([
  ['as the terminal writes it', (log) => log],
  ['with serials', (log) => log.replace('101\t2026-06-01 07:58:12\t1\t0', '101.0\t46174.332083\t1.0\t0.0')],
  [
    'saved again by Excel',
    (log) =>
      log
        .replace(/ *(\d+)\t(\d+)-0?(\d+)-0?(\d+)/g, '$1\t$3/$4/$2')
        .replaceAll('\t', ',')
        .replaceAll('\n', '\r\n'),
  ],
])('a log %s is read, and its corrupt lines are left out', async (_name, change) => {
  const source = sourceOf(
    `${change(fixture('attlog.dat'))}    9\t1990-00--8 -16:-29:-40\t1\t0\t1\t0\n    9\t2026-02-30 08:00:00\t1\t0\t1\t0\n    9\t2026-06-15 08:0`,
  );
  expect(
    (await readLog(source)).map(({ person, at, pressed }) => [person.terminalNo, new Date(at).toISOString(), pressed]),
  ).toEqual([
    ['101', '2026-05-31T23:58:12.000Z', 'in'],
    ['102', '2026-06-01T00:05:40.000Z', 'in'],
    ['101', '2026-06-01T09:02:03.000Z', 'out'],
    ['102', '2026-06-13T10:30:00.000Z', 'out'],
    ['7', '2026-06-14T16:10:59.000Z', null],
  ]);
  expect(source.findings.leftOut.map(({ row }) => row)).toEqual([6, 7, 8]);
});

test('an empty cell in a log never makes another cell the key that was pressed', async () => {
  const log = [',0,1,0', '1,,1,0', '1,0,,0', '1,1,1,', ',1,,0,,1,,0']
    .map((cells) => `7,2026-06-15 07:58:10,${cells}`)
    .join('\n');
  expect((await readLog(sourceOf(log))).map(({ pressed }) => pressed)).toEqual(['in', null, 'in', 'out', null]);
});
