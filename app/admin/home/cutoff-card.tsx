import { useNavigation } from '@react-navigation/native';
import { useApprovalsUnderWay } from '@/app/admin/payroll/checker/approval';
import { useLinkTo } from '@/app/admin/shell/gates';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Steps } from '@/components/ui/progress';
import { useApiIfAllowed } from '@/hooks/use-access';
import { attendanceApi } from '@/shared/api/attendance';
import type { Dashboard } from '@/shared/api/dashboard';
import { APPROVAL_STATES, isSubmitted } from '@/shared/api/maker-checker';
import { type CalendarDate, daysBetween } from '@/shared/calendar';
import { withEmployer } from '@/shared/employer-wording';
import { countOf, formatDay, formatRange } from '@/shared/format';

const PAYDAY_IS_NEAR_DAYS = 3;

function PaydayPill({ days }: { days: number }) {
  if (days < 0) return <Pill tone="danger" label={`Payday was ${countOf(-days, 'day')} ago`} />;
  return (
    <Pill
      tone={days <= PAYDAY_IS_NEAR_DAYS ? 'warning' : 'good'}
      label={days ? `Payday in ${countOf(days, 'day')}` : 'Payday is today'}
    />
  );
}

function describeExceptions(days: number | undefined) {
  if (days === undefined) return 'Exceptions first';
  return days ? `${countOf(days, 'day')} with exceptions` : 'No exceptions';
}

export function CutoffCard({ cutoff, today }: { cutoff: Dashboard['cutoffs'][number]; today: CalendarDate }) {
  const { navigate } = useNavigation();
  const linkTo = useLinkTo();
  const { id, payGroupId, pendingRequests, payDate } = cutoff;
  const attendance = { payGroupId, period: cutoff.start };
  const exceptionDays = useApiIfAllowed(attendanceApi.grid, { ...attendance, limit: 1 }).data?.exceptionDays;
  const drafted = cutoff.status !== 'open';
  const openRun = linkTo('PayrollRun', { id });
  // A draft's own review lists the exceptions, for those who can open it.
  const exceptionsWait = exceptionDays !== 0 && !(drafted && openRun);
  const { required, runs } = useApprovalsUnderWay();
  const approval = runs.find((run) => run.id === id)?.state ?? 'not_submitted';
  const preparing = [today <= cutoff.end || exceptionsWait, pendingRequests > 0, !drafted];
  const unfinished = [...preparing.map((open) => open && !isSubmitted(approval)), approval !== 'approved', true];
  const payrollSteps = [
    { title: 'Compute the draft', detail: drafted ? 'Ready to check' : 'As often as you like', onPress: openRun },
    ...(required ? [{ title: 'Check and approve', detail: APPROVAL_STATES[approval], onPress: openRun }] : []),
    { title: required ? 'Post' : 'Check and post', detail: `By ${formatDay(payDate)}`, onPress: openRun },
  ];
  return (
    <Card
      title={`Cutoff ${formatRange(cutoff)}`}
      subtitle={withEmployer(cutoff.payGroupName, cutoff.employerName)}
      action={<PaydayPill days={daysBetween(today, payDate)} />}
    >
      <Steps
        current={unfinished.indexOf(true)}
        steps={[
          {
            title: 'Review attendance',
            detail: describeExceptions(exceptionDays),
            onPress: linkTo('Attendance', attendance),
          },
          {
            title: 'Settle requests',
            detail: pendingRequests ? `${pendingRequests} still pending` : 'None is pending',
            onPress: linkTo('AdminRequests', { status: 'pending', payPeriodId: id }),
          },
          ...(openRun ? payrollSteps : []),
        ]}
      />
      {cutoff.withoutOpeningBalances > 0 && (
        <Banner
          tone="warning"
          title={`${countOf(cutoff.withoutOpeningBalances, 'person has', 'people have')} no opening balances`}
          message="Their 13th month and tax will leave out what they were paid earlier this year."
        >
          <Row>
            <Button
              kind="secondary"
              size="small"
              label="Import balances"
              onPress={() => navigate('Import', { kind: 'balances' })}
            />
          </Row>
        </Banner>
      )}
    </Card>
  );
}
