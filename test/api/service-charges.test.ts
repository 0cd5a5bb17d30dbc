import { afterEach, expect, test } from 'vitest';
import { findPeriodId } from '@/dev/company/steps';
import { verifyBooks } from '@/server/cli/verify';
import { termApi } from '@/shared/api/employments';
import { officeApi } from '@/shared/api/offices';
import { payChangeApi } from '@/shared/api/pay-changes';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { rosterApi } from '@/shared/api/roster';
import { serviceChargeApi } from '@/shared/api/service-charges';
import { followJob } from '@/shared/contract/follow-job';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { amountsOf } from '@/test/support/payroll';
import { faultsOfPayslips } from '@/test/support/payslip-faults';
import { carefulCaller } from '@/test/support/previews';
import { centavosIn, setUpFiling, tableOf } from '@/test/support/reports';

const server = serverForTests();
afterEach(async () => {
  await verifyBooks(server.context);
  expect(await faultsOfPayslips(server.context.db)).toEqual([]);
});

const DAILY = { rateKind: 'daily', rate: 800_00, punchExempt: false, restDays: ['sun'] };
const sharesOn = (payslips) => payslips.map((payslip) => amountsOf(payslip, 'service_charge'));

/** In the first half of June, Ana works 96 hours, Ben 64 and Cora 40. */
async function setUp({ now = '2026-07-20 09:00', ben: bens = {}, cora: coras = {} } = {}) {
  const company = await setUpFiling(server, {}, now);
  const ana = await company.hire(DAILY);
  const ben = await company.hire({ ...DAILY, firstName: 'Ben', ...bens });
  const cora = await company.hire({ ...DAILY, firstName: 'Cora', ...coras });
  await ana.work('2026-06-01', '2026-06-13');
  await ben.work('2026-06-01', '2026-06-09');
  await cora.work('2026-06-01', '2026-06-05');
  const pool = { officeId: company.office.id, start: '2026-06-01', end: '2026-06-15', amount: 10_000_00 };
  return { ...company, ana, ben, cora, pool };
}

test('₱10,000 over 96, 64 and 40 hours: seen first, estimated, paid once, and in the right item of each form', async () => {
  const { hr, admin, hire, run, file, ana, pool } = await setUp({ now: '2026-06-16 09:00', cora: { rate: 695_00 } });
  const manager = await hire();
  await hr(termApi.set, { id: manager.id, term: 'managerial', value: true, from: '2026-01-01' });
  expect(await hr(serviceChargeApi.shares, pool)).toMatchObject({
    shares: [{ amount: 4800_00 }, { amount: 3200_00 }, { amount: 2000_00 }],
    managers: [{ employeeId: manager.id }],
  });
  const { effect } = await (await carefulCaller(server, admin.id)).preview(serviceChargeApi.create, pool);
  expect(effect).toMatchObject({ affected: 3, gross: 10_000_00 });
  const { id } = await hr(serviceChargeApi.create, pool);
  expect((await ana.call(payslipApi.soFar, {}))[0].lines.at(-1)).toMatchObject({
    label: 'Service charge, Makati, 1–15 Jun 2026',
    workings: [expect.stringContaining('₱10,000.00 × 96 h ÷ 200 h = ₱4,800.00')],
  });

  const posted = await run('2026-06-01');
  expect(sharesOn(posted)).toEqual([[4800_00], [3200_00], [2000_00], []]);
  const { payPeriodId, terms, items, carry } = posted[2];
  expect([terms.minimumWageEarner, items.taxableOther]).toEqual([true, 2000_00]);
  expect(carry).toMatchObject({ month: { pay: 5475_00, basicPay: 3475_00 }, thirteenthMonth: { basic: 3475_00 } });
  const journal = await tableOf(await file('journal', { payPeriodId }));
  expect(centavosIn(journal.rows.find((row) => row.Account === 'Service charges payable').Debit)).toBe(10_000_00);
  expect((await hr(payChangeApi.list, { id: payPeriodId, kind: 'service_charge' })).total).toBe(3);
  expect((await hr(serviceChargeApi.get, { id })).sharing).toBe('paid');

  server.clock.set(manila('2026-07-01 09:00'));
  expect(sharesOn(await run('2026-06-16')).flat()).toEqual([]);
  expect((await hr(serviceChargeApi.standing, {})).overdue).toMatchObject([{ start: '2026-06-16' }]);
});

test('a late punch, a changed amount and taking it back each correct the posted shares', async () => {
  const { hr, run, ana, ben, cora, pool } = await setUp({ now: '2026-08-03 09:00' });
  const saved = await hr(serviceChargeApi.create, pool);
  await run('2026-06-01');
  for (const person of [ana, ben, cora]) await person.work('2026-06-22', '2026-07-25');

  await cora.work('2026-06-08', '2026-06-15');
  expect(sharesOn(await run('2026-06-16'))).toEqual([[-1050_00], [-700_00], [1750_00]]);
  await hr(serviceChargeApi.update, { ...saved, amount: 10_800_00 });
  expect(sharesOn(await run('2026-07-01'))).toEqual([[300_00], [200_00], [300_00]]);

  expect((await refusalOf(hr(serviceChargeApi.remove, saved))).code).toBe('in_use');
  await hr(serviceChargeApi.archive, { id: saved.id, archived: true });
  expect(sharesOn(await run('2026-07-16'))).toEqual([[-4050_00], [-2700_00], [-4050_00]]);
});

