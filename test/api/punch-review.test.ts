import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { clientFor, sessionOf } from '@/dev/company/actors';
import { honestSubmission, uploadJpeg } from '@/dev/company/steps';
import { auditEntries } from '@/server/db/schema/audit';
import { factChanges } from '@/server/db/schema/fact-changes';
import { messageApi } from '@/shared/api/messages';
import { punchReviewApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { timeRecordApi } from '@/shared/api/time-records';
import { DAY_MS } from '@/shared/calendar';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { sentMessages } from '@/test/support/messages';

const server = serverForTests();

async function setUp() {
  const company = await setUpCompany(server);
  return { ...company, ana: await company.hire({ face: faces.own }) };
}
const logged = (action) => server.context.db.select().from(auditEntries).where(eq(auditEntries.action, action));
const told = async () => (await sentMessages(server)).map(({ title }) => title);
const firstIn = async (employee) => (await employee.call(timeRecordApi.myDay, { date: '2026-06-01' })).firstIn;

test('a rejected punch that is sent to HR and accepted counts at its own time, with the reason logged', async () => {
  const { hr, ana } = await setUp();
  server.clock.set(manila('2026-06-01 07:58'));
  const { id } = await ana.punch({ of: faces.stranger });
  await ana.call(punchReviewApi.appeal, { id });
  expect(await hr(punchReviewApi.counts, {})).toMatchObject({ punches: 1 });
  expect(await hr(punchReviewApi.get, { id })).toMatchObject({
    marks: ['appealed'],
    selfieUrl: expect.stringMatching(/^\/media\//),
    referenceUrls: [expect.any(String)],
    faceScore: expect.any(Number),
    office: { name: 'Makati', radiusM: 100 },
    fix: { accuracyM: 15 },
    deviceModel: 'Stand-in phone',
  });

  server.clock.set(manila('2026-06-01 11:00'));
  await server.context.db.delete(factChanges);
  await hr(punchReviewApi.accept, { id, reason: 'I saw her at the gate' });
  expect(await firstIn(ana)).toBe('2026-06-01T07:58:00.000+08:00');
  expect(await server.context.db.$count(factChanges)).toBe(1);
  expect(await logged('Accept punch')).toMatchObject([
    { employeeId: ana.id, change: { after: { reason: 'I saw her at the gate' } } },
  ]);
  expect(await told()).toContain('Your clock-in was accepted by HR');
  expect((await hr(punchReviewApi.queue, {})).total).toBe(0);
});

test('a voided punch leaves the time record, and of two voids at once one wins', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire();
  await ana.enter('2026-06-01 07:50 in');
  const [{ id }] = (await hr(punchReviewApi.list, {})).rows;
  expect(await refusalOf(hr(punchReviewApi.void, { id, reason: ' ' }))).toMatchObject({ status: 422 });
  await server.context.db.delete(factChanges);
  const both = await Promise.allSettled([1, 2].map(() => hr(punchReviewApi.void, { id, reason: 'Wrong person' })));
  expect(both.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await server.context.db.$count(factChanges)).toBe(1);
  expect(await firstIn(ana)).toBeNull();
});

test('only its owner can send a punch to HR, only if it was rejected, and only once', async () => {
  const { hr, hire, ana } = await setUp();
  const [accepted, { id }] = [await ana.punch(), await ana.punch({ of: faces.nobody })];
  expect(await refusalOf((await hire()).call(punchReviewApi.appeal, { id }))).toMatchObject({ status: 404 });
  expect(await refusalOf(ana.call(punchReviewApi.appeal, { id: accepted.id }))).toMatchObject({ code: 'not_rejected' });
  await ana.call(punchReviewApi.appeal, { id });
  await ana.call(punchReviewApi.appeal, { id });
  await hr(punchReviewApi.uphold, { id });
  expect(await refusalOf(ana.call(punchReviewApi.appeal, { id }))).toMatchObject({ code: 'already_decided' });
  expect(await hr(punchReviewApi.get, { id })).toMatchObject({ status: 'rejected', inReview: false });
  expect(await told()).toContain('Your clock-in stays rejected');
});

test('a message about a night shift’s clock-out leads to the day that the shift began, which shows the appeal', async () => {
  const { hr, hire } = await setUpCompany(server, { shift: { start: '22:00', end: '06:00' } });
  const noel = await hire({ face: faces.own });
  server.clock.set(manila('2026-06-02 06:01'));
  const { id } = await noel.punch({ type: 'out', of: faces.nobody });
  const dayWith = (appeal) => ({ date: '2026-06-01', punches: [{ id, appeal }] });
  expect(await noel.call(timeRecordApi.dayOfPunch, { id })).toMatchObject(dayWith(null));
  await noel.call(punchReviewApi.appeal, { id });
  expect(await noel.call(timeRecordApi.dayOfPunch, { id })).toMatchObject(dayWith('waiting'));
  await hr(punchReviewApi.uphold, { id });
  const [{ subjectId }] = (await noel.call(messageApi.list, {})).rows;
  expect(await noel.call(timeRecordApi.dayOfPunch, { id: subjectId })).toMatchObject(dayWith('declined'));
  expect(await refusalOf((await hire()).call(timeRecordApi.dayOfPunch, { id }))).toMatchObject({ status: 404 });
});

test('HR sees who was refused often this month', async () => {
  const { hr, ana } = await setUp();
  await ana.punch({ of: faces.nobody });
  await hr(punchReviewApi.accept, { id: (await ana.punch({ of: faces.stranger })).id, reason: 'It is her' });
  expect((await hr(punchReviewApi.oftenRefused, {})).total).toBe(0);
  const { at } = await ana.punch({ of: faces.nobody });
  expect((await hr(punchReviewApi.oftenRefused, {})).rows).toMatchObject([
    { employeeId: ana.id, refusals: 3, reasons: ['face_mismatch', 'no_face'], latestAt: at },
  ]);
  server.clock.advance(32 * DAY_MS);
  expect((await hr(punchReviewApi.oftenRefused, {})).total).toBe(0);
});

test('a punch from a browser is labelled, and HR can filter on that', async () => {
  const { hr, hire, office, ana } = await setUp();
  const ben = await hire({ face: faces.colleague });
  const browser = clientFor(server, (await sessionOf(server, ben.id, 'mobile', { browser: true })).token);
  const selfieUrl = await uploadJpeg(browser, await faces.colleague.selfie(), 'selfie');
  await browser(punchApi.submit, honestSubmission(office, server.clock.now(), selfieUrl));
  await ana.punch();
  expect((await hr(punchReviewApi.list, {})).total).toBe(2);
  expect((await hr(punchReviewApi.list, { source: 'browser' })).rows).toMatchObject([{ employeeId: ben.id }]);
  expect((await hr(punchReviewApi.list, { weeksAgo: 1 })).total).toBe(0);
});
