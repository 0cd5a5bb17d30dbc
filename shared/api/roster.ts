import { z } from 'zod';
import { calendarDate, id, optional } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';

/** A shift, a rest day, or a rest day with its own shift. Neither returns the date to the usual schedule. */
const rosterEntry = z.object({
  employeeId: id,
  date: calendarDate,
  shiftId: optional(id),
  restDay: z.boolean().default(false),
});

export const rosterApi = {
  set: route({
    method: 'PUT',
    path: '/admin/roster',
    scope: 'admin',
    summary: 'Change roster',
    input: z.object({ entries: z.array(rosterEntry).min(1).max(5000) }),
    output: nothing,
  }),
};
