import { entriesOf, termOn } from '@/server/rules/employee-terms';
import { addDays, ALL_TIME, type CalendarDate, clippedTo, type DateRange } from '@/shared/calendar';
import type { PayrollEmployment, Position } from './types';

type PaidDays = Pick<Position, 'paidFrom' | 'paidThrough' | 'gaps'>;

/** The parts of a range that no payslip of an employment has paid. */
export function unpaidRanges(range: DateRange, paid: PaidDays | null): DateRange[] {
  if (!paid?.paidFrom || !paid.paidThrough) return clippedTo([ALL_TIME], range);
  const before = { start: ALL_TIME.start, end: addDays(paid.paidFrom, -1) };
  const after = { start: addDays(paid.paidThrough, 1), end: ALL_TIME.end };
  return clippedTo([before, ...(paid.gaps ?? []), after], range);
}

export function paidRanges(paid: PaidDays): DateRange[] {
  const unpaid = unpaidRanges(ALL_TIME, paid);
  return unpaid
    .slice(1)
    .map((next, index) => ({ start: addDays(unpaid[index]!.end, 1), end: addDays(next.start, -1) }));
}

export const isPaidOn = (date: CalendarDate, paid: PaidDays | null) =>
  !unpaidRanges({ start: date, end: date }, paid).length;

export function withDaysPaid(paid: PaidDays | null, ranges: DateRange[]): PaidDays {
  let unpaid = unpaidRanges(ALL_TIME, paid);
  for (const { start, end } of ranges)
    unpaid = [
      ...clippedTo(unpaid, { start: ALL_TIME.start, end: addDays(start, -1) }),
      ...clippedTo(unpaid, { start: addDays(end, 1), end: ALL_TIME.end }),
    ];
  if (unpaid.length === 1) return { paidFrom: null, paidThrough: null, gaps: null };
  return {
    paidFrom: addDays(unpaid[0]!.end, 1),
    paidThrough: addDays(unpaid.at(-1)!.start, -1),
    gaps: unpaid.length > 2 ? unpaid.slice(1, -1) : null,
  };
}

/** An employment's time in each pay group. The first and last reach past its dates, so that their periods stay whole. */
export function payGroupRanges({
  terms,
  hiredOn,
  separatedOn,
}: Pick<PayrollEmployment, 'terms' | 'hiredOn' | 'separatedOn'>) {
  const ranges = [{ start: ALL_TIME.start, end: ALL_TIME.end, payGroupId: termOn(terms, 'payGroupId', hiredOn) }];
  for (const { from, value } of entriesOf(terms, 'payGroupId')) {
    const last = ranges.at(-1)!;
    if (from <= hiredOn || from > (separatedOn ?? from) || value === last.payGroupId) continue;
    last.end = addDays(from, -1);
    ranges.push({ start: from, end: ALL_TIME.end, payGroupId: value });
  }
  return ranges;
}
