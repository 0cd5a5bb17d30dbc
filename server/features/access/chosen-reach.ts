import { inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { offices } from '@/server/db/schema/offices';
import { payGroups } from '@/server/db/schema/pay-groups';
import { loadEmployers } from '@/server/features/company/employers';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import { isAmongDepartments } from '@/shared/access';
import type { ChosenReach } from '@/shared/api/access';
import { byId } from '@/shared/collections';

interface Named {
  id: string;
  name: string | null;
  archived: boolean;
}

/** By kind and id, the records of each kind that one of these is within. */
async function loadReachRecords(db: Db, chosen: ChosenReach[]) {
  const load = async (kind: ChosenReach['reach'], read: () => Promise<Named[]>) =>
    byId(chosen.some(({ reach }) => reach === kind) ? await read() : []);
  return {
    employers: await load('employers', () => loadEmployers(db)),
    offices: await load('offices', () => db.select().from(offices)),
    payGroups: await load('payGroups', () => db.select().from(payGroups)),
  };
}

/** Gives the names of what each of these is within. */
export async function loadNamesWithin(db: Db, chosen: ChosenReach[]) {
  const records = await loadReachRecords(db, chosen);
  return ({ reach, within }: ChosenReach) => {
    if (reach === 'everyone' || reach === 'departments') return within;
    return within.map((id) => {
      const record = records[reach].get(id);
      return record ? `${record.name ?? 'Your company'}${record.archived ? ' (archived)' : ''}` : '(deleted since)';
    });
  };
}

/** A department that was chosen before may stay while nobody is in it. */
export async function whyWithinIsWrong(db: Db, chosen: ChosenReach, earlier: ChosenReach[]) {
  const { reach, within } = chosen;
  if (reach === 'everyone') return undefined;
  if (reach !== 'departments') {
    const records = (await loadReachRecords(db, [chosen]))[reach];
    return within.every((id) => records.has(id)) ? undefined : NO_LONGER_EXISTS;
  }
  const inUse = await db
    .selectDistinct({ name: employees.department })
    .from(employees)
    .where(inArray(employees.department, within));
  const known = [...inUse.map(({ name }) => name!), ...earlier.flatMap((each) => each.within)];
  const unknown = within.find((name) => !isAmongDepartments(known, name));
  return unknown && `Nobody is in a department called ${unknown}.`;
}
