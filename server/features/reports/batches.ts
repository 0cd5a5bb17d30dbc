import { hash } from 'node:crypto';
import { and, eq, inArray, max, or } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { brokenUniqueKey } from '@/server/db/errors';
import { employers } from '@/server/db/schema/company';
import { type Employee, employees } from '@/server/db/schema/employees';
import { type PayPeriod, payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { payouts } from '@/server/db/schema/reports';
import { nameOf } from '@/server/features/employees/lookup';
import { idsByName } from '@/server/features/schedules/people';
import { batchAfter } from '@/server/rules/reports/bank-layouts';
import { atomically } from '@/server/services/context';
import type { Employer } from '@/shared/api/employers';
import type { PayMethod } from '@/shared/api/file-settings';
import { groupBy, idsOf } from '@/shared/collections';
import { conflict, notFound } from '@/shared/contract/api-error';
import { formatInstant } from '@/shared/format';
import { type Centavos, formatPeso, totalOf } from '@/shared/money';
import { inRun, isRunOf, postedPay } from './posted-pay';
import { distinctPeople, type ReportRequest, warningAbout } from './report';

export interface Payable {
  payslipId: string;
  employee: Employee;
  amount: Centavos;
  held: boolean;
  payout: typeof payouts.$inferSelect | undefined;
}

const madeMeanwhile = () =>
  conflict('made_meanwhile', 'Someone else has just downloaded this batch. Check with them before you pay it.');

const changedMeanwhile = () =>
  conflict('changed_meanwhile', 'This batch changed after you opened it. Check it, and download it again.');

/** A bank tells one day's files apart by batch, and any run can be credited on any day, so an employer's runs share one series. */
async function nextBatch(db: Db, employer: Employer, payMethod: PayMethod) {
  const ownRuns = new Set(idsOf(await db.select({ id: payPeriods.id }).from(payPeriods).where(isRunOf(db, employer))));
  // By run, so that the index answers without reading every payout.
  const runs = await db
    .select({ id: payouts.payPeriodId, latest: max(payouts.batch).mapWith(Number) })
    .from(payouts)
    .where(eq(payouts.payMethod, payMethod))
    .groupBy(payouts.payPeriodId, payouts.payMethod);
  return batchAfter(Math.max(0, ...runs.filter(({ id }) => ownRuns.has(id)).map(({ latest }) => latest)));
}

async function recordBatch(
  db: Db,
  employer: Employer,
  made: Omit<typeof payouts.$inferInsert, 'payslipId'>,
  payables: Payable[],
) {
  // Downloads of different runs take turns on this one row, so that two can't get the same number.
  await db.select().from(employers).where(eq(employers.id, employer.id)).for('update');
  const isNext = made.batch === (await nextBatch(db, employer, made.payMethod));
  await insertAll(
    db,
    payouts,
    payables.map(({ payslipId }) => ({ ...made, payslipId })),
  ).catch((error: unknown) => {
    throw brokenUniqueKey(error) ? madeMeanwhile() : error;
  });
  if (!isNext) throw changedMeanwhile();
}

/** Those who are paid this way now, and those who were when a file was made. */
async function loadPayables({ db, employer }: ReportRequest, run: PayPeriod, payMethod: PayMethod) {
  const pay = postedPay(db, employer, inRun(run));
  const filed = db
    .select({ id: payslips.employeeId })
    .from(payouts)
    .innerJoin(payslips, eq(payslips.id, payouts.payslipId))
    .where(and(eq(payouts.payPeriodId, run.id), eq(payouts.payMethod, payMethod)));
  const [ids, made] = await Promise.all([
    idsByName(db, and(pay.isPaid, or(eq(employees.payMethod, payMethod), inArray(employees.id, filed)))),
    db.select().from(payouts).where(eq(payouts.payPeriodId, run.id)),
  ]);
  const payoutOf = new Map(made.map((payout) => [payout.payslipId, payout]));
  const payables: Payable[] = [];
  for await (const { employee, payslips: own } of pay.each(ids, []))
    for (const { id, net, setOff, held } of own)
      payables.push({ payslipId: id, employee, amount: net - setOff, held, payout: payoutOf.get(id) });
  return payables;
}

/**
 * A payslip joins a batch when its file is first downloaded, and is in no other. So pay that is released later makes a
 * batch of its own, and nobody is paid twice. A later copy leaves out whoever is by then on hold or paid another way.
 */
export async function loadBatch(request: ReportRequest, run: PayPeriod, payMethod: PayMethod) {
  const [all, next] = await Promise.all([
    loadPayables(request, run, payMethod),
    nextBatch(request.db, request.employer, payMethod),
  ]);
  const belongs = ({ employee, held, amount }: Payable) => employee.payMethod === payMethod && !held && amount > 0;
  const members = groupBy(
    all.filter((payable) => (payable.payout ? payable.payout.payMethod === payMethod : belongs(payable))),
    ({ payout }) => payout?.batch ?? next,
  );
  const batches = [...members]
    .map(([batch, payables]) => ({
      batch,
      people: distinctPeople(payables.filter(belongs)).length,
      madeAt: payables[0]?.payout?.madeAt ?? null,
    }))
    .sort((a, b) => a.batch - b.batch);
  const batch = request.choice.batch ?? batches.at(-1)?.batch ?? next;
  if (request.choice.batch && !members.has(batch)) throw request.choice.digest ? changedMeanwhile() : notFound('batch');
  const madeAt = batches.find((each) => each.batch === batch)?.madeAt;
  const payables = members.get(batch)?.filter(belongs) ?? [];
  const dropped = members.get(batch)?.filter((payable) => !belongs(payable)) ?? [];
  const held = all.filter((payable) => payable.held && !payable.payout);
  const withNetPay = new Set(all.flatMap(({ employee, amount }) => (amount ? employee.id : [])));
  const digestIf = (made: boolean) => hash('sha1', [made, ...payables.map(({ payslipId }) => payslipId).sort()].join());
  const digest = digestIf(Boolean(madeAt));
  const shown = request.choice.digest;
  if (shown && shown !== digest) throw shown === digestIf(false) ? madeMeanwhile() : changedMeanwhile();

  return {
    batch,
    digest,
    batches,
    payables,
    dropped: dropped.map(({ payslipId, employee, amount }) => ({ payslipId, name: nameOf(employee), amount })),
    warnings: [
      Boolean(madeAt) && `This batch was first downloaded on ${formatInstant(madeAt!)}. Pay it only once.`,
      warningAbout(held, `${formatPeso(totalOf(held))} is on hold, and left out until it is released`),
      warningAbout(
        all.filter(({ employee }) => !withNetPay.has(employee.id)),
        'Left out, with no net pay',
      ),
      warningAbout(
        all.filter(({ payout }) => payout && payout.payMethod !== payMethod),
        'Left out, because another bank’s file or the cash sheet already has them',
      ),
    ],
    async record() {
      if (madeAt) return;
      const made = { payPeriodId: run.id, payMethod, batch, madeAt: request.clock.now() };
      await atomically(request, ({ db }) => recordBatch(db, request.employer, made, payables));
    },
  };
}
