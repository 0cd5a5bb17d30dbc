import { afterEach, describe, expect, test } from 'vitest';
import { findPeriodId } from '@/dev/company/steps';
import { checkFormats } from '@/server/cli/verify/formats';
import { earningApi } from '@/shared/api/earnings';
import { rateApi, separationApi } from '@/shared/api/employees';
import { holidayApi } from '@/shared/api/holidays';
import { officeApi } from '@/shared/api/offices';
import { payItemApi } from '@/shared/api/pay-items';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { followJob } from '@/shared/contract/follow-job';
import { refusalOf, serverForTests } from '@/test/support/api';
import { formsIn } from '@/test/support/form-2316';
import { manila } from '@/test/support/company';
import { COMMISSION, itemsOn, MEAL, RICE, setUpItems } from '@/test/support/pay-items';
import { amountsOf, SALARIED } from '@/test/support/payroll';
import { faultsOfPayslips } from '@/test/support/payslip-faults';
import { carefulCaller } from '@/test/support/previews';
import { setUpFiling, tableOf, textOf } from '@/test/support/reports';

const server = serverForTests();
afterEach(async () => expect(await faultsOfPayslips(server.context.db)).toEqual([]));

const ATTENDANCE = {
  name: 'Perfect',
  basis: 'month_end',
  amount: 1100_00,
  prorated: true,
  conditions: ['no_absence', 'little_lateness'],
  lateUnderMin: 30,
  taxKind: 'benefits',
};

describe('who gets an item', () => {
  test('overlapping groups pay once, an own amount wins, and movers and new hires follow their dates', async () => {
    const { hr, hire, give, run, office } = await setUpItems(server);
    const cebu = await hr(officeApi.create, { ...office, name: 'Cebu' });
    await hire({ ...SALARIED, department: 'kitchen', position: 'Cook', officeIds: [cebu.id] });
    const own = await hire(SALARIED);
    const none = await hire({ ...SALARIED, position: 'Cook' });
    const promoted = await hire({ ...SALARIED, position: 'Helper' });
    const meal = await give(MEAL, { departments: ['Kitchen'], positions: ['Cook'], officeIds: [cebu.id] });
    await meal.setOwn(own, '2026-06-01', 70_00);
    await meal.setOwn(own, '2026-06-08', null);
    await meal.setOwn(none, '2026-06-01', 0);
    await promoted.change({ position: 'Cook', effectiveFrom: '2026-06-11' });
    await hire({ ...SALARIED, hiredOn: '2026-06-15', officeIds: [cebu.id] });
    expect((await run('2026-06-01')).map(itemsOn)).toEqual([
      { Meal: 550_00 },
      { Meal: 350_00 },
      {},
      { Meal: 150_00 },
      { Meal: 50_00 },
    ]);
    expect((await hr(payItemApi.people, { id: meal.id })).rows.map(({ amount }) => amount)).toEqual([
      50_00,
      null,
      null,
      50_00,
      50_00,
    ]);
  });

  test('a month’s amount comes to the same for weekly, monthly and transferred people', async () => {
    const { hire, give, run, addGroup, addSister } = await setUpItems(server);
    const weekly = await addGroup('Weekly', { frequency: 'weekly' });
    const monthly = await addGroup('Monthly', { frequency: 'monthly' });
    const sister = await addSister('2026-06-01');
    await hire({ ...SALARIED, payGroupId: weekly.id });
    await hire({ ...SALARIED, payGroupId: monthly.id });
    await (await hire(SALARIED)).transfer('2026-06-07', sister.id);
    await give(RICE);
    const firstOf = async (group) => itemsOn((await run('2026-06-01', group?.id))[0]).Rice;
    expect([await firstOf(weekly), await firstOf(monthly), await firstOf(undefined), await firstOf(sister)]).toEqual([
      500_00, 2000_00, 400_00, 600_00,
    ]);
  });
});

