import { inArray } from 'drizzle-orm';
import { bigint, index, int, mysqlTable } from 'drizzle-orm/mysql-core';
import {
  calendarDate,
  clockTime,
  code,
  exactText,
  instant,
  json,
  primaryId,
  recordColumns,
  uuid,
  words,
} from '@/server/db/columns';
import { storedRequestDays } from '@/server/db/stored/requests';
import type { Half, REQUEST_EVENTS, RequestStatus, RequestType } from '@/shared/api/requests';
import { employeeReference } from './employees';
import { leaveTypes } from './leave';

export const approvalChains = mysqlTable('approval_chains', {
  ...recordColumns(),
  employeeId: employeeReference(),
  requestType: code<RequestType>().notNull(),
  /** The two above in one value, since a unique key would let a null employee repeat. */
  slot: exactText().notNull().unique('approval_chains_slot'),
  tier1ApproverId: employeeReference().notNull(),
  tier2ApproverId: employeeReference(),
});

export const requests = mysqlTable(
  'requests',
  {
    id: primaryId(),
    employeeId: employeeReference().notNull(),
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
  /** Whom it was reassigned to. */
  assigneeId: employeeReference(),
  remark: words(500),
  at: instant().notNull(),
});

export const isPending = inArray(requests.status, ['pending_t1', 'pending_t2']);
/** Pending or approved, and so holding its dates and its leave credits. */
export const isLive = inArray(requests.status, ['pending_t1', 'pending_t2', 'approved']);
