import { z } from 'zod';
import { id, words } from '@/shared/contract/fields';
import { listQuery, pageOf, version } from '@/shared/contract/records';
import { type Guarded, nothing, route } from '@/shared/contract/route';
import { translatable } from '@/shared/translate';
import { requestInContext, verdict } from './requests';

const MOST_DECIDED_AT_ONCE = 100;

const decisions = verdict
  .safeExtend({
    ids: z.array(id).min(1).max(MOST_DECIDED_AT_ONCE),
    /** The version of each that was seen, in the order of `ids`. */
    versions: z.array(version).max(MOST_DECIDED_AT_ONCE).optional(),
  })
  .refine(({ ids, versions }) => !versions || versions.length === ids.length, {
    path: ['versions'],
    error: translatable('Give one version for each id.'),
  });
export type Decisions = z.output<typeof decisions>;

const queueApi = (area: Guarded, path: string, whose: string) => ({
  queue: route({
    method: 'GET',
    path,
    ...area,
    confirmedOnly: true,
    asApprover: true,
    summary: `List the requests in ${whose} queue`,
    input: listQuery,
    output: pageOf(requestInContext),
  }),
  count: route({
    method: 'GET',
    path: `${path}/count`,
    ...area,
    summary: `Count the requests in ${whose} queue`,
    input: nothing,
    output: z.object({ pending: z.number() }),
  }),
  decide: route({
    method: 'POST',
    path,
    ...area,
    confirmedOnly: true,
    asApprover: true,
    summary: `Decide requests in ${whose} queue`,
    input: decisions,
    /** Each is decided by itself, so one that has moved on holds up no other. */
    output: z.object({ decided: z.number(), refused: z.array(z.object({ id, message: words })) }),
  }),
});

export const approvalApi = queueApi({ scope: 'mobile' }, '/approvals', 'an approver’s');
/** Of the people in reach: what no approver or stand-in can decide, and what waits for the caller by name. */
export const adminApprovalApi = queueApi(
  { scope: 'admin', permission: 'leave' },
  '/admin/approvals',
  'the administrators’',
);
export type ApprovalApi = typeof approvalApi;
