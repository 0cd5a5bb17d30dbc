import { z } from 'zod';
import { ANY_STAFF, PERMISSIONS } from '@/shared/access';
import {
  across,
  calendarDate,
  id,
  oneOf,
  optional,
  positiveAmount,
  wholeNumber,
  withId,
} from '@/shared/contract/fields';
import { listQuery } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { employeeFilters, NEED_MET_WITH, NEEDS, PAY_METHODS, RATE_KINDS, restDays } from './employees';
import { undoable, UNDONE_WITH } from './undo';

/** Those who match the filters. `count` is how many HR saw, so that a list that has changed since is refused. */
export const chosenPeople = employeeFilters.extend({
  search: listQuery.shape.search,
  only: z.array(id).max(2000).optional(),
  except: z.array(id).max(2000).optional(),
  count: wholeNumber(1, 50_000),
});
export type ChosenPeople = z.output<typeof chosenPeople>;

/** What is left empty stays as it is. */
const bulkChange = z
  .object({
    people: chosenPeople,
    shiftId: optional(id),
    restDays: restDays.default([]),
    officeIds: z.array(id).max(500).default([]),
    payGroupId: optional(id),
    /** If they are among the people, they keep their own supervisor. */
    supervisorId: optional(id),
    /** At once, and with the account numbers that they have. */
    payMethod: optional(oneOf(PAY_METHODS)),
    rateKind: oneOf(RATE_KINDS).default('daily'),
    rate: optional(positiveAmount),
    /** Of the rate on the day before, so a raise that is sent twice is given once. */
    raisePercent: optional(z.number().min(0.01).max(100).multipleOf(0.01, 'Use at most two decimals.')),
    effectiveFrom: optional(calendarDate),
  })
  .check(
    across(['rate', 'raisePercent'], ({ rate, raisePercent }, refuse) => {
      if (rate && raisePercent) refuse('raisePercent', 'Give a new rate or a raise, not both.');
    }),
  );
export type BulkChange = z.output<typeof bulkChange>;

const outcome = z.object({ done: z.number(), leftOut: z.number() });

/** Employees taken together. */
export const workforceApi = {
  departments: route({
    method: 'GET',
    path: '/admin/departments',
    scope: 'admin',
    permission: ANY_STAFF,
    summary: 'List the departments in use',
    input: nothing,
    output: z.array(z.string()),
  }),
  positions: route({
    method: 'GET',
    path: '/admin/positions',
    scope: 'admin',
    permission: ANY_STAFF,
    summary: 'List the positions in use',
    input: nothing,
    output: z.array(z.string()),
  }),
  needsOf: route({
    method: 'GET',
    path: '/admin/employees/:id/needs',
    scope: 'admin',
    permission: ANY_STAFF,
    about: 'employee',
    summary: 'List what an employee still needs',
    input: withId,
    output: z.array(oneOf(NEEDS)),
  }),
  permissionsOver: route({
    method: 'GET',
    path: '/admin/employees/:id/my-permissions',
    scope: 'admin',
    permission: ANY_STAFF,
    about: 'employee',
    summary: 'List own permissions that reach an employee',
    input: withId,
    output: z.array(oneOf(PERMISSIONS)),
  }),
  /** It leaves out whoever lacks a rate or shift that the change builds on. */
  change: route({
    method: 'POST',
    path: '/admin/employees/bulk-change',
    scope: 'admin',
    permission: UNDONE_WITH.bulk_change,
    summary: 'Change employees in bulk',
    input: bulkChange,
    output: outcome.extend(undoable.shape),
    slow: true,
  }),
  /** It leaves out whoever has no address, or has left. */
  invite: route({
    method: 'POST',
    path: '/admin/employees/invitations',
    scope: 'admin',
    permission: NEED_MET_WITH.invitation,
    summary: 'Invite employees',
    input: z.object({ people: chosenPeople }),
    output: outcome,
    slow: true,
  }),
};
