import { stringify } from 'csv-stringify/sync';
import { expect, test } from 'vitest';
import { untidyMasterlist } from '@/dev/company/untidy-masterlist';
import { seededRandom } from '@/dev/random';
import { readMasterlist, readRegister, readSheet } from '@/server/features/imports/read';
import { Findings } from '@/server/rules/imports/findings';
import { FIELDS_OF } from '@/server/rules/imports/kinds';
import { openSheet } from '@/server/rules/imports/sheet-reader';
import { openTable } from '@/server/rules/imports/table';
import { importChoices } from '@/shared/api/imports';
import { hoursMeant } from '@/shared/written-hours';

async function read(reader, lines, choices = {}) {
  const findings = new Findings();
  const sheet = await reader({ bytes: Buffer.from(lines.join('\n')), choices: importChoices.parse(choices), findings });
  return { ...sheet, values: sheet.rows.map(({ values }) => values), problems: findings.problems };
}

test('a register is read by its sums: the last net, an earlier gross, a refund and a mislabelled share', async () => {
  const header = [
    'NAME,GROSS,OT,TOTAL GROSS,SSS,,,EMPLR HDMF,EMPLR SHARE,LOAN,ADD BACK LOAN,TOTAL NET,ALLOWANCE,,NET',
    ',,,,Employee,Share,Total,,,,,,Daily,Meal,',
  ];
  const figures = '9000,500.50,9500.50,450.025,900,1350.025,200,200,900,300,8250.475,1000,400,9650.475';
  const block = (name) => [
    `${name} FOODS INC.`,
    ...header,
    `"${name}, ANA",${figures}`,
    `TOTAL,${figures}`,
    ',,,,450,900',
  ];
  const { values, problems, layout } = await read(readRegister, [...block('GO'), ...block('UY')]);
  const amounts = {
    basic: 9000_00,
    overtime: 500_50,
    gross: 9500_50,
    sss: 450_03,
    pagibig: 200_00,
    deductions: 600_00,
    allowances: 1400_00,
    net: 9650_48,
  };
  expect([values, problems]).toEqual([
    ['GO, ANA', 'UY, ANA'].map((employeeName) => ({ employeeName, ...amounts })),
    [],
  ]);
  expect(layout.notes).toEqual([expect.stringContaining('in every row')]);
});

test.each([
  [
    'columns that no word explains',
    'Basic,Pabuya,Gross,Paluwagan,Damayan,Tinda,Net',
    '9000,130,9130,510,70,23,8527',
    { otherPay: 130_00, deductions: 603_00 },
  ],
  [
    'negative deductions',
    'Basic,SSS,Tax,Vale,Loan refund,Net',
    '9000,-450,-35,-600,100,8015',
    { sss: 450_00, tax: 35_00, deductions: 500_00 },
  ],
  [
    'points between initials',
    'Basic,N.S.D.,S.S.S.,H.D.M.F.,C.A.,Net',
    '9000,50,450,100,500,8000',
    { night: 50_00, sss: 450_00, pagibig: 100_00, deductions: 500_00 },
  ],
  [
    'headers in Filipino',
    'Araw,Arawan,Sahod,OT,Kabuuang Sahod,SSS,Bale,Kabuuang Kaltas,Netong Sahod',
    '12,700,8400,200,8600,450,500,950,7650',
    { basic: 8400_00, gross: 8600_00, deductions: 500_00, net: 7650_00 },
  ],
  [
    'totals that only their places tell apart',
    'Rate,Days,Amount,OT,Total,SSS,CA,Total salary',
    '700,12,8400,200,8600,450,500,7650',
    { basic: 8400_00, gross: 8600_00, net: 7650_00 },
  ],
  ['a share beside its parts', 'Gross,SSS EE MC,SSS EE MPF,SSS EE,Net', '30000,1000,500,1500,28500', { sss: 1500_00 }],
  [
    'a net that is then split',
    'Basic,SSS,Net pay,Net pay ATM,Net pay cash',
    '9000,450,8550,8000,550',
    { net: 8550_00 },
  ],
  [
    '“OT” for every premium',
    'Basic,Reg OT,Night diff OT,Lgl Hol OT,Net',
    '9000,250,80,800,10130',
    { overtime: 250_00, night: 80_00, holiday: 800_00 },
  ],
])('a register with %s', async (_name, headers, figures, amounts) => {
  expect((await read(readRegister, [`ID,${headers}`, `1,${figures}`])).values).toMatchObject([amounts]);
});

