import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { holidayApi } from '@/shared/api/holidays';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { reportApi } from '@/shared/api/reports';
import { groupBy } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { startServerForFile } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { formsIn } from '@/test/support/form-2316';
import { amountsOf } from '@/test/support/payroll';
import { centavosIn, pagesOf, recordsOf, setUpFiling, tableOf } from '@/test/support/reports';

const MONTHS = Array.from({ length: 12 }, (_, index) => `2026-${String(index + 1).padStart(2, '0')}`);
const PREVIOUS = {
  name: 'Old Employer',
  tin: '009876543',
  items: { taxableBasic: 150_000_00, contributions: 9000_00, exemptBenefits: 12_000_00 },
  tax: 14_000_00,
};

let server, company, people, runs, payslips;

beforeAll(async () => {
  server = await startServerForFile();
  company = await setUpFiling(server, { firstPeriodStart: '2026-01-01' });
  const { hr, hire, run, runSpecial } = company;
  const bank = (payMethod, bankAccount, department = 'Office') => ({ payMethod, bankAccount, department });
  people = {
    joiner: await hire({ lastName: 'Peña', hiredOn: '2026-04-06', rate: 52_345_67, ...bank('bpi', '0012345678') }),
    leaver: await hire({
      lastName: 'Lim',
      separatedOn: '2026-08-20',
      leavingReason: 'resigned',
      rate: 41_000_00,
      ...bank('bdo', '001234567890'),
    }),
    minimum: await hire({
      lastName: 'Manalo',
      rateKind: 'daily',
      rate: 755_00,
      minimumWageEarner: true,
      department: 'Plant',
    }),
    high: await hire({ lastName: 'Ayala', rate: 400_000_01, ...bank('metrobank', '0223456789') }),
    low: await hire({ lastName: 'Bato', rate: 19_000_00, ...bank('security_bank', '0000034567890', 'Plant') }),
    borrower: await hire({ lastName: 'Cruz', ...bank('unionbank', '004567890123', null) }),
    other: await hire({ lastName: 'Diaz', rateKind: 'daily', rate: 1234_56, ...bank('other_bank', '00567890') }),
  };
  const { joiner, leaver, minimum, high, borrower } = people;
  const startDate = '2026-01-01';
  await hr(holidayApi.create, { name: 'Independence Day', date: '2026-06-12', type: 'regular' });
  await joiner.add(openingBalanceApi.set, { year: 2026, previousEmployer: PREVIOUS });
  await minimum.enter('2026-03-03 08:00 in', '2026-03-03 23:00 out');
  await minimum.approve({ type: 'ot', dateFrom: '2026-03-03', timeFrom: '17:00', timeTo: '23:00' });
  await minimum.add(earningApi.create, {
    kind: 'other_comp',
    name: 'Commission',
    amount: 3000_00,
    recurring: false,
    startDate: '2026-05-05',
  });
  await high.add(earningApi.create, {
    kind: 'allowance_nontaxable',
    deMinimis: 'rice',
    name: 'Rice',
    amount: 2000_00,
    recurring: true,
    startDate,
  });
  await high.add(earningApi.create, { kind: 'other_comp', name: 'Car', amount: 10_000_00, recurring: true, startDate });
  await leaver.add(deductionApi.create, {
    name: 'Salary loan',
    principal: 24_000_00,
    startDate,
    endDate: '2026-12-31',
  });
  await borrower.add(deductionApi.create, {
    kind: 'sss_loan',
    name: 'SSS salary loan',
    principal: 22_152_00,
    monthlyAmount: 923_01,
    startDate,
  });
  await borrower.add(deductionApi.create, {
    kind: 'pagibig_loan',
    name: 'Calamity loan',
    principal: 30_000_00,
    monthlyAmount: 1250_00,
    startDate,
  });
  await borrower.add(deductionApi.create, { kind: 'standing', name: 'HMO', monthlyAmount: 850_00, startDate });
  runs = [];
  for (const date of MONTHS.flatMap((month) => [`${month}-01`, `${month}-16`])) {
    if (date === '2026-12-16') runs.push(await runSpecial('thirteenth_month', '2026-12-18'));
    runs.push(await run(date));
  }
  payslips = runs.flat();
});
afterAll(() => server.close());

const sum = (rows, field) => sumOf(rows, (row) => row[field]);
const sumIn = (rows, ...headers) =>
  sumOf(rows, (row) => sumOf(headers, (header) => centavosIn(header in row ? row[header] : NaN)));
