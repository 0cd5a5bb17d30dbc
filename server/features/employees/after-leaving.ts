import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { leaveTypes } from '@/server/db/schema/leave';
import { requests } from '@/server/db/schema/requests';
import { type Employment, employmentAfter, employmentOwning } from '@/server/rules/employment';
import { askFirst } from '@/server/services/trial';
import { SSS_LEAVE_KINDS, type SssLeaveKind } from '@/shared/api/leave';
import type { CalendarDate } from '@/shared/calendar';
import { noEffect } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { withEmployeeNames } from './lookup';

/** Takes one person's employments, oldest first, and the field that holds the date. */
export function refuseAfterLastDay(employments: Employment[], field: string, date: CalendarDate) {
  const employment = employmentOwning(employments, date);
  if (!employment.separatedOn || date <= employment.separatedOn) return;
  const next = employmentAfter(employments, employment);
  const rest = next ? `and before their return on ${formatDate(next.hiredOn)}` : 'so it would never apply';
  throw noEffect(field, `This is after their last day, ${formatDate(employment.separatedOn)}, ${rest}.`);
}

/** Approved maternity and SSS sickness leave that a last day falls in. */
export async function loadSssLeaveCutShort(db: Db, employeeId: string, lastDay: CalendarDate) {
  const rows = await db
    .select({ requestId: requests.id, kind: leaveTypes.kind, start: requests.dateFrom, end: requests.dateTo })
    .from(requests)
    .innerJoin(leaveTypes, eq(leaveTypes.id, requests.leaveTypeId))
    .where(
      and(
        eq(requests.employeeId, employeeId),
        eq(requests.status, 'approved'),
        inArray(leaveTypes.kind, [...SSS_LEAVE_KINDS]),
        lte(requests.dateFrom, lastDay),
        gt(requests.dateTo, lastDay),
      ),
    );
  return rows.map((row) => ({ ...row, employeeId, kind: row.kind as SssLeaveKind }));
}

export async function askIfOnSssLeave(db: Db, employeeId: string, lastDay: CalendarDate) {
  const leave = await loadSssLeaveCutShort(db, employeeId, lastDay);
  for (const { employeeName, kind, end } of await withEmployeeNames(db, leave))
    askFirst(db, ['leaves_on_sss_leave', employeeName, kind, end]);
}
