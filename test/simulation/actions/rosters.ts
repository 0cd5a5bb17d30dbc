import { rosterApi } from '@/shared/api/roster';
import { rosterDraftApi } from '@/shared/api/roster-board';
import { addDays, datesIn } from '@/shared/calendar';
import { countOf, formatDay } from '@/shared/format';
import { dutyOn } from '@/test/simulation/truth/days';
import { employmentOn } from '@/test/simulation/truth/people';
import { hoursOf, ROSTER_SHIFTS } from '@/test/simulation/truth/shifts';
import { shiftInWords } from '@/test/simulation/words';

export function runsIntoNextShift(person, date) {
  const duty = dutyOn(person, date);
  const next = dutyOn(person, addDays(date, 1));
  return (
    !duty.restDay && !next.restDay && hoursOf(duty.shift, date, Infinity).end > hoursOf(next.shift, next.date).start
  );
}

/** Gives the range that it rostered, unless nobody could work those shifts. Null is a rest day. */
function roster(person, start, shifts) {
  const range = { start, end: addDays(start, shifts.length - 1) };
  const dates = datesIn(range);
  const employment = employmentOn(person, start);
  if (person.punchExempt || !employment || employment !== employmentOn(person, range.end)) return undefined;
  if (dates.some((date) => person.roster.has(date))) return undefined;
  dates.forEach((date, index) => person.roster.set(date, { shift: shifts[index] }));
  if (![addDays(start, -1), ...dates].some((date) => runsIntoNextShift(person, date))) return range;
  for (const date of dates) person.roster.delete(date);
}

const dutyInWords = (shift) => (shift ? shiftInWords(shift) : 'rest');

export const rosters = {
  rosteredForADay: {
    perYear: 1.2,
    happen({ person, date, random, enter }) {
      const shift = random.chance(0.2) ? null : random.pick(ROSTER_SHIFTS);
      const range = roster(person, date, [shift]);
      if (!range) return;
      async function set({ hr, id, tapat }) {
        const dayOf = (given) => ({ entries: [{ employeeId: id, date, shiftId: tapat.idOf(given), restDay: !given }] });
        await hr(rosterApi.set, dayOf(shift));
        // The manager then drafts the opposite and never publishes it, which must change no pay.
        await hr(rosterDraftApi.set, dayOf(shift ? null : ROSTER_SHIFTS[0]));
      }
      enter(-3, set, { shapes: range });
      return `${person.name} is rostered for ${dutyInWords(shift)}.`;
    },
  },

  rotates: {
    perYear: 1,
    happen({ person, date, random, enter }) {
      const { between, pick } = random;
      const turns = [pick(ROSTER_SHIFTS), pick(ROSTER_SHIFTS), null].map((shift) => ({ shift, days: between(1, 3) }));
      const cycle = turns.flatMap(({ shift, days }) => Array(days).fill(shift));
      const shifts = Array.from({ length: between(7, 35) }, (_, day) => cycle[day % cycle.length]);
      const range = roster(person, date, shifts);
      if (!range) return;
      const rotate = ({ hr, id, tapat }) => {
        const steps = turns.map(({ shift, days }) => ({ shiftId: tapat.idOf(shift), days }));
        return hr(rosterApi.rotate, { employeeIds: [id], from: date, until: range.end, steps });
      };
      enter(-3, rotate, { shapes: range });
      const pattern = turns.map(({ shift, days }) => `${countOf(days, 'day')} of ${dutyInWords(shift)}`).join(', ');
      return `Until ${formatDay(range.end)}, ${person.name} rotates through ${pattern}.`;
    },
  },
};
