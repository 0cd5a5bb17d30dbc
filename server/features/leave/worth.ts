import type { Db } from '@/server/db/connection';
import { loadHistories } from '@/server/features/employees/history';
import { loadRates } from '@/server/features/employees/terms';
import { loadScheduleFacts } from '@/server/features/schedules/facts';
import { planDays } from '@/server/rules/attendance/plan';
import { worthOfLeave } from '@/server/rules/pay/de-minimis';
import { ratesOf } from '@/server/rules/pay/rates';
import { type CalendarDate, earlierOf } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';
import type { LeaveConversion } from './conversion';

/** Gives a way to price these people's days at today's rate, or a leaver's last. Null for someone with no rate or shift. */
export async function loadLeaveWorth(db: Db, ids: string[], today: CalendarDate) {
  const range = { start: today, end: today };
  const [historyOf, allRates] = await Promise.all([loadHistories(db, ids), loadRates(db, ids)]);
  const people = ids.map((id) => ({ id, history: historyOf(id) }));
  const scheduled = await loadScheduleFacts(db, people, range);
  const plans = new Map(scheduled.map((facts) => [facts.employee.id, planDays(facts, range)[0]]));
  return ({ employeeId, employmentId, days }: LeaveConversion): Centavos | null => {
    const { employments, terms } = historyOf(employeeId);
    const rates = allRates.get(employeeId);
    const plan = plans.get(employeeId);
    if (!rates || !plan) return null;
    const date = earlierOf(today, employments.find(({ id }) => id === employmentId)?.separatedOn ?? today);
    return worthOfLeave(ratesOf({ rates, employment: { terms } })({ ...plan, date }).daily, days);
  };
}
