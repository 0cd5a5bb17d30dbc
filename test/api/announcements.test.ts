import { expect, test } from 'vitest';
import { messages } from '@/server/db/schema/messages';
import { announcementApi, myAnnouncementApi } from '@/shared/api/announcements';
import { employeeApi } from '@/shared/api/employees';
import { messageApi } from '@/shared/api/messages';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';

const server = serverForTests();
const NEWS = { title: 'Payday moves', body: 'It is on Friday.\n'.repeat(200) };

test('publishing tells everyone employed once, and an edit tells nobody', async () => {
  const { hr, hire, admin } = await setUpCompany(server);
  const ana = await hire();
  await hr(employeeApi.archive, { id: (await hire()).id, archived: true });
  const published = await hr(announcementApi.create, NEWS);
  await hr(announcementApi.update, { ...published, title: 'Payday has moved' });
  const sent = (await server.context.db.select().from(messages)).filter(({ subjectId }) => subjectId === published.id);
  expect(sent.map(({ employeeId }) => employeeId).sort()).toEqual([admin.id, ana.id].sort());
});

test('its message follows a correction, and quotes nothing once it is deleted', async () => {
  const { hr, hire } = await setUpCompany(server);
  const { call } = await hire();
  const { id } = await hr(announcementApi.update, { ...(await hr(announcementApi.create, NEWS)), body: 'Thursday.' });
  expect((await call(messageApi.list, {})).rows).toMatchObject([{ body: 'Thursday.', readAt: null }]);
  await hr(announcementApi.remove, { id });
  expect(JSON.stringify(await call(messageApi.list, {}))).not.toMatch(/Payday|Thursday/);
  expect(await call(messageApi.unread, {})).toEqual({ count: 0 });
});

test('reading one clears only the reader’s badge, and HR sees who has', async () => {
  const { hr, hire } = await setUpCompany(server);
  const [ana, ben] = [await hire(), await hire()];
  const { id } = await hr(announcementApi.create, NEWS);
  await Promise.all([ana.call(myAnnouncementApi.markRead, { id }), ana.call(myAnnouncementApi.markRead, { id })]);

  for (const [{ call }, read] of [
    [ana, true],
    [ben, false],
  ] as const) {
    expect(await call(myAnnouncementApi.unread, {})).toEqual({ count: read ? 0 : 1 });
    expect(await call(messageApi.unread, {})).toEqual({ count: read ? 0 : 1 });
    expect(await call(myAnnouncementApi.list, {})).toMatchObject({ total: 1, rows: [{ id, read }] });
  }
  expect(await hr(announcementApi.get, { id })).toMatchObject({ readCount: 1, audience: 3 });
  expect(await hr(announcementApi.readers, { id, read: true })).toMatchObject({ total: 1, rows: [{ id: ana.id }] });
  expect(await hr(announcementApi.readers, { id, read: false })).toMatchObject({ total: 2 });

  await hr(employeeApi.archive, { id: ana.id, archived: true });
  expect(await hr(announcementApi.get, { id })).toMatchObject({ readCount: 0, audience: 2 });
});

test('an archived announcement is gone for employees', async () => {
  const { hr, hire } = await setUpCompany(server);
  const { call } = await hire();
  const { id } = await hr(announcementApi.create, NEWS);
  await hr(announcementApi.archive, { id, archived: true });
  expect(await call(myAnnouncementApi.list, {})).toEqual({ rows: [], total: 0 });
  expect(await call(myAnnouncementApi.unread, {})).toEqual({ count: 0 });
  expect(await refusalOf(call(myAnnouncementApi.get, { id }))).toMatchObject({ status: 404 });
});
