import { z } from 'zod';
import { ANY_STAFF, PERMISSIONS, REACH_KINDS, READY_MADE_ROLES } from '@/shared/access';
import { across, id, oneOf, text, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';

/** A role, held for some people. */
export const grant = z
  .object({
    /** A ready-made role's code, or the id of one that an owner put together. */
    role: z.union([oneOf(READY_MADE_ROLES), id]),
    reach: oneOf(REACH_KINDS),
    /** The ids of the employers, offices or pay groups, or the departments' names. */
    within: z.array(text(60)).max(500).default([]),
  })
  .check(
    across(['reach', 'within'], ({ reach, within }, refuse) => {
      if (reach !== 'everyone' && !within.length) refuse('within', 'Choose at least one.');
    }),
  );
export type Grant = z.output<typeof grant>;

const names = z.array(z.string());
const reach = z.union([
  z.literal('everyone'),
  z.object({ employers: names, offices: names, departments: names, payGroups: names }),
]);

export const accessApi = {
  mine: route({
    method: 'GET',
    path: '/admin/access',
    scope: 'admin',
    permission: ANY_STAFF,
    about: 'caller',
    summary: 'Read own permissions, each with its reach',
    input: nothing,
    output: z.object({ access: z.partialRecord(oneOf(PERMISSIONS), reach) }),
  }),
  setRoles: route({
    method: 'PUT',
    path: '/admin/employees/:id/roles',
    scope: 'admin',
    permission: 'access',
    about: 'employee',
    summary: 'Change roles',
    input: withId.extend({ grants: z.array(grant).max(20) }),
    output: nothing,
  }),
};
