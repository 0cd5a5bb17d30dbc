import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { reportApi } from '@/shared/api/reports';
import { REPORT_GROUPS, REPORTS } from '@/shared/report-catalogue';
import { Choices } from './choices';
import { FilePreview } from './file-preview';
import { lookOf } from './looks';
import { ReportsScreen } from './reports';
import { type ReportParams, useChoice } from './use-choice';

function OneReport(params: ReportParams) {
  const { navigate } = useNavigation();
  const { report } = params;
  const { title, purpose, group, covers } = REPORTS[report];
  const choosing = useChoice(params);
  const { choice, periods, loaded } = choosing;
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
              <Button label="Run payroll" onPress={() => navigate('Payroll')} />
            </EmptyState>
          )}
        </QueryView>
      ) : (
        <>
          <Choices {...choosing} report={report} payout={query.data?.payout} />
          {choice ? (
            <QueryView query={query}>{(preview) => <FilePreview choice={choice} preview={preview} />}</QueryView>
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

export const ReportScreen = ({ route: { params } }: StaticScreenProps<ReportParams>) =>
  Object.hasOwn(REPORTS, params.report) ? <OneReport key={params.report} {...params} /> : <ReportsScreen />;
