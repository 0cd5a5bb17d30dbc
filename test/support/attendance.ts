import { computeAttendance } from '@/server/rules/attendance/attendance';
import { requestDayOf, settleTimes } from '@/server/rules/requests/settle-times';
import { LAW } from '@/server/rules/statutory/tables';
import { shiftTerms } from '@/shared/api/shifts';
import { codesOf } from '@/shared/collections';
import { minuteAt } from '@/shared/company-time';
import { sumOf } from '@/shared/money';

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

function historyOf({ hiredOn = '2020-01-01', separatedOn = null, ...others }) {
  const terms = { homeOfficeId: 'Makati', ...others };
  return {
    employments: [{ hiredOn, separatedOn }],
    terms: codesOf(terms).map((term) => ({ term, from: '2020-01-01', value: terms[term] })),
  };
}

/** Someone with weekends off, whose punches are written `2 08:00 in`. Their requests are filed after those, in order. */
export function factsOf(punches, { shift = DAY_SHIFT, employee = {}, requests = [], ...others } = {}) {
  const facts = {
    history: historyOf(employee),
    schedules: [{ from: '2020-01-01', shift, restDays: ['sat' as const, 'sun' as const] }],
    roster: [],
    holidays: [],
    holidaySwaps: [],
    requests: [],
    rejectedOvertime: [],
    suspensions: [],
    reviews: [],
    policies: LAW.premiums,
    punches: punches.map((written) => {
      const [, , type, officeId] = written.split(' ');
      return { id: written, type, at: at(written), officeId };
    }),
    ...others,
  };
  for (const request of requests) {
    const covered = computeAttendance(facts, { start: request.dateFrom, end: request.dateTo }, Infinity);
    facts.requests.push({
      days: covered.map((day) => requestDayOf(day.plan.date, settleTimes(request, day))),
      ...request,
    });
  }
  return facts;
}

/** The first week, by the day of the month. */
export function weekOf(punches, facts = {}, now = '20 00:00') {
  const days = computeAttendance(factsOf(punches, facts), { start: june(1), end: june(7) }, at(now));
  return { days, day: (number) => days[number - 1], record: (number) => days[number - 1].record };
}

/** A day's minutes of one kind of pay. */
export const paid = (day, kind) =>
  sumOf<{ kind; minutes }>(day.paidTime, (time) => (time.kind === kind ? time.minutes : 0));
