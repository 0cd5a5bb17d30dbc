import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employments } from '@/server/db/schema/employments';
import { handle } from '@/server/http/handler';
import type { Access } from '@/shared/access';
import { type Separation, separationApi } from '@/shared/api/employees';
import { employmentApi } from '@/shared/api/employments';
import { notFound } from '@/shared/contract/api-error';
import { findHistory, type History, type PaidEmployment } from './history';
import { about, findEmployee } from './lookup';
import { accessTo, keepingOthersFields, refuseOthersFields } from './record-access';
import { rehire, transfer } from './rehire';
import { accessToLeaving } from './seen-pay';
import { changeEmployment, separate, takeBackSeparation } from './separation';
import { takeBackEmployment } from './take-back';
import { readTimeline } from './timeline';

/** Changes to one person's employments take turns. */
async function lockHistory(db: Db, id: string) {
  const employee = await findEmployee(db, id, { lock: true });
  return { employee, history: await findHistory(db, id) };
}

function findEmployment(history: History, employmentId: string) {
  const employment = history.employments.find(({ id }) => id === employmentId);
  if (!employment) throw notFound('employment');
  return employment;
}

/** HR gives the last day and the cause, and payroll the amounts. */
function admitSeparation(access: Access, { leavingReason, ...sent }: Separation, stored: PaidEmployment): Separation {
  if (leavingReason && leavingReason !== stored.leavingReason) refuseOthersFields(access, ['leavingReason']);
  return { ...keepingOthersFields(access, sent, stored), leavingReason };
}

export const employmentHandlers = [
  handle(employmentApi.timeline, async (context) =>
    readTimeline(context.db, context.input.id, await accessTo(context, context.input.id)),
  ),

  handle(separationApi.set, async (context) => {
    const { id, employmentId } = context.input;
    const { employee, history } = await lockHistory(context.db, id);
    const employment = employmentId ? findEmployment(history, employmentId) : history.employments.at(-1)!;
    const access = accessToLeaving(await accessTo(context, id), history, employment);
    const separation = admitSeparation(access, context.input, employment);
    context.audit({ ...about(employee), ...(await separate(context, employee, history, employment, separation)) });
  }),

  handle(employmentApi.takeBackSeparation, async (context) => {
    const { employee, history } = await lockHistory(context.db, context.input.id);
    context.audit({ ...about(employee), ...(await takeBackSeparation(context, employee, history)) });
  }),

  handle(employmentApi.rehire, async (context) => {
    const { employee, history } = await lockHistory(context.db, context.input.id);
    context.audit({ ...about(employee), after: context.input });
    return { id: await rehire(context, employee, history, context.input) };
  }),

  handle(employmentApi.transfer, async (context) => {
    const { employee, history } = await lockHistory(context.db, context.input.id);
    context.audit({ ...about(employee), after: context.input });
    return { id: await transfer(context, employee, history, context.input) };
  }),

  handle(employmentApi.correct, async (context) => {
    const { input } = context;
    const { employee, history } = await lockHistory(context.db, input.id);
    const employment = findEmployment(history, input.employmentId);
    const change = await changeEmployment(context, employee, history, employment, {
      hiredOn: input.hiredOn ?? employment.hiredOn,
      separatedOn: input.separatedOn ?? employment.separatedOn,
      leavingReason:
        (input.separatedOn ?? employment.separatedOn) ? (input.leavingReason ?? employment.leavingReason) : null,
    });
    context.audit({ ...about(employee), ...change });
  }),

  handle(employmentApi.takeBack, async (context) => {
    const { db, input } = context;
    // A posting that is paying it holds this row, and its payslip must be seen.
    await db.select().from(employments).where(eq(employments.id, input.employmentId)).for('update');
    const { employee, history } = await lockHistory(db, input.id);
    const employment = findEmployment(history, input.employmentId);
    await takeBackEmployment(context, employee, history, employment);
    context.audit({ ...about(employee), before: { hiredOn: employment.hiredOn, separatedOn: employment.separatedOn } });
  }),
];
