import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { keyedHash } from '@/server/db/data-key';
import { reopenedPay } from '@/server/db/schema/maker-checker';
import { findPeriod, subjectOfRun } from '@/server/features/pay-groups/periods';
import { auditPeople } from '@/server/http/audit-people';
import { handle } from '@/server/http/handler';
import { type Author, loadAuthorNames } from '@/server/services/authors';
import { hasPayGroup, reachIn } from '@/shared/access';
import { payoutCheckApi } from '@/shared/api/maker-checker';
import { conflict, forbidden } from '@/shared/contract/api-error';
import { checkAccounts } from './accounts';
import { quoteRun, tellStaff } from './news';
import { isCheckerRequired } from './setting';
import { loadSharedAccounts } from './shared-accounts';
import { loadApprovers, namesOf } from './staff';
import { listUncheckedPay, type UncheckedPay } from './unchecked-pay';

const listWaiting = async (db: Db, runId: string) => ((await isCheckerRequired(db)) ? listUncheckedPay(db, runId) : []);

const deedsBehind = ({ accountChanged, markedUnpaid }: UncheckedPay) =>
  [accountChanged, markedUnpaid].filter((deed) => deed !== null);

const isSecondPerson = (personId: string, pay: UncheckedPay) =>
  deedsBehind(pay).every(({ actorId }) => actorId !== personId);

/** Keyed, since an account number could be found from a plain hash by trying them all. */
const digestOf = (waiting: UncheckedPay[]) =>
  keyedHash(JSON.stringify(waiting.map((pay) => [pay.payslipId, pay.account, deedsBehind(pay)])));

export const payoutCheckHandlers = [
  handle(payoutCheckApi.list, async (context) => {
    const { db, input, actor } = context;
    const run = await findPeriod(db, input.id);
    const waiting = await listWaiting(db, run.id);
    const page = waiting.slice(input.offset, input.offset + input.limit);
    const approves = hasPayGroup(reachIn(actor.access, 'approve_payroll'), run.payGroupId);
    const mayConfirm = (pay: UncheckedPay) => approves && isSecondPerson(actor.employeeId, pay);
    const confirmable = waiting.filter(mayConfirm);

    const shared = page.length ? await loadSharedAccounts(context, run) : [];
    const sharersOf = (employeeId: string) =>
      shared.find((holders) => holders.some(({ id }) => id === employeeId))?.filter(({ id }) => id !== employeeId);
    const nameOf = await loadAuthorNames(db, page.flatMap(deedsBehind));
    const present = (deed: (Author & { at: Date }) | null) => deed && { by: nameOf(deed), at: deed.at };
    return {
      rows: page.map((pay) => ({
        ...pay,
        sharedWith: sharersOf(pay.employeeId)?.map(({ name }) => name) ?? [],
        accountChanged: present(pay.accountChanged),
        markedUnpaid: present(pay.markedUnpaid),
        digest: mayConfirm(pay) ? digestOf([pay]) : null,
      })),
      total: waiting.length,
      confirmable: { payslips: confirmable.length, digest: digestOf(confirmable) },
    };
  }),

  handle(payoutCheckApi.confirm, async (context) => {
    const { db, input, actor } = context;
    const run = await findPeriod(db, input.id, { lock: true });
    const asked = (await listWaiting(db, run.id)).filter((pay) => pay.payslipId === (input.payslipId ?? pay.payslipId));
    const chosen = asked.filter((pay) => isSecondPerson(actor.employeeId, pay));
    if (asked.length && !chosen.length) throw forbidden('You made this change, so someone else must confirm it.');
    if (!chosen.length || digestOf(chosen) !== input.digest)
      throw conflict('changed_meanwhile', 'This pay was changed or confirmed after you opened it. Look at it again.');

    await checkAccounts(
      db,
      chosen.flatMap(({ employeeId, account, checkedAccount }) => (checkedAccount ? { ...account, employeeId } : [])),
    );
    const payslipIds = chosen.map(({ payslipId }) => payslipId);
    await db.delete(reopenedPay).where(isAmong(reopenedPay.payslipId, payslipIds));
    await auditPeople(
      context,
      chosen.map(({ employeeId, employeeName, account, amount }) => ({
        employeeId,
        subject: employeeName,
        after: { ...account, amount, payPeriodId: run.id },
      })),
      { action: payoutCheckApi.confirm.summary, summary: { payPeriodId: run.id } },
    );
  }),

  handle(payoutCheckApi.ask, async (context) => {
    const { db, input, actor } = context;
    const run = await findPeriod(db, input.id);
    const waiting = await listWaiting(db, run.id);
    if (!waiting.length) throw conflict('nothing_to_check', 'None of this run’s pay waits for a checker any more.');
    const checkers = (await loadApprovers(context, run.payGroupId)).filter(
      ({ id }) => id !== actor.employeeId && waiting.some((pay) => isSecondPerson(id, pay)),
    );
    if (!checkers.length)
      throw conflict('no_checker', 'Nobody else can confirm this pay. Ask an owner to appoint a Payroll approver.');
    await tellStaff(context, checkers, `/hr/payroll/${run.id}`, (name) => ['payout_to_check', quoteRun(run), name]);
    context.audit({ subject: subjectOfRun(run) });
    return { told: namesOf(checkers) };
  }),
];
