import { z } from 'zod';
import { ANY_STAFF } from '@/shared/access';
import { WEEKDAYS } from '@/shared/calendar';
import { across, calendarDate, id, instant, oneOf, optional, reason, withId } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { REMOTE_PLACES } from '@/shared/remote-work';
import { officeFields, place } from './offices';
import { undoable, UNDONE_WITH } from './undo';
import { chosenPeople } from './workforce';

const weekdays = z.array(z.enum(WEEKDAYS)).max(WEEKDAYS.length);

const arrangement = z.object({
  id,
  place: oneOf(REMOTE_PLACES),
  weekdays,
  dateFrom: calendarDate,
  dateTo: calendarDate.nullable(),
  allowsBrowser: z.boolean(),
});

/** It says whether there is a home zone, and never where. */
const remoteWork = z.object({
  today: calendarDate,
  /** Those that have not ended. */
  arrangements: z.array(arrangement),
  homeSetAt: instant.nullable(),
  /** When they sent the place that waits for HR. */
  homeOfferedAt: instant.nullable(),
});
export type RemoteWork = z.input<typeof remoteWork>;

const newArrangement = z
  .object({
    people: chosenPeople,
    place: oneOf(REMOTE_PLACES),
    /** Shift days. Empty for all. */
    weekdays: weekdays.default([]),
    /** Left out, it starts at once, also for a night shift that is under way. */
    dateFrom: optional(calendarDate),
    /** Left out, it has no end, and takes over from an earlier one for that place that has none. */
    dateTo: optional(calendarDate),
    /** Has no default: a browser's location is easy to fake, so HR must decide. */
    allowsBrowser: z.boolean('Choose whether browsers may punch there.'),
  })
  .check(
    across(['dateFrom', 'dateTo'], ({ dateFrom, dateTo }, refuse) => {
      if (dateFrom && dateTo && dateTo < dateFrom) refuse('dateTo', 'The last day can’t be before the first.');
    }),
  );
export type NewArrangement = z.output<typeof newArrangement>;

const homeZone = officeFields.pick({ lat: true, lng: true, radiusM: true });
const fix = z.object({ ...place, accuracyM: z.number().min(0).max(1e7) });
const offeredHome = fix.extend({ id, fromBrowser: z.boolean(), sentAt: instant });
const outcome = undoable.extend({ done: z.number() });

export const remoteWorkApi = {
  mine: route({
    method: 'GET',
    path: '/remote-work',
    scope: 'mobile',
    summary: 'Read own remote work',
    input: nothing,
    output: remoteWork,
  }),
  ofEmployee: route({
    method: 'GET',
    path: '/admin/employees/:id/remote-work',
    scope: 'admin',
    permission: ANY_STAFF,
    about: 'employee',
    summary: 'Read an employee’s remote work',
    input: withId,
    output: remoteWork,
  }),
  allow: route({
    method: 'POST',
    path: '/admin/remote-work',
    scope: 'admin',
    permission: UNDONE_WITH.remote_work,
    summary: 'Allow remote work',
    input: newArrangement,
    output: outcome,
    slow: true,
  }),
  /** A night shift that began yesterday can still be clocked out of. `done` counts the people who had any. */
  end: route({
    method: 'POST',
    path: '/admin/remote-work/end',
    scope: 'admin',
    permission: UNDONE_WITH.remote_work,
    summary: 'End remote work',
    /** With no `arrangementId`, it ends all of theirs. */
    input: z.object({ people: chosenPeople, arrangementId: id.optional() }),
    output: outcome,
    slow: true,
  }),
};

export const homeZoneApi = {
  offer: route({
    method: 'POST',
    path: '/remote-work/home',
    scope: 'mobile',
    summary: 'Send HR own present place, for a home zone',
    input: fix.extend({ mocked: z.boolean().optional() }),
    output: nothing,
  }),
  get: route({
    method: 'GET',
    path: '/admin/employees/:id/home-zone',
    scope: 'admin',
    permission: 'selfies',
    about: 'employee',
    summary: 'Read an employee’s home zone',
    input: withId,
    output: z.object({ employeeName: z.string(), zone: homeZone.nullable(), offered: offeredHome.nullable() }),
  }),
  /** It also settles any place that they sent. */
  set: route({
    method: 'PUT',
    path: '/admin/employees/:id/home-zone',
    scope: 'admin',
    permission: 'selfies',
    about: 'employee',
    summary: 'Set home zone',
    input: homeZone.extend({ id }),
    output: nothing,
  }),
  remove: route({
    method: 'DELETE',
    path: '/admin/employees/:id/home-zone',
    scope: 'admin',
    permission: 'selfies',
    about: 'employee',
    summary: 'Delete home zone',
    input: withId,
    output: nothing,
  }),
  offered: route({
    method: 'GET',
    path: '/admin/offered-homes',
    scope: 'admin',
    permission: 'selfies',
    summary: 'List the places that employees sent as their homes',
    input: listQuery,
    output: pageOf(
      offeredHome.extend({
        employeeId: id,
        name: z.string(),
        /** From their present home zone. */
        movedM: z.number().nullable(),
      }),
    ),
  }),
  approve: route({
    method: 'POST',
    path: '/admin/offered-homes/approve',
    scope: 'admin',
    permission: 'selfies',
    summary: 'Approve home zones',
    /** The ids are those of the list's rows. */
    input: chosenPeople.pick({ search: true, only: true, except: true, count: true }),
    output: nothing,
  }),
  decline: route({
    method: 'POST',
    path: '/admin/offered-homes/:id/decline',
    scope: 'admin',
    permission: 'selfies',
    summary: 'Decline home zone',
    input: withId.extend({ reason }),
    output: nothing,
  }),
};
