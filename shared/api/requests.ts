import { z } from 'zod';
import { daysBetween } from '@/shared/calendar';
import {
  across,
  anyInstant,
  calendarDate,
  centavos,
  clockTime,
  id,
  instant,
  oneOf,
  optional,
  queryNumber,
  reason,
  wholeNumber,
  withId,
  words,
} from '@/shared/contract/fields';
import { asSeen, listQuery, pageOf, version } from '@/shared/contract/records';
import { nothing, type Received, route } from '@/shared/contract/route';
import { t, translatable } from '@/shared/translate';
import { leaveCredits } from './leave';
import { mediaUrl } from './media';
import { PUNCH_TYPES } from './punches';
import { HALVES, REQUEST_STATUSES, REQUEST_TYPES, TIME_REQUEST_TYPES } from './request-kinds';
import { dutyChange, restWarning } from './roster-board';
import { timeRecord } from './time-records';

export * from './request-kinds';

export const STATUS_FILTERS = translatable({
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
});

const LONGEST_REQUEST_DAYS = 366;

/** How many days after its shift day a time can be. */
export const DAY_OFFSETS = { least: -1, most: 3 };
const dayOffset = wholeNumber(DAY_OFFSETS.least, DAY_OFFSETS.most);
const coveredDates = z.array(calendarDate).min(1).max(LONGEST_REQUEST_DAYS);

/** What a request about time asks for. */
const claim = z.object({
  type: oneOf(TIME_REQUEST_TYPES),
  /** The shift day: for a night shift, the date on which it starts. */
  dateFrom: calendarDate,
  dateTo: optional(calendarDate),
  /** For a missed punch, the in. */
  timeFrom: optional(clockTime),
  /** For a missed punch, the out. */
  timeTo: optional(clockTime),
  /** How many days after the shift day each time is. Left out, it is the day that fits the shift. */
  dayFrom: optional(dayOffset),
  dayTo: optional(dayOffset),
  /**
   * Which of its dates overtime or official business covers. Left out, it is all of them, except that official business
   * skips the days off among workdays.
   */
  dates: optional(coveredDates),
  leaveTypeId: optional(id),
  half: optional(oneOf(HALVES)),
});
export type RequestClaim = z.output<typeof claim>;

const CLAIM_RULES: z.core.$ZodCheck<RequestClaim>[] = [
  across(['type', 'dateFrom', 'dateTo'], ({ type, dateFrom, dateTo }, refuse) => {
    const length = dateTo ? daysBetween(dateFrom, dateTo) : 0;
    if (length < 0) refuse('dateTo', translatable('The last day can’t be before the first.'));
    if (length >= LONGEST_REQUEST_DAYS)
      refuse('dateTo', t('A request covers at most {{days}} days.', { days: LONGEST_REQUEST_DAYS }));
    if (type === 'missed_punch' && length > 0) refuse('dateTo', translatable('File one missed punch for each day.'));
  }),
  across(['type', 'dateFrom', 'dateTo', 'dates'], ({ type, dateFrom, dateTo, dates }, refuse) => {
    if (dates && type === 'leave')
      refuse('dates', translatable('Leave covers every workday from its first day to its last.'));
    else if (dates?.some((date) => date < dateFrom || date > (dateTo ?? dateFrom)))
      refuse('dates', translatable('Choose dates from the first day to the last.'));
  }),
  across(['type', 'timeFrom', 'timeTo', 'leaveTypeId'], ({ type, timeFrom, timeTo, leaveTypeId }, refuse) => {
    if (type === 'leave') return leaveTypeId ? undefined : refuse('leaveTypeId', translatable('Choose a leave type.'));
    if (timeFrom && timeFrom === timeTo) refuse('timeTo', translatable('The two times must differ.'));
    if (type === 'missed_punch') {
      if (!timeFrom && !timeTo) refuse('timeFrom', translatable('Give the time in, the time out, or both.'));
    } else if (type === 'ot' || timeFrom || timeTo) {
      if (!timeFrom) refuse('timeFrom', translatable('Choose when it starts.'));
      if (!timeTo) refuse('timeTo', translatable('Choose when it ends.'));
    }
  }),
];

const filed = claim.extend({ reason, attachmentUrl: optional(mediaUrl) });
export const requestFields = filed.check(...CLAIM_RULES);
export type RequestFields = z.output<typeof requestFields>;

const queryDayOffset = optional(queryNumber(DAY_OFFSETS.least, DAY_OFFSETS.most));
/** A claim in a query string, where `dates` are joined by commas. */
export const claimQuery = claim
  .extend({
    dayFrom: queryDayOffset,
    dayTo: queryDayOffset,
    dates: optional(
      z
        .string()
        .max(LONGEST_REQUEST_DAYS * '2026-06-01,'.length)
        .transform((list) => list.split(','))
        .pipe(coveredDates),
    ),
  })
  .check(...CLAIM_RULES);

