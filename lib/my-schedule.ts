import type { Session } from '@/shared/api/auth';
import { type MySchedule, myScheduleApi, type ScheduleDay } from '@/shared/api/my-schedule';
import type { Duty } from '@/shared/api/roster-board';
import { type CalendarDate, daysBetween } from '@/shared/calendar';
import { callAs } from './api';
import { type KeptSchedule, lastSeenBy, remember } from './last-seen';
import { syncTimeClock } from './punch/time-clock';
import { serverToday } from './server-date';

/** How long a changed day stays marked. */
const DAYS_MARKED = 7;

const dutyOn = ({ shift, restDay, officeName }: ScheduleDay): Duty => ({ shift, restDay, officeName });
const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** Compares with what this device last showed, so a day is marked whatever changed it. One that changes back is not. */
function withChangesMarked(schedule: MySchedule, kept: KeptSchedule | undefined, today: CalendarDate): KeptSchedule {
  const days = schedule.days.map((day) => {
    const seen = kept?.days.find(({ date }) => date === day.date);
    if (!seen) return day;
    const earlier = seen.changed && daysBetween(seen.changed.on, today) < DAYS_MARKED ? seen.changed : undefined;
    const from = earlier?.from ?? dutyOn(seen);
    if (isSame(from, dutyOn(day))) return day;
    return { ...day, changed: isSame(dutyOn(seen), dutyOn(day)) ? earlier : { from, on: today } };
  });
  return { ...schedule, days };
}

const hoursOn = (day: ScheduleDay) => [dutyOn(day), day.startsAt, day.approvedOvertime];

/** Reminders and zones come from the time clock, so that is read again when anyone has moved a day's hours. */
export async function syncSchedule(session: Session) {
  const fresh = await callAs(session)(myScheduleApi.get, {});
  const kept = lastSeenBy(session).schedule;
  const schedule = withChangesMarked(fresh, kept, serverToday());
  const hoursMoved = kept?.days.some((seen) =>
    fresh.days.some((day) => day.date === seen.date && !isSame(hoursOn(day), hoursOn(seen))),
  );
  // First, so that a failure leaves the change to be noticed again.
  if (hoursMoved) await syncTimeClock(session);
  await remember(session, { schedule });
  return schedule;
}
