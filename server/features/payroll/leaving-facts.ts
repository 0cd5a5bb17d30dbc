import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { earnings } from '@/server/db/schema/pay-items';
import { leavingTermsOf } from '@/server/features/employees/leaving-terms';
import { byEmployee } from '@/server/features/employees/terms';
import { Exact } from '@/server/rules/exact';
import type { LeavingFacts } from '@/server/rules/pay/leaving-pay';
import type { CalendarDate } from '@/shared/calendar';
import { byId } from '@/shared/collections';
import { totalOf } from '@/shared/money';
import { type Frequency, PERIODS_PER_YEAR } from '@/shared/pay-calendar';
import type { PayeeEmployment } from './employments';

interface Ending {
  employment: PayeeEmployment;
  employments: PayeeEmployment[];
}

/** One that was archived after it was paid for that day still counts. */
const wasPaidOn = (date: CalendarDate, { startDate, endDate, archived, paidThrough }: typeof earnings.$inferSelect) =>
  startDate <= date && (endDate ?? date) >= date && (!archived || (paidThrough !== null && paidThrough >= date));

/** What separation or retirement pay depends on, by employment. Each must have a last day. */
export async function loadLeavingFacts(db: Db, ending: Ending[], frequency: Frequency) {
  const facts = new Map<string, LeavingFacts>();
  if (!ending.length) return facts;
  const ids = ending.map(({ employment }) => employment.employeeId);
  const [people, allowances] = await Promise.all([
    db
      .select({ id: employees.id, birthDate: employees.birthDate })
      .from(employees)
      .where(inArray(employees.id, ids))
      .then(byId),
    db
      .select()
      .from(earnings)
      .where(and(inArray(earnings.employeeId, ids), eq(earnings.recurring, true), ne(earnings.kind, 'bonus')))
      .then(byEmployee),
  ]);
  for (const { employment, employments } of ending) {
    const { id, employeeId, hiredOn } = employment;
    const lastDay = employment.separatedOn!;
    const eachCutoff = totalOf((allowances.get(employeeId) ?? []).filter((earning) => wasPaidOn(lastDay, earning)));
    facts.set(id, {
      ...leavingTermsOf(employment),
      lastDay,
      birthDate: people.get(employeeId)!.birthDate,
      employments: [...employments.filter((other) => other.hiredOn < hiredOn), employment],
      allowances: Exact.of(eachCutoff * PERIODS_PER_YEAR[frequency], 12).round(),
    });
  }
  return facts;
}
