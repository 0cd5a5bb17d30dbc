import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { Fact } from '@/components/ui/rows';
import { useApi } from '@/hooks/use-api';
import { type Deduction, loanApi } from '@/shared/api/deductions';
import { formatPeso } from '@/shared/money';
import { t } from '@/shared/translate';

function Loan({
  loan: { name, perPeriod, monthlyAmount, arrears, balance, status },
  principal,
}: {
  loan: Deduction;
  principal: number;
}) {
  return (
    <Stack gap={8}>
      <Fact strong label={name} value={formatPeso(principal)} />
      <ProgressBar label={t('{{name}} repaid', { name })} done={principal - balance} total={principal} />
      <Fact
        label={monthlyAmount ? t('Each month') : t('Each cutoff')}
        value={status === 'stopped' ? t('Stopped') : formatPeso(monthlyAmount ?? perPeriod)}
      />
      {arrears > 0 && <Fact label={t('Carried over')} value={formatPeso(arrears)} />}
      <Fact label={t('Balance')} value={formatPeso(balance)} />
    </Stack>
  );
}

export function LoansCard() {
  const loans = useApi(loanApi.mine, {}).data?.filter(({ balance }) => balance > 0);
  if (!loans?.length) return null;
  return (
    <Card title={t('Loans')}>
      {loans.map((loan) => (
        <Loan key={loan.id} loan={loan} principal={loan.principal ?? loan.balance} />
      ))}
    </Card>
  );
}
