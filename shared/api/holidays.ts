import { z } from 'zod';
import { ANY_STAFF } from '@/shared/access';
import { calendarDate, id, oneOf, queryNumber, text } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';

/** In order of rank, where two share a date. */
export const HOLIDAY_TYPES = {
  regular: 'Regular holiday',
  special_non_working: 'Special non-working day',
  special_working: 'Special working day',
};
export type HolidayType = keyof typeof HOLIDAY_TYPES;

const holidayFields = z.object({
  date: calendarDate,
  name: text(),
  type: oneOf(HOLIDAY_TYPES),
  /** Empty for a holiday of the whole company. */
  officeIds: z.array(id).max(500).default([]),
});

export const holidayApi = recordApi({
  path: '/admin/holidays',
  noun: 'holiday',
  permission: 'settings',
  toRead: ANY_STAFF,
  about: 'company',
  fields: holidayFields,
  row: holidayFields.extend({ ...storedRecord, officeNames: z.array(z.string()) }),
  filters: {
    date: calendarDate.optional(),
    year: queryNumber(1900, 2099).optional(),
    type: oneOf(HOLIDAY_TYPES).optional(),
  },
});
