import { computeDraft } from '@/dev/company/steps';
import { makerCheckerApi, payoutCheckApi, runApprovalApi } from '@/shared/api/maker-checker';
import { payoutApi } from '@/shared/api/payouts';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';

/** Turns maker and checker on, and leaves a run at each step: computed, submitted, approved, and with pay to confirm. */
export async function addCheckedRuns({ hr, appoint, payGroup, draft, colleague, finalPay }) {
  const { payPeriodId } = finalPay;
  const unpaid = { lastName: 'Santos', payGroupId: null, rate: null };
  const { asStaff: maker } = await appoint({ role: 'payroll_officer' }, unpaid);
  await appoint({ role: 'payroll_approver' }, unpaid);
  await hr(makerCheckerApi.set, { required: true });
  async function computedRun() {
    const fields = { payGroupId: payGroup.id, kind: 'thirteenth_month', employeeIds: [colleague.id] };
    const { id } = await maker(payrollApi.addRun, { ...fields, payDate: '2026-07-20' });
    await computeDraft(maker, id);
    return { id };
  }
  const submit = async (run) => ({ ...run, ...(await maker(runApprovalApi.submit, run)) });

  await computeDraft(maker, draft.id);
  await hr(runApprovalApi.approve, await submit(draft));
  await maker(payslipApi.hold, { id: finalPay.id, held: false });
  await maker(payoutApi.paidOutside, { id: payPeriodId, paidOutside: true });
  await maker(payoutApi.paidOutside, { id: payPeriodId, paidOutside: false });
  await maker(payslipApi.hold, { id: finalPay.id, held: true });
  // The rest is confirmed, so that a batch can still be made.
  for (const { payslipId, digest } of (await hr(payoutCheckApi.list, { id: payPeriodId })).rows)
    if (payslipId !== finalPay.id) await hr(payoutCheckApi.confirm, { id: payPeriodId, payslipId, digest });
  const { confirmable } = await hr(payoutCheckApi.list, { id: payPeriodId });
  return {
    computed: await computedRun(),
    submitted: await submit(await computedRun()),
    toConfirm: { id: payPeriodId, digest: confirmable.digest },
  };
}
