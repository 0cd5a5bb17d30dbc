import { z } from 'zod';
import { id, instant, queryNumber, wholeNumber } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';

const LARGEST = 10 ** 15;

const message = z.object({
  id: z.number(),
  /** `approval` waits for the reader's decision, `request` is other news of requests, and `punch` of their time records. */
  kind: z.enum(['approval', 'request', 'announcement', 'payslip', 'punch', 'profile']),
  subjectId: id.nullable(),
  title: z.string(),
  body: z.string(),
  /** What `title` and `body` were worded from. A message from before release 1.2.0 has no key. */
  key: z.string().nullable(),
  values: z.array(z.unknown()),
  sentAt: instant,
  readAt: instant.nullable(),
});
export type Message = z.input<typeof message>;

export const messageApi = {
  list: route({
    method: 'GET',
    path: '/messages',
    scope: 'mobile',
    summary: 'List own messages, newest first',
    input: listQuery.pick({ offset: true, limit: true }),
    output: pageOf(message),
  }),
  unread: route({
    method: 'GET',
    path: '/messages/unread',
    scope: 'mobile',
    summary: 'Count own unread messages',
    input: nothing,
    output: z.object({ count: z.number() }),
  }),
  collect: route({
    method: 'GET',
    path: '/messages/new',
    scope: 'mobile',
    summary: 'Collect the messages after a cursor. With no cursor, get one that starts now',
    input: z.object({ after: queryNumber(0, LARGEST).optional() }),
    output: z.object({ messages: z.array(message), cursor: z.number() }),
  }),
  markRead: route({
    method: 'POST',
    path: '/messages/read',
    scope: 'mobile',
    summary: 'Mark one own message as read, or all of them',
    input: z.object({ id: wholeNumber(1, LARGEST).optional() }),
    output: nothing,
  }),
};
