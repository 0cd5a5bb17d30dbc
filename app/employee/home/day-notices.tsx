import { useNavigation } from '@react-navigation/native';
import { UncountedNotice } from '@/components/punch/uncounted-notice';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import type { TimeClock } from '@/shared/api/punches';
import { DAY_MS, daysBetween } from '@/shared/calendar';
import { clockOf, dateOfMinute, type Minute } from '@/shared/company-time';
import { formatClock } from '@/shared/format';
import type { ClockDay, PunchState } from '@/shared/punch-state';
import { t } from '@/shared/translate';

type Suspension = ClockDay['plan']['suspensions'][number];

function titleOf({ from, to }: Suspension) {
  const start = from !== null && formatClock(clockOf(from));
  const end = to !== null && formatClock(clockOf(to));
  if (start && end) return t('Work is suspended from {{start}} until {{end}}', { start, end });
  if (start) return t('Work is suspended from {{start}}', { start });
  return end ? t('Work is suspended until {{end}}', { end }) : t('Work is suspended');
}

function SuspensionNotice(suspension: Suspension) {
  const effect = t('That time is not counted as absence, lateness or undertime.');
  return <Banner title={titleOf(suspension)} message={`${suspension.reason}\n${effect}`} />;
}

function OverdueNotice({ plan, dueAt }: { plan: ClockDay['plan']; dueAt: Minute }) {
  const { date, restDay, holidayName } = plan;
  const { navigate } = useNavigation();
  const missedIn = { timeFrom: clockOf(dueAt), dayFrom: daysBetween(date, dateOfMinute(dueAt)) };
  return (
    <Banner
      tone="warning"
      title={t('No clock-in for {{time}}', { time: formatClock(missedIn.timeFrom) })}
      message={t('If you have been at work, file the punch that you missed. If you have just arrived, clock in.')}
    >
      <Row wrap gap={6}>
        <Button
          kind="secondary"
          size="small"
          label={t('File missed clock-in')}
          onPress={() => navigate('FileRequest', { type: 'missed_punch', dateFrom: date, ...missedIn })}
        />
        {!restDay && !holidayName && (
          <Button
            kind="secondary"
            size="small"
            label={t('File leave')}
            onPress={() => navigate('FileRequest', { type: 'leave', dateFrom: date })}
          />
        )}
      </Row>
    </Banner>
  );
}

/** What is amiss, or out of the ordinary, on the day that the employee is on. */
export function DayNotices({ timeClock, state, now }: { timeClock: TimeClock; state: PunchState; now: number }) {
  const plan = state.day?.plan;
  const latest = timeClock.punches.find(({ id, at }) => id === state.lastPunch?.id && now - Date.parse(at) < DAY_MS);
  return (
    <>
      {plan?.suspensions.map((suspension, index) => (
        <SuspensionNotice key={index} {...suspension} />
      ))}
      {latest && <UncountedNotice timeClock={timeClock} punch={latest} />}
      {state.overdue && timeClock.faceEnrolled && plan?.arrival && (
        <OverdueNotice plan={plan} dueAt={plan.arrival.dueAt} />
      )}
    </>
  );
}
