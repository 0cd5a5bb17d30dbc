import { eq } from 'drizzle-orm';
import { terminalNumbers } from '@/server/db/schema/imports';
import { remembering } from '@/server/rules/imports/punches/remembering';
import type { Tap } from '@/server/rules/imports/punches/taps';
import { whoseFinder } from '@/server/rules/imports/punches/whose';
import type { WrittenPerson } from '@/server/rules/imports/punches/written-people';
import { holderFinder } from '@/server/rules/terminals/likely-holder';
import type { Context } from '@/server/services/context';
import { mapInTurns } from '@/server/services/turns';
import { MOST_LOGGED_NAMES } from '@/shared/api/logged-names';
import { MOST_MATCHES } from '@/shared/api/terminal-numbers';
import { byId, groupBy } from '@/shared/collections';
import { loadLoggedNames } from './logged-names';
import { loadEveryone } from './people';

/** Whom the numbers and names in one office's files mean, and what HR is asked about the rest. */
export async function loadWhoseTaps(context: Context, officeId: string) {
  const { db } = context;
  const people = await loadEveryone(context);
  const known = byId(people);
  const numbers = await db.select().from(terminalNumbers).where(eq(terminalNumbers.officeId, officeId));
  const holders = new Map(numbers.map(({ terminalNo, employeeId }) => [terminalNo, known.get(employeeId)]));
  const matchOf = await loadLoggedNames(db, officeId);
  const whose = remembering(
    (written: WrittenPerson) => written,
    whoseFinder(people, holders, (written) => known.get(matchOf(written) ?? '')),
  );

  async function unmatchedAmong(taps: Tap[]) {
    const taken = new Set(holders.values());
    const likelyHolder = holderFinder(people.filter((person) => person.isInReach && !taken.has(person)));
    // A whole name may have a second number, as on a new terminal. A first name alone is likelier a newcomer's.
    function bearerOf(name: string | undefined) {
      if (!name) return null;
      const { person, likely } = whose({ name });
      return (person?.isInReach ? person : taken.has(likely) ? null : likely) ?? null;
    }
    const numbered = taps.filter((tap) => !whose(tap.person).written);
    const commonest = [...groupBy(numbered, ({ person }) => person.terminalNo!)]
      .sort(([, a], [, b]) => b.length - a.length)
      .slice(0, MOST_MATCHES);
    return mapInTurns(commonest, ([terminalNo, own]) => {
      const { name } = own.at(-1)!.person;
      return { terminalNo, name, lines: own.length, likely: likelyHolder(terminalNo, name) ?? bearerOf(name) };
    });
  }

  function loggedNamesAmong(taps: Tap[]) {
    return [...groupBy(taps, (tap) => whose(tap.person).written)]
      .flatMap(([written, own]) => {
        const { person = null, likely = null } = whose(own[0]!.person);
        return written ? { written, lines: own.length, likely, person } : [];
      })
      .sort((a, b) => Number(a.person !== null) - Number(b.person !== null))
      .slice(0, MOST_LOGGED_NAMES);
  }

  return { whose, unmatchedAmong, loggedNamesAmong };
}
