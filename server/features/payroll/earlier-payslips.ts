import { and, eq, gte, isNotNull, or, type SQL } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { byEmployee } from '@/server/features/employees/terms';
import { isSettled } from '@/server/rules/pay/final-pay';
import type { Cutoff } from '@/server/rules/pay/types';
import { LONGEST_PAY_LAG_DAYS } from '@/shared/api/pay-groups';
import { addDays, earlierOf, startOfMonth, wholeYear, yearOf } from '@/shared/calendar';
import { byId, groupBy } from '@/shared/collections';
import type { PayeeEmployment } from './employments';

function selectPosted(db: Db, which: SQL | undefined) {
  const { id, employeeId, employmentId, employerId, serial, periodEnd } = payslips;
  return db
    .select({
      id,
      employeeId,
      employmentId,
      employerId,
      serial,
      periodEnd,
      runKind: payPeriods.kind,
      payGroupId: payPeriods.payGroupId,
      frequency: payGroups.frequency,
      carry: payslipDetails.carry,
    })
    .from(payslips, { ignoreIndex: 'payslips_once_each' })
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, id))
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .innerJoin(payGroups, eq(payGroups.id, payPeriods.payGroupId))
    .where(which);
}
type Posted = Awaited<ReturnType<typeof selectPosted>>[number];

const inOrderOfPosting = (posted: Posted[]) =>
  byEmployee([...byId(posted).values()].sort((a, b) => a.serial! - b.serial!));

interface Wanted {
  employment: PayeeEmployment;
  employments: PayeeEmployment[];
}

/** So it is for nearly everyone, except in a year's first run, after a move and after leaving. */
function holdsEveryTotal(
  { employmentId, payGroupId, carry }: Posted,
  { employment, employments }: Wanted,
  cutoff: Cutoff,
) {
  const hasEnded = isSettled(employment) || (employment.separatedOn ?? cutoff.start) < cutoff.start;
  const followsOn =
    payGroupId === cutoff.group.id &&
    employments.every(({ position }) => (position?.paidThrough ?? '') <= cutoff.postedThrough);
  return (
    employmentId === employment.id &&
    !hasEnded &&
    carry.year.year === yearOf(cutoff.payDate) &&
    carry.thirteenthMonth.year === cutoff.thirteenthMonthYear &&
    (carry.month.month === cutoff.month || followsOn)
  );
}

/** No payslip of a period that ended earlier can be in the run's years, or in a leaver's last month. */
function earliestNeeded({ separatedOn }: PayeeEmployment, { payDate, thirteenthMonthYear }: Cutoff) {
  const { start } = wholeYear(Math.min(yearOf(payDate), thirteenthMonthYear));
  return earlierOf(addDays(start, -LONGEST_PAY_LAG_DAYS), startOfMonth(separatedOn ?? start));
}

/** The posted payslips that these employments' next ones take their running totals from, by person. */
export async function loadEarlierPayslips(db: Db, wanted: Wanted[], cutoff: Cutoff) {
  const ids = wanted.flatMap(({ employments }) => employments.flatMap(({ position }) => position?.payslipId ?? []));
  const latest = ids.length ? await selectPosted(db, isAmong(payslips.id, ids)) : [];
  const byPerson = inOrderOfPosting(latest);
  const lacking = wanted.filter((each) => {
    const last = byPerson.get(each.employment.employeeId)?.at(-1);
    return last && !holdsEveryTotal(last, each, cutoff);
  });
  if (!lacking.length) return byPerson;

  const reaches = [...groupBy(lacking, ({ employment }) => earliestNeeded(employment, cutoff))].map(([date, alike]) =>
    and(
      isAmong(
        payslips.employeeId,
        alike.map(({ employment }) => employment.employeeId),
      ),
      gte(payslips.periodEnd, date),
    ),
  );
  const further = await selectPosted(db, and(or(...reaches), isNotNull(payslips.serial)));
  // One that was posted since the positions were read is left out, so that this run collides with it.
  const known = further.filter(({ employeeId, serial }) => serial! <= byPerson.get(employeeId)!.at(-1)!.serial!);
  return inOrderOfPosting([...latest, ...known]);
}
