import { and, eq, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { isRegularPeriod, type PayGroup, payPeriods } from '@/server/db/schema/pay-groups';
import { askFirst } from '@/server/services/trial';
import { addDays } from '@/shared/calendar';
import { invalid } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { periodHolding } from '@/shared/pay-calendar';
import { breaksPaydayOrder, movePayday } from './payday';
import { postedThroughOf } from './periods';

const unpostedIn = ({ id }: PayGroup) =>
  and(eq(payPeriods.payGroupId, id), isRegularPeriod, ne(payPeriods.status, 'posted'));

const lockUnposted = (db: Db, group: PayGroup) =>
  db.select().from(payPeriods).where(unpostedIn(group)).orderBy(payPeriods.start).for('update');

/** After new cutoffs. The periods open again, with their new dates, when they are next listed. */
export async function dropUnpostedPeriods(db: Db, group: PayGroup) {
  for (const { status, start, end } of await lockUnposted(db, group))
    if (status === 'computed') askFirst(db, ['draft_dropped', start, end]);
  await db.delete(payPeriods).where(unpostedIn(group));
}

/** After new days until payday. Drafts are kept, and so is a payday that was moved by hand. */
export async function moveUsualPaydays(db: Db, before: PayGroup, after: PayGroup) {
  const periods = [];
  for (const period of await lockUnposted(db, after)) {
    const isUsual = period.payDate === periodHolding(before, period.start).payDate;
    const payDate = isUsual ? periodHolding(after, period.start).payDate : period.payDate;
    await movePayday(db, period, payDate);
    periods.push({ ...period, payDate });
  }
  const lastEnd = periods.at(-1)?.end ?? (await postedThroughOf(db, after));
  const unopened = { ...periodHolding(after, addDays(lastEnd, 1)), payGroupId: after.id };
  for (const period of [...periods, unopened])
    if (await breaksPaydayOrder(db, period))
      throw invalid({
        'cutoffRules.payLagDays': `A payday on ${formatDate(period.payDate)} would pass one that is posted or was moved by hand. Change this in steps.`,
      });
}
