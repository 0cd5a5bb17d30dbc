import { z } from 'zod';
import { id, instant, oneOf, text, wholeNumber, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { KIOSK_PROBLEMS } from '@/shared/kiosk-wording';
import { LANGUAGES } from '@/shared/languages';
import { t, translatable } from '@/shared/translate';
import { typedCode } from './auth';
import { headTurn } from './face-check';
import { PAIRING_CODE } from './kiosks';
import { officeFields, place } from './offices';
import { deviceClock, PUNCH_TYPES } from './punches';

export const pairingFields = z.object({
  code: typedCode.regex(new RegExp(`^\\d{${PAIRING_CODE.digits}}$`), {
    error: () => t('Enter all {{digits}} digits.', { digits: PAIRING_CODE.digits }),
  }),
});

/** All that a kiosk keeps. It holds nothing of any person. */
const kioskSettings = z.object({
  name: z.string(),
  carried: z.boolean(),
  revoked: z.boolean(),
  office: officeFields.omit({ wageRegion: true, wageTier: true }).extend({ id }),
});
export type KioskSettings = z.output<typeof kioskSettings>;

/** Who someone says they are, and what shows it: a selfie or, for those exempt from the face check, a PIN. */
const proof = z.object({
  /** The punch's, made by the kiosk when the person steps up. */
  id,
  employeeNo: text(30),
  selfieId: id.optional(),
  sealedPin: z
    .string()
    .regex(/^([\da-f]{2}){48,80}$/, translatable('Seal the PIN to this kiosk’s key.'))
    .optional(),
});

const punchType = oneOf(PUNCH_TYPES);

const knownPerson = z.object({
  name: z.string(),
  employeeNo: z.string(),
  language: oneOf(LANGUAGES).nullish(),
  /** The punch that their day calls for. */
  next: punchType,
  onBreak: z.boolean(),
  mayStartBreak: z.boolean(),
  /** A punch of a moment ago, which they may think did not count. */
  justPunched: z.object({ type: punchType, at: instant }).nullable(),
});
export type KnownPerson = z.input<typeof knownPerson>;

const kioskAnswer = z.object({
  /** One that is `checking` is sent again. So is one that is `refused`, unattended, if it should go to HR. */
  outcome: z.enum(['counted', 'checking', 'refused', 'with_hr']),
  at: instant,
  problem: oneOf(KIOSK_PROBLEMS).nullish(),
  /** With `refused`: send the punch again, with a head turn to this side. */
  turnAsked: headTurn.shape.side.nullish(),
  /** Unread news of the person's earlier punches. */
  notices: z.array(z.object({ id: z.number(), title: z.string(), body: z.string() })).optional(),
});
export type KioskAnswer = z.input<typeof kioskAnswer>;

export const kioskDeviceApi = {
  pair: route({
    method: 'POST',
    path: '/kiosk/pair',
    scope: 'public',
    summary: 'Pair this device as a kiosk',
    input: pairingFields.extend({ model: text(100).default('Unknown device'), browser: z.boolean().default(false) }),
    output: z.object({ token: z.string(), pinKey: z.string(), settings: kioskSettings, serverTime: instant }),
    secretAnswer: true,
  }),
  checkIn: route({
    method: 'POST',
    path: '/kiosk/check-in',
    scope: 'kiosk',
    summary: 'Report this kiosk’s clock and queue, and read its settings',
    input: z.object({ deviceTime: instant, waiting: wholeNumber(0, 1_000_000) }),
    output: z.object({ settings: kioskSettings, serverTime: instant }),
    openWhenRevoked: true,
  }),
  upload: route({
    method: 'POST',
    path: '/kiosk/photos',
    scope: 'kiosk',
    summary: 'Upload a photo from a kiosk',
    uploadLimitMb: 2,
    input: nothing,
    output: withId,
    openWhenRevoked: true,
  }),
  identify: route({
    method: 'POST',
    path: '/kiosk/identify',
    scope: 'kiosk',
    summary: 'Say who is at a kiosk',
    input: proof.partial({ employeeNo: true }),
    output: z.object({
      serverTime: instant,
      person: knownPerson.nullable(),
      problem: oneOf(KIOSK_PROBLEMS).nullable(),
    }),
    idempotentById: true,
  }),
  punch: route({
    method: 'POST',
    path: '/kiosk/punches',
    scope: 'kiosk',
    summary: 'Clock someone in or out at a kiosk',
    input: proof.extend({
      type: punchType,
      capturedAt: instant,
      /** Only a carried kiosk needs one. */
      fix: z.object({ ...place, accuracyM: z.number().min(0).max(1e7), mocked: z.boolean().optional() }).optional(),
      turnPhotoId: id.optional(),
      /** Whether the person has confirmed their name, and is still there to read the answer. */
      attended: z.boolean(),
      clock: deviceClock,
    }),
    output: kioskAnswer,
    idempotentById: true,
    openWhenRevoked: true,
  }),
  readNotices: route({
    method: 'POST',
    path: '/kiosk/punches/:id/notices-read',
    scope: 'kiosk',
    summary: 'Mark the notices that came with a punch as read',
    input: withId,
    output: nothing,
  }),
};
