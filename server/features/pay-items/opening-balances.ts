import { and, desc, eq } from 'drizzle-orm';
import { insertAll, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { openingBalances } from '@/server/db/schema/pay-items';
import { loadEmployments } from '@/server/features/employees/history';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { type Employment, employmentOn, isEmployedIn } from '@/server/rules/employment';
import type { Context } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { notePayAdded, notePayRemoved } from '@/server/services/pay-changes/record';
import { reachOf } from '@/server/services/reach';
import { type OpeningBalance, openingBalanceApi } from '@/shared/api/opening-balances';
import { wholeYear } from '@/shared/calendar';
import { forbidden, invalid } from '@/shared/contract/api-error';
import { loadGroupsOfOpenings, OPENING_OUT_OF_REACH, openingsOutside } from './opening-reach';

type EmployersBalance = OpeningBalance & { employerId: string };

/** Latest year first. */
export async function loadOpeningBalances(db: Db, employeeIds: string[]): Promise<EmployersBalance[]> {
  const rows = await db
    .select({ balance: openingBalances.balance, employerId: openingBalances.employerId })
    .from(openingBalances)
    .where(isAmong(openingBalances.employeeId, employeeIds))
    .orderBy(desc(openingBalances.year));
  return rows.map(({ balance, employerId }) => ({ ...balance, employerId }));
}

/** Each replaces what its employee has for its year and employer. */
export async function saveOpeningBalances(db: Db, balances: EmployersBalance[]) {
  notePayAdded(db, 'opening_balance', balances);
  await insertAll(
    db,
    openingBalances,
    balances.map(({ employerId, ...balance }) => ({
      employeeId: balance.employeeId,
      year: balance.year,
      employerId,
      balance,
    })),
    { overwrite: [openingBalances.balance] },
  );
}

/** Whose a person's opening balances are if HR doesn't say. Undefined for someone with several employers in the year. */
export function onlyEmployerIn(year: number, employments: (Employment & { employerId: string })[]) {
  const dates = wholeYear(year);
  const { employerId } = employmentOn(employments, dates.start);
  const hasAnother = employments.some((other) => other.employerId !== employerId && isEmployedIn(dates, other));
  return hasAnother ? undefined : employerId;
}

async function findBalance(
  context: Context,
  key: Pick<OpeningBalance, 'employeeId' | 'year'> & { employerId?: string },
) {
  const { db } = context;
  const { employeeId, year } = key;
  const employee = await findEmployee(db, employeeId);
  const employments = (await loadEmployments(db, [employeeId])).get(employeeId)!;
  const { employerId = onlyEmployerIn(year, employments) } = key;
  if (!employerId) throw invalid({ employerId: `They had more than one employer in ${year}. Choose one.` });
  const which = and(
    eq(openingBalances.employeeId, employeeId),
    eq(openingBalances.year, year),
    eq(openingBalances.employerId, employerId),
  );
  const [stored] = await db.select().from(openingBalances).where(which);
  if (!stored && !employments.some((employment) => employment.employerId === employerId))
    throw invalid({ employerId: 'They have never worked for this employer.' });
  const opening = { employeeId, employerId, year };
  const outside = await openingsOutside(db, reachOf(context), [opening]);
  if (outside.length) throw forbidden(OPENING_OUT_OF_REACH);
  const payGroupId = (await loadGroupsOfOpenings(db, [opening]))(opening);
  return { employerId, which, change: { ...about(employee), payGroupId, before: stored?.balance } };
}

export const openingBalanceHandlers = [
  handle(openingBalanceApi.list, async (context) => {
    const balances = await loadOpeningBalances(context.db, [context.input.employeeId]);
    const outside = await openingsOutside(context.db, reachOf(context), balances);
    return balances.filter((balance) => !outside.includes(balance));
  }),

  handle(openingBalanceApi.set, async (context) => {
    const { db, audit } = context;
    const { employerId: chosen, ...balance } = context.input;
    const { employerId, change } = await findBalance(context, { ...balance, employerId: chosen });
    audit({ ...change, after: balance });
    await saveOpeningBalances(db, [{ ...balance, employerId }]);
    await markPayChanged(db, [balance.employeeId]);
  }),

  handle(openingBalanceApi.remove, async (context) => {
    const { db, input, audit } = context;
    const { which, change } = await findBalance(context, input);
    audit({ ...change, after: undefined });
    await db.delete(openingBalances).where(which);
    if (change.before) notePayRemoved(db, 'opening_balance', [change.before]);
    await markPayChanged(db, [input.employeeId]);
  }),
];
