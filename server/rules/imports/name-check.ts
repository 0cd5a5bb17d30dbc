import { isWholeFit, type Named, type NameFit, nameFit, wordsOfName } from '@/server/rules/people/name-fit';
import { groupBy } from '@/shared/collections';

type Person = Named & { name: string; employeeNo: string };

export const withNumber = ({ name, employeeNo }: Pick<Person, 'name' | 'employeeNo'>) => `${name} (${employeeNo})`;

/** All that a row says of someone's name. A middle name alone says too little. */
export const writtenName = ({ firstName, middleName, lastName, suffix }: Partial<Named>) =>
  firstName || lastName ? [firstName, middleName, lastName, suffix].filter(Boolean).join(' ') : undefined;

export interface NameCheck {
  fit: NameFit;
  /** Only HR can tell whether a `doubtful` name is theirs. */
  verdict: 'theirs' | 'doubtful' | 'another';
  /** Says whose the number is, and whose the name. */
  mismatch: string;
}

function indexByWord<Bearer extends Named>(people: Bearer[]) {
  const words = people.flatMap((person) =>
    [...new Set(wordsOfName(`${person.firstName}, ${person.lastName}`))].map((word) => ({ word, person })),
  );
  const bearers = groupBy(words, ({ word }) => word);

  /** Those who bear each of the name's words, fewest first. */
  const bearersOf = (name: string) =>
    wordsOfName(name)
      .flatMap((word) => (bearers.has(word) ? [bearers.get(word)!] : []))
      .sort((a, b) => a.length - b.length);
  // An owner bears at least two of the words, so the commonest needs no search.
  const mayOwn = (name: string) =>
    bearersOf(name)
      .slice(0, -1)
      .flat()
      .map(({ person }) => person);
  return { bearersOf, mayOwn };
}

const MOST_TRIED = 60;

/** Gives the search for those whose name it is `exact`ly, is `likely` a shorter or misspelt form of, or only shares a word with. */
export function nameSearch<Bearer extends Named>(people: Bearer[]) {
  const { bearersOf, mayOwn } = indexByWord(people);

  function search(name: string) {
    const sharingAWord = bearersOf(name).flatMap((bearers) => bearers.slice(0, MOST_TRIED));
    const tried = new Set([...mayOwn(name), ...sharingAWord.slice(0, MOST_TRIED).map(({ person }) => person)]);
    const byFit = groupBy(tried, (person) => nameFit(name, person));
    const fitting = (...fits: NameFit[]) => fits.flatMap((fit) => byFit.get(fit) ?? []);
    return {
      exact: fitting('exact'),
      sure: byFit.get('exact') ?? fitting('short'),
      likely: fitting('short', 'close', 'lone'),
      possible: fitting('partly'),
    };
  }

  const found = new Map<string, ReturnType<typeof search>>();
  return (name: string) => {
    if (!found.has(name)) found.set(name, search(name));
    return found.get(name)!;
  };
}

/** Gives the search for those whom a name fits exactly, or else as a shorter form of theirs. */
export function nameFinder<Bearer extends Named>(people: Bearer[]) {
  const search = nameSearch(people);
  return (name: string) => search(name).sure;
}

/** Gives the test of a row's name against the holder of its number, among all the company's people. */
export function nameChecker(people: Person[]) {
  const { bearersOf, mayOwn } = indexByWord(people);
  const owners = new Map<string, Person | undefined>();

  function ownerOf(name: string) {
    const search = () => mayOwn(name).find((person) => nameFit(name, person) === 'exact');
    if (!owners.has(name)) owners.set(name, search());
    return owners.get(name);
  }

  return (name: string, holder: Person): NameCheck => {
    const fit = nameFit(name, holder);
    const mismatch = `Number ${holder.employeeNo} is ${holder.name}, but this row names`;
    const owner = fit === 'exact' ? undefined : ownerOf(name);
    if (owner) return { fit, verdict: 'another', mismatch: `${mismatch} ${withNumber(owner)}.` };
    const isTheirsAlone = fit === 'lone' && (bearersOf(name)[0] ?? []).every(({ person }) => person === holder);
    const verdict = isWholeFit(fit) || isTheirsAlone ? 'theirs' : fit === 'none' ? 'another' : 'doubtful';
    return { fit, verdict, mismatch: `${mismatch} “${name}”.` };
  };
}
