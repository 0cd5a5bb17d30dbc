import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import axios from 'axios';
import express from 'express';
import { generate } from 'selfsigned';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '@/server/config/settings';
import { connectionOptions } from '@/server/db/connection-options';
import { findPrimary } from '@/server/db/primary';
import { handle } from '@/server/http/handler';
import { listen } from '@/server/listen';
import { apiRouter } from '@/server/middleware/api-router';
import { errorHandler } from '@/server/middleware/error-handler';
import { loggable } from '@/server/services/logger';
import { createSmtpMailer } from '@/server/services/mailer';
import { healthApi } from '@/shared/api/health';
import { download } from '@/shared/contract/route';
import { serverForTests } from '@/test/support/api';
import { captureLog } from '@/test/support/log';

const METRICS_TOKEN = 'm'.repeat(32);
const server = serverForTests({
  environment: { METRICS_TOKEN, TRUSTED_PROXIES: '', MAP_TILE_URL: 'https://{s}.tiles.example.test/{z}/{x}/{y}.png' },
});

const get = (address, headers = {}) => fetch(server.url + address, { headers });
const settingsWith = (changes) => readSettings({ ...server.environment, PORT: '0', ...changes });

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

    writeFileSync(files.TLS_CERT, first);
    expect(listener.reloadCertificate).toThrow('TLS_CERT and TLS_KEY must be a matching pair');
    expect(await trusting(second)).toBe('hello');
  });

  test('mail and the database refuse a host off loopback that can’t prove itself', async () => {
    // This spelling reaches the same test servers, but is not known as loopback.
    const offLoopback = (url) => Object.assign(new URL(url), { hostname: '127.1' }).href;
    const mailer = createSmtpMailer(settingsWith({ SMTP_URL: offLoopback(server.inbox.url) }));
    await expect(mailer.send({ to: 'ana@example.test', subject: 'Code', text: '123456' })).rejects.toThrow(/STARTTLS/);
    await expect(findPrimary(offLoopback(server.databaseUrl))).rejects.toThrow(/secure connection|certificate/);
  });

  test.each(['192.0.2.1', '[2001:db8::1]'])('a database at %s must be given by name', (address) => {
    expect(() => connectionOptions(`mysql://tapat@${address}/tapat`)).toThrow('the host name in its certificate');
  });

  test('the log says why the mail server can’t be reached', async () => {
    const mailer = createSmtpMailer(settingsWith({ SMTP_URL: server.inbox.url.replace('smtp', 'smtps') }));
    const logged = await mailer.send({ to: 'ana@example.test', subject: 'Code', text: '123456' }).catch(loggable);
    expect(logged.smtpSocket).toContain('SSL routines');
  });
});

test('a download that its caller cancels stops being written, and is not logged as a fault', async () => {
  const log = captureLog(server);
  let stopped;
  async function* endless() {
    try {
      for (;;) yield 'a'.repeat(65_536);
    } finally {
      stopped = true;
    }
  }
  const handler = handle({ ...healthApi.live, output: download }, async () => ({
    type: 'text/plain',
    body: endless(),
  }));
  const app = express().use(apiRouter(server.context, [handler]), errorHandler(server.context.log));
  const listener = await listen(app, settingsWith({}));
  (await axios.get(listener.url + handler.route.path, { proxy: false, responseType: 'stream' })).data.destroy();
  await listener.close();
  await expect.poll(() => stopped, { timeout: 20_000 }).toBe(true);
  expect(log).toEqual([]);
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
