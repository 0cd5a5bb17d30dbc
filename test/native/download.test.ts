import { once } from 'node:events';
import { createServer } from 'node:http';
import { shareAsync } from 'expo-sharing';
import { http } from '@/lib/api';
import { saveDownload } from '@/lib/download';
import { beginSession, useSession } from '@/lib/session';
import { importApi } from '@/shared/api/imports';

const mockFiles = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ exists: true, create() {}, delete: () => mockFiles.clear() })),
  File: jest.fn((_folder, uri) => ({ uri, create() {}, write: (bytes) => mockFiles.set(uri, [...bytes]) })),
}));

let answer;
const server = createServer((_request, response) => answer(response));
beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  Object.assign(http.defaults, { baseURL: `http://127.0.0.1:${server.address().port}`, proxy: false });
});
afterAll(() => server.close().closeAllConnections());

test('a download is written whole under its own name, and offered in the share sheet', async () => {
  const disposition = `attachment; filename="1?15.csv"; filename*=UTF-8''${encodeURIComponent('[Peña] 1–15/6.csv')}`;
  answer = (response) =>
    response
      .writeHead(200, { 'Content-Type': 'text/csv; charset=utf-8', 'Content-Disposition': disposition })
      .end(Buffer.from([0, 241, 255]));
  mockFiles.set('Last month.csv', []);
  await saveDownload(importApi.template, { kind: 'loans' });
  expect([...mockFiles]).toEqual([['Peña 1–15-6.csv', [0, 241, 255]]]);
  expect(shareAsync).toHaveBeenCalledWith('Peña 1–15-6.csv', expect.objectContaining({ mimeType: 'text/csv' }));
});

test('a refused download gives the server’s words, and a 401 signs out', async () => {
  answer = (response) =>
    response
      .writeHead(401, { 'Content-Type': 'application/json' })
      .end(JSON.stringify({ code: 'signed_out', message: 'You’re signed out.' }));
  beginSession({ scope: 'admin', token: 'old' });
  await expect(saveDownload(importApi.template, { kind: 'loans' })).rejects.toMatchObject({
    status: 401,
    message: 'You’re signed out.',
  });
  expect(useSession.getState().sessions.admin).toBeUndefined();
});