test('a register that doesn’t add up keeps its headers’ meaning, and says so', async () => {
  const { values, layout } = await read(readRegister, ['ID,Basic,SSS,Net pay', '1,9000,450,8000']);
  expect([values, layout.notes]).toMatchObject([
    [{ sss: 450_00 }],
    [expect.stringContaining('Row 2 comes to ₱550.00 more')],
  ]);
});

test.each([
  ['Rate', '746/day', 'daily', 746_00],
  ['Daily rate', '"P18,000 per month"', 'monthly', 18_000_00],
  ['Daily rate,Monthly rate', '695,18070', 'daily', 695_00],
  ['Daily rate,Monthly rate', '690.096,18000', 'monthly', 18_000_00],
  ['Daily rate,Monthly rate', '1000,26000', undefined, undefined],
  ['Basic salary,Semi-monthly rate', '25200,12600', 'monthly', 25_200_00],
  ['Basic,Hourly rate', '800,100', 'daily', 800_00],
])('under %s, %s is %s', async (headers, cells, rateKind, rate) => {
  const { values, problems } = await read(readMasterlist, [`ID,${headers}`, `1,${cells}`]);
  expect([values[0].rateKind, values[0].rate, problems]).toEqual([rateKind, rate, []]);
});

test('a total of deductions is not taken for a missing net pay', async () => {
  const { problems } = await read(readRegister, ['ID,Basic,SSS,CA,Total', '1,9000,450,500,950']);
  expect(problems).toMatchObject([{ column: 'Net pay' }]);
});

test.each([
  ['Apelyido,Pangalan,Gitnang Pangalan,Petsa ng Pagpasok,Arawang Sahod', 'Lim,Ana,Wala,Marso 4 2020,695'],
  ['lname,fname,mname,date_joined,date_resigned,daily_rate', 'Lim,Ana,NULL,2020-03-04 00:00:00,0000-00-00,695.0000'],
  ['Name,Date hired (dd/mm/yyyy),Old daily rate,New daily rate', '"Lim, Ana",04/03/2020,645,695'],
])('a masterlist headed %s', async (...lines) => {
  const { values, problems } = await read(readMasterlist, lines);
  const ana = { lastName: 'Lim', firstName: 'Ana', hiredOn: '2020-03-04', rateKind: 'daily', rate: 695_00 };
  expect([values, problems]).toEqual([[ana], []]);
});

test('names with no comma ask once where the surname is', async () => {
  const namesWith = async (surname, ...names) => {
    const { values, problems } = await read(
      readMasterlist,
      ['ID,Name', ...names.map((name, index) => `E${index},${name}`)],
      { answers: { surname } },
    );
    return [...values.map(({ lastName, firstName }) => `${lastName}, ${firstName}`), problems.length];
  };
  expect(await namesWith('none', 'Ana Marie Reyes', 'Jose Lim Tan')).toEqual([1]);
  expect(await namesWith('last', 'Ana Marie Reyes')).toEqual(['Reyes, Ana Marie', 0]);
  expect(await namesWith('first', 'DE LA CRUZ JUAN P.', 'TAN JOSE')).toEqual(['DE LA CRUZ, JUAN', 'TAN, JOSE', 0]);
});

test('each company’s block is read under its own header, and names a pay group', async () => {
  const lines = [
    'GO FOODS INC.',
    'ID,Name,Position,Department',
    '1,Ana Go,Cook,Kitchen',
    'UY HOMES CORP.',
    'Name,ID,Department,Position,Daily rate',
    'Ben Uy,2,Site,Mason,700',
  ];
  expect((await read(readMasterlist, lines, { attended: true })).values).toMatchObject([
    { employeeNo: '1', position: 'Cook', payGroupId: 'GO FOODS INC.' },
    { employeeNo: '2', position: 'Mason', department: 'Site', rate: 700_00, payGroupId: 'UY HOMES CORP.' },
  ]);
});

