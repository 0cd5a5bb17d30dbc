import { readdirSync } from 'node:fs';
import { eq, is } from 'drizzle-orm';
import { MySqlTable } from 'drizzle-orm/mysql-core';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { computeDraft, findPeriodId, runPayroll, uploadJpeg } from '@/dev/company/steps';
import { selfieHashes } from '@/server/db/schema/face-checks';
import { jobs } from '@/server/db/schema/jobs';
import { media } from '@/server/db/schema/media';
import { referencePhotos } from '@/server/db/schema/reference-photos';
import { expirePersonalData } from '@/server/features/privacy/retention';
import { companyApi } from '@/shared/api/company';
import { employeeApi } from '@/shared/api/employees';
import { deletionApi, privacyApi } from '@/shared/api/privacy';
import { profileApi } from '@/shared/api/profile';
import { punchReviewApi } from '@/shared/api/punch-review';
import { requestApi } from '@/shared/api/requests';
import { timeRecordApi } from '@/shared/api/time-records';
import { DAY_MS } from '@/shared/calendar';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';

const server = serverForTests();

/** Every row of every table, with what is encrypted opened. */
async function wholeDatabase() {
  const modules = await Promise.all(
    readdirSync('server/db/schema').map((file) => import(`@/server/db/schema/${file.replace(/\.ts$/, '')}.ts`)),
  );
  const tables = modules.flatMap(Object.values).filter((value) => is(value, MySqlTable));
  const rows = await Promise.all(tables.map((table) => server.context.db.select().from(table)));
  return JSON.stringify(rows, (_field, value) => (value?.type === 'Buffer' ? undefined : value));
}

const photosOf = async ({ id }) =>
  (await server.context.db.select({ purpose: media.purpose }).from(media).where(eq(media.ownerId, id)))
    .map(({ purpose }) => purpose)
    .sort();

/** Someone with contact details, a reference photo, a checked punch and an attachment. */
async function withHistory({ hire }, face, fields = {}) {
  const person = await hire({ face, ...fields });
  const punched = await person.punch();
  const attachmentUrl = await uploadJpeg(person.call, await face.selfie(), 'attachment');
  await person.call(requestApi.file, { type: 'ob', dateFrom: '2026-06-02', reason: 'Client visit', attachmentUrl });
  return { ...person, punched };
}

test('a granted request erases every copy of their personal data, keeps their records, and tells them so', async () => {
  const company = await setUpCompany(server);
  const { hr } = company;
  const { db } = server.context;
  const ana = await withHistory(company, faces.own, {
    email: 'ana.old@example.test',
    phone: '0917 555 0101',
    address: '12 Sampaguita St',
  });
  const ben = await withHistory(company, faces.colleague);
  const { id } = await ana.call(privacyApi.askForDeletion, { reason: 'Moving abroad' });
  await ana.call(profileApi.update, { phone: '0918 555 0202' });
  await ana.change({ email: 'ana.new@example.test' });
  const undelivered = (to) => ({
    kind: 'mail',
    status: 'queued' as const,
    dueAt: new Date('2099-01-01'),
    input: { to, subject: 'Waiting', text: 'SMTP was down' },
  });
  await db.insert(jobs).values(['ana.old@example.test', 'ana.new@example.test', ben.email].map(undelivered));
  const personal = [
    'ana.old@',
    'ana.new@',
    '555 0101',
    '555 0202',
    'Sampaguita',
    `phone-of-${ana.id}`,
    'Moving abroad',
  ];
  const stillStored = async () => {
    const stored = await wholeDatabase();
    return personal.filter((text) => stored.includes(text));
  };
  expect(await stillStored()).toEqual(personal);
  const records = await hr(timeRecordApi.ofEmployee, { id: ana.id });

  await hr(deletionApi.grant, { id });

  expect((await server.inbox.take('ana.new@example.test', 'was erased')).text).toMatch(
    /time and payroll records for 3 years/,
  );
  // The notice itself holds their address until its job has ended.
  await vi.waitFor(async () => expect(await stillStored()).toEqual([]), { timeout: 15_000, interval: 200 });
  expect(await photosOf(ana)).toEqual([]);
  for (const table of [referencePhotos, selfieHashes])
    expect(await db.$count(table, eq(table.employeeId, ana.id))).toBe(0);
  expect(await hr(punchReviewApi.get, { id: ana.punched.id })).toMatchObject({
    status: 'accepted',
    fix: null,
    distanceM: null,
    faceScore: null,
    selfieUrl: null,
  });
  expect(await hr(timeRecordApi.ofEmployee, { id: ana.id })).toEqual(records);
  expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({ name: ana.name, faceEnrolled: false });
  expect(await refusalOf(ana.call(profileApi.get, {}))).toMatchObject({ status: 401 });

  expect(await photosOf(ben)).toEqual(['attachment', 'reference', 'selfie']);
  expect((await hr(punchReviewApi.get, { id: ben.punched.id })).fix).not.toBeNull();
  expect(await wholeDatabase()).toContain(`"to":"${ben.email}"`);
});

