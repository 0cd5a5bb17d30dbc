import { expect, test } from 'vitest';
import { computeDraft } from '@/dev/company/steps';
import { adjustmentApi } from '@/shared/api/adjustments';
import { earningApi } from '@/shared/api/earnings';
import { paydayApi, payGroupApi } from '@/shared/api/pay-groups';
import { payrollApi } from '@/shared/api/payroll';
import { refusalOf, serverForTests } from '@/test/support/api';
import { amountsOf, SALARIED, setUpPayroll } from '@/test/support/payroll';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();

const BONUS = { kind: 'bonus', name: 'Bonus', amount: 50_000_00, recurring: false, startDate: '2026-06-10' };
const adjustmentOf = (amount) => ({ part: 'taxable', amount, reason: 'Correction' });

async function setUp(now = undefined) {
  const company = await setUpPayroll(server, {}, now);
  const ana = await company.hire({ ...SALARIED, role: 'admin' });
  const ben = await company.hire(SALARIED);
  return { ...company, ana, ben, careful: await carefulCaller(server, ana.id) };
}

test('a draft that a colleague has changed is not posted unseen, and the refusal says what changed', async () => {
  const { hr, ana, ben, draft, stored } = await setUp();
  const id = await draft('2026-06-01');
  const seen = await hr(payrollApi.period, { id });
  await ana.add(earningApi.create, BONUS);
  await draft('2026-06-01');
  await ben.add(earningApi.create, { ...BONUS, amount: 100_00 });
  await hr(payrollApi.computeOne, { id, employeeId: ben.id });

  const usual = seen.totals.net / 2;
  const [hers] = await stored(id);
  expect(await refusalOf(hr(payrollApi.post, { id, draftVersion: seen.draftVersion }))).toMatchObject({
    status: 409,
    code: 'draft_replaced',
    message: expect.stringContaining('Pay differs for 2 people'),
    details: [
      { employeeName: ana.name, draftNet: usual, net: hers.net },
      { employeeName: ben.name, draftNet: usual, net: usual + 100_00 },
    ],
  });
  expect((await refusalOf(hr(payrollApi.post, { id, draftVersion: 99 }))).status).toBe(422);
  const { draftVersion } = await hr(payrollApi.period, { id });
  await hr(payrollApi.post, { id, draftVersion });
  expect(await hr(payrollApi.period, { id })).toMatchObject({ status: 'posted', totals: { gross: 80_100_00 } });
});

test('a draft that was computed again to the same result still posts', async () => {
  const { hr, ana, draft } = await setUp();
  const id = await draft('2026-06-01');
  await draft('2026-06-01');
  expect((await hr(payrollApi.period, { id })).draftVersion).toBe(1);
  const bonus = await ana.add(earningApi.create, BONUS);
  await draft('2026-06-01');
  await hr(earningApi.remove, bonus);
  await draft('2026-06-01');
  await hr(payrollApi.post, { id, draftVersion: 1 });
  expect(await hr(payrollApi.period, { id })).toMatchObject({ status: 'posted', draftVersion: 3 });
});

test('a payday that is moved after Compute is the payday of the payslips, and the poster is told', async () => {
  const { hr, draft, post } = await setUp();
  const id = await draft('2026-06-01');
  await hr(paydayApi.move, { id, payDate: '2026-06-19' });
  expect((await refusalOf(hr(payrollApi.post, { id, draftVersion: 1 }))).message).toContain(
    'Payday moved from 15 Jun 2026 to 19 Jun 2026.',
  );
  expect((await post(id)).map(({ payDate }) => payDate)).toEqual(['2026-06-19', '2026-06-19']);
});

test('new days until payday keep a draft and a payday moved by hand, and new cutoffs ask before they drop one', async () => {
  const { hr, careful, draft, post, payGroup } = await setUp('2026-07-02 09:00');
  const first = await draft('2026-06-01');
  const second = await draft('2026-06-16');
  await hr(paydayApi.move, { id: second, payDate: '2026-07-01' });

  const { asked } = await careful.lastLook(payGroupApi.update, { ...payGroup, frequency: 'monthly' });
  expect(asked).toContainEqual(expect.stringContaining('1–15 Jun 2026, so its draft payroll is dropped'));
  await hr(payGroupApi.update, { ...payGroup, cutoffRules: { payLagDays: 5 } });
  expect((await post(first)).map(({ payDate }) => payDate)).toEqual(['2026-06-20', '2026-06-20']);
  expect(await hr(payrollApi.period, { id: second })).toMatchObject({ status: 'computed', payDate: '2026-07-01' });
});

test('a special run is refused another group’s person, and asks about a payday in a month that is over', async () => {
  const { hr, hire, ana, careful, payGroup } = await setUp('2026-07-20 09:00');
  const other = await hr(payGroupApi.create, { ...payGroup, name: 'Other' });
  const outsider = await hire({ payGroupId: other.id });
  const run = { payGroupId: payGroup.id, kind: 'off_cycle', payDate: '2026-07-20' };

  expect((await refusalOf(hr(payrollApi.addRun, { ...run, employeeIds: [ana.id, outsider.id] }))).fields).toEqual({
    employeeIds: `${outsider.name} is not in ${payGroup.name} on this payday. Add a run in their own pay group.`,
  });
  expect((await careful.lastLook(payrollApi.addRun, { ...run, payDate: '2026-06-30' })).asked).toEqual([
    expect.stringContaining('June 2026, which is over'),
  ]);
  await careful.save(payrollApi.addRun, run);
  expect((await hr(payrollApi.periods, { kind: 'off_cycle' })).total).toBe(1);
});

test('an off-cycle run that pays nobody is refused, and an adjustment that only takes waits for the cutoff', async () => {
  const { hr, ana, ben, post, run, payGroup } = await setUp();
  const { id } = await hr(payrollApi.addRun, { payGroupId: payGroup.id, kind: 'off_cycle', payDate: '2026-06-10' });
  const computeAndPost = () => computeDraft(hr, id).then(() => post(id));
  expect((await refusalOf(computeAndPost())).code).toBe('nobody_to_pay');
  await ana.add(adjustmentApi.create, adjustmentOf(-500_00));
  expect((await refusalOf(computeAndPost())).code).toBe('nobody_to_pay');

  await ben.add(adjustmentApi.create, adjustmentOf(700_00));
  expect(await computeAndPost()).toMatchObject([{ employeeId: ben.id, gross: 700_00 }]);
  expect((await run('2026-06-01')).map((payslip) => amountsOf(payslip, 'adjustment'))).toEqual([[-500_00], []]);
});