test('a whole month’s amount is paid once, though the rehire comes after the final pay', async () => {
  const { hire, give, run } = await setUpItems(server);
  const [ana, promoted] = [await hire(SALARIED), await hire(SALARIED)];
  const rice = await give({ ...RICE, basis: 'month_end' });
  for (const person of [ana, promoted]) await person.separate('2026-06-10');
  expect((await run('2026-06-01')).map(itemsOn)).toEqual([{ Rice: 2000_00 }, { Rice: 2000_00 }]);

  for (const person of [ana, promoted]) await person.rehire('2026-06-21');
  await rice.setOwn(promoted, '2026-06-21', 2400_00);
  await ana.setTerm('department', '2026-06-01', 'Sales');
  expect((await run('2026-06-16')).map(itemsOn)).toEqual([{ Rice: 0 }, { Rice: 200_00 }]);
});

describe('bases and conditions', () => {
  test('each basis counts its own time, and meals are tax-free only on overtime and night days', async () => {
    const { hr, hire, give, run } = await setUpItems(server);
    await hr(holidayApi.create, { name: 'Independence Day', date: '2026-06-12', type: 'regular' });
    const ana = await hire();
    await ana.work('2026-06-01', '2026-06-04');
    await ana.enter('2026-06-05 08:00 in', '2026-06-05 19:00 out');
    await ana.approve({ type: 'ot', dateFrom: '2026-06-05', timeFrom: '17:00', timeTo: '19:00' });
    await ana.enter('2026-06-11 08:00 in', '2026-06-11 12:00 out');
    await give({ ...MEAL, name: 'Whole', basis: 'cutoff', amount: 1000_00 });
    await give({ ...MEAL, name: 'Share', basis: 'cutoff', amount: 1000_00, prorated: true });
    await give({ ...MEAL, name: 'Paid days', basis: 'paid_day' });
    await give({ ...MEAL, name: 'Hours', basis: 'hour', amount: 10_00 });
    await give({ ...MEAL, name: 'Nights', conditions: ['night_shift'], leastNightMin: 60 });
    await give({ ...MEAL, name: 'Long days', conditions: ['overtime'], leastOvertimeMin: 120 });
    await give({ ...MEAL, amount: 300_00, taxKind: 'de_minimis', deMinimis: 'meal' });
    const [payslip] = await run('2026-06-01');
    expect(itemsOn(payslip)).toEqual({
      Whole: 1000_00,
      Share: 550_00,
      'Paid days': 350_00,
      Hours: 460_00,
      'Long days': 50_00,
      Meal: 1800_00,
    });
    // 30% of ₱695, for the one day with overtime.
    expect(payslip.items).toMatchObject({ deMinimis: 208_50, exemptBenefits: 1591_50, taxableAllowances: 2410_00 });
    expect(payslip.carry.month.pay).toBe(payslip.gross - 1800_00);
  });

  test('perfect attendance judges the whole month, says why it is lost, and follows a correction', async () => {
    const { hire, give, run } = await setUpItems(server);
    const [absent, late] = [await hire(), await hire()];
    await hire({ ...SALARIED, hiredOn: '2026-06-16' });
    await absent.work('2026-06-02', '2026-06-30');
    await late.enter('2026-06-01 08:30 in', '2026-06-01 17:00 out');
    await late.work('2026-06-02', '2026-06-30');
    await give(ATTENDANCE);
    expect((await run('2026-06-01')).map(itemsOn)).toEqual([{}, {}]);
    const second = await run('2026-06-16');
    expect(second.map(itemsOn)).toEqual([{ Perfect: 0 }, { Perfect: 0 }, { Perfect: 550_00 }]);
    expect(second.slice(0, 2).map(({ lines }) => lines.find(({ code }) => code === 'item_pay').workings)).toEqual([
      [['lost_by_absence', '2026-06-01']],
      [['lost_by_lateness', 30, 30]],
    ]);
    await absent.work('2026-06-01');
    expect((await run('2026-07-01')).map(itemsOn)).toEqual([
      { 'Perfect, adjustment for 16–30 Jun 2026': 1100_00 },
      {},
      {},
    ]);
    expect(await checkFormats(server.context.db)).toEqual([]);
  });
});

