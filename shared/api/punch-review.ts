import { z } from 'zod';
import { SEES_TIME } from '@/shared/access';
import { codesOf } from '@/shared/collections';
import { anyInstant, id, instant, oneOf, queryNumber, reason, withId } from '@/shared/contract/fields';
import { asSeen, listQuery, pageOf, version } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { headTurn } from './face-check';
import { mediaUrl } from './media';
import { place } from './offices';
import { punch, PUNCH_SOURCES, PUNCH_STATUSES, REJECT_REASONS, type RejectReason } from './punches';
import { undoable, UNDONE_WITH } from './undo';

export const REVIEW_MARKS = {
  appealed: { label: 'Sent to HR', meaning: 'The employee says that this punch should count.' },
  impossible_travel: {
    label: 'Impossible travel',
    meaning: 'Another of their punches is too far away for the time between the two.',
  },
  shared_device: { label: 'Shared device', meaning: 'Another employee punched from this device in the last 30 days.' },
  sent_late: {
    label: 'Sent late',
    meaning: 'It arrived long after it was taken, so its time rests on the phone’s clock.',
  },
  no_head_turn: {
    label: 'No head turn',
    meaning: 'A head turn was needed, but the phone was offline or the person had left the screen.',
  },
  visitor: {
    label: 'Visitor',
    meaning: 'They used a kiosk at an office where they are neither assigned nor rostered.',
  },
  rejected_at_kiosk: {
    label: 'Rejected at a kiosk',
    meaning: 'They had left before the answer came, or they say that this punch should count.',
  },
  no_pin: { label: 'No right PIN', meaning: 'The PIN was wrong, paused or left out, or this person has none.' },
  revoked_kiosk: { label: 'Revoked kiosk', meaning: 'It arrived after its kiosk was revoked.' },
  unchecked: { label: 'Not checked', meaning: 'The face check keeps failing to finish. Compare the photos yourself.' },
};
export type ReviewMark = keyof typeof REVIEW_MARKS;

/** Why a kiosk's punch was rejected though it may have passed every check. A revoked kiosk learns nothing of the PIN. */
export const distrustAmong = (marks: ReviewMark[] | null) =>
  (['revoked_kiosk', 'no_pin'] as const).find((mark) => marks?.includes(mark));

/** Leaves out a mark that only repeats why the punch was rejected. */
export function marksToShow({ marks, rejectReason }: { marks: ReviewMark[]; rejectReason: RejectReason | null }) {
  const isLate = rejectReason === 'too_old' || marks.includes('revoked_kiosk');
  return isLate ? marks.filter((mark) => mark !== 'sent_late' && mark !== 'rejected_at_kiosk') : marks;
}

export const OFTEN_REFUSED = { times: 3, days: 30 };

const REVIEWS_PUNCHES = ['time', 'selfies'] as const;

const listedPunch = punch.extend({
  employeeId: id,
  employeeName: z.string(),
  marks: z.array(oneOf(REVIEW_MARKS)),
  inReview: z.boolean(),
});

const punchDetail = listedPunch.extend({
  version,
  receivedAt: instant,
  kioskName: z.string().nullable(),
  /** What the phone's own clock showed. */
  capturedAt: anyInstant.nullable(),
  /** For one that was rejected for its age, its clock or a revoked kiosk: what its place and face checks found. */
  otherChecks: z.enum(['passed', 'waiting', ...codesOf(REJECT_REASONS)]).nullable(),
  note: z.string().nullable(),
  /** The caller may not see this person's selfies and places, so `distanceM` and all that follows are blank. */
  evidenceWithheld: z.boolean(),
  /** Null once the photo has expired, too. */
  selfieUrl: mediaUrl.nullable(),
  headTurnUrl: mediaUrl.nullable(),
  turnSide: headTurn.shape.side.nullable(),
  referenceUrls: z.array(mediaUrl),
  faceScore: z.number().nullable(),
  liveness: z.number().nullable(),
  fix: z.object({ ...place, accuracyM: z.number() }).nullable(),
  /** At home it is the home zone. For a punch made anywhere, it is the nearest of their offices. */
  office: z.object({ ...place, name: z.string(), radiusM: z.number() }).nullable(),
  /** At an office that the caller doesn't look after, so `fix` and `office` are blank. */
  madeElsewhere: z.boolean(),
  deviceModel: z.string().nullable(),
  /** The other employees who have signed in on that device. */
  deviceSharedWith: z.array(z.string()),
});
export type PunchDetail = z.input<typeof punchDetail>;

