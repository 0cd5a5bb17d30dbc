import { seededRandom } from '@/dev/random';
import { addDays, addMonths, daysBetween, laterOf } from '@/shared/calendar';
import { ACTIONS } from './actions';

/** Nothing happens in the last days, so that all of it reaches a payslip. */
const QUIET_DAYS = 4;

/**
 * A story is plain data: some people, and incidents that each have a seed of their own. So it stays a story, and the rest
 * of it stays the same, when any of them is left out.
 */
export function inventStory({ seed, people: headcount, months }) {
  const { between, chance } = seededRandom(seed);
  const anySeed = () => between(1, 2 ** 31 - 1);
  // A story of three months or more sees a year end, and its forms fall due.
  const newYear = `${between(2026, 2028)}-01-01`;
  const start = laterOf('2023-02-01', addMonths(newYear, -between(1, Math.max(1, months - 2))));
  const end = addDays(addMonths(start, months), -1);
  const people = Array.from({ length: headcount }, (_, index) => ({ number: index + 1, seed: anySeed() }));

  const incidents = [];
  for (const [kind, { perYear, ofCompany }] of Object.entries(ACTIONS))
    for (const { number } of ofCompany ? [{}] : people)
      for (let left = (perYear * months) / 12; left > 0; left -= 0.5) {
        if (!chance(Math.min(left, 0.5))) continue;
        const date = addDays(start, between(0, daysBetween(start, end) - QUIET_DAYS));
        incidents.push({ kind, number, date, seed: anySeed() });
      }
  return { seed, start, end, people, incidents };
}
