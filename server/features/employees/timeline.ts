import type { Db } from '@/server/db/connection';
import { offices } from '@/server/db/schema/offices';
import { payGroups } from '@/server/db/schema/pay-groups';
import { shifts } from '@/server/db/schema/shifts';
import { employmentBefore, employmentOwning, serviceStartOf } from '@/server/rules/employment';
import { isSettled } from '@/server/rules/pay/final-pay';
import type { TimelineEvent } from '@/shared/api/employments';
import { byId } from '@/shared/collections';
import { findHistory, type PaidEmployment } from './history';
import { findEmployee } from './lookup';
import { loadTerms } from './terms';

type Event = Omit<TimelineEvent, 'employmentId'>;

function startOf(employment: PaidEmployment, all: PaidEmployment[]): Event {
  const earlier = employmentBefore(all, employment);
  const isTransfer = earlier?.leavingReason === 'transferred' && earlier.employerId !== employment.employerId;
  return { date: employment.hiredOn, kind: !earlier ? 'hired' : isTransfer ? 'transferred' : 'rehired', value: null };
}

export async function readTimeline(db: Db, id: string) {
  await findEmployee(db, id);
  const [{ employments, terms }, termsOf, ...records] = await Promise.all([
    findHistory(db, id),
    loadTerms(db, [id]),
    ...[offices, payGroups, shifts].map((table) => db.select({ id: table.id, name: table.name }).from(table)),
  ]);
  const { rates, schedules } = termsOf(id);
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
    ...employments.flatMap(({ separatedOn, leavingReason }): Event[] =>
      separatedOn ? [{ date: separatedOn, kind: 'separated', value: leavingReason }] : [],
    ),
  ];
  return {
    employments: employments.map((employment) => ({
      ...employment,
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
