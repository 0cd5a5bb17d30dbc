import { Table } from '@/components/records/table';
import { BarChart } from '@/components/ui/bar-chart';
import { Card, MetricCard } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { payrollApi } from '@/shared/api/payroll';
import { countOf, formatDate } from '@/shared/format';
import { type Centavos, formatPeso } from '@/shared/money';
import type { RunPeriod } from './run-period';

function formatBriefly(amount: Centavos) {
  const [size, unit] = amount >= 1e8 ? [1e8, 'M'] : amount >= 1e5 ? [1e5, 'k'] : [100, ''];
  return `₱${Number((amount / size).toPrecision(3))}${unit}`;
}

export function RunTotals({ period: { id, totals, payslips } }: { period: RunPeriod }) {
  const last = useApi(payrollApi.costs, { id }).data?.earlier.at(-1);
  const against = (figure: 'gross' | 'net' | 'employerCost') => {
    if (!last?.[figure]) return undefined;
    const percent = (totals[figure] / last[figure] - 1) * 100;
    return percent
      ? `${percent > 0 ? 'Up' : 'Down'} ${Math.abs(percent).toFixed(1)}% on the last run`
      : 'Same as the last run';
  };
  return (
    <Grid columnWidth={220}>
      <MetricCard
        icon="wallet"
        label={`Net pay, ${countOf(payslips, 'person', 'people')}`}
        value={formatPeso(totals.net)}
        detail={against('net')}
      />
      <MetricCard
        icon="cash"
        color="blue"
        label="Gross pay"
        value={formatPeso(totals.gross)}
        detail={against('gross')}
      />
      <MetricCard
        icon="receipt"
        color="gold"
        label="Contributions and tax"
        value={formatPeso(totals.contributions + totals.tax)}
        detail={`${formatPeso(totals.tax)} of it is tax`}
      />
      <MetricCard
        icon="business"
        color="violet"
        label="Employer cost"
        value={formatPeso(totals.employerCost)}
        detail={against('employerCost') ?? 'Gross pay and employer shares'}
      />
    </Grid>
  );
}

export function CostChart({ period }: { period: RunPeriod }) {
  const query = useApi(payrollApi.costs, { id: period.id });
  return (
    <Card title="Cost across periods" subtitle="By each period’s last day">
      <QueryView query={query}>
        {({ earlier }) => (
          <BarChart
            label="Employer cost of recent periods"
            format={formatBriefly}
            series={[
              { label: 'Net pay', color: 'green' },
              { label: 'Withheld', color: 'gold' },
              { label: 'Employer shares', color: 'violet' },
            ]}
            bars={[...earlier, { ...period.totals, end: period.end }].map(({ end, net, gross, employerCost }) => ({
              label: formatDate(end).replace(/ \d{4}$/, ''),
              values: [net, gross - net, employerCost - gross],
            }))}
          />
        )}
      </QueryView>
    </Card>
  );
}

export function DepartmentCosts({ id }: { id: string }) {
  const query = useApi(payrollApi.costs, { id });
  return (
    <QueryView query={query}>
      {({ departments }) => (
        <Table
          label="departments"
          items={departments}
          columns={[
            { title: 'Department', width: 2, cell: (row) => row.department ?? 'No department' },
            { title: 'People', numeric: true, cell: (row) => row.people },
            { title: 'Net', numeric: true, cell: (row) => formatPeso(row.net) },
            { title: 'Gross', numeric: true, cell: (row) => formatPeso(row.gross) },
            { title: 'Employer shares', numeric: true, cell: (row) => formatPeso(row.employerCost - row.gross) },
            { title: 'Employer cost', numeric: true, cell: (row) => formatPeso(row.employerCost) },
          ]}
        />
      )}
    </QueryView>
  );
}
