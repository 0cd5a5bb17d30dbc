import { hash } from 'node:crypto';
import { eq, max } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { type PayPeriod, payPeriods } from '@/server/db/schema/pay-groups';
import { payouts } from '@/server/db/schema/reports';
import { nameOf } from '@/server/features/employees/lookup';
import { batchAfter } from '@/server/rules/reports/bank-layouts';
import { reachOf } from '@/server/services/reach';
import { hasPayGroup } from '@/shared/access';
import type { Employer } from '@/shared/api/employers';
import type { PayMethod } from '@/shared/api/file-settings';
import { BATCH_WAITS_FOR_PAYROLL } from '@/shared/api/payouts';
import { groupBy, idsOf } from '@/shared/collections';
import { conflict, notFound } from '@/shared/contract/api-error';
import { formatInstant } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { leftOutWarnings, loadPayables, type Payable } from './payables';
import { isRunOf } from './posted-pay';
import { distinctPeople, type ReportRequest, warningAbout } from './report';

const madeMeanwhile = () =>
  conflict('made_meanwhile', 'This batch has already been made. Check who downloaded it before you pay it.');

const changedMeanwhile = () =>
  conflict('changed_meanwhile', 'This batch changed after you opened it. Check it, and download it again.');

const notMade = (run: PayPeriod, payMethod: PayMethod) =>
  conflict(
    'batch_not_made',
    `This pay is in no batch yet, and a download doesn’t make one. Send POST /admin/pay-periods/${run.id}/batches with {"payMethod":"${payMethod}"}. Then repeat this call with the “batch” that it answers, and no “digest”.`,
  );

const cannotBeCopied = (dropped: Payable[]) =>
  conflict(
    'batch_stopped',
    `${warningAbout(dropped, 'This batch has pay that is now on hold, paid another way or of another amount')}. If it did not pay them, mark that pay as unpaid, and download it again.`,
    dropped.map(({ payslipId }) => ({ payslipId })),
  );

const notChecked = (unchecked: Payable[]) =>
  conflict(
    'not_checked',
    `${warningAbout(unchecked, 'A checker must first confirm the changed bank account of')}.`,
    unchecked.map(({ payslipId }) => ({ payslipId })),
  );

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

const canBePaid = ({ held, paidOutside, unchecked, amount }: Payable) =>
  !held && !paidOutside && !unchecked && amount > 0;

/** Before release 1.2.0, every other bank and wallet was “Another bank”. */
const ALWAYS_LISTED: PayMethod[] = ['cash', 'bpi', 'bdo', 'metrobank', 'security_bank', 'unionbank', 'other_bank'];

/** Giving someone's bank its name moves no pay, so the batches that paid them can still be copied. */
const hasBankNamedSince = (payMethod: PayMethod, { employee }: Payable) =>
  payMethod === 'other_bank' && !ALWAYS_LISTED.includes(employee.payMethod);

/** A run's batches for one bank, oldest first, emptied ones too. Pay that is in none is last, under the next number. */
function batchesAmong(all: Payable[], payMethod: PayMethod, next: number) {
  const everMade = all.flatMap(({ history }) => history).filter((payout) => payout.payMethod === payMethod);
  const made = [...groupBy(everMade, ({ batch }) => batch)]
    .map(([batch, [first]]) => ({
      batch,
      madeAt: first!.madeAt,
      members: all.filter(({ payout }) => payout?.payMethod === payMethod && payout.batch === batch),
    }))
    .sort((a, b) => a.batch - b.batch);
  const unmade = {
    batch: next,
    madeAt: null,
    members: all.filter((payable) => !payable.payout && payable.employee.payMethod === payMethod && canBePaid(payable)),
  };
  return { unmade, batches: unmade.members.length ? [...made, unmade] : made };
}

const digestOf = (members: Payable[], made: boolean) =>
  hash('sha1', [made, ...members.map(({ payslipId, amount }) => `${payslipId} ${amount}`).sort()].join());

/**
 * A batch keeps the payslips that it was made with, unless HR says that it did not pay one. So pay that is released later
 * makes a batch of its own, and nobody is paid twice.
 */
export async function loadBatch(request: ReportRequest, run: PayPeriod, payMethod: PayMethod) {
  const { db, clock, choice } = request;
  const [all, next] = await Promise.all([
    loadPayables(request, run, payMethod),
    nextBatch(db, request.employer, payMethod),
  ]);
  const { batches, unmade } = batchesAmong(all, payMethod, next);
  const chosen = choice.batch ? batches.find((each) => each.batch === choice.batch) : (batches.at(-1) ?? unmade);
  if (!chosen) throw choice.digest ? changedMeanwhile() : notFound('batch');
  const { batch, madeAt, members } = chosen;
  const digest = digestOf(members, Boolean(madeAt));
  if (choice.digest && choice.digest !== digest)
    throw choice.digest === digestOf(members, false) ? madeMeanwhile() : changedMeanwhile();

  const amountInBatch = ({ payout, amount }: Payable) => payout?.amount ?? amount;
  const stands = (payable: Payable) =>
    (payable.employee.payMethod === payMethod || hasBankNamedSince(payMethod, payable)) &&
    canBePaid(payable) &&
    payable.amount === amountInBatch(payable);
  const describe = (payable: Payable) => ({
    payslipId: payable.payslipId,
    name: nameOf(payable.employee),
    amount: amountInBatch(payable),
  });
  // Pay that only waits for a checker need not be taken out.
  const dropped = members.filter((payable) => !stands({ ...payable, unchecked: false }));
  const unchecked = members.filter((payable) => payable.unchecked);
  const takenOut = all.filter(({ history }) =>
    history.some((payout) => payout.takenOutAt && payout.payMethod === payMethod && payout.batch === batch),
  );

  return {
    payout: {
      batch,
      digest,
      batches: batches.map((each) => ({
        batch: each.batch,
        madeAt: each.madeAt,
        people: distinctPeople(each.members).length,
      })),
      dropped: dropped.map(describe),
      bankNamedSince: members.filter((each) => stands(each) && hasBankNamedSince(payMethod, each)).map(describe),
    },
    people: distinctPeople(members).length,
    total: sumOf(members, amountInBatch),
    payables: members.filter(stands),
    warnings: [
      madeAt !== null && `This batch was made on ${formatInstant(madeAt)}. Pay it only once.`,
      warningAbout(takenOut, 'Pay only a new copy. Older ones have people who were taken out since'),
      warningAbout(
        members.filter(({ history }) => history.some(({ takenOutAt }) => takenOutAt)),
        'Taken out of an earlier batch, so check that it did not pay them',
      ),
      ...leftOutWarnings(all, payMethod),
    ],
    refuseUnlessAsMade() {
      if (!madeAt && !hasPayGroup(reachOf(request, 'payroll'), run.payGroupId))
        throw conflict('batch_not_made', BATCH_WAITS_FOR_PAYROLL);
      if (!madeAt) throw notMade(run, payMethod);
      if (dropped.length) throw cannotBeCopied(dropped);
      if (unchecked.length) throw notChecked(unchecked);
    },
    async make() {
      if (madeAt) throw madeMeanwhile();
      const made = { payPeriodId: run.id, payMethod, batch, madeAt: clock.now(), format: request.format };
      const rows = members.map(({ payslipId, amount, history }) => ({
        ...made,
        payslipId,
        amount,
        attempt: history.length + 1,
      }));
      await insertAll(db, payouts, rows);
      return batch;
    },
  };
}
