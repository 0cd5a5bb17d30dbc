import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { messages } from '@/server/db/schema/messages';
import { atomically } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { announcementApi } from '@/shared/api/announcements';
import { messageApi } from '@/shared/api/messages';
import { privacyApi } from '@/shared/api/privacy';
import { serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';

const server = serverForTests();
const send = (context, { id }, ...titles) =>
  notify(
    context,
    titles.map((title) => ({ employeeId: id, kind: 'announcement', phrase: ['announcement', title, ''] })),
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

test('a message comes in words and as data, and one from an earlier release keeps its text', async () => {
  const ana = await (await setUpCompany(server)).hire();
  const earlier = { title: 'Your payslip is ready', body: 'For 16–31 May 2026' };
  const envelope = { employeeId: ana.id, kind: 'payslip' };
  await server.context.db.insert(messages).values({ ...envelope, ...earlier, sentAt: server.clock.now() });
  await notify(server.context, [{ ...envelope, phrase: ['tax_form_ready', 2025] }]);

  const expected = [
    { ...earlier, key: null, values: [] },
    { title: 'Your BIR 2316 for 2025 is ready', key: 'tax_form_ready', values: [2025] },
  ];
  expect((await ana.call(messageApi.list, {})).rows.toReversed()).toMatchObject(expected);
  expect((await ana.call(messageApi.collect, { after: 0 })).messages).toMatchObject(expected);
  const files = unzipSync((await ana.call(privacyApi.download, {})).bytes);
  expect(JSON.parse(strFromU8(files['my-data.json'])).messages).toMatchObject(expected);
});

test('a withdrawn announcement leaves no text in a message from an earlier release', async () => {
  const { hr } = await setUpCompany(server);
  const { db } = server.context;
  const text = { title: 'Sent by mistake', body: 'A private matter' };
  const { id } = await hr(announcementApi.create, text);
  await db.update(messages).set({ ...text, phrase: null });
  await hr(announcementApi.archive, { id, archived: true });
  expect(await db.select().from(messages)).toMatchObject([
    { phrase: ['announcement_withdrawn'], title: null, body: null },
  ]);
});
