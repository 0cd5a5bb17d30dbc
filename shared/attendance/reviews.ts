import type { Exception, MeasuredDay } from '@/shared/api/time-records';

export type ReviewedDay = Pick<MeasuredDay, 'exceptions' | 'reviews'>;

export const isReviewed = ({ reviews }: ReviewedDay, exception: Exception) =>
  reviews.some((review) => review.exception === exception);

/** The exceptions that still need attention. A reviewed one stays in the record. */
export const openExceptionsOf = (day: ReviewedDay) => day.exceptions.filter((exception) => !isReviewed(day, exception));

/** A docked gap is unpaid, and so no longer an exception. */
export const isDocked = ({ reviews }: ReviewedDay) => reviews.some(({ decision }) => decision === 'docked');
