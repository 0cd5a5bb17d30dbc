import { and, eq, inArray, lt, lte, ne, notInArray, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven } from '@/server/db/paging';
import { employments } from '@/server/db/schema/employments';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { openingBalances } from '@/server/db/schema/pay-items';
import { payslips } from '@/server/db/schema/payslips';
import { loadGroupsOutside } from '@/server/features/pay-groups/pay-outside';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { openingsOutside } from '@/server/features/pay-items/opening-reach';
import type { LimitedReach, Reach } from '@/shared/access';
import type { ReportChoice } from '@/shared/api/reports';
import { wholeMonth, wholeYear } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { forbidden } from '@/shared/contract/api-error';
import { type ReportKind, REPORTS } from '@/shared/report-catalogue';
import { paidWithin } from './posted-pay';
import { chosen } from './report';

// A month's or a year's file would be false with anyone left out, so it is made whole or not at all.

const WITH_PREVIOUS_EMPLOYERS: ReportKind[] = ['bir_2316', 'alphalist'];
const WITH_OPENING_BALANCES: ReportKind[] = [...WITH_PREVIOUS_EMPLOYERS, 'thirteenth_month'];

type FileOfEmployer = ReportChoice & { employerId: string };
type YearFile = FileOfEmployer & { year: number };

/** The employments with sister companies from which the file's people came. */
function loadEarlierEmployments(db: Db, { employerId, employeeId, year }: YearFile) {
  const earlier = alias(employments, 'earlier');
  return db
    .select({ id: earlier.id, employeeId: earlier.employeeId, employerId: earlier.employerId })
    .from(employments)
    .innerJoin(earlier, and(eq(earlier.employeeId, employments.employeeId), lt(earlier.hiredOn, employments.hiredOn)))
    .where(
      and(
        eq(employments.employerId, employerId),
        ne(earlier.employerId, employerId),
        lte(employments.hiredOn, wholeYear(year).end),
        equalsIfGiven(employments.employeeId, employeeId),
      ),
    );
}
type EarlierEmployment = Awaited<ReturnType<typeof loadEarlierEmployments>>[number];

const loadGroupsThatPaid = (db: Db, reach: LimitedReach, year: number, which: SQL | undefined) =>
  db
    .selectDistinct({ name: payGroups.name })
    .from(payslips)
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .innerJoin(payGroups, eq(payGroups.id, payPeriods.payGroupId))
    .where(
      and(
        which,
        eq(payPeriods.status, 'posted'),
        paidWithin(wholeYear(year)),
        notInArray(payGroups.id, reach.payGroups),
      ),
    );

async function hasOpeningOutside(db: Db, reach: LimitedReach, file: YearFile, earlier: EarlierEmployment[]) {
  const { employeeId, employerId, year } = openingBalances;
  const isTakenIn = [file, ...earlier].map((payer) =>
    and(eq(employerId, payer.employerId), equalsIfGiven(employeeId, payer.employeeId)),
  );
  const openings = await db
    .select({ employeeId, employerId, year })
    .from(openingBalances)
    .where(and(eq(year, file.year), or(...isTakenIn)));
  return (await openingsOutside(db, reach, openings)).length > 0;
}

async function outsideInYear(db: Db, reach: LimitedReach, file: YearFile) {
  const { report, employerId, employeeId, year } = file;
  const here = await (employeeId
    ? loadGroupsThatPaid(db, reach, year, and(eq(payslips.employeeId, employeeId), eq(payslips.employerId, employerId)))
    : loadGroupsOutside(db, reach, employerId, wholeYear(year)));
  const earlier = WITH_PREVIOUS_EMPLOYERS.includes(report) ? await loadEarlierEmployments(db, file) : [];
  const isFromSister = and(
    inArray(payslips.employeeId, employeeIdsOf(earlier)),
    inArray(payslips.employmentId, idsOf(earlier)),
  );
  const groups = [...here, ...(await loadGroupsThatPaid(db, reach, year, isFromSister))];
  if (groups.length) return groups;
  const takesInOpening = WITH_OPENING_BALANCES.includes(report) && (await hasOpeningOutside(db, reach, file, earlier));
  return takesInOpening ? [{ name: 'another pay group' }] : [];
}

/** The pay groups outside a reach without which a file would not be whole. */
export async function groupsMissingFrom(db: Db, reach: Reach, choice: FileOfEmployer) {
  if (reach === 'everyone') return [];
  const { covers } = REPORTS[choice.report];
  if (covers === 'month')
    return loadGroupsOutside(db, reach, choice.employerId, wholeMonth(chosen({ choice }, 'month')));
  return covers === 'year' ? outsideInYear(db, reach, { ...choice, year: chosen({ choice }, 'year') }) : [];
}

export async function refuseUnlessWhole(db: Db, reach: Reach, choice: FileOfEmployer) {
  const names = (await groupsMissingFrom(db, reach, choice)).map(({ name }) => name);
  const otherWay = REPORTS[choice.report].narrows && !choice.employeeId ? ' You can choose one employee instead.' : '';
  if (names.length)
    throw forbidden(
      `This file includes pay from ${new Intl.ListFormat('en').format(names)}, which you don’t look after. An owner can make it, or a payroll officer or accountant who has all of its pay groups.${otherWay}`,
    );
}
