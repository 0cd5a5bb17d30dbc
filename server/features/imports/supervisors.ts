import { hasLeft, nameOf } from '@/server/features/employees/lookup';
import { setSupervisors } from '@/server/features/employees/supervisors';
import type { MasterlistRow } from '@/server/rules/imports/masterlist-rows';
import { linkSupervisors } from '@/server/rules/imports/masterlist-supervisors';
import { withNumber } from '@/server/rules/imports/name-check';
import type { Review } from '@/server/rules/imports/sheet-reader';
import { type Context, today } from '@/server/services/context';
import { reachedAmong } from '@/server/services/reach';
import { byId, idsOf } from '@/shared/collections';
import type { MergedEmployee, Saving } from './save-masterlist';
import type { StoredEmployee } from './stored-masterlist';

/** Someone new goes by their row until they are saved. */
const keyOf = ({ before, row }: MergedEmployee) => before?.id ?? `row ${row}`;

async function loadColleagues(context: Context, stored: StoredEmployee[], merged: MergedEmployee[]) {
  const isReached = await reachedAmong(context, idsOf(stored), 'people');
  const listed = merged.map((each) => ({ ...each.after, id: keyOf(each), archived: each.before?.archived }));
  return [...byId([...stored.filter(({ id }) => isReached(id)), ...listed]).values()].map((person) => ({
    ...person,
    name: nameOf(person),
    active: !person.archived && !hasLeft(person, today(context)),
  }));
}

/** Adds each change of supervisor to its merged row, and gives what stores them once everyone is saved. */
export async function planSupervisors(
  context: Context,
  sheet: Review & { rows: MasterlistRow[] },
  stored: StoredEmployee[],
  merged: MergedEmployee[],
  isWhole: boolean,
) {
  const byRow = new Map(merged.map((each) => [each.row, each]));
  const cells = sheet.rows.flatMap(({ row, values: { reportsTo: cell } }) => {
    const person = byRow.get(row);
    return person && cell && cell !== person.before?.reportsTo ? { row, cell, id: keyOf(person) } : [];
  });
  const links = cells.length
    ? linkSupervisors(cells, await loadColleagues(context, stored, merged), sheet, isWhole)
    : [];
  for (const { row, supervisor } of links) {
    const person = byRow.get(row)!;
    person.after = { ...person.after, reportsTo: supervisor && withNumber(supervisor) };
    if (person.before) person.changed = [...person.changed, 'reportsTo'];
  }

  return (saving: Context, people: Saving[]) => {
    const savedIds = new Map(people.map((person) => [keyOf(person), person.id]));
    const idOf = (key: string) => savedIds.get(key) ?? key;
    return setSupervisors(
      saving,
      links.map(({ id, supervisor }) => ({ id: idOf(id), supervisorId: supervisor && idOf(supervisor.id) })),
    );
  };
}
