import { isWholeFit, nameFit } from '@/server/rules/people/name-fit';
import {
  describeLoop,
  findLoops,
  NOT_OWN_SUPERVISOR,
  type ReportingLines,
} from '@/server/rules/people/reporting-lines';
import { UNUSED } from '@/shared/api/import-mends';
import { byId } from '@/shared/collections';
import { AS_BLANK } from './asking';
import { digestOf, type Read, readIdentifier, Unreadable } from './cells';
import type { ListedPerson } from './masterlist-cells';
import { nameSearch, withNumber } from './name-check';
import { indexByNumber } from './people-index';
import type { Review } from './sheet-reader';

/** Someone who is stored or listed, as the import would leave them. */
export type Colleague = ListedPerson & { id: string; name: string; active: boolean };

/** What a row says under Reports to. `id` is the row's person. */
export interface SupervisorCell {
  row: number;
  id: string;
  cell: string;
}

const NOBODY = /^(none|nobody|no one|wala)$/i;
const NOT_KNOWN = /^(na|nil|null|0|tba|tbd|vacant)$/i;
const NAME_THEN_NUMBER = /^(?<name>.+?) ?\((?<number>.+)\)$/;
const NUMBER_THEN_NAME = /^(?<number>\S*\d[^\s:]*)[ :–-]+(?<name>\D+)$/;

const COURTESY = /^(sir|ma['’]?am|mam|madam|boss)\.? /i;
const MOST_OFFERED = 80;

/** A cell that fits nobody, or several people. */
interface Doubt {
  question: string;
  likely: Colleague[];
  possible: Colleague[];
}

/** A new person has no id yet. */
const matchValueOf = (colleague: Colleague) => digestOf(withNumber(colleague));

/** Gives the search for whom a cell means: by their number, their name, or both. */
function colleagueFinder(colleagues: Colleague[]) {
  const byNumber = indexByNumber(colleagues);
  const byName = nameSearch(colleagues);

  return (cell: string): Read<Colleague | Doubt> => {
    const identifier = readIdentifier(cell);
    if (identifier instanceof Unreadable) return identifier;
    const numbered = byNumber.find(identifier);
    if (numbered) return numbered;

    const { name, number } = (NAME_THEN_NUMBER.exec(cell) ?? NUMBER_THEN_NAME.exec(cell))?.groups ?? {};
    const holder = number && byNumber.find(number);
    if (holder && name)
      return isWholeFit(nameFit(name, holder))
        ? holder
        : new Unreadable(`Number ${holder.employeeNo} is ${holder.name}. Correct the number or the name.`);

    const { sure: named, likely, possible } = byName(cell.replace(COURTESY, ''));
    const fitting = named.some(({ active }) => active) ? named.filter(({ active }) => active) : named;
    if (fitting.length > 1)
      return {
        question: `This could be ${fitting.slice(0, 3).map(withNumber).join(' or ')}.`,
        likely: fitting,
        possible,
      };
    return fitting[0] ?? { question: 'Nobody has this number or full name. Say who it is.', likely, possible };
  };
}

/**
 * The rows that give their person another supervisor, or none. Until `isWhole`, some of the file's people wait for HR,
 * and a name that fits nobody may be one of theirs.
 */
export function linkSupervisors(cells: SupervisorCell[], colleagues: Colleague[], review: Review, isWhole: boolean) {
  const { refuse, leaveOut } = review;
  const people = byId(colleagues);
  const find = colleagueFinder(colleagues);
  const meanings = new Map<string, Read<Colleague | Doubt | null>>();
  const working = new Map(colleagues.filter(({ active }) => active).map((each) => [matchValueOf(each), each]));
  const firstFew = [...working.values()].slice(0, MOST_OFFERED).sort((a, b) => a.name.localeCompare(b.name));

  function settle(row: number, written: string, { question: message, likely, possible }: Doubt) {
    const meant = review.match({ topic: 'reportsTo', written, row }, (earlier) => {
      const chosen = earlier.flatMap((value) => working.get(value) ?? []);
      const offered = [...new Set([...chosen, ...likely, ...possible, ...firstFew])].filter(({ active }) => active);
      const options = offered
        .slice(0, MOST_OFFERED)
        .map((each) => ({ value: matchValueOf(each), label: withNumber(each) }));
      const [only, rival] = likely.filter(({ active }) => active);
      return { message, options: [AS_BLANK, ...options], likely: only && !rival ? matchValueOf(only) : undefined };
    });
    return meant && meant !== UNUSED ? working.get(meant) : undefined;
  }

  const links = cells.flatMap(({ row, id, cell }) => {
    if (NOT_KNOWN.test(cell)) return [];
    if (!meanings.has(cell)) meanings.set(cell, NOBODY.test(cell) ? null : find(cell));
    const meaning = meanings.get(cell) ?? null;
    const supervisor =
      !meaning || meaning instanceof Unreadable || !('likely' in meaning)
        ? meaning
        : isWhole
          ? settle(row, cell, meaning)
          : undefined;
    if (supervisor === undefined) return [];
    if (supervisor instanceof Unreadable) refuse(row, 'reportsTo', supervisor.message);
    else if ((supervisor?.id ?? null) === people.get(id)!.supervisorId) return [];
    else if (supervisor?.id === id) leaveOut(row, `${NOT_OWN_SUPERVISOR} “Reports to” stays as it is.`);
    else if (supervisor?.active === false)
      leaveOut(row, `${withNumber(supervisor)} no longer works here, so “Reports to” stays as it is.`);
    else return { row, id, supervisor };
    return [];
  });

  const lines: ReportingLines = new Map(colleagues.map(({ id, supervisorId }) => [id, supervisorId]));
  for (const { id, supervisor } of links) lines.set(id, supervisor?.id ?? null);
  const looping = findLoops(lines);
  for (const { row, id, supervisor } of links)
    if (looping.has(id)) refuse(row, 'reportsTo', describeLoop(people.get(id)!.name, supervisor!.name));
  return links;
}
