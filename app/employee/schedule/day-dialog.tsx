import { useNavigation } from '@react-navigation/native';
import { REQUEST_TILES } from '@/components/requests/look';
import { Dialog } from '@/components/ui/dialog';
import { Divider } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { useRequestTypes } from '@/hooks/use-request-types';
import type { KeptDay } from '@/lib/last-seen';
import { REQUEST_TYPES, type ScheduleRequestType } from '@/shared/api/requests';
import type { CalendarDate } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { t } from '@/shared/translate';
import { detailsOf, headlineOf } from './day-words';

function changesOpenOn({ shift, restDay, leaves }: KeptDay): { type: ScheduleRequestType; title: string }[] {
  if (leaves.length || (!shift && !restDay)) return [];
  const changeShift = { type: 'shift_change', title: t('Ask for another shift') } as const;
  const swap = { type: 'shift_swap', title: t('Swap with a colleague') } as const;
  if (!shift) return [{ type: 'rest_day_change', title: t('Move this rest day') }, swap];
  return restDay
    ? [changeShift, swap]
    : [changeShift, swap, { type: 'rest_day_change', title: t('Move a rest day here') }];
}

interface Props {
  day: KeptDay;
  homeOfficeName: string | null;
  today: CalendarDate;
  onClose: () => void;
}

/** One day of the schedule, with what can be asked for it. */
export function DayDialog({ day, homeOfficeName, today, onClose }: Props) {
  const { navigate } = useNavigation();
  const offered = useRequestTypes().types;
  const { date } = day;
  const leavingTo = (open: () => void) => () => {
    onClose();
    open();
  };
  return (
    <Dialog title={formatDay(date)} onClose={onClose}>
      <ListRow title={headlineOf(day)} detail={detailsOf(day, homeOfficeName)} />
      <Divider />
      {day.requests.map(({ id, type }) => (
        <ListRow
          key={id}
          icon="time"
          color="gold"
          title={t(REQUEST_TYPES[type])}
          detail={t('This request is not decided yet.')}
          onPress={leavingTo(() => navigate('Request', { id }))}
        />
      ))}
      {changesOpenOn(day)
        .filter(({ type }) => offered.includes(type))
        .map(({ type, title }) => (
          <ListRow
            key={type}
            {...REQUEST_TILES[type]}
            title={title}
            onPress={leavingTo(() => navigate('ChangeSchedule', { date, type }))}
          />
        ))}
      {day.startsAt !== null && !day.restDay && (
        <ListRow
          {...REQUEST_TILES.leave}
          title={t('File leave')}
          onPress={leavingTo(() => navigate('FileRequest', { type: 'leave', dateFrom: date }))}
        />
      )}
      <ListRow
        {...REQUEST_TILES.ot}
        title={t('File overtime')}
        onPress={leavingTo(() => navigate('FileRequest', { type: 'ot', dateFrom: date }))}
      />
      {date <= today && (
        <ListRow
          icon="calendar"
          color="blue"
          title={t('Open the time record')}
          onPress={leavingTo(() => navigate('Day', { date }))}
        />
      )}
    </Dialog>
  );
}
