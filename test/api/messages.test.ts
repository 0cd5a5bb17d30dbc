import { expect, test } from 'vitest';
import { atomically } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { messageApi } from '@/shared/api/messages';
import { serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';

const server = serverForTests();
const send = (context, { id }, ...titles) =>
  notify(
    context,
    titles.map((title) => ({ employeeId: id, kind: 'announcement', title, body: '' })),
  );
const titlesOf = (messages) => messages.map(({ title }) => title);

test('a cursor gives each message once, starting from when it was first asked for', async () => {
  const ana = await (await setUpCompany(server)).hire();
  await send(server.context, ana, 'Old');
  const start = await ana.call(messageApi.collect, {});
  expect(start.messages).toEqual([]);
  await send(server.context, ana, 'First', 'Second');
  const replies = await Promise.all([1, 2, 3].map(() => ana.call(messageApi.collect, { after: start.cursor })));
  for (const { messages } of replies) expect(titlesOf(messages)).toEqual(['First', 'Second']);
  const { cursor } = replies[0];
  expect(await ana.call(messageApi.collect, { after: cursor })).toEqual({ messages: [], cursor });
  expect(await ana.call(messageApi.collect, { after: cursor + 50 })).toEqual({ messages: [], cursor });
});

test('a message that commits after one with a higher id is still collected', async () => {
  const ana = await (await setUpCompany(server)).hire();
  const first = await atomically(server.context, async (slow) => {
    await send(slow, ana, 'Slow');
    await send(server.context, ana, 'Quick');
    return ana.call(messageApi.collect, { after: 0 });
  });
  expect(titlesOf(first.messages)).toEqual(['Quick']);
  expect(titlesOf((await ana.call(messageApi.collect, { after: first.cursor })).messages)).toEqual(['Slow']);
});

test('employees list, count and mark only their own messages', async () => {
  const { hire } = await setUpCompany(server);
  const [ana, ben] = [await hire(), await hire()];
  await send(server.context, ana, 'First', 'Second', 'Third');
  await send(server.context, ben, 'For Ben');
  const unread = () => Promise.all([ana, ben].map(async ({ call }) => (await call(messageApi.unread, {})).count));
  const { rows } = await ana.call(messageApi.list, {});
  expect(titlesOf(rows)).toEqual(['Third', 'Second', 'First']);
  await ben.call(messageApi.markRead, { id: rows[0].id });
  await ana.call(messageApi.markRead, { id: rows[1].id });
  expect(await unread()).toEqual([2, 1]);
  await ana.call(messageApi.markRead, {});
  expect(await unread()).toEqual([0, 1]);
});