export const punchReviewApi = {
  appeal: route({
    method: 'POST',
    path: '/punches/:id/appeal',
    scope: 'mobile',
    summary: 'Send a rejected punch to HR',
    input: withId,
    output: nothing,
  }),
  counts: route({
    method: 'GET',
    path: '/admin/punch-review/counts',
    scope: 'admin',
    permission: [...REVIEWS_PUNCHES, 'people'],
    summary: 'Count what waits in punch review',
    input: nothing,
    output: z.object({ punches: z.number(), photos: z.number(), lookalikes: z.number() }),
  }),
  queue: route({
    method: 'GET',
    path: '/admin/punch-review',
    scope: 'admin',
    permission: REVIEWS_PUNCHES,
    summary: 'List punches that wait for review, rejected ones first',
    input: listQuery.extend({ source: oneOf(PUNCH_SOURCES).optional() }),
    output: pageOf(listedPunch),
  }),
  oftenRefused: route({
    method: 'GET',
    path: '/admin/punch-review/often-refused',
    scope: 'admin',
    permission: 'selfies',
    summary: 'List employees whose selfies are often refused',
    input: listQuery,
    output: pageOf(
      z.object({
        employeeId: id,
        employeeName: z.string(),
        refusals: z.number(),
        reasons: z.array(oneOf(REJECT_REASONS)),
        latestAt: instant,
      }),
    ),
  }),
  list: route({
    method: 'GET',
    path: '/admin/punches',
    scope: 'admin',
    permission: REVIEWS_PUNCHES,
    summary: 'List a week of punches',
    input: listQuery.extend({
      status: oneOf(PUNCH_STATUSES).default('accepted'),
      source: oneOf(PUNCH_SOURCES).optional(),
      weeksAgo: queryNumber(0, 1000).default(0),
    }),
    output: pageOf(listedPunch),
  }),
  get: route({
    method: 'GET',
    path: '/admin/punches/:id',
    scope: 'admin',
    permission: [...SEES_TIME, 'selfies'],
    summary: 'Read a punch with its selfie, scores, place and device',
    input: withId,
    output: punchDetail,
  }),
  accept: route({
    method: 'POST',
    path: '/admin/punches/:id/accept',
    scope: 'admin',
    permission: 'time',
    summary: 'Accept punch',
    input: asSeen.extend({ reason }),
    output: nothing,
  }),
  void: route({
    method: 'POST',
    path: '/admin/punches/:id/void',
    scope: 'admin',
    permission: 'time',
    summary: 'Void punch',
    input: asSeen.extend({ reason }),
    output: nothing,
  }),
  uphold: route({
    method: 'POST',
    path: '/admin/punches/:id/uphold',
    scope: 'admin',
    permission: 'time',
    summary: 'Let a reviewed punch stand as it is',
    input: asSeen,
    output: nothing,
  }),
};

/** With a kiosk, they are those that it handed in after it was revoked, whatever their age. */
const whichLatePunches = z.object({ kioskId: id.optional() });

/** Punches that reached the server after more than 24 hours, as after an outage, and wait for review. */
export const latePunchApi = {
  summary: route({
    method: 'GET',
    path: '/admin/punch-review/late',
    scope: 'admin',
    permission: UNDONE_WITH.late_punches,
    summary: 'Count the punches that arrived too late',
    input: whichLatePunches,
    output: z.object({
      /** Those whose place and face passed. */
      passed: z
        .object({ punches: z.number(), people: z.number(), firstAt: instant, lastAt: instant, receivedBy: instant })
        .nullable(),
      beingChecked: z.number(),
      notPassed: z.number(),
      /** Each with how many of its punches passed. One at an office out of reach has no name. */
      revokedKiosks: z.array(z.object({ id, name: z.string().nullable(), punches: z.number() })),
    }),
  }),
  /** Takes all whose place and face passed, or those of them that had arrived by `receivedBy`. */
  accept: route({
    method: 'POST',
    path: '/admin/punch-review/late/accept',
    scope: 'admin',
    permission: UNDONE_WITH.late_punches,
    summary: 'Accept late punches',
    input: whichLatePunches.extend({ reason, receivedBy: instant.optional() }),
    output: undoable.extend({ accepted: z.number() }),
    slow: true,
  }),
};
