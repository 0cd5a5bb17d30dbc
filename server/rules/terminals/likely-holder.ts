import { nameFinder } from '@/server/rules/imports/name-check';
import { indexByNumber } from '@/server/rules/imports/people-index';
import { isWholeFit, type Named, nameFit } from '@/server/rules/people/name-fit';

type Person = Named & { id: string; name: string; employeeNo: string };

/** Gives the guess at whose a terminal's number is: by the name that the terminal has for it, or else by employee number. */
export function holderFinder(people: Person[]) {
  const byNumber = indexByNumber(people);
  let findByName: ((name: string) => Person[]) | undefined;
  return (terminalNo: string, name?: string | null) => {
    const namesakes = name ? (findByName ??= nameFinder(people))(name) : [];
    if (namesakes.length === 1) return { ...namesakes[0]!, by: 'name' as const };
    const numbered = byNumber.find(terminalNo);
    if (!numbered) return null;
    const fit = name ? nameFit(name, numbered) : undefined;
    return !fit || fit === 'lone' || isWholeFit(fit) ? { ...numbered, by: 'employee_number' as const } : null;
  };
}
