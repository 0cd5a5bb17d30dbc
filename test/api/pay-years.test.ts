import { expect, test } from 'vitest';
import { seededRandom } from '@/dev/random';
import { adjustmentApi } from '@/shared/api/adjustments';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { rateApi } from '@/shared/api/employees';
import { holidayApi } from '@/shared/api/holidays';
import { EARNING_SECTIONS, LINE_SECTIONS } from '@/shared/api/payslips';
import { shiftApi } from '@/shared/api/shifts';
import { addDays, datesIn, earlierOf, weekdayOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { instantOfMinute, minuteAt, nextMinuteShowing, withCompanyOffset } from '@/shared/company-time';
import { sumOf, totalOf } from '@/shared/money';
import { periodsTouching } from '@/shared/pay-calendar';
import { grossOf, taxableOf } from '@/shared/tax-items';
import { serverForTests } from '@/test/support/api';
import { amountsOf, setUpPayroll } from '@/test/support/payroll';
import { wrongSteps } from '@/test/support/workings';

const server = serverForTests();

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

// The tables of 2026, written out again so that the rules are not checked against themselves.
const monthlyShares = (pay, monthlyRate) => ({
  sss: clamp(500_00 * Math.floor((pay + 250_00) / 500_00), 5000_00, 35_000_00) / 20,
  philhealth: Math.floor(Math.round(clamp(monthlyRate, 10_000_00, 100_000_00) / 20) / 2),
  pagibig: Math.round((Math.min(pay, 10_000_00) * (pay > 1500_00 ? 2 : 1)) / 100),
});
const RISES = [
  [250_000_00, 15],
  [400_000_00, 5],
  [800_000_00, 5],
  [2_000_000_00, 5],
  [8_000_000_00, 5],
];
const annualTax = (taxable) =>
  Math.round(sumOf(RISES, ([over, percent]) => Math.max(0, taxable - over) * percent) / 100);

function inventPerson({ between, chance, pick }, shifts, anyDay) {
  const [shift, monthly] = [pick(shifts), chance(0.5)];
  const rate = () => (monthly ? between(15_000_00, pick([40_000_00, 250_000_00])) : between(695_00, 1500_00));
  const [hiredOn, separatedOn] = [chance(0.3) ? anyDay(0, 120) : '2020-01-01', chance(0.3) ? anyDay(150, 300) : null];
  const restDays = pick([['sun'], ['sat', 'sun'], ['wed']]);
  const diligence = pick([0.97, 0.9, 0.1]);
  const written = (minute, type) =>
    `${withCompanyOffset(instantOfMinute(minute)).slice(0, 16).replace('T', ' ')} ${type}`;
  const punches = datesIn({ start: '2026-01-01', end: separatedOn ?? '2026-12-31' })
    .filter((date) => date >= hiredOn && chance(restDays.includes(weekdayOf(date)) ? 0.1 : diligence))
    .flatMap((date) => {
      const start = minuteAt(date, shift.start);
      return [
        written(start + between(-20, 30), 'in'),
        written(nextMinuteShowing(shift.end, start) + between(-30, 150), 'out'),
      ];
    })
    .filter(() => chance(0.99));
  const [loanStart, minimumWageEarner] = [anyDay(0, 140), !monthly && chance(0.3)];
  return {
    fields: {
      hiredOn,
      separatedOn,
      restDays,
      minimumWageEarner,
      shiftId: shift.id,
      rateKind: monthly ? 'monthly' : 'daily',
      rate: rate(),
    },
    punches,
    newRate: {
      from: earlierOf(anyDay(125, 200), separatedOn ?? '2026-12-31'),
      kind: monthly ? 'monthly' : 'daily',
      amount: rate(),
    },
    overtime: [121, 131, 141].map((from) => ({
      type: 'ot',
      dateFrom: anyDay(from, from + 8),
      timeFrom: shift.end,
      timeTo: shift.overtimeEnd,
    })),
    earnings: [
      {
        name: 'Rice',
        kind: 'allowance_nontaxable',
        deMinimis: 'rice',
        recurring: true,
        amount: between(100_00, 3000_00),
        startDate: anyDay(0, 140),
      },
      {
        name: 'Extra',
        kind: pick(['other_comp', 'bonus']),
        recurring: false,
        amount: between(1, 150_000_00),
        startDate: anyDay(121, 149),
      },
    ],
    loan: {
      name: 'Loan',
      principal: between(1000_00, 200_000_00),
      startDate: loanStart,
      endDate: addDays(loanStart, between(0, 400)),
    },
  };
}

function checkPayslip(payslip) {
  const { gross, contributions, tax, deductionsTotal, net, lines, items } = payslip;
  const sum = (sections) => totalOf(lines.filter(({ code }) => sections.includes(LINE_SECTIONS[code])));
  expect([gross, contributions, tax, deductionsTotal]).toEqual(
    [EARNING_SECTIONS, ['contributions'], ['tax'], ['deductions']].map(sum),
  );
  expect(net).toBe(gross - contributions - tax - deductionsTotal);
  expect(net).toBeGreaterThanOrEqual(0);
  expect([grossOf(items), taxableOf(items)]).toEqual([gross, payslip.taxable]);
  expect(lines.flatMap(wrongSteps)).toEqual([]);
}

function checkMonth(month) {
  const paidAs = (code) =>
    sumOf(
      month.flatMap((payslip) => amountsOf(payslip, code)),
      Number,
    );
  const pay = sumOf(month, ({ gross }) => gross) - paidAs('allowance_nontaxable') - paidAs('thirteenth_month');
  const { rateKind, dailyRate, monthlyRate, daysPerYear } = month.at(-1).terms;
  for (const [fund, share] of Object.entries(
    monthlyShares(pay, rateKind === 'daily' ? (dailyRate * daysPerYear) / 12 : monthlyRate),
  ))
    expect(paidAs(fund) + sumOf(month, ({ employer }) => employer.advanced[fund]), `${fund} ${month[0].month}`).toBe(
      pay > 0 ? share : 0,
    );
}

test.each([
  [1, 'semi_monthly', { payLagDays: 0 }, 8],
  [2, 'semi_monthly', { firstCutoffDay: 10, lastCutoffDay: 25, payLagDays: 5 }, 6],
  [3, 'weekly', { payLagDays: 3 }, 4],
  [4, 'monthly', { payLagDays: 0 }, 10],
])('a random year holds together: seed %i, %s', async (seed, frequency, cutoffRules, size) => {
  const random = seededRandom(seed + Number(process.env.PAY_SEED ?? 0));
  const anyDay = (from, to) => addDays('2026-01-01', random.between(from, to));
  const { hr, hire, run, payGroup } = await setUpPayroll(server, {
    frequency,
    cutoffRules,
    firstPeriodStart: '2026-01-01',
  });
  const shifts = [];
  for (const [start, end, overtimeEnd] of [
    ['08:00', '17:00', '19:00'],
    ['22:00', '06:00', '08:00'],
    ['19:00', '07:00', '08:30'],
  ])
    shifts.push({ ...(await hr(shiftApi.create, { name: start, start, end })), overtimeEnd });
  for (let index = 0; index < 16; index++)
    await hr(holidayApi.create, {
      name: `Holiday ${index}`,
      date: anyDay(0, 364),
      type: random.pick(['regular', 'special_non_working']),
    });

  async function enrol(person) {
    const employee = await hire(person.fields);
    for (const earning of person.earnings) await employee.add(earningApi.create, earning);
    return { ...person, employee, loanId: (await employee.add(deductionApi.create, person.loan)).id };
  }
  async function enterChanges({ employee, newRate, overtime }) {
    await hr(rateApi.set, { id: employee.id, ...newRate });
    for (const request of overtime) await employee.approve(request);
  }
  /** Only a charge on a leaver whose final pay holds nothing may be refused. */
  async function adjust({ employee }, posted) {
    const part = random.pick(['basic', 'taxable']);
    const amount = random.between(-30_000_00, 9000_00) || 1;
    await employee.add(adjustmentApi.create, { part, amount, reason: 'Correction' }).catch(({ code }) => {
      const { kind, net } = posted.findLast(({ employeeId }) => employeeId === employee.id);
      expect([code, Math.sign(amount), kind, net]).toEqual(['no_effect', -1, 'final', 0]);
    });
  }
  const people = [];
  for (let index = 0; index < size; index++) people.push(await enrol(inventPerson(random, shifts, anyDay)));
  for (const { employee, punches } of people) await employee.enter(...punches);

  // Two twins of the first: one's punches arrive shuffled, and some of the other's only after they were due.
  const [original, ...others] = people;
  const [shuffled, late] = [await enrol(original), await enrol(original)];
  const piles = [...groupBy(original.punches.toReversed(), () => random.between(1, 4)).values()];
  for (const pile of piles) await shuffled.employee.enter(...pile);
  await late.employee.enter(...piles.slice(1).flat());
  for (const twin of [original, shuffled]) await enterChanges(twin);

  const periods = periodsTouching(payGroup, { start: '2026-01-01', end: '2026-12-31' }).filter(
    ({ payDate }) => payDate < '2027',
  );
  const all = [];
  for (const period of periods) {
    if (period === periods.find(({ start }) => start >= '2026-09-01')) {
      await late.employee.enter(...piles[0]);
      for (const person of [late, ...others]) await enterChanges(person);
      for (const person of others) await adjust(person, all);
    }
    all.push(...(await run(period.end)));
  }

  all.forEach(checkPayslip);
  const yearOf = ({ employee }) => all.filter(({ employeeId }) => employeeId === employee.id);
  for (const person of [...people, late]) {
    const year = yearOf(person);
    groupBy(year, ({ month }) => month).forEach(checkMonth);
    const short = annualTax(sumOf(year, ({ taxable }) => taxable)) - sumOf(year, ({ tax }) => tax);
    // Tax can fall short only where the last payslip had nothing left to take it from.
    expect(year.at(-1).net + year.at(-1).deductionsTotal > 0 ? short : Math.min(0, short)).toBe(0);
    const [{ balance }, ledger] = await Promise.all(
      [deductionApi.get, loanApi.ledger].map((route) => hr(route, { id: person.loanId })),
    );
    expect(totalOf(ledger) + balance).toBe(person.loan.principal);
    expect(ledger.map(({ amount }) => amount)).toEqual(
      year.flatMap((payslip) => amountsOf(payslip, 'loan')).filter(Boolean),
    );
  }

  const figures = (person) => yearOf(person).map(({ lines }) => lines.map(({ label, amount }) => [label, amount]));
  expect(figures(shuffled)).toEqual(figures(original));
  const payForTime = (person) =>
    totalOf(
      yearOf(person)
        .flatMap(({ lines }) => lines)
        .filter(({ code }) => code === 'adjustment' || LINE_SECTIONS[code] === 'time'),
    ) + sumOf(Object.values(yearOf(person).at(-1).carry.owed ?? {}), Number);
  expect(payForTime(late)).toBe(payForTime(original));
});
