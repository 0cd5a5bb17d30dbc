import { DAY_MIN, minuteAt, minutesBetween } from '@/shared/company-time';
import { without } from './time';

const shift = (name, start, end, terms = {}) => ({ name, start, end, breakMin: 60, graceMin: 10, ...terms });

/** Those that anyone can be rostered on. */
export const ROSTER_SHIFTS = [
  shift('office', '08:00', '17:00'),
  shift('plant', '07:00', '16:00', { gapsUnpaid: true }),
  shift('morning', '06:00', '14:00'),
  shift('afternoon', '14:00', '22:00', { breakMin: 30, breakPaid: true }),
  shift('night', '22:00', '06:00', { breakStart: '02:00' }),
  shift('call-centre', '21:00', '06:00', { otThresholdMin: 30 }),
  shift('midnight', '00:00', '09:00', { breakStart: '04:00' }),
  shift('12-hour', '19:00', '07:00', { breakPaid: true }),
  shift('split', '10:00', '21:00', { breakMin: 180, breakStart: '14:00', gapsUnpaid: true }),
  shift('flexible', '07:00', '16:00', { latestStart: '10:00' }),
  shift('part-time', '13:00', '17:00', { breakMin: 0 }),
];
const GUARD = shift('24-hour', '07:00', '07:00', { breakMin: 0 });
const COMPRESSED = shift('four-day', '07:00', '18:00', { compressedWeek: true });

export const SHIFTS = [...ROSTER_SHIFTS, GUARD, COMPRESSED];

export function anySchedule({ pick }) {
  const chosen = pick(SHIFTS);
  if (chosen === GUARD) return { shift: chosen, restDays: ['tue', 'thu', 'sat', 'sun'] };
  if (chosen === COMPRESSED) return { shift: chosen, restDays: ['fri', 'sat', 'sun'] };
  return { shift: chosen, restDays: pick([['sun'], ['sat', 'sun'], ['wed'], ['mon', 'tue']]) };
}

const lengthOf = ({ start, end }) => minutesBetween(start, end) || DAY_MIN;
export const paidLengthOf = (terms) => lengthOf(terms) - (terms.breakPaid ? 0 : terms.breakMin);
export const leewayOf = ({ start, latestStart }) => (latestStart ? minutesBetween(start, latestStart) : 0);

/** A shift on one date. A flexible one starts on arrival. */
export function hoursOf(terms, date, arrival = -Infinity) {
  const earliest = minuteAt(date, terms.start);
  const start = Math.min(Math.max(earliest, arrival), earliest + leewayOf(terms));
  const end = start + lengthOf(terms);
  const breakFrom = terms.breakStart
    ? start + minutesBetween(terms.start, terms.breakStart)
    : (start + end - terms.breakMin) / 2;
  const pause = terms.breakMin ? [[breakFrom, breakFrom + terms.breakMin]] : [];
  return { start, end, pause, paid: without([[start, end]], terms.breakPaid ? [] : pause) };
}
