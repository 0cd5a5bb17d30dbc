import { z } from 'zod';
import { codesOf } from '@/shared/collections';
import { across, id, oneOf, optional, withId } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { department } from './employees';
import { REQUEST_TYPES } from './requests';

/** Closest first. A request follows the closest chain of its type. */
export const CHAIN_SCOPES = {
  employee: 'One employee',
  department: 'A department',
  office: 'An office',
  company: 'Whole company',
};
export type ChainScope = keyof typeof CHAIN_SCOPES;
const SCOPE_FIELDS = { employee: 'employeeId', department: 'department', office: 'officeId' } as const;

export const SUPERIORS = { supervisor: 'Their supervisor', next_up: 'The next one up' };
export type Superior = keyof typeof SUPERIORS;

/** All are empty for the company's chain. An office's is for those whose home office it is. */
const audience = z.object({ employeeId: optional(id), department, officeId: optional(id) });
export type ChainAudience = z.output<typeof audience>;

export const scopeOf = (chain: ChainAudience): ChainScope =>
  codesOf(SCOPE_FIELDS).find((scope) => chain[SCOPE_FIELDS[scope]]) ?? 'company';

/** Where a tier has both, the named approver takes the place of the superior. */
const tiers = audience
  .extend({
    tier1ApproverId: optional(id),
    tier1Superior: optional(oneOf(SUPERIORS)),
    tier2ApproverId: optional(id),
    tier2Superior: optional(oneOf(SUPERIORS)),
  })
  .check(
    across(['employeeId', 'department', 'officeId'], (chain, refuse) => {
      const [, second] = Object.values(SCOPE_FIELDS).filter((field) => chain[field]);
      if (second) refuse(second, 'A chain is for an employee, a department or an office. Choose one.');
    }),
    across(['tier1ApproverId', 'tier1Superior', 'tier2ApproverId', 'tier2Superior'], (chain, refuse) => {
      const first = chain.tier1ApproverId ?? chain.tier1Superior;
      if (first === null) refuse('tier1ApproverId', 'This is required.');
      if (first && first === (chain.tier2ApproverId ?? chain.tier2Superior))
        refuse(
          chain.tier2ApproverId ? 'tier2ApproverId' : 'tier2Superior',
          'Choose someone other than the Tier 1 approver.',
        );
    }),
  );
export type ChainTiers = z.output<typeof tiers>;

const chainFields = tiers.safeExtend({ requestType: oneOf(REQUEST_TYPES) });
const approver = z.object({ name: z.string(), active: z.boolean() });

export const approvalChainApi = recordApi({
  path: '/admin/approval-chains',
  noun: 'approval chain',
  permission: 'leave',
  fields: chainFields,
  kept: ['department', 'officeId', 'tier1Superior', 'tier2Superior'],
  row: z.object({
    ...chainFields.shape,
    ...storedRecord,
    name: z.string(),
    scope: oneOf(CHAIN_SCOPES),
    appliesTo: z.string(),
    employeeName: z.string().nullable(),
    tier1: approver,
    tier2: approver.nullable(),
  }),
  filters: {
    scope: oneOf(CHAIN_SCOPES).optional(),
    requestType: oneOf(REQUEST_TYPES).optional(),
    approverId: id.optional(),
  },
});

const requestTypes = z.array(oneOf(REQUEST_TYPES)).min(1).max(codesOf(REQUEST_TYPES).length);

export const chainSetApi = {
  set: route({
    method: 'PUT',
    path: '/admin/approval-chains',
    scope: 'admin',
    permission: 'leave',
    summary: 'Set the approvers of several request types',
    input: tiers
      .safeExtend({
        /** Left out, it is every type that `GET /request-types` gives. */
        requestTypes: requestTypes.optional(),
        /** If it is given, a forgotten employee, department or office can't replace the company's chain. */
        scope: oneOf(CHAIN_SCOPES).optional(),
      })
      .check(
        across(['scope', 'employeeId', 'department', 'officeId'], ({ scope = 'company', ...chain }, refuse) => {
          if (scope !== 'company' && !chain[SCOPE_FIELDS[scope]]) refuse(SCOPE_FIELDS[scope], 'This is required.');
        }),
      ),
    output: nothing,
  }),
  preview: route({
    method: 'GET',
    path: '/admin/approval-chains/preview',
    scope: 'admin',
    permission: 'leave',
    summary: 'See who would approve under a chain',
    input: tiers.safeExtend({
      /** Joined by commas. */
      requestTypes: z
        .string()
        .max(codesOf(REQUEST_TYPES).join().length)
        .transform((list) => list.split(','))
        .pipe(requestTypes),
    }),
    output: z.object({
      /** Those whom it would govern, for at least one of the types. */
      people: z.number(),
      /** Those who have a closer chain, for at least one of the types. */
      withCloserChain: z.number(),
      /** The first few groups who share their approvers: those with none, then the largest. */
      groups: z.array(z.object({ approverNames: z.array(z.string()), people: z.number(), example: z.string() })),
    }),
  }),
  ofEmployee: route({
    method: 'GET',
    path: '/admin/employees/:id/approvers',
    scope: 'admin',
    permission: 'leave',
    about: 'employee',
    summary: 'List who would approve an employee’s requests',
    input: withId,
    /** With no names, a request goes to HR. */
    output: z.array(
      z.object({
        requestType: oneOf(REQUEST_TYPES),
        scope: oneOf(CHAIN_SCOPES).nullable(),
        approverNames: z.array(z.string()),
      }),
    ),
  }),
};
