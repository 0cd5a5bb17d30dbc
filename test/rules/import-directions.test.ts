import { expect, test } from 'vitest';
import { planDays } from '@/server/rules/attendance/plan';
import { directionsOf, withoutRepeats } from '@/server/rules/imports/directions';
import { minuteAt, nextMinuteShowing } from '@/shared/company-time';
import { factsOf, shiftOf } from '@/test/support/attendance';

/** Taps follow each other from `date` on, each written `07:58` or, with its key, `07:58=out`. */
function directions(hours, written, date = '2026-06-01') {
  const [start, end] = hours.split('-');
  const facts = factsOf([], { schedules: [{ from: '2020-01-01', shift: shiftOf(start, end), restDays: ['sun'] }] });
  let minute = minuteAt(date, '00:00');
  const taps = written
    .split(' ')
    .map((tap) => ({ minute: (minute = nextMinuteShowing(tap.slice(0, 5), minute)), pressed: tap.slice(6) || null }));
  return directionsOf(withoutRepeats(taps), planDays(facts, { start: '2026-05-30', end: '2026-06-09' })).join(' ');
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
  ['an out past the day’s window', '07:58 02:30', 'in out'],
])('a day shift with %s', (_name, taps, expected) => expect(directions('08:00-17:00', taps)).toBe(expected));

test('a night shift crosses midnight', () => {
  expect(directions('22:00-06:00', '06:02 21:55 02:00 02:58 06:05 21:50')).toBe('out in out in out in');
});

test('a rest day’s shift starts at its first tap', () => {
  expect(directions('08:00-17:00', '19:30 04:30 08:00 17:00', '2026-06-07')).toBe('in out in out');
  expect(directions('08:00-17:00', '09:00 07:58 17:00', '2026-06-07')).toBe('in in out');
});
