import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { type DueFiling, reportApi } from '@/shared/api/reports';
import { type CalendarDate, daysBetween } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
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

function FilingRow({ filing, today }: { filing: DueFiling; today: CalendarDate }) {
  const { navigate } = useNavigation();
  const { report, month, year, dueOn, goesTo } = filing;
  const employerId = filing.employerName ? filing.employerId : undefined;
  return (
    <ListRow
      {...lookOf(report)}
      title={`${REPORTS[report].title}${goesTo ? ` to ${goesTo}` : ''}`}
      detail={detailOf(filing)}
      trailing={<Pill label={formatDay(dueOn)} tone={daysBetween(today, dueOn) <= NEAR_DAYS ? 'warning' : 'neutral'} />}
      onPress={() => navigate('Report', { report, employerId, month, year: year?.toString() })}
    />
  );
}

/** Each employer's stand together, and the one with the nearest deadline is first. */
export function DueFilings() {
  const query = useApi(reportApi.due, {});
  if (query.data?.filings.length === 0) return null;
  return (
    <Card title="Remit and file" subtitle="The next deadlines">
      <QueryView query={query}>
        {({ today, filings }) =>
          [...groupBy(filings, ({ employerName }) => employerName)].map(([employerName, own]) => (
            <Fragment key={own[0]!.employerId}>
              {employerName && <Text variant="eyebrow">{employerName}</Text>}
              {own.map((filing) => (
                <FilingRow key={filing.report} filing={filing} today={today} />
              ))}
            </Fragment>
          ))
        }
      </QueryView>
    </Card>
  );
}
