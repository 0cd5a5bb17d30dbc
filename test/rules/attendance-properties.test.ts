import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeAttendance } from '@/server/rules/attendance/attendance';
import { planDays } from '@/server/rules/attendance/plan';
import { minutesBeforeBreakOf } from '@/shared/api/shifts';
import { spansOf } from '@/server/rules/attendance/stretches';
import { intersect, lengthOf } from '@/shared/attendance/spans';
import { DAY_MIN } from '@/shared/company-time';
import { sumOf } from '@/shared/money';
import { approved, at, DAY_SHIFT, factsOf, june, NIGHT_SHIFT, shiftOf } from '@/test/support/attendance';

const RUNS = { seed: 2026, numRuns: 300 };
const WEEK = { start: june(1), end: june(7) };
const AROUND_THE_WEEK = { start: '2026-05-29', end: june(12) };

const anyShift = fc.constantFrom(
  DAY_SHIFT,
  NIGHT_SHIFT,
  shiftOf('06:00', '14:00', { breakMin: 30, breakPaid: true, gapsUnpaid: true }),
  shiftOf('14:00', '22:00', { breakMin: 0, otThresholdMin: 30 }),
  shiftOf('00:00', '09:00', { gapsUnpaid: true }),
  shiftOf('19:00', '07:00', { breakStart: '00:00' }),
  shiftOf('07:00', '07:00', { breakMin: 0 }),
  shiftOf('17:00', '21:00', { breakMin: 0 }),
  shiftOf('16:00', '06:00', { breakMin: 360, gapsUnpaid: true }),
  shiftOf('07:00', '16:00', { latestStart: '10:00' }),
  shiftOf('07:00', '18:00', { compressedWeek: true }),
);
const forEachDay = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.array(arbitrary, { minLength: 7, maxLength: 7 });
const anyRoster = forEachDay(fc.option(anyShift, { nil: undefined })).map((shifts) =>
  shifts.map((shift, index) => ({ date: june(index + 1), shift, restDay: !shift })),
);

const onTheHour = (hour) => `${String(hour % 24).padStart(2, '0')}:00`;
const anyOvertime = fc
  .record({ day: fc.integer({ min: 1, max: 7 }), hour: fc.nat(23), hours: fc.integer({ min: 1, max: 10 }) })
  .map(({ day, hour, hours }) => approved('ot', day, { timeFrom: onTheHour(hour), timeTo: onTheHour(hour + hours) }));

const byTurns = (minutes) =>
  minutes.map((minute, index) => ({ id: `punch ${index}`, type: index % 2 ? 'out' : 'in', at: minute }));

/** Ins and outs at any hours, some of them forgotten. They are 5 minutes apart or more, so none collapses. */
const anyPunches = fc
  .record({
    ticks: fc.uniqueArray(fc.nat((7 * DAY_MIN) / 5), { minLength: 10, maxLength: 30 }),
    forgotten: fc.array(fc.nat(29)),
  })
  .map(({ ticks, forgotten }) => {
    const minutes = ticks.map((tick) => at('1 00:00') + tick * 5).sort((a, b) => a - b);
    return byTurns(minutes).filter((_, index) => !forgotten.includes(index));
  });

const anyWeek = fc
  .record({ shift: anyShift, roster: anyRoster, requests: fc.array(anyOvertime), punches: anyPunches })
  .map(({ punches, ...schedule }) => ({ ...factsOf([], schedule), punches }));

const daysOf = (facts, range = AROUND_THE_WEEK) => computeAttendance(facts, range, Infinity);
const inEveryWeek = (check) => fc.assert(fc.property(anyWeek, check), RUNS);

function nightMinutesBetween(from, to) {
  let minutes = 0;
  for (let minute = from; minute < to; minute++) if ((minute + 2 * 60) % DAY_MIN < 8 * 60) minutes++;
  return minutes;
}

test('each punch is shown on exactly one day', () =>
  inEveryWeek((facts) => {
    const shown = daysOf(facts).flatMap(({ punches, strays }) => [...punches, ...strays]);
    expect(shown.filter(({ addedBy }) => !addedBy).sort((a, b) => a.at - b.at)).toEqual(facts.punches);
  }));

