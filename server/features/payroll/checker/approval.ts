import { eq } from 'drizzle-orm';
import { payslips } from '@/server/db/schema/payslips';
import { findPeriod, type PeriodWithGroup, subjectOfRun } from '@/server/features/pay-groups/periods';
import { lockDraft } from '@/server/features/payroll/draft';
import { refuseFailures, refuseUnlessDue } from '@/server/features/payroll/readiness';
import { type Actor, handle, type RequestContext } from '@/server/http/handler';
import { loadAuthorNames } from '@/server/services/authors';
import type { Context } from '@/server/services/context';
import { isSubmitted, runApprovalApi } from '@/shared/api/maker-checker';
import { NOBODY_TO_PAY } from '@/shared/api/payroll';
import { conflict, forbidden } from '@/shared/contract/api-error';
import { checkSubmittedAccounts, copySubmittedAccounts } from './accounts';
import { fileChangesUnder } from './changes';
import { addRunEvent, computersOfDraft } from './events';
import { quoteRun, tellStaff } from './news';
import { isCheckerRequired } from './setting';
import { loadApprovers, loadPayrollStaff, namesOf, type PayrollStaff } from './staff';
import { readStanding, type Standing } from './standing';

const ALREADY = {
  submitted: 'This draft has already been submitted.',
  approved: 'This draft has already been approved.',
  sent_back: 'This run has already been sent back.',
  not_submitted: 'This run has been withdrawn.',
};

const pathOf = (run: PeriodWithGroup) => `/hr/payroll/${run.id}`;

/** Why someone with the permission still can't be this draft's second person. */
function whyNoChecker(personId: string, { events, state, submission }: Standing) {
  if (computersOfDraft(events).includes(personId)) return 'You computed this draft, so someone else must approve it.';
  if (isSubmitted(state) && submission?.actorId === personId)
    return 'You submitted this draft, so someone else must approve it.';
  return null;
}

const checkersAmong = (approvers: PayrollStaff, standing: Standing) =>
  approvers.filter(({ id }) => !whyNoChecker(id, standing));

async function findCheckers(context: Context & { actor: Actor }, run: PeriodWithGroup, standing: Standing) {
  const others = (await loadApprovers(context, run.payGroupId)).filter(({ id }) => id !== context.actor.employeeId);
  const checkers = checkersAmong(others, standing);
  if (checkers.length) return checkers;
  throw conflict(
    'no_checker',
    others.length
      ? `${namesOf(others).join(' and ')} computed this draft, and so can’t approve it. Compute it again yourself, and then submit it.`
      : `Nobody else can approve the payroll of ${run.group.name}. Have a colleague compute and submit it, or ask an owner to appoint a Payroll approver.`,
  );
}

/** Locks a draft whose submission is still the one that the caller saw, and still stands. */
async function lockSubmission({ db, input, audit }: RequestContext<typeof runApprovalApi.approve>) {
  const run = await lockDraft(db, input.id);
  const standing = await readStanding(db, run);
  const { state, submission, whyVoid } = standing;
  if (submission?.id !== input.submissionId)
    throw conflict('submitted_again', 'This is no longer the submission that you saw. Review it again.');
  if (state === 'void')
    throw conflict(
      'submission_void',
      `This run has changed since it was submitted. ${whyVoid} It must be submitted again.`,
    );
  if (!isSubmitted(state)) throw conflict('already_decided', ALREADY[state]);
  audit({ subject: subjectOfRun(run), after: undefined });
  return { run, standing };
}

async function tellMaker(
  context: Context,
  run: PeriodWithGroup,
  { submission }: Standing,
  news: 'run_approved' | 'run_sent_back',
) {
  const maker = (await loadPayrollStaff(context)).filter(({ id }) => id === submission?.actorId);
  await tellStaff(context, maker, pathOf(run), (name) => [news, quoteRun(run), name]);
}

export const approvalHandlers = [
  handle(runApprovalApi.get, async (context) => {
    const { db, input, actor } = context;
    const run = await findPeriod(db, input.id);
    const [required, standing] = await Promise.all([isCheckerRequired(db), readStanding(db, run)]);
    const approvers = required ? await loadApprovers(context, run.payGroupId) : [];
    const mayApprove = !actor.apiKeyId && approvers.some(({ id }) => id === actor.employeeId);
    const nameOf = await loadAuthorNames(db, standing.steps);
    return {
      ...standing,
      required,
      submissionId: standing.submission?.id ?? null,
      checkers: namesOf(checkersAmong(approvers, standing)),
      whyNotYou: mayApprove ? whyNoChecker(actor.employeeId, standing) : 'Your role doesn’t approve this payroll.',
      history: standing.steps.map((step) => ({ ...step, by: nameOf(step) })),
    };
  }),

  handle(runApprovalApi.submit, async (context) => {
    const { db, input } = context;
    const { remark } = input;
    const run = await lockDraft(db, input.id);
    if (!(await isCheckerRequired(db)))
      throw conflict('no_approval_needed', 'Maker and checker is off, so this run can be posted as it is.');
    await refuseUnlessDue(context, run, input.draftVersion);
    await refuseFailures(db, run.failures ?? []);
    if (run.kind !== 'regular' && !(await db.$count(payslips, eq(payslips.payPeriodId, run.id))))
      throw conflict('nobody_to_pay', NOBODY_TO_PAY);
    const standing = await readStanding(db, run);
    if (isSubmitted(standing.state)) throw conflict('already_submitted', ALREADY[standing.state]);
    const checkers = await findCheckers(context, run, standing);

    await fileChangesUnder(db, run);
    await copySubmittedAccounts(db, run.id);
    const submissionId = await addRunEvent(context, run.id, {
      kind: 'submitted',
      draftVersion: run.draftVersion,
      remark,
    });
    await tellStaff(context, checkers, pathOf(run), (name) => ['run_submitted', quoteRun(run), name]);
    context.audit({ subject: subjectOfRun(run), after: { remark } });
    return { submissionId };
  }),

  handle(runApprovalApi.withdraw, async (context) => {
    const { run } = await lockSubmission(context);
    await addRunEvent(context, run.id, { kind: 'withdrawn' });
  }),

  handle(runApprovalApi.approve, async (context) => {
    const { run, standing } = await lockSubmission(context);
    const why = whyNoChecker(context.actor.employeeId, standing);
    if (why) throw forbidden(why);
    if (standing.state === 'approved') throw conflict('already_decided', ALREADY.approved);
    await checkSubmittedAccounts(context.db, run.id);
    await addRunEvent(context, run.id, { kind: 'approved' });
    await tellMaker(context, run, standing, 'run_approved');
  }),

  handle(runApprovalApi.sendBack, async (context) => {
    const { remark } = context.input;
    const { run, standing } = await lockSubmission(context);
    await addRunEvent(context, run.id, { kind: 'sent_back', remark });
    await tellMaker(context, run, standing, 'run_sent_back');
    context.audit({ subject: subjectOfRun(run), after: { remark } });
  }),
];
