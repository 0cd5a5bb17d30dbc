import { inArray } from 'drizzle-orm';
import { requests } from '@/server/db/schema/requests';
import { byEmployee, loadRates } from '@/server/features/employees/terms';
import { loadMaternityLeave } from '@/server/features/pay-items/maternity';
import { loadHolidays } from '@/server/features/schedules/facts';
import { loadAttendanceFacts } from '@/server/features/time-records/attendance';
import { computeAttendance, withNeighbours } from '@/server/rules/attendance/attendance';
import { firstDayNeeded, LOOK_BACK_DAYS } from '@/server/rules/pay/holiday-pay';
import type { TimePayFacts, TimeSpan } from '@/server/rules/pay/types';
import type { Context } from '@/server/services/context';
import { takingTurns } from '@/server/services/turns';
import { addDays } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { minuteOf } from '@/shared/company-time';
import { conflict } from '@/shared/contract/api-error';

/** Reads what the pay for many people's spans depends on, with one set of queries for each period among them. */
export async function loadTimeFacts({ db, clock }: Context, wanted: { id: string; span: TimeSpan }[]) {
  const ids = [...new Set(wanted.map(({ id }) => id))];
  const [rates, maternity] = await Promise.all([
    loadRates(db, ids),
    loadMaternityLeave(db, inArray(requests.employeeId, ids)).then(byEmployee),
  ]);
  const facts = new Map<TimeSpan, TimePayFacts>();

  for (const alike of groupBy(wanted, ({ span: { period } }) => period.start + period.end).values()) {
    const { period } = alike[0]!.span;
    const everywhere = await loadHolidays(
      db,
      withNeighbours({ start: addDays(period.start, -LOOK_BACK_DAYS), end: period.end }),
    );
    const range = { start: firstDayNeeded(period, everywhere), end: period.end };
    const people = alike.map(({ id, span }) => ({ ...span.terms, id, span }));
    for await (const attendance of takingTurns(await loadAttendanceFacts(db, people, range))) {
      const { id, span, homeOfficeId } = attendance.employee;
      // Local holidays follow the office that the span was first paid under, wherever they work now.
      const holidays = everywhere.filter(
        ({ officeIds }) => !officeIds.length || officeIds.includes(homeOfficeId ?? ''),
      );
      const days = computeAttendance({ ...attendance, holidays }, range, minuteOf(clock.now()));
      if (!rates.has(id)) throw conflict('bad_record', 'No rate of pay is set.');
      if (!days.length) throw conflict('bad_record', 'No shift is set.');
      facts.set(span, { span, days, holidays, rates: rates.get(id)!, maternity: maternity.get(id) ?? [] });
    }
  }
  return (span: TimeSpan) => facts.get(span)!;
}
