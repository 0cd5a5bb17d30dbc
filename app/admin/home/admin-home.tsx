import { DueFilings } from '@/app/admin/reports/due-filings';
import { IfAllowed } from '@/components/access';
import { Columns } from '@/components/ui/columns';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useAccess, useAccessQuery } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { useEmployers } from '@/hooks/use-employers';
import { formatGrants } from '@/shared/api/access';
import { type Dashboard, dashboardApi } from '@/shared/api/dashboard';
import { employeeApi } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { reportApi } from '@/shared/api/reports';
import { MINUTE_MS } from '@/shared/calendar';
import { countOf, formatDay } from '@/shared/format';
import { Attention, ATTENDS } from './attention';
import { Checklist } from './checklist';
import { CutoffCard } from './cutoff-card';
import { UnderMinimumWage, WageTierQuestions } from './minimum-wage';
import { OperationsAlert } from './operations-alert';
import { PostedRuns } from './posted-runs';
import { PresenceNow, SevenDays } from './presence';
import { QuickActions } from './quick-actions';
import { RunApprovals } from './run-approvals';
import { WaitingPay } from './waiting-pay';

/** An owner is shown the company, and anyone else what they hold in it. */
function useSubtitle(companyName: string | null | undefined) {
  const grants = useAccessQuery().data?.grants ?? [];
  const sisters = useEmployers().options.length - 1;
  if (!useAccess().holds('access')) return formatGrants(grants);
  const andSisters = sisters > 0 ? ` and ${countOf(sisters, 'sister company', 'sister companies')}` : '';
  return companyName ? `${companyName}${andSisters}` : undefined;
}

function DaysWork({ today, needs, waiting, sssBenefits, cutoffs }: Dashboard) {
  const { holds, mayCall } = useAccess();
  const seesTime = mayCall(dashboardApi.presence);
  const filings = mayCall(reportApi.due) && <DueFilings />;
  const attends = holds(ATTENDS);
  return (
    <>
      {seesTime && <PresenceNow />}
      <Columns
        firstShare={1.5}
        first={
          <>
            <IfAllowed to={officeApi.update}>
              <WageTierQuestions />
            </IfAllowed>
            <UnderMinimumWage />
            <RunApprovals />
            <WaitingPay />
            {cutoffs.map((cutoff) => (
              <CutoffCard key={cutoff.id} cutoff={cutoff} today={today} />
            ))}
            {holds('books') && !holds('payroll') && <PostedRuns />}
            <QuickActions />
          </>
        }
        second={attends ? <Attention needs={needs} waiting={waiting} sssBenefits={sssBenefits} /> : filings}
        secondLeads={attends}
      />
      {attends && filings ? (
        <Columns firstShare={1.5} first={seesTime && <SevenDays />} second={filings} secondLeads />
      ) : (
        seesTime && <SevenDays />
      )}
    </>
  );
}

export function AdminHomeScreen() {
  const query = useApi(dashboardApi.get, {}, { refetchInterval: MINUTE_MS });
  const { data } = query;
  const subtitle = useSubtitle(data?.companyName);
  const hires = useAccess().mayCall(employeeApi.create);
  return (
    <Screen wide eyebrow={data ? formatDay(data.today) : 'Overview'} title="Admin Home" subtitle={subtitle}>
      <OperationsAlert />
      <QueryView query={query}>
        {(dashboard) => (
          <>
            <Checklist setUp={dashboard.setUp} />
            {(dashboard.setUp.people || !hires) && <DaysWork {...dashboard} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
