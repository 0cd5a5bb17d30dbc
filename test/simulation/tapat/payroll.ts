import { computeDraft } from '@/dev/company/steps';
import { runApprovalApi } from '@/shared/api/maker-checker';
import { payrollApi } from '@/shared/api/payroll';
import { hasCode } from '@/shared/contract/api-error';
import { payOut } from './bank';
import { readSeals } from './payslips';
import { allRows } from './readings';

const UNPAID_TIME = ['missing_punch', 'stray_punch', 'off_shift', 'double_punch', 'unapproved_overtime'];

/** Around the new year, a special run has to wait for its turn. */
export const canPayOffCycle = (date) => date.slice(5) > '01-12' && date.slice(5) < '12-24';

/** Notes the days for which the review tells HR of time that is not paid. */
async function review({ hr, seen }, id) {
  const counts = await hr(payrollApi.problemCounts, { id });
  for (const { kind } of counts.filter((each) => each.people && UNPAID_TIME.includes(each.kind)))
    for (const { employeeId, problems } of await allRows(hr, payrollApi.problems, { id, kind }))
      for (const { date } of problems) seen.reviewed.add(`${employeeId} ${date}`);
}

/** Gives the draft as HR reads it, approved if the company requires that. */
async function readyDraft({ hr, checker }, id) {
  const draft = await hr(payrollApi.period, { id });
  const { required, state } = await hr(runApprovalApi.get, { id });
  if (required && state !== 'approved') {
    const { submissionId } = await hr(runApprovalApi.submit, { id, draftVersion: draft.draftVersion });
    await checker(runApprovalApi.approve, { id, submissionId });
  }
  return draft;
}

/** Posts a run that has a draft, and pays it out. `at` lets others act at each moment of that. */
export async function postAndPay(tapat, run, at = async () => {}) {
  const { hr } = tapat;
  const { id } = run;
  let draft = await readyDraft(tapat, id);
  const post = () => hr(payrollApi.post, { id, draftVersion: draft.draftVersion });
  await at('drafted');
  const [first] = await Promise.allSettled([post(), at('posting')]);
  if (first.status === 'rejected') {
    if (!['draft_changed', 'draft_replaced', 'not_approved'].some((code) => hasCode(first.reason, code)))
      throw first.reason;
    await computeDraft(hr, id, run.payAhead);
    draft = await readyDraft(tapat, id);
    await post();
  }
  Object.assign(run, { confirmedNet: draft.totals.net, seals: await readSeals(tapat, id), batches: new Map() });
  tapat.seen.runs.push(run);
  await at('posted');
  await payOut(tapat, run, () => at('downloaded'));
  await at('paid');
}

export async function runPeriod(tapat, group, period, at) {
  const { rows } = await tapat.hr(payrollApi.periods, { payGroupId: group.id, kind: 'regular', limit: 1 });
  const run = {
    ...period,
    id: rows[0].id,
    name: `the ${group.name} payroll`,
    payAhead: group.paidAhead.has(period.end),
  };
  await computeDraft(tapat.hr, run.id, run.payAhead);
  await review(tapat, run.id);
  await postAndPay(tapat, run, (moment) => at(moment, run));
}

export const specialRun = ({ today }, id) => ({ id, name: 'the special run', start: today, end: today });

export async function runSpecial(tapat, group, fields) {
  const { hr, today } = tapat;
  const { id } = await hr(payrollApi.addRun, { payGroupId: group.id, payDate: today, ...fields });
  await computeDraft(hr, id);
  if ((await hr(payrollApi.period, { id })).payslips) await postAndPay(tapat, specialRun(tapat, id));
  else await hr(payrollApi.removeRun, { id });
}
