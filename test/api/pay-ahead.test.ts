import { expect, test } from 'vitest';
import { computeDraft, findPeriodId } from '@/dev/company/steps';
import { verifyBooks } from '@/server/cli/verify';
import { payslipApi } from '@/shared/api/payslips';
import { shiftApi } from '@/shared/api/shifts';
import { timeRecordApi } from '@/shared/api/time-records';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { amountsOf } from '@/test/support/payroll';
import { setUpFiling, textOf } from '@/test/support/reports';

const server = serverForTests();

const DAILY = { rateKind: 'daily', rate: 800_00, punchExempt: false, restDays: ['sat', 'sun'] };
const at = (time) => server.clock.set(manila(time));

/** On Thursday morning, with that day, Friday the 12th and Monday the 15th still to be worked. */
async function setUp(now = '2026-06-11 09:00') {
  const company = await setUpFiling(server, {}, now);
  const { hr, payGroup } = company;
  async function draftAhead(date) {
    const id = await findPeriodId(hr, payGroup.id, date);
    await computeDraft(hr, id, true);
    return id;
  }
  return { ...company, draftAhead };
}

test('the days to come are paid as scheduled, shown so, and settled by the next payslip', async () => {
  const { hr, hire, draft, draftAhead, post, run, stored, file } = await setUp();
  const ana = await hire(DAILY);
  await ana.work('2026-06-01', '2026-06-09');
  expect((await refusalOf(run('2026-06-01'))).code).toBe('period_not_over');

  const id = await draftAhead('2026-06-01');
  await ana.enter('2026-06-11 09:00 in');
  const [paid] = await post(id);

  // Seven days worked, an absence on the 10th, and three days to come.
  expect(paid.gross).toBe(10 * 800_00);
  const { days } = await hr(payslipApi.get, { id: paid.id });
  expect(days.filter(({ paidAhead }) => paidAhead).map(({ date }) => date)).toEqual([
    '2026-06-11',
    '2026-06-12',
    '2026-06-15',
  ]);
  expect(await textOf(await file('payslips', { payPeriodId: id }))).toContain('from 11 Jun 2026 are paid ahead');

  at('2026-07-16 09:00');
  await ana.enter('2026-06-11 17:00 out');
  await ana.work('2026-06-15');
  expect(await ana.call(timeRecordApi.myDay, { date: '2026-06-12' })).toMatchObject({
    paidAhead: true,
    firstIn: null,
    exceptions: ['absent'],
  });
  // An hour late on the 11th, and absent on the 12th.
  await ana.work('2026-06-16', '2026-06-17');
  expect(amountsOf((await run('2026-06-16'))[0], 'adjustment')).toEqual([-900_00]);
  expect(amountsOf((await stored(await draft('2026-07-01')))[0], 'adjustment')).toEqual([]);
  await verifyBooks(server.context);
});

test('an absence is taken back though nobody writes a fact, in one period paid ahead after another', async () => {
  const { hire, draftAhead, post, run } = await setUp();
  const ana = await hire({ punchExempt: false, restDays: ['sat', 'sun'], rate: 21_750_00, daysPerYear: 261 });
  await hire();
  await ana.work('2026-06-01', '2026-06-10');
  expect((await post(await draftAhead('2026-06-01')))[0].gross).toBe(10_875_00);

  at('2026-06-16 19:00');
  await ana.work('2026-06-16');
  const [early] = await ana.call(payslipApi.soFar, {});
  expect(early).toMatchObject({ gross: 0, stillToTakeBack: 3000_00 - amountsOf(early, 'basic')[0] });

  at('2026-06-29 07:00');
  await ana.work('2026-06-17', '2026-06-26');
  expect(amountsOf((await ana.call(payslipApi.soFar, {}))[0], 'adjustment')).toEqual([-3000_00]);
  const second = await post(await draftAhead('2026-06-16'));
  expect(second.map((payslip) => amountsOf(payslip, 'adjustment'))).toEqual([[-3000_00], []]);

  at('2026-07-16 09:00');
  await ana.work('2026-07-06', '2026-07-15');
  expect(amountsOf((await run('2026-07-01'))[0], 'adjustment')).toEqual([-2000_00]);
});

test('the next review shows a missing punch on a day that was paid ahead', async () => {
  const { hire, draft, draftAhead, post, stored } = await setUp();
  const ana = await hire(DAILY);
  await post(await draftAhead('2026-06-01'));
  at('2026-07-01 09:00');
  await ana.enter('2026-06-15 08:00 in');
  const [{ problems }] = await stored(await draft('2026-06-16'));
  expect(problems).toContainEqual(expect.objectContaining({ kind: 'missing_punch', date: '2026-06-15' }));
});

test('a leaver’s last night shift, while it runs, stops the run from being paid ahead', async () => {
  const { hr, hire, draftAhead, post } = await setUp('2026-06-12 02:00');
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00', breakMin: 0 });
  await hire({ shiftId: night.id, separatedOn: '2026-06-11' });
  expect((await refusalOf(post(await draftAhead('2026-06-01')))).message).toContain('A final pay is never paid ahead.');
});

test('it is refused more than five days ahead, and once a day that the draft assumed was missed', async () => {
  const { hire, draftAhead, post } = await setUp('2026-06-10 16:59');
  await hire(DAILY);
  const id = await draftAhead('2026-06-01');
  expect((await refusalOf(post(id))).message).toContain('not before Wed, 10 Jun 2026, 5:00 PM');

  at('2026-06-10 17:00');
  expect((await refusalOf(post(id))).code).toBe('draft_changed');
  expect((await post(await draftAhead('2026-06-01')))[0].gross).toBe(3 * 800_00);
});

test('a leaver is paid nothing ahead, and gets their final pay in the next run', async () => {
  const { hire, draftAhead, post, run } = await setUp();
  await hire({ ...DAILY, punchExempt: true, separatedOn: '2026-06-15' });
  await hire({ separatedOn: '2026-06-15' });
  await hire({ separatedOn: '2026-06-05' });

  const [daily, monthly, gone] = await post(await draftAhead('2026-06-01'));
  expect([daily.kind, daily.gross, monthly.kind, gone.kind]).toEqual(['regular', 8 * 800_00, 'regular', 'final']);
  expect(daily.problemKinds).toContain('final_pay_waits');

  at('2026-07-01 09:00');
  const finals = await run('2026-06-16');
  expect(finals).toMatchObject([
    { kind: 'final', held: true },
    { kind: 'final', yearToDate: { gross: 15_000_00 + 1250_00 } },
  ]);
  expect([amountsOf(finals[0], 'adjustment'), amountsOf(finals[0], 'thirteenth_month')]).toEqual([
    [3 * 800_00],
    [733_33],
  ]);
});