/** What it means on each shift day. Leave has none, and nor has a request that was filed before release 1.2. */
export const requestTimes = z
  .array(z.object({ date: calendarDate, from: anyInstant.nullable(), to: anyInstant.nullable() }))
  .nullable();

/** Where the money of an approved cash request stands. */
export const CASH_STAGES = translatable({
  to_release: 'Waiting for payroll',
  next_payslip: 'On the next payslip',
  paid: 'Paid with a payslip',
  handed_over: 'Handed over',
});
export type CashStage = keyof typeof CASH_STAGES;

export const EARLIER_CLAIMS = translatable({
  same_person: 'This looks like an expense that was already claimed.',
  colleague: 'This looks like a receipt that a colleague has already claimed.',
});

const cash = z.object({
  amount: centavos,
  /** How many payslips repay an advance. */
  instalments: z.number().nullable(),
  receiptNo: z.string().nullable(),
  /** Null unless it is approved. */
  stage: oneOf(CASH_STAGES).nullable(),
  handedOverOn: calendarDate.nullable(),
  /** Until it is released: another live request has its photo, its amount and number, or its person, amount and day. */
  claimedBefore: oneOf(EARLIER_CLAIMS).nullable(),
});

/** The days that a request changes on the roster: the requester's, and then in a swap the colleague's. */
export const requestedChanges = z.array(
  z.object({ employeeId: id, employeeName: z.string(), days: z.array(dutyChange) }),
);
export type RequestedChanges = z.output<typeof requestedChanges>;

const request = filed.extend({
  id,
  type: oneOf(REQUEST_TYPES),
  /** How many events its timeline has. */
  version,
  employeeId: id,
  employeeName: z.string(),
  dateTo: calendarDate,
  times: requestTimes,
  status: oneOf(REQUEST_STATUSES),
  /** Null where the administrators decide. */
  t1ApproverId: id.nullable(),
  t2ApproverId: id.nullable(),
  t1Remark: z.string().nullable(),
  t2Remark: z.string().nullable(),
  /** The tiers still to decide, in order. With no approver, a tier is the administrators'. */
  waiting: z.array(
    z.object({
      tier: z.number(),
      approverId: id.nullable(),
      approverName: z.string().nullable(),
      /** Who can decide it today in the approver's place. */
      standInName: z.string().nullable(),
      /** It has no approver, or one who is away with no stand-in who may decide it. */
      withHr: z.boolean(),
    }),
  ),
  /** The days follow the schedule, roster and holidays as they now stand. */
  leave: z.object({ name: z.string(), days: z.number() }).nullable(),
  /** For a cash advance or a reimbursement. */
  cash: cash.nullable(),
  /** For a change of shift, a change of rest day or a swap. */
  schedule: requestedChanges.nullable(),
  /** The other person in a swap. */
  colleagueName: z.string().nullable(),
  filedAt: instant,
  updatedAt: instant,
});
export { request as requestRow };
export type RequestRow = z.input<typeof request>;

const dayWithPunches = timeRecord.extend({ punches: z.array(z.object({ type: oneOf(PUNCH_TYPES), at: anyInstant })) });
export type DayWithPunches = z.input<typeof dayWithPunches>;

export const requestEffect = z.object({
  /** Each day that an approval would change, or else the request's first. */
  days: z.array(z.object({ before: dayWithPunches, after: dayWithPunches })),
  /** Where a long request goes on past the days that were compared, the last of those. */
  shownThrough: calendarDate.nullable(),
});
export type RequestEffect = z.input<typeof requestEffect>;

/** How a change of schedule stands against today's records. */
export const scheduleReview = z.object({
  /** Why it can't be approved. */
  obstacle: words.nullable(),
  /** `warnings` are those that it would bring, and `worked` its days that have begun. */
  people: z.array(z.object({ employeeId: id, warnings: z.array(restWarning), worked: requestEffect.shape.days })),
});
export type ScheduleReview = z.output<typeof scheduleReview>;

/** A request with what an approver needs to judge it, and nothing about pay. */
export const requestInContext = request.extend({
  /** Its first day, once that has begun. */
  day: dayWithPunches.nullable(),
  /** While it is pending. */
  effect: requestEffect.nullable(),
  /** For a pending leave of a type with credits. */
  credits: leaveCredits.nullable(),
  /** For whoever decides a pending leave: the requester's workmates who are away on some of its days. */
  alsoAway: z
    .object({
      named: z.array(z.object({ name: z.string(), start: calendarDate, end: calendarDate, pending: z.boolean() })),
      more: z.number(),
    })
    .nullable(),
  /** For an undecided change of schedule. */
  review: scheduleReview.nullable(),
});

