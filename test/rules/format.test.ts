import { afterAll, expect, test, vi } from 'vitest';
import { formatDay, formatInstant, setReadersClock } from '@/shared/format';

// Later files share this worker's modules, and their server must have no reader's clock.
afterAll(() => void vi.resetModules());

test('a date has its year, unless the reader is known to be in that year', () => {
  expect(formatDay('2026-06-01')).toBe('Mon, 1 Jun 2026');
  expect(formatInstant('2026-06-01T08:05+08:00')).toBe('Mon, 1 Jun 2026, 8:05 AM');

  setReadersClock('2026-12-31T23:59+08:00');
  expect(['2026-12-31', '2027-01-01'].map(formatDay)).toEqual(['Thu, 31 Dec', 'Fri, 1 Jan 2027']);
  setReadersClock('2027-01-01T00:00+08:00');
  expect(['2026-12-31', '2027-01-01'].map(formatDay)).toEqual(['Thu, 31 Dec 2026', 'Fri, 1 Jan']);
});