test('a record that repeats a word of the header is still a record', async () => {
  const earnings = (source) => readSheet(source, FIELDS_OF.earnings);
  const { values } = await read(earnings, ['ID,Kind,Particulars,Bonus', 'E1,Bonus,Bonus,500']);
  expect(values).toMatchObject([{ employeeNo: 'E1', amount: 500_00 }]);
});

test('a name that is merged over two rows is for both, and an amount only for the first', () => {
  const rows = [
    ['Name', 'Amount', 'Particulars'],
    ['Ana Go', 500, 'Prize'],
    [null, null, 'Bonus'],
    [null, 70, 'Fare'],
  ];
  const merges = [3, 2].map((bottom, column) => ({ top: 1, bottom, left: column, right: column }));
  const table = openTable([{ name: 'One', rows, merges, hidden: false }], FIELDS_OF.earnings, null);
  const reading = { choices: importChoices.parse({}), findings: new Findings() };
  const sheet = openSheet({ ...table, lines: [...table.lines()] }, FIELDS_OF.earnings, reading);
  expect([...sheet.rows()].map((row) => row && [row.values.employeeName, row.values.amount])).toEqual([
    ['Ana Go', 500_00],
    undefined,
    ['Ana Go', 70_00],
  ]);
});

test('a shift’s hours are read as lists write them', () => {
  const inWords = (written) => hoursMeant(written).map(({ start, end }) => `${start}-${end}`);
  for (const written of ['8AM-5PM', '8:00 a.m. to 5:00 p.m.', '0800H-1700H', '08:00 - 17:00'])
    expect(inWords(written), written).toEqual(['08:00-17:00']);
  expect([inWords('10-6'), inWords('3PM-12MN'), inWords('Flexi')]).toEqual([
    ['10:00-18:00', '22:00-06:00'],
    ['15:00-00:00'],
    [],
  ]);
});

test('no jumble of a list’s own cells makes a reader throw, or read a fraction of a centavo', async () => {
  const { between } = seededRandom(21);
  const pick = (items) => items[between(0, items.length - 1)];
  const odd = [
    '',
    '',
    '',
    '0',
    '-5',
    '(1.005)',
    '1e308',
    ',',
    'Jr.',
    'de la',
    '__proto__',
    'constructor',
    'TOTAL',
    '9'.repeat(400),
    'a '.repeat(900),
    '_'.repeat(900),
  ];
  const cells = [...untidyMasterlist().slice(0, 12).flat(), ...odd, ...odd];
  for (let round = 0; round < 280; round++) {
    const [kind, fields] = pick(Object.entries(FIELDS_OF));
    const labels = Object.values(fields).map(({ label }) => label);
    const header = [
      pick(['ID', 'Name']),
      ...Object.values(fields)
        .filter((field) => field.required && !field.namesPerson)
        .map(({ label }) => label),
      ...Array.from({ length: between(0, 9) }, () => pick(labels)),
    ];
    const rowOf = () =>
      pick([
        header,
        header.toReversed(),
        header.map(() => pick(cells)),
        header.map(() => pick(odd)),
        header.map(() => between(0, 3) * 100),
        [pick(cells)],
      ]);
    const reader =
      { employees: readMasterlist, register: readRegister }[kind] ?? ((source) => readSheet(source, fields));
    const { values } = await read(reader, [stringify([rowOf(), header, ...Array.from({ length: 8 }, rowOf)])], {
      attended: true,
    });
    const amounts = values.flatMap((row) =>
      Object.entries(row).filter(([name, value]) => fields[name]?.kind === 'amount' && !Array.isArray(value)),
    );
    expect(amounts.filter(([, value]) => !Number.isInteger(value))).toEqual([]);
  }
});
