import type { Named } from '@/server/rules/people/name-fit';
import { PERSON_TOPIC } from '@/shared/api/import-mends';
import { byId } from '@/shared/collections';
import type { Asking } from './asking';
import { nameSearch, withNumber } from './name-check';

type Listed = Named & { id: string; name: string; employeeNo: string };

const MOST_OFFERED = 6;
/** An answer is shorter than an id, and an id's end is random. */
const answerFor = ({ id }: Listed) => id.slice(-12);

/** Asks, for one row, which of a few people it is about. It gives that person, or else one of the other answers. */
export function askWho<Person extends Listed>(
  { ask }: Pick<Asking, 'ask'>,
  { row, message, others }: { row: number; message: string; others: Record<string, string> },
  candidates: Person[],
) {
  const offered = candidates.slice(0, MOST_OFFERED * 2);
  const options = { ...Object.fromEntries(offered.map((each) => [answerFor(each), withNumber(each)])), ...others };
  const answer = ask({ topic: 'who', row, message, options });
  return { answer, person: offered.find((each) => answerFor(each) === answer) };
}

/**
 * Gives the search for whom a row with no number is about. Only a name that is exactly one person's is taken unasked.
 * `mayBeStrangers` lets a name that is like nobody's pass, as null. Undefined is a row that waits, or is left out.
 */
export function personFinder<Person extends Listed>(people: Person[], asking: Asking, { mayBeStrangers = false } = {}) {
  const search = nameSearch(people);
  const known = byId(people);

  return (name: string, { row, column }: { row: number; column?: string }): Person | null | undefined => {
    const { exact, likely, possible } = search(name);
    if (exact.length === 1) return exact[0];
    // One answer for the name would hand both namesakes' rows to one of them.
    if (exact.length) {
      const message = `More than one employee is called “${name}”. Whose row is this?`;
      return askWho(asking, { row, message, others: { skip: 'Leave it out' } }, exact).person;
    }
    const optional = mayBeStrangers && !likely.length;
    const id = asking.match({ topic: PERSON_TOPIC, written: name, row, column }, (earlier) => {
      const offered = [...likely, ...possible].slice(0, MOST_OFFERED);
      const all = new Set([...offered, ...earlier.flatMap((each) => known.get(each) ?? [])]);
      return {
        message: `${likely.length ? 'Nobody is called exactly' : 'Nobody was found by the name'} “${name}”. Say who it is.`,
        options: [...all].map((person) => ({ value: person.id, label: withNumber(person) })),
        likely: likely.length === 1 ? likely[0]!.id : undefined,
        optional,
      };
    });
    return id ? known.get(id) : optional ? null : undefined;
  };
}
