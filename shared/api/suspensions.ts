import { z } from 'zod';
import { daysBetween } from '@/shared/calendar';
import { across, calendarDate, clockTime, id, optional, text } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';

const LONGEST_SUSPENSION_DAYS = 184;

const suspension = z.object({
  reason: text(),
  /** Empty for every office. */
  officeIds: z.array(id).max(500).default([]),
  dateFrom: calendarDate,
  /** The first date if left out. */
  dateTo: optional(calendarDate),
  /** When work stopped on the first date. Without it, that whole shift day is covered. */
  timeFrom: optional(clockTime),
  /** When work began again on the last date. */
  timeTo: optional(clockTime),
  paid: z.boolean().default(false),
});

export const suspensionApi = recordApi({
  path: '/admin/suspensions',
  noun: 'work suspension',
  fields: suspension.check(
    across(['dateFrom', 'dateTo', 'timeFrom', 'timeTo'], ({ dateFrom, dateTo, timeFrom, timeTo }, refuse) => {
      const days = daysBetween(dateFrom, dateTo ?? dateFrom);
      if (days < 0) refuse('dateTo', 'The last day can’t be before the first.');
      if (days >= LONGEST_SUSPENSION_DAYS)
        refuse('dateTo', `A suspension covers at most ${LONGEST_SUSPENSION_DAYS} days.`);
      if (!days && timeFrom && timeTo && timeTo <= timeFrom) refuse('timeTo', 'Work must resume after it stopped.');
    }),
  ),
  row: suspension.extend({ ...storedRecord, dateTo: calendarDate }),
});
