import { z } from 'zod';
import { id, oneOf, optional } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { REQUEST_TYPES } from './requests';

const chainFields = z
  .object({
    /** Empty for the company's chain. */
    employeeId: optional(id),
    requestType: oneOf(REQUEST_TYPES),
    tier1ApproverId: id,
    tier2ApproverId: optional(id),
  })
  .refine((chain) => chain.tier1ApproverId !== chain.tier2ApproverId, {
    path: ['tier2ApproverId'],
    error: 'Choose someone other than the Tier 1 approver.',
  });

export const approvalChainApi = recordApi({
  path: '/admin/approval-chains',
  noun: 'approval chain',
  fields: chainFields,
  row: chainFields.safeExtend({ ...storedRecord, scope: z.enum(['company', 'employee']) }),
});
