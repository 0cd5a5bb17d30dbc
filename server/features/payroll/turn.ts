import { and, eq, gte } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { type PeriodWithGroup, postedThroughOf } from '@/server/features/pay-groups/periods';
import { addDays, yearOf } from '@/shared/calendar';
import { formatRange } from '@/shared/format';
import { periodHolding } from '@/shared/pay-calendar';

/** A payday moved into January, after the period before it was posted, would leave the old year's tax never annualised. */
async function whyYearIsUnsettled(
  db: Db,
  { group, start, payDate }: Pick<PeriodWithGroup, 'group' | 'start' | 'payDate'>,
) {
  const year = yearOf(start);
  if (yearOf(payDate) === year) return null;
  const [before] = await db
    .select({ carry: payslipDetails.carry })
    .from(payPeriods)
    .innerJoin(payslips, eq(payslips.payPeriodId, payPeriods.id))
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
    .where(
      and(eq(payPeriods.payGroupId, group.id), eq(payPeriods.end, addDays(start, -1)), eq(payslips.kind, 'regular')),
    )
    .limit(1);
  return before?.carry.year.year === year && !before.carry.year.annualised
    ? `This payroll settles the tax for ${year}. Move its payday to 31 December or earlier.`
    : null;
}

/** Why a run can't be posted yet. Periods post in order, and a special run stays within the year that is being paid. */
export async function whyOutOfTurn(
  db: Db,
  { kind, group, start, payDate }: Pick<PeriodWithGroup, 'kind' | 'group' | 'start' | 'payDate'>,
) {
  const next = periodHolding(group, addDays(await postedThroughOf(db, group), 1));
  if (kind === 'regular')
    return next.start < start
      ? `Post ${formatRange(next)} first. Periods post in order.`
      : whyYearIsUnsettled(db, { group, start, payDate });

  const year = yearOf(payDate);
  if (yearOf(next.end) < year)
    return `Post ${formatRange(next)} first. A year’s periods post before the next year’s runs.`;
  const paidLater = and(
    eq(payPeriods.payGroupId, group.id),
    eq(payPeriods.status, 'posted'),
    gte(payPeriods.payDate, `${year + 1}-01-01`),
  );
  return (await db.$count(payPeriods, paidLater))
    ? `Tax for ${year} is closed, because a later year’s pay is posted. Use a later pay date.`
    : null;
}
