import { expect, test } from 'vitest';
import { uploadFile } from '@/dev/company/files';
import { earningApi } from '@/shared/api/earnings';
import { separationApi } from '@/shared/api/employees';
import { employmentApi } from '@/shared/api/employments';
import { parallelRunApi } from '@/shared/api/imports';
import { officeApi } from '@/shared/api/offices';
import { payslipApi } from '@/shared/api/payslips';
import { reportApi } from '@/shared/api/reports';
import { sumOf } from '@/shared/money';
import { serverForTests } from '@/test/support/api';
import { formsIn } from '@/test/support/form-2316';
import { centavosIn, pagesOf, recordsOf, setUpFiling, tableOf, textOf } from '@/test/support/reports';

const server = serverForTests();

async function openIn(firstPeriodStart, group = {}) {
  const company = await setUpFiling(server, { firstPeriodStart, ...group });
  await company.hr(officeApi.update, { ...company.office, wageRegion: 'NCR' });
  const rowsOf = async (report, choice) =>
    (await tableOf(await company.file(report, { format: 'xlsx', ...choice }))).rows;
  return { ...company, rowsOf };
}

test('a rehire in January changes none of last year’s forms, and each employment has its own final pay', async () => {
  const { hr, hire, run, file, office } = await openIn('2026-12-01');
  const { id } = await hire({
    position: 'Clerk',
    department: 'Sales',
    separatedOn: '2026-12-22',
    leavingReason: 'retired',
  });
  await run('2026-12-01');
  const [firstFinal] = await run('2026-12-16');
  async function formsOf2026() {
    const choice = { year: 2026, month: '2026-12', payPeriodId: firstFinal.payPeriodId };
    const lists = ['sss', 'philhealth', 'pagibig', 'bir_1601c', 'thirteenth_month', 'register', 'journal'];
    return Promise.all([
      file('alphalist', choice),
      ...lists.map((report) => file(report, { ...choice, format: 'csv' })),
      ...['bir_2316', 'payslips'].map((report) => file(report, choice).then(textOf)),
      file('final_pay', { employeeId: id, employmentId: firstFinal.employmentId }).then(textOf),
    ]);
  }
  const cebu = await hr(officeApi.create, { ...office, name: 'Cebu', wageRegion: 'VII' });
  const before = await formsOf2026();
  expect(recordsOf(before[0])[1]).toContain('01/01/2026,12/22/2026');

  await hr(employmentApi.rehire, {
    id,
    hiredOn: '2027-01-06',
    rate: 40_000_00,
    position: 'Adviser',
    department: 'Finance',
    employmentStatus: 'contractual',
    officeIds: [cebu.id],
  });
  await run('2027-01-01');
  expect(await formsOf2026()).toEqual(before);

  await hr(separationApi.set, { id, separatedOn: '2027-01-29', leavingReason: 'resigned' });
  await run('2027-01-16');
  expect(await formsOf2026()).toEqual(before);
  expect(await textOf(await file('final_pay', { employeeId: id }))).toMatch(/Adviser.*6.*29 Jan 2027/);
  expect(await textOf(await file('certificate', { employeeId: id }))).toContain(
    'from 1 January 2020 to 22 December 2026 and from 6 January 2027 to 29 January 2027, and last held the position of Adviser',
  );
});

test('a leaver’s overtime that is paid a month later is on her last month’s agency lists', async () => {
  const { hire, run, rowsOf } = await openIn('2026-10-01');
  await hire({ lastName: 'Stays' });
  const ana = await hire({
    lastName: 'Left',
    rateKind: 'daily',
    rate: 1200_00,
    punchExempt: false,
    separatedOn: '2026-10-30',
  });
  await ana.work('2026-10-01', '2026-10-29');
  await ana.enter('2026-10-30 08:00 in', '2026-10-30 20:00 out');
  await run('2026-10-01');
  await run('2026-10-16');
  await ana.approve({ type: 'ot', dateFrom: '2026-10-30', timeFrom: '17:00', timeTo: '20:00' });
  await run('2026-11-01');
  await run('2026-11-16');

  expect((await rowsOf('sss', { month: '2026-10' }))[0]).toMatchObject({
    'Month’s pay': 22 * 1200 + 562.5,
    'Salary credit': 27_000,
    Total: 27_000 * 0.15 + 30,
    Remarks: 'Left 30 Oct 2026',
  });
  for (const fund of ['sss', 'philhealth', 'pagibig']) expect(await rowsOf(fund, { month: '2026-11' })).toHaveLength(1);
  expect((await rowsOf('bir_1601c', { month: '2026-11' }))[0].Amount).toBe(30_562.5);
});

