import { z } from 'zod';
import { id, instant, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';

const devices = z.array(
  z.object({
    id,
    deviceId: z.string(),
    model: z.string(),
    browser: z.boolean(),
    /** A browser that doesn't count toward the device limit, and must take a place in it to punch. */
    outsideLimit: z.boolean(),
    registeredAt: instant,
    releaseAskedAt: instant.nullable(),
  }),
);

export const deviceApi = {
  mine: route({
    method: 'GET',
    path: '/devices',
    scope: 'mobile',
    summary: 'List own devices',
    input: nothing,
    output: devices,
  }),
  remove: route({
    method: 'DELETE',
    path: '/devices/:id',
    scope: 'mobile',
    summary: 'Remove own device',
    input: withId,
    output: nothing,
  }),
  askForRelease: route({
    method: 'POST',
    path: '/devices/release-request',
    scope: 'mobile',
    summary: 'Ask HR to release a device, so that this browser can punch',
    input: nothing,
    output: nothing,
  }),
  ofEmployee: route({
    method: 'GET',
    path: '/admin/employees/:id/devices',
    scope: 'admin',
    permission: 'sign_in',
    about: 'employee',
    summary: 'List an employee’s devices',
    input: withId,
    output: devices,
  }),
  release: route({
    method: 'DELETE',
    path: '/admin/devices/:id',
    scope: 'admin',
    permission: 'sign_in',
    summary: 'Release device',
    input: withId,
    output: nothing,
  }),
};
