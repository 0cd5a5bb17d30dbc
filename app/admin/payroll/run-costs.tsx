import { Table } from '@/components/records/table';
import { BarChart } from '@/components/ui/bar-chart';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { payrollApi } from '@/shared/api/payroll';
import { formatBriefly, formatPeso } from '@/shared/money';
import { dayAndMonth, type RunPeriod } from './run-period';

function CostParts({ totals }: Pick<RunPeriod, 'totals'>) {
  return (
    <Card title="Where the cost goes">
      <Fact label="Net pay" value={formatPeso(totals.net)} />
      {totals.reimbursed > 0 && <Fact label="Less reimbursements" value={formatPeso(-totals.reimbursed)} />}
      <Fact label="Employees’ contributions" value={formatPeso(totals.contributions)} />
      <Fact label="Tax" value={formatPeso(totals.tax)} />
      <Fact label="Deductions" value={formatPeso(totals.deductionsTotal)} />
      <Fact label="Employer shares" value={formatPeso(totals.employerCost - totals.gross)} />
      <Divider />
      <Fact strong label="Employer cost" value={formatPeso(totals.employerCost)} />
    </Card>
  );
}

/** The run's cost beside those before it. A first run has nothing to compare with. */
export function CostCard({ period }: { period: RunPeriod }) {
  const query = useApi(payrollApi.costs, { id: period.id });
  if (query.data?.earlier.length === 0) return <CostParts totals={period.totals} />;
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
            bars={[...earlier, { ...period.totals, end: period.end }].map(
              ({ end, net, gross, reimbursed = 0, employerCost }) => ({
                label: dayAndMonth(end),
                values: [net - reimbursed, gross + reimbursed - net, employerCost - gross],
              }),
            )}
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
