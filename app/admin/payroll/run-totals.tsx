import type { ComponentProps } from 'react';
import { Card, MetricCard } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useIsDesktop } from '@/hooks/use-theme';
import { payrollApi } from '@/shared/api/payroll';
import { countOf } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import type { RunPeriod } from './run-period';

export function RunTotals({ period: { id, totals, payslips } }: { period: RunPeriod }) {
  const last = useApi(payrollApi.costs, { id }).data?.earlier.at(-1);
  const isDesktop = useIsDesktop();
  function changeIn(figure: 'gross' | 'net' | 'employerCost') {
    if (!last?.[figure]) return undefined;
    const percent = (totals[figure] / last[figure] - 1) * 100;
    return percent
      ? `${percent > 0 ? 'Up' : 'Down'} ${Math.abs(percent).toFixed(1)}% on the last run`
      : 'Same as the last run';
  }
  const metrics: ComponentProps<typeof MetricCard>[] = [
    {
      icon: 'wallet',
      label: `Net pay, ${countOf(payslips, 'person', 'people')}`,
      value: formatPeso(totals.net),
      detail: totals.reimbursed
        ? `With ${formatPeso(totals.reimbursed)} of reimbursements`
        : (changeIn('net') ?? (totals.net < 0 ? 'Comes off held final pay' : 'What they take home')),
    },
    {
      icon: 'receipt',
      color: 'gold',
      label: 'Withheld',
      value: formatPeso(totals.gross + totals.reimbursed - totals.net),
      detail:
        totals.tax < 0 ? `After a tax refund of ${formatPeso(-totals.tax)}` : `${formatPeso(totals.tax)} of it is tax`,
    },
    {
      icon: 'cash',
      color: 'blue',
      label: 'Gross pay',
      value: formatPeso(totals.gross),
      detail: changeIn('gross') ?? 'All that they earned',
    },
    {
      icon: 'business',
      color: 'violet',
      label: 'Employer cost',
      value: formatPeso(totals.employerCost),
      detail: changeIn('employerCost') ?? 'With the employer’s shares',
    },
  ];
  if (isDesktop)
    return (
      <Grid columnWidth={220}>
        {metrics.map((metric) => (
          <MetricCard key={metric.label} {...metric} />
        ))}
      </Grid>
    );
  return (
    <Card>
      {metrics.map(({ label, detail, value }) => (
        <ListRow
          key={label}
          title={label}
          detail={detail}
          trailing={
            <Text variant="strong" figures>
              {value}
            </Text>
          }
        />
      ))}
    </Card>
  );
}
