import type { Db } from '@/server/db/connection';
import type { PayGroup } from '@/server/db/schema/pay-groups';
import { loadPayrollEmployments } from '@/server/features/employees/payroll-employments';
import { payGroupRanges } from '@/server/rules/pay/paid-days';
import { unpaidSpansOf } from '@/server/rules/pay/spans';
import type { DateRange } from '@/shared/calendar';
import { periodsTouching } from '@/shared/pay-calendar';

export const findPayrollEmployments = async (db: Db, id: string) => (await loadPayrollEmployments(db, [id]))(id);

export type PayeeEmployment = Awaited<ReturnType<typeof findPayrollEmployments>>[number];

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
