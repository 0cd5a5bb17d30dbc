import { and, eq, getTableColumns, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { leaveTypes } from '@/server/db/schema/leave';
import { requests } from '@/server/db/schema/requests';
import { sssClaims } from '@/server/db/schema/sss-benefits';
import { SSS_LEAVE_KINDS, type SssLeaveKind } from '@/shared/api/leave';

export const ofLeaveType = eq(leaveTypes.id, requests.leaveTypeId);
export const ofRequest = eq(sssClaims.requestId, requests.id);
export const isCancelled = ne(requests.status, 'approved');

/** Approved, or cancelled after it was paid. */
export const bearsBenefit = and(
  inArray(leaveTypes.kind, [...SSS_LEAVE_KINDS]),
  or(eq(requests.status, 'approved'), isNotNull(sssClaims.payslipId)),
);

export const leaveColumns = {
  requestId: requests.id,
  employeeId: requests.employeeId,
  kind: sql<SssLeaveKind>`${leaveTypes.kind}`,
  start: requests.dateFrom,
  end: requests.dateTo,
  cancelled: sql`${isCancelled}`.mapWith(Boolean),
  claim: getTableColumns(sssClaims),
};

export const loadSssLeave = (db: Db, employeeIds: string[]) =>
  db
    .select(leaveColumns)
    .from(requests)
    .innerJoin(leaveTypes, ofLeaveType)
    .leftJoin(sssClaims, ofRequest)
    .where(and(isAmong(requests.employeeId, employeeIds), bearsBenefit))
    .orderBy(requests.dateFrom, requests.id);
