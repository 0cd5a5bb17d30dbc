import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { serviceCharges } from '@/server/db/schema/service-charges';
import { withEmployeeNames } from '@/server/features/employees/lookup';
import { loadPayrollEmployments } from '@/server/features/employees/payroll-employments';
import { loadGroupStandings } from '@/server/features/pay-groups/standings';
import { handle } from '@/server/http/handler';
import { isSettled } from '@/server/rules/pay/final-pay';
import { paidOf, type Share, sharesOf, type Work } from '@/server/rules/pay/service-charge';
import { reachedAmong, reachOf } from '@/server/services/reach';
import { serviceChargeApi } from '@/shared/api/service-charges';
import { byId, codesOf } from '@/shared/collections';
import { minuteOf } from '@/shared/company-time';
import { sumOf, totalOf } from '@/shared/money';
import { measureWork } from './measure';
import { reachesAll, refuseSharersOutOfReach } from './reach';
import { loadShares } from './stored-shares';

/** Gives the test of whether a share was overpaid to someone who has no payslip left to take it from. */
async function loadOverpaidLeavers(db: Db, shares: Share[]) {
  const ids = shares.filter(({ unpaid }) => unpaid < 0).map(({ employeeId }) => employeeId);
  const ended = byId(ids.flatMap(await loadPayrollEmployments(db, ids)).filter(isSettled));
  return ({ employmentId, unpaid }: Share) => unpaid < 0 && ended.has(employmentId);
}

export const sharingHandler = handle(serviceChargeApi.shares, async (context) => {
  const { db, clock } = context;
  const { serviceChargeId: id = '', ...fields } = context.input;
  const [saved] = await db.select().from(serviceCharges).where(eq(serviceCharges.id, id));
  const pool = { id, archived: false, ...saved, ...fields };
  const work = await measureWork(db, [pool], minuteOf(clock.now()));
  const shares = sharesOf(
    pool,
    work.filter(({ worked }) => worked),
    (await loadShares(db, [pool]))(pool),
  );

  const reach = reachOf(context);
  // Their own people's payslips show a saved pool's sums anyway.
  if (!saved || codesOf(fields).some((field) => fields[field] !== saved[field])) refuseSharersOutOfReach(reach, shares);
  const isReached = await reachedAmong(
    context,
    [...work, ...shares].map(({ employeeId }) => employeeId),
  );
  const isShown = (each: Work) => isReached(each.employeeId) && reachesAll(reach, [each]);
  const others = shares.filter((share) => !isShown(share));
  const groups = await loadGroupStandings(db);
  const leftOverpaid = await loadOverpaidLeavers(db, shares);
  const firstDays = new Map(work.map(({ employmentId, firstDay }) => [employmentId, firstDay]));
  const named = await withEmployeeNames(db, shares.filter(isShown));
  return {
    allWorked: sumOf(shares, ({ worked }) => worked),
    shares: named
      .sort((a, b) => b.amount - a.amount || a.employeeName.localeCompare(b.employeeName))
      .map((share) => ({
        ...share,
        paid: paidOf(share),
        onPayroll: share.payGroupId !== null,
        paidMonthly: groups.get(share.payGroupId ?? '')?.frequency === 'monthly',
        leftOverpaid: leftOverpaid(share),
        firstDay: firstDays.get(share.employmentId),
      })),
    others: { people: others.length, amount: totalOf(others) },
    managers: await withEmployeeNames(
      db,
      work.filter((each) => each.wasManager && isShown(each)),
    ),
  };
});
