import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { readPage } from '@/server/db/paging';
import { employeeName, employees } from '@/server/db/schema/employees';
import { lastDayEmployed } from '@/server/db/schema/employments';
import { deletionRequests } from '@/server/db/schema/privacy';
import { findEmployer } from '@/server/features/company/employers';
import { readCompany } from '@/server/features/company/settings';
import { findHistory } from '@/server/features/employees/history';
import { about, findEmployee, hasLeft, ofEmployeeMatching } from '@/server/features/employees/lookup';
import { handle, type RequestContext } from '@/server/http/handler';
import { employmentOn } from '@/server/rules/employment';
import { isStaff } from '@/server/services/access';
import { atomically, type Context, today } from '@/server/services/context';
import { notifyAndMail } from '@/server/services/messages';
import { ofPeopleInReach, refuseOutOfReach } from '@/server/services/reach';
import { deletionApi, type DeletionStatus, privacyApi } from '@/shared/api/privacy';
import { conflict, notFound } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';
import { erasePersonalData } from './erasure';

const isPending = eq(deletionRequests.status, 'pending');

const ENDINGS = translatable({
  pending: 'This request is no longer waiting.',
  withdrawn: 'This request is no longer waiting. It was withdrawn.',
  declined: 'This request is no longer waiting. HR has declined it.',
  erased: 'This request is no longer waiting. The data has been erased.',
});
/** A request changes only by closing, and asking again makes a new one. So its id is the version that was seen. */
const alreadyClosed = (request?: { status: DeletionStatus } | null) =>
  conflict('already_decided', ENDINGS[request?.status ?? 'pending']);

async function latestOf(db: Db, employeeId: string) {
  const [latest] = await db
    .select()
    .from(deletionRequests)
    .where(eq(deletionRequests.employeeId, employeeId))
    .orderBy(desc(isPending), desc(deletionRequests.id))
    .limit(1);
  return latest ?? null;
}

/** Asking twice gives the request that is already waiting. */
const ask = (context: Context, employeeId: string, reason: string | null) =>
  atomically(context, async ({ db, clock }) => {
    await findEmployee(db, employeeId, { lock: true });
    if ((await latestOf(db, employeeId))?.status !== 'pending')
      await db.insert(deletionRequests).values({ employeeId, reason, status: 'pending', askedAt: clock.now() });
    return (await latestOf(db, employeeId))!;
  });

/** Of a decision and a withdrawal at the same moment, one wins. Gives the employee, locked. */
async function decide(
  context: Context & Pick<RequestContext, 'audit'>,
  id: string,
  decision: { status: 'erased'; reason: null } | { status: 'declined'; remark: string },
) {
  const { db, clock, audit } = context;
  const read = async () => (await db.select().from(deletionRequests).where(eq(deletionRequests.id, id)))[0];
  const request = await read();
  if (!request) throw notFound('request');
  await refuseOutOfReach(context, request.employeeId, { noun: 'request' });
  const employee = await findEmployee(db, request.employeeId, { lock: true });
  const [{ affectedRows }] = await db
    .update(deletionRequests)
    .set({ ...decision, decidedAt: clock.now() })
    .where(and(eq(deletionRequests.id, id), isPending));
  if (!affectedRows) throw alreadyClosed(await read());
  audit({ ...about(employee), before: { status: request.status }, after: decision });
  return employee;
}

export const deletionHandlers = [
  handle(privacyApi.notice, async (context) => {
    const { db, actor } = context;
    const { employments } = await findHistory(db, actor.employeeId);
    const employer = await findEmployer(db, employmentOn(employments, today(context)).employerId);
    return { company: { ...(await readCompany(db)), ...employer }, request: await latestOf(db, actor.employeeId) };
  }),

  handle(privacyApi.askForDeletion, (context) => ask(context, context.actor.employeeId, context.input.reason)),

  handle(privacyApi.withdraw, async ({ db, clock, actor }) => {
    const [{ affectedRows }] = await db
      .update(deletionRequests)
      .set({ status: 'withdrawn', decidedAt: clock.now() })
      .where(and(eq(deletionRequests.employeeId, actor.employeeId), isPending));
    if (!affectedRows) throw alreadyClosed(await latestOf(db, actor.employeeId));
  }),

  handle(deletionApi.list, async (context) => {
    const { db, input } = context;
    const { email, archived } = employees;
    const where = and(
      ofPeopleInReach(context, deletionRequests.employeeId),
      ofEmployeeMatching(db, deletionRequests.employeeId, input.search),
    );
    const { rows, total } = await readPage(
      input,
      db
        .select({ ...getTableColumns(deletionRequests), employeeName, email, archived, separatedOn: lastDayEmployed })
        .from(deletionRequests)
        .innerJoin(employees, eq(employees.id, deletionRequests.employeeId))
        .where(where)
        .orderBy(desc(isPending), desc(deletionRequests.id)),
      db.$count(deletionRequests, where),
    );
    return {
      total,
      rows: rows.map((row) => ({
        ...row,
        hasEmail: row.email !== null,
        stillEmployed: !row.archived && !hasLeft(row, today(context)),
      })),
    };
  }),

  handle(deletionApi.record, async (context) => {
    const { employeeId, reason } = context.input;
    context.audit({ ...about(await findEmployee(context.db, employeeId)), after: { status: 'pending' } });
    return ask(context, employeeId, reason);
  }),

  handle(deletionApi.grant, async (context) => {
    const employee = await decide(context, context.input.id, { status: 'erased', reason: null });
    if (await isStaff(context.db, employee.id))
      throw conflict(
        'is_administrator',
        'They hold a role, and sign in to it by e-mail, which this would erase. An owner must take their roles away first.',
      );
    await erasePersonalData(context.db, employee);
    await notifyAndMail(context, employee, ['data_erased']);
  }),

  handle(deletionApi.decline, async (context) => {
    const { id, remark } = context.input;
    await notifyAndMail(context, await decide(context, id, { status: 'declined', remark }), [
      'deletion_declined',
      remark,
    ]);
  }),
];
