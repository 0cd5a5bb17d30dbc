import { eq, inArray } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employeeName, employees } from '@/server/db/schema/employees';
import { terminalNumbers } from '@/server/db/schema/imports';
import { offices } from '@/server/db/schema/offices';
import { payGroups } from '@/server/db/schema/pay-groups';
import { deletionRequests } from '@/server/db/schema/privacy';
import { shifts } from '@/server/db/schema/shifts';
import { byEmployee, withTermsOn } from '@/server/features/employees/terms';
import { reachesOffice } from '@/server/features/offices/reach';
import { BY_NAME, idsByName } from '@/server/features/schedules/people';
import type { Directory } from '@/server/rules/imports/masterlist-cells';
import { withNumber } from '@/server/rules/imports/name-check';
import { type Context, today } from '@/server/services/context';
import { accessAmong, inReach } from '@/server/services/reach';
import { hasPayGroup, reachIn } from '@/shared/access';
import { inForceOn } from '@/shared/calendar';
import { batchesOf, byId } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';

/** The day of each person's latest erasure. */
async function loadErasures(db: Db) {
  const { employeeId, decidedAt, status } = deletionRequests;
  const granted = await db
    .select({ employeeId, decidedAt })
    .from(deletionRequests)
    .where(eq(status, 'erased'))
    .orderBy(decidedAt);
  return new Map(granted.map((request) => [request.employeeId, dateAt(request.decidedAt!)]));
}

/** Each supervisor as the masterlist names them. */
async function loadSupervisorCells(db: Db) {
  const { id, employeeNo, supervisorId } = employees;
  const supervisors = await db
    .select({ id, employeeNo, name: employeeName })
    .from(employees)
    .where(inArray(id, db.select({ supervisorId }).from(employees)));
  return new Map<string | null, string>(supervisors.map((each) => [each.id, withNumber(each)]));
}

async function loadDirectory(context: Context): Promise<Directory> {
  const { db, caller } = context;
  const named = (table: typeof offices | typeof payGroups) =>
    db.select({ id: table.id, name: table.name, archived: table.archived }).from(table);
  const payReach = reachIn(caller.access, 'pay');
  const allShifts = await db.select().from(shifts);
  return {
    officeIds: byId((await named(offices)).map((each) => ({ ...each, isHidden: !reachesOffice(context, each.id) }))),
    shiftId: byId(allShifts.map((each) => ({ ...each, hours: inForceOn(each.terms, today(context)) }))),
    payGroupId: byId((await named(payGroups)).map((each) => ({ ...each, isHidden: !hasPayGroup(payReach, each.id) }))),
  };
}

/** Everyone in the caller's reach as they stand today, by name. A person's terminal number is the one at their home office. */
export async function loadMasterlist(context: Context) {
  const { db } = context;
  const directory = await loadDirectory(context);
  const numbers = await db.select().from(terminalNumbers).orderBy(terminalNumbers.terminalNo);
  const numbersOf = byEmployee(numbers);
  const erasures = await loadErasures(db);
  const supervisors = await loadSupervisorCells(db);
  const ids = await idsByName(db, inReach(context));

  const people = [];
  // In batches, since opening everyone's sealed numbers at once would hold up the server.
  for (const batch of batchesOf(ids, BATCH_ROWS)) {
    const rows = await db
      .select()
      .from(employees)
      .where(inArray(employees.id, batch))
      .orderBy(...BY_NAME);
    for (const person of await withTermsOn(db, rows, today(context))) {
      const atHome = numbersOf.get(person.id)?.find(({ officeId }) => officeId === person.officeIds[0]);
      people.push({
        ...person,
        terminalNo: atHome?.terminalNo ?? null,
        reportsTo: supervisors.get(person.supervisorId) ?? null,
        erasedOn: erasures.get(person.id),
      });
    }
  }
  return { people, directory, numbers, accessOf: await accessAmong(context, ids) };
}

export type StoredMasterlist = Awaited<ReturnType<typeof loadMasterlist>>;
export type StoredEmployee = StoredMasterlist['people'][number];
