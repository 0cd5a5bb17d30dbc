import { eq } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import { reviewerPunches } from '@/server/db/schema/store-review';
import { clockRange } from '@/server/features/punches/clock-days';
import { cutoffHolding } from '@/server/features/time-records/cutoff';
import { dayOn } from '@/server/features/time-records/day';
import { presentDay } from '@/server/features/time-records/present';
import { type Actor, handle } from '@/server/http/handler';
import { computeAttendance } from '@/server/rules/attendance/attendance';
import { clockDaysOf } from '@/server/rules/attendance/clock-days';
import { judgePunchTime } from '@/server/rules/punches/punch-time';
import { LAW } from '@/server/rules/statutory/tables';
import { type Context, today } from '@/server/services/context';
import { mediaApi } from '@/shared/api/media';
import { punchApi } from '@/shared/api/punches';
import { shiftTerms } from '@/shared/api/shifts';
import { timeRecordApi } from '@/shared/api/time-records';
import { ALL_TIME, HOUR_MS } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { clockAt, dateAt, minuteOf } from '@/shared/company-time';

type ReviewerContext = Context & { actor: Actor };

const ACCEPTED_ANYWHERE = {
  status: 'accepted',
  rejectReason: null,
  source: 'phone',
  officeId: null,
  remotePlace: 'anywhere',
  distanceM: null,
} as const;

const SHIFT_MS = 9 * HOUR_MS;

async function loadPunches({ db, actor }: ReviewerContext) {
  const stored = await db
    .select()
    .from(reviewerPunches)
    .where(eq(reviewerPunches.sessionId, actor.employeeId))
    .orderBy(reviewerPunches.at);
  return stored.map((punch) => ({ ...punch, ...ACCEPTED_ANYWHERE }));
}

/** A reviewer can be in any time zone, so their shift starts with their first punch. */
async function loadWorkplace(context: ReviewerContext) {
  const punches = await loadPunches(context);
  const startsAt = punches[0]?.at ?? context.clock.now();
  const hours = shiftTerms.parse({ start: clockAt(startsAt), end: clockAt(+startsAt + SHIFT_MS) });
  const shift = { id: context.actor.employeeId, name: 'Review shift', terms: [{ ...hours, from: ALL_TIME.start }] };
  const employment = { hiredOn: dateAt(startsAt), separatedOn: null };
  const facts = {
    history: { employments: [employment], terms: [] },
    schedules: [{ from: ALL_TIME.start, shift, restDays: [] }],
    roster: [],
    holidays: [],
    holidaySwaps: [],
    requests: [],
    rejectedOvertime: [],
    suspensions: [],
    reviews: [],
    policies: LAW.premiums,
    punches: punches.map(({ id, type, at }) => ({ id, type, at: minuteOf(at) })),
  };
  return { punches, employment, facts, now: minuteOf(context.clock.now()) };
}

export const timeHandlers = [
  handle(punchApi.timeClock, async (context) => {
    const { punches, facts, now } = await loadWorkplace(context);
    return {
      serverTime: context.clock.now(),
      faceEnrolled: true,
      offices: [],
      anywhere: [{ allowsBrowser: true }],
      days: clockDaysOf(facts, [], clockRange(context), now),
      punches,
    };
  }),

  // A reviewer has consented to no face check, so the photo is neither read nor kept.
  handle(mediaApi.upload, async () => ({ url: newId() })),

  handle(punchApi.submit, async (context) => {
    const { db, clock, actor, input } = context;
    const { at } = judgePunchTime(input.capturedAt, input.clock, clock.now());
    await db
      .insert(reviewerPunches)
      .ignore()
      .values({ sessionId: actor.employeeId, id: input.id, type: input.type, at });
    return (await loadPunches(context)).find(({ id }) => id === input.id)!;
  }),

  handle(timeRecordApi.mine, async (context) => {
    const { punches, employment, facts, now } = await loadWorkplace(context);
    const bounds = { group: undefined, today: today(context), earliest: employment.hiredOn };
    const range = cutoffHolding(context.input.period ?? bounds.today, bounds);
    const days = computeAttendance(facts, range, now).map((day) => presentDay(day));
    return { ...range, started: punches.length > 0, days, rejected: [], punchesWithoutShift: [] };
  }),

  handle(timeRecordApi.myDay, async (context) => {
    const { date } = context.input;
    const { punches, employment, facts, now } = await loadWorkplace(context);
    const day = dayOn(date, computeAttendance(facts, { start: date, end: date }, now));
    const punchIds = idsOf([...day.punches, ...day.strays]);
    return {
      ...presentDay(day),
      begun: now >= day.plan.opens,
      punches: punches.filter(({ id }) => punchIds.includes(id)).map((punch) => ({ ...punch, appeal: null })),
      strayIds: idsOf(day.strays),
      employment,
      added: [],
      lateOut: null,
      workOnOtherDays: [],
      offices: [],
      holidaySwaps: [],
      postedByEarlierRules: false,
      dockedFor: null,
      requests: [],
      overtimeToFile: null,
      missedTimes: {},
    };
  }),

  handle(timeRecordApi.nudges, async (context) => ({ today: today(context), nudges: [] })),
];
