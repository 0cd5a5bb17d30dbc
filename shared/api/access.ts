import { z } from 'zod';
import { ANY_STAFF, PERMISSIONS, REACH_KINDS, READY_MADE_ROLES } from '@/shared/access';
import { across, id, instant, oneOf, text, withId } from '@/shared/contract/fields';
import { listQuery, pageOf, recordApi, storedRecord } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';

/** Everyone, or the people of some employers, offices, departments or pay groups. */
export const chosenReach = z
  .object({
    reach: oneOf(REACH_KINDS),
    /** The ids of the employers, offices or pay groups, or the departments' names. */
    within: z.array(text(60)).max(500).default([]),
  })
  .check(
    across(['reach', 'within'], ({ reach, within }, refuse) => {
      if (reach !== 'everyone' && !within.length) refuse('within', 'Choose at least one.');
      if (reach === 'everyone' && within.length)
        refuse('reach', 'What is for everyone takes no list to keep it within.');
    }),
  );
export type ChosenReach = z.output<typeof chosenReach>;

/** A role, held for some people. */
const grant = chosenReach.safeExtend({
  /** A ready-made role's code, or the id of one that an owner put together. */
  role: z.union([oneOf(READY_MADE_ROLES), id]),
});
export type Grant = z.output<typeof grant>;

export const MOST_GRANTS = 20;
const grants = z.array(grant).max(MOST_GRANTS);

const namedGrant = z.object({ ...grant.shape, roleName: z.string(), withinNames: z.array(z.string()) });
export type NamedGrant = z.output<typeof namedGrant>;

export const formatGrant = ({ role, roleName, withinNames }: NamedGrant) =>
  role === 'owner' ? roleName : `${roleName} for ${withinNames.join(', ') || 'everyone'}`;
export const formatGrants = (held: NamedGrant[]) => held.map(formatGrant).join('; ') || 'None';

const names = z.array(z.string());
const reach = z.union([
  z.literal('everyone'),
  z.object({ employers: names, offices: names, departments: names, payGroups: names }),
]);

const roleHolder = z.object({
  id,
  name: z.string(),
  email: z.string().nullable(),
  position: z.string().nullable(),
  /** False once they are deactivated or have left. Their roles then open nothing. */
  active: z.boolean(),
  grants: z.array(namedGrant),
});
export type RoleHolder = z.output<typeof roleHolder>;

const forOwners = { scope: 'admin', permission: 'access' } as const;

export const accessApi = {
  mine: route({
    method: 'GET',
    path: '/admin/access',
    scope: 'admin',
    permission: ANY_STAFF,
    about: 'caller',
    summary: 'Read own roles, and own permissions, each with its reach',
    input: nothing,
    output: z.object({ access: z.partialRecord(oneOf(PERMISSIONS), reach), grants: z.array(namedGrant) }),
  }),
  staff: route({
    ...forOwners,
    method: 'GET',
    path: '/admin/staff',
    summary: 'List everyone who holds a role',
    input: listQuery.pick({ search: true, offset: true, limit: true }),
    output: pageOf(roleHolder),
  }),
  rolesOf: route({
    ...forOwners,
    method: 'GET',
    path: '/admin/employees/:id/roles',
    about: 'employee',
    summary: 'Read someone’s roles',
    input: withId,
    output: roleHolder,
  }),
  setRoles: route({
    ...forOwners,
    method: 'PUT',
    path: '/admin/employees/:id/roles',
    about: 'employee',
    summary: 'Change roles',
    input: withId.extend({
      grants,
      /** The roles that were seen. If they have changed since, the save is refused. */
      replaces: z.array(z.object(grant.shape)).max(MOST_GRANTS).optional(),
    }),
    output: nothing,
  }),
};

const roleFields = z.object({
  name: text(60),
  permissions: z
    .array(oneOf(PERMISSIONS))
    .min(1, 'Choose at least one.')
    .max(ANY_STAFF.length)
    .refine((permissions) => !permissions.includes('access'), 'Only owners give roles and API keys.'),
});

/** The roles that owners put together. */
export const roleApi = recordApi({
  path: '/admin/roles',
  noun: 'role',
  permission: 'access',
  about: 'company',
  fields: roleFields,
  row: roleFields.extend(storedRecord),
});

const apiKey = z.object({
  id,
  name: z.string(),
  grants: z.array(namedGrant),
  makerName: z.string(),
  madeAt: instant,
  /** To the minute. */
  lastUsedAt: instant.nullable(),
  revokedAt: instant.nullable(),
  /** `stopped` lasts for as long as its maker is not an active owner. */
  status: z.enum(['working', 'stopped', 'revoked']),
});

export const apiKeyApi = {
  list: route({
    ...forOwners,
    method: 'GET',
    path: '/admin/api-keys',
    summary: 'List API keys',
    input: listQuery.pick({ offset: true, limit: true }),
    output: pageOf(apiKey),
  }),
  create: route({
    ...forOwners,
    method: 'POST',
    path: '/admin/api-keys',
    summary: 'Make API key',
    input: z.object({ name: text(60), grants: grants.min(1) }),
    output: z.object({ id, token: z.string() }),
    secretAnswer: true,
  }),
  revoke: route({
    ...forOwners,
    method: 'DELETE',
    path: '/admin/api-keys/:id',
    summary: 'Revoke API key',
    input: withId,
    output: nothing,
  }),
};
