import { z } from 'zod';
import { codesOf } from '@/shared/collections';
import { id, oneOf, optional, queryFlag, reason, withId } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';

/** What can rest on an approver. */
export const DUTIES = { requests: 'Waiting requests', chains: 'Approval chains', reports: 'Direct reports' };
export type Duty = keyof typeof DUTIES;

const dutyCounts = z.record(oneOf(DUTIES), z.number());
export type DutyCounts = z.output<typeof dutyCounts>;

/** Only their duties towards people in the caller's reach are counted. */
const approver = z.object({ id, name: z.string(), active: z.boolean(), duties: dutyCounts });

export const approverApi = {
  list: route({
    method: 'GET',
    path: '/admin/approvers',
    scope: 'admin',
    permission: 'leave',
    summary: 'List those on whom requests, chains or reporting lines rest',
    /** With `left`, only those who have left or are deactivated. */
    input: listQuery.extend({ left: queryFlag.optional() }),
    output: pageOf(approver),
  }),
  get: route({
    method: 'GET',
    path: '/admin/approvers/:id',
    scope: 'admin',
    permission: 'leave',
    summary: 'Count what rests on one approver',
    input: withId,
    output: approver.extend({ inReach: z.boolean() }),
  }),
  handOver: route({
    method: 'POST',
    path: '/admin/approvers/:id/hand-over',
    scope: 'admin',
    permission: 'leave',
    summary: 'Hand over an approver’s duties',
    slow: true,
    input: withId.extend({
      successorId: id,
      duties: z.array(oneOf(DUTIES)).min(1).max(3).default(codesOf(DUTIES)),
      remark: optional(reason),
    }),
    /** What would have the successor decide their own request, or both tiers, is left out. */
    output: z.object({ moved: dutyCounts, leftOut: z.number() }),
  }),
};
