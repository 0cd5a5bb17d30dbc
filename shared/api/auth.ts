import { z } from 'zod';
import { id, instant, text, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';

export const DEVICE_LIMIT_MESSAGE = 'Device limit reached, ask HR to release a device';
export const CODE_LIFETIME_MIN = 10;
/** Codes are long after someone has been guessing them. */
export const CODE_DIGITS = { usual: 6, long: 16 };

export const codeRequest = z.object({
  /** Someone with no address gives their employee number. */
  email: text(190),
});
export const oneTimeCode = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .regex(new RegExp(`^(\\d{${CODE_DIGITS.usual}}|\\d{${CODE_DIGITS.long}})$`), 'Enter all the digits of the code.');
export const credentials = codeRequest.extend({ code: oneTimeCode });
const device = z.object({
  deviceId: text(100),
  model: text(100).default('Unknown device'),
  browser: z.boolean().default(false),
});
export type DeviceIdentity = z.output<typeof device>;

const session = z.object({
  token: z.string().length(64),
  scope: z.enum(['mobile', 'admin']),
  expiresAt: instant,
  employeeId: id,
  name: z.string(),
});
export type Session = z.input<typeof session>;

export const authApi = {
  requestCode: route({
    method: 'POST',
    path: '/auth/code',
    scope: 'public',
    summary: 'E-mail a one-time code',
    input: codeRequest,
    output: nothing,
  }),
  checkCode: route({
    method: 'POST',
    path: '/auth/check',
    scope: 'public',
    summary: 'Learn which area a code opens, without spending it',
    input: credentials,
    output: z.object({ opensAdminArea: z.boolean() }),
  }),
  verify: route({
    method: 'POST',
    path: '/auth/verify',
    scope: 'public',
    summary: 'Sign in as an employee and register the device',
    input: credentials.extend(device.shape),
    output: session,
    secretAnswer: true,
  }),
  verifyAdmin: route({
    method: 'POST',
    path: '/admin/auth/verify',
    scope: 'public',
    summary: 'Sign in to the admin area',
    input: credentials,
    output: session,
    secretAnswer: true,
  }),
  openEmployeeSide: route({
    method: 'POST',
    path: '/admin/auth/employee-session',
    scope: 'admin',
    summary: 'Open own time clock',
    input: device,
    output: session,
    secretAnswer: true,
  }),
  askForRelease: route({
    method: 'POST',
    path: '/auth/release-request',
    scope: 'public',
    summary: 'Ask HR to release a device',
    input: credentials,
    output: nothing,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    scope: 'signed_in',
    summary: 'Sign out',
    input: nothing,
    output: nothing,
    openToLeavers: true,
  }),
  issueCode: route({
    method: 'POST',
    path: '/admin/employees/:id/sign-in-code',
    scope: 'admin',
    summary: 'Issue a sign-in code',
    input: withId,
    output: z.object({ code: z.string(), login: z.string() }),
    secretAnswer: true,
  }),
};
