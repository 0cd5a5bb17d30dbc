import { useLinkTo } from '@/app/admin/shell/gates';
import { Card } from '@/components/ui/card';
import { ProgressBar, type Step, Steps } from '@/components/ui/progress';
import { useIsDesktop } from '@/hooks/use-theme';
import { APPROVAL_STATES } from '@/shared/api/maker-checker';
import { dateAt, type Instant } from '@/shared/company-time';
import { countOf, formatTime } from '@/shared/format';
import { useApproval } from './checker/approval';
import { dayAndMonth, type RunPeriod } from './run-period';

const doneAt = (instant: Instant) => `${dayAndMonth(dateAt(instant))}, ${formatTime(instant)}`;

export function useOpenAttendance({ payGroupId, start }: RunPeriod) {
  const linkTo = useLinkTo();
  return linkTo('Attendance', { payGroupId, period: start });
}

export function RunSteps({ period, computing, posting }: { period: RunPeriod; computing: boolean; posting: boolean }) {
  const { kind, status, computedAt, postedAt } = period;
  const openAttendance = useOpenAttendance(period);
  const isDesktop = useIsDesktop();
  const approval = useApproval(period);
  // A run that was posted before checking began had no such step.
  const state = postedAt && approval?.state !== 'approved' ? undefined : approval?.state;
  const steps: Step[] = [
    ...(kind === 'regular'
      ? [{ title: 'Attendance', detail: openAttendance ? 'See the days' : 'The days worked', onPress: openAttendance }]
      : []),
    { title: 'Compute', detail: computedAt ? doneAt(computedAt) : 'Make draft payslips' },
    { title: 'Review', detail: computedAt ? countOf(period.payslips, 'payslip') : 'Fix what is wrong' },
    ...(state ? [{ title: 'Approve', detail: APPROVAL_STATES[state] }] : []),
    { title: 'Post', detail: postedAt ? doneAt(postedAt) : 'Send the payslips' },
    { title: 'Files', detail: 'Pay, remit and file' },
  ];
  const stepOfDraft = state === 'approved' ? 'Post' : state === 'submitted' ? 'Approve' : 'Review';
  const title = computing
    ? 'Compute'
    : posting
      ? 'Post'
      : { open: steps[0]?.title, computed: stepOfDraft, posted: 'Files' }[status];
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
