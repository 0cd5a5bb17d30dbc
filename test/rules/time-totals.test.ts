import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeAttendance } from '@/server/rules/attendance/attendance';
import { exemptSharesOf } from '@/server/rules/pay/minimum-wage';
import { timePay } from '@/server/rules/pay/time-pay';
import { LAW } from '@/server/rules/statutory/tables';
import { datesIn, isWithin, weekdayOf } from '@/shared/calendar';
import { minuteAt } from '@/shared/company-time';
import { sumOf } from '@/shared/money';
import { approved, factsOf, june, shiftOf } from '@/test/support/attendance';

const CUTOFF = { start: june(1), end: june(15) };
const RAISED_ON = june(9);
const HOLIDAY_EVE = june(11);
const HOLIDAYS = [
  { date: june(3), type: 'special_non_working', occasion: 'special' },
  { date: june(6), type: 'special_non_working', occasion: 'specialRestDay' },
  { date: june(12), type: 'regular', occasion: 'holiday' },
  { date: june(13), type: 'regular', occasion: 'doubleHolidayRestDay' },
  { date: june(13), type: 'regular', occasion: 'doubleHolidayRestDay' },
].map((holiday) => ({ ...holiday, name: 'Holiday' }));
const NIGHT_FROM_MIN = 22 * 60;

const occasionOn = (date) =>
  HOLIDAYS.find((holiday) => holiday.date === date)?.occasion ??
  (['sat', 'sun'].includes(weekdayOf(date)) ? 'restDay' : 'ordinary');

const aDay = fc.record({
  what: fc.constantFrom('works', 'works', 'works', 'stays home', 'takes leave'),
  lateMin: fc.constantFrom(0, 0, 17, 95),
  /** Past the shift's end, or short of it. */
  leavesMin: fc.constantFrom(0, 0, -7, -130, 35, 60),
});
const aLife = fc.record({
  startHour: fc.constantFrom(8, 13, 14),
  rate: fc.constantFrom(
    { kind: 'daily', amount: 695_00 },
    { kind: 'daily', amount: 833_33 },
    { kind: 'hourly', amount: 107_50 },
    { kind: 'monthly', amount: 27_345_00 },
  ),
  isRaised: fc.boolean(),
  days: fc.array(aDay, { minLength: 15, maxLength: 15 }),
});

/** The same days told twice: as punches with their requests, and as a clerk would add them up. */
function told({ startHour, isRaised, days }) {
  const parts = (
    isRaised
      ? [
          { start: june(1), end: june(8) },
          { start: RAISED_ON, end: june(15) },
        ]
      : [CUTOFF]
  ).map((part) => ({
    ...part,
    figures: { daysWorked: 0 },
  }));
  const punches = [];
  const requests = [];
  for (const [index, date] of datesIn(CUTOFF).entries()) {
    const { what, leavesMin } = days[index];
    const { figures } = parts.find((part) => isWithin(date, part));
    const add = (figure, amount) => (figures[figure] = (figures[figure] ?? 0) + Math.max(0, amount));
    const occasion = occasionOn(date);
    const isOrdinary = occasion === 'ordinary';
    if (what === 'takes leave' && isOrdinary) {
      requests.push({ ...approved('leave', index + 1), days: null });
      add('paidLeaveDays', 1);
    }
    if (what === 'stays home' && date === HOLIDAY_EVE) add('absencesBeforeHoliday', 1);
    if (what !== 'works') continue;

    const lateMin = isOrdinary ? days[index].lateMin : 0;
    const end = (startHour + 9) * 60;
    const punch = (type, minutes) => ({ id: date + type, type, at: minuteAt(date, '00:00') + minutes });
    punches.push(punch('in', startHour * 60 + lateMin), punch('out', end + leavesMin));
    if (leavesMin > 0)
      requests.push({
        ...approved('ot', index + 1, { timeFrom: '00:00' }),
        days: [{ date, from: end, to: end + leavesMin }],
      });
    add('daysWorked', Number(isOrdinary));
    add('lateMin', lateMin);
    if (isOrdinary) add('undertimeMin', -leavesMin);
    else add(`${occasion}Min`, 480 + Math.min(0, leavesMin));
    add(`${occasion}OvertimeMin`, leavesMin);
    add(`${occasion}NightMin`, end + Math.min(0, leavesMin) - NIGHT_FROM_MIN);
    add(`${occasion}NightOvertimeMin`, end + leavesMin - Math.max(end, NIGHT_FROM_MIN));
  }
  const hour = (count) => `${String(count).padStart(2, '0')}:00`;
  const facts = factsOf([], { shift: shiftOf(hour(startHour), hour(startHour + 9)), holidays: HOLIDAYS });
  const { schedules, history } = facts;
  return {
    byPunches: { ...facts, punches, requests },
    byTotals: {
      ...facts,
      totals: parts.map((part) => ({ ...part, source: null, schedules, employments: history.employments })),
    },
  };
}

function priced(facts, rates) {
  const days = computeAttendance(facts, CUTOFF, Infinity);
  const time = {
    ...facts,
    days,
    rates,
    span: { ...CUTOFF, period: CUTOFF, frequency: 'semi_monthly', firstPeriodStart: june(1) },
    employment: { ...facts.history.employments[0], terms: facts.history.terms, ownDates: CUTOFF },
    offices: new Map([['Makati', { wageRegion: 'NCR', wageTier: null }]]),
    sssLeave: [],
  };
  const earned = timePay(time, LAW);
  return {
    lines: earned.map(({ line: { code, amount, unpaidTime }, parts }) => ({ code, amount, unpaidTime, parts })),
    taxFree: exemptSharesOf(time, earned, LAW),
    daysWorked: days.filter(({ record }) => record.regularMin).length,
  };
}

test('totals pay what the punches behind them would, line by line', () => {
  const taxFree = new Set();
  fc.assert(
    fc.property(aLife, (life) => {
      const { rate, isRaised } = life;
      const rates = [
        { ...rate, from: '2020-01-01' },
        ...(isRaised ? [{ ...rate, amount: rate.amount + 61_07, from: RAISED_ON }] : []),
      ];
      const { byPunches, byTotals } = told(life);
      const pay = priced(byTotals, rates);
      expect(pay).toEqual(priced(byPunches, rates));
      taxFree.add(pay.taxFree.basic);
      const days = computeAttendance(byTotals, CUTOFF, Infinity);
      expect(days.filter(({ record, unfitFigure }) => record.exceptions.length || unfitFigure)).toEqual([]);
      expect(computeAttendance(byTotals, { start: june(10), end: june(10) }, Infinity)).toEqual([days[9]]);
    }),
    { seed: 21, numRuns: 200 },
  );
  // Minimum-wage earners were among them, and so were those whom the raise took above it.
  expect([taxFree.has(0), taxFree.has(1), taxFree.size > 2]).toEqual([true, true, true]);
});

test('two employments within some totals share them', () => {
  const facts = factsOf([]);
  const employments = [
    { hiredOn: '2020-01-01', separatedOn: june(7) },
    { hiredOn: june(8), separatedOn: null },
  ];
  const figures = { daysWorked: 9, ordinaryOvertimeMin: 240 };
  const totals = [{ ...CUTOFF, figures, source: null, employments, schedules: facts.schedules }];
  const lines = employments.flatMap(
    (employment) =>
      priced({ ...facts, totals, history: { ...facts.history, employments: [employment] } }, [
        { from: '2020-01-01', kind: 'daily', amount: 960_00 },
      ]).lines,
  );
  expect(sumOf(lines, ({ amount }) => amount)).toBe(9 * 960_00 + 4 * 150_00);
});
