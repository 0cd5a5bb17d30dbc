import { expect, test } from 'vitest';
import { SHIFT_PRESETS } from '@/app/admin/schedules/shift-presets';
import { shiftApi } from '@/shared/api/shifts';
import { explainShift, formatShiftHours } from '@/shared/shift-wording';

const check = (fields) => shiftApi.create.input.safeParse({ name: 'Shift', ...fields });

test.each([
  ['Office hours', '8:00 AM – 5:00 PM', 'A break of 1 h at 12:00 PM is unpaid. Time after the shift is overtime'],
  ['Split', '10:00 AM – 2:00 PM, 5:00 PM – 9:00 PM', 'Time clocked out counts as the break'],
  ['Flexible', '9 h, starting 7:00 AM – 10:00 AM', 'between 7:00 AM and 10:00 AM, and ends 9 h later'],
  ['Paid break', '6:00 AM – 2:00 PM', 'A break of 30 min is paid.'],
  ['Clocked breaks', '8:00 AM – 5:00 PM', 'and any more is unpaid'],
])('the preset “%s” is eight regular hours: %s', (preset, hours, meaning) => {
  const shift = check(SHIFT_PRESETS[preset]).data;
  expect(formatShiftHours(shift)).toBe(hours);
  expect(explainShift(shift)).toEqual({ title: 'Pays 8 h of regular time', message: expect.stringContaining(meaning) });
});

test.each([
  [
    SHIFT_PRESETS['24-hour'],
    'Pays 8 h of regular time and 16 h of overtime',
    '24 hours from 7:00 AM, ending the next day',
  ],
  [{ start: '18:00', end: '06:00' }, 'Pays 8 h of regular time and 3 h of overtime', 'needs no request'],
  [{ start: '07:00', end: '18:00', compressedWeek: true }, 'Pays 10 h of regular time', 'once it is approved'],
  [{ start: '08:00', end: '12:00', breakMin: 0 }, 'Pays 4 h of regular time', 'regular pay up to 8 hours'],
])('a shift says what of it is overtime: %o', (fields, title, meaning) => {
  expect(explainShift(check(fields).data)).toEqual({ title, message: expect.stringContaining(meaning) });
});

test.each([
  [{ start: '08:00', end: '17:00', latestStart: '08:00' }, 'latestStart'],
  [{ start: '08:00', end: '17:00', latestStart: '07:00' }, 'latestStart'],
  [{ start: '08:00', end: '08:00', latestStart: '09:00' }, 'latestStart'],
  [{ start: '08:00', end: '08:00', compressedWeek: true }, 'compressedWeek'],
  [{ start: '08:00', end: '12:00', breakMin: 240 }, 'breakMin'],
  [{ start: '10:00', end: '21:00', breakMin: 300, breakStart: '17:00' }, 'breakStart'],
])('a shift that can’t be meant is refused: %o', (fields, blamed) => {
  expect(check(fields).error.issues.map(({ path }) => path.join())).toEqual([blamed]);
});
