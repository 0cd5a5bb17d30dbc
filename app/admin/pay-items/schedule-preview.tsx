import { useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { type DeductionFields, LONGEST_LOAN_YEARS, termsOf } from '@/shared/api/deductions';
import { employeeApi } from '@/shared/api/employees';
import { payGroupApi } from '@/shared/api/pay-groups';
import { addDays, type CalendarDate, yearOf } from '@/shared/calendar';
import { countOf, formatDate, formatRange } from '@/shared/format';
import { scheduleThrough } from '@/shared/instalments';
import { formatPeso, totalOf } from '@/shared/money';
import { type PayCalendar, periodHolding } from '@/shared/pay-calendar';

const SHOWN_AT_FIRST = 12;
const OPEN_ENDED_DAYS = 92;

function Instalments({
  terms,
  group,
}: {
  terms: DeductionFields;
  group: PayCalendar & { firstPeriodStart: CalendarDate };
}) {
  const [all, setAll] = useState(false);
  const { principal, startDate, endDate, openingBalance } = terms;
  const lastDay = principal
    ? `${yearOf(startDate) + LONGEST_LOAN_YEARS}-12-31`
    : (endDate ?? addDays(startDate, OPEN_ENDED_DAYS));
  const schedule = scheduleThrough(group, terms, periodHolding(group, lastDay).end);
  const before = schedule.filter(({ end }) => end < group.firstPeriodStart);
  const last = schedule.at(-1);
  return (
    <>
      <Text color="muted">
        {(principal || endDate) && last
          ? `${countOf(schedule.length, 'instalment')}, ${formatPeso(totalOf(schedule))} in all. The last is on the payday of ${formatDate(last.payDate)}.`
          : last
            ? 'It goes on like this until you stop it.'
            : 'No cutoff that takes it falls within these dates.'}
      </Text>
      {principal !== null && (before.length > 0 || openingBalance !== null) && (
        <Banner
          message={`Tapat starts from a balance of ${formatPeso(openingBalance ?? principal - totalOf(before))}, and takes instalments until that is repaid. Earlier ones count as paid.`}
        />
      )}
      {(all ? schedule : schedule.slice(0, SHOWN_AT_FIRST)).map((period) => (
        <Fact key={period.start} label={formatRange(period)} value={formatPeso(period.amount)} />
      ))}
      {!all && schedule.length > SHOWN_AT_FIRST && (
        <Button size="small" kind="quiet" label={`Show all ${schedule.length}`} onPress={() => setAll(true)} />
      )}
    </>
  );
}

function InGroup({ terms, payGroupId }: { terms: DeductionFields; payGroupId: string }) {
  const query = useApi(payGroupApi.get, { id: payGroupId });
  return <QueryView query={query}>{(group) => <Instalments terms={terms} group={group} />}</QueryView>;
}

function ForEmployee({ terms }: { terms: DeductionFields }) {
  const query = useApi(employeeApi.get, { id: terms.employeeId });
  return (
    <QueryView query={query}>
      {({ payGroupId }) =>
        payGroupId ? (
          <InGroup terms={terms} payGroupId={payGroupId} />
        ) : (
          <Banner tone="warning" message="Put this employee in a pay group first." />
        )
      }
    </QueryView>
  );
}

/** `fields` is undefined while the form is incomplete. */
export function SchedulePreview({ fields }: { fields: DeductionFields | undefined }) {
  return (
    <Card title="Schedule">
      {fields ? (
        <ForEmployee terms={termsOf(fields)} />
      ) : (
        <Text color="muted">Give the employee, amount and dates, and the instalments show here.</Text>
      )}
    </Card>
  );
}
