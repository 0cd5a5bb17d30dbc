import { expect, test } from 'vitest';
import { messages } from '@/server/db/schema/messages';
import { announcementApi, myAnnouncementApi } from '@/shared/api/announcements';
import { companyApi } from '@/shared/api/company';
import { employeeApi } from '@/shared/api/employees';
import { employerApi } from '@/shared/api/employers';
import { messageApi } from '@/shared/api/messages';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpBranches } from '@/test/support/branches';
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

const to = (reach, ...within) => ({ ...NEWS, addressedTo: { reach, within } });

/** How many someone has in their list, unread, and as unread messages. */
const receivedBy = async ({ call }) => [
  (await call(myAnnouncementApi.list, {})).total,
  (await call(myAnnouncementApi.unread, {})).count,
  (await call(messageApi.unread, {})).count,
];

test('one for an office, a department, an employer or a pay group reaches and counts only its people', async () => {
  const { hr, hire, ana, cebu, payGroup } = await setUpBranches(server);
  const davao = await hr(officeApi.create, { ...cebu, name: 'Davao' });
  await hr(companyApi.update, { ...(await hr(companyApi.get, {})), name: 'Acme' });
  const sister = await hr(employerApi.create, { name: 'Sister' });
  const crew = await hr(payGroupApi.create, { ...payGroup, name: 'Crew', employerId: sister.id });
  const dan = await hire({ officeIds: [davao.id], department: 'Farm', payGroupId: crew.id, employerId: sister.id });
  const audiences = {
    Davao: to('offices', davao.id),
    farm: to('departments', 'farm'),
    Sister: to('employers', sister.id),
    Crew: to('payGroups', crew.id),
  };
  for (const [name, fields] of Object.entries(audiences)) {
    const { id } = await hr(announcementApi.create, fields);
    expect([await receivedBy(dan), await receivedBy(ana)]).toEqual([
      [1, 1, 1],
      [0, 0, 0],
    ]);
    for (const route of [myAnnouncementApi.get, myAnnouncementApi.markRead])
      expect(await refusalOf(ana.call(route, { id }))).toMatchObject({ status: 404 });
    await dan.call(myAnnouncementApi.markRead, { id });
    expect(await hr(announcementApi.get, { id })).toMatchObject({
      audience: 1,
      readCount: 1,
      addressedToNames: [name],
    });
    expect(await hr(announcementApi.readers, { id })).toMatchObject({ total: 1, rows: [{ id: dan.id }] });
    await hr(announcementApi.remove, { id });
  }
  for (const fields of [to('offices'), to('offices', crew.id), to('departments', 'Frm')])
    expect(Object.keys((await refusalOf(hr(announcementApi.create, fields))).fields)).toEqual(['addressedTo.within']);
});

test('a new audience is told once and the old one loses it, and a program that names none changes nothing', async () => {
  const { hr, ana, zed, makati, cebu } = await setUpBranches(server);
  let news = await hr(announcementApi.create, to('offices', makati.id));
  news = await hr(announcementApi.update, { ...news, ...to('offices', cebu.id) });
  news = await hr(announcementApi.update, { id: news.id, version: news.version, ...NEWS });
  expect([await receivedBy(ana), await receivedBy(zed)]).toEqual([
    [0, 0, 0],
    [1, 1, 1],
  ]);
  expect(JSON.stringify(await ana.call(messageApi.list, {}))).not.toContain('Payday');
  await hr(announcementApi.update, { ...news, ...to('everyone') });
  for (const person of [ana, zed]) expect(await receivedBy(person)).toEqual([1, 1, 1]);
});

test('someone who moves keeps what they were told, and finds what their new office was', async () => {
  const { hr, ana, makati, cebu } = await setUpBranches(server);
  const { id } = await hr(announcementApi.create, to('offices', makati.id));
  await hr(announcementApi.create, to('offices', cebu.id));
  await ana.change({ officeIds: [cebu.id] });
  await ana.call(myAnnouncementApi.markRead, { id });
  expect(await receivedBy(ana)).toEqual([2, 1, 0]);
  expect(await hr(announcementApi.get, { id })).toMatchObject({ audience: 0, readCount: 0 });
});

test('staff with a limited reach address and see only their own people', async () => {
  const { hr, staff, makati, cebu } = await setUpBranches(server);
  const officer = await staff({ role: 'hr_officer', reach: 'offices', within: [makati.id] });
  const own = await officer(announcementApi.create, to('offices', makati.id));
  for (const fields of [to('everyone'), to('offices', makati.id, cebu.id), to('departments', 'Sales')]) {
    expect((await refusalOf(officer(announcementApi.create, fields))).status).toBe(422);
    expect((await refusalOf(officer(announcementApi.update, { ...own, ...fields }))).status).toBe(422);
    const { id } = await hr(announcementApi.create, fields);
    for (const route of [announcementApi.get, announcementApi.readers, announcementApi.remove])
      expect((await refusalOf(officer(route, { id }))).status).toBe(404);
  }
  expect(await officer(announcementApi.list, {})).toMatchObject({ total: 1, rows: [{ id: own.id, audience: 1 }] });
});
