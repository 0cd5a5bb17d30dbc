import { hasCredits, type LedgerLine } from '@/shared/api/leave';
import { addDays, type CalendarDate, laterOf } from '@/shared/calendar';
import { leaveYearStart, roundDays } from './leave-credits';
import {
  balanceOn,
  datesToCover,
  type LeaveAccount,
  replayLedger,
  spareDays,
  termsOn,
  totalDays,
} from './leave-ledger';

/** What each leave year that has ended by a date lost in one way, above zero. A line is dated on the new year's first day. */
export const lostAtYearEnds = (account: LeaveAccount, kind: 'expiry' | 'not_carried', until: CalendarDate) =>
  replayLedger(account, until)
    .filter((line) => line.kind === kind && line.date <= until)
    .map(({ date, days }) => ({ date, days: -days }));

const isDue = ({ kind }: Pick<LedgerLine, 'kind'>) => kind === 'due' || kind === 'not_carried';

/** The days that have left the balance to be paid, and that no posted payslip holds yet. */
export const daysDueInCash = (account: LeaveAccount, date: CalendarDate) =>
  roundDays(-totalDays(replayLedger(account, date).filter((line) => isDue(line) && line.date <= date)));

interface Conversion {
  /** The day whose balance is converted. It is today, or the end of a year that is over. */
  date: CalendarDate;
  today: CalendarDate;
  keepsCarryOver: boolean;
}

/** The most that can be converted without uncovering leave that is approved or pending, or a coming last day's pro rata. */
export function daysToConvert(account: LeaveAccount, { date, today, keepsCarryOver }: Conversion): number {
  const { service } = account;
  const terms = termsOn(account, date);
  const kept = keepsCarryOver ? terms.carryOverDays : 0;
  if (!hasCredits(terms.grant) || kept === null) return 0;
  const taken = [...account.approved, ...account.pending];
  const yearEnd = addDays(leaveYearStart(terms, service, date, 1), -1);
  const before = replayLedger(account, yearEnd, taken);
  const wanted = Math.min(balanceOn(before, date), balanceOn(before, yearEnd)) - kept;
  if (wanted <= 0) return 0;

  const toCover = [today, service.separatedOn ?? today, ...datesToCover(taken, today)];
  const entries = [...account.entries, { date, kind: 'due' as const, days: -wanted }];
  const after = replayLedger({ ...account, entries }, toCover.reduce(laterOf), taken);
  const short = Math.max(0, ...toCover.map((day) => -balanceOn(after, day)));
  return Math.max(0, roundDays(wanted - short));
}

/** A leaver's unused days. Below zero, it takes back an unpaid conversion of days that they did not stay to earn. */
export function daysOnLeaving(account: LeaveAccount, date: CalendarDate): number {
  const { service, entries } = account;
  const lastDay = service.separatedOn ?? date;
  const lastYearStart = leaveYearStart(termsOn(account, lastDay), service, lastDay);
  const unpaid = entries.filter((entry) => entry.kind === 'due' && entry.date >= lastYearStart);
  const spare = spareDays(account, entries.map((entry) => entry.date).reduce(laterOf, date), account.approved);
  return Math.max(spare, roundDays(totalDays(unpaid)));
}
