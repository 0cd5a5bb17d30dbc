import { z } from 'zod';
import { ANY_STAFF } from '@/shared/access';
import { calendarDate, id, oneOf, queryNumber, text, withId } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { translatable } from '@/shared/translate';
import { group, groupName } from './groups';

/** In order of rank, where two share a date. */
export const HOLIDAY_TYPES = translatable({
  regular: 'Regular holiday',
  special_non_working: 'Special non-working day',
  special_working: 'Special working day',
});
export type HolidayType = keyof typeof HOLIDAY_TYPES;

const holidayFields = z.object({
  date: calendarDate,
  name: text(),
  type: oneOf(HOLIDAY_TYPES),
  /** It is for those who are in each of these three that is not empty. */
  officeIds: z.array(id).max(500).default([]),
  payGroupIds: z.array(id).max(500).default([]),
  departments: z.array(text(60)).max(500).default([]),
});

const swap = group.safeExtend({ date: calendarDate });

export const holidayApi = recordApi({
  path: '/admin/holidays',
  noun: 'holiday',
  permission: 'settings',
  toRead: ANY_STAFF,
  about: 'company',
  fields: holidayFields,
  kept: ['payGroupIds', 'departments'],
  row: holidayFields.extend({
    ...storedRecord,
    officeNames: z.array(z.string()),
    payGroupNames: z.array(z.string()),
    swaps: z.array(z.object({ ...swap.shape, id, groupName })),
  }),
  filters: {
    date: calendarDate.optional(),
    year: queryNumber(1900, 2099).optional(),
    type: oneOf(HOLIDAY_TYPES).optional(),
  },
});

/** The group keeps the holiday on `date`, and its own date is an ordinary day for them. */
export const holidaySwapApi = {
  add: route({
    method: 'POST',
    path: '/admin/holidays/:id/swaps',
    scope: 'admin',
    permission: 'settings',
    about: 'company',
    summary: 'Swap a holiday for a group',
    addsToRecord: true,
    input: swap.safeExtend({ id }),
    output: withId,
  }),
  remove: route({
    method: 'DELETE',
    path: '/admin/holiday-swaps/:id',
    scope: 'admin',
    permission: 'settings',
    about: 'company',
    summary: 'Remove a holiday swap',
    input: withId,
    output: nothing,
  }),
};
