import type { Db } from '@/server/db/connection';
import { offices } from '@/server/db/schema/offices';
import { payGroups } from '@/server/db/schema/pay-groups';
import { shifts } from '@/server/db/schema/shifts';
import { employmentBefore, employmentOwning, serviceStartOf } from '@/server/rules/employment';
import { isSettled } from '@/server/rules/pay/final-pay';
import type { Access } from '@/shared/access';
import type { TimelineEvent } from '@/shared/api/employments';
import { byId, groupBy } from '@/shared/collections';
import { seenPartOf } from '@/shared/record-parts';
import { findHistory, type PaidEmployment } from './history';
import { NO_LEAVING_TERMS } from './leaving-terms';
import { findEmployee } from './lookup';
import { accessToLeaving, entriesSeen } from './seen-pay';
import { loadTerms } from './terms';

type Event = Omit<TimelineEvent, 'employmentId'>;

function startOf(employment: PaidEmployment, all: PaidEmployment[]): Event {
  const earlier = employmentBefore(all, employment);
  const isTransfer = earlier?.leavingReason === 'transferred' && earlier.employerId !== employment.employerId;
  return { date: employment.hiredOn, kind: !earlier ? 'hired' : isTransfer ? 'transferred' : 'rehired', value: null };
}

const UNSEEN_LEAVING = { ...NO_LEAVING_TERMS, leavingReason: null };

/** `access` is what the reader holds over this person. */
export async function readTimeline(db: Db, id: string, access: Access) {
  await findEmployee(db, id);
  const [history, termsOf, ...records] = await Promise.all([
    findHistory(db, id),
    loadTerms(db, [id]),
    ...[offices, payGroups, shifts].map((table) => db.select({ id: table.id, name: table.name }).from(table)),
  ]);
  const { employments } = history;
  const { schedules } = termsOf(id);
  const rates = entriesSeen(access, history, 'rate', termsOf(id).rates);
  const terms = [...groupBy(history.terms, ({ term }) => term)].flatMap(([term, entries]) =>
    entriesSeen(access, history, term, entries),
  );
  const asSeen = (employment: PaidEmployment) => ({
    ...UNSEEN_LEAVING,
    ...seenPartOf(accessToLeaving(access, history, employment), employment),
  });
  const named = byId(records.flat());
  const events: Event[] = [
    ...employments.map((employment) => startOf(employment, employments)),
    ...rates.map(({ from, kind, amount }): Event => ({ date: from, kind: 'rate', value: amount, rateKind: kind })),
    ...schedules.map(({ from, shiftId, restDays }): Event => ({
      date: from,
      kind: 'schedule',
      value: shiftId,
      restDays,
    })),
    ...terms.map(({ from, term, value, reason }): Event => ({ date: from, kind: term, value, reason })),
    ...employments
      .map(asSeen)
      .flatMap(({ separatedOn, leavingReason }): Event[] =>
        separatedOn ? [{ date: separatedOn, kind: 'separated', value: leavingReason }] : [],
      ),
  ];
  return {
    employments: employments.map((employment) => ({
      ...asSeen(employment),
      serviceFrom: serviceStartOf(employments, employment),
      paidFrom: employment.position?.paidFrom ?? null,
      paidThrough: employment.position?.paidThrough ?? null,
      finalPayPosted: isSettled(employment),
    })),
    events: events
      .sort((a, b) => a.date.localeCompare(b.date))
      .map((event) => ({
        ...event,
        employmentId: employmentOwning(employments, event.date).id,
        name: named.get(String(event.value))?.name,
      })),
  };
}
