import { z } from 'zod';
import { DAY_MS } from '@/shared/calendar';
import { calendarDate, clockTime, id, instant, oneOf, optional, reason } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { REMOTE_PLACES } from '@/shared/remote-work';
import { translatable } from '@/shared/translate';
import { headTurn } from './face-check';
import { mediaUrl } from './media';
import { officeFields, place } from './offices';

export const PUNCH_TYPES = translatable({ in: 'Clock In', out: 'Clock Out' });
export type PunchType = keyof typeof PUNCH_TYPES;
export const BREAK_PUNCHES = translatable({ out: 'Start break', in: 'End break' }) satisfies Record<PunchType, string>;
/** On the server, `pending_sync` is a stored punch whose face check has yet to finish. */
export const PUNCH_STATUSES = translatable({
  accepted: 'Accepted',
  rejected: 'Rejected',
  pending_sync: 'Waiting',
  voided: 'Voided',
});
export const PUNCH_SOURCES = translatable({
  phone: 'Phone',
  browser: 'Browser',
  hr: 'Entered by HR',
  terminal: 'Terminal',
  kiosk: 'Kiosk',
});

/** One that reaches the server later than this counts only if HR accepts it. */
export const PUNCH_LASTS_MS = DAY_MS;

export const REJECT_REASONS = translatable({
  outside_zone: { label: 'Outside zone', advice: 'Move inside the zone and try again.' },
  low_accuracy: {
    label: 'Low GPS accuracy',
    advice: 'Turn on precise location, then try again outdoors or near a window.',
  },
  browser_not_allowed: {
    label: 'Browser not allowed',
    advice: 'From this place, you can punch only with the Tapat phone app.',
  },
  mocked_location: {
    label: 'Mock location',
    advice: 'Another app is setting this phone’s location. Turn it off under Developer options, then try again.',
  },
  too_dark: { label: 'Too dark', advice: 'Face a lamp or a window, or let the screen light your face.' },
  blurred: { label: 'Blurred', advice: 'Wipe the lens, and hold the phone still until the selfie shows.' },
  too_far: { label: 'Too far away', advice: 'Bring the phone closer, until your face fills the oval.' },
  not_live: {
    label: 'Looks like a print or a screen',
    advice: 'Take the selfie in person, in even, white light. You will be asked to turn your head too.',
  },
  reused_selfie: {
    label: 'Photo used before',
    advice: 'This picture is the same as an earlier selfie or your reference photo. Take a new one.',
  },
  head_turn_needed: { label: 'Head turn needed', advice: 'Try again. After the selfie, turn your head as shown.' },
  head_turn_failed: {
    label: 'Head turn not seen',
    advice: 'Keep the phone still, and turn your head halfway to the shoulder that the screen names.',
  },
  no_face: { label: 'No face', advice: 'Hold the phone at eye level, with your whole face in view and well lit.' },
  multiple_faces: { label: 'More than one face', advice: 'Step away from the person beside you and try again.' },
  face_mismatch: {
    label: 'Face mismatch',
    advice: 'The selfie doesn’t match your reference photo. Take off any mask or cap and try again.',
  },
  clock_changed: { label: 'Phone clock changed', advice: 'Set the date and time to automatic, then try again.' },
  too_old: {
    label: 'Sent too late',
    advice: 'It reached the server after more than 24 hours, so it counts only if HR accepts it.',
  },
});
export type RejectReason = keyof typeof REJECT_REASONS;

const BACKLIT = translatable({
  label: 'Light from behind',
  advice: 'A window or a lamp behind you puts your face in shadow. Turn to face it, and try again.',
});
export const explainRejection = (reason: RejectReason, backlit = false) => (backlit ? BACKLIT : REJECT_REASONS[reason]);

