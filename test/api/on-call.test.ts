import { expect, test } from 'vitest';
import { attendanceApi } from '@/shared/api/attendance';
import { holidayApi } from '@/shared/api/holidays';
import { punchApi } from '@/shared/api/punches';
import { rosterApi } from '@/shared/api/roster';
import { suspensionApi } from '@/shared/api/suspensions';
import { sumOf } from '@/shared/money';
import { serverForTests } from '@/test/support/api';
import { setUpEmployments } from '@/test/support/employments';
import { amountsOf } from '@/test/support/payroll';
import { faultsOfPayslips } from '@/test/support/payslip-faults';

const server = serverForTests();

async function hireReliever({ hire }) {
  const reliever = await hire({ restDays: ['sun'] });
  await reliever.setTerm('onCall', '2026-01-01', true);
  return reliever;
}

test('a weekly reliever who works one ₱800 day is never absent, and pays PhilHealth on its floor', async () => {
  const company = await setUpEmployments(server, { frequency: 'weekly' });
  await (await hireReliever(company)).work('2026-06-23');
  const payslips = [];
  for (const date of ['2026-06-01', '2026-06-08', '2026-06-15', '2026-06-22'])
    payslips.push(...(await company.run(date)));

  expect(sumOf(payslips, ({ net }) => net)).toBe(292_00);
  expect(amountsOf(payslips[3], 'philhealth')).toEqual([250_00]);
  expect(payslips.flatMap(({ days }) => days.flatMap(({ exceptions }) => exceptions))).toEqual([]);
  expect(payslips.flatMap(({ lines }) => lines.flatMap(({ unpaidTime }) => unpaidTime ?? []))).toEqual([]);
  expect(payslips.flatMap(({ problemKinds }) => problemKinds)).not.toContain('always_absent');
  expect(await faultsOfPayslips(server.context.db)).toEqual([]);
});

test('PhilHealth counts the month’s basic pay above its floor', async () => {
  const company = await setUpEmployments(server);
  await (await hireReliever(company)).work('2026-06-01', '2026-06-17');
  await company.run('2026-06-01');
  const [{ carry }] = await company.run('2026-06-16');
  expect(carry.month).toMatchObject({ basicPay: 12_000_00, employee: { philhealth: 300_00 } });
});

test('a holiday is owed after recent work, and a paid suspension only to someone who was called', async () => {
  const company = await setUpEmployments(server);
  const { hr, run } = company;
  await hr(holidayApi.create, { date: '2026-06-17', name: 'Holiday', type: 'regular' });
  await hr(suspensionApi.create, { dateFrom: '2026-06-18', dateTo: '2026-06-18', paid: true, reason: 'Storm' });
  await (await hireReliever(company)).work('2026-06-03');
  await (await hireReliever(company)).work('2026-06-02');
  await run('2026-06-01');
  expect((await run('2026-06-16')).map(({ gross }) => gross)).toEqual([800_00, 0]);
});

test('a 13th-month run projects no days for someone on call', async () => {
  const company = await setUpEmployments(server, {}, '2026-06-16 09:00');
  await (await hireReliever(company)).work('2026-06-01', '2026-06-03');
  await company.run('2026-06-01');
  expect(await company.runSpecial('thirteenth_month', '2026-06-16')).toMatchObject([{ gross: 200_00 }]);
});

test('someone on call is expected, and reminded, only on a rostered day', async () => {
  const company = await setUpEmployments(server, {}, '2026-06-03 10:00');
  const { hr, shift } = company;
  const reliever = await hireReliever(company);
  async function standing() {
    const { days } = await reliever.call(punchApi.timeClock, {});
    const { rows } = await hr(attendanceApi.now, {});
    return [rows[0].presence, days.filter(({ arrival }) => arrival).map(({ date }) => date)];
  }
  expect(await standing()).toEqual(['on_call', []]);
  await hr(rosterApi.set, { entries: [{ employeeId: reliever.id, date: '2026-06-03', shiftId: shift.id }] });
  expect(await standing()).toEqual(['not_in', ['2026-06-03']]);
});
