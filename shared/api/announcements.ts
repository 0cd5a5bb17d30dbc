import { z } from 'zod';
import { id, instant, queryFlag, text, withId } from '@/shared/contract/fields';
import { listQuery, pageOf, recordApi, storedRecord } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { chosenReach } from './access';

const announcementText = z.object({ title: text(150), body: text(10_000) });
const announcementFields = announcementText.extend({
  addressedTo: chosenReach.default({ reach: 'everyone', within: [] }),
});

export const announcementApi = {
  ...recordApi({
    path: '/admin/announcements',
    noun: 'announcement',
    permission: 'announcements',
    fields: announcementFields,
    kept: ['addressedTo'],
    row: announcementFields.extend({
      ...storedRecord,
      publishedAt: instant,
      readCount: z.number(),
      /** How many it is addressed to, of those now employed. */
      audience: z.number(),
      /** Empty for everyone. */
      addressedToNames: z.array(z.string()),
    }),
  }),
  readers: route({
    method: 'GET',
    path: '/admin/announcements/:id/readers',
    scope: 'admin',
    permission: 'announcements',
    summary: 'List who has and has not read an announcement',
    input: listQuery.extend({ id, read: queryFlag.optional() }),
    output: pageOf(z.object({ id, name: z.string(), department: z.string().nullable(), readAt: instant.nullable() })),
  }),
};

const received = announcementText.extend({ id, publishedAt: instant, read: z.boolean() });

export const myAnnouncementApi = {
  list: route({
    method: 'GET',
    path: '/announcements',
    scope: 'mobile',
    summary: 'List announcements to read',
    input: listQuery,
    output: pageOf(received.omit({ body: true }).extend({ excerpt: z.string() })),
  }),
  unread: route({
    method: 'GET',
    path: '/announcements/unread',
    scope: 'mobile',
    summary: 'Count unread announcements',
    input: nothing,
    output: z.object({ count: z.number() }),
  }),
  get: route({
    method: 'GET',
    path: '/announcements/:id',
    scope: 'mobile',
    summary: 'Open an announcement',
    input: withId,
    output: received,
  }),
  markRead: route({
    method: 'POST',
    path: '/announcements/:id/read',
    scope: 'mobile',
    summary: 'Mark an announcement read',
    input: withId,
    output: nothing,
  }),
};
