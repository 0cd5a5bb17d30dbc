import { eq, inArray, or, sql } from 'drizzle-orm';
import { bigint, index, int, mysqlTable } from 'drizzle-orm/mysql-core';
import {
  calendarDate,
  clockTime,
  code,
  exactText,
  flag,
  instant,
  json,
  primaryId,
  recordColumns,
  uuid,
  words,
} from '@/server/db/columns';
import { storedRequestDays } from '@/server/db/stored/requests';
import type { Superior } from '@/shared/api/approval-chains';
import {
  CASH_REQUEST_TYPES,
  type Half,
  type REQUEST_EVENTS,
  type RequestStatus,
  type RequestType,
  TIME_REQUEST_TYPES,
  type TimeRequestType,
  UNDECIDED_STATUSES,
} from '@/shared/api/requests';
import { codesOf } from '@/shared/collections';
import { employeeReference, ownedByEmployee } from './employees';
import { leaveTypes } from './leave';
import { offices } from './offices';

export const approvalChains = mysqlTable('approval_chains', {
  ...recordColumns(),
  /** At most one of these three says whom it is for. With none, it is the company's. */
  employeeId: employeeReference(),
  department: words(60),
  officeId: uuid().references(() => offices.id, { onDelete: 'cascade' }),
  requestType: code<RequestType>().notNull(),
  /** The four above in one value, since a unique key would let nulls repeat. */
  slot: exactText().notNull().unique('approval_chains_slot'),
  /** A tier names a person, or else a place in the requester's reporting line. */
  tier1ApproverId: employeeReference(),
  tier1Superior: code<Superior>(),
  tier2ApproverId: employeeReference(),
  tier2Superior: code<Superior>(),
});
export type StoredChain = typeof approvalChains.$inferSelect;

/** On these dates the stand-in can decide whatever waits for the employee. */
export const standIns = mysqlTable(
  'stand_ins',
  {
    id: primaryId(),
    employeeId: ownedByEmployee(),
    standInId: ownedByEmployee(),
    dateFrom: calendarDate().notNull(),
    dateTo: calendarDate().notNull(),
    /** The stand-in has been told of what was already waiting on their first day. */
    briefed: flag(),
  },
  (table) => [index('stand_ins_by_last_day').on(table.dateTo)],
);

export const requests = mysqlTable(
  'requests',
  {
    id: primaryId(),
    employeeId: employeeReference().notNull(),
    /** The other person in a swap. */
    colleagueId: employeeReference(),
    type: code<RequestType>().notNull(),
    dateFrom: calendarDate().notNull(),
    dateTo: calendarDate().notNull(),
    timeFrom: clockTime(),
    timeTo: clockTime(),
    /** What its times mean on each date, in minutes from that date's midnight. Null for leave, and before release 1.2. */
    days: json(storedRequestDays),
    leaveTypeId: uuid().references(() => leaveTypes.id),
    half: code<Half>(),
    reason: words(500).notNull(),
    attachmentId: uuid(),
    status: code<RequestStatus>().notNull(),
    /** Null where the administrators decide. */
    t1ApproverId: employeeReference(),
    t2ApproverId: employeeReference(),
    t1Remark: words(500),
    t2Remark: words(500),
    /** Whoever it waits for now has been reminded of the cutoff. */
    chased: flag(),
    /** Overtime that was approved by typing it in the timesheet. Typing that day again replaces it. */
    fromTimesheet: flag(),
    filedAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('requests_by_employee').on(table.employeeId, table.dateTo),
    index('requests_by_status').on(table.status),
    index('requests_by_tier1').on(table.t1ApproverId, table.status),
    index('requests_by_tier2').on(table.t2ApproverId, table.status),
    index('requests_by_attachment').on(table.attachmentId),
  ],
);
export type StoredRequest = typeof requests.$inferSelect;

/** A request's timeline. */
export const requestEvents = mysqlTable('request_events', {
  id: bigint({ mode: 'number' }).primaryKey().autoincrement(),
  requestId: uuid()
    .notNull()
    .references(() => requests.id, { onDelete: 'cascade' }),
  kind: code<(typeof REQUEST_EVENTS)[number]>().notNull(),
  tier: int(),
  actorId: employeeReference().notNull(),
  /** The approver for whom a stand-in decided. */
  onBehalfOfId: employeeReference(),
  /** Whom it was reassigned to. */
  assigneeId: employeeReference(),
  remark: words(500),
  at: instant().notNull(),
});

/** It waits for an approver or for HR. */
export const isPending = inArray(requests.status, ['pending_t1', 'pending_t2']);
/** The same, or a swap that still waits for the colleague. */
export const isUndecided = inArray(requests.status, UNDECIDED_STATUSES);
/** Pending or approved, and so holding its dates and its leave credits. */
export const isLive = inArray(requests.status, [...UNDECIDED_STATUSES, 'approved']);

/** Someone's own requests, and the swaps that were asked of them. */
export const concerns = (id: string) => or(eq(requests.employeeId, id), eq(requests.colleagueId, id))!;

export const isAboutCash = inArray(requests.type, codesOf(CASH_REQUEST_TYPES));
export const isAboutTime = inArray(requests.type, codesOf(TIME_REQUEST_TYPES));
/** The `type` column, for a query that has `isAboutTime`. */
export const timeRequestType = sql<TimeRequestType>`${requests.type}`;
