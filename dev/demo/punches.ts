import { holidayApi } from '@/shared/api/holidays';
import { punchApi, type PunchType } from '@/shared/api/punches';
import { datesIn, DAY_MS, weekdayOf } from '@/shared/calendar';
import { instantOfMinute, minuteAt, nextMinuteShowing } from '@/shared/company-time';
import { INCIDENTS, LONGEST_INCIDENT_MS, punchByPhone } from './incidents';
import { TEST_LOGINS } from './logins';
import type { Demo } from './organisation';

/** The test logins' latest punches go through the selfie check. It would take minutes for everyone's. */
const CHECKED_DAYS = 3;
/** Whoever is this late also leaves for three hours, which gives HR a long gap to excuse or dock. */
const ERRAND_WHEN_LATE_MIN = 42;

function workedPunches(
  { firstDay, today, random }: Demo,
  { shift, restDays }: Demo['people'][number],
  daysOff: string[],
) {
  return datesIn({ start: firstDay, end: today }).flatMap((date): { type: PunchType; at: Date }[] => {
    if (restDays.includes(weekdayOf(date)) || random.chance(daysOff.includes(date) ? 0.85 : 0.02)) return [];
    const start = minuteAt(date, shift.start);
    const arrives = start + (random.chance(0.1) ? random.between(11, 45) : random.between(-25, 8));
    const leaves =
      nextMinuteShowing(shift.end, start) + (random.chance(0.06) ? random.between(60, 150) : random.between(0, 9));
    const forgetsOut = random.chance(0.008);
    const errand = [
      { type: 'out' as const, at: instantOfMinute(start + 150) },
      { type: 'in' as const, at: instantOfMinute(start + 330) },
    ];
    return [
      { type: 'in', at: instantOfMinute(arrives) },
      ...(arrives - start >= ERRAND_WHEN_LATE_MIN && leaves > start + 330 ? errand : []),
      ...(forgetsOut ? [] : [{ type: 'out' as const, at: instantOfMinute(leaves) }]),
    ];
  });
}

export async function addPunches(demo: Demo, now: Date) {
  const { hr, server, people } = demo;
  const daysOff = (await hr(holidayApi.list, { limit: 500 })).rows
    .filter(({ type, departments }) => type !== 'special_working' && !departments.length)
    .map(({ date }) => date);
  for (const [index, person] of people.entries()) {
    const isLogin = index < TEST_LOGINS.length;
    const punches = workedPunches(demo, person, daysOff).filter(({ at }) => at < now);
    // Whoever opens the demo finds the test logins clocked out.
    if (isLogin && punches.at(-1)?.type === 'in') punches.pop();
    const incident = INCIDENTS[index - TEST_LOGINS.length];
    const checked = incident
      ? punches.filter(({ at }) => +now - +at > LONGEST_INCIDENT_MS).slice(-1)
      : punches.filter(({ at }) => isLogin && +now - +at < CHECKED_DAYS * DAY_MS);

    server.clock.set(now);
    const entered = punches
      .filter((punch) => !checked.includes(punch))
      .map(({ type, at }) => ({ type, at: at.toISOString() }));
    await hr(punchApi.enter, { employeeId: person.id, punches: entered, reason: 'From the logbook' });
    for (const punch of checked) await (incident ?? punchByPhone)(demo, person, punch);
  }
  server.clock.set(now);
}
