import { and, eq, sql } from 'drizzle-orm';
import { index, mysqlTable, primaryKey, unique } from 'drizzle-orm/mysql-core';
import { calendarDate, centavos, code, flag, json, primaryId, words } from '@/server/db/columns';
import { storedTermValue } from '@/server/db/stored/employments';
import type { EmployeeFields, LEAVING_REASONS } from '@/shared/api/employees';
import type { Term } from '@/shared/api/employments';
import type { CalendarDate, DateRange } from '@/shared/calendar';
import type { LeavingCause } from '@/shared/leaving-causes';
import { ofEmployer } from './company';
import { employees, ownedByEmployee } from './employees';

/** One person with one employer. Everyone has at least one, and a person's never overlap. */
export const employments = mysqlTable(
  'employments',
  {
    id: primaryId(),
    employeeId: ownedByEmployee(),
    employerId: ofEmployer(),
    hiredOn: calendarDate().notNull(),
    /** The last day worked. */
    separatedOn: calendarDate(),
    leavingReason: code<keyof typeof LEAVING_REASONS>(),
    /** The person's position and status when their next employment was recorded. */
    lastPosition: words(60),
    lastStatus: code<EmployeeFields['employmentStatus']>(),
    leavingCause: code<LeavingCause>(),
    /** HR's amount, in place of what the law gives for the cause. */
    leavingPay: centavos(),
    exGratia: centavos(),
    /** What a transfer brought over from the employment before. */
    carriesService: flag(),
    carriesLeave: flag(),
    carriesLoans: flag(),
  },
  (table) => [
    unique('employments_by_employee').on(table.employeeId, table.hiredOn),
    index('employments_by_dates').on(table.separatedOn, table.hiredOn, table.employeeId),
  ],
);
export type StoredEmployment = typeof employments.$inferSelect;

/** An entry holds until the next of its own term, through a rehire too. */
export const employeeTerms = mysqlTable(
  'employee_terms',
  {
    employeeId: ownedByEmployee(),
    term: code<Term>().notNull(),
    from: calendarDate().notNull(),
    value: json(storedTermValue),
    reason: words(200),
    /** Its day had not come when it was written, so the copies that lists read have yet to follow it. */
    planned: flag(),
  },
  (table) => [
    primaryKey({ columns: [table.employeeId, table.term, table.from] }),
    index('employee_terms_by_term').on(table.term, table.planned),
  ],
);

// Just after a large import, MySQL would otherwise read everyone's rows for each person.
const BY_EMPLOYEE = sql`force index (employments_by_employee)`;
const BY_KEY = sql`force index (primary)`;

// These name the few who fail them. No subquery names the outer row, so the database runs each once for everyone.

/** Employed on that date or a later one. */
export const notGoneBy = (date: CalendarDate) =>
  sql`${employees.id} not in (select ended.employee_id from ${employments} ended
    where ended.separated_on < ${date} and not exists (select 1 from ${employments} later ${BY_EMPLOYEE}
      where later.employee_id = ended.employee_id and later.hired_on > ended.hired_on))`;

/** Neither deactivated nor gone by that date. */
export const isActiveOn = (date: CalendarDate) => and(eq(employees.archived, false), notGoneBy(date));

/** On at least one day of the range. */
export const employedIn = ({ start, end }: DateRange) =>
  sql`${employees.id} not in (select outside.employee_id from ${employments} outside
    where (outside.separated_on < ${start} or outside.hired_on > ${end}) and not exists (select 1 from ${employments} inside ${BY_EMPLOYEE}
      where inside.employee_id = outside.employee_id and inside.hired_on <= ${end}
        and (inside.separated_on is null or inside.separated_on >= ${start})))`;

/** On at least one day of the range, for values other than the term's default. */
export const hasTermDuring = (term: Term, values: (string | boolean)[], { start, end }: DateRange) =>
  sql`${employees.id} in (select entry.employee_id from ${employeeTerms} entry
    where entry.term = ${term} and entry.value in ${values.map((value) => storedTermValue.write(value))} and entry.from <= ${end}
      and not exists (select 1 from ${employeeTerms} later ${BY_KEY}
        where later.employee_id = entry.employee_id and later.term = entry.term
          and later.from > entry.from and later.from <= ${start}))`;

export const hasTermOn = (term: Term, date: CalendarDate, value: string | boolean = true) =>
  hasTermDuring(term, [value], { start: date, end: date });

const latestLastDay = sql`select latest.separated_on from ${employments} latest
  where latest.employee_id = ${employees.id} order by latest.hired_on desc limit 1`;

/** The last day of an employee's latest employment, if it has one. */
export const lastDayEmployed = sql<CalendarDate | null>`(${latestLastDay})`;

/** Selects the employments that are in a pay group on some day of a range. One that has ended stays in its last group. */
export function inPayGroupDuring(payGroupId: string, { start, end }: DateRange) {
  const { employeeId, hiredOn, separatedOn } = employments;
  return sql`exists (select 1 from ${employeeTerms} joined ${BY_KEY}
    where joined.employee_id = ${employeeId} and joined.term = 'payGroupId'
      and joined.value = ${storedTermValue.write(payGroupId)}
      and joined.from <= ${end} and (${separatedOn} is null or joined.from <= ${separatedOn})
      and not exists (select 1 from ${employeeTerms} moved ${BY_KEY}
        where moved.employee_id = joined.employee_id and moved.term = joined.term and moved.from > joined.from
          and (moved.from <= ${start} or moved.from <= ${hiredOn})
          and (${separatedOn} is null or moved.from <= ${separatedOn})))`;
}
