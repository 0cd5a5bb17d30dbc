import { and, eq, inArray, or } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { dayReviews } from '@/server/db/schema/day-reviews';
import { employees } from '@/server/db/schema/employees';
import { namesById } from '@/server/features/employees/lookup';
import { byEmployee } from '@/server/features/employees/terms';
import { loadAttendance } from '@/server/features/time-records/attendance';
import { type AuditingContext, auditPeople } from '@/server/http/audit-people';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { notePayAdded, notePayRemoved } from '@/server/services/pay-changes/record';
import { refuseOutOfReach } from '@/server/services/reach';
import { meansToCut } from '@/server/services/trial';
import { attendanceApi, type ReviewedDays } from '@/shared/api/attendance';
import { EXCEPTIONS } from '@/shared/api/time-records';
import { isReviewed } from '@/shared/attendance/reviews';
import { daysBetween, rangeHolding } from '@/shared/calendar';
import { minuteOf } from '@/shared/company-time';
import { conflict, invalid } from '@/shared/contract/api-error';
import { wordReview } from '@/shared/day-wording';

const LONGEST_RANGE_DAYS = 62;

type Review = typeof dayReviews.$inferSelect;

const rangeOf = (days: ReviewedDays['days']) => rangeHolding(days.map(({ date }) => date));
const peopleOf = ({ days }: ReviewedDays) => [...byEmployee(days).keys()];

function reviewsOf({ days, exception }: ReviewedDays) {
  const people = [...byEmployee(days)].map(([employeeId, own]) => {
    const dates = own.map(({ date }) => date);
    return and(eq(dayReviews.employeeId, employeeId), inArray(dayReviews.date, dates));
  });
  return and(eq(dayReviews.exception, exception), or(...people));
}

/** Those of the days that have the exception now, or a review of it to change. A colleague may have corrected the rest. */
async function daysWithException({ db, clock }: Context, { days, exception }: ReviewedDays) {
  const range = rangeOf(days);
  if (daysBetween(range.start, range.end) >= LONGEST_RANGE_DAYS)
    throw invalid({ days: `Choose days that lie within ${LONGEST_RANGE_DAYS} days of each other.` });
  const asked = byEmployee(days);
  const people = await db
    .select({ id: employees.id })
    .from(employees)
    .where(inArray(employees.id, [...asked.keys()]));
  const attendance = await loadAttendance(db, people, range, minuteOf(clock.now()));
  return attendance.flatMap(({ employee, days: all }) =>
    all
      .filter(({ record }) => record.exceptions.includes(exception) || isReviewed(record, exception))
      .flatMap(({ record }) => asked.get(employee.id)?.find(({ date }) => date === record.date) ?? []),
  );
}

const inWords = (reviews: Review[] = []) =>
  Object.fromEntries(
    reviews.map((review) => [review.date, review.note ? `${wordReview(review)}: ${review.note}` : wordReview(review)]),
  );

async function recordChange(
  context: AuditingContext,
  { days, exception }: ReviewedDays,
  before: Review[],
  after: Review[],
) {
  const people = byEmployee(days);
  const names = await namesById(context.db, [...people.keys()]);
  const earlier = byEmployee(before);
  const later = byEmployee(after);
  const changes = [...people].map(([employeeId, own]) => {
    const unreviewed = Object.fromEntries(own.map(({ date }) => [date, EXCEPTIONS[exception]]));
    return {
      employeeId,
      subject: names.get(employeeId),
      before: { ...unreviewed, ...inWords(earlier.get(employeeId)) },
      after: { ...unreviewed, ...inWords(later.get(employeeId)) },
    };
  });
  await auditPeople(context, changes, {
    action: 'Change attendance reviews in bulk',
    summary: { daysChanged: days.length },
  });
  await markFactsChanged(context.db, [...people.keys()], rangeOf(days).start);
}

export const reviewHandlers = [
  handle(attendanceApi.review, async (context) => {
    const { db, input } = context;
    const { exception, decision, note } = input;
    await refuseOutOfReach(context, peopleOf(input));
    const days = await daysWithException(context, input);
    if (!days.length)
      throw conflict(
        'nothing_to_review',
        `There is no “${EXCEPTIONS[exception]}” to review. It may have been corrected.`,
      );
    const before = await db.select().from(dayReviews).where(reviewsOf({ days, exception }));
    const after = days.map((day) => ({ ...day, exception, decision, note }));
    await insertAll(db, dayReviews, after, { overwrite: [dayReviews.decision, dayReviews.note] });
    notePayAdded(db, 'day_review', after);
    await recordChange(context, { days, exception }, before, after);
    if (decision === 'docked') meansToCut(db);
    return { reviewed: days.length };
  }),

  handle(attendanceApi.undoReview, async (context) => {
    const { db, input } = context;
    await refuseOutOfReach(context, peopleOf(input));
    const before = await db.select().from(dayReviews).where(reviewsOf(input));
    if (!before.length) return;
    await db.delete(dayReviews).where(reviewsOf(input));
    notePayRemoved(db, 'day_review', before);
    await recordChange(context, { ...input, days: before }, before, []);
  }),
];
