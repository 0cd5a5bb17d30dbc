import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-time-clock';
import { call } from '@/lib/api';
import { type SssBenefit, sssBenefitApi } from '@/shared/api/sss-benefits';
import { formatDay } from '@/shared/format';
import { formatPeso } from '@/shared/money';

export function CancelledBanner({
  benefit: { requestId, cancelled, status, claim, advanced, changeable },
}: {
  benefit: SssBenefit;
}) {
  const paid = formatPeso(advanced + (claim?.paidTopUp ?? 0));
  const takeBack = useAction(() => call(sssBenefitApi.settleCancelled, { requestId, takeBack: true }), {
    confirm: {
      title: `Take back ${paid}?`,
      message: 'It comes off their next payslip. What that can’t cover comes off the ones after.',
      action: 'Take it back',
    },
    done: 'Saved',
  });
  const keep = useAction(() => call(sssBenefitApi.settleCancelled, { requestId, takeBack: false }), { done: 'Saved' });
  if (!cancelled) return null;
  if (status !== 'cancelled') return <Banner tone="neutral" message="This leave was cancelled after it was paid." />;
  return (
    <Banner
      tone="danger"
      title={`${paid} was paid, and then the leave was cancelled`}
      message="If its dates changed, file the new leave and confirm its benefit. Only the difference is then paid or taken back."
    >
      {changeable && (
        <Row wrap gap={8}>
          <Button size="small" kind="secondary" label="Take it back" busy={takeBack.busy} onPress={takeBack.run} />
          <Button size="small" kind="secondary" label="Leave it paid" busy={keep.busy} onPress={keep.run} />
        </Row>
      )}
    </Banner>
  );
}

export function NoticeBanner({ benefit: { notifyBy } }: { benefit: SssBenefit }) {
  const today = useToday();
  if (!notifyBy) return null;
  return notifyBy < today ? (
    <Banner
      tone="danger"
      title={`SSS was to be told by ${formatDay(notifyBy)}`}
      message="If that isn’t done, tell it now. It may refuse to repay some days."
    />
  ) : (
    <Banner
      tone="warning"
      title={`Tell SSS by ${formatDay(notifyBy)}`}
      message="It repays you in full if it hears of the sickness within five days."
    />
  );
}
