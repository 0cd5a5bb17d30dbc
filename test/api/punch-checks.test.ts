import { afterEach, describe, expect, test, vi } from 'vitest';
import { clientFor } from '@/dev/company/actors';
import { honestSubmission, uploadJpeg } from '@/dev/company/steps';
import { auditEntries } from '@/server/db/schema/audit';
import { signInOnDevice } from '@/server/features/accounts/device-limit';
import { findEmployee } from '@/server/features/employees/lookup';
import { faceCheckApi } from '@/shared/api/face-check';
import { officeApi } from '@/shared/api/offices';
import { punchReviewApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { MINUTE_MS } from '@/shared/calendar';
import { placeNorthOf } from '@/shared/geofence';
import { refusalOf, serverForTests } from '@/test/support/api';
import { MAKATI, manila, setUpCompany } from '@/test/support/company';
import { beside, faces, farAway, retouch, rotated } from '@/test/support/faces';

const server = serverForTests();

async function setUp() {
  const company = await setUpCompany(server);
  return { ...company, ana: await company.hire({ face: faces.own }) };
}

const showing = (jpeg) => ({ of: { selfie: () => jpeg } });
const resultOf = (punching) => punching.then(({ status, rejectReason }) => rejectReason ?? status);
const turnsOf = async (employee) => (await employee.call(punchApi.timeClock, {})).headTurns;
const answer = async (employee, turn, photo = faces.own.turned(turn.side)) => ({
  headTurnId: turn.id,
  headTurnUrl: await uploadJpeg(employee.call, await photo, 'selfie'),
});

function takenAgo(minutes) {
  const now = server.clock.now();
  const { capturedAt, clock } = honestSubmission(MAKATI, new Date(+now - minutes * MINUTE_MS), undefined, now);
  return { capturedAt, clock };
}

describe('a selfie', () => {
  test('that was sent before is refused, even re-encoded, and so is the reference photo', async () => {
    const { ana } = await setUp();
    const selfie = faces.own.selfie();
    const atOnce = await Promise.all([1, 2].map(() => resultOf(ana.punch(showing(selfie)))));
    expect(atOnce.sort()).toEqual(['accepted', 'reused_selfie']);
    expect(await resultOf(ana.punch(showing(retouch(selfie, (image) => image.resize(400)))))).toBe('reused_selfie');
    expect(await resultOf(ana.punch(showing(faces.own.reference())))).toBe('reused_selfie');
    expect(await resultOf(ana.punch())).toBe('accepted');
  });

  test('from a rejected punch passes on a retry at once, but not later', async () => {
    const { ana } = await setUp();
    const [retried, kept] = [showing(faces.own.selfie()), showing(faces.own.selfie())];
    for (const selfie of [retried, kept]) await ana.punch({ ...selfie, accuracyM: 500 });
    expect(await resultOf(ana.punch(retried))).toBe('accepted');
    server.clock.advance(60 * MINUTE_MS);
    expect(await resultOf(ana.punch(kept))).toBe('reused_selfie');
  });

  test('that fails gets advice that fits, and a dark one is never called a fake', async () => {
    const { ana } = await setUp();
    expect(await resultOf(ana.punch({ of: faces.inTheDark }))).toBe('too_dark');
    expect(await turnsOf(ana)).toEqual([]);
    expect(await resultOf(ana.punch(showing(retouch(faces.stranger.reference(), (image) => image.blur(5)))))).toBe(
      'blurred',
    );
    expect(await resultOf(ana.punch(showing(farAway(faces.stranger.reference()))))).toBe('too_far');
  });

  test('that leans, or lies any way up, matches its own person only, and counts once', async () => {
    const { ana } = await setUp();
    for (const degrees of [40, 90, 180, 270])
      expect(await resultOf(ana.punch(showing(rotated(faces.own.selfie(), degrees)))), `${degrees}°`).toBe('accepted');
    expect(await resultOf(ana.punch(showing(rotated(faces.own.reference(), 90))))).toBe('reused_selfie');
    expect(await resultOf(ana.punch(showing(rotated(faces.stranger.selfie(), 270))))).toBe('face_mismatch');
  });

  test('with a second face is refused, but not with a distant passer-by', async () => {
    const { ana } = await setUp();
    const withStranger = (size) =>
      resultOf(ana.punch(showing(beside(faces.own.reference(), faces.stranger.reference(), size))));
    expect(await withStranger(1)).toBe('multiple_faces');
    expect(await withStranger(0.25)).toBe('accepted');
  });
});

describe('a head turn', () => {
  test('is owed after a picture on a screen, until one is made', async () => {
    const { ana } = await setUp();
    expect(await turnsOf(ana)).toEqual([]);
    expect(await resultOf(ana.punch({ of: faces.onScreen }))).toBe('not_live');
    expect(await resultOf(ana.punch())).toBe('head_turn_needed');
    expect(await resultOf(ana.punch(await answer(ana, (await turnsOf(ana))[0])))).toBe('accepted');
    expect(await turnsOf(ana)).toEqual([]);
    expect(await resultOf(ana.punch())).toBe('accepted');
  });

  test('must be the same person, to the side that the server chose, and counts once', async () => {
    const { hr, hire, office, ana } = await setUp();
    await hr(faceCheckApi.setOffice, { id: office.id, required: true });
    expect(await hr(faceCheckApi.offices, {})).toEqual([{ id: office.id, name: 'Makati', required: true }]);
    const [first, second, third, fourth] = await turnsOf(ana);
    const attempt = async (turn, photo?) => resultOf(ana.punch(await answer(ana, turn, photo)));
    const tiltedPrint = retouch(faces.own.selfie(), (image) => image.affine([0.75, 0, 0, 1]));

    expect(await attempt(first, faces.own.turned(first.side === 'left' ? 'right' : 'left'))).toBe('head_turn_failed');
    expect(await attempt(second, tiltedPrint)).toBe('head_turn_failed');
    expect(await attempt(third, faces.stranger.turned(third.side))).toBe('head_turn_failed');
    expect(await attempt(fourth)).toBe('accepted');
    expect(await attempt(fourth)).toBe('head_turn_needed');
    expect(await attempt((await turnsOf(await hire()))[0])).toBe('head_turn_needed');

    await hr(faceCheckApi.setOffice, { id: office.id, required: false });
    expect(await resultOf(ana.punch())).toBe('accepted');
  });

  test('works offline, and a phone that could not know of it is marked and not refused', async () => {
    const { hr, ana } = await setUp();
    await hr(faceCheckApi.set, { id: ana.id, check: 'head_turn', reason: 'A complaint' });
    const [turn] = await turnsOf(ana);
    const { id } = await ana.punch(takenAgo(30));
    expect(await hr(punchReviewApi.get, { id })).toMatchObject({
      status: 'accepted',
      marks: ['sent_late', 'no_head_turn'],
    });

    server.clock.advance(300 * MINUTE_MS);
    expect(await resultOf(ana.punch(takenAgo(240)))).toBe('head_turn_needed');
    expect(await resultOf(ana.punch({ ...(await answer(ana, turn)), ...takenAgo(240) }))).toBe('accepted');
  });
});

describe('a selfie whose liveness is in doubt', () => {
  afterEach(() => vi.restoreAllMocks());

  async function sendInDoubt(ana, changes = {}, measured = { liveness: 0.8 }) {
    vi.restoreAllMocks();
    const { read } = server.context.faces;
    vi.spyOn(server.context.faces, 'read').mockImplementation(async (...task) => ({
      ...(await read(...task)),
      ...measured,
    }));
    const sent = await ana.submission({ attended: true, ...changes });
    const asked = await ana.call(punchApi.submit, sent);
    async function turnAfter(minutes, { side = asked.turnAsked, sentAfter = minutes } = {}) {
      server.clock.advance(minutes * MINUTE_MS);
      const queuedAt = server.clock.now().toISOString();
      server.clock.advance((sentAfter - minutes) * MINUTE_MS);
      const clock = { ...sent.clock, queuedAt, sentAt: server.clock.now().toISOString() };
      const headTurnUrl = await uploadJpeg(ana.call, await faces.own.turned(side), 'selfie');
      return ana.call(punchApi.submit, { ...sent, headTurnUrl, clock });
    }
    return { sent, asked, turnAfter };
  }

  test('gets a head turn at once, and is then one punch, at the selfie’s time', async () => {
    const { ana } = await setUp();
    const selfie = showing(faces.own.selfie());
    const { sent, asked, turnAfter } = await sendInDoubt(ana, selfie);
    expect(asked).toMatchObject({ status: 'rejected', turnAsked: expect.stringMatching(/left|right/) });
    expect(await ana.call(punchApi.submit, sent)).toEqual(asked);
    await turnAfter(2);
    expect(await ana.call(punchApi.timeClock, {})).toMatchObject({
      punches: [{ id: asked.id, at: asked.at, status: 'accepted', rejectReason: null }],
      headTurns: [],
    });
    expect(await resultOf(ana.punch(selfie))).toBe('reused_selfie');
  });

  test('takes one answer, given within minutes, even if the signal then holds it up', async () => {
    const { hr, ana } = await setUp();
    const wrong = await sendInDoubt(ana);
    const side = wrong.asked.turnAsked === 'left' ? 'right' : 'left';
    expect(await resultOf(wrong.turnAfter(0, { side }))).toBe('head_turn_failed');
    expect(await resultOf(wrong.turnAfter(0))).toBe('head_turn_failed');

    const late = await (await sendInDoubt(ana)).turnAfter(11);
    expect([late.rejectReason, late.turnAsked]).toEqual(['head_turn_needed', undefined]);

    const { id } = await (await sendInDoubt(ana)).turnAfter(1, { sentAfter: 120 });
    expect(await hr(punchReviewApi.get, { id })).toMatchObject({ status: 'accepted', marks: ['sent_late'] });
  });

  test('is left as HR decided it', async () => {
    const { hr, ana } = await setUp();
    const { asked, turnAfter } = await sendInDoubt(ana);
    await hr(punchReviewApi.void, { id: asked.id, reason: 'A print' });
    expect((await turnAfter(1)).status).toBe('voided');
  });

  test('from an app before 1.2.0 is refused in words that it knows, and its next try takes the turn', async () => {
    const { ana } = await setUp();
    expect((await sendInDoubt(ana, { attended: undefined })).asked.rejectReason).toBe('head_turn_needed');
    expect(await resultOf(ana.punch(await answer(ana, (await turnsOf(ana))[0])))).toBe('accepted');
  });

  test('from someone who has left the screen counts, is marked, and makes a turn due', async () => {
    const { hr, ana } = await setUp();
    const { id } = (await sendInDoubt(ana, { attended: false })).asked;
    expect(await hr(punchReviewApi.get, { id })).toMatchObject({ status: 'accepted', marks: ['no_head_turn'] });
    expect(await turnsOf(ana)).not.toEqual([]);
  });

  test('against a window gets advice, under a reason that every app knows', async () => {
    const { ana } = await setUp();
    const { asked } = await sendInDoubt(ana, {}, { liveness: 0.02, light: 255, faceLight: 130 });
    expect(asked).toMatchObject({ rejectReason: 'too_dark', backlit: true });
  });
});

test('a mocked location is refused, and HR still gets the selfie’s scores', async () => {
  const { hr, ana } = await setUp();
  const { id } = await ana.punch({ mocked: true });
  expect(await hr(punchReviewApi.get, { id })).toMatchObject({
    status: 'rejected',
    rejectReason: 'mocked_location',
    faceScore: expect.any(Number),
  });
  expect(await resultOf(ana.punch({ mocked: false }))).toBe('accepted');
});

test('a phone 30 minutes slow at a true 08:25 gives 08:25 or a refusal', async () => {
  const { ana } = await setUp();
  server.clock.set(manila('2026-06-01 08:25'));
  const shown = manila('2026-06-01 07:55').toISOString();
  const punchWith = (skewMs) =>
    ana.punch({ capturedAt: shown, clock: { queuedAt: shown, sentAt: shown, syncedAt: shown, skewMs } });
  expect(await punchWith(-30 * MINUTE_MS)).toMatchObject({ status: 'accepted', at: '2026-06-01T08:25:00.000+08:00' });
  expect(await resultOf(punchWith(0))).toBe('clock_changed');
});

test('someone exempt punches with no photo, inside the zone only, and the reason is logged', async () => {
  const { hr, hire, office } = await setUpCompany(server);
  const ben = await hire();
  const punchNear = (place) => ben.call(punchApi.submit, honestSubmission(place, server.clock.now()));
  expect(await refusalOf(punchNear(office))).toMatchObject({ code: 'not_enrolled' });
  await hr(faceCheckApi.set, { id: ben.id, check: 'exempt', reason: 'Withheld consent' });
  expect(await resultOf(punchNear(office))).toBe('accepted');
  expect(await resultOf(punchNear(placeNorthOf(office, 300)))).toBe('outside_zone');
  const entries = await server.context.db.select().from(auditEntries);
  expect(entries.find(({ action }) => action === 'Change face check')).toMatchObject({
    employeeId: ben.id,
    change: { after: { reason: 'Withheld consent' } },
  });
});

test('anyone else who leaves out the selfie is refused', async () => {
  const { ana } = await setUp();
  expect(await resultOf(ana.punch({ selfieUrl: undefined }))).toBe('no_face');
});

describe('marked for review, and not refused', () => {
  const marked = async (hr) =>
    (await hr(punchReviewApi.queue, {})).rows.map(({ id, status, marks }) => [id, status, ...marks]);

  test('Makati to Cebu in half an hour, but not in the time of a flight', async () => {
    const { hr, hire, office } = await setUpCompany(server);
    const place = { lat: 10.3304, lng: 123.9058 };
    const cebu = await hr(officeApi.create, { name: 'Cebu', ...place, radiusM: 100, allowsBrowser: false });
    const ana = await hire({ face: faces.own, officeIds: [office.id, cebu.id] });
    await ana.punch(place);
    server.clock.advance(180 * MINUTE_MS);
    await ana.punch();
    server.clock.advance(30 * MINUTE_MS);
    const { id } = await ana.punch(place);
    expect(await marked(hr)).toEqual([[id, 'accepted', 'impossible_travel']]);
  });

  test('a punch sent hours after it was taken, but not minutes after', async () => {
    const { hr, ana } = await setUp();
    const { id } = await ana.punch(takenAgo(180));
    await ana.punch(takenAgo(3));
    expect(await marked(hr)).toEqual([[id, 'accepted', 'sent_late']]);
  });

  test('a second employee on one device', async () => {
    const { hr, hire, ana } = await setUp();
    const ben = await hire({ face: faces.colleague, deviceLimit: 2 });
    await ana.punch();
    await ben.punch();
    const anasPhone = { deviceId: `phone-of-${ana.id}`, model: 'Stand-in phone', browser: false };
    const { token } = await signInOnDevice(server.context, await findEmployee(server.context.db, ben.id), anasPhone);
    const { id } = await clientFor(server, token)(punchApi.submit, await ben.submission());
    expect(await marked(hr)).toEqual([[id, 'accepted', 'shared_device']]);
    expect((await hr(punchReviewApi.get, { id })).deviceSharedWith).toEqual([ana.name]);
  });
});
