import { OfficeCostTable } from '@/app/admin/reports/labour-cost/tables';
import { Columns } from '@/components/ui/columns';
import { Tabs } from '@/components/ui/tabs';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { payrollApi } from '@/shared/api/payroll';
import { RunChanges } from './checker/run-changes';
import { Register } from './register';
import { CostCard, DepartmentCosts } from './run-costs';
import { RunFiles } from './run-files';
import type { RunPeriod } from './run-period';
import { RunReview } from './run-review';
import { RunTotals } from './run-totals';

const WHY_NOBODY = {
  regular: 'Nobody in this pay group was employed in this period.',
  off_cycle: 'Nobody in this run has an adjustment, service charge or SSS benefit waiting.',
  thirteenth_month: 'Nobody in this run is owed any 13th month.',
};

export function RunResults({ period }: { period: RunPeriod }) {
  const { id, status, held } = period;
  const [params, setParams] = useScreenParams();
  const offices = useApi(payrollApi.costs, { id }).data?.offices ?? [];
  const tabs = [
    { value: 'payslips', label: 'Payslips' },
    { value: 'departments', label: 'By department' },
    ...(offices.length ? [{ value: 'offices', label: 'By office' }] : []),
    ...(held ? [{ value: 'held', label: 'On hold' }] : []),
  ];
  const tab = tabs.find(({ value }) => value === params.tab)?.value ?? 'payslips';
  return (
    <>
      <RunTotals period={period} />
      <RunChanges period={period} />
      <Columns
        firstShare={1.3}
        first={status === 'posted' ? <RunFiles period={period} /> : <RunReview period={period} />}
        second={<CostCard period={period} />}
      />
      <Tabs label="Results" options={tabs} chosen={tab} onPress={(chosen) => setParams({ tab: chosen })} />
      {tab === 'departments' ? (
        <DepartmentCosts id={id} />
      ) : tab === 'offices' ? (
        <OfficeCostTable offices={offices} scope={{ payPeriodId: id, start: period.start, end: period.end }} />
      ) : (
        <Register
          filters={{ payPeriodId: id, held: tab === 'held' || undefined }}
          empty={{ icon: 'people', title: 'Nobody to pay', message: WHY_NOBODY[period.kind] }}
        />
      )}
    </>
  );
}
