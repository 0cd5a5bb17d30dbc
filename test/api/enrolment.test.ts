import { expect, test } from 'vitest';
import { enrol, uploadJpeg } from '@/dev/company/steps';
import { media } from '@/server/db/schema/media';
import { recentFaces, referencePhotos } from '@/server/db/schema/reference-photos';
import { findLookalikes } from '@/server/features/enrolment/lookalikes';
import { renewReferences } from '@/server/features/enrolment/renewal';
import { loadTemplates } from '@/server/features/enrolment/templates';
import { expirePersonalData } from '@/server/features/privacy/retention';
import { recognise } from '@/server/rules/punches/recognise';
import { enrolmentApi, PHOTO_FIELDS, photosIn } from '@/shared/api/enrolment';
import { punchReviewApi } from '@/shared/api/punch-review';
import { DAY_MS } from '@/shared/calendar';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpBranches } from '@/test/support/branches';
import { setUpCompany } from '@/test/support/company';
import { beside, faces, farAway, masked, retouch, rotated } from '@/test/support/faces';
import { sentMessages } from '@/test/support/messages';
import { carefulCaller } from '@/test/support/previews';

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
  expect(await why(masked())).toMatch(/no mask/);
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

async function setOf(call, ...people) {
  const photos = { consent: true };
  for (const [index, person] of people.entries())
    photos[PHOTO_FIELDS[index]] = await uploadJpeg(call, await person.selfie(), 'reference');
  return photos;
}

test('three photos go to HR as one offer, with only a poor one retaken, and replace the old photo', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire({ face: faces.own });
  const first = await setOf(ana.call, faces.own, faces.stranger, faces.own);
  expect((await refusalOf(ana.call(enrolmentApi.offer, first))).fields).toEqual({
    secondPhotoUrl: expect.stringMatching(/doesn’t look like/),
  });
  const retaken = { ...first, secondPhotoUrl: (await setOf(ana.call, faces.own)).photoUrl };
  await ana.call(enrolmentApi.offer, retaken);

  server.clock.advance(3 * DAY_MS);
  await expirePersonalData.run(server.context);
  const { rows } = await hr(enrolmentApi.offered, {});
  expect(rows.map(photosIn)).toEqual([photosIn(retaken)]);
  await hr(enrolmentApi.approve, { id: rows[0].id });
  expect((await hr(enrolmentApi.list, { id: ana.id })).map(({ photoUrl }) => photoUrl)).toEqual(photosIn(retaken));
  expect(await server.context.db.$count(media)).toBe(3);
  expect(await ana.punch()).toMatchObject({ status: 'accepted' });
});

test('HR’s photos are enrolled all or none', async () => {
  const { hr, hire } = await setUpCompany(server);
  const { id } = await hire();
  const photos = await setOf(hr, faces.own, faces.nobody);
  const { fields } = await refusalOf(hr(enrolmentApi.add, { id, ...photos, thirdPhotoUrl: photos.photoUrl }));
  expect(fields).toEqual({
    secondPhotoUrl: expect.stringMatching(/No face/),
    thirdPhotoUrl: expect.stringMatching(/twice/),
  });
  expect(await hr(enrolmentApi.list, { id })).toEqual([]);
});

test('HR is asked first about a photo of someone else, and not about another of the same person', async () => {
  const { admin, hr, hire } = await setUpCompany(server);
  const { id } = await hire({ face: faces.own });
  const app = await carefulCaller(server, admin.id);
  const { questions } = await app.lastLook(enrolmentApi.add, { id, ...(await setOf(hr, faces.stranger)) });
  expect(questions).toMatchObject([{ key: 'another_face' }]);
  await app.save(enrolmentApi.add, { id, ...(await setOf(hr, faces.own)) });
  expect(await hr(enrolmentApi.list, { id })).toHaveLength(2);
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

test('HR’s reason for declining stays until other photos are sent or enrolled', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire();
  const reasonShown = async () => (await ana.call(enrolmentApi.mine, {})).declinedFor;
  async function decline(reason) {
    await hr(enrolmentApi.decline, { id: (await hr(enrolmentApi.offered, {})).rows[0].id, reason });
    expect(await reasonShown()).toBe(reason);
  }
  await offer(ana, faces.own.reference());
  await decline('Take off the cap. Face the window.');
  await offer(ana, faces.own.reference());
  expect(await reasonShown()).toBeNull();
  await decline('Come to HR, and we will take them.');
  server.clock.advance(DAY_MS);
  await enrol(hr, ana.id, await faces.own.reference());
  expect(await reasonShown()).toBeNull();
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

test('people enrolled from across the room, or upside down, are each recognised, and a stranger is not', async () => {
  const { hire } = await setUpCompany(server);
  const ana = await hire({ face: { reference: () => farAway(faces.own.reference(), 240, 460) } });
  const ben = await hire({ face: { reference: () => rotated(faces.colleague.reference(), 180) } });
  const templates = await loadTemplates(server.context, [ana.id, ben.id, (await hire()).id]);
  const who = async (person) =>
    recognise((await server.context.faces.read(await person.selfie())).embedding, templates);
  expect([await who(faces.own), await who(faces.colleague), await who(faces.stranger)]).toEqual([
    ana.id,
    ben.id,
    undefined,
  ]);
});

test('a day’s first strong selfie joins the template, until it is voided, outdone or erased', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire({ face: faces.own });
  const mean = async () => (await loadTemplates(server.context, [ana.id])).get(ana.id).mean;
  const kept = () => server.context.db.$count(recentFaces);
  const enrolled = await mean();

  await ana.punch({ of: faces.stranger });
  await ana.punch({ mocked: true });
  expect(await kept()).toBe(0);
  const { id } = await ana.punch();
  await ana.punch({ type: 'out' });
  expect(await kept()).toBe(1);
  expect(await mean()).not.toEqual(enrolled);
  await hr(punchReviewApi.void, { id, reason: 'Her twin' });
  expect(await mean()).toEqual(enrolled);

  for (let day = 0; day < 4; day++) {
    server.clock.advance(DAY_MS);
    await ana.punch();
  }
  expect(await kept()).toBe(3);
  server.clock.advance(89.5 * DAY_MS);
  await expirePersonalData.run(server.context);
  expect(await kept()).toBe(1);
  await hr(enrolmentApi.remove, (await hr(enrolmentApi.list, { id: ana.id }))[0]);
  expect(await kept()).toBe(0);
});

test('a photo that an earlier release read badly is read again', async () => {
  const ana = await (await setUpCompany(server)).hire({ face: faces.own });
  const { embedding } = await server.context.faces.read(await faces.stranger.reference());
  await server.context.db.update(referencePhotos).set({ revision: 1, embedding });
  await renewReferences.run(server.context);
  expect(await ana.punch()).toMatchObject({ status: 'accepted' });
  expect(await server.context.db.select().from(referencePhotos)).toMatchObject([{ revision: 2 }]);
});
