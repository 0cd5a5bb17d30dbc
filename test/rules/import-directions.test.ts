import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeAttendance, withNeighbours } from '@/server/rules/attendance/attendance';
import { planDays } from '@/server/rules/attendance/plan';
import { directionsOf, withoutRepeats } from '@/server/rules/imports/directions';
import { isWithin } from '@/shared/calendar';
import { dateOfMinute, minuteAt, nextMinuteShowing } from '@/shared/company-time';
import { approved, at, DAY_SHIFT, factsOf, june, NIGHT_SHIFT, weekOf } from '@/test/support/attendance';
import { ALL_DAY, FLEXIBLE, MORNING, rostered, SPLIT } from '@/test/support/rosters';

/** Taps follow each other from `date` on, each written `07:58` or, with its key, `07:58=out`. A `+` skips a day. */
function directions(written, { shift = DAY_SHIFT, ...others } = {}, date = june(1)) {
  const facts = factsOf([], { schedules: [{ from: '2020-01-01', shift, restDays: ['sun'] }], ...others });
  const plans = planDays(facts, { start: '2026-05-30', end: '2026-06-09' });
  let minute = minuteAt(date, '00:00');
  const taps = written.split(' ').map((tap) => {
    const [, skip, time, pressed = null] = tap.match(/(\+?)([\d:]+)=?(\w+)?/);
    minute = nextMinuteShowing(time, minute) + (skip ? 1440 : 0);
    return { minute, pressed };
  });
  return directionsOf(withoutRepeats(taps, plans), plans)
    .map(({ type }) => type)
    .join(' ');
}

test.each([
  ['no keys', '07:58 17:02 08:03 21:30', 'in out in out'],
  ['one key for everything', '07:58=out 17:02=out', 'in out'],
  ['lunch', '07:58 12:01 12:55 17:02', 'in out in out'],
  ['half of lunch', '07:58 12:01 17:02', 'in out out'],
  ['a morning only', '07:58 12:01', 'in out'],
  ['an afternoon only', '13:00 17:02', 'in out'],
  ['no out after lunch', '07:58 12:01 12:55', 'in out in'],
  ['a forgotten out, which spoils no later day', '07:58 07:55 17:00', 'in in out'],
  ['a forgotten in', '17:02 07:55 17:00', 'out in out'],
  ['two taps on arriving and no out', '07:50 07:58', 'in in'],
  ['a repeat that corrects the key', '07:58=out 07:59=in 17:02=out 17:04=out', 'in out'],
  ['a wrong key in the morning', '07:58=out 17:02=out 08:00=in', 'in out in'],
  ['a wrong key after overtime', '07:58=in 20:00=in 08:00=in 17:00=out', 'in out in out'],
  ['both keys wrong', '07:58=out 17:02=in', 'in out'],
  ['overtime begun and not ended', '07:58=in 17:02=out 17:30=in', 'in out in'],
  ['right keys, with the morning in forgotten', '12:00=out 13:00=in 17:00=out', 'out in out'],
  ['right keys on nights that are not rostered', '22:00=in 06:00=out 22:00=in 06:00=out', 'in out in out'],
  ['right keys on long nights that are not rostered', '19:00=in 08:00=out 19:00=in 08:00=out', 'in out in out'],
  ['a corrected key after a forgotten out', '08:05=in 07:58=out 07:59=in 17:02=out', 'in in out'],
  ['a corrected key on leaving', '07:58=in 17:02=in 17:03=out', 'in out'],
  ['a key that stays as it was last pressed', '07:58=in 17:02=in 07:58=out 17:02=out', 'in out in out'],
  ['outs forgotten on two days running', '07:58 07:55 07:52 17:00', 'in in in out'],
  ['a late arrival, so far', '10:45', 'in'],
  ['an out past the day’s window', '07:58 02:30', 'in out'],
])('a day shift with %s', (_name, taps, expected) => expect(directions(taps)).toBe(expected));

test('a night shift crosses midnight', () => {
  expect(directions('06:02 21:55 02:00 02:58 06:05 21:50', { shift: NIGHT_SHIFT })).toBe('out in out in out in');
});

test('a rest day’s shift starts at its first tap', () => {
  expect(directions('19:30 04:30 08:00 17:00', {}, june(7))).toBe('in out in out');
  expect(directions('09:00 07:58 17:00', {}, june(7))).toBe('in in out');
});

const nightThenMorning = { shift: MORNING, roster: [rostered(1, NIGHT_SHIFT)] };
const alternateDays = { shift: ALL_DAY, roster: [rostered(2), rostered(4)] };
const earlyOvertime = { shift: DAY_SHIFT, requests: [approved('ot', 2, { timeFrom: '02:00', timeTo: '08:00' })] };

