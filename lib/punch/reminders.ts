import { notifications } from '@/lib/device/notifications';
import type { Reminder } from '@/lib/device/notifications.types';
import type { TimeClock } from '@/shared/api/punches';
import { instantOfMinute } from '@/shared/company-time';
import { formatClock } from '@/shared/format';
import { punchStateAt } from '@/shared/punch-state';
import { trueNow, useClockSync } from './clock-sync';

/** Early enough to clock in on time. */
const LEAD_MIN = 5;

/** One at the start of each working day that has no clock-in yet, and one at the end of the shift being worked. */
function remindersFor({ days, punches, faceEnrolled }: TimeClock, now: number): Reminder[] {
  const state = punchStateAt(days, punches, now);
  const reminders = days.flatMap((day) => {
    const { name, start, end } = day.shift;
    // A rest day's hours start whenever its worker does.
    if (day.restDay) return [];
    if (state.isIn && day === state.day)
      return {
        at: +instantOfMinute(day.end),
        title: 'Time to clock out',
        body: `${name} ends at ${formatClock(end)}.`,
      };
    if (!faceEnrolled || day.leaveName || day.holidayName) return [];
    return {
      at: +instantOfMinute(day.start - LEAD_MIN),
      title: 'Time to clock in',
      body: `${name} starts at ${formatClock(start)}.`,
    };
  });
  return reminders.filter(({ at }) => at > now);
}

/** The phone rings by its own clock, however wrong that is. */
export function scheduleReminders(timeClock: TimeClock) {
  const { skewMs } = useClockSync.getState();
  return notifications.setReminders(
    remindersFor(timeClock, trueNow()).map((each) => ({ ...each, at: each.at + skewMs })),
  );
}
