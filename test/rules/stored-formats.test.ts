import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { storedDays } from '@/server/db/stored/days';
import { storedFormat } from '@/server/db/stored/format';
import { minuteAt } from '@/shared/company-time';

const first = storedFormat('a rate', z.strictObject({ pesos: z.int() }));
const second = first.followedBy(z.strictObject({ centavos: z.int() }), ({ pesos }) => ({ centavos: pesos * 100 }));
const third = second.followedBy(z.array(z.int()), ({ centavos }) => [centavos]);

test('a value of any earlier format is read as the latest', () => {
  for (const stored of ['{"pesos":8}', second.write({ centavos: 800 }), third.write([800])]) {
    expect(third.read(stored)).toEqual([800]);
    expect(third.faultIn(stored)).toBeUndefined();
  }
});

test('a value of a later format is refused', () => {
  expect(() => second.read(third.write([800]))).toThrow(
    'A newer release of Tapat stored a rate in format 3, and this one reads up to format 2.',
  );
});

test('a strict check finds a value that breaks its own format, and an upgrade that breaks the next', () => {
  expect(third.faultIn('{"pesos":"8"}')).toContain('format 1 of a rate at $.pesos');
  const forgetful = first.followedBy(z.strictObject({ centavos: z.int() }), () => ({}));
  expect(forgetful.faultIn('{"pesos":8}')).toContain('format 2 of a rate at $.centavos');
});

test('posted days are stored without their blanks and repeated shifts, and read back whole', () => {
  const shift = { id: '019e8000-0000-7000-8000-000000000000', name: 'Day', start: '08:00', end: '17:00' };
  const stored = [
    { date: '2026-06-01', shift, firstIn: minuteAt('2026-06-01', '08:05'), lateMin: 5, exceptions: ['no_out'] },
    { date: '2026-06-02', paidAhead: true },
    { date: '2026-06-03', shift: { ...shift, end: '16:00' } },
    { date: '2026-06-04', restDay: true },
  ];
  const text = JSON.stringify({ $format: 2, value: stored });
  const days = storedDays.read(text);

  expect(storedDays.faultIn(text)).toBeUndefined();
  expect(days.map((day) => day.shift.end)).toEqual(['17:00', '17:00', '16:00', '16:00']);
  expect(days[1]).toMatchObject({ firstIn: null, lateMin: 0, exceptions: [], restDay: false });
  expect(days[2].paidAhead).toBeUndefined();
  expect(JSON.parse(storedDays.write(days)).value).toEqual(stored);
});

describe('a day that was posted as one interval', () => {
  const at = (time, date = '2026-06-01') => minuteAt(date, time);
  const shift = { id: '019e8000-0000-7000-8000-000000000000', name: 'Day', start: '08:00', end: '17:00' };

  function upgraded(changes) {
    const earlier = {
      date: '2026-06-01',
      shift,
      restDay: false,
      holidayType: null,
      leave: null,
      firstIn: at('07:55'),
      lastOut: at('17:00'),
      regularMin: 480,
      lateMin: 0,
      undertimeMin: 0,
      otMin: 0,
      approvedOtMin: 0,
      nightDiffMin: 0,
      exceptions: [],
      ...changes,
    };
    const stored = JSON.stringify([earlier]);
    const [day] = storedDays.read(stored);
    expect(storedDays.faultIn(stored)).toBeUndefined();
    expect(day).toMatchObject(earlier);
    return day;
  }

  test('has one stretch, or none if it lacks a punch', () => {
    expect(upgraded({}).stretches).toEqual([{ from: at('07:55'), to: at('17:00'), officeId: null }]);
    expect(upgraded({ lastOut: null, exceptions: ['no_out'] })).toMatchObject({ stretches: [], overtime: [] });
  });

  test('has its shift’s hours, unless it is a rest day', () => {
    const night = { ...shift, start: '22:00', end: '06:00' };
    expect(upgraded({ shift: night }).hours).toEqual([at('22:00'), at('06:00', '2026-06-02')]);
    expect(upgraded({ restDay: true }).hours).toBeNull();
  });

  test('has its overtime outside the shift', () => {
    expect(upgraded({ firstIn: at('06:50'), lastOut: at('19:00'), otMin: 180, approvedOtMin: 60 })).toMatchObject({
      overtime: [
        [at('07:00'), at('08:00')],
        [at('17:00'), at('19:00')],
      ],
      paidOtMin: 60,
    });
  });

  test('has its half day of leave in the half that was not worked', () => {
    const leave = { name: 'Vacation', paid: true, wholeDay: false };
    expect(upgraded({ leave, lastOut: at('12:00') }).leaves).toEqual([
      { name: 'Vacation', paid: true, half: 'second' },
    ]);
    expect(upgraded({ leave, firstIn: at('12:55') }).leaves).toMatchObject([{ half: 'first' }]);
    expect(upgraded({ leave: { ...leave, wholeDay: true } }).leaves).toMatchObject([{ half: null }]);
  });
});
