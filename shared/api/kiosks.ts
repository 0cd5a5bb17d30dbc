import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import { id, instant, oneOf, reason, text, withId } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { download, nothing, route } from '@/shared/contract/route';
import { t, translatable } from '@/shared/translate';
import { PUNCH_TYPES, REJECT_REASONS } from './punches';

export const PAIRING_CODE = { digits: 12, lifetimeMin: 15 };
export const PIN_DIGITS = 6;
/** How long a revoked kiosk can still hand in the punches that it holds. */
export const HAND_IN_DAYS = 7;

const kiosk = z.object({
  id,
  name: z.string(),
  carried: z.boolean(),
  status: z.enum(['unpaired', 'paired', 'revoked']),
  model: z.string().nullable(),
  lastHeardAt: instant.nullable(),
  /** Its clock less the server's, and how many punches it held, when it was last heard. */
  clockSkewMs: z.number(),
  waiting: z.number(),
});
export type ListedKiosk = z.input<typeof kiosk>;

const pairingCode = z.object({ id, code: z.string(), expiresAt: instant });
export type PairingCode = z.input<typeof pairingCode>;

const managing = { scope: 'admin', permission: ['settings', 'time'], about: 'offices' } as const;

export const kioskApi = {
  list: route({
    ...managing,
    method: 'GET',
    path: '/admin/kiosks',
    summary: 'List an office’s kiosks',
    input: z.object({ officeId: id }),
    output: z.array(kiosk),
  }),
  add: route({
    ...managing,
    method: 'POST',
    path: '/admin/kiosks',
    summary: 'Add kiosk',
    input: z.object({
      officeId: id,
      name: text(60),
      /** Has no default: one that isn't carried is never asked where it is. */
      carried: z.boolean(translatable('Choose where this kiosk is kept.')),
    }),
    output: pairingCode,
    secretAnswer: true,
  }),
  renewCode: route({
    ...managing,
    method: 'POST',
    path: '/admin/kiosks/:id/code',
    summary: 'Make a kiosk’s pairing code again',
    input: withId,
    output: pairingCode,
    secretAnswer: true,
  }),
  revoke: route({
    ...managing,
    method: 'POST',
    path: '/admin/kiosks/:id/revoke',
    summary: 'Revoke kiosk',
    input: withId,
    output: nothing,
  }),
  remove: route({
    ...managing,
    method: 'DELETE',
    path: '/admin/kiosks/:id',
    summary: 'Remove kiosk',
    input: withId,
    output: nothing,
  }),
};

const isTooPlain = (pin: string) => /^(.{1,3})\1+$/.test(pin) || '01234567890 09876543210'.includes(pin);

/** A PIN is `unneeded` unless the person is exempt from the face check, and the company has a kiosk. */
const pinState = z.enum(['unneeded', 'none', 'set', 'paused']);

export const kioskPinApi = {
  get: route({
    method: 'GET',
    path: '/admin/employees/:id/kiosk-pin',
    scope: 'admin',
    permission: 'sign_in',
    about: 'employee',
    summary: 'Read whether an employee has a kiosk PIN',
    input: withId,
    output: z.object({ pinState }),
  }),
  issue: route({
    method: 'POST',
    path: '/admin/employees/:id/kiosk-pin',
    scope: 'admin',
    permission: 'sign_in',
    about: 'employee',
    summary: 'Issue a kiosk PIN',
    input: withId,
    output: z.object({ pin: z.string(), employeeNo: z.string() }),
    secretAnswer: true,
  }),
};

export const myKioskApi = {
  get: route({
    method: 'GET',
    path: '/my-kiosk',
    scope: 'mobile',
    summary: 'Read whether one has a kiosk PIN, and whether a crew’s kiosk waits to be paired',
    input: nothing,
    output: z.object({ pinState, mayPair: z.boolean() }),
  }),
  choosePin: route({
    method: 'PUT',
    path: '/my-kiosk/pin',
    scope: 'mobile',
    summary: 'Choose own kiosk PIN',
    input: z.object({
      pin: z
        .string()
        .regex(new RegExp(`^\\d{${PIN_DIGITS}}$`), {
          error: () => t('Enter {{digits}} digits.', { digits: PIN_DIGITS }),
        })
        .refine((pin) => !isTooPlain(pin), translatable('This PIN is too easy to guess. Choose another.')),
    }),
    output: nothing,
    // A stored idempotency key would hold a plain hash of the PIN.
    idempotentById: true,
  }),
};

const unmatchedPunch = z.object({
  id,
  kioskName: z.string(),
  officeName: z.string(),
  fromRevokedKiosk: z.boolean(),
  typedNo: z.string(),
  type: oneOf(PUNCH_TYPES),
  at: instant,
  /** What was wrong with its time or place too. */
  rejectReason: oneOf(REJECT_REASONS).nullable(),
  looksLike: z.object({ id, name: z.string() }).nullable(),
  selfieUrl: z.string().nullable(),
});
export type UnmatchedPunch = z.input<typeof unmatchedPunch>;

export const unmatchedKioskPunchApi = {
  list: route({
    method: 'GET',
    path: '/admin/unmatched-kiosk-punches',
    scope: 'admin',
    permission: 'time',
    summary: 'List kiosk punches whose number was wrong',
    input: listQuery.pick({ offset: true, limit: true }),
    output: pageOf(unmatchedPunch),
  }),
  ofRun: route({
    method: 'GET',
    path: '/admin/pay-periods/:id/unmatched-kiosk-punches',
    scope: 'admin',
    permission: SEES_PAY,
    about: 'run',
    summary: 'Count the kiosk punches with a wrong number that a run may lack',
    input: withId,
    output: z.object({ waiting: z.number() }),
  }),
  selfie: route({
    method: 'GET',
    path: '/admin/unmatched-kiosk-punches/:id/selfie',
    scope: 'admin',
    permission: 'selfies',
    summary: 'Read an unmatched kiosk punch’s selfie',
    input: withId,
    output: download,
  }),
  assign: route({
    method: 'POST',
    path: '/admin/unmatched-kiosk-punches/:id/assign',
    scope: 'admin',
    permission: 'time',
    summary: 'Accept an unmatched kiosk punch',
    input: withId.extend({ employeeId: id, reason }),
    output: nothing,
  }),
  discard: route({
    method: 'DELETE',
    path: '/admin/unmatched-kiosk-punches/:id',
    scope: 'admin',
    permission: 'time',
    summary: 'Discard an unmatched kiosk punch',
    input: withId,
    output: nothing,
  }),
};