test('someone who left in December and is paid in January has a form for the days up to that payday', async () => {
  const { hire, run, file } = await openIn('2026-12-01', { cutoffRules: { payLagDays: 5 } });
  await hire({ separatedOn: '2026-12-22' });
  await run('2026-12-01');
  await run('2026-12-16');
  expect(recordsOf(await file('alphalist', { year: 2027 }))[1]).toContain('01/01/2027,01/05/2027');
  expect((await formsIn(await file('bir_2316', { year: 2027 })))[0].entries).toMatch(
    /202701010105.*Employed from 1 January 2020 to 22 December 2026\./,
  );
});

test('a minimum-wage earner who is raised keeps the exemption of the days before, on every form', async () => {
  const { hire, run, file, rowsOf } = await openIn('2026-10-01');
  const ana = await hire({ rateKind: 'daily', rate: 755_00 });
  await ana.change({ rate: 2000_00, effectiveFrom: '2026-10-26' });
  const [whole] = await run('2026-10-01');
  const [split] = await run('2026-10-16');
  const exempt = 17 * 755_00 - whole.contributions;
  const taxable = 5 * 2000_00 - split.contributions;

  const monthly = await rowsOf('bir_1601c', { month: '2026-10' });
  const item = (number) => centavosIn(monthly.find((row) => row.Item === number).Amount);
  expect([item('15'), item('22'), item('23')]).toEqual([exempt, taxable, taxable]);

  await ana.add(earningApi.create, {
    kind: 'other_comp',
    name: 'Commission',
    amount: 300_000_00,
    startDate: '2026-11-03',
    recurring: false,
  });
  const [later] = await run('2026-11-01');
  const [row] = await rowsOf('alphalist', { year: 2026 });
  expect(row.Schedule).toBe('1');
  expect([row['Present: exempt basic'], row['Present: total taxable']].map(centavosIn)).toEqual([
    exempt,
    taxable + later.taxable,
  ]);
  expect(await formsIn(await file('bir_2316', { year: 2026 }))).toMatchObject([
    { amounts: { 9: 755_00 }, entries: expect.stringContaining('earlier in the year') },
  ]);
});

test('two payslips of one person in a run are two in the register, and one in what is paid and filed', async () => {
  const { hr, hire, run, file, preview, rowsOf } = await openIn('2026-10-01');
  const { id } = await hire({ separatedOn: '2026-10-05', payMethod: 'bpi', bankAccount: '1234567890' });
  await hr(employmentApi.rehire, { id, hiredOn: '2026-10-12' });
  const both = await run('2026-10-01');
  const all = [...both, ...(await run('2026-10-16'))];
  const { payPeriodId } = both[0];
  const net = sumOf(both, (payslip) => payslip.net);
  await hr(payslipApi.hold, { id: both.find(({ held }) => held).id, held: false });

  expect((await rowsOf('register', { payPeriodId })).map((row) => row.Kind)).toEqual(['Final pay', 'Regular']);
  expect(await pagesOf(await file('payslips', { payPeriodId }))).toHaveLength(2);
  expect(await hr(reportApi.payouts, { id: payPeriodId })).toEqual([
    { payMethod: 'bpi', people: 1, amount: net, inNoFile: 1, paidOutside: 0 },
  ]);
  expect(await preview('bpi', { payPeriodId })).toMatchObject({ people: 1, payout: { batches: [{ people: 1 }] } });
  const credits = recordsOf(await file('bpi', { payPeriodId })).slice(1, -1);
  expect(credits).toEqual([expect.stringContaining(`1234567890${String(net).padStart(12, '0')}`)]);
  const journal = await rowsOf('journal', { payPeriodId });
  expect(centavosIn(journal.find((row) => row.Account === 'Net pay payable').Credit)).toBe(net);

  const oldRegister = await uploadFile(hr, 'register', `Employee No,Net Pay\nE1,${net / 100}`);
  const compared = await hr(parallelRunApi.people, {
    id: oldRegister,
    verdict: 'same',
    choices: JSON.stringify({ payPeriodId }),
  });
  expect(compared.rows.map(({ verdict }) => verdict)).toEqual(['same']);

  const gross = sumOf(all, (payslip) => payslip.gross);
  expect(await rowsOf('philhealth', { month: '2026-10' })).toMatchObject([
    { Total: 1500, Remarks: 'Left 5 Oct 2026; Hired 12 Oct 2026' },
  ]);
  expect(await rowsOf('pagibig', { month: '2026-10' })).toMatchObject([{ Total: 400 }]);
  expect(await preview('bir_1601c', { month: '2026-10' })).toMatchObject({
    people: 1,
    totals: [{ amount: gross }, {}],
  });
  expect((await rowsOf('alphalist', { year: 2026 })).map((row) => centavosIn(row['Present: gross']))).toEqual([gross]);
  expect(await pagesOf(await file('bir_2316', { year: 2026 }))).toHaveLength(1);
  expect(await rowsOf('thirteenth_month', { year: 2026 })).toHaveLength(1);
});
