import { useState } from 'react';
import { isReadyToPost, type RunPeriod } from '@/app/admin/payroll/run-period';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { APPROVAL_STATES, isSubmitted, RUN_EVENTS, runApprovalApi } from '@/shared/api/maker-checker';
import { formatInstant } from '@/shared/format';
import { type Approval, APPROVAL_TONES } from './approval';
import { describeDraft, SendBackDialog, SubmitDialog } from './approval-dialogs';

interface Props {
  period: RunPeriod;
  approval: Approval;
  /** The run is being computed or posted. */
  busy: boolean;
}

function whatComesNext({ state, checkers, whyNotYou }: Approval) {
  if (state === 'approved') return 'It can now be posted, exactly as it is.';
  if (state === 'not_submitted') return 'A second person approves this draft before it is posted.';
  if (state !== 'submitted') return 'It must be submitted again before it can be approved.';
  if (!whyNotYou) return 'Look through the changes and payslips below, and then decide.';
  return checkers.length
    ? `${checkers.join(' or ')} can approve it.`
    : 'Nobody can approve it now. Its maker can compute it again, or an owner can appoint an approver.';
}

function History({ history }: Pick<Approval, 'history'>) {
  return history.map(({ kind, by, at, remark }, index) => (
    <Stack key={index} gap={2}>
      <Text variant="caption">{`${RUN_EVENTS[kind]} by ${by} · ${formatInstant(at)}`}</Text>
      {!!remark && <Text>{`“${remark}”`}</Text>}
    </Stack>
  ));
}

function Decisions({ period, approval: { state, submissionId, whyNotYou }, busy }: Props) {
  const { id, payGroupId } = period;
  const { holdsForGroup } = useAccess();
  const prepares = holdsForGroup('payroll', payGroupId);
  const approves = holdsForGroup('approve_payroll', payGroupId);
  const [dialog, setDialog] = useState<'submit' | 'sendBack'>();
  const close = () => setDialog(undefined);
  const approve = useAction((seen: string) => call(runApprovalApi.approve, { id, submissionId: seen }), {
    confirm: {
      title: 'Approve this payroll?',
      message: `${describeDraft(period)} can then be posted, and paid into the accounts now on record. The register names you.`,
      action: 'Approve',
    },
    done: 'Approved, and its maker is told',
  });
  const withdraw = useAction((seen: string) => call(runApprovalApi.withdraw, { id, submissionId: seen }), {
    confirm: {
      title: 'Withdraw this payroll?',
      message: 'The draft stays, and needs a new approval.',
      action: 'Withdraw it',
    },
    done: 'Withdrawn',
  });

  const submission = isSubmitted(state) ? submissionId : null;
  const isChecker = !whyNotYou;
  if (!prepares && !(submission && approves)) return null;
  return (
    <>
      {state === 'submitted' && approves && !!whyNotYou && <Banner message={whyNotYou} />}
      <Row wrap gap={8}>
        {!submission && (
          <Button
            icon="paper-plane"
            label="Submit for approval"
            disabled={busy || !isReadyToPost(period)}
            onPress={() => setDialog('submit')}
          />
        )}
        {!!submission && isChecker && state === 'submitted' && (
          <Button
            icon="checkmark"
            label="Approve payroll"
            busy={approve.busy}
            onPress={() => approve.run(submission)}
          />
        )}
        {!!submission && isChecker && (
          <Button kind="secondary" label="Send back" disabled={busy} onPress={() => setDialog('sendBack')} />
        )}
        {!!submission && !isChecker && prepares && (
          <Button
            size="small"
            kind="secondary"
            label="Withdraw"
            busy={withdraw.busy}
            disabled={busy}
            onPress={() => withdraw.run(submission)}
          />
        )}
      </Row>
      {dialog === 'submit' && <SubmitDialog period={period} onClose={close} />}
      {dialog === 'sendBack' && <SendBackDialog id={id} submissionId={submissionId!} onClose={close} />}
    </>
  );
}

export function ApprovalCard({ period, approval, busy }: Props) {
  const { state, history, whyVoid, submissionId } = approval;
  const isDraft = period.status === 'computed';
  if (!isDraft && !submissionId) return null;
  return (
    <Card title="Approval" action={<Pill tone={APPROVAL_TONES[state]} label={APPROVAL_STATES[state]} />}>
      {isDraft && <Text color="muted">{whatComesNext(approval)}</Text>}
      {history.length > 0 && (
        <Stack gap={6}>
          <History history={history} />
        </Stack>
      )}
      {!!whyVoid && <Banner tone="warning" message={whyVoid} />}
      {isDraft && <Decisions period={period} approval={approval} busy={busy} />}
    </Card>
  );
}
