import { z } from 'zod';
import { ANY_STAFF } from '@/shared/access';
import { id, instant, optional, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { appCode, appOrRecoveryCode, secondStep } from './auth';

const own = { scope: 'admin', permission: ANY_STAFF, about: 'caller', needsPerson: true } as const;
const recoveryCodes = z.object({ recoveryCodes: z.array(z.string()) });

export const authenticatorApi = {
  mine: route({
    ...own,
    method: 'GET',
    path: '/admin/authenticator',
    summary: 'Read whether own authenticator app is set up',
    input: nothing,
    output: z.object({ setUpAt: instant.nullable(), recoveryCodesLeft: z.number(), required: z.boolean() }),
    openWithoutAuthenticator: true,
  }),
  begin: route({
    ...own,
    method: 'POST',
    path: '/admin/authenticator/secret',
    summary: 'Begin to set up an authenticator app',
    /** Someone who has an app already gives its code. That app works until the new one is confirmed. */
    input: z.object({ authenticatorCode: optional(appOrRecoveryCode) }),
    /** `uri` is what the QR code holds. */
    output: z.object({ secret: z.string(), uri: z.string() }),
    secretAnswer: true,
    openWithoutAuthenticator: true,
  }),
  confirm: route({
    ...own,
    method: 'POST',
    path: '/admin/authenticator',
    summary: 'Set up an authenticator app',
    input: z.object({ authenticatorCode: appCode }),
    output: recoveryCodes,
    secretAnswer: true,
    openWithoutAuthenticator: true,
  }),
  renewRecoveryCodes: route({
    ...own,
    method: 'POST',
    path: '/admin/authenticator/recovery-codes',
    summary: 'Renew recovery codes',
    input: secondStep,
    output: recoveryCodes,
    secretAnswer: true,
  }),
  turnOff: route({
    ...own,
    method: 'POST',
    path: '/admin/authenticator/off',
    summary: 'Turn off own authenticator app',
    input: secondStep,
    output: nothing,
  }),
  ofStaff: route({
    method: 'GET',
    path: '/admin/authenticators',
    scope: 'admin',
    permission: 'access',
    about: 'company',
    summary: 'List which staff have an authenticator app',
    input: nothing,
    output: z.array(z.object({ id, name: z.string(), setUpAt: instant.nullable() })),
  }),
  require: route({
    method: 'PUT',
    path: '/admin/authenticators/required',
    scope: 'admin',
    permission: 'access',
    about: 'company',
    summary: 'Change whether staff need an authenticator app',
    input: z.object({ required: z.boolean() }),
    output: nothing,
  }),
  reset: route({
    method: 'DELETE',
    path: '/admin/employees/:id/authenticator',
    scope: 'admin',
    permission: 'access',
    about: 'employee',
    summary: 'Reset a colleague’s authenticator app',
    input: withId,
    output: nothing,
  }),
};
