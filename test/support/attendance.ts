import { computeAttendance } from '@/server/rules/attendance/attendance';
import { shiftTerms } from '@/shared/api/shifts';
import { minuteAt } from '@/shared/company-time';

/** Days are of June 2026, whose 1st is a Monday. */
export const june = (day) => `2026-06-${String(day).padStart(2, '0')}`;

/** `at('2 08:00')` */
export const at = (written) => minuteAt(june(written.split(' ')[0]), written.split(' ')[1]);

export const shiftOf = (start, end, terms = {}) => ({
  id: `${start}–${end}`,
  name: `${start}–${end}`,
  terms: [{ ...shiftTerms.parse({ start, end, ...terms }), from: '1900-01-01' }],
});
export const DAY_SHIFT = shiftOf('08:00', '17:00');
export const NIGHT_SHIFT = shiftOf('22:00', '06:00');

export const approved = (type, day, fields = {}) => ({
  id: `${type} ${day}`,
  type,
  dateFrom: june(day),
  dateTo: june(day),
  timeFrom: null,
  timeTo: null,
  half: null,
  leave: type === 'leave' ? { name: 'Vacation', paid: true } : null,
  ...fields,
});

/** Someone with weekends off, whose punches are written `2 08:00 in`. */
export const factsOf = (punches, { shift = DAY_SHIFT, employee = {}, ...others } = {}) => ({
  employee: { hiredOn: '2020-01-01', separatedOn: null, punchExempt: false, overtimeExempt: false, ...employee },
  schedules: [{ from: '2020-01-01', shift, restDays: ['sat' as const, 'sun' as const] }],
  roster: [],
  holidays: [],
  requests: [],
  punches: punches.map((written) => ({ id: written, type: written.split(' ')[2], at: at(written) })),
  ...others,
});

/** The first week, by the day of the month. */
export function weekOf(punches, facts = {}, now = '20 00:00') {
  const days = computeAttendance(factsOf(punches, facts), { start: june(1), end: june(7) }, at(now));
  return { days, day: (number) => days[number - 1], record: (number) => days[number - 1].record };
}
