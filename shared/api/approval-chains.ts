import { z } from 'zod';
import { codesOf } from '@/shared/collections';
import { across, id, oneOf, optional } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { REQUEST_TYPES } from './requests';

export const CHAIN_SCOPES = { company: 'Whole company', employee: 'One employee' };

export type Superior = 'supervisor' | 'next_up';

const tiers = z
  .object({
    /** Empty for the company's chain. */
    employeeId: optional(id),
    tier1ApproverId: id,
    tier2ApproverId: optional(id),
  })
  .check(
    across(['tier1ApproverId', 'tier2ApproverId'], ({ tier1ApproverId, tier2ApproverId }, refuse) => {
      if (tier1ApproverId === tier2ApproverId)
        refuse('tier2ApproverId', 'Choose someone other than the Tier 1 approver.');
    }),
  );
export type ChainTiers = z.output<typeof tiers>;

const chainFields = tiers.safeExtend({ requestType: oneOf(REQUEST_TYPES) });
const approver = z.object({ name: z.string(), active: z.boolean() });

export const approvalChainApi = recordApi({
  path: '/admin/approval-chains',
  noun: 'approval chain',
  fields: chainFields,
  row: chainFields.safeExtend({
    ...storedRecord,
    name: z.string(),
    scope: oneOf(CHAIN_SCOPES),
    employeeName: z.string().nullable(),
    tier1: approver,
    tier2: approver.nullable(),
  }),
  filters: { scope: oneOf(CHAIN_SCOPES).optional(), requestType: oneOf(REQUEST_TYPES).optional() },
});

export const chainSetApi = {
  set: route({
    method: 'PUT',
    path: '/admin/approval-chains',
    scope: 'admin',
    summary: 'Set the approvers of several request types',
    input: tiers.safeExtend({
      requestTypes: z.array(oneOf(REQUEST_TYPES)).min(1).max(4).default(codesOf(REQUEST_TYPES)),
    }),
    output: nothing,
  }),
};
