import { describe, expect, test } from 'vitest';
import { judgePunchTime } from '@/server/rules/punches/punch-time';
import { MINUTE_MS } from '@/shared/calendar';
import { clockAt, instantAt } from '@/shared/company-time';
import { checkZone, distanceM, placeNorthOf } from '@/shared/geofence';

describe('the zone', () => {
  const office = { lat: 14.5547, lng: 121.0244, radiusM: 100, allowsBrowser: false };

  test('a degree of latitude is 111.195 km', () => {
    expect(distanceM({ lat: 14, lng: 121 }, { lat: 15, lng: 121 })).toBeCloseTo(111_195, 0);
  });

  test.each([
    [114, 15, null],
    [116, 15, 'outside_zone'],
    [149, 100, null],
    [151, 100, 'outside_zone'],
    [0, 101, 'low_accuracy'],
    [0, 0, 'low_accuracy'],
  ])('%i m away with %i m accuracy is refused for %s', (metres, accuracyM, refusal) => {
    expect(checkZone({ ...placeNorthOf(office, metres), accuracyM }, [office], false).refusal).toBe(refusal);
  });

  test('a farther office whose zone holds the fix wins over a nearer one', () => {
    const campus = { ...office, ...placeNorthOf(office, 900), radiusM: 1000 };
    expect(checkZone({ ...placeNorthOf(office, 200), accuracyM: 5 }, [office, campus], false)).toMatchObject({
      refusal: null,
      nearest: { office: campus },
    });
  });

  test('a browser is refused where the office allows none', () => {
    expect(checkZone({ ...office, accuracyM: 5 }, [office], true).refusal).toBe('browser_not_allowed');
  });
});

describe('a punch’s time', () => {
  const at = (time, date = '2026-06-01') => instantAt(date, time);
  const judge = ({ captured, sent, now, skewMin = 0, queued = captured, synced = at('07:00') }) => {
    const { at: counted, refusal } = judgePunchTime(
      captured,
      { queuedAt: queued, sentAt: sent, skewMs: skewMin * MINUTE_MS, syncedAt: synced },
      now,
    );
    return refusal ?? clockAt(counted);
  };

  test.each([
    [
      'a phone that was 30 minutes slow at its last sync',
      { captured: at('07:55'), sent: at('07:55'), now: at('08:25'), skewMin: -30 },
      '08:25',
    ],
    [
      'a phone set back since its last sync',
      { captured: at('07:55'), sent: at('07:55'), now: at('08:25') },
      'clock_changed',
    ],
    [
      'a punch at 14:00 on a phone three hours fast, which is put right and sends it at 17:01',
      { captured: at('17:00'), sent: at('17:01'), now: at('17:01'), skewMin: 180 },
      'clock_changed',
    ],
    [
      'a punch on a phone 8 minutes slow, which is put right before sending',
      { captured: at('08:00'), sent: at('08:09'), now: at('08:09'), skewMin: -8 },
      '08:08',
    ],
    [
      'a phone set back for the punch and put right before sending',
      { captured: at('07:55'), sent: at('08:25'), now: at('08:25'), synced: at('08:24') },
      'clock_changed',
    ],
    [
      'a phone that slept since yesterday’s sync',
      { captured: at('08:00'), sent: at('08:00'), now: at('08:00'), synced: at('17:00', '2026-05-31') },
      '08:00',
    ],
    ['an honest punch queued for hours', { captured: at('08:00'), sent: at('23:00'), now: at('23:00') }, '08:00'],
    [
      'a punch over 24 hours old',
      { captured: at('08:00'), sent: at('08:01', '2026-06-02'), now: at('08:01', '2026-06-02') },
      'too_old',
    ],
    [
      'a punch far from when it was queued',
      { captured: at('08:00'), queued: at('08:11'), sent: at('08:11'), now: at('08:11') },
      'clock_changed',
    ],
    [
      'a punch from before the last sync',
      { captured: at('06:49'), sent: at('09:00'), now: at('09:00') },
      'clock_changed',
    ],
  ])('%s', (_name, readings, result) => expect(judge(readings)).toBe(result));

  test.each([
    ['keeps its own time', at('07:55'), '07:55'],
    ['has its arrival’s if its own is still to come', at('17:00'), '12:30'],
    ['has its arrival’s if the clock went back by years', at('07:55', '2000-01-01'), '12:30'],
  ])('one from a changed clock %s', (_name, captured, time) => {
    const clock = { queuedAt: captured, sentAt: captured, skewMs: 0, syncedAt: at('07:00') };
    expect(judgePunchTime(captured, clock, at('12:30'))).toEqual({ at: at(time), refusal: 'clock_changed' });
  });
});
