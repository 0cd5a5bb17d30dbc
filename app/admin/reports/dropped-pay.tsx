import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useAction } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { call } from '@/lib/api';
import { type Preview, reportApi } from '@/shared/api/reports';
import { formatPeso } from '@/shared/money';

export function DroppedPay({ dropped }: Pick<NonNullable<Preview['payout']>, 'dropped'>) {
  const [, setParams] = useScreenParams();
  const markUnpaid = useAction((id: string) => call(reportApi.markUnpaid, { id }), {
    confirm: {
      title: 'Mark this as unpaid?',
      message: 'It can then go into a new file. If the earlier copy was paid, they would be paid twice.',
      action: 'Mark as unpaid',
      destructive: true,
    },
    done: 'Marked as unpaid',
    // The batch on show may have lost its last payslip.
    onDone: () => setParams({ batch: undefined }),
  });
  return (
    <Card
      title="No longer in this file"
      subtitle="They were in an earlier copy, and are now on hold or paid another way. They count as paid unless you say otherwise."
    >
      {dropped.map(({ payslipId, name, amount }) => (
        <ListRow
          key={payslipId}
          title={name}
          detail={formatPeso(amount)}
          trailing={
            <Button
              kind="secondary"
              size="small"
              label="Was not paid"
              disabled={markUnpaid.busy}
              onPress={() => markUnpaid.run(payslipId)}
            />
          }
        />
      ))}
    </Card>
  );
}
