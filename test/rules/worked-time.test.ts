import { describe, expect, test } from 'vitest';
import { LAW } from '@/server/rules/statutory/tables';
import { approved, at, DAY_SHIFT, june, NIGHT_SHIFT, paid, shiftOf, weekOf } from '@/test/support/attendance';

const outBetween = (from, to) => ['2 08:00 in', `2 ${from} out`, `2 ${to} in`, '2 17:00 out'];

describe('a paid break', () => {
  const terms = { breakMin: 30, breakPaid: true };
  const shift = shiftOf('08:00', '16:00', terms);

  test('is regular time, punched or not', () => {
    expect(weekOf(['2 08:00 in', '2 16:00 out'], { shift }).record(2).regularMin).toBe(480);
    expect(weekOf(outBetween('12:00', '12:30'), { shift }).record(2).regularMin).toBe(480);
  });

  test('doesn’t come off a rest day', () => {
    expect(weekOf(['6 10:00 in', '6 18:00 out'], { shift }).record(6).regularMin).toBe(480);
  });

  test('can’t be paid again as overtime', () => {
    const requests = [approved('ot', 2, { timeFrom: '11:45', timeTo: '12:15' })];
    expect(paid(weekOf(['2 08:00 in', '2 16:00 out'], { shift, requests }).day(2), 'overtime')).toBe(0);
  });

  test.each([
    ['10:30', 480],
    ['10:50', 460],
  ])('covers its own length of unpaid gaps: out from 10:00 to %s leaves %i minutes', (back, regularMin) => {
    const strict = shiftOf('08:00', '16:00', { ...terms, gapsUnpaid: true });
    expect(weekOf(outBetween('10:00', back), { shift: strict }).record(2).regularMin).toBe(regularMin);
  });
});

describe('a gap', () => {
  const decided = (decision) => ({ reviews: [{ date: june(2), exception: 'long_gap', decision }] });

  test('is long once it passes the break by over 30 minutes', () => {
    expect(weekOf(outBetween('12:00', '13:30')).record(2).exceptions).toEqual([]);
    expect(weekOf(outBetween('12:00', '13:31')).record(2).exceptions).toEqual(['long_gap']);
  });

  test('costs nothing when it is excused', () => {
    expect(weekOf(outBetween('14:00', '16:30'), decided('excused')).record(2).regularMin).toBe(480);
  });

  test('counts as the break when it is docked, wherever it fell', () => {
    expect(weekOf(outBetween('14:00', '16:30'), decided('docked')).record(2)).toMatchObject({
      regularMin: 390,
      gapMin: 150,
      exceptions: [],
    });
  });

  test('that is unpaid and shorter than the break leaves the rest of the break to come off', () => {
    const shift = shiftOf('08:00', '17:00', { gapsUnpaid: true });
    expect(weekOf(outBetween('09:00', '09:20'), { shift }).record(2).regularMin).toBe(480);
  });
});

describe('overtime approved for the break', () => {
  test('earns the night differential once', () => {
    const requests = [approved('ot', 2, { timeFrom: '01:30', timeTo: '02:30' })];
    const day = weekOf(['2 22:00 in', '3 06:00 out'], { shift: NIGHT_SHIFT, requests }).day(2);
    expect(day.record.nightDiffMin).toBe(480);
    expect(['regular', 'overtime', 'break'].map((kind) => paid(day, kind))).toEqual([420, 60, 0]);
  });

  test('adds nothing where an unpaid gap already made that hour regular', () => {
    const shift = shiftOf('08:00', '17:00', { gapsUnpaid: true });
    const requests = [approved('ot', 2, { timeFrom: '12:00', timeTo: '13:00' })];
    const day = weekOf(outBetween('14:00', '15:00'), { shift, requests }).day(2);
    expect([paid(day, 'regular'), paid(day, 'overtime')]).toEqual([480, 0]);
  });
});

describe('work on a rest day', () => {
  const punches = ['6 08:00 in', '6 12:00 out'];
  const policies = LAW.premiums.map((policy) => ({ ...policy, restDayWorkNeedsApproval: true }));

  test('is paid though nobody planned it, and counted for review', () => {
    const day = weekOf(punches).day(6);
    expect([paid(day, 'regular'), day.unplannedMin]).toEqual([240, 240]);
  });

  test('waits where the company requires an approval', () => {
    expect(weekOf(punches, { policies }).day(6)).toMatchObject({
      paidTime: [],
      unplannedMin: 0,
      needsApproval: [[at('6 08:00'), at('6 12:00')]],
    });
  });

  test.each(['ot', 'ob'])('is then paid as far as a request of type %s covers it', (type) => {
    const requests = [approved(type, 6, { timeFrom: '08:00', timeTo: '11:00' })];
    const day = weekOf(punches, { policies, requests }).day(6);
    expect(paid(day, 'regular')).toBe(180);
    expect(day.needsApproval).toEqual([[at('6 11:00'), at('6 12:00')]]);
  });

  test('needs no approval when it is rostered', () => {
    const roster = [{ date: june(6), shift: DAY_SHIFT, restDay: true }];
    expect(paid(weekOf(punches, { policies, roster }).day(6), 'regular')).toBe(240);
  });
});

describe('official business', () => {
  const away = (timeFrom, timeTo) => ({ requests: [approved('ob', 2, { timeFrom, timeTo })] });

  test('moves a shift that it misses', () => {
    expect(weekOf([], away('18:00', '03:00')).record(2)).toMatchObject({
      hours: [at('2 18:00'), at('3 03:00')],
      regularMin: 480,
      lateMin: 0,
      exceptions: [],
    });
  });

  test('leaves a shift that it touches', () => {
    expect(weekOf([], away('16:00', '20:00')).record(2)).toMatchObject({ regularMin: 60, otMin: 180 });
  });

  test('leaves the shift of a day that has another punch', () => {
    expect(weekOf(['2 08:00 in', '2 17:00 out'], away('18:00', '21:00')).record(2)).toMatchObject({
      hours: [at('2 08:00'), at('2 17:00')],
      regularMin: 480,
      otMin: 180,
    });
  });

  test('makes no gap between two errands', () => {
    const requests = [...away('09:00', '10:00').requests, ...away('15:00', '16:00').requests];
    expect(weekOf(['2 08:00 in', '2 17:00 out'], { requests }).record(2)).toMatchObject({ gapMin: 0, exceptions: [] });
  });
});

describe('overtime after a flexible shift', () => {
  const facts = {
    shift: shiftOf('07:00', '16:00', { latestStart: '10:00' }),
    requests: [approved('ot', 2, { timeFrom: '19:00', timeTo: '21:00' })],
  };

  test('moves with the shift’s end', () => {
    expect(paid(weekOf(['2 07:30 in', '2 18:30 out'], facts).day(2), 'overtime')).toBe(120);
  });

  test('stays where a call-back was worked', () => {
    const punches = ['2 07:30 in', '2 16:30 out', '2 19:00 in', '2 21:00 out'];
    expect(paid(weekOf(punches, facts).day(2), 'overtime')).toBe(120);
  });
});
