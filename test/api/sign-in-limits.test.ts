import { create as createAxios } from 'axios';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { codeIn } from '@/dev/server/mail-catcher';
import { oneTimeCodes } from '@/server/db/schema/accounts';
import { rateCounts } from '@/server/db/schema/operations';
import { MOST_TRIES } from '@/server/features/accounts/codes';
import { forgetExpiredAccess } from '@/server/features/accounts/expiry';
import { RATE_LIMITS } from '@/server/middleware/rate-limits';
import { authApi } from '@/shared/api/auth';
import { DAY_MS, MINUTE_MS } from '@/shared/calendar';
import { createClient } from '@/shared/contract/client';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';

const server = serverForTests();

/** A caller whom the proxy on loopback reports at this address. */
const from = (address) =>
  createClient(
    createAxios({
      baseURL: server.url,
      proxy: false,
      headers: { 'X-Forwarded-For': address, 'X-Forwarded-Proto': 'https' },
    }),
    () => undefined,
  );
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const verify = (email, code) => server.anonymous(authApi.verify, { email, code, deviceId: 'phone' });
const guess = (count, email, code) =>
  times(count, () =>
    refusalOf(
      verify(
        email,
        code.replace(/^\d/, (digit) => (digit === '0' ? '1' : '0')),
      ),
    ),
  );
const LONG_CODE = /^\d{4}( \d{4}){3}$/;

describe('a stranger who knows an address', () => {
  test('causes five mails at most, and the owner’s codes all work', async () => {
    const { email } = await (await setUpCompany(server)).hire();
    await times(30, () => server.anonymous(authApi.requestCode, { email }));
    expect(await server.context.db.$count(oneTimeCodes)).toBe(5);
    const mails = await times(5, () => server.inbox.take(email, 'sign-in code'));
    for (const mail of mails) await server.anonymous(authApi.checkCode, { email, code: codeIn(mail) });

    server.clock.advance(6 * MINUTE_MS);
    const fresh = await server.mailedCode(email);
    server.clock.advance(6 * MINUTE_MS);
    expect(await verify(email, fresh)).toMatchObject({ scope: 'mobile' });
  });

  test('spoils three codes by guessing, and the next is too long to guess or spoil', async () => {
    const { email } = await (await setUpCompany(server)).hire();
    const first = await server.mailedCode(email);
    await guess(5, email, first);
    for (let more = 0; more < 2; more++) await guess(5, email, await server.mailedCode(email));
    const second = await server.mailedCode(email);
    expect(second).toMatch(LONG_CODE);
    await Promise.all([guess(20, email, first), guess(20, email, second)]);
    expect(await verify(email, second)).toMatchObject({ scope: 'mobile' });

    for (const [days, shape] of [
      [29, LONG_CODE],
      [2, /^\d{6}$/],
    ]) {
      server.clock.advance(days * DAY_MS);
      await forgetExpiredAccess.run(server.context);
      expect(await server.mailedCode(email)).toMatch(shape);
    }
  });
});

test('typing mistakes before a sign-in count against neither that person nor the company', async () => {
  const { hire, admin } = await setUpCompany(server);
  const { email } = await hire();
  await server.mailedCode(admin.email);
  await server.context.db.update(oneTimeCodes).set({ wrongTries: MOST_TRIES.company - 10 });
  for (let day = 0; day < 4; day++) {
    const spoiled = await server.mailedCode(email);
    await guess(5, email, spoiled);
    const code = await server.mailedCode(email);
    expect(code).toMatch(/^\d{6}$/);
    await guess(4, email, code);
    expect(await verify(email, code)).toMatchObject({ scope: 'mobile' });
    expect(await refusalOf(verify(email, spoiled))).toMatchObject({ status: 422 });
    server.clock.advance(DAY_MS);
  }
});

test('guesses spread over many people end every short code, and everyone can still sign in', async () => {
  const { hire, admin } = await setUpCompany(server);
  const [ana, ben] = [await hire(), await hire()];
  await server.mailedCode(admin.email);
  await server.context.db.update(oneTimeCodes).set({ wrongTries: MOST_TRIES.company - 1 });
  const bens = await server.mailedCode(ben.email);
  await guess(1, ana.email, await server.mailedCode(ana.email));

  expect(await refusalOf(verify(ben.email, bens))).toMatchObject({ status: 422 });
  const next = await server.mailedCode(ben.email);
  expect(next).toMatch(LONG_CODE);
  expect(await verify(ben.email, next)).toMatchObject({ employeeId: ben.id });
});

describe('a network', () => {
  test('can make the three calls of a sign-in for 500 people', async () => {
    const office = from('203.0.113.7');
    async function signIn(number) {
      const credentials = { email: `person${number}@example.test`, code: '123456', deviceId: 'phone' };
      await office(authApi.requestCode, credentials);
      return [
        (await refusalOf(office(authApi.checkCode, credentials))).status,
        (await refusalOf(office(authApi.verify, credentials))).status,
      ];
    }
    await signIn(1);
    await server.context.db.update(rateCounts).set({ hits: sql`${rateCounts.hits} * 499` });
    expect(await signIn(500)).toEqual([422, 422]);
  });

  test.each([
    ['codeRequests', authApi.requestCode],
    ['codeTries', authApi.verifyAdmin],
  ])('is stopped at its limit of %s, whatever it claims, and no other is', async (name, route) => {
    server.clock.set(manila('2026-06-01 08:00'));
    const isStopped = (address) =>
      from(address)(route, { email: 'nobody@example.test', code: '123456' }).then(
        () => false,
        ({ status }) => status === 429,
      );
    await isStopped('2001:db8::1');
    await server.context.db.update(rateCounts).set({ hits: RATE_LIMITS[name].limit - 3 });
    expect((await times(8, () => isStopped('2001:db8::1'))).filter(Boolean)).toHaveLength(5);

    expect(await isStopped('2001:db8::2')).toBe(true);
    expect(await isStopped('203.0.113.9, 2001:db8::1')).toBe(true);
    expect(await isStopped('203.0.113.9')).toBe(false);
    server.clock.advance(10 * MINUTE_MS);
    expect(await isStopped('2001:db8::1')).toBe(false);
  });
});
