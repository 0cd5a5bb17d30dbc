import { expect, test } from 'vitest';
import { enrol, uploadJpeg } from '@/dev/company/steps';
import { media } from '@/server/db/schema/media';
import { findLookalikes } from '@/server/features/enrolment/lookalikes';
import { enrolmentApi } from '@/shared/api/enrolment';
import { punchReviewApi } from '@/shared/api/punch-review';
import { DAY_MS } from '@/shared/calendar';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpBranches } from '@/test/support/branches';
import { setUpCompany } from '@/test/support/company';
import { beside, faces, farAway, retouch } from '@/test/support/faces';
import { sentMessages } from '@/test/support/messages';

const server = serverForTests();

const offer = async (employee, jpeg, consent = true) =>
  employee.call(enrolmentApi.offer, { photoUrl: await uploadJpeg(employee.call, await jpeg, 'reference'), consent });

test('enrolment refuses a poor photo, and a fourth one, and says why', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire();
  const why = async (jpeg) => (await refusalOf(enrol(hr, ana.id, await jpeg))).fields.photoUrl;
  const good = faces.own.reference();
  expect(await why(faces.nobody.selfie())).toMatch(/No face/);
  expect(await why(beside(good, faces.stranger.reference(), 1))).toMatch(/more than one face/);
  expect(await why(faces.inTheDark.selfie())).toMatch(/too dark/);
  expect(await why(retouch(good, (image) => image.blur(5)))).toMatch(/blurred/);
  expect(await why(farAway(good))).toMatch(/too small/);
  for (let count = 0; count < 3; count++) await enrol(hr, ana.id, await faces.own.selfie());
  expect(await why(good)).toMatch(/at most 3/);
});

test('an employee’s own photo needs their consent, and counts only once HR approves it', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire();
  expect((await refusalOf(offer(ana, faces.own.reference(), false))).fields).toHaveProperty('consent');
  expect((await refusalOf(offer(ana, faces.onScreen.selfie()))).message).toMatch(/live photo/);
  await offer(ana, faces.own.selfie());
  await offer(ana, faces.own.reference());
  expect(await refusalOf(ana.punch({ of: faces.own }))).toMatchObject({ code: 'not_enrolled' });

  const { rows, total } = await hr(enrolmentApi.offered, {});
  expect(total).toBe(1);
  server.clock.advance(DAY_MS);
  await hr(enrolmentApi.approve, { id: rows[0].id });
  expect((await refusalOf(hr(enrolmentApi.decline, { id: rows[0].id, reason: 'Dark' }))).message).toMatch(
    /already been approved/,
  );
  expect(await ana.call(enrolmentApi.mine, {})).toMatchObject({
    offered: null,
    enrolled: [{ consentedAt: rows[0].consentedAt }],
  });
  expect(await ana.punch({ of: faces.own })).toMatchObject({ status: 'accepted' });
});

test('a declined photo is deleted, and the employee is told why', async () => {
  const { hr, hire } = await setUpCompany(server);
  await offer(await hire(), faces.own.reference());
  const [{ id }] = (await hr(enrolmentApi.offered, {})).rows;
  await hr(enrolmentApi.decline, { id, reason: 'Take off the cap' });
  expect(await server.context.db.$count(media)).toBe(0);
  expect(await sentMessages(server)).toMatchObject([{ body: 'Take off the cap' }]);
  expect(await refusalOf(hr(enrolmentApi.approve, { id }))).toMatchObject({
    status: 404,
    message: expect.stringMatching(/declined/),
  });
});

test('one face enrolled as two employees is shown to HR, and not refused', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire({ face: faces.own });
  await enrol(hr, (await hire({ face: faces.colleague })).id, await faces.colleague.selfie());
  const ghost = await hire({ face: { reference: faces.own.selfie } });
  await findLookalikes.run(server.context);
  const { rows } = await hr(enrolmentApi.lookalikes, {});
  expect(rows.map(({ photos }) => photos.map(({ employeeId }) => employeeId))).toEqual([[ana.id, ghost.id]]);
  await hr(enrolmentApi.dismissLookalike, { id: rows[0].id });
  await findLookalikes.run(server.context);
  expect(await hr(punchReviewApi.counts, {})).toMatchObject({ lookalikes: 0 });
});

test('photos and pairs of lookalikes are only for someone who reaches all of their people', async () => {
  const { hr, manager, ana, zed, makati } = await setUpBranches(server);
  await enrol(manager, ana.id, await faces.own.reference());
  await enrol(hr, zed.id, await faces.own.selfie());
  await offer(zed, faces.colleague.reference());
  await findLookalikes.run(server.context);
  const [offered] = (await hr(enrolmentApi.offered, {})).rows;
  const [pair] = (await hr(enrolmentApi.lookalikes, {})).rows;
  expect(await manager(punchReviewApi.counts, {})).toMatchObject({ photos: 0, lookalikes: 0 });
  for (const list of [enrolmentApi.offered, enrolmentApi.lookalikes])
    expect((await manager(list, {})).rows).toEqual([]);
  for (const [route, { id }] of [
    [enrolmentApi.approve, offered],
    [enrolmentApi.dismissLookalike, pair],
    [enrolmentApi.remove, pair],
  ])
    expect(await refusalOf(manager(route, { id }))).toMatchObject({ status: 404 });
  await zed.change({ officeIds: [makati.id] });
  expect(await manager(punchReviewApi.counts, {})).toMatchObject({ photos: 1, lookalikes: 1 });
});