const paidAs = (some, code) =>
  sumOf(
    some.flatMap((payslip) => amountsOf(payslip, code)),
    Number,
  );
const ownerOf = ({ employeeId }) => Object.values(people).find(({ id }) => id === employeeId);
const yearOf = ({ id }) => payslips.filter(({ employeeId }) => employeeId === id);
const table = async (report, choice) => tableOf(await company.file(report, choice));
const amountAfter = (label, text) => centavosIn(new RegExp(`${label}[^₱−]*(−?₱[\\d,.]+\\d)`).exec(text)[1]);

/** Each bank's file as pairs of account and centavos, read by the positions that its layout gives. */
const BANK_READERS = {
  bpi: (records) => records.slice(1, -1).map((line) => [line.slice(15, 25), Number(line.slice(25, 37))]),
  bdo: (records) => records.map((line) => line.split('\t')).map(([account, amount]) => [account, centavosIn(amount)]),
  metrobank: (records) => records.map((line) => [line.slice(59, 69), Number(line.slice(69, 84))]),
  security_bank: (records) => records.slice(1).map((line) => [line.slice(5, 18), Number(line.slice(27))]),
  unionbank: (records) =>
    records.map((line) => line.split(';')).map(([, account, , amount]) => [account, centavosIn(amount)]),
  other_bank: (records) =>
    parse(records.slice(1).join('\n')).map(([account, , amount]) => [account, centavosIn(amount)]),
};

test('in every run, payslips, register, journal, and banks with cash and held pay agree', async () => {
  for (const [index, run] of runs.entries()) {
    const [{ payPeriodId }, format] = [run[0], index % 2 ? 'csv' : 'xlsx'];
    const figures = Object.fromEntries(
      run.map((payslip) => [ownerOf(payslip).employeeNo, [payslip.gross, payslip.net]]),
    );

    const pages = await pagesOf(await company.file('payslips', { payPeriodId }));
    expect(
      Object.fromEntries(
        pages.map((page) => [/\bE\d\b/.exec(page)[0], [amountAfter('Gross pay', page), amountAfter('Net pay', page)]]),
      ),
    ).toEqual(figures);

    const { rows, total } = await table('register', { payPeriodId, format });
    expect(
      Object.fromEntries(
        rows.map((row) => [row['Employee no.'], [centavosIn(row['Gross pay']), centavosIn(row['Net pay'])]]),
      ),
    ).toEqual(figures);
    const headers = Object.keys(total);
    const between = (from, to) => sumIn([total], ...headers.slice(headers.indexOf(from) + 1, headers.indexOf(to)));
    expect([between('Daily rate', 'Gross pay'), between('Gross pay', 'Net pay')]).toEqual([
      sum(run, 'gross'),
      sum(run, 'gross') - sum(run, 'net'),
    ]);

    const paid = [];
    for (const { payMethod } of await company.hr(reportApi.payouts, { id: payPeriodId })) {
      const file = await company.file(payMethod, { payPeriodId });
      if (payMethod === 'cash') paid.push([null, centavosIn(/Total ([\d,.]+)/.exec((await pagesOf(file))[0])[1])]);
      else paid.push(...BANK_READERS[payMethod](recordsOf(file)));
    }
    expect(paid.toSorted()).toEqual(
      run
        .filter(({ held }) => !held)
        .map((payslip) => [ownerOf(payslip).bankAccount, payslip.net])
        .sort(),
    );
    expect(
      sum(paid, 1) +
        sumIn(
          rows.filter(({ Status }) => Status === 'On hold'),
          'Net pay',
        ),
    ).toBe(centavosIn(total['Net pay']));

    const journal = (await table('journal', { payPeriodId, format })).rows;
    for (const entry of groupBy(journal, (row) => row.Department).values())
      expect(sumIn(entry, 'Debit')).toBe(sumIn(entry, 'Credit'));
    const balanceOf = (code) =>
      sumOf(
        journal.filter((row) => row['Account code'].startsWith(code)),
        (row) => centavosIn(row.Debit) - centavosIn(row.Credit),
      );
    expect(['6', '2100', '2140'].map(balanceOf)).toEqual([
      sum(run, 'employerCost'),
      -sum(run, 'net'),
      -sum(run, 'tax'),
    ]);
  }
  expect(payslips.filter(({ held }) => held).map(ownerOf)).toEqual([people.leaver]);
});

