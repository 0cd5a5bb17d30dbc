import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { useMySchedule } from '@/hooks/use-my-schedule';
import { useKnownTimeClock, useNow } from '@/hooks/use-time-clock';
import { type CalendarDate, daysBetween, MINUTE_MS } from '@/shared/calendar';
import { dateAt } from '@/shared/company-time';
import { formatDay } from '@/shared/format';
import { punchStateAt } from '@/shared/punch-state';
import { describeDuty } from '@/shared/roster-wording';
import { t } from '@/shared/translate';

function announce(date: CalendarDate, today: CalendarDate) {
  const daysAway = daysBetween(today, date);
  if (daysAway <= 0) return t('Your next shift is today');
  return daysAway === 1
    ? t('Your next shift is tomorrow')
    : t('Your next shift is on {{date}}', { date: formatDay(date) });
}

/** The first shift that has neither begun nor been clocked in for. It is also the way into the schedule. */
export function NextShift() {
  const { navigate } = useNavigation();
  const schedule = useMySchedule().data;
  const timeClock = useKnownTimeClock();
  const now = useNow(MINUTE_MS);
  if (!schedule?.days.length) return null;
  const today = dateAt(now);
  const state = timeClock && punchStateAt(timeClock, now);
  const dateAtWork = state?.isIn ? state.day?.plan.date : undefined;
  const next = schedule.days.find(
    ({ date, startsAt }) => startsAt && Date.parse(startsAt) > now && date !== dateAtWork,
  );
  const officeName = next?.officeName === schedule.homeOfficeName ? null : (next?.officeName ?? null);
  const hasChanged = schedule.days.some(({ date, changed }) => changed && date >= today);
  return (
    <Card style={{ padding: 16 }}>
      <ListRow
        icon="calendar-number"
        color="violet"
        title={next ? announce(next.date, today) : t('You have no shift coming up')}
        detail={next ? describeDuty({ ...next, officeName }) : t('Open your schedule.')}
        trailing={hasChanged && <Pill tone="info" label={t('Schedule changed')} />}
        onPress={() => navigate('MySchedule')}
      />
    </Card>
  );
}