describe('tax', () => {
  test('a wage order’s COLA and certified hazard pay are tax-free on minimum-wage days alone', async () => {
    const { hr, hire, give, run } = await setUpItems(server);
    const ana = await hire({ rate: 695_00, punchExempt: true });
    await hr(rateApi.set, { id: ana.id, from: '2026-06-08', kind: 'daily', amount: 900_00 });
    for (const taxKind of ['cola', 'hazard'])
      for (const exemptAtMinimumWage of [true, false])
        await give({
          name: `${taxKind} ${exemptAtMinimumWage}`,
          basis: 'day',
          amount: 10_00,
          taxKind,
          exemptAtMinimumWage,
        });
    await give({ ...MEAL, taxKind: 'transport' });
    expect((await run('2026-06-01'))[0].items).toMatchObject({
      minimumWageBasic: 5 * 705_00,
      minimumWageHazard: 50_00,
      taxableCola: 170_00,
      taxableHazard: 170_00,
      taxableTransport: 550_00,
    });
  });

  test('rice shares its ceiling with an earning, and what is taken back comes first off the excess', async () => {
    const { hire, give, run } = await setUpItems(server);
    const ana = await hire(SALARIED);
    const rice = await give({ ...RICE, basis: 'cutoff', amount: 3000_00 });
    await ana.add(earningApi.create, {
      ...RICE,
      kind: 'allowance_nontaxable',
      amount: 100_00,
      recurring: false,
      startDate: '2026-06-01',
    });
    expect((await run('2026-06-01'))[0].items).toMatchObject({ deMinimis: 2500_00, exemptBenefits: 600_00 });
    await rice.change({ amount: 2000_00, effectiveFrom: '2026-06-01', endDate: '2026-06-15' });
    const [next] = await run('2026-06-16');
    expect(next.items).toMatchObject({ deMinimis: -500_00, exemptBenefits: -500_00 });
    expect(next.carry.month.pay).toBe(30_000_00);
  });

  test('final pay counts commission for the 13th month, and regular items for separation pay', async () => {
    const { hr, hire, give, run } = await setUpItems(server);
    const ana = await hire({ ...SALARIED, hiredOn: '2025-06-01' });
    await (await give(COMMISSION)).enter(ana, { '2026-06-03': 9000_00 });
    await give({ ...RICE, basis: 'month_end' });
    await hr(separationApi.set, {
      id: ana.id,
      separatedOn: '2026-06-15',
      leavingReason: 'terminated',
      leavingCause: 'redundancy',
    });
    const [final] = await run('2026-06-01');
    expect(itemsOn(final)).toEqual({ Commission: 9000_00, Rice: 2000_00 });
    expect([amountsOf(final, 'thirteenth_month'), amountsOf(final, 'separation_pay')]).toEqual([
      [2000_00],
      [32_000_00],
    ]);
    expect(final.items.taxableCommission).toBe(9000_00);
    expect(await run('2026-06-16')).toEqual([]);
  });
});

test('each item lands in its own place on the forms, the register and the journal', async () => {
  const { hr, hire, run, file } = await setUpFiling(server);
  await hire({ rateKind: 'daily', rate: 695_00 });
  const give = (terms) => hr(payItemApi.create, { ...terms, everyone: true, startDate: '2026-06-01' });
  await give({ ...RICE, accountCode: '6031' });
  await give({ ...MEAL, name: 'Fares', taxKind: 'transport' });
  await give({ ...MEAL, name: 'Hazard', amount: 70_00, taxKind: 'hazard', exemptAtMinimumWage: true });
  const [{ payPeriodId }] = await run('2026-06-01');
  const rowsOf = async (report, choice) => (await tableOf(await file(report, { ...choice, format: 'xlsx' }))).rows;

  expect(await rowsOf('register', { payPeriodId })).toMatchObject([
    { Rice: 1000, Fares: 550, Hazard: 770, 'Gross pay': 9965 },
  ]);
  const journal = await rowsOf('journal', { payPeriodId });
  expect(journal.slice(1, 4).map((row) => [row['Account code'], row.Account, row.Debit])).toEqual([
    ['6030', 'Allowances', 550],
    ['6031', 'Rice', 1000],
    ['6040', 'Bonuses and other pay', 770],
  ]);
  expect(await rowsOf('alphalist', { year: 2026 })).toMatchObject([
    { 'Present: exempt hazard': 770, 'Present: de minimis': 1000, 'Present: other taxable': 550 },
  ]);
  expect(await formsIn(await file('bir_2316', { year: 2026 }))).toMatchObject([
    { amounts: { 33: 770_00, 41: 550_00 } },
  ]);
  expect(await textOf(await file('bir_1601c', { month: '2026-06', format: 'pdf' }))).toMatch(/hazard pay ₱?770\.00/);
});

