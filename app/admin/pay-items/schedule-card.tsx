import { useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Amount, ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useDebounced } from '@/hooks/use-debounced';
import { loanApi } from '@/shared/api/deductions';
import { OBSTACLES } from '@/shared/api/pay-states';
import { ApiError } from '@/shared/contract/api-error';
import type { Received, Sent } from '@/shared/contract/route';
import { countOf, formatDate, formatRange } from '@/shared/format';
import { formatPeso, totalOf } from '@/shared/money';

const SHOWN_AT_FIRST = 8;

type Terms = Sent<typeof loanApi.schedule>;
type Schedule = Received<typeof loanApi.schedule>;

function noteOn({ payDate, arrears, final }: Schedule['instalments'][number]) {
  if (final) return 'Final pay takes all that is owed';
  return arrears ? `With ${formatPeso(arrears)} from earlier cutoffs` : `Payday ${formatDate(payDate)}`;
}

function whyEmpty({ status, balance }: Schedule) {
  if (status === 'stopped') return 'No payslip takes it while it is stopped, final pay included.';
  return balance ? 'It comes off their held final pay, in an off-cycle run.' : 'Nothing is left to take.';
}

function Instalments({ schedule, terms: { principal, endDate, deductionId } }: { schedule: Schedule; terms: Terms }) {
  const [all, setAll] = useState(false);
  const { instalments, obstacle, balance } = schedule;
  const last = instalments.at(-1);
  if (obstacle) return <Banner tone="warning" message={OBSTACLES[obstacle]} />;
  return (
    <>
      {!deductionId && !!principal && balance < principal && (
        <Banner
          message={`Tapat starts from a balance of ${formatPeso(balance)}. The rest counts as paid before Tapat.`}
        />
      )}
      {!last && <Text color="muted">{whyEmpty(schedule)}</Text>}
      {last && (
        <Text color="muted">
          {principal || endDate || last.final
            ? `${countOf(instalments.length, 'instalment')}, ${formatPeso(totalOf(instalments))} in all. The last is on the payday of ${formatDate(last.payDate)}.`
            : 'It goes on like this until you stop it.'}
          {!!endDate && last.start > endDate && ' That is after its end date.'}
        </Text>
      )}
      {(all ? instalments : instalments.slice(0, SHOWN_AT_FIRST)).map((instalment, index) => (
        <ListRow
          key={index}
          title={formatRange(instalment)}
          detail={noteOn(instalment)}
          trailing={<Amount color="ink" value={formatPeso(instalment.amount)} />}
        />
      ))}
      {!all && instalments.length > SHOWN_AT_FIRST && (
        <Button size="small" kind="quiet" label={`Show all ${instalments.length}`} onPress={() => setAll(true)} />
      )}
    </>
  );
}

function OnTerms({ terms: typed }: { terms: Terms }) {
  // As text, since the form makes a new object each time it draws.
  const terms = JSON.parse(useDebounced(JSON.stringify(loanApi.schedule.input.parse(typed)))) as Terms;
  const query = useApi(loanApi.schedule, terms, { keepPrevious: true });
  const [refusal] = query.error instanceof ApiError ? Object.values(query.error.fields ?? {}) : [];
  if (refusal) return <Banner tone="warning" message={refusal} />;
  return <QueryView query={query}>{(schedule) => <Instalments schedule={schedule} terms={terms} />}</QueryView>;
}

/** `terms` is undefined while a form is incomplete. */
export function ScheduleCard({ terms }: { terms: Terms | undefined }) {
  return (
    <Card title="Schedule" subtitle="What each payslip takes, if pay covers it">
      {terms ? (
        <OnTerms terms={terms} />
      ) : (
        <Text color="muted">Give the employee, amount and dates, and the instalments show here.</Text>
      )}
    </Card>
  );
}
