import { hasCredits, type LedgerLine } from '@/shared/api/leave';
import { addDays, addMonths, type CalendarDate, earlierOf, inForceOn, laterOf, startOfMonth } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import {
  grantedBy,
  leaveYearStart,
  type OwnTerms,
  proRataOnLeaving,
  qualifiesOn,
  roundDays,
  type Service,
} from './leave-credits';

type Movement = Omit<LedgerLine, 'balance'>;

/** What one date of a leave costs. */
export interface LeaveDay {
  date: CalendarDate;
  days: number;
}

/** All that decides one employment's balance of one leave type. */
export interface LeaveAccount {
  service: Service;
  /** Oldest first. Credits begin with the leave year that holds the first one's date. */
  terms: OwnTerms[];
  /** A year that starts after this day owes in cash what it can't carry over. Otherwise those days expire. */
  dueInCashAfter: CalendarDate | null;
  /** Adjustments, imports and conversions. */
  entries: Movement[];
  approved: LeaveDay[];
  pending: LeaveDay[];
}

export const totalDays = (leave: LeaveDay[]) => sumOf(leave, ({ days }) => days);
export const termsOn = ({ terms }: Pick<LeaveAccount, 'terms'>, date: CalendarDate) => inForceOn(terms, date)!;

/** The dates on which credits can come or go. */
function creditDates(account: LeaveAccount, until: CalendarDate): Set<CalendarDate> {
  const { service, terms } = account;
  const first = terms[0]!;
  const last = earlierOf(until, service.separatedOn ?? until);
  const dates = new Set<CalendarDate>();
  for (let date = laterOf(leaveYearStart(first, service, first.from), service.hiredOn); date <= last;) {
    dates.add(date);
    const current = termsOn(account, date);
    const nextGrant =
      current.grant === 'monthly' ? addMonths(startOfMonth(date), 1) : leaveYearStart(current, service, date, 1);
    const moves = current.heldIn?.flatMap(({ start, end }) => [start, addDays(end, 1)]) ?? [];
    date = [qualifiesOn(current, service), ...terms.map(({ from }) => from), ...moves]
      .filter((each) => each > date)
      .reduce(earlierOf, nextGrant);
  }
  return dates;
}

/** The ledger up to a date, or to the last day of leave if that is later, oldest line first. */
export function replayLedger(account: LeaveAccount, until: CalendarDate, taken = account.approved): LedgerLine[] {
  const { service } = account;
  const uses = taken
    .filter(({ date }) => hasCredits(termsOn(account, date).grant))
    .map(({ date, days }): Movement => ({ date, kind: 'use', days: -days }));
  const movements = groupBy([...account.entries, ...uses], ({ date }) => date);
  const end = [...movements.keys()].reduce(laterOf, until);
  const credited = creditDates(account, end);
  const lastDay = service.separatedOn && service.separatedOn <= end && credited.size ? [service.separatedOn] : [];

  const lines: LedgerLine[] = [];
  let balance = 0;
  let grantedThisYear = 0;
  function add({ date, kind, days, note }: Movement) {
    balance = roundDays(balance + days);
    if (days) lines.push({ date, kind, days: roundDays(days), balance, note });
  }
  function startYear(date: CalendarDate) {
    const { carryOverDays } = termsOn(account, addDays(date, -1));
    const kind = account.dueInCashAfter && date > account.dueInCashAfter ? 'not_carried' : 'expiry';
    add({ date, kind, days: Math.min(0, (carryOverDays ?? Infinity) - balance) });
    if (balance) lines.push({ date, kind: 'carry_over', days: 0, balance });
    grantedThisYear = 0;
  }

  for (const date of [...new Set([...credited, ...movements.keys(), ...lastDay])].sort()) {
    const terms = termsOn(account, date);
    if (credited.has(date)) {
      if (date === leaveYearStart(terms, service, date)) startYear(date);
      const due = grantedBy(terms, service, date);
      // An anniversary from before a transfer was credited by the earlier employer.
      const isTakenOver = date === service.hiredOn && leaveYearStart(terms, service, date) < date;
      if (isTakenOver && terms.grant === 'anniversary') grantedThisYear = due;
      const isNewRule = grantedThisYear && date === terms.from && terms !== account.terms[0];
      add({
        date,
        kind: isNewRule || due < grantedThisYear ? 'rule_change' : 'grant',
        days: due - grantedThisYear,
      });
      grantedThisYear = due;
    }
    if (lastDay.includes(date)) add({ date, kind: 'pro_rata', days: proRataOnLeaving(terms, service, date) });
    movements.get(date)?.forEach(add);
  }
  return lines;
}

export const balanceOn = (lines: LedgerLine[], date: CalendarDate) =>
  lines.findLast((line) => line.date <= date)?.balance ?? 0;

/** Leave must be covered on each of its days, or by today for a day that is past. */
export const datesToCover = (leave: LeaveDay[], today: CalendarDate) => [
  ...new Set(leave.map(({ date }) => laterOf(date, today))),
];

/** What can be spent today without uncovering any of this leave year's `taken` days. */
export function spareDays(account: LeaveAccount, today: CalendarDate, taken: LeaveDay[]): number {
  const lines = replayLedger(account, today, taken);
  const nextYear = leaveYearStart(termsOn(account, today), account.service, today, 1);
  return Math.min(
    ...[today, ...datesToCover(taken, today)].filter((date) => date < nextYear).map((date) => balanceOn(lines, date)),
  );
}

export function creditsOn(account: LeaveAccount, today: CalendarDate) {
  if (!hasCredits(termsOn(account, today).grant)) return null;
  const { approved, pending } = account;
  return {
    balance: balanceOn(replayLedger(account, today), today),
    booked: totalDays(approved.filter(({ date }) => date > today)),
    pending: totalDays(pending),
    available: spareDays(account, today, [...approved, ...pending]),
  };
}

/** By how many days the credits fall short if `wanted` is taken on top of `taken`, now or on any later day of leave. */
export function shortfallOf(account: LeaveAccount, today: CalendarDate, taken: LeaveDay[], wanted: LeaveDay[]): number {
  const all = [...taken, ...wanted];
  const dates = datesToCover(all, today);
  const end = dates.reduce(laterOf, today);
  const [before, after] = [replayLedger(account, end, taken), replayLedger(account, end, all)];
  return Math.max(
    0,
    ...dates.filter((date) => balanceOn(after, date) < balanceOn(before, date)).map((date) => -balanceOn(after, date)),
  );
}
