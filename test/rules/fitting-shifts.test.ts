import { describe, expect, test } from 'vitest';
import { fittingShifts } from '@/server/rules/attendance/fitting-shifts';
import { at, DAY_SHIFT, factsOf, june, NIGHT_SHIFT, shiftOf } from '@/test/support/attendance';

describe('a shift offered for stray punches', () => {
  const shifts = [shiftOf('06:00', '15:00'), shiftOf('07:00', '16:00'), NIGHT_SHIFT, DAY_SHIFT];
  const offered = (punches, facts, day) =>
    fittingShifts(factsOf(punches, facts), june(day), shifts, at('20 00:00')).map(({ date, shift, regularMin }) => [
      date,
      shift.name,
      regularMin,
    ]);

  test('pays a night worker called in by day, closest fit first, and leaves out a poor fit', () => {
    expect(offered(['3 08:00 in', '3 17:00 out'], { shift: NIGHT_SHIFT }, 3)).toEqual([
      [june(3), '08:00–17:00', 480],
      [june(3), '07:00–16:00', 420],
    ]);
  });

  test('is the clock-in’s, for a clock-out after midnight', () => {
    expect(offered(['2 22:00 in', '3 03:00 out'], {}, 2)[0]).toEqual([june(2), '22:00–06:00', 240]);
    expect(offered(['2 22:00 in', '3 06:00 out'], {}, 2)[0]).toEqual([june(2), '22:00–06:00', 420]);
  });

  test('fits a swap that nobody rostered, though its punches lie in the usual window', () => {
    const facts = { shift: shiftOf('03:00', '09:00', { breakMin: 0 }) };
    expect(offered(['2 08:00 in', '2 17:00 out'], facts, 2)[0]).toEqual([june(2), '08:00–17:00', 480]);
  });

  test('never strands another punch', () => {
    expect(offered(['3 15:00 in', '3 17:00 out', '3 22:00 in', '4 06:00 out'], { shift: NIGHT_SHIFT }, 3)).toEqual([]);
  });
});