test.each([
  ['keys on a rostered night that runs into the next shift', nightThenMorning, '21:55=in 07:05=out', 'in out'],
  ['the same with no keys', nightThenMorning, '21:55 07:05', 'in out'],
  ['an out and an in between two duties', nightThenMorning, '21:55=in 06:00=out 06:01=in 14:02=out', 'in out in out'],
  ['the same, each tapped twice', nightThenMorning, '21:55=in 06:00=out 06:00=out 06:01=in 06:02=in', 'in out in'],
  ['the same, not yet rostered', { shift: MORNING }, '21:55=in 06:00=out 06:01=in 14:02=out', 'in out in out'],
  [
    'a night, and then a morning on a rest day',
    { shift: MORNING, roster: [rostered(1, NIGHT_SHIFT), rostered(2)] },
    '21:55 05:56 05:59 14:07',
    'in out in out',
  ],
  ['a split shift', { shift: SPLIT }, '05:58 10:02 15:57 20:01', 'in out in out'],
  ['a split shift with its first out forgotten', { shift: SPLIT }, '05:58 15:57 20:01', 'in in out'],
  ['a split shift with its last out forgotten', { shift: SPLIT }, '05:58 10:02 15:57 05:55 10:01', 'in out in in out'],
  ['a flexible shift begun at its latest', { shift: FLEXIBLE }, '11:55 21:00 11:50', 'in out in'],
  ['24-hour duties on alternate days', alternateDays, '07:55 +08:05 07:55 +08:05', 'in out in out'],
  ['24-hour duties with an out forgotten', alternateDays, '07:55 +07:50 +08:05', 'in in out'],
  ['early overtime after a forgotten out', earlyOvertime, '07:58 01:55 17:02', 'in in out'],
])('%s', (_name, facts, taps, expected) => expect(directions(taps, facts)).toBe(expected));

const keyless = (minutes) => minutes.map((minute) => ({ id: `${minute}`, at: minute, type: 'in', typeInferred: true }));

test('one tap with no key between two duties ends the first and begins the second', () => {
  const { record } = weekOf([], { ...nightThenMorning, punches: keyless(['1 21:55', '2 06:00', '2 14:02'].map(at)) });
  expect([record(1), record(2)]).toMatchObject(Array(2).fill({ regularMin: 420, exceptions: [] }));
});

test('it does so too where the breaks are tapped', () => {
  const taps = ['1 21:42', '2 01:31', '2 02:29', '2 06:00', '2 09:31', '2 10:27', '2 14:01'];
  const { record } = weekOf([], { ...nightThenMorning, punches: keyless(taps.map(at)) });
  expect([record(1), record(2)]).toMatchObject(Array(2).fill({ regularMin: 420, exceptions: [] }));
});

test.each([
  ['a short break and no last tap', ['1 07:58', '1 12:01', '1 12:25'], ['double_punch']],
  ['a second tap on arriving', ['1 07:40', '1 08:02', '1 17:02'], []],
  ['a second tap on leaving', ['1 07:58', '1 17:02', '1 17:25'], []],
])('like taps with no key are flagged only inside the shift: %s', (_name, taps, exceptions) => {
  expect(weekOf([], { punches: keyless(taps.map(at)) }).record(1).exceptions).toEqual(exceptions);
});

test('an approved missed in turns the tap after it into an out', () => {
  const punches = keyless([at('1 11:00')]);
  const requests = [approved('missed_punch', 1, { timeFrom: '08:00' })];
  expect(weekOf([], { punches }).record(1)).toMatchObject({ regularMin: 0, exceptions: ['no_out'] });
  expect(weekOf([], { punches, requests }).record(1)).toMatchObject({ regularMin: 180, exceptions: [] });
});

test('taps with no key give the same day in whatever range it is read', () => {
  const shift = fc.constantFrom(DAY_SHIFT, NIGHT_SHIFT, MORNING, SPLIT, FLEXIBLE, ALL_DAY, undefined);
  const minute = fc.noBias(fc.integer({ min: at('1 00:00'), max: at('16 00:00') }));
  fc.assert(
    fc.property(
      fc.array(shift, { minLength: 15, maxLength: 15 }),
      fc.uniqueArray(minute, { minLength: 15, maxLength: 45 }),
      (shifts, minutes) => {
        const facts = factsOf([], { roster: shifts.map((each, index) => rostered(index + 1, each)) });
        const taps = keyless(minutes.toSorted((a, b) => a - b));
        const eighthIn = (range) => {
          const punches = taps.filter((tap) => isWithin(dateOfMinute(tap.at), withNeighbours(range)));
          return computeAttendance({ ...facts, punches }, range, Infinity).find(({ plan }) => plan.date === june(8));
        };
        const alone = eighthIn({ start: june(8), end: june(8) });
        expect(alone.record).toEqual(eighthIn({ start: june(1), end: june(15) }).record);
      },
    ),
    { seed: 3, numRuns: 500 },
  );
});
