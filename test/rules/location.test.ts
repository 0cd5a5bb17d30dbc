import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { settleFix } from '@/lib/device/settle-fix';
import { compassPoint } from '@/shared/compass';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A GPS that reports these accuracies, each at the second that is its index or key. */
async function settle(accuracies, { enoughM = 100, stop = undefined } = {}) {
  const startedAt = Date.now();
  const [shown, remove] = [[], vi.fn()];
  const settling = settleFix(
    async (report) => {
      for (const [second, accuracyM] of Object.entries(accuracies))
        setTimeout(() => report({ lat: 0, lng: 0, accuracyM }), second * 1000);
      return { remove };
    },
    ({ accuracyM }) => shown.push(accuracyM) && accuracyM > 0 && accuracyM <= enoughM,
    stop,
  ).then((located) => ({ shown, result: located.accuracyM ?? located, seconds: (Date.now() - startedAt) / 1000 }));
  await vi.runAllTimersAsync();
  expect(remove).toHaveBeenCalledOnce();
  return settling;
}

test('GPS is shown improving, and watched only until it is good enough', async () => {
  expect(await settle([0, 900, 300, 400, 0, 40, 10])).toEqual({ shown: [0, 900, 300, 40], result: 40, seconds: 5 });
});

test.each([
  ['a tower at once and satellites at 12 s', { 0: 1500, 12: 10 }, 10, 12],
  ['a tower at once and satellites at 50 s', { 0: 1500, 20: 1500, 50: 10 }, 10, 50],
  ['a first fix at 35 s', { 35: 20 }, 20, 35],
  ['a GPS that never settles', [900, 180, 250], 180, 60],
  ['a silent GPS', [], 'unavailable', 60],
])('%s is waited for', async (_, accuracies, result, seconds) => {
  expect(await settle(accuracies)).toMatchObject({ result, seconds });
});

test('a usable fix that leaves the zone in doubt stands after 15 s without a better one', async () => {
  expect(await settle({ 0: 60, 10: 60 }, { enoughM: 20 })).toMatchObject({ result: 60, seconds: 15 });
  expect(await settle({ 0: 60, 12: 8 }, { enoughM: 20 })).toMatchObject({ result: 8, seconds: 12 });
});

test('a wait that is stopped gives the best fix so far, and turns the GPS off', async () => {
  const wait = new AbortController();
  setTimeout(() => wait.abort(), 7000);
  expect(await settle({ 0: 1500, 12: 10 }, { stop: wait.signal })).toMatchObject({ result: 1500, seconds: 7 });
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
