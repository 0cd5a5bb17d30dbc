import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import { email, id, instant, withId } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';

const MOST_CONFIRMED_AT_ONCE = 500;

const waiting = z.object({
  id,
  employeeId: id,
  employeeName: z.string(),
  employeeNo: z.string(),
  /** The address that the helper entered. Null where they issued a code. */
  email: z.string().nullable(),
  helperName: z.string(),
  madeAt: instant,
  /** The models of the devices that are signed in through it. */
  devices: z.array(z.string()),
  /** Those devices show it, so the worker can read it out. */
  reference: z.string(),
  /** They approve for others, so confirming it opens those requests too. */
  opensApprovals: z.boolean(),
  /** They hold a role, so confirming it opens the admin area too. */
  opensAdminArea: z.boolean(),
});

export const signInAssistApi = {
  loginOf: route({
    method: 'GET',
    path: '/admin/employees/:id/login',
    scope: 'admin',
    permission: 'sign_in',
    about: 'employee',
    summary: 'Read how an employee signs in',
    input: withId,
    output: z.object({
      email: z.string().nullable(),
      employeeNo: z.string(),
      archived: z.boolean(),
      isStaff: z.boolean(),
      /** One of their sign-ins waits to be confirmed. */
      waiting: z.boolean(),
    }),
  }),
  setEmail: route({
    method: 'PUT',
    path: '/admin/employees/:id/login',
    scope: 'admin',
    permission: 'sign_in',
    about: 'employee',
    summary: 'Change the address that an employee signs in with',
    input: withId.extend({ email }),
    output: nothing,
  }),
  waiting: route({
    method: 'GET',
    path: '/admin/sign-ins',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'List the sign-ins that wait to be confirmed',
    input: listQuery.pick({ search: true, offset: true, limit: true }),
    output: pageOf(waiting),
  }),
  confirm: route({
    method: 'POST',
    path: '/admin/sign-ins/confirm',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'Confirm sign-ins',
    input: z.object({ ids: z.array(id).min(1).max(MOST_CONFIRMED_AT_ONCE) }),
    /** One that no longer waits is left out. */
    output: z.object({ confirmed: z.number() }),
  }),
  refuse: route({
    method: 'POST',
    path: '/admin/sign-ins/:id/refuse',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'Refuse a sign-in',
    input: withId,
    output: nothing,
  }),
};
