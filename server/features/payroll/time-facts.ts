import type { Db } from '@/server/db/connection';
import { offices } from '@/server/db/schema/offices';
import { byEmployee, loadRates } from '@/server/features/employees/terms';
import { loadScheduleFacts } from '@/server/features/schedules/facts';
import { loadSssLeave } from '@/server/features/sss-benefits/leave';
import { loadAcceptedPunches } from '@/server/features/time-records/attendance';
import { computeAttendance, withNeighbours } from '@/server/rules/attendance/attendance';
import { firstDayNeeded, LOOK_BACK_DAYS } from '@/server/rules/pay/holiday-pay';
import { withDaysToCome } from '@/server/rules/pay/pay-ahead';
import type { PayrollEmployment, TimePayFacts, TimeSpan } from '@/server/rules/pay/types';
import { addDays, type CalendarDate, type DateRange, earlierOf, inForceOn, isWithin } from '@/shared/calendar';
import { byId, groupBy, idsOf } from '@/shared/collections';
import type { Minute } from '@/shared/company-time';
import { conflict } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';
import { loadApprovals } from './evidence';
import { loadItemFacts, type WantedSpan } from './item-facts';

type ItemsOf = Awaited<ReturnType<typeof loadItemFacts>>;

/** Without the rates or schedules of the person's other employments. */
function ownEntries<Entry extends { from: CalendarDate }>(entries: Entry[], { ownDates }: PayrollEmployment) {
  const first = inForceOn(entries, ownDates.start);
  return entries.filter((entry) => entry === first || isWithin(entry.from, ownDates));
}

async function loadSpansOfPeriod(db: Db, period: DateRange, wanted: WantedSpan[], itemsOf: ItemsOf) {
  const people = wanted.map(({ employment, span, ...known }) => ({
    id: employment.employeeId,
    history: { employments: [employment], terms: employment.terms },
    employment,
    span,
    items: itemsOf({ employment, span, ...known }),
  }));
  const earliest = people
    .flatMap(({ items }) => items?.firstDayNeeded ?? [])
    .reduce(earlierOf, addDays(period.start, -LOOK_BACK_DAYS));
  const furthest = withNeighbours({ start: earliest, end: period.end });
  const planned = (await loadScheduleFacts(db, people, furthest)).map((loaded) => {
    const facts = { ...loaded, schedules: ownEntries(loaded.schedules, loaded.employee.employment) };
    const firstDay = firstDayNeeded(period, facts);
    const start = earlierOf(firstDay, facts.employee.items?.firstDayNeeded ?? firstDay);
    return { facts, firstDay, range: { start, end: period.end } };
  });
  const start = planned.map(({ range }) => range.start).reduce(earlierOf);
  const punches = await loadAcceptedPunches(db, idsOf(people), withNeighbours({ start, end: period.end }));
  return planned.map(({ facts, ...dates }) => ({ ...dates, punches: punches.get(facts.employee.id) ?? [], ...facts }));
}

/**
 * Reads what the pay for many people's spans depends on, with one set of queries for each period among them. A span's
 * days are worked out when `timeOf` is asked for them, because holding everyone's costs more than computing them.
 */
export async function loadTimeFacts(db: Db, wanted: WantedSpan[], now: Minute) {
  const ids = [...new Set(wanted.map(({ employment }) => employment.employeeId))];
  const [rates, sssLeave, allOffices, itemsOf] = await Promise.all([
    loadRates(db, ids),
    loadSssLeave(db, ids).then(byEmployee),
    db.select().from(offices).then(byId),
    loadItemFacts(db, ids, wanted),
  ]);
  const loaded = [];
  for (const alike of groupBy(wanted, ({ span: { period } }) => period.start + period.end).values())
    loaded.push(...(await loadSpansOfPeriod(db, alike[0]!.span.period, alike, itemsOf)));
  const bySpan = new Map(loaded.map((facts) => [facts.employee.span, facts]));
  const approvalsOf = await loadApprovals(
    db,
    loaded.flatMap((facts) => facts.requests),
  );

  function timeOf(span: TimeSpan, computeDays = span.paidAhead ? withDaysToCome : computeAttendance): TimePayFacts {
    const facts = bySpan.get(span)!;
    const { id, employment, items } = facts.employee;
    const days = computeDays(facts, facts.range, now);
    if (!rates.has(id)) throw conflict('bad_record', translatable('No rate of pay is set.'));
    if (!days.length) throw conflict('bad_record', translatable('No shift is set.'));
    return {
      span,
      employment,
      days: items?.firstDayNeeded ? days.filter(({ plan }) => plan.date >= facts.firstDay) : days,
      payItems: items && { ...items, days },
      holidays: facts.holidays,
      offices: allOffices,
      rates: ownEntries(rates.get(id)!, employment),
      sssLeave: sssLeave.get(id) ?? [],
    };
  }
  return { timeOf, approvalsOf };
}
