import { randomUUID } from 'node:crypto';
import { like } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { clientFor } from '@/dev/company/actors';
import { honestSubmission, uploadJpeg } from '@/dev/company/steps';
import { declaredRoutes } from '@/scripts/contract';
import { auditEntries } from '@/server/db/schema/audit';
import { employees } from '@/server/db/schema/employees';
import { media } from '@/server/db/schema/media';
import { punches } from '@/server/db/schema/punches';
import { reviewerCodes, reviewerPunches } from '@/server/db/schema/store-review';
import { forgetExpiredAccess } from '@/server/features/accounts/expiry';
import { closeReviewAccount, openReviewAccount, REVIEWER } from '@/server/features/accounts/reviewers';
import { reviewerHandlers } from '@/server/features/store-review';
import { announcementApi } from '@/shared/api/announcements';
import { auditApi } from '@/shared/api/audit';
import { authApi } from '@/shared/api/auth';
import { companyApi } from '@/shared/api/company';
import { privacyApi } from '@/shared/api/privacy';
import { profileApi } from '@/shared/api/profile';
import { punchApi } from '@/shared/api/punches';
import { timeRecordApi } from '@/shared/api/time-records';
import { DAY_MS, HOUR_MS } from '@/shared/calendar';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';

const server = serverForTests();

const CUPERTINO = { lat: 37.3349, lng: -122.009 };
const COMPANY = 'Santos & <b>Sons</b>';

async function signIn(code) {
  const credentials = { email: REVIEWER.email, code };
  expect((await server.anonymous(authApi.checkCode, credentials)).opensAdminArea).toBe(false);
  return clientFor(server, (await server.anonymous(authApi.verify, { ...credentials, deviceId: 'iPad' })).token);
}

async function punch(call, type) {
  const selfieUrl = await uploadJpeg(call, await faces.stranger.selfie(), 'selfie');
  const submission = { ...honestSubmission(CUPERTINO, server.clock.now(), selfieUrl), type };
  await call(punchApi.submit, submission);
  return call(punchApi.submit, submission);
}

async function namedCompany() {
  const company = await setUpCompany(server);
  await company.hr(companyApi.update, { ...(await company.hr(companyApi.get, {})), name: COMPANY });
  return company;
}

test('a reviewer clocks in and out from anywhere at any hour, and the company’s records hold none of it', async () => {
  const { db } = server.context;
  const { code } = await openReviewAccount(server.context, 14);
  const [reviewer, another] = [await signIn(code), await signIn(code)];
  server.clock.set(manila('2026-06-01 23:10'));
  expect((await punch(reviewer, 'in')).status).toBe('accepted');
  server.clock.advance(2 * HOUR_MS);
  await punch(reviewer, 'out');

  await reviewer(profileApi.setLanguage, { language: 'fil' });
  const day = await reviewer(timeRecordApi.myDay, { date: '2026-06-01' });
  expect(day).toMatchObject({ regularMin: 120, lateMin: 0, punches: [{ type: 'in' }, { type: 'out' }] });
  expect((await another(punchApi.timeClock, {})).punches).toEqual([]);
  for (const table of [employees, punches, media]) expect(await db.$count(table)).toBe(0);
});

test('no route shows a reviewer anything of the company, and the code opens no admin area', async () => {
  const { hr, hire } = await namedCompany();
  const ana = await hire();
  await hr(announcementApi.create, { title: 'Merger', body: 'Not public yet' });
  const { code } = await openReviewAccount(server.context, 14);
  const credentials = { email: REVIEWER.email, code };
  const { token } = await server.anonymous(authApi.verify, { ...credentials, deviceId: 'iPad' });

  for (const route of Object.values(await declaredRoutes())) {
    const { method, path } = route;
    const filled = path.replace(':date', '2026-06-01').replace(/:\w+/g, ana.id);
    const answer = await fetch(server.url + filled, { method, headers: { Authorization: `Bearer ${token}` } });
    const isTheirs = reviewerHandlers.some((handler) => handler.route.path === path && handler.route.method === method);
    expect(answer.status === 403, `${method} ${path}`).toBe(!isTheirs);
    expect(answer.status).toBeLessThan(500);
    expect(await answer.text()).not.toMatch(/Santos|Merger|Makati|Cruz|Helen|Day shift/);
  }
  expect((await refusalOf(server.anonymous(authApi.verifyAdmin, credentials))).status).toBe(422);
  const asAna = { email: ana.email, code, deviceId: randomUUID() };
  expect((await refusalOf(server.anonymous(authApi.verify, asAna))).status).toBe(422);
});

test('the account and each sign-in are in the audit log, and the code is stored nowhere', async () => {
  const { db } = server.context;
  const { hr } = await setUpCompany(server);
  const { code } = await openReviewAccount(server.context, 14);
  await signIn(code);
  const log = JSON.stringify(await hr(auditApi.list, {}));
  expect(log).toContain('Open the store review account');
  expect(log).toContain('Sign in to the store review account');
  const entries = await db.select().from(auditEntries).where(like(auditEntries.action, '%review%'));
  expect(code).toMatch(/^\d{16}$/);
  expect(JSON.stringify([entries, await db.select().from(reviewerCodes)])).not.toContain(code);
});

test.each([
  ['expires', () => server.clock.advance(3 * DAY_MS)],
  ['is closed', () => closeReviewAccount(server.context)],
  ['gets a new code', () => openReviewAccount(server.context, 3)],
])('when the account %s, its code, sessions and punches end', async (_, end) => {
  const { code } = await openReviewAccount(server.context, 3);
  const reviewer = await signIn(code);
  await punch(reviewer, 'in');
  await end();
  expect((await refusalOf(reviewer(profileApi.get, {}))).status).toBe(401);
  expect((await refusalOf(signIn(code))).fields).toHaveProperty('code');
  await forgetExpiredAccess.run(server.context);
  expect(await server.context.db.$count(reviewerPunches)).toBe(0);
});

test('anyone can read the privacy notice, on a page where the company’s name stays text', async () => {
  await namedCompany();
  const answer = await fetch(server.url + privacyApi.publicNotice.path);
  expect(answer.headers.get('content-type')).toBe('text/html; charset=utf-8');
  const page = await answer.text();
  expect(page).toContain('Santos &amp; &lt;b&gt;Sons&lt;/b&gt; keeps it on its own server');
  expect(page).toContain('erased after 90 days');
});
