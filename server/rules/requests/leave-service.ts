import { datesOwnedBy, type Employment, employmentOn, serviceStartOf } from '@/server/rules/employment';
import type { CalendarDate } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import type { Service } from './leave-credits';

type Carrying = Employment & { id: string; carriesService: boolean; carriesLeave: boolean };

/** What the leave ledger of someone's employment on a date covers. It goes on unbroken through a transfer that carries leave. */
export function ledgerOn(employments: Carrying[], date: CalendarDate) {
  let from = employments.indexOf(employmentOn(employments, date));
  let through = from;
  while (employments[from]!.carriesLeave) from--;
  while (employments[through + 1]?.carriesLeave) through++;
  const first = employments[from]!;
  const last = employments[through]!;
  const service: Service = {
    hiredOn: first.hiredOn,
    separatedOn: last.separatedOn,
    serviceFrom: serviceStartOf(employments, first),
  };
  return {
    service,
    employmentIds: idsOf(employments.slice(from, through + 1)),
    dates: { start: datesOwnedBy(employments, first).start, end: datesOwnedBy(employments, last).end },
  };
}
