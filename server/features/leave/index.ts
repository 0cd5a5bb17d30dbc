import { leaveEntries } from '@/server/db/schema/leave';
import { loadEmployments } from '@/server/features/employees/history';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { type Feature, handle } from '@/server/http/handler';
import { employmentOn } from '@/server/rules/employment';
import { roundDays } from '@/server/rules/requests/leave-credits';
import { creditsOn, replayLedger } from '@/server/rules/requests/leave-ledger';
import { type Context, today } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { leaveApi } from '@/shared/api/leave';
import { invalid } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { loadAccount, loadLeaveBalances } from './balances';
import { leaveCashHandlers } from './cash-routes';
import { addStatutoryTypes } from './statutory';
import { findLeaveType, leaveTypeHandlers } from './types';

async function readBalances(context: Context, employeeId: string) {
  const employee = await findEmployee(context.db, employeeId);
  const balances = (await loadLeaveBalances(context.db, [employee], today(context))).get(employeeId)!;
  // The types with credits are the everyday ones.
  return balances.sort((a, b) => Number(!a.credits) - Number(!b.credits));
}

async function readLedger(context: Context, employeeId: string, leaveTypeId: string) {
  const { db } = context;
  return replayLedger(
    await loadAccount(db, await findEmployee(db, employeeId), await findLeaveType(db, leaveTypeId), today(context)),
    today(context),
  );
}

export const leave: Feature = {
  handlers: [
    ...leaveTypeHandlers,
    ...leaveCashHandlers,
    handle(leaveApi.addStatutory, async (context) => {
      const added = await addStatutoryTypes(context);
      context.audit({ subject: countOf(added.length, 'leave type'), after: { added } });
      return { added: added.length };
    }),
    handle(leaveApi.myBalances, (context) => readBalances(context, context.actor.employeeId)),
    handle(leaveApi.balances, (context) => readBalances(context, context.input.id)),
    handle(leaveApi.myLedger, (context) => readLedger(context, context.actor.employeeId, context.input.leaveTypeId)),
    handle(leaveApi.ledger, (context) => readLedger(context, context.input.id, context.input.leaveTypeId)),
    handle(leaveApi.adjust, async (context) => {
      const {
        db,
        input: { id, leaveTypeId, days, note },
      } = context;
      const employee = await findEmployee(db, id, { lock: true });
      const type = await findLeaveType(db, leaveTypeId);
      const credits = creditsOn(await loadAccount(db, employee, type, today(context)), today(context));
      if (!credits) throw invalid({ days: `${type.name} has no balance to adjust.` });
      if (days < 0 && -days > credits.balance)
        throw invalid({ days: `The balance is only ${countOf(credits.balance, 'day')}.` });
      const employment = employmentOn((await loadEmployments(db, [id])).get(id)!, today(context));
      await db.insert(leaveEntries).values({
        employeeId: id,
        employmentId: employment.id,
        leaveTypeId,
        kind: 'adjustment',
        date: today(context),
        days,
        note,
      });
      notePayAdded(db, 'leave', [{ employeeId: id, leaveTypeId, date: today(context), days, note }]);
      // A final pay converts what is left.
      if (employment.separatedOn) await markPayChanged(db, [id], employment.separatedOn);
      context.audit({
        ...about(employee),
        before: { daysLeft: credits.balance },
        after: { daysLeft: roundDays(credits.balance + days), leaveType: type.name, note },
      });
    }),
  ],
};
