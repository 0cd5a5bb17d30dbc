import { useState } from 'react';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { ListScreen } from '@/components/ui/list-screen';
import { SideScroll } from '@/components/ui/side-scroll';
import { useMySchedule } from '@/hooks/use-my-schedule';
import { useScreenParams } from '@/hooks/use-screen-params';
import { useToday } from '@/hooks/use-time-clock';
import type { KeptDay } from '@/lib/last-seen';
import { addDays, addMonths, type CalendarDate, isWithin, monthOf, weekHolding } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { formatMonth, formatRange } from '@/shared/format';
import { t } from '@/shared/translate';
import { DayDialog } from './day-dialog';
import { DayRow } from './day-row';
import { SwapsToAnswer } from './swaps-to-answer';

/** The ways to look at the schedule that have any days. */
function viewsOf(days: KeptDay[], today: CalendarDate) {
  const nextMonth = monthOf(addMonths(today, 1));
  const changed = days.filter((day) => day.changed);
  const views = [
    { value: 'coming', label: t('Coming weeks'), days: days.filter(({ date }) => date >= today) },
    { value: 'changed', label: t('Changed ({{count}})', { count: changed.length }), days: changed },
    {
      value: 'next-month',
      label: formatMonth(nextMonth),
      days: days.filter(({ date }) => monthOf(date) === nextMonth),
    },
    { value: 'past', label: t('Past days'), days: days.filter(({ date }) => date < today) },
  ];
  return views.filter((view) => view.days.length);
}

function headingOfWeek(date: CalendarDate, today: CalendarDate) {
  const week = weekHolding(date);
  if (isWithin(today, week)) return { title: t('This week'), subtitle: formatRange(week) };
  if (isWithin(addDays(today, 7), week)) return { title: t('Next week'), subtitle: formatRange(week) };
  return { title: formatRange(week) };
}

export function MyScheduleScreen() {
  const query = useMySchedule();
  const today = useToday();
  const [params, setParams] = useScreenParams();
  const [openDate, setOpenDate] = useState<CalendarDate>();
  const { days = [], homeOfficeName = null } = query.data ?? {};
  const views = viewsOf(days, today);
  const view = views.find(({ value }) => value === params.show) ?? views[0];
  const openDay = days.find(({ date }) => date === openDate);
  const worksElsewhere = days.some(({ officeName }) => officeName && homeOfficeName && officeName !== homeOfficeName);
  return (
    <>
      <ListScreen
        back
        eyebrow={t('Shifts and rest days')}
        title={t('My schedule')}
        subtitle={
          worksElsewhere && homeOfficeName
            ? t('You work at {{homeOfficeName}}, unless a day names another place.', { homeOfficeName })
            : undefined
        }
        query={query}
        items={[...groupBy(view?.days ?? [], ({ date }) => weekHolding(date).start)]}
        keyOf={([monday]) => monday}
        renderItem={([monday, ofWeek]) => (
          <Card {...headingOfWeek(monday, today)} style={{ gap: 10 }}>
            {ofWeek.map((day) => (
              <DayRow
                key={day.date}
                day={day}
                homeOfficeName={homeOfficeName}
                isToday={day.date === today}
                onPress={() => setOpenDate(day.date)}
              />
            ))}
          </Card>
        )}
        empty={{
          icon: 'calendar',
          title: t('No shifts yet'),
          message: t('They show here once HR gives you a schedule.'),
        }}
      >
        <SwapsToAnswer />
        {views.length > 1 && (
          <SideScroll>
            <Chips label={t('Show')} options={views} chosen={view?.value} onPress={(show) => setParams({ show })} />
          </SideScroll>
        )}
      </ListScreen>
      {openDay && (
        <DayDialog day={openDay} homeOfficeName={homeOfficeName} today={today} onClose={() => setOpenDate(undefined)} />
      )}
    </>
  );
}
