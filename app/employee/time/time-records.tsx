import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { CutoffSummary } from '@/components/time/cutoff-summary';
import { CutoffSwitcher } from '@/components/time/cutoff-switcher';
import { DayCard } from '@/components/time/day-card';
import { daysSoFar, whyNoDays } from '@/components/time/days-so-far';
import { MonthCalendar } from '@/components/time/month-calendar';
import { Card } from '@/components/ui/card';
import { Chips, wordedOptionsOf } from '@/components/ui/chips';
import { SwipePager } from '@/components/ui/gestures';
import { Row } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/list-screen';
import { useApi } from '@/hooks/use-api';
import { SHEET_SPANS, type SheetSpan, timeRecordApi } from '@/shared/api/time-records';
import type { CalendarDate } from '@/shared/calendar';
import { t } from '@/shared/translate';
import { OwnPunch } from './day';
import { RecordDownloads } from './record-downloads';

type Shown = {
  period?: CalendarDate;
  by?: SheetSpan;
};

export function TimeRecordsScreen({ route }: StaticScreenProps<Shown | undefined>) {
  const { navigate } = useNavigation();
  const { period, by = 'cutoff' } = route.params ?? {};
  const query = useApi(timeRecordApi.mine, { period, by }, { keepPrevious: true });
  const sheet = query.data;
  const days = daysSoFar(sheet);
  const rejected = sheet?.rejected ?? [];
  const show = (change: Shown) => navigate('Tabs', { screen: 'Time', params: { ...route.params, ...change } });
  const open = (date: CalendarDate) => navigate('Day', { date });
  return (
    <SwipePager onTurn={(to) => sheet?.[to] && show({ period: sheet[to] })}>
      <ListScreen
        eyebrow={t('Attendance')}
        title={t('Time records')}
        query={query}
        items={days}
        keyOf={(day) => day.date}
        renderItem={(day) => <DayCard day={day} onPress={() => open(day.date)} />}
        empty={whyNoDays(
          sheet,
          rejected.length
            ? t('Your days will show here once a punch is accepted.')
            : t('Clock in from Home, and your days will show here.'),
        )}
      >
        {sheet?.started && (
          <Row wrap gap={8} justify="space-between">
            <Chips
              label={t('Show by')}
              options={wordedOptionsOf(SHEET_SPANS)}
              chosen={by}
              onPress={(span) => show({ by: span })}
            />
            <RecordDownloads start={sheet.start} end={sheet.end} />
          </Row>
        )}
        {rejected.length > 0 && (
          <Card title={t('Rejected punches')}>
            {rejected.map((punch) => (
              <OwnPunch key={punch.id} punch={punch} onPress={() => navigate('DayOfPunch', { id: punch.id })} />
            ))}
          </Card>
        )}
        {sheet && <CutoffSwitcher noun={by} sheet={sheet} onChange={(date) => show({ period: date })} />}
        {sheet && days.length > 0 && by === 'month' && <MonthCalendar sheet={sheet} onOpen={open} />}
        {days.length > 0 && <CutoffSummary days={days} />}
      </ListScreen>
    </SwipePager>
  );
}
