import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { SendToHr } from '@/components/punch/send-to-hr';
import { DayFigures } from '@/components/time/day-figures';
import { DayFindings } from '@/components/time/day-findings';
import { DayPunches } from '@/components/time/day-punches';
import { DayRequests } from '@/components/time/day-requests';
import { lacksWindow } from '@/components/time/finding-words';
import { HolidaySwapNotes } from '@/components/time/holiday-swap-notes';
import { PostedDay } from '@/components/time/posted-day';
import { PunchRow } from '@/components/time/punch-row';
import { prefillOf, wordOvertimeToFile } from '@/components/time/remedies';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { QueryView, type Readable } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { type DayDetail, type Exception, timeRecordApi, type TimeSheet } from '@/shared/api/time-records';
import type { CalendarDate } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { t, translatable } from '@/shared/translate';

const APPEALS = translatable({
  waiting: 'Sent to HR. If HR accepts it, it keeps its time.',
  declined: 'HR has looked at it, and it stays rejected.',
});

export function OwnPunch({
  punch,
  stray,
  onPress,
}: {
  punch: TimeSheet['rejected'][number];
  stray?: boolean;
  onPress?: () => void;
}) {
  return (
    <Stack gap={8}>
      <PunchRow punch={punch} stray={stray} onPress={onPress} />
      {punch.appeal && <Text variant="caption">{t(APPEALS[punch.appeal])}</Text>}
      {punch.status === 'rejected' && !punch.appeal && <SendToHr size="small" punchId={punch.id} />}
    </Stack>
  );
}

function adviceOn(day: DayDetail, exception: Exception) {
  if (exception === 'not_employed') return t('If that date is wrong, ask HR to correct it.');
  if (exception === 'off_shift')
    return t('If you worked another shift, ask for it under My schedule, or ask HR to roster it.');
  if (!lacksWindow(day, exception)) return undefined;
  if (day.overtimeToFile) return t('It counts once overtime that reaches it is approved.');
  const overtimeWaits = day.requests.some(({ type, status }) => type === 'ot' && status.startsWith('pending'));
  return overtimeWaits
    ? t('Your overtime request is waiting for approval.')
    : t('If you worked these hours, ask HR to roster a shift that fits.');
}

function Advice({ day, exception }: { day: DayDetail; exception: Exception }) {
  const advice = adviceOn(day, exception);
  return advice && <Text variant="label">{advice}</Text>;
}

/** The requests that can mend the day, likeliest first. */
function remediesOf(day: DayDetail) {
  if (!day.begun || !day.employed) return [];
  const missedPunch = {
    icon: 'create-outline',
    label: t('File missed punch'),
    prefill: prefillOf('missed_punch', day.date, day.missedTimes),
  } as const;
  if (!day.overtimeToFile) return [missedPunch];
  const overtime = {
    icon: 'stopwatch-outline',
    label: wordOvertimeToFile(day.overtimeToFile),
    prefill: prefillOf('ot', day.date, day.overtimeToFile),
  } as const;
  return [overtime, missedPunch];
}

function DayView({ query }: { query: Readable<DayDetail> }) {
  const { navigate } = useNavigation();
  const { data } = query;
  const [mainRemedy, otherRemedy] = (data ? remediesOf(data) : []).map(({ prefill, ...button }, index) => (
    <Button
      key={button.label}
      {...button}
      kind={index ? 'secondary' : 'primary'}
      onPress={() => navigate('FileRequest', prefill)}
    />
  ));
  return (
    <Screen back eyebrow={t('Time record')} title={data ? formatDay(data.date) : t('Day')} footer={mainRemedy}>
      <QueryView query={query}>
        {(day) => (
          <>
            <HolidaySwapNotes day={day} />
            <DayFindings day={day} renderRemedy={(exception) => <Advice day={day} exception={exception} />} />
            {day.dockedFor && (
              <Banner
                tone="warning"
                title={t('HR docked the time that you were clocked out')}
                message={t('Reason: {{dockedFor}}', { dockedFor: day.dockedFor })}
              />
            )}
            <DayFigures day={day} />
            <PostedDay day={day} />
            <Card title={t('Punches')}>
              <DayPunches day={day} renderPunch={(punch, stray) => <OwnPunch punch={punch} stray={stray} />} />
            </Card>
            {day.requests.length > 0 && (
              <Card title={t('Requests')}>
                <DayRequests requests={day.requests} onOpen={(id) => navigate('Request', { id })} />
              </Card>
            )}
            {otherRemedy}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function DayScreen({ route }: StaticScreenProps<{ date: CalendarDate }>) {
  return <DayView query={useApi(timeRecordApi.myDay, route.params)} />;
}

/** Only the server knows a punch's shift day, which may not be its date. */
export function DayOfPunchScreen({ route }: StaticScreenProps<{ id: string }>) {
  return <DayView query={useApi(timeRecordApi.dayOfPunch, route.params)} />;
}
