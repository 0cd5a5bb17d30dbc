import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { addFirstAdmin } from '@/dev/company/actors';
import { uploadJpeg } from '@/dev/company/steps';
import { startLocalServer } from '@/dev/server/local-server';
import { healthApi } from '@/shared/api/health';
import { officeApi } from '@/shared/api/offices';
import { timeRecordApi } from '@/shared/api/time-records';
import { refusalOf, serverForTests } from '@/test/support/api';
import { MAKATI, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';

const server = serverForTests();

test.each([
  ['cut off', async () => (await faces.own.selfie()).subarray(0, 3000), 422, /can’t be read as a photo/],
  ['text', () => Buffer.from('not a photo'), 422, /can’t be read as a photo/],
  [
    'a drawing that would take minutes to lay out',
    () => Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg">${'<text>Tapat</text>'.repeat(500_000)}</svg>`),
    422,
    /JPEG, PNG or WebP/,
  ],
  [
    '64 megapixels',
    () =>
      sharp({ create: { width: 8000, height: 8000, channels: 3, background: 'white' } })
        .jpeg()
        .toBuffer(),
    422,
    /at most 50 megapixels/,
  ],
  ['11 MB', () => Buffer.alloc(11 * 1024 * 1024), 413, /larger than 10 MB/],
])('an upload that is %s is refused, and the server goes on', async (_name, make, status, message) => {
  const { call } = await addFirstAdmin(server);
  expect(await refusalOf(uploadJpeg(call, await make(), 'reference'))).toMatchObject({
    status,
    message: expect.stringMatching(message),
  });
  expect(await server.anonymous(healthApi.ready, {})).toEqual({ status: 'ok' });
});

test('malformed JSON is refused by name', async () => {
  const response = await fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{"email":',
  });
  expect([response.status, (await response.json()).message]).toEqual([400, 'The request body is not valid JSON.']);
});

test('a stopped database gives 503, and service resumes when it is back', async () => {
  const database = new URL(server.databaseUrl);
  const sockets = [];
  const relay = createServer((inbound) => {
    const outbound = connect(Number(database.port || 3306), database.hostname);
    sockets.push(
      inbound.on('error', () => {}),
      outbound.on('error', () => {}),
    );
    inbound.pipe(outbound).pipe(inbound);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address();
  const behindRelay = await startLocalServer(Object.assign(new URL(database), { host: `127.0.0.1:${port}` }).href);
  onTestFinished(() => behindRelay.close().then(() => void relay.close()));
  behindRelay.context.log.silent = true;
  const { call } = await addFirstAdmin(behindRelay);
  await call(officeApi.create, { name: 'Makati', ...MAKATI, radiusM: 100, allowsBrowser: false });

  relay.close();
  for (const socket of sockets) socket.destroy();
  for (const route of [officeApi.list, healthApi.ready])
    expect(await refusalOf(call(route, {}))).toMatchObject({ status: 503, code: 'database_unavailable' });

  await once(relay.listen(port, '127.0.0.1'), 'listening');
  expect((await call(officeApi.list, {})).total).toBe(1);
});

test.each(['jpeg', 'png', 'webp'])('a photo may be a %s', async (format) => {
  const { call } = await addFirstAdmin(server);
  const photo = await sharp(await faces.nobody.selfie())
    .toFormat(format)
    .toBuffer();
  expect(await uploadJpeg(call, photo, 'attachment')).toMatch(/^\/media\//);
});

test('a blank query parameter counts as left out', async () => {
  const { hr, hire } = await setUpCompany(server);
  const { call } = await hire();
  expect(await call(timeRecordApi.mine, { period: '' })).toEqual(await call(timeRecordApi.mine, {}));
  expect(await hr(officeApi.list, { search: '', sort: '', descending: '', offset: '', limit: '' })).toMatchObject({
    total: 1,
  });
});
