import { notifications } from '@/lib/device/notifications';
import type { Reminder } from '@/lib/device/notifications.types';
import { inOwnLanguage } from '@/lib/language/choice';
import type { TimeClock } from '@/shared/api/punches';
import { instantOfMinute, type Minute, minuteOf } from '@/shared/company-time';
import { formatTime } from '@/shared/format';
import { type ClockDay, expectedHoursOf, punchStateAt } from '@/shared/punch-state';
import { t } from '@/shared/translate';
import { trueNow, useClockSync } from './clock-sync';
import { deadlineReminders } from './deadline';
import { useOutbox } from './outbox';

/** Early enough to clock in on time. */
const LEAD_MIN = 5;

const timeOf = (minute: Minute) => formatTime(instantOfMinute(minute));

function nameOfWork({ plan }: ClockDay, minute: Minute) {
  const hasShift = !plan.restDay || plan.rostered;
  return hasShift && minute >= plan.start && minute <= plan.end + plan.flexMin ? plan.shift.name : t('Overtime');
}

const toClockIn = (day: ClockDay, start: Minute): Reminder => ({
  at: +instantOfMinute(start - LEAD_MIN),
  title: t('Time to clock in'),
  body: t(day.plan.flexMin ? '{{shift}} starts by {{time}}.' : '{{shift}} starts at {{time}}.', {
    shift: nameOfWork(day, start),
    time: timeOf(start),
  }),
});

const toClockOut = (day: ClockDay, end: Minute): Reminder => ({
  at: +instantOfMinute(end),
  title: t('Time to clock out'),
  body: t('{{shift}} ends at {{time}}.', { shift: nameOfWork(day, end), time: timeOf(end) }),
});

/** One before each stay at work that is expected, and one at the end of the stay that is under way. */
function remindersFor(timeClock: TimeClock, now: number): Reminder[] {
  const state = punchStateAt(timeClock, now);
  return state.days.flatMap((day) => {
    const stays = expectedHoursOf(day);
    const underWay = state.isIn && day === state.day ? stays.find(([, end]) => end > minuteOf(now)) : undefined;
    return stays.flatMap((stay) => {
      if (stay === underWay) return toClockOut(day, stay[1]);
      return timeClock.faceEnrolled ? toClockIn(day, stay[0]) : [];
    });
  });
}

/** The phone rings by its own clock, however wrong that is. Unsent punches outlast a session, and so do their reminders. */
export function scheduleReminders(timeClock: TimeClock | undefined) {
  const { skewMs } = useClockSync.getState();
  const now = trueNow();
  const reminders = inOwnLanguage(() => [
    ...(timeClock ? remindersFor(timeClock, now) : []),
    ...deadlineReminders(useOutbox.getState().queued, now),
  ]);
  return notifications.setReminders(
    reminders.filter(({ at }) => at > now).map((each) => ({ ...each, at: each.at + skewMs })),
  );
}
