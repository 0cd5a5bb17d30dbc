import type { shiftApi } from '@/shared/api/shifts';
import type { Sent } from '@/shared/contract/route';

/** Each kind of shift, as it fills a new shift's form. */
export const SHIFT_PRESETS: Record<string, Sent<typeof shiftApi.create>> = {
  'Office hours': { name: 'Office hours', start: '08:00', end: '17:00', breakStart: '12:00' },
  Split: { name: 'Split shift', start: '10:00', end: '21:00', breakMin: 180, breakStart: '14:00', gapsUnpaid: true },
  Flexible: { name: 'Flexible hours', start: '07:00', end: '16:00', latestStart: '10:00' },
  '24-hour': { name: '24-hour duty', start: '07:00', end: '07:00', breakMin: 0 },
  'Paid break': { name: 'Straight eight hours', start: '06:00', end: '14:00', breakMin: 30, breakPaid: true },
  'Clocked breaks': { name: 'Day with clocked breaks', start: '08:00', end: '17:00', gapsUnpaid: true },
};
