import type { CalendarDate } from '@/shared/calendar';
import { daysDueInCash, lostAtYearEnds } from './leave-cash';
import { roundDays } from './leave-credits';
import { balanceOn, type LeaveAccount, type LeaveDay, replayLedger, totalDays } from './leave-ledger';

/**
 * What it takes to make a balance `days` at the end of `date`, before any conversion of that day. The `difference` takes the
 * place of imports of that date or a later one.
 */
export function importedBalance(account: LeaveAccount, { date, days }: LeaveDay, today: CalendarDate) {
  function balanceWith(all: LeaveAccount['entries']) {
    const entries = all.filter((entry) => entry.date !== date || !['due', 'conversion'].includes(entry.kind));
    return balanceOn(replayLedger({ ...account, entries }, date), date);
  }
  const kept = account.entries.filter((entry) => entry.kind !== 'import' || entry.date < date);
  const difference = roundDays(days - balanceWith(kept));
  const after: LeaveAccount = { ...account, entries: [...kept, { date, kind: 'import', days: difference }] };
  const expiredIn = (each: LeaveAccount) => totalDays(lostAtYearEnds(each, 'expiry', today));
  const before = balanceWith(account.entries);
  return {
    before,
    difference,
    isChanged: before !== days || account.entries.some((entry) => entry.kind === 'import' && entry.date > date),
    balanceToday: balanceOn(replayLedger(after, today), today),
    dueInCash: daysDueInCash(after, today),
    changesExpiry: expiredIn(after) !== expiredIn(account),
  };
}
