import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { NotInRoleScreen } from '@/components/access';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { reportApi } from '@/shared/api/reports';
import { REPORT_GROUPS, REPORTS } from '@/shared/report-catalogue';
import { Choices } from './choices';
import { FilePreview } from './file-preview';
import { LabourCostReport } from './labour-cost/report';
import { lookOf } from './looks';
import { ReportsScreen } from './reports';
import { type ReportParams, useChoice } from './use-choice';

function OneReport(params: ReportParams) {
  const { navigate } = useNavigation();
  const { report } = params;
  const { title, purpose, group, covers } = REPORTS[report];
  const choosing = useChoice(params);
  const { choice, periods, runs, loaded } = choosing;
  const { holds, holdsForGroup } = useAccess();
  const run = runs.find(({ id }) => id === choice?.payPeriodId);
  const paysOut = run ? holdsForGroup('payroll', run.payGroupId) : holds('payroll');
  const query = useApi(reportApi.preview, choice ?? { report }, {
    enabled: loaded && Boolean(choice),
    refetchOnMount: 'always',
  });
  return (
    <Screen back eyebrow={REPORT_GROUPS[group]} title={title} subtitle={purpose}>
      {covers === 'run' && !choice ? (
        <QueryView query={periods}>
          {() => (
            <EmptyState
              {...lookOf(report)}
              title="No payroll is posted yet"
              message="This file is made from a run’s payslips."
            >
              {holds('payroll') && <Button label="Run payroll" onPress={() => navigate('Payroll')} />}
            </EmptyState>
          )}
        </QueryView>
      ) : (
        <>
          <Choices {...choosing} report={report} payout={query.data?.payout} />
          {choice ? (
            <QueryView query={query}>
              {(preview) => <FilePreview choice={choice} preview={preview} paysOut={paysOut} />}
            </QueryView>
          ) : (
            <EmptyState
              {...lookOf(report)}
              title="Choose an employee"
              message="For someone who is deactivated, start from their page under Employees."
            />
          )}
        </>
      )}
    </Screen>
  );
}

export function ReportScreen({ route: { params } }: StaticScreenProps<ReportParams>) {
  const { holds } = useAccess();
  if (!Object.hasOwn(REPORTS, params.report)) return <ReportsScreen />;
  if (!holds(REPORTS[params.report].permission)) return <NotInRoleScreen />;
  return params.report === 'labour_cost' ? <LabourCostReport /> : <OneReport key={params.report} {...params} />;
}
