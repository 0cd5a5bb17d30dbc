import { CLOCK_TOLERANCE_MS } from '@/server/rules/punches/punch-time';
import { HOUR_MS, MINUTE_MS } from '@/shared/calendar';

// A terminal never says what time it has. But while it is in touch it sends each tap at once, so a tap is believed only
// if it is stamped between the last moment when the terminal had nothing to send and the moment when the tap arrived.

/** A terminal polls twice a minute, so a longer gap is an outage. */
const LONGEST_GAP_MS = 5 * MINUTE_MS;
/** One that has been back this long, and is polling, has sent all that it kept meanwhile. */
const CATCHING_UP_MS = 3 * MINUTE_MS;
const SILENT_AFTER_MS = HOUR_MS;

interface Contact {
  approvedAt: Date;
  lastHeardAt: Date | null;
  onlineSince: Date | null;
  caughtUpAt: Date | null;
  clockAheadMin: number | null;
}

const isRecent = (moment: Date | null, now: Date) => moment !== null && +now - +moment <= LONGEST_GAP_MS;

export const isSilent = ({ lastHeardAt, approvedAt }: Contact, now: Date) =>
  +now - Math.max(+approvedAt, +(lastHeardAt ?? 0)) > SILENT_AFTER_MS;

export const isClockWrong = (aheadMin: number | null) => Math.abs(aheadMin ?? 0) * MINUTE_MS > CLOCK_TOLERANCE_MS;

export const isAfterArrival = (at: number, arrival: Date) => at > +arrival + CLOCK_TOLERANCE_MS;

export function contactAfterCall(contact: Contact, now: Date, { isPoll }: { isPoll: boolean }) {
  const onlineSince = (isRecent(contact.lastHeardAt, now) && contact.onlineSince) || now;
  const hasCaughtUp = isPoll && +now - +onlineSince >= CATCHING_UP_MS;
  return { lastHeardAt: now, onlineSince, caughtUpAt: hasCaughtUp ? now : contact.caughtUpAt };
}

interface Upload {
  /** The stamps of all its taps, and of those that were not known before. */
  all: number[];
  fresh: number[];
  /** The terminal has been asked for earlier taps, so an old stamp says nothing of its clock. */
  mayBeHistory: boolean;
}

interface Verdict {
  hold: 'late' | 'clock' | null;
  correctedAt: Date | null;
}

const newestOf = (stamps: number[]) => stamps.reduce((newest, at) => Math.max(newest, at));

/** Takes an upload with at least one fresh tap. `clockAheadMin` is undefined if the upload doesn't show the clock. */
export function judgeUpload({ all, fresh, mayBeHistory }: Upload, contact: Contact, now: Date) {
  const newest = newestOf(fresh);
  const aheadMs = newest - +now;
  const aheadMin = Math.round(aheadMs / MINUTE_MS);
  const isBacklog = all.some((at) => Math.abs(newest - at) > CLOCK_TOLERANCE_MS);
  const isSentAtOnce = !isBacklog && !mayBeHistory && isRecent(contact.caughtUpAt, now);

  function readClock() {
    if (isSentAtOnce || isAfterArrival(newest, now)) return aheadMin;
    return isBacklog || isClockWrong(aheadMin) ? undefined : Math.max(aheadMin, 0);
  }
  const clockAheadMin = readClock();
  const isWrong = isClockWrong(clockAheadMin ?? contact.clockAheadMin);
  const earliest = Math.max(+contact.approvedAt, +(contact.caughtUpAt ?? 0)) - CLOCK_TOLERANCE_MS;

  function verdictOn(at: number): Verdict {
    if (isWrong && isSentAtOnce) return { hold: 'clock', correctedAt: new Date(at - aheadMs) };
    if (at < earliest) return { hold: 'late', correctedAt: null };
    return { hold: isWrong || isAfterArrival(at, now) ? 'clock' : null, correctedAt: null };
  }
  return { clockAheadMin, isBacklog, verdictOn };
}