export const REQUEST_EVENTS = [
  'filed',
  'approved',
  'rejected',
  'cancelled',
  'reassigned',
  'released',
  'recalled',
  'accepted',
  'declined',
] as const;

export const requestDetail = requestInContext.extend({
  events: z.array(
    z.object({
      kind: z.enum(REQUEST_EVENTS),
      tier: z.number().nullable(),
      actorName: z.string(),
      /** The approver who was away. */
      onBehalfOfName: z.string().nullable(),
      assigneeName: z.string().nullable(),
      remark: z.string().nullable(),
      at: instant,
    }),
  ),
  /** What the reader may do with it now. */
  can: z.object({ decide: z.boolean(), cancel: z.boolean(), agree: z.boolean(), decline: z.boolean() }),
});
export type RequestDetail = Received<typeof requestApi.get>;
export type RequestInContext = Omit<RequestDetail, 'events' | 'can'>;

export const verdict = z
  .object({ action: z.enum(['cancel', 'approve', 'reject']), remark: optional(reason) })
  .refine(({ action, remark }) => action !== 'reject' || remark, {
    path: ['remark'],
    error: translatable('Say why you are rejecting it.'),
  });
const decision = verdict.safeExtend(asSeen.shape);
export type Decision = z.output<typeof decision>;

const filters = listQuery.extend({
  status: oneOf({ ...STATUS_FILTERS, ...REQUEST_STATUSES }).optional(),
  type: oneOf(REQUEST_TYPES).optional(),
});

const leaveSpan = z
  .object({ leaveTypeId: id, dateFrom: calendarDate, dateTo: calendarDate, half: optional(oneOf(HALVES)) })
  .refine(({ dateFrom, dateTo }) => dateFrom <= dateTo && daysBetween(dateFrom, dateTo) < LONGEST_REQUEST_DAYS, {
    path: ['dateTo'],
    error: () => t('Choose a last day within {{days}} days after the first.', { days: LONGEST_REQUEST_DAYS }),
  });
const leaveCost = z.object({ days: z.number(), refusal: words.nullable() });

export const requestApi = {
  types: route({
    method: 'GET',
    path: '/request-types',
    scope: 'signed_in',
    summary: 'List the types of request that can be filed',
    input: nothing,
    output: z.array(oneOf(REQUEST_TYPES)),
  }),
  mine: route({
    method: 'GET',
    path: '/requests',
    scope: 'mobile',
    summary: 'List own requests, and the swaps that colleagues have asked for',
    input: filters,
    output: pageOf(request),
  }),
  get: route({
    method: 'GET',
    path: '/requests/:id',
    scope: 'mobile',
    summary: 'Read a request as its owner or approver',
    input: withId,
    output: requestDetail,
  }),
  leaveCost: route({
    method: 'GET',
    path: '/requests/leave-cost',
    scope: 'mobile',
    summary: 'Count the days of a leave before filing it',
    input: leaveSpan,
    output: leaveCost,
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
  all: route({
    method: 'GET',
    path: '/admin/requests',
    scope: 'admin',
    permission: 'leave',
    summary: 'List everyone’s requests',
    /** `approverId` finds those that this person has yet to decide, at either tier. */
    input: filters.extend({ employeeId: id.optional(), approverId: id.optional(), payPeriodId: id.optional() }),
    output: pageOf(request),
  }),
  getAsAdmin: route({
    method: 'GET',
    path: '/admin/requests/:id',
    scope: 'admin',
    permission: 'leave',
    summary: 'Read any request',
    input: withId,
    output: requestDetail,
  }),
  leaveCostFor: route({
    method: 'GET',
    path: '/admin/requests/leave-cost',
    scope: 'admin',
    permission: 'leave',
    about: 'employee',
    summary: 'Count the days of an employee’s leave before filing it',
    input: leaveSpan.safeExtend({ employeeId: id }),
    output: leaveCost,
  }),
  fileFor: route({
    method: 'POST',
    path: '/admin/requests',
    scope: 'admin',
    permission: 'leave',
    about: 'employee',
    summary: 'File a request for an employee',
    /** With `approved`, it skips the chain and counts as approved by the administrator. */
    input: requestFields.safeExtend({ employeeId: id, approved: z.boolean().default(false) }),
    output: request,
  }),
  decideAsAdmin: route({
    method: 'PATCH',
    path: '/admin/requests/:id',
    scope: 'admin',
    permission: 'leave',
    summary: 'Decide or cancel a request',
    input: decision,
    output: request,
  }),
  reassign: route({
    method: 'PUT',
    path: '/admin/requests/:id/approver',
    scope: 'admin',
    permission: 'leave',
    summary: 'Reassign a pending request',
    input: asSeen.extend({ approverId: id, remark: optional(reason) }),
    output: request,
  }),
};
