import { double, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { calendarDate, centavos, json, recordColumns, uuid, words } from '@/server/db/columns';
import { storedPayItemTerms } from '@/server/db/stored/pay-items';
import { ownedByEmployee } from './employees';

/** Pay that is defined once and given to many. Its first terms are dated from the beginning of time. */
export const payItems = mysqlTable('pay_items', {
  ...recordColumns(),
  name: words(60).notNull(),
  startDate: calendarDate().notNull(),
  accountCode: words(40),
  terms: json(storedPayItemTerms).notNull(),
});
export type StoredPayItem = typeof payItems.$inferSelect;

const ownedByItem = () =>
  uuid()
    .notNull()
    .references(() => payItems.id, { onDelete: 'cascade' });

export const ownAmounts = mysqlTable(
  'own_amounts',
  {
    employeeId: ownedByEmployee(),
    payItemId: ownedByItem(),
    from: calendarDate().notNull(),
    /** Zero is none of the item, and null is back to what the item says. */
    amount: centavos(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.payItemId, table.from] })],
);

/** What HR typed or imported. A row has a quantity or an amount, as its item's basis asks. */
export const itemEntries = mysqlTable(
  'item_entries',
  {
    employeeId: ownedByEmployee(),
    date: calendarDate().notNull(),
    payItemId: ownedByItem(),
    quantity: double(),
    amount: centavos(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.date, table.payItemId] })],
);
