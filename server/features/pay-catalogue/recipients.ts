import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import type { Db } from '@/server/db/connection';
import { employeeOffices, employees } from '@/server/db/schema/employees';
import { hasTermDuring } from '@/server/db/schema/employments';
import { itemEntries, ownAmounts } from '@/server/db/schema/pay-catalogue';
import { TERM_OF_LIST } from '@/server/rules/pay/items/given';
import type { ItemAudience } from '@/shared/api/pay-items';
import type { CalendarDate, DateRange } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';

// Conditions on `employees` that find whom to list or mark. What each of them gets is for the rules to say.

const oneOf = (column: MySqlColumn, values: string[]) => (values.length ? inArray(column, values) : undefined);

export const hasOwnAmount = (itemId: string) =>
  sql`${employees.id} in (select own.employee_id from ${ownAmounts} own where own.pay_item_id = ${itemId})`;

/** It is above zero, on that date or from a later one. */
export const isPaidOwnAmount = (itemId: string, date: CalendarDate) =>
  sql`${employees.id} in (select own.employee_id from ${ownAmounts} own where own.pay_item_id = ${itemId} and own.amount > 0
    and not exists (select 1 from ${ownAmounts} later where later.employee_id = own.employee_id
      and later.pay_item_id = own.pay_item_id and later.from > own.from and later.from <= ${date}))`;

export const isHomeOffice = eq(employeeOffices.position, 0);

/** By today's copies of the dated terms. `withOwnAmount` adds people who are in none of its groups. */
export function isInAudienceNow(db: Db, audience: ItemAudience, withOwnAmount: SQL) {
  const basedThere = db
    .select({ id: employeeOffices.employeeId })
    .from(employeeOffices)
    .where(and(inArray(employeeOffices.officeId, audience.officeIds), isHomeOffice));
  const isChosen = or(
    oneOf(employees.id, audience.employeeIds),
    oneOf(employees.payGroupId, audience.payGroupIds),
    oneOf(employees.department, audience.departments),
    oneOf(employees.position, audience.positions),
    audience.officeIds.length ? inArray(employees.id, basedThere) : undefined,
    withOwnAmount,
  );
  return and(oneOf(employees.payGroupId, audience.withinPayGroupIds), audience.everyone ? undefined : isChosen);
}

/** All who may get an item on some day of a range, under any of these audiences, or who have entries in it. */
export function mayGetDuring(itemId: string, audiences: ItemAudience[], range: DateRange) {
  const termIn = (term: Parameters<typeof hasTermDuring>[0], values: string[]) =>
    values.length ? hasTermDuring(term, values, range) : undefined;
  const isChosen = (audience: ItemAudience) =>
    or(
      oneOf(employees.id, audience.employeeIds),
      ...codesOf(TERM_OF_LIST).map((list) => termIn(TERM_OF_LIST[list], audience[list])),
      hasOwnAmount(itemId),
    );
  return or(
    ...audiences.map((each) =>
      and(termIn('payGroupId', each.withinPayGroupIds), each.everyone ? sql`true` : isChosen(each)),
    ),
    sql`${employees.id} in (select entry.employee_id from ${itemEntries} entry
      where entry.pay_item_id = ${itemId} and entry.date between ${range.start} and ${range.end})`,
  );
}
