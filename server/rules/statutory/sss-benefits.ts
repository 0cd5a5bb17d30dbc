/** RA 11199, section 14. */
export const SICKNESS = { percent: 90, leastDays: 4, daysPerYear: 120, noticeDays: 5 };
