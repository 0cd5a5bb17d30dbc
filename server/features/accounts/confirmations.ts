import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { matching, readPage } from '@/server/db/paging';
import { apiKeys } from '@/server/db/schema/access';
import { devices, sessions, signInAssists } from '@/server/db/schema/accounts';
import { employeeName, employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { isApproving } from '@/server/features/employees/approving';
import { findEmployee, namesById } from '@/server/features/employees/lookup';
import { auditPeople } from '@/server/http/audit-people';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { isOwner } from '@/server/services/reach';
import { signInAssistApi } from '@/shared/api/sign-in-assists';
import { referenceOf } from '@/shared/clearance';
import { groupBy, idsOf } from '@/shared/collections';
import { notFound } from '@/shared/contract/api-error';
import { changeEmailFor } from './assists';
import { releaseDevice } from './devices';
import {
  countWaiting,
  isSignedInThrough,
  isStaffAddress,
  ofAssistedEmployee,
  waitsForCaller,
  wasHelpedByAnother,
} from './waiting-assists';

const selectAssists = (context: Context) =>
  context.db
    .select({
      ...getTableColumns(signInAssists),
      employeeName,
      employeeNo: employees.employeeNo,
      opensApprovals: sql`(${isApproving(context)}) is true`.mapWith(Boolean),
      opensAdminArea: sql`${isStaffAddress}`.mapWith(Boolean),
    })
    .from(signInAssists)
    .innerJoin(employees, ofAssistedEmployee);

type Waiting = Awaited<ReturnType<typeof selectAssists>>[number];

async function findWaiting(context: Context, ids: string[]) {
  const found = await selectAssists(context).where(and(inArray(signInAssists.id, ids), waitsForCaller(context)));
  if (!found.length) throw notFound('sign-in');
  return found;
}

const loadDevices = (db: Db, assistIds: string[]) =>
  db
    .select({ id: devices.id, model: devices.model, assistId: sessions.assistId })
    .from(sessions)
    .innerJoin(devices, eq(devices.id, sessions.registrationId))
    .where(inArray(sessions.assistId, assistIds));

async function loadHelperNames(db: Db, ids: string[]) {
  const people = await namesById(db, ids);
  const keys = await db.select().from(apiKeys).where(inArray(apiKeys.id, ids));
  return (id: string) => people.get(id) ?? keys.find((key) => key.id === id)?.name ?? 'Someone';
}

const auditEntryOf = ({ employeeId, employeeName, email }: Waiting) => ({
  subject: employeeName,
  employeeId,
  after: email ? { email } : { signedInBy: 'A code from a colleague' },
});

export const confirmationHandlers = [
  handle(signInAssistApi.waiting, async (context) => {
    const { db, input } = context;
    const where = and(waitsForCaller(context), matching(input.search, employeeSearchColumns));
    const { rows, total } = await readPage(
      input,
      selectAssists(context)
        .where(where)
        .orderBy(desc(isStaffAddress), desc(isSignedInThrough(context)), signInAssists.id),
      countWaiting(db, where),
    );
    const signedIn = groupBy(await loadDevices(db, idsOf(rows)), ({ assistId }) => assistId);
    const nameOfHelper = await loadHelperNames(
      db,
      rows.map(({ helperId }) => helperId),
    );
    return {
      total,
      rows: rows.map((row) => ({
        ...row,
        helperName: nameOfHelper(row.helperId),
        devices: signedIn.get(row.id)?.map(({ model }) => model) ?? [],
        reference: referenceOf(row),
      })),
    };
  }),

  handle(signInAssistApi.confirm, async (context) => {
    const confirmed = await findWaiting(context, context.input.ids);
    const clearance = isOwner(context) ? 'roles' : sql`if(${wasHelpedByAnother(context)}, 'approvals', 'pay')`;
    await context.db
      .update(signInAssists)
      .set({ clearance })
      .where(inArray(signInAssists.id, idsOf(confirmed)));
    const people = [...new Set(confirmed.map(({ employeeId }) => employeeId))];
    await notify(
      context,
      people.map((employeeId) => ({ employeeId, kind: 'profile', phrase: ['sign_in_confirmed'] })),
    );
    await auditPeople(context, confirmed.map(auditEntryOf), { action: 'Confirm a sign-in', summary: {} });
    return { confirmed: confirmed.length };
  }),

  handle(signInAssistApi.refuse, async (context) => {
    const { db, input } = context;
    const refused = (await findWaiting(context, [input.id]))[0]!;
    const employee = await findEmployee(db, refused.employeeId, { lock: true });
    for (const device of await loadDevices(db, [refused.id])) await releaseDevice(db, device.id);
    if (refused.email && refused.email === employee.email) await changeEmailFor(context, employee, null);
    context.audit(auditEntryOf(refused));
  }),
];
