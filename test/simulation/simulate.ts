import { datesIn } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import { violationsIn } from './invariants';
import { live } from './live';
import { shrink } from './shrink';
import { inventStory } from './story';
import { tell } from './tell';
import { employmentOn } from './truth/people';
import { unfold } from './unfold';

const MOST_REPLAYS = 60;

function personYearsOf({ company, records }) {
  const dates = datesIn(company);
  const days = sumOf(records, ({ person }) => dates.filter((date) => employmentOn(person, date)).length);
  return Math.floor(days / 36.525) / 10;
}

/** Lives one seed's story on a server. The first violation comes with the shortest story that shows it. */
export async function simulate(server, { seed, people, months }) {
  const story = inventStory({ seed, people, months });
  const truth = unfold(story);
  const seen = await live(server, truth);
  const violations = violationsIn(seen).map((violation) => ({ seed, ...violation }));
  if (violations.length) {
    const replay = async (shorter) => violationsIn(await live(server, unfold(shorter)));
    const shortest = await shrink(story, violations[0], replay, MOST_REPLAYS);
    violations[0].story = [...tell(unfold(shortest.story)), shortest.violation.message];
  }
  return { personYears: personYearsOf(truth), actions: truth.told.size, violations };
}
