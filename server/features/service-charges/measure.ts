import { and, between, eq, inArray, lte } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employeeTerms } from '@/server/db/schema/employments';
import { punches } from '@/server/db/schema/punches';
import { rosterEntries } from '@/server/db/schema/roster';
import { loadPayrollEmployments } from '@/server/features/employees/payroll-employments';
import { loadAttendance, punchedWithin } from '@/server/features/time-records/attendance';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import { termOn } from '@/server/rules/employee-terms';
import { isEmployedIn } from '@/server/rules/employment';
import { minutesByOffice, type Pool } from '@/server/rules/pay/service-charge';
import type { PayrollEmployment } from '@/server/rules/pay/types';
import { batchesOf, groupBy } from '@/shared/collections';
import type { Minute } from '@/shared/company-time';
import { sumOf } from '@/shared/money';

// The pools that are given to a function here all have the same dates.

const PEOPLE_AT_ONCE = 250;

/** Who punched or was rostered at a pool's office, or has had it as their home office. */
export async function loadTies(db: Db, pools: Pool[], among?: string[]) {
  const { start, end } = pools[0]!;
  const officeIds = pools.map(({ officeId }) => officeId);
  const isTheirs = (table: { employeeId: MySqlColumn }) => among && isAmong(table.employeeId, among);
  const ties = await Promise.all([
    db
      .selectDistinct({ employeeId: punches.employeeId, officeId: punches.officeId })
      .from(punches)
      .where(
        and(isTheirs(punches), isAmong(punches.officeId, officeIds), punchedWithin(withNeighbours({ start, end }))),
      ),
    db
      .selectDistinct({ employeeId: rosterEntries.employeeId, officeId: rosterEntries.officeId })
      .from(rosterEntries)
      .where(
        and(
          isTheirs(rosterEntries),
          isAmong(rosterEntries.officeId, officeIds),
          between(rosterEntries.date, start, end),
        ),
      ),
    db
      .select({ employeeId: employeeTerms.employeeId, officeId: employeeTerms.value })
      .from(employeeTerms)
      .where(
        and(
          isTheirs(employeeTerms),
          eq(employeeTerms.term, 'homeOfficeId'),
          inArray(employeeTerms.value, officeIds),
          lte(employeeTerms.from, end),
        ),
      ),
  ]);
  return ties.flat();
}

function workIn(
  poolsAt: Map<string | null, Pool[]>,
  { id, employeeId, terms }: PayrollEmployment,
  days: AttendanceDay[],
) {
  const visits = days.flatMap((day) =>
    minutesByOffice(day).map(([officeId, minutes]) => ({ officeId, minutes, date: day.plan.date })),
  );
  return [...groupBy(visits, ({ officeId }) => officeId)].flatMap(([officeId, there]) => {
    const counted = there.filter(({ date }) => !termOn(terms, 'managerial', date));
    return (poolsAt.get(officeId) ?? []).map((pool) => ({
      poolId: pool.id,
      employeeId,
      employmentId: id,
      payGroupId: termOn(terms, 'payGroupId', there.at(-1)!.date),
      worked: pool.sharedBy === 'days' ? counted.length : sumOf(counted, ({ minutes }) => minutes),
      firstDay: there[0]!.date,
      wasManager: counted.length < there.length,
    }));
  });
}

/** What everyone, or only some people, worked for these pools. A manager is listed with nothing worked. */
export async function measureWork(db: Db, pools: Pool[], now: Minute, among?: string[]) {
  const dates = pools[0]!;
  const poolsAt = groupBy<Pool, string | null>(pools, ({ officeId }) => officeId);
  const ties = among?.length === 0 ? [] : await loadTies(db, pools, among);
  const work: ReturnType<typeof workIn> = [];
  for (const ids of batchesOf([...new Set(ties.map(({ employeeId }) => employeeId))], PEOPLE_AT_ONCE)) {
    const people = ids
      .flatMap(await loadPayrollEmployments(db, ids))
      .filter((employment) => isEmployedIn(dates, employment))
      .map((employment) => ({
        id: employment.employeeId,
        history: { employments: [employment], terms: employment.terms },
        employment,
      }));
    for (const { employee, days } of await loadAttendance(db, people, dates, now))
      work.push(...workIn(poolsAt, employee.employment, days));
  }
  return work;
}
