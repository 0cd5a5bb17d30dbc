import { and, eq, max } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { isRegularPeriod, type PayGroup, payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { loadHistories } from '@/server/features/employees/history';
import { datesOwnedBy } from '@/server/rules/employment';
import { payGroupRanges } from '@/server/rules/pay/paid-days';
import { unpaidSpansOf } from '@/server/rules/pay/spans';
import { addDays, type DateRange } from '@/shared/calendar';
import { byId } from '@/shared/collections';
import { periodsTouching } from '@/shared/pay-calendar';

/** Gives a look-up of each person's employments, oldest first, each with the terms that its pay may read. */
export async function loadPayrollEmployments(db: Db, ids: string[]) {
  const historyOf = await loadHistories(db, ids);
  return (id: string) => {
    const { employments, terms } = historyOf(id);
    return employments.map((employment) => {
      const ownDates = datesOwnedBy(employments, employment);
      return { ...employment, ownDates, terms: terms.filter(({ from }) => from <= ownDates.end) };
    });
  };
}

export const findPayrollEmployments = async (db: Db, id: string) => (await loadPayrollEmployments(db, [id]))(id);

export type PayeeEmployment = Awaited<ReturnType<typeof findPayrollEmployments>>[number];

/** Every pay group by its id, with the day before its first period that is not posted. */
export async function loadGroupStandings(db: Db) {
  const [groups, posted] = await Promise.all([
    db.select().from(payGroups),
    db
      .select({ id: payPeriods.payGroupId, end: max(payPeriods.end) })
      .from(payPeriods)
      .where(and(isRegularPeriod, eq(payPeriods.status, 'posted')))
      .groupBy(payPeriods.payGroupId)
      .then(byId),
  ]);
  return byId(
    groups.map((group) => ({
      ...group,
      postedThrough: posted.get(group.id)?.end ?? addDays(group.firstPeriodStart, -1),
    })),
  );
}

/** One person's unpaid spans in the periods that touch a range, in whichever pay groups they are. */
export const unpaidSpansIn = <Group extends PayGroup>(
  employments: PayeeEmployment[],
  groups: Map<string, Group>,
  rangeIn: (group: Group) => DateRange,
) =>
  employments.flatMap((employment) =>
    [...new Set(payGroupRanges(employment).flatMap(({ payGroupId }) => groups.get(payGroupId ?? '') ?? []))]
      .flatMap((group) => periodsTouching(group, rangeIn(group)).map((dates) => ({ ...dates, group })))
      .filter(({ start, group }) => start >= group.firstPeriodStart)
      .flatMap((period) => unpaidSpansOf(period, employment).map((span) => ({ employment, period, span }))),
  );