describe('changes', () => {
  test('one with no date leaves posted cutoffs alone, and one that reaches them asks first', async () => {
    const { admin, hire, give, run } = await setUpItems(server, {}, '2026-07-02 09:00');
    await hire(SALARIED);
    const rice = await give(RICE);
    await run('2026-06-01');
    const careful = await carefulCaller(server, admin.id);
    const raised = { ...(await rice.read()), amount: 2400_00 };
    const { asked } = await careful.lastLook(payItemApi.update, { ...raised, effectiveFrom: '2026-06-01' });
    expect(asked).toEqual([expect.stringContaining('already posted')]);
    await careful.save(payItemApi.update, raised);
    expect(itemsOn((await run('2026-06-16'))[0])).toEqual({ Rice: 1200_00 });
    expect((await refusalOf(rice.change({ basis: 'quantity' }))).fields).toHaveProperty('basis');
    expect((await careful.lastLook(payItemApi.create, { ...raised, startDate: '2026-08-01' })).asked).toEqual([
      expect.stringContaining('already a pay item called Rice'),
    ]);
  });

  test('an allowance of one’s own is questioned only for someone who gets a like item', async () => {
    const { admin, hire, give } = await setUpItems(server, {}, '2026-06-02 09:00');
    const [cook, waiter] = [await hire({ ...SALARIED, department: 'Kitchen' }), await hire(SALARIED)];
    await give(RICE, { departments: ['Kitchen'] });
    const careful = await carefulCaller(server, admin.id);
    const own = { ...RICE, name: 'Bigas', kind: 'allowance_nontaxable', recurring: true, startDate: '2026-06-16' };
    expect((await careful.lastLook(earningApi.create, { ...own, employeeId: cook.id })).asked).toEqual([
      expect.stringContaining('already get the pay item Rice'),
    ]);
    await careful.save(earningApi.create, { ...own, employeeId: waiter.id });
  });

  test('a paid item is archived and not deleted, and restoring it pays nothing for the time between', async () => {
    const { hr, hire, give, run } = await setUpItems(server);
    const ana = await hire(SALARIED);
    const { id, change } = await give(RICE);
    await run('2026-06-01');
    expect((await refusalOf(hr(payItemApi.remove, { id }))).code).toBe('in_use');
    await hr(payItemApi.archive, { id, archived: true });
    expect(itemsOn((await run('2026-06-16'))[0])).toEqual({});
    await hr(payItemApi.archive, { id, archived: false });
    await change({ endDate: null });
    await ana.setTerm('department', '2026-06-01', 'Sales');
    expect(itemsOn((await run('2026-07-01'))[0])).toEqual({ Rice: 1000_00 });
  });

  test('pay so far has the days to date and no plan, and days that were paid ahead are settled', async () => {
    const { hr, hire, give, run, post, payGroup } = await setUpItems(server, {}, '2026-06-12 19:00');
    const ana = await hire();
    await ana.work('2026-06-01', '2026-06-12');
    await give(MEAL);
    await give({ ...RICE, amount: 1500_00, endDate: '2026-06-13' });
    const [soFar] = await ana.call(payslipApi.soFar, {});
    expect(amountsOf(soFar, 'item_allowance')).toEqual([500_00, 600_00]);
    const id = await findPeriodId(hr, payGroup.id, '2026-06-01');
    await followJob(hr, await hr(payrollApi.compute, { id, payAhead: true }));
    expect(itemsOn((await post(id))[0])).toEqual({ Meal: 550_00, Rice: 750_00 });
    server.clock.set(manila('2026-07-02 09:00'));
    await ana.work('2026-06-16');
    expect(itemsOn((await run('2026-06-16'))[0])).toEqual({
      Meal: 50_00,
      'Meal, adjustment for 1–15 Jun 2026': -50_00,
    });
  });
});