test('each month’s remittances are what its payslips took, with the employer’s shares', async () => {
  for (const [index, month] of MONTHS.entries()) {
    const [own, choice] = [
      payslips.filter((payslip) => payslip.month === month),
      { month, format: index % 2 ? 'csv' : 'xlsx' },
    ];
    const employer = (fund) => sumOf(own, (payslip) => payslip.employer[fund]);
    const { rows, total } = await table('sss', choice);
    expect([
      sumIn(rows, 'Employee SS', 'Employee MPF'),
      sumIn(rows, 'Employer SS', 'Employer MPF'),
      sumIn(rows, 'EC'),
    ]).toEqual([paidAs(own, 'sss'), employer('sss'), employer('compensation')]);
    expect(centavosIn(total.Total)).toBe(paidAs(own, 'sss') + employer('sss') + employer('compensation'));
    // The top row of SSS Circular 2024-006.
    expect(
      ['Employee SS', 'Employee MPF', 'Employer SS', 'Employer MPF', 'EC', 'Total'].map((header) =>
        Number(rows[0][header]),
      ),
    ).toEqual([1000, 750, 2000, 1500, 30, 5280]);
    for (const fund of ['philhealth', 'pagibig']) {
      const list = await table(fund, choice);
      expect(['Employee share', 'Employer share', 'Total'].map((header) => sumIn(list.rows, header))).toEqual([
        paidAs(own, fund),
        employer(fund),
        paidAs(own, fund) + employer(fund),
      ]);
    }
    for (const loan of ['sss_loan', 'pagibig_loan'])
      expect((await table(loan, choice)).rows.map(({ Amount }) => centavosIn(Amount))).toEqual([paidAs(own, loan)]);
  }
});

test('twelve 1601-Cs, the 2316s and the alphalist agree with the payslips and each other', async () => {
  const returns = [];
  for (const month of MONTHS)
    returns.push(
      Object.fromEntries(
        (await table('bir_1601c', { month, format: 'xlsx' })).rows.map(({ Item, Amount }) => [
          Item,
          centavosIn(Amount),
        ]),
      ),
    );
  const pages = await formsIn(await company.file('bir_2316', { year: 2026 }));
  const dat = await company.file('alphalist', { year: 2026 });
  // Fields are numbered from 1, as BIR's annex numbers them.
  const records = parse(Buffer.from(dat.bytes), { relax_column_count: true }).map((fields) => ['', ...fields]);
  const ofKind = (kind) => records.filter((record) => record[1] === kind);
  const sheet = await table('alphalist', { year: 2026, format: 'xlsx' });
  expect([dat.fileName, recordsOf(dat)[0]]).toEqual([
    '0012345670000123120261604C.DAT',
    'H1604C,001234567,0000,12/31/2026',
  ]);
  expect(records.slice(1).map((record) => `${record[1]} ${record.length - 1}`)).toEqual([
    ...Array(6).fill('D1 49'),
    'C1 36',
    'D2 59',
    'C2 45',
  ]);
  expect(pages).toHaveLength(7);

  const [forms, details] = [{}, {}];
  for (const [who, person] of Object.entries(people)) {
    const form = pages.find(({ entries }) => entries.includes(`${person.lastName}, Ana`)).amounts;
    forms[who] = form;
    const items = (from, to) =>
      sumOf(
        Object.keys(form).filter((item) => parseInt(item) >= from && parseInt(item) <= to),
        (item) => form[item],
      );
    expect([form[19], form['25A'], form[36]], who).toEqual(
      ['gross', 'tax', 'contributions'].map((field) => sum(yearOf(person), field)),
    );
    expect([form[38], form[52], form[19], form[24]], who).toEqual([
      items(29, 37),
      items(39, 51),
      form[38] + form[52],
      form[28],
    ]);

    const detail = (details[who] = records.find((record) => record[7] === person.tin));
    const itemInField =
      detail[1] === 'D1'
        ? {
            23: 22,
            26: 19,
            27: 29,
            28: 34,
            29: 35,
            30: 36,
            32: 38,
            33: 39,
            34: 48,
            36: 52,
            37: 23,
            39: 24,
            40: '25B',
            44: 28,
          }
        : { 29: 19, 34: 30, 35: 31, 36: 32, 38: 34, 40: 36, 42: 38, 45: 52, 48: 24, 53: 28, 59: 29 };
    expect(
      Object.keys(itemInField).map((field) => centavosIn(detail[field])),
      who,
    ).toEqual(Object.values(itemInField).map((item) => form[item]));
    const [before, toNovember, december, refunded, final] = detail.slice(detail[1] === 'D1' ? 40 : 49).map(centavosIn);
    expect(before + toNovember + december - refunded).toBe(final);
    const row = sheet.rows.find(({ TIN }) => TIN === person.tin);
    expect([row['Last name'], centavosIn(row['Present: gross']), centavosIn(row['Tax due'])]).toEqual([
      person.lastName,
      form[19],
      form[24],
    ]);
  }

  const certificates = Object.values(forms);
  const underLimit = forms.low[29];
  expect([14, 16, 17, 18, 19, 20, 36].map((item) => sum(returns, item))).toEqual([
    sum(certificates, 19),
    sumOf([30, 31, 32], (item) => sum(certificates, item)),
    ...[34, 35, 36, 37, '25A'].map((item) => sum(certificates, item)),
  ]);
  expect([15, 22, 23, 24].map((item) => sum(returns, item))).toEqual([
    forms.minimum[29],
    sum(certificates, 52) + underLimit,
    underLimit,
    sum(certificates, 52),
  ]);
  for (const schedule of [1, 2]) {
    const money = ofKind(`D${schedule}`).map((record) =>
      record.filter((field) => /\.\d\d$/.test(field)).map(centavosIn),
    );
    expect(ofKind(`C${schedule}`)[0].slice(6).map(centavosIn)).toEqual(money[0].map((_, field) => sum(money, field)));
  }

  expect([forms.joiner[22], forms.joiner['25B'], forms.high[34], forms.minimum[52], forms.low[52]]).toEqual([
    150_000_00, 14_000_00, 90_000_00, 3000_00, 0,
  ]);
  expect(
    Math.min(forms.minimum[30], forms.minimum[31], forms.minimum[32], forms.high[48], centavosIn(details.leaver[43])),
  ).toBeGreaterThan(0);
  expect(
    ['joiner', 'leaver', 'high'].map((who) => [9, 24, 25, 47, 48].map((field) => details[who][field]).join()),
  ).toEqual(['PENA,04/06/2026,12/31/2026,NA,N', 'LIM,01/01/2026,08/20/2026,T,N', 'AYALA,01/01/2026,12/31/2026,NA,Y']);
  expect(details.minimum.slice(30, 34)).toEqual(['755.00', '16421.25', '197055.00', '261']);
});

