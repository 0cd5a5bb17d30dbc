import { useNavigation } from '@react-navigation/native';
import { ActionCard, Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { ProgressBar, type Step, Steps } from '@/components/ui/progress';
import { useIsDesktop } from '@/hooks/use-theme';
import { countOf, formatInstant } from '@/shared/format';
import type { RunPeriod } from './run-period';

function useOpenAttendance({ payGroupId, start }: RunPeriod) {
  const { navigate } = useNavigation();
  return () => navigate('Attendance', { payGroupId, period: start });
}

export function RunSteps({ period, computing, posting }: { period: RunPeriod; computing: boolean; posting: boolean }) {
  const { kind, status, computedAt, postedAt } = period;
  const openAttendance = useOpenAttendance(period);
  const isDesktop = useIsDesktop();
  const steps: Step[] = [
    ...(kind === 'regular' ? [{ title: 'Attendance', detail: 'Open the days', onPress: openAttendance }] : []),
    { title: 'Compute', detail: computedAt ? formatInstant(computedAt) : 'Make draft payslips' },
    { title: 'Review', detail: computedAt ? countOf(period.payslips, 'payslip') : 'Fix what is wrong' },
    { title: 'Post', detail: postedAt ? formatInstant(postedAt) : 'Send the payslips' },
    { title: 'Files', detail: 'Pay, remit and file' },
  ];
  const title = computing
    ? 'Compute'
    : posting
      ? 'Post'
      : { open: steps[0]?.title, computed: 'Review', posted: 'Files' }[status];
  const current = steps.findIndex((step) => step.title === title);
  if (isDesktop) return <Steps steps={steps} current={current} />;
  return (
    <Card
      title={`Step ${current + 1} of ${steps.length}: ${title}`}
      subtitle={steps.map((step) => step.title).join(' › ')}
    >
      <ProgressBar label="Steps of the run" done={current + 1} total={steps.length} />
    </Card>
  );
}

/** What to look at before the first draft. */
export function RunPreparation({ period }: { period: RunPeriod }) {
  const { navigate } = useNavigation();
  const openAttendance = useOpenAttendance(period);
  const regular = period.kind === 'regular';
  return (
    <Grid columnWidth={220}>
      {regular && (
        <ActionCard
          icon="calendar"
          label="Review attendance"
          detail="Missing punches and other exceptions come first."
          onPress={openAttendance}
        />
      )}
      {regular && (
        <ActionCard
          icon="gift"
          color="blue"
          label="Allowances and other pay"
          detail="Add this cutoff’s commissions and bonuses."
          onPress={() => navigate('Allowances')}
        />
      )}
      {regular && (
        <ActionCard
          icon="remove-circle"
          color="rose"
          label="Loans and deductions"
          detail="A draft uses up no instalment."
          onPress={() => navigate('Deductions')}
        />
      )}
      {period.kind === 'thirteenth_month' ? (
        <ActionCard
          icon="cloud-upload"
          color="blue"
          label="Opening balances"
          detail="Basic pay from before Tapat counts only once it is entered."
          onPress={() => navigate('Imports')}
        />
      ) : (
        <ActionCard
          icon="create"
          color="gold"
          label="Corrections"
          detail="Adjustments that are waiting go into this run."
          onPress={() => navigate('Adjustments')}
        />
      )}
    </Grid>
  );
}
