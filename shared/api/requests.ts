import { z } from 'zod';
import { daysBetween } from '@/shared/calendar';
import { calendarDate, clockTime, id, instant, oneOf, optional, reason } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';
import { mediaUrl } from './media';

export const REQUEST_TYPES = { ot: 'Overtime', leave: 'Leave', ob: 'Official business', missed_punch: 'Missed punch' };
export type RequestType = keyof typeof REQUEST_TYPES;
export const REQUEST_STATUSES = {
  pending_t1: 'Pending Tier 1',
  pending_t2: 'Pending Tier 2',
  approved: 'Approved',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
};
export const HALVES = { first: 'First half', second: 'Second half' };
export type Half = keyof typeof HALVES;

export const LONGEST_REQUEST_DAYS = 366;

const filed = z.object({
  type: oneOf(REQUEST_TYPES),
  /** The shift day: for a night shift, the date on which it starts. */
  dateFrom: calendarDate,
  dateTo: optional(calendarDate),
  /** For a missed punch, the in. */
  timeFrom: optional(clockTime),
  /** For a missed punch, the out. */
  timeTo: optional(clockTime),
  leaveTypeId: optional(id),
  half: optional(oneOf(HALVES)),
  reason,
  attachmentUrl: optional(mediaUrl),
});

export const requestFields = filed.superRefine(({ type, dateFrom, dateTo, timeFrom, timeTo, leaveTypeId }, context) => {
  const refuse = (field: string, message: string) => context.addIssue({ code: 'custom', path: [field], message });
  const length = dateTo ? daysBetween(dateFrom, dateTo) : 0;
  if (length < 0) refuse('dateTo', 'The last day can’t be before the first.');
  if (length >= LONGEST_REQUEST_DAYS) refuse('dateTo', `A request covers at most ${LONGEST_REQUEST_DAYS} days.`);
  if (type === 'leave') return leaveTypeId ? undefined : refuse('leaveTypeId', 'Choose a leave type.');
  if (timeFrom && timeFrom === timeTo) refuse('timeTo', 'The two times must differ.');
  if (type === 'missed_punch') {
    if (length > 0) refuse('dateTo', 'File one missed punch for each day.');
    if (!timeFrom && !timeTo) refuse('timeFrom', 'Give the time in, the time out, or both.');
  } else if (type === 'ot' || timeFrom || timeTo) {
    if (!timeFrom) refuse('timeFrom', 'Choose when it starts.');
    if (!timeTo) refuse('timeTo', 'Choose when it ends.');
  }
});
export type RequestFields = z.output<typeof requestFields>;

const request = filed.extend({
  id,
  employeeId: id,
  status: oneOf(REQUEST_STATUSES),
  /** Null where the administrators decide. */
  t1ApproverId: id.nullable(),
  t2ApproverId: id.nullable(),
  t1Remark: z.string().nullable(),
  t2Remark: z.string().nullable(),
  updatedAt: instant,
});

const decision = z
  .object({ id, action: z.enum(['cancel', 'approve', 'reject']), remark: optional(reason) })
  .refine(({ action, remark }) => action !== 'reject' || remark, {
    path: ['remark'],
    error: 'Say why you are rejecting it.',
  });
export type Decision = z.output<typeof decision>;

export const requestApi = {
  mine: route({
    method: 'GET',
    path: '/requests',
    scope: 'mobile',
    summary: 'List own requests',
    input: listQuery,
    output: pageOf(request),
  }),
  file: route({
    method: 'POST',
    path: '/requests',
    scope: 'mobile',
    summary: 'File a request',
    input: requestFields,
    output: request,
  }),
  decide: route({
    method: 'PATCH',
    path: '/requests/:id',
    scope: 'mobile',
    summary: 'Cancel, approve or reject a request',
    input: decision,
    output: request,
  }),
  decideAsAdmin: route({
    method: 'PATCH',
    path: '/admin/requests/:id',
    scope: 'admin',
    summary: 'Decide a request that has no approver',
    input: decision,
    output: request,
  }),
};
