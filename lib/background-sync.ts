import { syncKiosk } from './kiosk/outbox';
import { lastSeenBy } from './last-seen';
import { syncSchedule } from './my-schedule';
import { employeeSession } from './owner';
import { queuedBy } from './punch/outbox';
import { scheduleReminders } from './punch/reminders';
import { sendWaitingPunches } from './punch/send';
import { syncTimeClock, withQueued } from './punch/time-clock';
import { showMessage } from './push/channel';
import { collectMessages } from './push/stored-messages';
import { restoreState } from './restore';

/** What the app does when the system wakes it, perhaps with no screen. Punches go first, since time may run out. */
export async function syncInBackground() {
  await restoreState();
  // A crew's punches that can't be sent must not hold up the foreman's own.
  await syncKiosk().catch(() => {});
  const session = employeeSession();
  if (!session || lastSeenBy(session).person?.hasLeft) return;
  await sendWaitingPunches();
  // At once, so that a signal that goes again leaves no reminder of a punch that was sent.
  const seen = lastSeenBy(session).timeClock;
  await scheduleReminders(seen && withQueued(seen, queuedBy(session)));
  for (const message of await collectMessages()) await showMessage(message);
  await scheduleReminders(withQueued(await syncTimeClock(session), queuedBy(session)));
  await syncSchedule(session);
}
