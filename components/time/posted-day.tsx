import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { DayDetail, MeasuredDay } from '@/shared/api/time-records';
import { changesSincePosting } from '@/shared/day-wording';
import { t, translatable } from '@/shared/translate';
import { formatTimeOn } from './day-times';

const ENDS = [
  [translatable('In'), 'firstIn'],
  [translatable('Out'), 'lastOut'],
] as const;

function changedTimes(posted: MeasuredDay, current: MeasuredDay) {
  const word = (at: string | null) => (at ? formatTimeOn(posted.date, at) : t('None'));
  return ENDS.filter(([, end]) => posted[end] !== current[end]).map(([label, end]) => ({
    label: t(label),
    paid: word(posted[end]),
    now: word(current[end]),
  }));
}

function Line({ cells, heading }: { cells: string[]; heading?: boolean }) {
  return (
    <Row role="row" gap={8} align="flex-start">
      {cells.map((cell, column) => (
        <View key={column} role={heading ? 'columnheader' : 'cell'} style={{ flex: 1 }}>
          <Text
            variant={heading ? 'label' : column === 2 ? 'strong' : 'body'}
            color={heading || !column ? 'muted' : 'ink'}
            align={column ? 'right' : undefined}
          >
            {cell}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const CORRECTED = translatable({
  title: 'Changed since posting',
  subtitle:
    'The posted payslip stays as it is. A correction made since then is adjusted on the payslip that follows it.',
});
const RECOUNTED = translatable({
  title: 'Paid under earlier rules',
  subtitle: 'Nothing was corrected, and no payslip adjusts this. Tapat would now count such a day differently.',
});

interface Props {
  day: DayDetail;
  /** Also compare where only the rules have changed. That is for HR, who can choose to settle it. */
  withRuleChanges?: boolean;
}

/** For a day whose payroll is posted: what was paid beside what it is now, where they differ. */
export function PostedDay({ day, withRuleChanges }: Props) {
  if (day.paidAhead)
    return (
      <Banner
        tone="neutral"
        message={t(
          'This day was paid ahead, as scheduled. The next payslip settles any difference, such as an absence or overtime.',
        )}
      />
    );
  if (!day.current) return null;
  const changes = [...changedTimes(day, day.current), ...changesSincePosting(day, day.current)];
  if (!changes.length || day.current.totals || (day.standsAsPosted && !withRuleChanges))
    return (
      <Banner
        tone="neutral"
        message={t('This day is locked, because its payroll is posted. A correction is paid on the next payslip.')}
      />
    );
  const { title, subtitle } = day.standsAsPosted ? RECOUNTED : CORRECTED;
  return (
    <Card title={t(title)} subtitle={t(subtitle)}>
      <Stack role="table" aria-label={t('As paid and now')} gap={10}>
        <Line heading cells={[t('Figure'), t('As paid'), t('Now')]} />
        {changes.map(({ label, paid, now }) => (
          <Line key={label} cells={[label, paid, now]} />
        ))}
      </Stack>
      {day.postedByEarlierRules && !day.standsAsPosted && (
        <Banner
          tone="neutral"
          message={t(
            'Tapat counted time by earlier rules when this was posted. A difference that comes only from the new rules is paid only if HR adds an adjustment.',
          )}
        />
      )}
    </Card>
  );
}
