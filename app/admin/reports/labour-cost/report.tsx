import { lookOf } from '@/app/admin/reports/looks';
import { DownloadButton } from '@/components/download-button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Tabs } from '@/components/ui/tabs';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { saveDownload } from '@/lib/download';
import { COST_GROUPINGS, type CostSummary, labourCostApi } from '@/shared/api/labour-costs';
import { reportApi } from '@/shared/api/reports';
import { codesOf } from '@/shared/collections';
import { FILE_FORMATS, REPORT_GROUPS, REPORTS } from '@/shared/report-catalogue';
import { CostCharts, CostMetrics } from './charts';
import type { PeopleScope } from './figures';
import { ScopeChoices, useCostScope } from './scope';
import { ClientCostTable, MonthCostTable, OfficeCostTable, PeopleCostTable } from './tables';

const REPORT = REPORTS.labour_cost;

function Breakdown({ offices, clients, months, scope }: CostSummary & { scope: PeopleScope }) {
  const [params, setParams] = useScreenParams();
  const tables = {
    office: offices.length > 0 && <OfficeCostTable offices={offices} scope={scope} />,
    client: clients.length > 0 && <ClientCostTable clients={clients} scope={scope} />,
    month: <MonthCostTable months={months} scope={scope} />,
    person: <PeopleCostTable scope={scope} />,
  };
  const offered = codesOf(tables).filter((grouping) => tables[grouping]);
  const by = offered.find((grouping) => grouping === params.by) ?? offered[0]!;
  const { of, ...choice } = scope;
  return (
    <>
      <Tabs
        label="Cost by"
        options={offered.map((value) => ({ value, label: `By ${COST_GROUPINGS[value].toLowerCase()}` }))}
        chosen={by}
        onPress={(chosen) => setParams({ by: chosen })}
      />
      <Row wrap gap={8} justify="flex-end">
        {REPORT.formats.map((format) => (
          <DownloadButton
            key={format}
            label={FILE_FORMATS[format]}
            save={() => saveDownload(reportApi.download, { ...choice, report: 'labour_cost', by, format })}
          />
        ))}
      </Row>
      {tables[by]}
    </>
  );
}

export function LabourCostReport() {
  const choosing = useCostScope();
  const { scope, offices, loaded } = choosing;
  const query = useApi(labourCostApi.summary, scope, { enabled: loaded, keepPrevious: true });
  const named = { ...scope, of: offices.find(({ id }) => id === scope.officeId)?.name ?? scope.client };
  const whose = useAccess().holdsForEveryone(REPORT.permission) ? '' : ' of your pay groups';
  return (
    <Screen
      back
      wide
      eyebrow={REPORT_GROUPS[REPORT.group]}
      title={REPORT.title}
      subtitle={`Gross pay and the employer’s shares, from the posted runs${whose}.`}
    >
      <ScopeChoices {...choosing} />
      <QueryView query={query}>
        {(summary) =>
          summary.months.length ? (
            <>
              <CostMetrics {...summary} scope={named} />
              <CostCharts {...summary} scope={named} />
              <Breakdown {...summary} scope={named} />
            </>
          ) : (
            <Card>
              <EmptyState
                {...lookOf('labour_cost')}
                title="No cost in these dates"
                message="A run shows here once it is posted. Choose dates that hold its last day."
              />
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}
