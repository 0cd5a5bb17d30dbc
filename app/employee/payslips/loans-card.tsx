import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { Fact } from '@/components/ui/rows';
import { useApi } from '@/hooks/use-api';
import { loanApi } from '@/shared/api/deductions';
import { formatPeso } from '@/shared/money';

export function LoansCard() {
  const loans = useApi(loanApi.mine, {}).data?.filter(({ balance }) => balance > 0);
  if (!loans?.length) return null;
  return (
    <Card title="Loans">
      {loans.map(({ id, name, principal, perPeriod, balance }) => (
        <Stack key={id} gap={8}>
          <Fact strong label={name} value={formatPeso(principal!)} />
          <ProgressBar label={`${name} repaid`} done={principal! - balance} total={principal!} />
          <Fact label="Each cutoff" value={formatPeso(perPeriod)} />
          <Fact label="Balance" value={formatPeso(balance)} />
        </Stack>
      ))}
    </Card>
  );
}
