import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import type { ApiForm } from '@/hooks/use-api-form';
import { useDebounced } from '@/hooks/use-debounced';
import { useShownValues } from '@/hooks/use-shown-fields';
import { cashClaimQuery, type CashPreview as Preview, cashRequestApi } from '@/shared/api/cash-requests';
import { EARLIER_CLAIMS } from '@/shared/api/requests';
import { formatDay } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { t } from '@/shared/translate';
import type { CashValues } from './form-values';
import { PreviewFailure } from './preview-card';
import { useRefusal } from './use-refusal';

function Instalments({ payslips }: Preview) {
  return (
    <Card title={t('How it is repaid')}>
      {payslips.map(({ payDate, amount, final }, index) => (
        <Fact
          key={index}
          label={final ? t('Final pay') : t('Payday on {{date}}', { date: formatDay(payDate) })}
          value={formatPeso(amount)}
        />
      ))}
      <Text variant="caption">
        {t(
          'Nothing is deducted until payroll has handed the cash over. If that is after today, these paydays may move later.',
        )}
      </Text>
    </Card>
  );
}

function Repayment({ payslips: [payslip], claimedBefore }: Preview) {
  const when = payslip
    ? t('Once it is approved and released, it can be paid back on {{date}}.', { date: formatDay(payslip.payDate) })
    : t('Once it is approved, payroll hands the money over.');
  return (
    <>
      {claimedBefore && <Banner tone="warning" message={t(EARLIER_CLAIMS[claimedBefore])} />}
      <Banner tone="good" message={`${when} ${t('No tax or contribution comes off it.')}`} />
    </>
  );
}

/** The payslips that the form's request would reach, once it says enough. A refusal goes under its field at once. */
export function CashPreview({ form, forOthers }: { form: ApiForm<CashValues>; forOthers: boolean }) {
  const { reason, approved, noReceipt, isAnotherExpense, ...typed } = useShownValues(form.control);
  // As text, since the form makes a new object each time it draws.
  const claim = JSON.parse(useDebounced(JSON.stringify(typed))) as CashValues;
  const complete = cashClaimQuery.safeParse(claim).success && (!forOthers || !!claim.employeeId);
  const query = useApi(forOthers ? cashRequestApi.previewFor : cashRequestApi.preview, claim, { enabled: complete });
  const preview = complete ? query.data : undefined;
  useRefusal(form, preview?.refusal);
  if (!preview) return complete && query.isError && <PreviewFailure onRetry={() => query.refetch()} />;
  if (preview.refusal) return null;
  return claim.type === 'cash_advance' ? <Instalments {...preview} /> : <Repayment {...preview} />;
}
