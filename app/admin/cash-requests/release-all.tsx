import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Amount, ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { cashReleaseApi, MOST_RELEASED_AT_ONCE } from '@/shared/api/cash-requests';
import type { RequestRow } from '@/shared/api/requests';
import { idsOf } from '@/shared/collections';
import { countOf } from '@/shared/format';
import { formatPeso, sumOf } from '@/shared/money';

const WAITING = { type: 'reimbursement', stage: 'to_release', limit: MOST_RELEASED_AT_ONCE } as const;

function ReleaseAllDialog({ requests, onClose }: { requests: RequestRow[]; onClose: () => void }) {
  const release = useAction(() => call(cashReleaseApi.release, { ids: idsOf(requests) }), {
    done: 'Added to their payslips',
    onDone: onClose,
  });
  const total = formatPeso(sumOf(requests, ({ cash }) => cash!.amount));
  return (
    <Dialog
      title={`Pay back ${total} with the next payslips?`}
      onClose={onClose}
      actions={<Button label="Add to payslips" busy={release.busy} onPress={release.run} />}
    >
      <Text color="muted">One that looks claimed before is left for you to open.</Text>
      {requests.map(({ id, employeeName, reason, attachmentUrl, cash }) => (
        <ListRow
          key={id}
          title={employeeName}
          detail={reason}
          trailing={
            <Amount color="ink" value={formatPeso(cash!.amount)} note={attachmentUrl ? undefined : 'No receipt'} />
          }
        />
      ))}
    </Dialog>
  );
}

/** The dialog keeps the requests that it opened with, so that one arriving meanwhile is not released unseen. */
export function ReleaseAllButton() {
  const waiting = useApi(cashReleaseApi.list, WAITING).data?.rows.filter(({ cash }) => !cash?.claimedBefore) ?? [];
  const [shown, show] = useState<RequestRow[]>();
  return (
    <>
      {waiting.length > 1 && (
        <Button
          size="small"
          label={`Release ${countOf(waiting.length, 'reimbursement')}`}
          onPress={() => show(waiting)}
        />
      )}
      {shown && <ReleaseAllDialog requests={shown} onClose={() => show(undefined)} />}
    </>
  );
}
