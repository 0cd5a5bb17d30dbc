import { and, isNotNull, ne, or } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import { idBatches } from '@/server/db/id-batches';
import { employeeName, employees } from '@/server/db/schema/employees';
import { notGoneBy } from '@/server/db/schema/employments';
import type { PayPeriod } from '@/server/db/schema/pay-groups';
import { findPeriod } from '@/server/features/pay-groups/periods';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { reachedAmong } from '@/server/services/reach';
import { SEES_PAY } from '@/shared/access';
import { type PayAccount, payChangeApi } from '@/shared/api/pay-changes';
import { comparableAccount } from '@/shared/banks';
import { byId, groupBy, idsOf } from '@/shared/collections';
import { accountColumns, isPaidIn } from './accounts';

const OUT_OF_REACH = 'Someone outside your pay groups';

/** One account can be entered under its bank or under “Another bank”. */
const numberOf = ({ bankAccount }: PayAccount) => comparableAccount(bankAccount!);

/** The holders of each number that someone in the run shares. It reads today's accounts, which a draft may not have seen. */
export async function loadSharedAccounts(context: Context, run: PayPeriod) {
  const { db } = context;
  const isPaidToBank = and(ne(employees.payMethod, 'cash'), isNotNull(employees.bankAccount));
  const everyone = [];
  for (const batch of await idBatches(db, employees, and(isPaidToBank, or(notGoneBy(run.start), isPaidIn(db, run.id)))))
    everyone.push(...(await db.select(accountColumns).from(employees).where(batch)));
  const shared = [...groupBy(everyone, numberOf).values()].filter((holders) => holders.length > 1);

  const ids = idsOf(shared.flat());
  const [people, isReached] = await Promise.all([
    db
      .select({ id: employees.id, name: employeeName, isInRun: isPaidIn(db, run.id).mapWith(Number) })
      .from(employees)
      .where(isAmong(employees.id, ids))
      .then(byId),
    reachedAmong(context, ids, SEES_PAY),
  ]);
  const isInRun = ({ id }: { id: string }) => Boolean(people.get(id)?.isInRun);
  return shared
    .filter((holders) => holders.some(isInRun))
    .map((holders) =>
      holders
        .toSorted((a, b) => Number(isInRun(b)) - Number(isInRun(a)))
        .map((holder) => ({
          ...holder,
          name: isInRun(holder) || isReached(holder.id) ? (people.get(holder.id)?.name ?? '') : OUT_OF_REACH,
        })),
    );
}

export const sharedAccountHandler = handle(payChangeApi.sharedAccounts, async (context) => {
  const { id, offset, limit } = context.input;
  const shared = await loadSharedAccounts(context, await findPeriod(context.db, id));
  const rows = shared
    .slice(offset, offset + limit)
    .map((holders) => ({ account: holders[0]!, holders: holders.map(({ name }) => name) }));
  return { rows, total: shared.length };
});
