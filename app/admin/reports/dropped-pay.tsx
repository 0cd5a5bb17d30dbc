import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FoldingCard } from '@/components/ui/folding-card';
import { ListRow } from '@/components/ui/rows';
import { useAction } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { call } from '@/lib/api';
import type { PayMethod } from '@/shared/api/file-settings';
import { type Preview, reportApi } from '@/shared/api/reports';
import { countOf } from '@/shared/format';
import { formatPeso } from '@/shared/money';

type Payout = NonNullable<Preview['payout']>;
type Props = Pick<Payout, 'dropped' | 'batch'> & { payMethod: PayMethod; paysOut: boolean };

function PayToTakeOut({ dropped, batch, payMethod, paysOut }: Props) {
  const [, setParams] = useScreenParams();
  const markUnpaid = useAction((id: string) => call(reportApi.markUnpaid, { id, payMethod, batch }), {
    confirm: {
      title: `Take this pay out of batch ${batch}?`,
      message:
        'It then counts as unpaid, and can go into a new batch. If an earlier copy was paid, they would be paid twice.',
      action: 'Take it out',
      destructive: true,
    },
    done: `Taken out of batch ${batch}`,
    // This batch stays on show, though the pay may now start a newer one.
    onDone: () => setParams({ batch: String(batch) }),
  });
  return dropped.map(({ payslipId, name, amount }) => (
    <ListRow
      key={payslipId}
      title={name}
      detail={formatPeso(amount)}
      trailing={
        paysOut && (
          <Button
            kind="secondary"
            size="small"
            label="Take out"
            disabled={markUnpaid.busy}
            onPress={() => markUnpaid.run(payslipId)}
          />
        )
      }
    />
  ));
}

export const DroppedPay = (props: Props) => (
  <Card
    title={`${props.paysOut ? 'Take' : 'A payroll officer must take'} them out before you download again`}
    subtitle="Their pay is now on hold, or its bank or amount has changed. If this batch has already paid them, leave them in it."
  >
    <PayToTakeOut {...props} />
  </Card>
);

export const MovedPay = ({ bankNamedSince, batch }: Pick<Payout, 'bankNamedSince' | 'batch'>) => (
  <FoldingCard
    title={`${countOf(bankNamedSince.length, 'person has', 'people have')} since moved to a listed bank`}
    subtitle="They count as paid by this batch. Take out only those whom it did not pay."
  >
    <PayToTakeOut dropped={bankNamedSince} batch={batch} payMethod="other_bank" paysOut />
  </FoldingCard>
);
