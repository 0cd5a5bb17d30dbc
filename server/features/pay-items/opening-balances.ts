import { and, desc, eq, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { openingBalances } from '@/server/db/schema/pay-items';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { type OpeningBalance, openingBalanceApi } from '@/shared/api/opening-balances';

/** Latest year first. */
export async function loadOpeningBalances(db: Db, employeeIds: string[]): Promise<OpeningBalance[]> {
  const rows = await db
    .select({ balance: openingBalances.balance })
    .from(openingBalances)
    .where(inArray(openingBalances.employeeId, employeeIds))
    .orderBy(desc(openingBalances.year));
  return rows.map(({ balance }) => balance);
}

/** Each replaces what its employee has for its year. */
export const saveOpeningBalances = (db: Db, balances: OpeningBalance[]) =>
  insertAll(
    db,
    openingBalances,
    balances.map((balance) => ({ employeeId: balance.employeeId, year: balance.year, balance })),
    { overwrite: [openingBalances.balance] },
  );

async function describeChange(db: Db, { employeeId, year }: Pick<OpeningBalance, 'employeeId' | 'year'>) {
  const employee = await findEmployee(db, employeeId);
  return {
    ...about(employee),
    before: (await loadOpeningBalances(db, [employeeId])).find((each) => each.year === year),
  };
}

export const openingBalanceHandlers = [
  handle(openingBalanceApi.list, ({ db, input }) => loadOpeningBalances(db, [input.employeeId])),

  handle(openingBalanceApi.set, async ({ db, input, audit }) => {
    audit({ ...(await describeChange(db, input)), after: input });
    await saveOpeningBalances(db, [input]);
  }),

  handle(openingBalanceApi.remove, async ({ db, input, audit }) => {
    audit({ ...(await describeChange(db, input)), after: undefined });
    await db
      .delete(openingBalances)
      .where(and(eq(openingBalances.employeeId, input.employeeId), eq(openingBalances.year, input.year)));
  }),
];
