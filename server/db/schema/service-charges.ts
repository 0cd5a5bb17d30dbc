import { index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { calendarDate, centavos, code, recordColumns, uuid } from '@/server/db/columns';
import { offices } from './offices';

/** What one office collected on some dates. An archived one has been taken back. */
export const serviceCharges = mysqlTable(
  'service_charges',
  {
    ...recordColumns(),
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    start: calendarDate().notNull(),
    end: calendarDate().notNull(),
    amount: centavos().notNull(),
    sharedBy: code<'hours' | 'days'>().notNull(),
  },
  (table) => [index('service_charges_by_end').on(table.end)],
);
export type ServiceCharge = typeof serviceCharges.$inferSelect;

/** As they were when the pool was last saved or a run last posted. */
export const serviceChargeShares = mysqlTable(
  'service_charge_shares',
  {
    poolId: uuid()
      .notNull()
      .references(() => serviceCharges.id, { onDelete: 'cascade' }),
    // No foreign key: its locks would hold up punches for as long as a posting lasts.
    employeeId: uuid().notNull(),
    employmentId: uuid().notNull(),
    /** Theirs on the days that they worked. With none, no payslip pays the share. */
    payGroupId: uuid(),
    /** Minutes or days, as the pool is shared. */
    worked: int().notNull(),
    amount: centavos().notNull(),
    /** The amount less what posted payslips have paid of it. */
    unpaid: centavos().notNull(),
  },
  (table) => [
    primaryKey({ name: 'service_charge_shares_key', columns: [table.poolId, table.employeeId, table.employmentId] }),
    index('service_charge_shares_unpaid').on(table.unpaid),
  ],
);
