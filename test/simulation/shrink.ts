import { addDays, addMonths, earlierOf, endOfMonth, isWithin, laterOf, startOfMonth } from '@/shared/calendar';
import { unfold } from './unfold';

const withPeople = (story, people) => ({
  ...story,
  people,
  incidents: story.incidents.filter(({ number }) => !number || people.some((person) => person.number === number)),
});

const withIncidents = (story, incidents) => ({ ...story, incidents });

function between(story, from, to) {
  const range = { start: laterOf(story.start, startOfMonth(from)), end: earlierOf(story.end, endOfMonth(to)) };
  return { ...story, ...range, incidents: story.incidents.filter(({ date }) => isWithin(date, range)) };
}

/**
 * Cuts people, months and incidents out of a story for as long as it breaks the same invariant.
 * `replay` gives a story's violations, and is called at most `replays` times.
 */
export async function shrink(whole, first, replay, replays) {
  let story = whole;
  let violation = first;
  let left = replays;

  async function keepIfItFails(shorter) {
    if (left-- <= 0) return false;
    const same = (await replay(shorter)).find(
      ({ invariant, person }) => invariant === first.invariant && person === first.person,
    );
    if (!same) return false;
    story = shorter;
    violation = same;
    return true;
  }

  /** Tries to leave out all of a list, then each half, each quarter and so on. */
  async function thin(list, withOnly) {
    for (let size = story[list].length; size >= 1 && left > 0; size = size > 1 ? Math.ceil(size / 2) : 0)
      for (let index = 0; index < story[list].length;)
        if (!(await keepIfItFails(withOnly(story, story[list].toSpliced(index, size))))) index += size;
  }

  const concerned = story.people.filter(({ number }) => number === first.person);
  const isAlone = concerned.length > 0 && (await keepIfItFails(withPeople(story, concerned)));
  const { date } = violation;
  if (date && !(await keepIfItFails(between(story, addDays(date, -4), addDays(date, 4)))))
    await keepIfItFails(between(story, addMonths(date, -2), addMonths(date, 1)));
  if (!isAlone) await thin('people', withPeople);
  story = withIncidents(story, [...unfold(story).told.keys()]);
  await thin('incidents', withIncidents);
  return { story, violation };
}