/** Each two days that have clocked minutes in common. */
function sharedMinutesOf(facts) {
  const days = daysOf(facts).map(({ record }) => ({ ...record, clocked: spansOf(record.stretches) }));
  return days
    .flatMap((day, index) =>
      days.slice(0, index).map((earlier) => ({
        minutes: lengthOf(intersect(day.clocked, earlier.clocked)),
        exceptions: [...day.exceptions, ...earlier.exceptions],
      })),
    )
    .filter(({ minutes }) => minutes > 0);
}

test('where no punch was forgotten, each clocked minute is on at most one day', () =>
  inEveryWeek((facts) => {
    const punches = byTurns(facts.punches.map((punch) => punch.at));
    expect(sharedMinutesOf({ ...facts, punches })).toEqual([]);
  }));

test('a forgotten punch that carries a day over an hour into another’s work shows as a double punch', () =>
  inEveryWeek((facts) => {
    const unshown = sharedMinutesOf(facts).filter(({ exceptions }) => !exceptions.includes('double_punch'));
    expect(unshown.filter(({ minutes }) => minutes > 60)).toEqual([]);
  }));

test('a day is the same in whatever range it is read', () =>
  inEveryWeek((facts) => {
    for (const { record, paidTime } of daysOf(facts, WEEK)) {
      const [alone] = daysOf(facts, { start: record.date, end: record.date });
      expect([alone.record, alone.paidTime]).toEqual([record, paidTime]);
    }
  }));

test('no day pays more than its shift and the overtime that was both approved and clocked', () =>
  inEveryWeek((facts) => {
    for (const { plan, record, paidTime } of daysOf(facts, WEEK)) {
      const clockedMin = sumOf(record.stretches, ({ from, to }) => to - from);
      const paidMin = sumOf(paidTime, ({ kind, minutes }) => (kind === 'break' ? 0 : minutes));
      const mostRegular = plan.restDay ? Math.min(clockedMin, Math.max(plan.regularMinutes, 480)) : plan.regularMinutes;
      expect(record.regularMin).toBeLessThanOrEqual(mostRegular);
      expect(record.paidOtMin).toBeLessThanOrEqual(Math.min(record.approvedOtMin, clockedMin));
      expect(paidMin).toBe(record.regularMin + record.paidOtMin);
    }
  }));

test('no minute is paid twice, or earns the night differential twice', () =>
  inEveryWeek((facts) => {
    for (const { plan, record, paidTime } of daysOf(facts, WEEK).filter((day) => day.paidTime.length)) {
      const from = record.firstIn - plan.terms.graceMin;
      const paidAtNight = sumOf(paidTime, ({ night, minutes }) => (night ? minutes : 0));
      expect(sumOf(paidTime, ({ minutes }) => minutes)).toBeLessThanOrEqual(record.lastOut - from);
      expect(Math.max(paidAtNight, record.nightDiffMin)).toBeLessThanOrEqual(nightMinutesBetween(from, record.lastOut));
    }
  }));

/** The punches of someone who keeps to every shift. Some punch their break, and some work straight into the next. */
function punchesKeepingTo(workdays, habits) {
  const minutes = [];
  workdays.forEach((plan, index) => {
    const { punchesBreak, staysIn } = habits[index];
    const breakFrom = plan.start + minutesBeforeBreakOf(plan.terms);
    if (staysIn && minutes.at(-1) === plan.start) minutes.pop();
    else minutes.push(plan.start);
    if (punchesBreak && plan.terms.breakMin) minutes.push(breakFrom, breakFrom + plan.terms.breakMin);
    minutes.push(plan.end);
  });
  return byTurns(minutes);
}

test('whoever keeps to their roster gets every regular minute, and no exception', () => {
  const anyHabits = forEachDay(fc.record({ punchesBreak: fc.boolean(), staysIn: fc.boolean() }));
  fc.assert(
    fc.property(anyShift, anyRoster, anyHabits, (shift, roster, habits) => {
      const facts = factsOf([], { shift, roster });
      const workdays = planDays(facts, WEEK).filter(({ workday }) => workday);
      fc.pre(workdays.every(({ start }, index) => index === 0 || start >= workdays[index - 1].end));
      for (const { plan, record } of daysOf({ ...facts, punches: punchesKeepingTo(workdays, habits) }, WEEK))
        expect(record).toMatchObject({ regularMin: plan.workday ? plan.regularMinutes : 0, otMin: 0, exceptions: [] });
    }),
    RUNS,
  );
});
