import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import getPort from 'get-port';
import { test } from './fixtures';

test('the production bundles hold nothing from dev/, test/ or bench/', () => {
  const maps = readdirSync('dist', { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.js.map'));
  const ownSources = maps
    .flatMap((file) => JSON.parse(readFileSync(`dist/${file}`, 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));
  for (const expected of ['app/create-app.tsx', 'app/admin/navigator.tsx', 'server/create-server.ts'])
    expect(ownSources).toContainEqual(expect.stringContaining(expected));
  expect(ownSources.filter((source) => /(^|\/)(dev|test|bench)\//.test(source))).toEqual([]);
});

test('no source map is served, and nothing of the admin area loads before it is opened', () => {
  expect(readdirSync('dist/web', { recursive: true }).filter((file) => file.includes('.map'))).toEqual([]);
  for (const file of ['index.html', 'service-worker.js']) {
    const text = readFileSync(`dist/web/${file}`, 'utf8');
    expect(text.match(/_expo\/[^"]+|[\w-]+\.css/g)).toEqual([expect.stringMatching(/\/index-\w+\.js$/)]);
  }
});

test('the production entry serves the API and the app from one process, and stops when asked', async ({ server }) => {
  const port = await getPort();
  const child = spawn(process.execPath, ['dist/server/index.js'], {
    env: { ...server.environment, PORT: String(port) },
    stdio: 'inherit',
  });
  const read = (path) =>
    fetch(`http://127.0.0.1:${port}${path}`).then(
      (response) => response.text(),
      () => '',
    );
  try {
    await expect.poll(() => read('/health'), { timeout: 60_000 }).toBe('{"status":"ok"}');
    expect(await read('/hr/offices')).toContain('<title>Tapat</title>');
  } finally {
    child.kill('SIGTERM');
  }
  expect(await once(child, 'exit')).toEqual([0, null]);
});
