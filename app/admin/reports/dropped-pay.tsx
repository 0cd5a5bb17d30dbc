import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useAction } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { call } from '@/lib/api';
import type { PayMethod } from '@/shared/api/file-settings';
import { type Preview, reportApi } from '@/shared/api/reports';
import { formatPeso } from '@/shared/money';

type Props = Pick<NonNullable<Preview['payout']>, 'dropped' | 'batch'> & { payMethod: PayMethod };

export function DroppedPay({ dropped, batch, payMethod }: Props) {
  const [, setParams] = useScreenParams();
  const markUnpaid = useAction((id: string) => call(reportApi.markUnpaid, { id, payMethod, batch }), {
    confirm: {
      title: 'Mark this as unpaid?',
      message: `It leaves batch ${batch} for good, and can go into a new one. If an earlier copy was paid, they would be paid twice.`,
      action: 'Mark as unpaid',
      destructive: true,
    },
    done: 'Marked as unpaid',
    // This batch stays on show, though the pay may now start a newer one.
    onDone: () => setParams({ batch: String(batch) }),
  });
  return (
    <Card
      title="Did this batch pay them?"
      subtitle="Their pay is now on hold, or its bank or amount has changed. They count as paid unless you say otherwise, and no new copy can be made with them in it."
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
