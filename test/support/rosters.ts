import { june, shiftOf } from './attendance';

export const MORNING = shiftOf('06:00', '14:00');
export const SPLIT = shiftOf('06:00', '20:00', { breakMin: 360, breakStart: '10:00', gapsUnpaid: true });
export const FLEXIBLE = shiftOf('06:00', '15:00', { latestStart: '12:00' });
export const ALL_DAY = shiftOf('08:00', '08:00');

/** With no shift, a rest day. */
export const rostered = (day, shift?, fields = {}) => ({ date: june(day), shift, restDay: !shift, ...fields });

export const suspended = (day, fields = {}) => ({
  officeIds: [],
  dateFrom: june(day),
  dateTo: june(day),
  timeFrom: null,
  timeTo: null,
  paid: false,
  reason: 'Typhoon',
  ...fields,
});
