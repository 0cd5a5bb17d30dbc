import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import axios from 'axios';
import { sql } from 'drizzle-orm';
import { generate } from 'selfsigned';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '@/dev/server/database';
import { memberUrls } from '@/server/config/addresses';
import { readSettings } from '@/server/config/settings';
import { connect } from '@/server/db/connection';
import { migrateDatabase } from '@/server/db/migrate';
import { findPrimary } from '@/server/db/primary';
import { listen } from '@/server/listen';
import { createSmtpMailer } from '@/server/services/mailer';
import { serverForTests } from '@/test/support/api';

const METRICS_TOKEN = 'm'.repeat(32);
const server = serverForTests({
  environment: { METRICS_TOKEN, TRUSTED_PROXIES: '', MAP_TILE_URL: 'https://{s}.tiles.example.test/{z}/{x}/{y}.png' },
});

const get = (address, headers = {}) => fetch(server.url + address, { headers });
const settingsWith = (changes) => readSettings({ ...server.environment, PORT: '0', ...changes });

describe('settings', () => {
  test('each missing one says what to set', () => {
    expect(() => readSettings({ DATA_KEY: '' })).toThrow(
      [
        'DATABASE_URL is not set. It must be like mysql://user:password@host:3306/tapat',
        'DATA_KEY is not set. It must be 64 hex characters: make one with `openssl rand -hex 32`',
        'SMTP_URL is not set. It must be like smtp://user:password@host:587',
        'MAIL_FROM is not set. It must be the address that sign-in codes come from, like tapat@example.com',
      ].join('\n'),
    );
  });

  test.each([
    [{ HOST: '0.0.0.0' }, 'HOST is not loopback, so it needs HTTPS'],
    [{ HOST: '127.0.0.1.example.test' }, 'HOST is not loopback'],
    [{ TLS_CERT: 'package.json' }, 'TLS_CERT and TLS_KEY must be set together'],
    [{ TRUSTED_PROXIES: '0.0.0.0/0' }, 'TRUSTED_PROXIES must be the proxies’ own addresses'],
    [{ DATABASE_URL: 'mysql://root@localhost' }, 'DATABASE_URL must be like'],
    [{ DATA_KEY: 'secret' }, 'DATA_KEY must be 64 hex characters'],
  ])('%o is refused', (changes, message) => expect(() => settingsWith(changes)).toThrow(message));

  test('a cluster’s members share the rest of their URL', () => {
    expect(memberUrls(settingsWith({ DATABASE_URL: 'mysql://u:p,q@a:1,b/tapat' }).DATABASE_URL)).toEqual([
      'mysql://u:p,q@a:1/tapat',
      'mysql://u:p,q@b/tapat',
    ]);
  });
});

describe('transport', () => {
  test('an unnamed proxy is refused whatever it claims, except for its probes', async () => {
    const forwarded = { 'X-Forwarded-For': '203.0.113.7', 'X-Forwarded-Proto': 'https' };
    expect(await (await get('/profile', forwarded)).json()).toMatchObject({ code: 'https_required' });
    expect(await (await get('/profile')).json()).toMatchObject({ code: 'signed_out' });
    for (const probe of ['/health', '/health/live']) expect((await get(probe, forwarded)).status).toBe(200);
  });

  test('answers carry HSTS, no-store and a policy that admits only the tile server', async () => {
    const { headers } = await get('/profile');
    expect(headers.get('Strict-Transport-Security')).toMatch(/^max-age=31536000/);
    expect(headers.get('Cache-Control')).toBe('no-store');
    expect(headers.get('Content-Security-Policy').split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self'",
        "frame-ancestors 'none'",
        "img-src 'self' blob: data: https://*.tiles.example.test",
      ]),
    );
  });

  test('the server ends TLS itself, and takes up a renewed certificate', async () => {
    const folder = mkdtempSync(path.join(tmpdir(), 'tapat-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const files = { TLS_CERT: path.join(folder, 'cert'), TLS_KEY: path.join(folder, 'key') };
    async function issue() {
      const pems = await generate([{ name: 'commonName', value: 'localhost' }], { keyType: 'ec', algorithm: 'sha256' });
      writeFileSync(files.TLS_CERT, pems.cert);
      writeFileSync(files.TLS_KEY, pems.private);
      return pems.cert;
    }
    const first = await issue();
    const listener = await listen((_request, response) => response.end('hello'), settingsWith(files));
    onTestFinished(listener.close);
    const trusting = async (ca) =>
      (await axios.get(listener.url, { proxy: false, httpsAgent: new Agent({ ca, servername: 'localhost' }) })).data;

    expect(await trusting(first)).toBe('hello');
    await expect(fetch(listener.url.replace('https', 'http'))).rejects.toThrow();
    const second = await issue();
    listener.reloadCertificate();
    expect(await trusting(second)).toBe('hello');
  });

  test('mail and the database refuse a host off loopback that can’t prove itself', async () => {
    // This spelling reaches the same test servers, but is not known as loopback.
    const offLoopback = (url) => Object.assign(new URL(url), { hostname: '127.1' }).href;
    const mailer = createSmtpMailer(settingsWith({ SMTP_URL: offLoopback(server.inbox.url) }));
    await expect(mailer.send({ to: 'ana@example.test', subject: 'Code', text: '123456' })).rejects.toThrow(/STARTTLS/);
    await expect(findPrimary(offLoopback(server.databaseUrl))).rejects.toThrow(/secure connection|certificate/);
  });
});

test('stopping finishes the request that has begun, and takes no other', async () => {
  let finish;
  const listener = await listen((_request, response) => (finish = () => response.end('whole')), settingsWith({}));
  const begun = fetch(listener.url);
  await expect.poll(() => finish, { timeout: 20_000 }).toBeDefined();
  const closed = listener.close();
  await expect(fetch(listener.url)).rejects.toThrow();
  finish();
  expect(await (await begun).text()).toBe('whole');
  await closed;
});

test('metrics need their token, and name routes by pattern', async () => {
  await get('/media/0198c0de-0000-7000-8000-000000000000');
  for (const headers of [{}, { Authorization: 'Bearer wrong' }])
    expect((await get('/metrics', headers)).status).toBe(401);
  const text = await (await get('/metrics', { Authorization: `Bearer ${METRICS_TOKEN}` })).text();
  expect(text).toContain('tapat_request_duration_seconds_count{method="GET",route="/media/:id",status="401"} 1');
  expect(text).toContain('tapat_database_up 1');
});

test('two starts together migrate once, and a release older than the schema refuses', async () => {
  const database = await createScratchDatabase();
  const { db, close } = connect(database.url);
  onTestFinished(() => close().then(database.drop));
  await Promise.all([migrateDatabase(database.url), migrateDatabase(database.url)]);
  await db.execute(sql`insert into __drizzle_migrations (hash, created_at) values ('from a later release', 9e15)`);
  await expect(migrateDatabase(database.url)).rejects.toThrow('A newer release of Tapat has upgraded this database');
});
