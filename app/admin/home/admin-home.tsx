import { DueFilings } from '@/app/admin/reports/due-filings';
import { Columns } from '@/components/ui/columns';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { useEmployers } from '@/hooks/use-employers';
import { dashboardApi } from '@/shared/api/dashboard';
import { MINUTE_MS } from '@/shared/calendar';
import { countOf, formatDay } from '@/shared/format';
import { Attention } from './attention';
import { Checklist } from './checklist';
import { CutoffCard } from './cutoff-card';
import { UnderMinimumWage, WageTierQuestions } from './minimum-wage';
import { OperationsAlert } from './operations-alert';
import { PresenceNow, SevenDays } from './presence';
import { QuickActions } from './quick-actions';
import { WaitingPay } from './waiting-pay';

export function AdminHomeScreen() {
  const query = useApi(dashboardApi.get, {}, { refetchInterval: MINUTE_MS });
  const { data } = query;
  const sisters = useEmployers().options.length - 1;
  const andSisters = sisters > 0 ? ` and ${countOf(sisters, 'sister company', 'sister companies')}` : '';
  return (
    <Screen
      wide
      eyebrow={data ? formatDay(data.today) : 'Overview'}
      title="Admin Home"
      subtitle={data?.companyName ? `${data.companyName}${andSisters}` : undefined}
    >
      <OperationsAlert />
      <QueryView query={query}>
        {({ today, setUp, needs, waiting, sssBenefits, cutoffs }) => (
          <>
            <Checklist setUp={setUp} />
            {setUp.people && (
              <>
                <PresenceNow />
                <Columns
                  firstShare={1.5}
                  first={
                    <>
                      <WageTierQuestions />
                      <UnderMinimumWage />
                      <WaitingPay />
                      {cutoffs.map((cutoff) => (
                        <CutoffCard key={cutoff.id} cutoff={cutoff} today={today} />
                      ))}
                      <QuickActions />
                    </>
                  }
                  second={<Attention needs={needs} waiting={waiting} sssBenefits={sssBenefits} />}
                  secondLeads
                />
                <Columns firstShare={1.5} first={<SevenDays />} second={<DueFilings />} secondLeads />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
