import { afterEach, expect, test } from 'vitest';
import { checkPayslips } from '@/server/cli/verify/payslips';
import { dashboardApi } from '@/shared/api/dashboard';
import { deductionApi } from '@/shared/api/deductions';
import { employerApi } from '@/shared/api/employers';
import { employmentApi } from '@/shared/api/employments';
import { holidayApi } from '@/shared/api/holidays';
import { leaveTypeApi } from '@/shared/api/leave';
import { payGroupApi } from '@/shared/api/pay-groups';
import { requestApi } from '@/shared/api/requests';
import { maternityApi, sssBenefitApi } from '@/shared/api/sss-benefits';
import { sumOf } from '@/shared/money';
import { wordLines } from '@/shared/pay-wording/lines';
import { refusalOf, serverForTests } from '@/test/support/api';
import { amountsOf, LOAN } from '@/test/support/payroll';
import { faultsOfPayslips } from '@/test/support/payslip-faults';
import { centavosIn, setUpFiling, tableOf } from '@/test/support/reports';

const server = serverForTests();

afterEach(async () => {
  expect(await faultsOfPayslips(server.context.db)).toEqual([]);
  expect((await checkPayslips(server.context.db)).faults).toEqual([]);
});

async function withLeave(kind, fields = {}) {
  const company = await setUpFiling(server);
  const { hr } = company;
  const ana = await company.hire(fields);
  const type = await hr(leaveTypeApi.create, { name: 'Leave', kind });
  const read = ({ id }, chosen = {}) => hr(sssBenefitApi.get, { requestId: id, ...chosen });
  return {
    ...company,
    ana,
    read,
    pay: async (date) => (await company.run(date))[0],
    take: (dateFrom, dateTo, { id } = type) => ana.approve({ type: 'leave', leaveTypeId: id, dateFrom, dateTo }),
    cancel: ({ id }) => hr(requestApi.decideAsAdmin, { id, action: 'cancel', remark: 'The dates changed' }),
    confirm: ({ id, dateFrom }, days, sssBenefit = null) =>
      hr(sssBenefitApi.confirm, { requestId: id, eventOn: dateFrom, days, sssBenefit }),
    async fillIn(leave, credit) {
      const { monthsNeeded } = (await read(leave)).computation;
      await ana.add(sssBenefitApi.setCredits, { credits: monthsNeeded.map((month) => ({ month, credit })) });
    },
    async dueFromSss({ payPeriodId }) {
      const { rows } = await tableOf(await company.file('journal', { payPeriodId, format: 'csv' }));
      const own = rows.filter(({ Account }) => Account.includes('due from SSS'));
      return sumOf(own, ({ Debit, Credit }) => centavosIn(Debit) - centavosIn(Credit));
    },
  };
}

test('other unpaid leave that counts calendar days has no benefit, until HR says that it is maternity', async () => {
  const { hr, take } = await withLeave('maternity');
  const type = await hr(leaveTypeApi.create, { name: 'Sabbatical', paid: false, calendarDays: true });
  await take('2026-06-01', '2026-07-30', type);
  expect((await hr(sssBenefitApi.list, {})).total).toBe(0);
  const changed = await hr(leaveTypeApi.update, { ...type, kind: 'maternity' });
  expect((await hr(sssBenefitApi.list, {})).rows).toMatchObject([{ status: 'unconfirmed' }]);
  expect((await refusalOf(hr(leaveTypeApi.update, { ...changed, kind: 'ordinary' }))).fields).toHaveProperty('kind');
});

test('the maternity benefit comes from posted payslips, and waits for the months that aren’t on record', async () => {
  const { read, pay, take, confirm, fillIn, runSpecial } = await withLeave('maternity', { hiredOn: '2026-06-16' });
  for (const date of ['2026-06-01', '2026-06-16', '2026-07-01', '2026-07-16', '2026-08-01']) await pay(date);
  const leave = await take('2027-02-15', '2027-05-30');
  const { computation } = await read(leave);
  expect(computation.months.slice(8)).toEqual([
    { month: '2026-06', credit: 15_000_00, source: 'incomplete' },
    { month: '2026-07', credit: 30_000_00, source: 'payslips' },
    { month: '2026-08', credit: 0, source: 'incomplete' },
    { month: '2026-09', credit: 0, source: 'missing' },
  ]);
  expect(await refusalOf(confirm(leave, computation.days))).toMatchObject({ code: 'credits_missing' });

  await fillIn(leave, 14_000_00);
  await confirm(leave, computation.days);
  const [payslip] = await runSpecial('off_cycle', '2026-08-20');
  expect(wordLines(payslip.lines)[0].workings.slice(0, 2)).toEqual([
    expect.stringMatching(/April 2026, May 2026, .*September 2026: ₱90,000.00$/),
    'For 105 days: ₱90,000.00 ÷ 180 × 100% × 105 = ₱52,500.00',
  ]);
  // 105,000 of full pay, less 3.5 months' contributions of 2,450.
  expect(payslip).toMatchObject({ gross: 96_425_00, taxable: 0, net: 96_425_00 });
});