/** Readings of the phone's own clock, from which the server works out the true time. */
export const deviceClock = z.object({
  queuedAt: instant,
  sentAt: instant,
  /** The phone's clock less the server's, at the last sync before the punch. */
  skewMs: z.number().int().min(-4e12).max(4e12),
  /** The server's time at that sync. */
  syncedAt: instant,
});
export type DeviceClock = z.output<typeof deviceClock>;

const submission = z.object({
  /** Made by the app, so that sending a punch again returns the stored result, unless it answers `turnAsked`. */
  id,
  type: oneOf(PUNCH_TYPES),
  capturedAt: instant,
  ...place,
  accuracyM: z.number().min(0).max(1e7),
  /** The phone's own report that another app set its location. */
  mocked: z.boolean().optional(),
  /** Left out only by someone who is exempt from the face check. */
  selfieUrl: mediaUrl.optional(),
  /** A head turn from the time clock, and the photo that answers it. Neither photo is mirrored. */
  headTurnId: id.optional(),
  headTurnUrl: mediaUrl.optional(),
  /** Whether the person is still looking at the screen, and could be asked for a head turn. */
  attended: z.boolean().optional(),
  clock: deviceClock,
});
export type PunchSubmission = z.output<typeof submission>;

export const punch = z.object({
  id,
  type: oneOf(PUNCH_TYPES),
  /** The time that counts: the phone's, corrected for its skew. */
  at: instant,
  status: oneOf(PUNCH_STATUSES),
  rejectReason: oneOf(REJECT_REASONS).nullable(),
  /** With `too_dark`: the light was behind the person. It is no reason of its own, since older apps know only these. */
  backlit: z.boolean().optional(),
  source: oneOf(PUNCH_SOURCES),
  /** A terminal's log did not say in or out, or said it wrongly, so `type` follows the shifts as they now stand. */
  typeInferred: z.boolean().optional(),
  officeId: id.nullable(),
  /** In place of an office, for someone whom HR lets punch at home or anywhere. */
  remotePlace: oneOf(REMOTE_PLACES).nullish(),
  distanceM: z.number().nullable(),
});
export type Punch = z.input<typeof punch>;

/** `withHr` marks a rejected one that waits for HR to accept it or not. */
const ownPunch = punch.extend({ withHr: z.boolean().optional() });

const punchAnswer = ownPunch.extend({
  /**
   * With `head_turn_needed`: send this punch again, with a turn to this side as its `headTurnUrl` and that photo's time
   * as `clock.queuedAt`. If the turn passes, the punch counts at the time of its selfie.
   */
  turnAsked: headTurn.shape.side.nullish(),
});
export type PunchAnswer = z.input<typeof punchAnswer>;

/** Minutes since 1970 on the company's clock. */
const minute = z.number();
const spans = z.array(z.tuple([minute, minute]).readonly());
const hours = z.object({ start: clockTime, end: clockTime });

/** What is optional is always sent, but a phone may hold a reply from before release 1.2. */
const clockDay = z.object({
  date: calendarDate,
  shift: hours.extend({
    name: z.string(),
    latestStart: clockTime.nullish(),
    breakMin: z.number().optional(),
    /** The two parts of a split shift. */
    parts: z.array(hours).nullish(),
  }),
  restDay: z.boolean(),
  /** They are on call, and not rostered. */
  onCall: z.boolean().optional(),
  holidayName: z.string().nullable(),
  leaveName: z.string().nullable(),
  opens: minute,
  start: minute,
  end: minute,
  closes: minute,
  /** The shift, unless it is a rest day, and approved overtime. Punches are paired by it. */
  due: spans.optional(),
  /** The punches that requests, or an exemption, give the day. A missed punch is here from when it is filed. */
  added: z
    .array(
      z.object({
        id: z.string(),
        type: oneOf(PUNCH_TYPES),
        at: minute,
        addedBy: z.enum(['missed_punch', 'ob', 'exempt', 'handover']).optional(),
        pending: z.boolean(),
      }),
    )
    .optional(),
  /** When to be clocked in, after holidays, leave, official business and suspensions. A flexible shift is at its latest. */
  expected: spans.optional(),
  /** Null if nobody waits for the person, also while leave or official business for the day is pending. */
  arrival: z.object({ dueAt: minute, lateFrom: minute }).nullish(),
  overtimePending: z.boolean().optional(),
  flexMin: z.number().optional(),
  gapsUnpaid: z.boolean().optional(),
  rostered: z.boolean().optional(),
  rosteredOfficeName: z.string().nullish(),
  /** An end is null where it lies outside the shift. */
  suspensions: z.array(z.object({ reason: z.string(), from: minute.nullable(), to: minute.nullable() })).optional(),
});

