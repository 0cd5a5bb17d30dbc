import { Banner } from '@/components/ui/banner';
import { Grid, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { RequestedChanges, RequestInContext } from '@/shared/api/requests';
import type { Duty, DutyChange } from '@/shared/api/roster-board';
import { groupBy } from '@/shared/collections';
import { describeDateList } from '@/shared/request-wording';
import { describeDuty, describeRestWarning } from '@/shared/roster-wording';
import { formatShiftHours } from '@/shared/shift-wording';
import { t } from '@/shared/translate';
import { DayChanges, Inset } from './day-changes';

function Side({ label, duty, isNew }: { label: string; duty: Duty; isNew?: boolean }) {
  return (
    <Stack gap={2}>
      <Text variant="caption">{label}</Text>
      <Text variant={isNew ? 'strong' : 'body'} color={isNew ? 'primaryText' : 'ink'}>
        {describeDuty(duty, { withHours: false })}
      </Text>
      {duty.shift && <Text variant="caption">{formatShiftHours(duty.shift)}</Text>}
    </Stack>
  );
}

/** Days that change alike are shown once. */
function DutyChanges({ days }: { days: DutyChange[] }) {
  const groups = groupBy(days, ({ before, after }) => JSON.stringify([before, after]));
  return [...groups].map(([key, alike]) => (
    <Inset key={key} title={describeDateList(alike.map(({ date }) => date))}>
      <Grid columnWidth={110} gap={10}>
        <Side label={t('Before')} duty={alike[0]!.before} />
        <Side isNew label={t('After')} duty={alike[0]!.after} />
      </Grid>
    </Inset>
  ));
}

interface Props {
  schedule: RequestedChanges;
  review: RequestInContext['review'] | undefined;
}

/** What a request does to each person's days, with what should be known before it is agreed to. */
export function ScheduleChanges({ schedule, review }: Props) {
  const reviewOf = (id: string) => review?.people.find(({ employeeId }) => employeeId === id);
  // A colleague is sent only their own review, and reads their own days first.
  const people = [...schedule].sort((a, b) => Number(!reviewOf(a.employeeId)) - Number(!reviewOf(b.employeeId)));
  return (
    <Stack>
      {review?.obstacle && <Banner tone="danger" title={t('This can’t go ahead')} message={review.obstacle} />}
      {people.map(({ employeeId, employeeName, days }) => {
        const { warnings = [], worked = [] } = reviewOf(employeeId) ?? {};
        return (
          <Stack key={employeeId} gap={8}>
            {schedule.length > 1 && <Text variant="label">{employeeName}</Text>}
            <DutyChanges days={days} />
            {warnings.length > 0 && (
              <Banner
                tone="warning"
                title={t('This leaves {{employeeName}} too little rest', { employeeName })}
                message={warnings.map(describeRestWarning).join('\n')}
              />
            )}
            {worked.length > 0 && (
              <>
                <Text variant="caption">{t('It also changes how the time that has already passed is counted.')}</Text>
                <DayChanges effect={{ days: worked, shownThrough: null }} />
              </>
            )}
          </Stack>
        );
      })}
    </Stack>
  );
}
