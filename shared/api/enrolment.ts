import { z } from 'zod';
import { id, instant, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { mediaUrl } from './media';

export const MOST_REFERENCE_PHOTOS = 3;

export const enrolmentApi = {
  list: route({
    method: 'GET',
    path: '/admin/employees/:id/reference-photos',
    scope: 'admin',
    summary: 'List an employee’s reference photos',
    input: withId,
    output: z.array(z.object({ id, photoUrl: mediaUrl, consentedAt: instant })),
  }),
  add: route({
    method: 'POST',
    path: '/admin/employees/:id/reference-photos',
    scope: 'admin',
    summary: 'Enrol reference photo',
    input: withId.extend({ photoUrl: mediaUrl, consent: z.literal(true, 'Enrolment needs the employee’s consent.') }),
    output: nothing,
  }),
  remove: route({
    method: 'DELETE',
    path: '/admin/reference-photos/:id',
    scope: 'admin',
    summary: 'Remove reference photo',
    input: withId,
    output: nothing,
  }),
};