test('a request waits once, can be withdrawn or declined with a reason, and is decided only once', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire();
  const ask = () => ana.call(privacyApi.askForDeletion, {});
  const [first, again] = await Promise.all([ask(), ask()]);
  expect(again.id).toBe(first.id);
  await ana.call(privacyApi.withdraw, {});
  expect(await refusalOf(hr(deletionApi.grant, { id: first.id }))).toMatchObject({ status: 409 });

  const { id } = await ask();
  expect(await hr(deletionApi.list, {})).toMatchObject({
    rows: [{ id, status: 'pending', stillEmployed: true }, { status: 'withdrawn' }],
  });
  await hr(deletionApi.decline, { id, remark: 'A labour case is open.' });
  expect((await ana.call(privacyApi.notice, {})).request).toMatchObject({
    status: 'declined',
    remark: 'A labour case is open.',
  });
  expect((await ana.call(profileApi.get, {})).email).toBe(ana.email);
});

test('an administrator’s data is not erased, which would lock them out', async () => {
  const { hr, admin } = await setUpCompany(server);
  const { id } = await hr(deletionApi.record, { employeeId: admin.id });
  expect(await refusalOf(hr(deletionApi.grant, { id }))).toMatchObject({ code: 'is_administrator' });
  expect(await hr(deletionApi.list, {})).toMatchObject({ rows: [{ status: 'pending' }] });
});

test('selfies and locations expire when the notice says, and unused uploads after two days', async () => {
  const company = await setUpCompany(server);
  const { hr } = company;
  await hr(companyApi.update, { selfieRetentionDays: 10 });
  const ana = await withHistory(company, faces.own);
  expect((await ana.call(privacyApi.notice, {})).company.selfieRetentionDays).toBe(10);
  for (const purpose of ['attachment', 'reference', 'selfie'] as const)
    await uploadJpeg(ana.call, await faces.own.selfie(), purpose);
  async function afterDays(days) {
    server.clock.advance(days * DAY_MS);
    await expirePersonalData.run(server.context, undefined, async () => {});
    return { photos: await photosOf(ana), ...(await hr(punchReviewApi.get, { id: ana.punched.id })) };
  }

  expect((await afterDays(1.5)).photos).toHaveLength(6);
  expect(await afterDays(8)).toMatchObject({
    photos: ['attachment', 'reference', 'selfie'],
    selfieUrl: expect.any(String),
    fix: { accuracyM: 15 },
  });
  expect(await afterDays(1)).toMatchObject({
    photos: ['attachment', 'reference'],
    selfieUrl: null,
    fix: null,
    distanceM: null,
    status: 'accepted',
  });
});

test('the download holds their own records and photos, with no draft payslip and nothing of anyone else', async () => {
  const company = await setUpCompany(server);
  const { hr, payGroup } = company;
  const ana = await withHistory(company, faces.own, { sss: '3412345678' });
  const ben = await withHistory(company, faces.colleague);
  server.clock.set(manila('2026-06-17 09:00'));
  await runPayroll(hr, payGroup.id, '2026-06-01');
  await computeDraft(hr, await findPeriodId(hr, payGroup.id, '2026-06-16'));

  const files = unzipSync((await ana.call(privacyApi.download, {})).bytes);
  const json = strFromU8(files['my-data.json']);
  expect(JSON.parse(json)).toMatchObject({
    employee: { sss: '3412345678' },
    punches: [{ id: ana.punched.id, accuracyM: 15 }],
    requests: [{ reason: 'Client visit' }],
    payslips: [{ end: '2026-06-15' }],
  });
  expect(json).not.toContain(ben.id);
  expect(
    Object.keys(files)
      .map((name) => name.replace(/[^/]+\.jpg$/, ''))
      .sort(),
  ).toEqual(['my-data.json', 'photos/attachment/', 'photos/reference/', 'photos/selfie/']);
});
