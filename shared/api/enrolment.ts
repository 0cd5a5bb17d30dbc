import { z } from 'zod';
import { ENROLS_FACES } from '@/shared/access';
import { id, instant, reason, withId } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { translatable } from '@/shared/translate';
import { mediaUrl } from './media';

export const PHOTO_FIELDS = ['photoUrl', 'secondPhotoUrl', 'thirdPhotoUrl'] as const;
export const MOST_REFERENCE_PHOTOS = PHOTO_FIELDS.length;

/** Selfies are matched to the mean of someone's photos, so three do better than one. */
const photoSet = z.object({
  photoUrl: mediaUrl,
  secondPhotoUrl: mediaUrl.nullish(),
  thirdPhotoUrl: mediaUrl.nullish(),
});
export type PhotoSet = z.output<typeof photoSet>;
export const photosIn = (set: PhotoSet) => PHOTO_FIELDS.flatMap((field) => set[field] ?? []);

const photo = z.object({ id, photoUrl: mediaUrl, consentedAt: instant });
const namedPhoto = photo.extend({ employeeId: id, employeeName: z.string() });
const paging = listQuery.pick({ offset: true, limit: true });

export const enrolmentApi = {
  mine: route({
    method: 'GET',
    path: '/reference-photos',
    scope: 'mobile',
    summary: 'Read own reference photos',
    input: nothing,
    output: z.object({
      enrolled: z.array(photo),
      offered: photo.extend(photoSet.shape).nullable(),
      /** HR's reason, until other photos are sent or enrolled. */
      declinedFor: z.string().nullable(),
    }),
  }),
  offer: route({
    method: 'POST',
    path: '/reference-photos',
    scope: 'mobile',
    summary: 'Send HR own reference photos, in place of any that are waiting',
    input: photoSet.extend({ consent: z.literal(true, translatable('Enrolment needs your consent.')) }),
    output: nothing,
  }),
  offered: route({
    method: 'GET',
    path: '/admin/offered-photos',
    scope: 'admin',
    permission: ENROLS_FACES,
    summary: 'List reference photos that wait for approval',
    input: paging,
    output: pageOf(namedPhoto.extend({ ...photoSet.shape, enrolledUrls: z.array(mediaUrl) })),
  }),
  approve: route({
    method: 'POST',
    path: '/admin/offered-photos/:id/approve',
    scope: 'admin',
    permission: ENROLS_FACES,
    summary: 'Approve reference photo',
    input: withId,
    output: nothing,
  }),
  decline: route({
    method: 'POST',
    path: '/admin/offered-photos/:id/decline',
    scope: 'admin',
    permission: ENROLS_FACES,
    summary: 'Decline reference photo',
    input: withId.extend({ reason }),
    output: nothing,
  }),
  lookalikes: route({
    method: 'GET',
    path: '/admin/lookalikes',
    scope: 'admin',
    permission: ENROLS_FACES,
    summary: 'List faces that are enrolled as two employees',
    input: paging,
    output: pageOf(z.object({ id, photos: z.array(namedPhoto) })),
  }),
  dismissLookalike: route({
    method: 'DELETE',
    path: '/admin/lookalikes/:id',
    scope: 'admin',
    permission: ENROLS_FACES,
    summary: 'Confirm that two faces are different people',
    input: withId,
    output: nothing,
  }),
  list: route({
    method: 'GET',
    path: '/admin/employees/:id/reference-photos',
    scope: 'admin',
    permission: ENROLS_FACES,
    about: 'employee',
    summary: 'List an employee’s reference photos',
    input: withId,
    output: z.array(photo),
  }),
  add: route({
    method: 'POST',
    path: '/admin/employees/:id/reference-photos',
    scope: 'admin',
    permission: ENROLS_FACES,
    about: 'employee',
    summary: 'Enrol reference photo',
    addsToRecord: true,
    input: withId.extend({
      ...photoSet.shape,
      consent: z.literal(true, 'Enrolment needs the employee’s consent.'),
      /** Removes the oldest photos where there would be more than three. */
      replaceOldest: z.boolean().optional(),
    }),
    output: nothing,
  }),
  remove: route({
    method: 'DELETE',
    path: '/admin/reference-photos/:id',
    scope: 'admin',
    permission: ENROLS_FACES,
    summary: 'Remove reference photo',
    input: withId,
    output: nothing,
  }),
};
