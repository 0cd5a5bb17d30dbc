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
import { t, translatable } from '@/shared/translate';
import { titleOf } from './look';

const WORDS = translatable({
  approve: {
    one: {
      question: 'Approve this request?',
      submit: 'Approve request',
      done: 'Request approved',
    },
    several: {
      question: 'Approve these {{count}} requests?',
      submit: 'Approve {{count}} requests',
      done: '{{count}} requests approved',
    },
    partlyDone: '{{decided}} of {{count}} approved.',
  },
  reject: {
    one: {
      question: 'Reject this request?',
      submit: 'Reject request',
      done: 'Request rejected',
    },
    several: {
      question: 'Reject these {{count}} requests?',
      submit: 'Reject {{count}} requests',
      done: '{{count}} requests rejected',
    },
    partlyDone: '{{decided}} of {{count}} rejected.',
  },
  cancel: {
    one: {
      question: 'Cancel this request?',
      submit: 'Cancel request',
      done: 'Request cancelled',
    },
    several: {
      question: 'Cancel these {{count}} requests?',
      submit: 'Cancel {{count}} requests',
      done: '{{count}} requests cancelled',
    },
    partlyDone: '{{decided}} of {{count}} cancelled.',
  },
});

const BUTTON_LABELS = translatable({
  shown: { reject: 'Reject', approve: 'Approve' },
  selected: { reject: 'Reject selected', approve: 'Approve selected' },
});

interface Question {
  action: Decision['action'];
  requests: RequestRow[];
}

function DecisionDialog({ api, action, requests, onClose }: Question & { api: ApprovalApi; onClose: () => void }) {
  const count = requests.length;
  const only = count === 1 ? requests[0] : undefined;
  const words = WORDS[action][only ? 'one' : 'several'];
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
      if (refusal)
        showError(new Error(`${t(WORDS[action].partlyDone, { decided, count })} ${whose}: ${refusal.message}`));
      else showDone(t(words.done, { count: decided }));
      onClose();
    },
    { action },
  );
  const money = sumOf(requests, ({ cash }) => cash?.amount ?? 0);
  return (
    <FormDialog
      title={t(words.question, { count })}
      submitLabel={t(words.submit, { count })}
      submitKind={action === 'approve' ? 'primary' : 'danger'}
      form={form}
      onClose={onClose}
    >
      <Text>
        {only
          ? `${only.employeeName}: ${titleOf(only)}, ${describeWhen(only)}`
          : [...new Set(requests.map(({ employeeName }) => employeeName))].join(', ')}
      </Text>
      {money > 0 && (
        <Fact strong label={only ? t('Amount') : t('Advances and reimbursements')} value={formatPeso(money)} />
      )}
      <TextField
        multiline
        control={form.control}
        name="remark"
        label={action === 'approve' ? t('Remark (optional)') : t('Remark')}
        hint={only ? t('The employee reads this.') : t('Each of them reads this.')}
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
    buttonsFor: (requests: RequestRow[], which: keyof typeof BUTTON_LABELS = 'shown') => (
      <Row wrap gap={8} style={!isDesktop && { flexGrow: 1 }}>
        <Button
          grow
          kind="danger"
          size="small"
          label={t(BUTTON_LABELS[which].reject)}
          onPress={() => ask({ action: 'reject', requests })}
        />
        <Button
          grow
          size="small"
          label={t(BUTTON_LABELS[which].approve)}
          onPress={() => ask({ action: 'approve', requests })}
        />
      </Row>
    ),
  };
}