test('credits with a sister company count, and SSS owes the employer that paid', async () => {
  const { hr, ana, payGroup, read, pay, run, take, confirm, fillIn, runSpecial } = await withLeave('maternity');
  const sister = await hr(employerApi.create, { name: 'Peña Foods' });
  const kitchen = await hr(payGroupApi.create, { ...payGroup, name: 'Kitchen', employerId: sister.id });
  await hr(employmentApi.transfer, { id: ana.id, hiredOn: '2026-06-16', payGroupId: kitchen.id });
  await pay('2026-06-01');
  for (const date of ['2026-06-01', '2026-06-16']) await run(date, kitchen.id);

  const leave = await take('2026-10-05', '2026-12-03');
  expect((await read(leave)).computation.months.at(-1)).toEqual({
    month: '2026-06',
    credit: 30_000_00,
    source: 'payslips',
  });
  await fillIn(leave, 20_000_00);
  await confirm(leave, 60);
  await runSpecial('off_cycle', '2026-07-05', { payGroupId: kitchen.id });
  expect(await hr(sssBenefitApi.balances, {})).toMatchObject([{ employerName: 'Peña Foods', owed: 40_000_00 }]);
  expect((await hr(sssBenefitApi.list, { employerId: payGroup.employerId })).total).toBe(0);
});

test('with fewer than three contributions, nothing is paid unless HR enters an amount', async () => {
  const { read, pay, take, confirm, fillIn } = await withLeave('maternity');
  const leave = await take('2026-06-01', '2026-07-30');
  await fillIn(leave, 0);
  expect(await refusalOf(confirm(leave, 60))).toMatchObject({ code: 'not_qualified' });
  await confirm(leave, 0);
  expect(await pay('2026-06-01')).toMatchObject({ gross: 0, problemKinds: expect.not.arrayContaining(['maternity']) });
  expect(await read(leave)).toMatchObject({ status: 'settled' });
});

test('maternity pay is the benefit and a top-up, tax-free, with contributions still remitted', async () => {
  const { hr, pay, take } = await withLeave('maternity');
  const leave = await take('2026-06-01', '2026-07-30');
  await hr(maternityApi.setBenefit, { requestId: leave.id, days: 60, sssBenefit: 40_000_00 });
  const june = [await pay('2026-06-01'), await pay('2026-06-16')];

  // 60,000 of full pay, less two months' contributions of 2,450 and the benefit.
  expect(amountsOf(june[0], 'maternity_top_up')).toEqual([15_100_00]);
  expect(june).toMatchObject([
    { gross: 55_100_00, taxable: 0, net: 55_100_00 },
    { gross: 0, net: 0 },
  ]);
  expect(june[1].carry).toMatchObject({
    month: {
      employee: { sss: 1500_00, philhealth: 750_00, pagibig: 200_00 },
      employer: { sss: 3000_00 },
      provident: { employee: 500_00 },
    },
    thirteenthMonth: { basic: 15_100_00 },
  });
  expect(sumOf(june, ({ employer }) => employer.prepaid.sss)).toBe(1500_00);
});

test('maternity leave that is filed again is not paid again, and a higher benefit comes off the top-up', async () => {
  const { hr, ana, pay, take, cancel, confirm } = await withLeave('maternity');
  const enter = ({ id }) => hr(maternityApi.setBenefit, { requestId: id, days: 60, sssBenefit: 35_000_00 });
  const planned = await take('2026-06-08', '2026-08-06');
  await enter(planned);
  const first = await pay('2026-06-01');
  await cancel(planned);

  const actual = await take('2026-06-06', '2026-08-04');
  await enter(actual);
  expect(await pay('2026-06-16')).toMatchObject({ gross: 0 });
  expect(await hr(maternityApi.list, { employeeId: ana.id })).toMatchObject([{ claim: { payslipId: first.id } }]);
  expect(await refusalOf(enter(actual))).toMatchObject({ code: 'already_posted' });

  await confirm(actual, 60, 40_000_00);
  const corrected = await pay('2026-07-01');
  expect(amountsOf(corrected, 'maternity_benefit')).toEqual([5000_00]);
  expect(amountsOf(corrected, 'maternity_top_up')).toEqual([-5000_00]);
  expect(corrected.net).toBe(0);
});

