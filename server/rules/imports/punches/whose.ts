import { nameFinder } from '@/server/rules/imports/name-check';
import { indexByNumber } from '@/server/rules/imports/people-index';
import { isWholeFit, type Named, nameFit, wordsOfName } from '@/server/rules/people/name-fit';
import { withoutLeadingZeros } from '@/shared/api/terminal-numbers';
import { groupBy } from '@/shared/collections';
import type { WrittenPerson } from './written-people';

type Listed = Named & { employeeNo: string; isInReach: boolean };

/** Among more bearers of a name than this, a guess helps nobody. */
const MOST_NAMESAKES = 20;

interface Whose<Person> {
  person?: Person;
  /** The number and name that only HR can give to someone, or has. Not set for a terminal number that is nobody's. */
  written?: string;
  likely?: Person;
}

const only = <Item>(items: Item[]) => (items.length === 1 ? items[0] : undefined);

/**
 * Gives the search for whom a file means. `holders` are the office's terminal numbers, and `matched` gives whom HR has
 * said that a written name is.
 */
export function whoseFinder<Person extends Listed>(
  people: Person[],
  holders: Map<string, Person | undefined>,
  matched: (written: string) => Person | undefined,
) {
  const byNumber = indexByNumber(people);
  // A terminal's own log has no names, and so needs neither index.
  let findByName: ((name: string) => Person[]) | undefined;
  let byWord: Map<string, { person: Person }[]> | undefined;
  const ownerOf = (name: string) => only((findByName ??= nameFinder(people))(name));
  const mayBear = (name: string | undefined, person: Person) => {
    const fit = name && nameFit(name, person);
    return !fit || fit === 'lone' || isWholeFit(fit);
  };

  function onlyBearerOf(name: string) {
    byWord ??= groupBy(
      people.flatMap((person) =>
        wordsOfName(`${person.firstName}, ${person.lastName}`).map((word) => ({ word, person })),
      ),
      ({ word }) => word,
    );
    const bearers = wordsOfName(name)
      .map((word) => byWord!.get(word) ?? [])
      .filter(({ length }) => length <= MOST_NAMESAKES);
    return only(
      [...new Set(bearers.flat().map(({ person }) => person))].filter(
        (person) => person.isInReach && mayBear(name, person),
      ),
    );
  }

  function asWritten({ terminalNo, employeeNo, name }: WrittenPerson, sure?: Person, numbered?: Person): Whose<Person> {
    const written = [terminalNo ?? employeeNo, name].filter(Boolean).join(' · ');
    const person = matched(written);
    if (person) return { person, written };
    if (sure) return { person: sure };
    const likely = [name && (ownerOf(name) ?? onlyBearerOf(name)), numbered].find((each) => each && each.isInReach);
    return { written, likely: likely || undefined };
  }

  return (written: WrittenPerson): Whose<Person> => {
    const { terminalNo, employeeNo, name } = written;
    if (terminalNo) {
      const holder = holders.get(terminalNo);
      // A terminal may have any nickname for its holder, but not another employee's name.
      const isAnothers = name && holder?.isInReach && !mayBear(name, holder) && ownerOf(name)?.isInReach;
      return isAnothers ? asWritten(written) : { person: holder };
    }
    if (!employeeNo)
      return asWritten(
        written,
        [ownerOf(name!)].find((owner) => owner?.isInReach),
      );
    // Some terminals head their own numbers “Employee ID”.
    const numbered = [...new Set([byNumber.find(employeeNo), holders.get(withoutLeadingZeros(employeeNo))])].filter(
      (person) => person && mayBear(name, person),
    );
    return asWritten(written, only(numbered), numbered[0]);
  };
}
