import { and, isNull, not, type SQL } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { hasTermOn } from '@/server/db/schema/employments';
import type { Term } from '@/shared/api/employments';
import type { CalendarDate } from '@/shared/calendar';
import type { Agency } from '@/shared/government-numbers';

/** For each agency, who lacks a number that it needs. A fund needs none from someone who is exempt. */
export function lacksNumberOn(date: CalendarDate): Record<Agency, SQL> {
  const unlessExempt = (agency: Agency, term: Term) =>
    and(isNull(employees[agency]), not(hasTermOn(term, date, 'exempt')))!;
  return {
    sss: unlessExempt('sss', 'sssCoverage'),
    philhealth: unlessExempt('philhealth', 'philhealthCoverage'),
    hdmf: unlessExempt('hdmf', 'pagibigCoverage'),
    tin: isNull(employees.tin),
  };
}
