import { seededRandom } from '@/dev/random';
import { addDays, dayNumber, inForceOn } from '@/shared/calendar';
import { daysOffOn, restsOn } from './holidays';
import { employmentOn } from './people';
import { hoursOf, leewayOf } from './shifts';
import { firstToLast, widened, within, without } from './time';

const LEAST_REST_MIN = 90;

/** What was asked of someone on a date. */
export function dutyOn(person, date) {
  const usual = inForceOn(person.schedules, date);
  const rostered = person.roster.get(date);
  const employed = Boolean(employmentOn(person, date));
  const restDay = restsOn(person, date);
  const holiday = daysOffOn(person, date).length > 0;
  const closed = person.company.closedDates.has(date) && !person.punchExempt;
  return {
    date,
    usual,
    shift: rostered?.shift ?? usual.shift,
    employed,
    restDay,
    closed,
    workday: employed && !restDay && !holiday,
    expected: employed && !restDay && !closed && (!holiday || person.worksHolidays),
  };
}

/** A shift as people keep it: in a little early, out a little late, and straight on where two duties meet. */
export function usualStays(person, date, shift) {
  const { between } = seededRandom(person.seed + dayNumber(date));
  const { start, end, pause } = hoursOf(shift, date, hoursOf(shift, date).start + between(0, leewayOf(shift)));
  if (person.punchExempt) return [[start, end]];
  const neighbour = (days) => {
    const duty = person.roster.size && dutyOn(person, addDays(date, days));
    return duty.expected ? hoursOf(duty.shift, duty.date) : {};
  };
  const arrival = neighbour(-1).end === start ? start + between(0, 1) : start - between(-3, shift.latestStart ? 0 : 20);
  const leaving = neighbour(1).start === end ? end : end + between(0, 15);
  const away = person.punchesBreaks || shift.gapsUnpaid ? pause : [];
  return without(
    [[arrival, leaving]],
    away.map(([from, to]) => [from + between(0, 4), to - between(0, 5)]),
  );
}

/**
 * What really happened on a date, which actions then change. `stays` are the times at work. `unclear` says that what
 * Tapat was told does not show them plainly.
 */
export function dayOf(person, date) {
  if (!person.days.has(date)) {
    const duty = dutyOn(person, date);
    const stays = duty.expected ? usualStays(person, date, duty.shift) : [];
    person.days.set(date, { ...duty, stays, taps: null, approved: [], leave: null, unusual: false, unclear: false });
  }
  return person.days.get(date);
}

export const tapsOf = ({ taps, stays }) =>
  taps ??
  stays.flatMap(([from, to]) => [
    { type: 'in', at: from },
    { type: 'out', at: to },
  ]);

export const hoursKept = ({ shift, date, stays }) => hoursOf(shift, date, stays[0]?.[0]);

export const neighboursOf = (person, date) => [-1, 1].map((days) => dayOf(person, addDays(date, days)));

/** Nobody is at work twice at once. */
export const leavesRest = (person, date, stays) =>
  neighboursOf(person, date).every(
    (other) => !within(firstToLast(other.stays), widened(firstToLast(stays), LEAST_REST_MIN)).length,
  );