test('maternity pay for cancelled leave is shown, then taken back as later pay allows', async () => {
  const { hr, read, pay, take, cancel, confirm, runSpecial, dueFromSss } = await withLeave('maternity');
  const leave = await take('2026-07-01', '2026-08-29');
  await confirm(leave, 60, 40_000_00);
  await runSpecial('off_cycle', '2026-06-05');
  await cancel(leave);
  expect(await pay('2026-06-01')).toMatchObject({
    gross: 15_000_00,
    problemKinds: expect.arrayContaining(['benefit_cancelled']),
  });

  await hr(sssBenefitApi.settleCancelled, { requestId: leave.id, takeBack: true });
  const payslip = await pay('2026-06-16');
  expect(payslip).toMatchObject({
    net: 0,
    carry: { owed: { exempt: -40_100_00 }, thirteenthMonth: { basic: 30_000_00 } },
  });
  expect(payslip.carry.prepaid).toBeUndefined();
  expect(await dueFromSss(payslip)).toBe(-40_000_00);
  expect(await read(leave)).toMatchObject({ status: 'settled', owed: 0, claim: { paidTopUp: 0 } });
  expect((await pay('2026-07-01')).carry.owed).toEqual({ exempt: -25_100_00 });
});

test('SSS sickness leave needs four days and no paid sick leave left, and pays for 120 days a year', async () => {
  const { hr, read, take, confirm } = await withLeave('sss_sickness');
  const terms = { grant: 'yearly', days: 2, carryOverDays: 0, effectiveFrom: '2026-01-01' };
  const paid = await hr(leaveTypeApi.create, { name: 'Sick leave', kind: 'sick', ...terms });
  expect((await refusalOf(take('2026-06-03', '2026-06-05'))).fields.dateTo).toMatch('4 days or more');
  expect((await refusalOf(take('2026-06-03', '2026-09-28'))).fields.leaveTypeId).toMatch('2 days left of Sick leave');
  await take('2026-06-01', '2026-06-02', paid);
  await confirm(await take('2026-06-03', '2026-09-28'), 118, 70_800_00);

  const extension = await take('2026-09-29', '2026-10-01');
  expect((await read(extension)).computation.days).toBe(2);
  expect((await refusalOf(confirm(extension, 3, 1800_00))).fields.days).toMatch('leaves 2');
});

test('the sickness advance is paid whole and counts for nothing else, and a holiday meanwhile earns 90%', async () => {
  const { hr, ana, pay, take, confirm, fillIn } = await withLeave('sss_sickness', { rateKind: 'daily', rate: 800_00 });
  await hr(holidayApi.create, { date: '2026-06-10', name: 'Founding Day', type: 'regular' });
  await ana.add(deductionApi.create, LOAN);
  const leave = await take('2026-06-01', '2026-06-20');
  await fillIn(leave, 15_000_00);
  await confirm(leave, 20);

  const payslip = await pay('2026-06-01');
  expect(amountsOf(payslip, 'sickness_benefit')).toEqual([9000_00]);
  expect(amountsOf(payslip, 'holiday')).toEqual([720_00]);
  expect(payslip).toMatchObject({ tax: 0, net: 9000_00, items: { otherExempt: 9000_00 } });
  expect(payslip.carry).toMatchObject({ month: { pay: 720_00 }, thirteenthMonth: { basic: 0 } });
});

test('a sickness that is shortened after it was paid gives back the difference, and SSS owes what is left', async () => {
  const { hr, read, pay, take, cancel, confirm, fillIn, dueFromSss } = await withLeave('sss_sickness');
  const onHome = async () => (await hr(dashboardApi.get, {})).sssBenefits;
  const planned = await take('2026-06-08', '2026-06-27');
  await fillIn(planned, 16_000_00);
  await confirm(planned, 20);
  expect(await read(planned)).toMatchObject({ status: 'waiting', notifyBy: '2027-02-06' });
  expect(await onHome()).toEqual({ toSeeTo: 1, advances: 0, owed: 0 });
  await hr(sssBenefitApi.setNotified, { requestId: planned.id, notifiedOn: '2027-02-01' });
  const first = await pay('2026-06-01');
  const repay = ({ id }, amount, rest = {}) =>
    hr(sssBenefitApi.repay, { requestId: id, date: '2027-01-15', amount, ...rest });
  await repay(planned, 1000_00);

  await cancel(planned);
  const actual = await take('2026-06-08', '2026-06-17');
  expect((await read(actual)).replaces).toMatchObject({ advanced: 9600_00 });
  await confirm(actual, 10);
  const second = await pay('2026-06-16');
  expect(amountsOf(second, 'sickness_benefit')).toEqual([-4800_00]);
  expect((await dueFromSss(first)) + (await dueFromSss(second))).toBe(4800_00);
  expect(await hr(sssBenefitApi.balances, {})).toMatchObject([{ advanced: 4800_00, repaid: 1000_00, owed: 3800_00 }]);

  const sideBySide = await Promise.allSettled([repay(actual, 3000_00), repay(actual, 3000_00)]);
  expect(sideBySide.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  const refused = await repay(actual, 800_00, { writtenOff: true });
  expect(await onHome()).toEqual({ toSeeTo: 0, advances: 0, owed: 0 });
  await hr(sssBenefitApi.removeRepayment, refused);
  expect(await onHome()).toEqual({ toSeeTo: 0, advances: 1, owed: 800_00 });
});