const placeTerms = {
  headTurn: z.boolean().optional(),
  /** Only on a place that takes this person's punches on some days, such as an office that they are rostered at: when. */
  windows: z.array(z.object({ opens: minute, closes: minute })).optional(),
};

/** All that the app needs to show the punch state and check the zone, offline too. */
const timeClock = z.object({
  serverTime: instant,
  /** Also true for someone who is exempt, and so needs no reference photo. */
  faceEnrolled: z.boolean(),
  faceExempt: z.boolean().optional(),
  /** Paid as fully present, with no need to clock in. */
  punchExempt: z.boolean().optional(),
  /** Unused ones, while any office asks this person for a head turn. Each such punch spends the first. */
  headTurns: z.array(headTurn).optional(),
  offices: z.array(
    officeFields.omit({ wageRegion: true, wageTier: true }).extend({
      id,
      ...placeTerms,
      /** Their home zone, whose `id` is no office's. It is listed here so that an app from before 1.2.0 can use it. */
      isHome: z.literal(true).optional(),
    }),
  ),
  /** While one of these is open, they may punch outside every zone. */
  anywhere: z.array(z.object({ allowsBrowser: z.boolean(), ...placeTerms })).optional(),
  /** The caller is a browser outside the device limit, and can't punch until a device is released. */
  waitsForPlace: z.literal(true).optional(),
  /** They may work at home, and have no home zone yet. */
  lacksHomeZone: z.boolean().optional(),
  hiredOn: calendarDate.optional(),
  separatedOn: calendarDate.nullish(),
  days: z.array(clockDay),
  punches: z.array(ownPunch),
});
export type TimeClock = z.input<typeof timeClock>;

/**
 * `settled`: HR accepted or voided it, or another punch or an approved request has made it good. `filed`: such a request
 * is pending. `punched_later`: they clocked in again, too late to make up for it.
 */
const punchStanding = z.enum(['open', 'with_hr', 'filed', 'punched_later', 'settled']);
export type PunchStanding = z.output<typeof punchStanding>;

export const punchApi = {
  timeClock: route({
    method: 'GET',
    path: '/time-clock',
    scope: 'mobile',
    summary: 'Read own offices, coming shifts and latest punches',
    input: nothing,
    output: timeClock,
  }),
  submit: route({
    method: 'POST',
    path: '/punches',
    scope: 'mobile',
    summary: 'Clock in or out',
    input: submission,
    output: punchAnswer,
    idempotentById: true,
  }),
  standing: route({
    method: 'GET',
    path: '/punches/:id/standing',
    scope: 'mobile',
    summary: 'Read what has become of an own punch that was refused',
    input: punch.pick({ id: true, type: true, at: true }),
    output: z.object({ standing: punchStanding, mayAppeal: z.boolean() }),
  }),
  enter: route({
    method: 'POST',
    path: '/admin/punches',
    scope: 'admin',
    permission: 'time',
    about: 'employee',
    summary: 'Enter punches',
    input: z.object({
      employeeId: id,
      punches: z
        .array(z.object({ type: oneOf(PUNCH_TYPES), at: instant }))
        .min(1)
        .max(1000),
      /** Where they were made. */
      officeId: optional(id),
      reason,
    }),
    output: nothing,
  }),
};
