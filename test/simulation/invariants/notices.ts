import { addDays } from '@/shared/calendar';
import { dayOf } from '@/test/simulation/truth/days';

/** Taps this close together are one, so a stay's ends can be off by as much. */
export const TAP_MIN = 2;

const around = (date) => [-1, 0, 1].map((days) => addDays(date, days));

const isNearUnclearDay = ({ record }, date) => around(date).some((each) => dayOf(record.person, each).unclear);

export const shownAround = ({ days }, date) => around(date).flatMap((each) => days.get(each) ?? []);

/**
 * An exception that the worker and HR both see answers for a whole day, since Tapat can't know what it was not told.
 * It does so only where the punches really were unclear, on that day or the next to it.
 */
export const isFlagged = (file, date) =>
  isNearUnclearDay(file, date) && shownAround(file, date).some(({ flags, hrIsTold }) => flags.length && hrIsTold);
