import { nameFinder } from '@/server/rules/imports/name-check';
import { indexByNumber } from '@/server/rules/imports/people-index';
import { isWholeFit, type Named, nameFit } from '@/server/rules/people/name-fit';
import type { SheetLine } from './sheet';

/** Among more people than this, one name alone says too little. */
const MOST_KNOWN_BY_ONE_NAME = 200;

/** Gives the search for whom a line is about. It finds nobody where two people fit, or the number and the name disagree. */
export function lineHolderFinder<Person extends Named & { employeeNo: string }>(people: Person[]) {
  const byNumber = indexByNumber(people);
  const findByName = nameFinder(people);

  function bearersOf(name: string) {
    const namesakes = findByName(name);
    if (namesakes.length || people.length > MOST_KNOWN_BY_ONE_NAME) return namesakes;
    return people.filter((person) => nameFit(name, person) === 'lone');
  }

  return ({ name, employeeNo, isNumberSure }: Omit<SheetLine, 'codes'>) => {
    const numbered = employeeNo ? byNumber.find(employeeNo) : undefined;
    if (!name) return numbered;
    const fit = numbered && nameFit(name, numbered);
    if (fit && (isWholeFit(fit) || (isNumberSure && fit === 'lone'))) return numbered;
    if (numbered && isNumberSure) return undefined;
    const bearers = bearersOf(name);
    return byNumber.find(name) ?? (bearers.length === 1 ? bearers[0] : undefined);
  };
}
