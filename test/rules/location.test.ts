import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { settleFix } from '@/lib/device/settle-fix';
import { compassPoint } from '@/shared/compass';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A GPS that reports one of these accuracies each second. */
async function settle(accuracies) {
  const [shown, remove] = [[], vi.fn()];
  const settling = settleFix(
    async (report) => {
      accuracies.forEach((accuracyM, second) => setTimeout(() => report({ lat: 0, lng: 0, accuracyM }), second * 1000));
      return { remove };
    },
    ({ accuracyM }) => shown.push(accuracyM) && accuracyM > 0 && accuracyM <= 100,
  );
  await vi.runAllTimersAsync();
  expect(remove).toHaveBeenCalledOnce();
  const located = await settling;
  return { shown, result: located.accuracyM ?? located };
}

test('GPS is shown improving, and watched only until it is good enough', async () => {
  expect(await settle([0, 900, 300, 400, 0, 40, 10])).toEqual({ shown: [0, 900, 300, 40], result: 40 });
});

test('a GPS that never settles gives its best fix, and a silent one gives none', async () => {
  expect((await settle([900, 180, 250])).result).toBe(180);
  expect((await settle([])).result).toBe('unavailable');
});

test.each([
  [1, 0, 'north'],
  [1, 1, 'north-east'],
  [-1, 0, 'south'],
  [-1, -0.01, 'south'],
  [0, -1, 'west'],
  [1, -1, 'north-west'],
])('%d north and %d east is %s', (north, east, point) => {
  expect(compassPoint({ lat: 14, lng: 121 }, { lat: 14 + north / 100, lng: 121 + east / 100 })).toBe(point);
});
