import { and, eq, gt, lt, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { isRegularPeriod, type PayPeriod, payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { handle } from '@/server/http/handler';
import { LONGEST_PAY_LAG_DAYS, paydayApi } from '@/shared/api/pay-groups';
import { addDays, type CalendarDate, isWithin } from '@/shared/calendar';
import { conflict, invalid } from '@/shared/contract/api-error';
import { formatRange } from '@/shared/format';
import { raiseDraftVersion } from './draft-versions';
import { markGroupChanged } from './members';
import { findPeriod } from './periods';

/** A year's tax is added up period by period, so paydays must stay in the periods' order. */
export async function breaksPaydayOrder(
  db: Db,
  { payGroupId, start, end, payDate }: Pick<PayPeriod, 'payGroupId' | 'start' | 'end' | 'payDate'>,
) {
  const overtaken = or(
    and(lt(payPeriods.end, start), gt(payPeriods.payDate, payDate)),
    and(gt(payPeriods.start, end), lt(payPeriods.payDate, payDate)),
  );
  return (await db.$count(payPeriods, and(eq(payPeriods.payGroupId, payGroupId), isRegularPeriod, overtaken))) > 0;
}

/** Moves a locked period's payday, with its draft's. If that changes any tax, posting asks for a new draft. */
export async function movePayday(db: Db, period: PayPeriod, payDate: CalendarDate) {
  if (payDate === period.payDate) return;
  await db.update(payPeriods).set({ payDate }).where(eq(payPeriods.id, period.id));
  if (period.status === 'open') return;
  await db.update(payslips).set({ payDate }).where(eq(payslips.payPeriodId, period.id));
  await raiseDraftVersion(db, period);
}

const movePaydayHandler = handle(paydayApi.move, async ({ db, input: { id, payDate }, audit }) => {
  const period = await findPeriod(db, id, { lock: true });
  if (period.status === 'posted') throw conflict('period_posted', 'This period is posted, so its payday is fixed.');
  if (period.kind !== 'regular') throw conflict('special_run', 'To move this run, delete it and add another.');
  const allowed = { start: period.start, end: addDays(period.end, LONGEST_PAY_LAG_DAYS) };
  if (!isWithin(payDate, allowed)) throw invalid({ payDate: `Choose a day in ${formatRange(allowed)}.` });
  if (await breaksPaydayOrder(db, { ...period, payDate }))
    throw invalid({ payDate: 'Choose a day between the paydays before and after this one.' });
  await movePayday(db, period, payDate);
  // Tax follows the payday.
  await markGroupChanged(db, period.group, period.start);
  audit({
    subject: `${period.group.name}, ${formatRange(period)}`,
    before: { payDate: period.payDate },
    after: { payDate },
  });
});

const readPaydayHandler = handle(paydayApi.get, async ({ db, input }) => {
  const period = await findPeriod(db, input.id);
  return { ...period, payGroupName: period.group.name };
});

export const paydayHandlers = [readPaydayHandler, movePaydayHandler];
