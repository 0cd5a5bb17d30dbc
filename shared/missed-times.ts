import type { TimeRecord } from './api/time-records';

type Day = Pick<TimeRecord, 'shift' | 'exceptions'> & { firstIn: unknown; lastOut: unknown };

/** What a missed-punch request for the day starts with: the shift's time for each punch that the day lacks. */
export const missedTimes = ({ shift, exceptions, firstIn, lastOut }: Day) => ({
  ...(firstIn === null && { timeFrom: shift.start }),
  ...((lastOut === null || exceptions.includes('in_again')) && { timeTo: shift.end }),
});
