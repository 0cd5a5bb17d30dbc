import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { importFile } from '@/dev/company/files';
import { auditApi } from '@/shared/api/audit';
import { employeeApi, rateApi } from '@/shared/api/employees';
import { importApi } from '@/shared/api/imports';
import { officeApi } from '@/shared/api/offices';
import { payrollApi } from '@/shared/api/payroll';
import { shiftApi } from '@/shared/api/shifts';
import { workforceApi } from '@/shared/api/workforce';
import { refusalOf, serverForTests } from '@/test/support/api';
import { formsIn } from '@/test/support/form-2316';
import { problemsOf } from '@/test/support/imports';
import { amountsOf } from '@/test/support/payroll';
import { pagesOf, setUpFiling, tableOf } from '@/test/support/reports';

const server = serverForTests();

/** People on four-hour mornings in Metro Manila, where the minimum is ₱695, who are paid as fully present. */
async function setUp() {
  const company = await setUpFiling(server);
  const { hr, office, payGroup } = company;
  await hr(officeApi.update, { ...office, wageRegion: 'NCR' });
  const mornings = await hr(shiftApi.create, { name: 'Mornings', start: '08:00', end: '12:00', breakMin: 0 });
  return {
    ...company,
    choices: { officeId: office.id, shiftId: mornings.id, payGroupId: payGroup.id },
    hire: (rateKind, rate, fields = {}) => company.hire({ shiftId: mornings.id, rateKind, rate, ...fields }),
    async rateOf(search) {
      const [{ rateKind, rate }] = (await hr(employeeApi.list, { search })).rows;
      return [rateKind, rate];
    },
  };
}

test('an hourly rate is printed as one on the payslip and the register, and as a full day on BIR 2316', async () => {
  const { hire, draft, post, file } = await setUp();
  const { id: employeeId } = await hire('hourly', 86_88, { minimumWageEarner: true });
  await hire('daily', 400_00);
  const payPeriodId = await draft('2026-06-01');
  const [payslip] = await post(payPeriodId);
  expect(amountsOf(payslip, 'basic')).toEqual([11 * 4 * 86_88]);

  expect((await pagesOf(await file('payslips', { payPeriodId, employeeId }))).join()).toContain('₱86.88 an hour');
  const { rows } = await tableOf(await file('register', { payPeriodId, format: 'csv' }));
  expect(rows.map((row) => [row['Daily rate'], row['Hourly rate']])).toEqual([
    ['347.52', '86.88'],
    ['400.00', ''],
  ]);
  expect((await formsIn(await file('bir_2316', { year: 2026, employeeId })))[0].amounts[9]).toBe(695_04);
});

test('the minimum wage is compared with eight hours at a part-timer’s rate', async () => {
  const { hr, hire, draft } = await setUp();
  await hire('hourly', 87_00);
  await hire('daily', 350_00);
  await hire('hourly', 80_00);
  await hire('daily', 300_00);
  const { rows } = await hr(payrollApi.problems, { id: await draft('2026-06-01'), kind: 'below_minimum' });
  expect(rows.map(({ problems }) => problems[0].detail)).toEqual([
    expect.stringContaining('₱640.00 for 8 hours, against ₱695.00'),
    expect.stringContaining('₱600.00 for 8 hours, against ₱695.00'),
  ]);
});

test('a raise in bulk keeps a rate hourly, and the log names a change of kind', async () => {
  const { hr, hire, rateOf } = await setUp();
  const { id, employeeNo } = await hire('daily', 400_00);
  await hr(rateApi.set, { id, kind: 'hourly', amount: 100_00, from: '2026-07-01' });
  expect(JSON.stringify((await hr(auditApi.list, { employeeId: id })).rows[0])).toContain('Hourly-paid');
  await hr(workforceApi.change, { people: { only: [id], count: 1 }, raisePercent: 4.5 });
  expect(await rateOf(employeeNo)).toEqual(['hourly', 104_50]);
});

test('a stored rate of an unknown kind stops payroll by name', async () => {
  const { hire, draft } = await setUp();
  const { name } = await hire('daily', 400_00);
  await server.context.db.execute(sql`update employee_rates set kind = 'weekly'`);
  expect(await refusalOf(draft('2026-06-01'))).toMatchObject({
    message: expect.stringContaining(`${name} has a rate of the kind “weekly”`),
  });
});

test('the masterlist takes hourly rates as people write them, and its export changes nothing', async () => {
  const { hr, choices, rateOf } = await setUp();
  const written = [
    ['Hourly Rate', '104.50', ['hourly', 104_50]],
    ['Rate/Hr', '₱104.5', ['hourly', 104_50]],
    ['Rate (per hour)', '86.875', ['hourly', 86_88]],
    ['Rate,Pay type', '104.50,per hr.', ['hourly', 104_50]],
    ['Daily rate,Hourly rate', '695,86.875', ['daily', 695_00]],
    ['Daily rate,Hourly rate,Rate is', '400,100,HOURLY', ['hourly', 100_00]],
  ];
  for (const [index, [headers, cells, rate]] of written.entries()) {
    const sheet = `Emp No,Last name,First name,Date hired,${headers}\nH${index},Uy,Ben,2026-01-05,${cells}`;
    await importFile(hr, 'employees', sheet, choices);
    expect(await rateOf(`H${index}`), String(headers)).toEqual(rate);
  }
  await importFile(hr, 'employees', 'Emp No,Daily rate,Hourly rate\nH0,440,110');
  expect(await rateOf('H0')).toEqual(['hourly', 110_00]);

  const { bytes } = await hr(importApi.exportMasterlist, { format: 'csv' });
  expect(await importFile(hr, 'employees', Buffer.from(bytes))).toMatchObject({ Unchanged: written.length + 1 });
});

test('a rate that looks like another kind is refused, unless it is near the person’s own', async () => {
  const { hr, hire } = await setUp();
  await hire('hourly', 100_00);
  await hire('daily', 800_00);
  await hire('hourly', 500_00);
  expect(await problemsOf(hr, 'employees', 'Employee number,Rate\nE1,800\nE2,100\nE3,520')).toEqual([
    expect.stringContaining('2 Rate: ₱800.00 doesn’t look like an hourly rate'),
    expect.stringContaining('3 Rate: ₱100.00 doesn’t look like a daily rate'),
  ]);
});
