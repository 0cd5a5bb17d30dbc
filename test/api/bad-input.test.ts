import sharp from 'sharp';
import { expect, test } from 'vitest';
import { addFirstAdmin } from '@/dev/company/actors';
import { uploadJpeg } from '@/dev/company/steps';
import { healthApi } from '@/shared/api/health';
import { officeApi } from '@/shared/api/offices';
import { timeRecordApi } from '@/shared/api/time-records';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';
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
