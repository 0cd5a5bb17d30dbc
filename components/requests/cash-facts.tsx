import { Banner } from '@/components/ui/banner';
import { Fact } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { EARLIER_CLAIMS, type RequestRow } from '@/shared/api/requests';
import { formatDate } from '@/shared/format';
import { type Centavos, formatPeso } from '@/shared/money';
import { t } from '@/shared/translate';
import { Inset } from './day-changes';

type Cash = NonNullable<RequestRow['cash']>;

export function describeInstalments(amount: Centavos, count: number) {
  const each = Math.floor(amount / count);
  const last = amount - each * (count - 1);
  if (count === 1) return t('One payslip repays all of it.');
  if (last === each) return t('{{count}} payslips repay {{amount}} each.', { count, amount: formatPeso(each) });
  return t('{{count}} payslips repay {{amount}} each, except that the last repays {{last}}.', {
    count,
    amount: formatPeso(each),
    last: formatPeso(last),
  });
}

function describeStage({ stage, instalments, handedOverOn }: Cash) {
  if (handedOverOn) return t('The money was handed over on {{date}}.', { date: formatDate(handedOverOn) });
  if (stage === 'paid') return t('A payslip has paid it back.');
  if (stage === 'next_payslip') return t('The coming payslip pays it back.');
  if (stage !== 'to_release') return undefined;
  return instalments
    ? t('Payroll has yet to hand the cash over. Nothing is deducted until then.')
    : t('Payroll has yet to release the money.');
}

/** The terms of a cash request, what an approver should doubt, and where its money stands. */
export function CashFacts({ cash, hasPhoto }: { cash: Cash; hasPhoto: boolean }) {
  const { amount, instalments, receiptNo, claimedBefore, stage } = cash;
  return (
    <>
      {instalments !== null && (
        <Inset title={t('Repayment')}>
          <Text variant="strong">{describeInstalments(amount, instalments)}</Text>
        </Inset>
      )}
      {receiptNo && <Fact label={t('Receipt number')} value={receiptNo} />}
      {instalments === null && !hasPhoto && <Banner tone="warning" message={t('No receipt is attached.')} />}
      {claimedBefore && <Banner tone="warning" message={t(EARLIER_CLAIMS[claimedBefore])} />}
      {stage && <Banner tone={stage === 'to_release' ? 'info' : 'good'} message={describeStage(cash)} />}
    </>
  );
}
