import { expect, test } from 'vitest';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpEmployments } from '@/test/support/employments';
import { amountsOf, LOAN, SALARIED } from '@/test/support/payroll';

const server = serverForTests();

const startDate = '2026-06-01';
const HMO = { kind: 'standing', name: 'HMO', monthlyAmount: 800_00, startDate };
const FARES = { kind: 'allowance_nontaxable', name: 'Fares', amount: 300_00, recurring: true, startDate };

async function withAna(fields: object = SALARIED) {
  const company = await setUpEmployments(server);
  const { hr } = company;
  const scheduleOf = async (terms) => (await hr(loanApi.schedule, loanApi.schedule.input.parse(terms))).instalments;
  const shown = async ({ id }) => scheduleOf({ ...(await hr(deductionApi.get, { id })), deductionId: id });

  /** Posts each period of a schedule, checks that it takes just that, and gives the amounts in pesos. */
  async function follow(schedule, groupOf = (_period) => undefined) {
    for (const period of schedule) {
      const [{ payDate, deductionsTotal: amount }] = await company.run(period.start, groupOf(period));
      expect(period).toMatchObject({ payDate, amount });
    }
    return schedule.map(({ amount }) => amount / 100);
  }
  return { ...company, ana: await company.hire(fields), scheduleOf, shown, follow };
}

test('a loan that starts in a posted month shows, before it is saved, the arrears that its first payslip takes', async () => {
  const { ana, run, scheduleOf, follow } = await withAna();
  await run('2026-06-01');
  await run('2026-06-16');
  const terms = { ...LOAN, principal: 12_000_00, endDate: '2026-07-31', employeeId: ana.id };
  const schedule = await scheduleOf(terms);
  await ana.add(deductionApi.create, terms);
  expect(schedule[0].arrears).toBe(6000_00);
  expect(await follow(schedule)).toEqual([9000, 3000]);
});

test('the schedule follows a loan that is shortened, stopped, paid early and called in', async () => {
  const { hr, ana, run, scheduleOf, shown, follow } = await withAna();
  const loan = await ana.add(deductionApi.create, LOAN);
  const { id } = loan;
  await run('2026-06-01');
  const shortened = { ...loan, endDate: '2026-07-31' };
  const foreseen = await scheduleOf({ ...shortened, deductionId: id });
  await hr(deductionApi.update, shortened);
  expect(await shown(loan)).toEqual(foreseen);
  expect(await follow(foreseen.slice(0, 1))).toEqual([750]);

  await hr(loanApi.stop, { id, stopped: true });
  expect(await shown(loan)).toEqual([]);
  await run('2026-07-01');
  await hr(loanApi.stop, { id, stopped: false });
  await hr(loanApi.payEarly, { id, amount: 100_00, paidOn: '2026-07-20' });
  await ana.separate('2026-08-10');
  expect(await follow(await shown(loan))).toEqual([750, 900]);
  expect(await hr(deductionApi.get, { id })).toMatchObject({ status: 'paid' });
});

test('the schedule follows a move to a monthly pay group, and the month of the move is charged once', async () => {
  const { ana, addGroup, shown, follow } = await withAna();
  const monthly = await addGroup('Monthly', { frequency: 'monthly' });
  const loan = await ana.add(deductionApi.create, LOAN);
  await ana.setTerm('payGroupId', '2026-06-16', monthly.id);
  const groupOf = ({ end }) => (end > '2026-06-15' ? monthly.id : undefined);
  expect(await follow(await shown(loan), groupOf)).toEqual([500, 500, 1000, 1000]);
});

test.each(['the first employer posts first', 'the sister posts first', 'a rehire'])(
  'a cutoff with two payslips has each instalment and allowance once: %s',
  async (way) => {
    const { ana, run, addSister } = await withAna();
    const sister = await addSister(startDate);
    await ana.add(deductionApi.create, LOAN);
    await ana.add(deductionApi.create, HMO);
    await ana.add(earningApi.create, FARES);
    if (way === 'a rehire') await ana.separate('2026-06-05').then(() => ana.rehire('2026-06-10'));
    else await ana.transfer('2026-06-10', sister.id, { carriesLoans: true });

    const groups = way === 'the sister posts first' ? [sister.id, undefined] : [undefined, sister.id];
    async function linesOf(date) {
      const payslips = [...(await run(date, groups[0])), ...(await run(date, groups[1]))];
      return ['loan', 'standing', FARES.kind].map((code) => payslips.flatMap((payslip) => amountsOf(payslip, code)));
    }
    const calledIn = way === 'a rehire';
    expect(await linesOf('2026-06-01')).toEqual([[calledIn ? 3000_00 : 500_00], [400_00], [300_00]]);
    expect(await linesOf('2026-06-16')).toEqual([calledIn ? [] : [500_00], [400_00], [300_00]]);
  },
);

test('the review names arrears that take most of a returning worker’s pay, and they can be spread', async () => {
  const { hr, ana, run, draft, stored, shown, follow } = await withAna({});
  const loan = await ana.add(deductionApi.create, { ...LOAN, principal: 18_000_00 });
  const spread = () => hr(loanApi.spread, { id: loan.id, payslips: 3 });
  expect(await refusalOf(spread())).toMatchObject({ code: 'no_effect' });
  await run('2026-06-01');
  await run('2026-06-16');
  await ana.work('2026-07-01', '2026-08-31');
  const found = async () =>
    (await stored(await draft('2026-07-01')))[0].problems.filter(({ subjectId }) => subjectId === loan.id);
  expect((await found()).map(({ kind }) => kind)).toContain('heavy_arrears');

  await spread();
  expect(await found()).toEqual([]);
  expect(await follow(await shown(loan))).toEqual([5000, 5000, 5000, 3000]);
  expect(await hr(deductionApi.get, { id: loan.id })).toMatchObject({
    status: 'paid',
    arrears: 0,
    arrearsPerPeriod: null,
  });
});

test('a payment dated before its loan, or in the future, is refused', async () => {
  const { hr, ana } = await withAna();
  const { id } = await ana.add(deductionApi.create, LOAN);
  for (const paidOn of ['2026-05-31', '2027-02-02'])
    expect((await refusalOf(hr(loanApi.payEarly, { id, amount: 100_00, paidOn }))).fields).toHaveProperty('paidOn');
  expect(await hr(loanApi.ledger, { id })).toEqual([]);
});