test('entered after posting, it reaches a leaver and another pay group, whose late punch moves everyone’s share', async () => {
  const { hr, run, runSpecial, payGroup, ana, ben, pool } = await setUp({ cora: { separatedOn: '2026-06-05' } });
  const monthly = await hr(payGroupApi.create, { ...payGroup, name: 'Monthly', frequency: 'monthly' });
  await hr(termApi.set, { id: ben.id, term: 'payGroupId', value: monthly.id, from: '2026-06-01' });
  await run('2026-06-01');
  await ana.work('2026-06-22', '2026-07-10');
  const { id } = await hr(serviceChargeApi.create, pool);
  expect(sharesOn(await runSpecial('off_cycle', '2026-06-17', { payGroupId: monthly.id }))).toEqual([[3200_00]]);
  expect(await run('2026-06-16')).toMatchObject([{ kind: 'regular' }, { kind: 'final', gross: 2000_00 }]);

  await ben.work('2026-06-10', '2026-06-15');
  expect(sharesOn(await run('2026-06-01', monthly.id))).toEqual([[1133_33]]);
  expect(sharesOn(await run('2026-07-01'))).toEqual([[-800_00]]);
  expect((await hr(serviceChargeApi.shares, { ...pool, serviceChargeId: id })).shares).toMatchObject([
    { amount: 4333_33, paid: 4333_33, leftOverpaid: false },
    { amount: 4000_00, paid: 4000_00, leftOverpaid: false },
    { amount: 1666_67, paid: 2000_00, leftOverpaid: true },
  ]);
});

test('it is shared by the days worked at that office, and waits while there are none', async () => {
  const { hr, admin, hire, run, office, ana, ben, pool } = await setUp();
  const cafe = await hr(officeApi.create, { ...office, name: 'Café' });
  const atCafe = { ...pool, officeId: cafe.id, sharedBy: 'days', amount: 100_00 };
  const { asked } = await (await carefulCaller(server, admin.id)).lastLook(serviceChargeApi.create, atCafe);
  expect(asked).toEqual([expect.stringContaining('Nobody')]);
  const { id } = await hr(serviceChargeApi.create, atCafe);
  expect((await hr(serviceChargeApi.standing, {})).unshared).toBe(1);

  const fromAgency = await hire({ ...DAILY, payGroupId: null, rate: null, officeIds: [cafe.id] });
  await fromAgency.work('2026-06-02');
  const entries = [ana, ben].map(({ id }) => ({ employeeId: id, date: '2026-06-02', officeId: cafe.id }));
  await hr(rosterApi.set, { entries });
  const posted = await run('2026-06-01');
  expect(sharesOn(posted)).toEqual([[33_34], [33_33], []]);
  const { offices } = await hr(payrollApi.costs, { id: posted[0].payPeriodId });
  expect(offices.map(({ passedOn }) => passedOn)).toEqual([0, 66_67]);
  expect((await hr(serviceChargeApi.get, { id })).sharing).toBe('off_payroll');
});

test('a run that pays ahead shares only what has been collected', async () => {
  const { hr, post, payGroup, pool } = await setUp({ now: '2026-06-13 18:00' });
  expect((await refusalOf(hr(serviceChargeApi.create, pool))).fields.end).toContain('collected so far');
  await hr(serviceChargeApi.create, { ...pool, end: '2026-06-13' });
  const id = await findPeriodId(hr, payGroup.id, '2026-06-01');
  await followJob(hr, await hr(payrollApi.compute, { id, payAhead: true }));
  expect(sharesOn(await post(id))).toEqual([[4800_00], [3200_00], [2000_00]]);
});

test('an officer who lacks one of its pay groups sees their own people’s shares, and changes nothing', async () => {
  const { hr, appoint, payGroup, ben, pool } = await setUp();
  const other = await hr(payGroupApi.create, { ...payGroup, name: 'Other' });
  await hr(termApi.set, { id: ben.id, term: 'payGroupId', value: other.id, from: '2026-06-01' });
  const { asStaff } = await appoint({ role: 'payroll_officer', reach: 'payGroups', within: [payGroup.id] });
  const saved = await hr(serviceChargeApi.create, pool);

  for (const [route, input] of [
    [serviceChargeApi.create, pool],
    [serviceChargeApi.shares, pool],
    [serviceChargeApi.remove, { id: saved.id }],
  ])
    expect((await refusalOf(asStaff(route, input))).status).toBe(403);
  const seen = await asStaff(serviceChargeApi.shares, { ...pool, serviceChargeId: saved.id });
  expect([seen.shares.length, seen.others]).toEqual([2, { people: 1, amount: 3200_00 }]);
  expect(JSON.stringify(seen)).not.toContain('Ben');
});