test('the 13th-month report, loan ledger and leaver’s papers agree with the payslips', async () => {
  const thirteenth = await table('thirteenth_month', { year: 2026 });
  expect(['One twelfth', 'Paid', 'Still due'].map((header) => sumIn(thirteenth.rows, header))).toEqual([
    paidAs(payslips, 'thirteenth_month'),
    paidAs(payslips, 'thirteenth_month'),
    0,
  ]);

  const ledger = await table('loan_ledger', { year: 2026 });
  expect(centavosIn(ledger.total.Paid)).toBe(
    sumOf(['loan', 'sss_loan', 'pagibig_loan'], (code) => paidAs(payslips, code)),
  );
  expect(Object.fromEntries(ledger.rows.map((row) => [row.Loan, row.Balance]))).toEqual({
    'Salary loan': 0,
    'SSS salary loan': 11_075.88,
    'Calamity loan': 15_000,
  });
  expect((await table('loan_ledger', { year: 2027 })).rows.map((row) => `${row.Entry} ${row.Owed}`)).toEqual([
    'Brought forward 11075.88',
    'Brought forward 15000',
  ]);

  const textOf = async (report) =>
    (await pagesOf(await company.file(report, { employeeId: people.leaver.id }))).join(' ').replace(/\s+/g, ' ');
  expect(amountAfter('I have received', await textOf('final_pay'))).toBe(yearOf(people.leaver).at(-1).net);
  await people.leaver.change({ position: 'Buyer' });
  expect(await textOf('certificate')).toContain(
    'Ana Lim was employed by Peña Trading, Inc. from 1 January 2020 to 20 August 2026, and last held the position of Buyer',
  );
});

test('each deadline shows the total of its file', async () => {
  server.clock.set(manila('2027-01-08 09:00'));
  const { filings } = await company.hr(reportApi.due, {});
  expect(filings).toHaveLength(9);
  for (const { report, month, year, amount, partial } of filings) {
    const { totals } = await company.preview(report, { month, year });
    expect([amount, partial], report).toEqual([totals.at(report === 'thirteenth_month' ? 0 : -1).amount, false]);
  }
});
