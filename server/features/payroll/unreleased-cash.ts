import { and, lte } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { awaitsRelease, cashOfRequest, cashRequests } from '@/server/db/schema/cash-requests';
import type { PayPeriod } from '@/server/db/schema/pay-groups';
import { requests } from '@/server/db/schema/requests';
import { byEmployee } from '@/server/features/employees/terms';
import type { Problem } from '@/shared/api/payroll';

/** Gives a look-up of each person's approved cash requests that a draft leaves out, since nobody has released them. */
export async function checkCashRequests(db: Db, { kind, end }: PayPeriod) {
  const query = db
    .select({ id: requests.id, employeeId: requests.employeeId, type: requests.type, amount: cashRequests.amount })
    .from(cashRequests)
    .innerJoin(requests, cashOfRequest)
    .where(and(awaitsRelease, lte(requests.dateFrom, end)))
    .orderBy(requests.id);
  const unreleased = byEmployee(kind === 'regular' ? await query : []);
  return (who: string) =>
    (unreleased.get(who) ?? []).map(({ id, type, amount }): Problem => ({
      kind: 'unreleased_cash',
      subjectId: id,
      detail: ['cash_request', type, amount],
    }));
}
