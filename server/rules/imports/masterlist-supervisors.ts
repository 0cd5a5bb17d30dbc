import { isWholeFit, nameFit } from '@/server/rules/people/name-fit';
import {
  describeLoop,
  findLoops,
  NOT_OWN_SUPERVISOR,
  type ReportingLines,
} from '@/server/rules/people/reporting-lines';
import { byId } from '@/shared/collections';
import { type Read, readIdentifier, Unreadable } from './cells';
import type { ListedPerson } from './masterlist-cells';
import { nameFinder, withNumber } from './name-check';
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

/** Gives the search for whom a cell means: by their number, their name, or both. */
function colleagueFinder(colleagues: Colleague[]) {
  const byNumber = indexByNumber(colleagues);
  const byName = nameFinder(colleagues);

  return (cell: string): Read<Colleague> => {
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

    const named = byName(cell);
    const fitting = named.some(({ active }) => active) ? named.filter(({ active }) => active) : named;
    if (fitting.length > 1)
      return new Unreadable(`This could be ${fitting.slice(0, 3).map(withNumber).join(' or ')}. Write their number.`);
    return (
      fitting[0] ??
      new Unreadable('Nobody has this number or full name. Add them, correct the cell, or leave this column out.')
    );
  };
}

/** The rows that give their person another supervisor, or none. */
export function linkSupervisors(cells: SupervisorCell[], colleagues: Colleague[], { refuse, leaveOut }: Review) {
  const people = byId(colleagues);
  const find = colleagueFinder(colleagues);
  const meanings = new Map<string, Read<Colleague | null>>();

  const links = cells.flatMap(({ row, id, cell }) => {
    if (NOT_KNOWN.test(cell)) return [];
    if (!meanings.has(cell)) meanings.set(cell, NOBODY.test(cell) ? null : find(cell));
    const supervisor = meanings.get(cell) ?? null;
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
