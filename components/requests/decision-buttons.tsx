import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { TextField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useApiForm } from '@/hooks/use-api-form';
import { useIsDesktop } from '@/hooks/use-theme';
import { call } from '@/lib/api';
import { showDone, showError } from '@/lib/notices';
import type { ApprovalApi } from '@/shared/api/approvals';
import { type Decision, type RequestRow, verdict } from '@/shared/api/requests';
import { conflict } from '@/shared/contract/api-error';
import { formatPeso, sumOf } from '@/shared/money';
import { describeWhen } from '@/shared/request-wording';
import { titleOf } from './look';

const WORDS = {
  approve: { verb: 'Approve', done: 'approved' },
  reject: { verb: 'Reject', done: 'rejected' },
  cancel: { verb: 'Cancel', done: 'cancelled' },
};

interface Question {
  action: Decision['action'];
  requests: RequestRow[];
}

function DecisionDialog({ api, action, requests, onClose }: Question & { api: ApprovalApi; onClose: () => void }) {
  const { verb, done } = WORDS[action];
  const only = requests.length === 1 ? requests[0] : undefined;
  const form = useApiForm(
    verdict,
    async (values) => {
      const { decided, refused } = await call(api.decide, {
        ...values,
        ids: requests.map(({ id }) => id),
        versions: requests.map(({ version }) => version),
      });
      const [refusal] = refused;
      if (only && refusal) throw conflict('not_decided', refusal.message);
      const whose = requests.find(({ id }) => id === refusal?.id)?.employeeName;
      if (refusal) showError(new Error(`${decided} of ${requests.length} ${done}. ${whose}: ${refusal.message}`));
      else showDone(only ? `Request ${done}` : `${decided} requests ${done}`);
      onClose();
    },
    { action },
  );
  const subject = only ? 'request' : `${requests.length} requests`;
  const money = sumOf(requests, ({ cash }) => cash?.amount ?? 0);
  return (
    <FormDialog
      title={`${verb} ${only ? 'this' : 'these'} ${subject}?`}
      submitLabel={`${verb} ${subject}`}
      submitKind={action === 'approve' ? 'primary' : 'danger'}
      form={form}
      onClose={onClose}
    >
      <Text>
        {only
          ? `${only.employeeName}: ${titleOf(only)}, ${describeWhen(only)}`
          : [...new Set(requests.map(({ employeeName }) => employeeName))].join(', ')}
      </Text>
      {money > 0 && <Fact strong label={only ? 'Amount' : 'Advances and reimbursements'} value={formatPeso(money)} />}
      <TextField
        multiline
        control={form.control}
        name="remark"
        label={action === 'approve' ? 'Remark (optional)' : 'Remark'}
        hint={only ? 'The employee reads this.' : 'Each of them reads this.'}
      />
    </FormDialog>
  );
}

/** The dialog keeps the requests that it opened with, so that one arriving meanwhile is not decided unseen. */
export function useDecisionButtons(api: ApprovalApi) {
  const [question, ask] = useState<Question>();
  const isDesktop = useIsDesktop();
  return {
    ask,
    dialog: question && <DecisionDialog api={api} {...question} onClose={() => ask(undefined)} />,
    buttonsFor: (requests: RequestRow[], suffix = '') => (
      <Row wrap gap={8} style={!isDesktop && { flexGrow: 1 }}>
        <Button
          grow
          kind="danger"
          size="small"
          label={`Reject${suffix}`}
          onPress={() => ask({ action: 'reject', requests })}
        />
        <Button grow size="small" label={`Approve${suffix}`} onPress={() => ask({ action: 'approve', requests })} />
      </Row>
    ),
  };
}
