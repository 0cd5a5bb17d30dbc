import { useState } from 'react';
import { View } from 'react-native';
import { IfAllowed } from '@/components/access';
import { Pager } from '@/components/records/pager';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { type RowOf, useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { payoutCheckApi } from '@/shared/api/maker-checker';
import { countOf, formatInstant } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { wordAccount } from '@/shared/pay-change-wording';

type Check = Omit<RowOf<typeof payoutCheckApi.list>, 'payslipId' | 'digest'>;

const byWhom = (deed: Check['markedUnpaid']) => (deed ? ` by ${deed.by} on ${formatInstant(deed.at)}` : '');

const whyItWaits = ({ account, checkedAccount, accountChanged, markedUnpaid, sharedWith, paid }: Check) =>
  [
    checkedAccount
      ? `Changed from ${wordAccount(checkedAccount)} to ${wordAccount(account)}${byWhom(accountChanged)}.`
      : `Paid through ${wordAccount(account)}.`,
    sharedWith.length > 0 && `The same number is on record for ${sharedWith.join(', ')}.`,
    markedUnpaid && `Marked unpaid${byWhom(markedUnpaid)}. Check that it was not paid before.`,
    paid && 'It counts as paid, so only a new copy of its file waits.',
  ]
    .filter(Boolean)
    .join('\n');

export function PayoutChecks({ id }: { id: string }) {
  const [offset, setOffset] = useState(0);
  const { data } = useApi(payoutCheckApi.list, { id, offset }, { keepPrevious: true });
  const confirm = useAction(
    (seen: { payslipId?: string; digest: string }) => call(payoutCheckApi.confirm, { id, ...seen }),
    {
      confirm: {
        title: 'Confirm this pay?',
        message: 'It can then go into a bank file or cash sheet, as shown.',
        action: 'Confirm',
      },
      done: 'Confirmed',
    },
  );
  const ask = useAction(() => call(payoutCheckApi.ask, { id }), {
    onDone: ({ told }) => showDone(`Sent to ${told.join(', ')}`),
  });
  if (!data?.total) return null;
  const { rows, total, confirmable } = data;
  return (
    <Card
      title="Pay that waits for a checker"
      subtitle="It goes in no file until an approver who did not make the change confirms it."
    >
      <Pager offset={offset} total={total} onMove={setOffset}>
        {rows.map(({ payslipId, digest, ...check }) => (
          <Row key={payslipId} wrap gap={8}>
            <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 260 }}>
              <ListRow
                icon="card"
                color="rose"
                title={`${check.employeeName}, ${formatPeso(check.amount)}`}
                detail={whyItWaits(check)}
              />
            </View>
            {!!digest && (
              <Button
                size="small"
                label="Confirm pay"
                disabled={confirm.busy}
                onPress={() => confirm.run({ payslipId, digest })}
              />
            )}
          </Row>
        ))}
      </Pager>
      <Row wrap gap={8}>
        {confirmable.payslips < total && (
          <IfAllowed to={payoutCheckApi.ask}>
            <Button size="small" kind="secondary" label="Ask a checker" busy={ask.busy} onPress={ask.run} />
          </IfAllowed>
        )}
        {confirmable.payslips > 1 && (
          <Button
            size="small"
            kind="secondary"
            label={`Confirm ${countOf(confirmable.payslips, 'payslip')}`}
            disabled={confirm.busy}
            onPress={() => confirm.run({ digest: confirmable.digest })}
          />
        )}
      </Row>
    </Card>
  );
}
