import { type CalendarDate, type Weekday, weekdayOf } from './calendar';
import { translatable } from './translate';

/** Where HR can let someone punch, beside their offices. */
export const REMOTE_PLACES = translatable({ home: 'At home', anywhere: 'Anywhere' });
export type RemotePlace = keyof typeof REMOTE_PLACES;

export const HOME_ZONE_NAME = 'Home';

/** Shift days, so a night shift goes by the day on which it starts. */
export interface RemoteDays {
  /** Empty for every day. */
  weekdays: Weekday[];
  dateFrom: CalendarDate;
  dateTo: CalendarDate | null;
}

export const holdsOn = ({ weekdays, dateFrom, dateTo }: RemoteDays, date: CalendarDate) =>
  date >= dateFrom && date <= (dateTo ?? date) && (!weekdays.length || weekdays.includes(weekdayOf(date)));

export const worksAtHome = ({ arrangements }: { arrangements: { place: RemotePlace }[] }) =>
  arrangements.some(({ place }) => place === 'home');
