import { z } from 'zod';
import { ANY_STAFF } from '@/shared/access';
import { id, instant, optional, text, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { translatable } from '@/shared/translate';

export const DEVICE_LIMIT_MESSAGE = translatable('Device limit reached, ask HR to release a device');
export const CODE_LIFETIME_MIN = 10;
/** No more are mailed to one person while so many still work. */
export const MOST_LIVE_CODES = 5;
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
  .regex(
    new RegExp(`^(\\d{${CODE_DIGITS.usual}}|\\d{${CODE_DIGITS.long}})$`),
    translatable('Enter all the digits of the code.'),
  );
export const credentials = codeRequest.extend({ code: oneTimeCode });

/** Its alphabet has no characters that look alike. */
export const RECOVERY_CODE = { length: 16, alphabet: 'abcdefghjkmnpqrstuvwxyz23456789' };
export const typedCode = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, '').toLowerCase());
export const appCode = typedCode.regex(/^\d{6}$/, 'Enter the 6 digits that the app shows.');
export const appOrRecoveryCode = typedCode.regex(
  new RegExp(`^(\\d{6}|[a-z\\d]{${RECOVERY_CODE.length}})$`),
  translatable('Enter the 6 digits that the app shows, or a whole recovery code.'),
);
export const secondStep = z.object({ authenticatorCode: appOrRecoveryCode });

const device = z.object({
  deviceId: text(100),
  model: text(100).default('Unknown device'),
  browser: z.boolean().default(false),
  /** With `browser`: it was opened from a home screen. */
  installed: z.boolean().optional(),
});
export type DeviceIdentity = z.output<typeof device>;

const session = z.object({
  token: z.string().length(64),
  scope: z.enum(['mobile', 'admin']),
  expiresAt: instant,
  employeeId: id,
  name: z.string(),
  /** An owner requires one, so the admin area answers 403 `authenticator_required` until it is set up. */
  mustSetUpAuthenticator: z.boolean().optional(),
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
    output: z.object({ opensAdminArea: z.boolean(), needsAuthenticatorCode: z.boolean() }),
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
    input: credentials.extend({
      /** Only for someone who has set up an authenticator app: its code, or a recovery code. */
      authenticatorCode: optional(appOrRecoveryCode),
    }),
    output: session,
    secretAnswer: true,
  }),
  openEmployeeSide: route({
    method: 'POST',
    path: '/admin/auth/employee-session',
    scope: 'admin',
    permission: ANY_STAFF,
    about: 'caller',
    summary: 'Open own time clock',
    input: device,
    output: session,
    secretAnswer: true,
    openWithoutAuthenticator: true,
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
    openWithoutAuthenticator: true,
    needsPerson: true,
  }),
  issueCode: route({
    method: 'POST',
    path: '/admin/employees/:id/sign-in-code',
    scope: 'admin',
    permission: 'sign_in',
    about: 'employee',
    summary: 'Issue a sign-in code',
    input: withId,
    output: z.object({ code: z.string(), login: z.string() }),
    secretAnswer: true,
  }),
};
