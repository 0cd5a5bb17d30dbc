import type { TimeSheet } from '@/shared/api/time-records';

/** The days worth listing, latest first: those up to today, and coming leave. */
export const daysSoFar = (sheet: TimeSheet | undefined) =>
  sheet?.started ? sheet.days.filter((day) => day.date <= sheet.today || day.leave).reverse() : [];
