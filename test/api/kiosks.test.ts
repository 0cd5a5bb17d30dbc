import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { pairKiosk } from '@/dev/company/kiosks';
import { findPeriodId, runPayroll } from '@/dev/company/steps';
import { kioskPhotos, kioskPins } from '@/server/db/schema/kiosks';
import { punches } from '@/server/db/schema/punches';
import { expireKioskData } from '@/server/features/kiosks/expiry';
import { RATE_LIMITS } from '@/server/middleware/rate-limits';
import { employeeApi } from '@/shared/api/employees';
import { faceCheckApi } from '@/shared/api/face-check';
import { kioskDeviceApi } from '@/shared/api/kiosk-device';
import { kioskApi, kioskPinApi, myKioskApi, unmatchedKioskPunchApi } from '@/shared/api/kiosks';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payslipApi } from '@/shared/api/payslips';
import { latePunchApi, punchReviewApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { rosterApi } from '@/shared/api/roster';
import { placeNorthOf } from '@/shared/geofence';
import { pesos } from '@/shared/money';
import { refusalOf, serverForTests } from '@/test/support/api';
import { CEBU, setUpBranches } from '@/test/support/branches';
import { MAKATI, manila, setUpCompany } from '@/test/support/company';
import { beside, faces, retouch } from '@/test/support/faces';
import { titlesSentTo } from '@/test/support/messages';
import { everyRow } from '@/test/support/rows';

const server = serverForTests();

const at = (time) => server.clock.set(manila(time.includes('-') ? time : `2026-06-01 ${time}`));
const storedPunches = () => server.context.db.select().from(punches).orderBy(punches.receivedAt);
const NOT_COUNTED = 'Your clock-in at a kiosk was not counted';

async function setUp({ carried = false, ...options } = {}) {
  const company = await setUpCompany(server, options);
  const kiosk = await pairKiosk(server, company.hr, company.office.id, { carried });
  const ana = await company.hire({ face: faces.own });
  const asAna = async (changes = {}) => ({ employeeNo: ana.employeeNo, selfie: await faces.own.selfie(), ...changes });
  const reviewQueue = async () => (await company.hr(punchReviewApi.queue, {})).rows;
  return { ...company, kiosk, ana, asAna, reviewQueue };
}

async function hireExempt({ hr, hire }, fields = {}) {
  const person = await hire({ firstName: 'Ben', ...fields });
  await hr(faceCheckApi.set, { id: person.id, check: 'exempt', reason: 'Withheld consent' });
  return { ...person, ...(await hr(kioskPinApi.issue, { id: person.id })) };
}

describe('pairing', () => {
  const pair = (code, more = {}) => server.anonymous(kioskDeviceApi.pair, { code, ...more });

  test('a code pairs one device within 15 minutes, and a newer code ends it', async () => {
    const { hr, office } = await setUpCompany(server);
    const first = await hr(kioskApi.add, { officeId: office.id, name: 'Gate', carried: false });
    const second = await hr(kioskApi.renewCode, first);
    expect(await refusalOf(pair(first.code))).toHaveProperty('fields.code');
    at('08:11');
    expect(await refusalOf(pair(second.code))).toHaveProperty('fields.code');

    const { code } = await hr(kioskApi.renewCode, first);
    const tries = await Promise.allSettled([pair(code.replace(/\d{4}/g, '$& ')), pair(code)]);
    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await hr(kioskApi.list, { officeId: office.id })).toMatchObject([{ name: 'Gate', status: 'paired' }]);
    expect(await refusalOf(hr(kioskApi.renewCode, first))).toMatchObject({ code: 'already_paired' });
    const { token } = tries.find(({ value }) => value).value;
    expect(JSON.stringify(await everyRow(server.context.db))).not.toMatch(new RegExp(`${code}|${token}`));
  });

  test('a network gets few guesses', async () => {
    const guesses = Array.from({ length: RATE_LIMITS.pairingTries.limit + 1 }, () => refusalOf(pair('1'.repeat(12))));
    expect((await Promise.all(guesses)).filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test('where browsers may not punch, one can be a fixed kiosk and not a carried one', async () => {
    const { hr, office } = await setUpCompany(server, { office: { allowsBrowser: false } });
    const codeFor = async (carried) => (await hr(kioskApi.add, { officeId: office.id, name: 'Gate', carried })).code;
    expect(await pair(await codeFor(false), { browser: true })).toHaveProperty('token');
    expect(await refusalOf(pair(await codeFor(true), { browser: true }))).toMatchObject({ status: 409 });
  });

  test('HR sees when it was last heard, its clock and its queue', async () => {
    const { hr, office } = await setUpCompany(server);
    const kiosk = await pairKiosk(server, hr, office.id);
    at('09:00');
    await kiosk.call(kioskDeviceApi.checkIn, { deviceTime: manila('2026-06-01 10:00').toISOString(), waiting: 4 });
    const [listed] = await hr(kioskApi.list, { officeId: office.id });
    expect(listed).toMatchObject({ waiting: 4, lastHeardAt: expect.stringContaining('T09:0') });
    expect(Math.round(listed.clockSkewMs / 600_000)).toBe(6);
  });

  test('a branch manager reaches only their own office’s kiosks and unmatched punches', async () => {
    const { hr, manager, makati, cebu, ana, zed } = await setUpBranches(server);
    const here = await pairKiosk(server, manager, makati.id);
    const there = await pairKiosk(server, hr, cebu.id);
    const [ours, theirs] = [
      await here.submission({ employeeNo: '901' }),
      await there.submission({ employeeNo: '902' }),
    ];
    await here.send(ours);
    await there.send(theirs);
    expect((await manager(unmatchedKioskPunchApi.list, {})).rows).toMatchObject([{ typedNo: '901' }]);
    for (const [route, input] of [
      [kioskApi.list, { officeId: cebu.id }],
      [kioskApi.add, { officeId: cebu.id, name: 'Mine', carried: false }],
      [kioskApi.revoke, { id: there.id }],
      [unmatchedKioskPunchApi.discard, { id: theirs.id }],
      [unmatchedKioskPunchApi.assign, { id: theirs.id, employeeId: ana.id, reason: 'Mistyped' }],
      [unmatchedKioskPunchApi.assign, { id: ours.id, employeeId: zed.id, reason: 'Mistyped' }],
    ])
      expect(await refusalOf(manager(route, input)), route.summary).toMatchObject({ status: 404 });
  });
});

describe('walking up', () => {
  test('a worker is recognised, is offered the punch that their day calls for, and is paid for it', async () => {
    const { hr, kiosk, ana, asAna, hire, payGroup } = await setUp({ shift: { gapsUnpaid: true } });
    await hire({ face: faces.colleague });
    async function pass(time) {
      at(time);
      const visit = await kiosk.submission(await asAna({ attended: true }));
      const { person } = await kiosk.call(kioskDeviceApi.identify, { ...visit, employeeNo: undefined });
      if (!person.justPunched)
        expect(await kiosk.send({ ...visit, type: person.next })).toMatchObject({ outcome: 'counted' });
      return person;
    }
    expect(await pass('07:55')).toEqual({
      name: 'Ana Cruz 1',
      employeeNo: 'E1',
      language: null,
      next: 'in',
      onBreak: false,
      mayStartBreak: false,
      justPunched: null,
    });
    expect(await pass('07:57')).toMatchObject({ justPunched: { type: 'in' } });
    expect(await pass('12:00')).toMatchObject({ next: 'out', mayStartBreak: true });
    expect(await pass('13:00')).toMatchObject({ next: 'in', onBreak: true });
    expect(await pass('17:00')).toMatchObject({ next: 'out', mayStartBreak: false });

    const [first] = await storedPunches();
    expect(await hr(punchReviewApi.get, first)).toMatchObject({ source: 'kiosk', kioskName: 'Lobby', marks: [] });
    at('2026-06-16 09:00');
    const payPeriodId = await runPayroll(hr, payGroup.id, '2026-06-01');
    expect((await hr(payslipApi.list, { payPeriodId, employeeId: ana.id })).rows).toMatchObject([
      { gross: pesos(800) },
    ]);
  });

  test('a stranger learns no name, whatever number they give, and no punch counts for them', async () => {
    const { kiosk, ana } = await setUp();
    const selfie = await faces.stranger.selfie();
    expect(await kiosk.identify({ selfie })).toMatchObject({ person: null, problem: 'unsure' });
    for (const employeeNo of [ana.employeeNo, '999'])
      expect(await kiosk.identify({ selfie, employeeNo })).toMatchObject({ person: null, problem: 'face_mismatch' });
    expect(await kiosk.punch({ selfie, employeeNo: ana.employeeNo, attended: true })).toEqual({
      outcome: 'refused',
      problem: 'face_mismatch',
      at: expect.any(String),
    });
  });

  test('a second face in view is refused, and one beyond the edge of the screen is not', async () => {
    const { kiosk } = await setUp();
    const square = (face) => retouch(face.selfie(), (image) => image.resize(480, 480));
    const pair = await beside(square(faces.own), square(faces.colleague), 1);
    const widened = (edges) => retouch(pair, (image) => image.extend({ ...edges, extendWith: 'copy' }));
    expect(await kiosk.identify({ selfie: await widened({ top: 240, bottom: 240 }) })).toMatchObject({
      problem: 'multiple_faces',
    });
    expect(await kiosk.identify({ selfie: await widened({ left: 480 }) })).toHaveProperty('person.employeeNo', 'E1');
  });

  test('a visitor gives their number and is marked for HR, unless they are rostered there', async () => {
    const { hr, hire, kiosk, office, shift, reviewQueue } = await setUp();
    const cebu = await hr(officeApi.create, { name: 'Cebu', ...CEBU, radiusM: 100, allowsBrowser: true });
    const zed = await hire({ face: faces.colleague, employeeNo: 'CEB-0042', officeIds: [cebu.id] });
    const selfie = await faces.colleague.selfie();
    expect(await kiosk.identify({ selfie })).toMatchObject({ problem: 'unsure' });
    expect(await kiosk.identify({ selfie, employeeNo: '42' })).toHaveProperty('person.employeeNo', 'CEB-0042');
    await kiosk.punch({ selfie, employeeNo: 'ceb-0042' });
    expect(await reviewQueue()).toMatchObject([{ status: 'accepted', officeId: office.id, marks: ['visitor'] }]);

    const day = { employeeId: zed.id, date: '2026-06-01', shiftId: shift.id, restDay: false, officeId: office.id };
    await hr(rosterApi.set, { entries: [day] });
    expect(await kiosk.identify({ selfie })).toHaveProperty('person.employeeNo', 'CEB-0042');
  });

  test('where numbers differ only in their letters, as the first owner’s does, the face or the PIN decides', async () => {
    const company = await setUp();
    const { kiosk, ana, asAna } = company;
    const ben = await hireExempt(company, { employeeNo: 'GUARD-001' });
    expect(await kiosk.identify(await asAna({ employeeNo: '1' }))).toHaveProperty('person.employeeNo', 'E1');
    await kiosk.punch(await asAna({ employeeNo: '1' }));
    await kiosk.punch({ employeeNo: '1', pin: ben.pin });
    expect(await storedPunches()).toMatchObject([ana, ben].map(({ id }) => ({ employeeId: id, status: 'accepted' })));
  });

  test('nobody who has left or is deactivated is named or clocked', async () => {
    const { hr, hire, kiosk, ana, asAna } = await setUp();
    const leaver = await hire({ face: faces.colleague, separatedOn: '2026-06-02' });
    await hr(employeeApi.archive, { id: ana.id, archived: true });
    at('2026-06-04 08:00');
    for (const visit of [await asAna(), { employeeNo: leaver.employeeNo, selfie: await faces.colleague.selfie() }]) {
      expect(await kiosk.identify(visit)).toMatchObject({ person: null });
      expect(await kiosk.punch(visit)).toMatchObject({ outcome: 'with_hr', problem: 'unknown_number' });
    }
    expect(await storedPunches()).toEqual([]);
  });

  test('a head turn is asked for there and then, and offline the punch counts and is marked', async () => {
    const { hr, kiosk, ana, asAna, office, reviewQueue } = await setUp();
    await hr(faceCheckApi.setOffice, { id: office.id, required: true });
    await ana.call(punchApi.timeClock, {});
    const visit = await kiosk.submission(await asAna({ attended: true }));
    const { turnAsked } = await kiosk.send(visit);
    const turnPhotoId = await kiosk.upload(await faces.own.turned(turnAsked));
    expect(await kiosk.send({ ...visit, turnPhotoId })).toMatchObject({ outcome: 'counted' });
    at('17:00');
    expect(await kiosk.punch(await asAna({ type: 'out' }))).toMatchObject({ outcome: 'counted' });
    expect(await reviewQueue()).toMatchObject([{ type: 'out', marks: ['no_head_turn'] }]);
  });

  test('a carried kiosk must be in the zone at each punch', async () => {
    const { kiosk, asAna } = await setUp({ carried: true });
    const from = async (fix) => kiosk.punch(await asAna({ fix, attended: true }));
    const fixAt = (metres) => ({ ...placeNorthOf(MAKATI, metres), accuracyM: 10 });
    expect(await from(undefined)).toMatchObject({ outcome: 'refused', problem: 'low_accuracy' });
    expect(await from(fixAt(400))).toMatchObject({ outcome: 'refused', problem: 'outside_zone' });
    expect(await from({ ...fixAt(0), mocked: true })).toMatchObject({ problem: 'mocked_location' });
    expect(await from(fixAt(60))).toMatchObject({ outcome: 'counted' });
  });
});

describe('punches that were made offline', () => {
  test('one keeps its time, on a tablet whose clock is off, and lands once however often it is sent', async () => {
    const { hr, kiosk, asAna, office } = await setUp();
    const visit = await kiosk.submission(await asAna());
    const fast = (time) => manila(`2026-06-01 ${time}`).toISOString();
    const clock = { ...visit.clock, skewMs: 3_600_000, queuedAt: fast('08:55'), sentAt: fast('12:00') };
    const punch = { ...visit, capturedAt: fast('08:55'), clock };
    at('11:00');
    const answers = await Promise.all([1, 2, 3].map(() => kiosk.call(kioskDeviceApi.punch, punch)));
    expect(answers.map(({ outcome }) => outcome)).toEqual(['counted', 'counted', 'counted']);
    const other = await pairKiosk(server, hr, office.id);
    expect(await refusalOf(other.punch(await asAna({ id: punch.id })))).toHaveProperty('fields.id');
    expect(await refusalOf(other.send({ ...punch, id: randomUUID() }))).toHaveProperty('fields.selfieId');
    expect(await storedPunches()).toMatchObject([{ at: manila('2026-06-01 07:55'), marks: ['sent_late'] }]);
  });

  test('a rejection goes to HR, and its person reads of it after their next punch', async () => {
    const { kiosk, ana, asAna, reviewQueue } = await setUp();
    const dark = await kiosk.submission(await asAna({ selfie: await faces.inTheDark.selfie() }));
    for (const answer of [await kiosk.send(dark), await kiosk.send(dark)])
      expect(answer).toMatchObject({ outcome: 'with_hr', problem: 'too_dark' });
    expect(await reviewQueue()).toMatchObject([{ id: dark.id, marks: ['rejected_at_kiosk'] }]);
    expect(await titlesSentTo(server, ana)).toEqual([NOT_COUNTED]);
    expect(await ana.call(punchApi.standing, { id: dark.id, type: 'in', at: dark.capturedAt })).toEqual({
      standing: 'with_hr',
      mayAppeal: false,
    });

    at('17:00');
    const next = await kiosk.submission(await asAna({ type: 'out', attended: true }));
    expect((await kiosk.send(next)).notices).toMatchObject([{ title: NOT_COUNTED }]);
    await kiosk.call(kioskDeviceApi.readNotices, next);
    expect((await kiosk.send(next)).notices).toEqual([]);
  });

  test('one that is over a day old waits for HR with its face checked, and is accepted like a phone’s', async () => {
    const { hr, kiosk, asAna } = await setUp();
    const visit = await kiosk.submission(await asAna());
    at('2026-06-03 08:00');
    expect(await kiosk.send(visit)).toMatchObject({ outcome: 'with_hr', problem: 'too_old' });
    expect(await storedPunches()).toMatchObject([{ inReview: true, otherChecks: 'passed' }]);
    await hr(latePunchApi.accept, { reason: 'The router was down' });
    expect(await storedPunches()).toMatchObject([{ status: 'accepted', inReview: false }]);
  });

  test('a mistyped number never lands on a colleague, and HR gives the punch to its person', async () => {
    const { hr, hire, kiosk, ana, asAna, payGroup } = await setUp();
    const ben = await hire({ face: faces.colleague });
    const mistyped = await kiosk.submission(await asAna({ employeeNo: ben.employeeNo }));
    expect(await kiosk.send(mistyped)).toMatchObject({ outcome: 'with_hr', problem: 'wrong_number' });
    at('08:00');
    const strangers = await kiosk.submission({ employeeNo: '999', selfie: await faces.stranger.selfie() });
    expect(await kiosk.send(strangers)).toMatchObject({ outcome: 'with_hr', problem: 'unknown_number' });
    expect([await titlesSentTo(server, ana), await titlesSentTo(server, ben)]).toEqual([[NOT_COUNTED], []]);

    const { rows } = await hr(unmatchedKioskPunchApi.list, {});
    expect(rows).toMatchObject([
      { typedNo: 'E2', looksLike: { id: ana.id } },
      { typedNo: '999', looksLike: null },
    ]);
    const lackedBy = async (group) =>
      (await hr(unmatchedKioskPunchApi.ofRun, { id: await findPeriodId(hr, group.id, '2026-06-01') })).waiting;
    const executives = await hr(payGroupApi.create, { ...payGroup, name: 'Executives' });
    expect([await lackedBy(payGroup), await lackedBy(executives)]).toEqual([2, 0]);
    const decision = { id: mistyped.id, employeeId: ana.id, reason: 'Mistyped' };
    await hr(unmatchedKioskPunchApi.assign, decision);
    expect(await refusalOf(hr(unmatchedKioskPunchApi.assign, decision))).toMatchObject({ code: 'already_decided' });
    await hr(unmatchedKioskPunchApi.discard, { id: strangers.id });
    for (const again of [mistyped, strangers]) await kiosk.send(again);
    expect([(await hr(unmatchedKioskPunchApi.list, {})).total, await lackedBy(payGroup)]).toEqual([0, 0]);
    expect(await storedPunches()).toMatchObject([
      { employeeId: ana.id, status: 'accepted', at: new Date(mistyped.capturedAt), selfieId: expect.any(String) },
    ]);
  });

  test('a fault in the matcher loses nothing', async () => {
    const { kiosk, asAna } = await setUp();
    const visit = await kiosk.submission(await asAna());
    vi.spyOn(server.context.log, 'child').mockReturnValueOnce({ error() {} });
    const read = vi.spyOn(server.context.faces, 'read').mockRejectedValue(new Error('The worker died'));
    expect(await kiosk.send(visit).finally(() => read.mockRestore())).toMatchObject({ outcome: 'checking' });
    expect(await kiosk.send(visit)).toMatchObject({ outcome: 'counted' });
  });

  test('a revoked kiosk names nobody, and hands its punches to HR for a week', async () => {
    const { hr, kiosk, asAna, reviewQueue } = await setUp();
    const waiting = await kiosk.submission(await asAna());
    const checkIn = () => kiosk.call(kioskDeviceApi.checkIn, { deviceTime: waiting.capturedAt, waiting: 1 });
    expect(await refusalOf(hr(kioskApi.remove, { id: kiosk.id }))).toMatchObject({ code: 'in_use' });
    await hr(kioskApi.revoke, { id: kiosk.id });
    expect(await checkIn()).toHaveProperty('settings.revoked', true);
    expect(await refusalOf(kiosk.identify(await asAna()))).toMatchObject({ code: 'kiosk_revoked' });
    expect(await kiosk.send(waiting)).toMatchObject({ outcome: 'with_hr', problem: 'revoked_kiosk' });
    expect(await reviewQueue()).toMatchObject([{ status: 'rejected', marks: ['rejected_at_kiosk', 'revoked_kiosk'] }]);
    expect((await hr(punchReviewApi.get, { id: waiting.id })).faceScore).toBeGreaterThan(0.6);
    at('2026-06-09 08:00');
    expect(await refusalOf(checkIn())).toMatchObject({ status: 401 });
  });

  test('HR accepts together those of a revoked kiosk’s punches whose face or PIN passed', async () => {
    const company = await setUp();
    const { hr, kiosk, asAna, reviewQueue } = company;
    const { employeeNo, pin } = await hireExempt(company);
    const visits = [
      await asAna(),
      { employeeNo, pin },
      await asAna({ selfie: await faces.stranger.selfie() }),
      { employeeNo, pin: 'wrong' },
    ];
    const held = await Promise.all(visits.map(kiosk.submission));
    await hr(kioskApi.revoke, { id: kiosk.id });
    at('12:00');
    for (const punch of held) expect(await kiosk.send(punch)).toMatchObject({ problem: 'revoked_kiosk' });
    expect(await hr(latePunchApi.summary, {})).toMatchObject({
      passed: null,
      revokedKiosks: [{ id: kiosk.id, name: 'Lobby', punches: 2 }],
    });
    const reason = 'The tablet was replaced';
    expect(await refusalOf(hr(latePunchApi.accept, { reason }))).toMatchObject({ code: 'already_decided' });
    expect(await hr(latePunchApi.accept, { reason, kioskId: kiosk.id })).toMatchObject({ accepted: 2 });
    expect((await reviewQueue()).map(({ id }) => id).sort()).toEqual([held[2].id, held[3].id].sort());
  });

  test('a passer-by’s photo is gone in minutes, and an unmatched selfie with the other selfies', async () => {
    const { hr, kiosk } = await setUp();
    await kiosk.punch({ employeeNo: '999', selfie: await faces.nobody.selfie() });
    at('08:10');
    await expireKioskData.run(server.context);
    expect(await server.context.db.$count(kioskPhotos)).toBe(0);
    expect((await hr(unmatchedKioskPunchApi.list, {})).rows).toMatchObject([{ selfieUrl: expect.any(String) }]);
    at('2026-09-01 08:00');
    await expireKioskData.run(server.context);
    expect((await hr(unmatchedKioskPunchApi.list, {})).rows).toMatchObject([{ selfieUrl: null }]);
  });
});

describe('PINs', () => {
  test('someone exempt punches by PIN, and their face is neither looked for nor kept', async () => {
    const company = await setUp();
    const { kiosk } = company;
    const { employeeNo, pin } = await hireExempt(company, { face: faces.colleague });
    const selfie = await faces.colleague.selfie();
    expect(await kiosk.identify({ selfie })).toMatchObject({ problem: 'unsure' });
    expect(await kiosk.punch({ employeeNo, selfie })).toMatchObject({ outcome: 'with_hr', problem: 'no_pin' });
    expect(await kiosk.identify({ employeeNo, pin })).toHaveProperty('person.name', 'Ben Cruz 2');
    expect(await kiosk.punch({ employeeNo, pin })).toMatchObject({ outcome: 'counted' });
    expect((await storedPunches()).map(({ selfieId }) => selfieId)).toEqual([null, null]);
  });

  test('a sealed PIN fits no other punch, and no PIN stands in for a face that is checked', async () => {
    const company = await setUp();
    const { hr, kiosk, ana } = company;
    const { employeeNo, pin } = await hireExempt(company);
    const copied = { ...(await kiosk.submission({ employeeNo, pin })), id: randomUUID() };
    expect(await kiosk.send(copied)).toMatchObject({ outcome: 'with_hr', problem: 'no_pin' });
    expect(await kiosk.punch(await hr(kioskPinApi.issue, ana))).toMatchObject({ outcome: 'with_hr' });
  });

  test('five wrong tries pause it, even sent together, until time passes or it is replaced', async () => {
    const company = await setUp();
    const { hr, kiosk } = company;
    const ben = await hireExempt(company);
    const problemWith = async (pin) => (await kiosk.identify({ employeeNo: ben.employeeNo, pin })).problem;
    const guesses = await Promise.all(Array.from({ length: 7 }, () => problemWith('wrong')));
    expect(guesses.filter((problem) => problem === 'wrong_pin')).toHaveLength(5);
    expect(await problemWith(ben.pin)).toBe('pin_paused');
    expect(await hr(kioskPinApi.get, { id: ben.id })).toEqual({ pinState: 'paused' });
    at('08:15');
    expect(await problemWith(ben.pin)).toBe(null);

    for (const pin of ['123456', '000000', '121212', '12345'])
      expect(await refusalOf(ben.call(myKioskApi.choosePin, { pin }))).toHaveProperty('fields.pin');
    await ben.call(myKioskApi.choosePin, { pin: '481602' });
    expect([await problemWith(ben.pin), await problemWith('481602')]).toEqual(['wrong_pin', null]);
    expect(String((await server.context.db.select().from(kioskPins))[0].saltedHash)).not.toContain('481602');
  });
});
