import { importFile } from '@/dev/company/files';
import { punchApi } from '@/shared/api/punches';
import { addDays, datesIn, earlierOf, laterOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { dateOfMinute, instantOfMinute, withCompanyOffset } from '@/shared/company-time';
import { periodHolding } from '@/shared/pay-calendar';
import { postingDayOf } from '@/test/simulation/truth/company';
import { dayOf, tapsOf } from '@/test/simulation/truth/days';
import { cutoffsOf, groupOn } from '@/test/simulation/truth/people';
import { sideBySide } from './connection';
import { acceptLatePunches, sendQueuedAtHome } from './outage';

export const usualDeliveryOf = (person, date) => postingDayOf(periodHolding(groupOn(person, date), date));

/** A cutoff's punches reach HR on the day of posting, unless they or the hiring papers are late. */
function deliveriesOf(record) {
  const { person, lateLogs, news } = record;
  const hirings = news.filter(({ range }) => person.employments.some(({ hiredOn }) => hiredOn === range.start));
  return cutoffsOf(person).flatMap(({ period, group, start, end }) => {
    const due = postingDayOf(period);
    const late = earlierOf(lateLogs.get(due) ?? due, postingDayOf(person.company));
    const papers = hirings.filter(({ range }) => range.start <= end).map(({ on }) => on);
    const day = [due, late, ...papers].sort().at(-1);
    const early = group.paidAhead.get(period.end);
    if (!early || day > due || papers.some((on) => on > early)) return { record, dates: { start, end }, day };
    // To pay ahead, HR first takes the shifts that are surely over.
    const firstLeft = addDays(early, -1);
    return [
      { record, dates: { start, end: earlierOf(end, addDays(firstLeft, -1)) }, day: early },
      { record, dates: { start: laterOf(start, firstLeft), end }, day },
    ];
  });
}

export const deliveriesByDay = (records) =>
  groupBy(records.filter(({ person }) => !person.punchExempt).flatMap(deliveriesOf), ({ day }) => day);

export const enterPunches = (hr, employeeId, taps) =>
  hr(punchApi.enter, {
    employeeId,
    reason: 'From the logbook',
    punches: taps.map(({ type, at }) => ({ type, at: instantOfMinute(at).toISOString() })),
  });

/** A terminal's file, with HR's choices for it. Someone who only taps leaves its key on "in". */
export function terminalLog(tapat, batches) {
  const lines = [];
  let first = Infinity;
  for (const { record, taps } of batches)
    taps.forEach(({ type, at }, index) => {
      const time = withCompanyOffset(instantOfMinute(at)).slice(0, 16).replace('T', ' ');
      // No two taps share a second, and within a minute the out comes first.
      const seconds = (type === 'out' ? 10 : 40) + (taps[index - 1]?.at === at ? 5 : 0);
      const state = Number(record.person.clocksBy === 'keys' && type === 'out');
      lines.push(`${record.employeeNo}\t${time}:${seconds}\t1\t${state}\t1\t0`);
      first = Math.min(first, at);
    });
  return [lines.join('\r\n'), { officeId: tapat.officeId, start: dateOfMinute(first), end: tapat.today }];
}

export async function deliverPunches(tapat, deliveries) {
  const batches = deliveries
    .map(({ record, dates }) => ({
      record,
      taps: datesIn(dates).flatMap((date) => tapsOf(dayOf(record.person, date))),
    }))
    .filter(({ taps }) => taps.length);
  const byHand = groupBy(batches, ({ record }) => record.person.clocksBy === 'logbook');
  await sideBySide(byHand.get(true) ?? [], ({ record, taps }) =>
    tapat.attempt(async () => enterPunches(tapat.hr, record.id, await sendQueuedAtHome(tapat, record, taps)), record),
  );
  if (byHand.has(true)) await tapat.attempt(() => acceptLatePunches(tapat));
  if (byHand.has(false))
    await tapat.attempt(() => importFile(tapat.hr, 'punches', ...terminalLog(tapat, byHand.get(false))));
}
