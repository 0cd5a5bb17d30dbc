import { seededRandom } from '@/dev/random';
import { addDays, ALL_TIME, earlierOf, laterOf, overlaps } from '@/shared/calendar';
import { periodHolding } from '@/shared/pay-calendar';
import { ACTIONS } from './actions';
import { companyOf, postingDayOf, runDayOf } from './truth/company';
import { groupOn, LATEST_DAYS, personOf } from './truth/people';

/** Nobody files for a day before Tapat has the employment and the shifts around it. */
function knownFrom(record, date) {
  const around = { start: addDays(date, -1), end: addDays(date, 3) };
  return record.news.filter(({ range }) => overlaps(range, around)).reduce((day, { on }) => laterOf(day, on), '');
}

/** What an action is given. Its `enter` and `onPayday` add the steps by which Tapat hears of it. */
function sceneOf(incident, company, people, steps) {
  const person = people.get(incident.number);
  const random = seededRandom(incident.seed);
  const delay = random.between(1, LATEST_DAYS);
  const desks = (person?.records ?? [null]).map((record) => ({ incident, record, kept: {} }));

  const on = (date) => ({
    company,
    people,
    person,
    date,
    random,
    on,
    label: `${incident.kind} ${incident.seed}`,

    /** `shapes` is the range whose schedule or employment the step decides. */
    enter(daysAfter, act, { onTime = false, only = undefined, shapes = undefined } = {}) {
      for (const desk of desks.filter(({ record }) => record === (only ?? record))) {
        const { record } = desk;
        const meant = addDays(date, daysAfter + (record?.late && !onTime ? delay : 0));
        const possible = laterOf(company.start, record ? knownFrom(record, date) : '');
        const day = earlierOf(laterOf(meant, possible), postingDayOf(company));
        if (shapes) record.news.push({ range: { end: ALL_TIME.end, ...shapes }, on: day });
        steps.push({ ...desk, day, moment: 'morning', act });
      }
    },

    /** At a moment of the run that pays the date: `drafted`, `posting`, `posted`, `downloaded` or `paid`. */
    onPayday(moment, act) {
      const group = groupOn(person, date);
      const day = runDayOf(group, periodHolding(group, date));
      steps.push(...desks.map((desk) => ({ ...desk, day, moment, group, act })));
    },
  });
  return on(incident.date);
}

/** Works a story out, with no server: the truth, the steps that tell Tapat of it, and each incident in words. */
export function unfold(story) {
  const company = companyOf(story);
  const people = new Map(story.people.map((each) => [each.number, personOf(each, company)]));
  const steps = [];
  const told = new Map();
  const inTurn = (a, b) => ACTIONS[a.kind].stage - ACTIONS[b.kind].stage || a.date.localeCompare(b.date);
  for (const incident of story.incidents.toSorted(inTurn)) {
    const words = ACTIONS[incident.kind].happen(sceneOf(incident, company, people, steps));
    if (words) told.set(incident, words);
  }
  const records = [...people.values()].flatMap((person) => person.records);
  return { company, people: [...people.values()], records, steps, told };
}
