import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { type DueFiling, reportApi } from '@/shared/api/reports';
import { daysBetween } from '@/shared/calendar';
import { withEmployer } from '@/shared/employer-wording';
import { formatDay, formatMonth } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { REPORTS } from '@/shared/report-catalogue';
import { lookOf } from './looks';

const NEAR_DAYS = 5;

function detailOf({ report, month, year, amount, partial }: DueFiling) {
  const covered = month
    ? `for ${formatMonth(month)}`
    : `${report === 'thirteenth_month' ? 'paid' : 'withheld'} in ${year}`;
  return `${formatPeso(amount)} ${covered}${partial ? ' so far' : ''}`;
}

export function DueFilings() {
  const { navigate } = useNavigation();
  const query = useApi(reportApi.due, {});
  if (query.data?.filings.length === 0) return null;
  return (
    <Card title="Remit and file" subtitle="The next deadlines">
      <QueryView query={query}>
        {({ today, filings }) =>
          filings.map((filing) => (
            <ListRow
              key={`${filing.employerId} ${filing.report}`}
              {...lookOf(filing.report)}
              title={`${REPORTS[filing.report].title}${filing.goesTo ? ` to ${filing.goesTo}` : ''}`}
              detail={withEmployer(detailOf(filing), filing.employerName)}
              trailing={
                <Pill
                  label={formatDay(filing.dueOn)}
                  tone={daysBetween(today, filing.dueOn) <= NEAR_DAYS ? 'warning' : 'neutral'}
                />
              }
              onPress={() =>
                navigate('Report', {
                  report: filing.report,
                  employerId: filing.employerName ? filing.employerId : undefined,
                  month: filing.month,
                  year: filing.year?.toString(),
                })
              }
            />
          ))
        }
      </QueryView>
    </Card>
  );
}
