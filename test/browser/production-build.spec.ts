import { readdirSync, readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import getPort from 'get-port';
import { startBuiltServer } from '@/dev/server/built-server';
import { LANGUAGES } from '@/shared/languages';
import { findTooNew } from '@/test/support/old-browsers';
import { see, test } from './fixtures';

test('the production bundles hold nothing from dev/, test/ or bench/', () => {
  const maps = readdirSync('dist', { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.js.map'));
  const ownSources = maps
    .flatMap((file) => JSON.parse(readFileSync(`dist/${file}`, 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));
  for (const expected of ['app/create-app.tsx', 'app/admin/navigator.tsx', 'server/create-server.ts'])
    expect(ownSources).toContainEqual(expect.stringContaining(expected));
  expect(ownSources.filter((source) => /(^|\/)(dev|test|bench)\//.test(source))).toEqual([]);
});

test('no source map is served, and neither the admin area nor a language loads before it is opened', () => {
  expect(readdirSync('dist/web', { recursive: true }).filter((file) => file.includes('.map'))).toEqual([]);
  const scriptsIn = (file) =>
    readFileSync(`dist/web/${file}`, 'utf8')
      .match(/_expo\/[^"]+|[\w-]+\.css/g)
      .map((address) => address.replace(/^.*\/|-\w+\.js$/g, ''));
  expect(scriptsIn('index.html')).toEqual(['index']);
  const translations = Object.keys(LANGUAGES).filter((language) => language !== 'en');
  expect(scriptsIn('service-worker.js').sort()).toEqual(['index', ...translations].sort());
});

/** lib/device/built-ins.web.ts adds these. */
const ADDED = ['.at()', '.findLast()', '.findLastIndex()', 'Object.hasOwn', 'structuredClone', 'crypto.randomUUID'];
const CHECKED_FOR_FIRST = `
  browser cookieStore navigation navigator.connection navigator.permissions navigator.vibrate reportError setImmediate
  Error.captureStackTrace Error.isError JSON.isRawJSON JSON.rawJSON SuppressedError URL.canParse
  BarcodeDetector OffscreenCanvas OffscreenCanvasRenderingContext2D VideoFrame`.split(/\s+/);
/** Where it is missing, the failure is caught, and a kiosk's screen may sleep. */
const DONE_WITHOUT = ['navigator.wakeLock'];
/** In parts of libraries that the app never calls. */
const UNREACHED = [
  'requestIdleCallback',
  'cancelIdleCallback',
  'clearImmediate',
  'Symbol.dispose',
  'Symbol.asyncDispose',
];
/** Libraries' own methods, which share a built-in's name. */
const NAMESAKES = ['.alpha()', '.resize()', '.union()'];

test('the scripts and the service worker use nothing that Safari 15.3 or Chromium 96 lacks', () => {
  const tooNew =
    'class A { static {} } /(?<=a)b/; [].toSorted(); Object.groupBy; navigator.wakeLock; new BroadcastChannel()';
  expect(findTooNew(tooNew)).toHaveLength(6);
  const scripts = readdirSync('dist/web', { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.js'));
  expect(scripts).toContain('service-worker.js');
  for (const file of scripts) {
    const allowed =
      file === 'service-worker.js' ? [] : [...ADDED, ...CHECKED_FOR_FIRST, ...DONE_WITHOUT, ...UNREACHED, ...NAMESAKES];
    const found = findTooNew(readFileSync(`dist/web/${file}`, 'utf8'));
    expect
      .soft(
        found.filter((name) => !allowed.includes(name)),
        file,
      )
      .toEqual([]);
  }
});

test('adding built-ins leaves the browser’s own working', async ({ openDevice }) => {
  const page = await openDevice();
  await see(page, 'Welcome');
  expect(await page.evaluate(() => String(Math.max))).toContain('[native code]');
});

test('the production entry serves the API and the app from one process, and stops when asked', async ({ server }) => {
  const built = await startBuiltServer({ ...server.environment, PORT: String(await getPort()) });
  const read = async (path) => (await fetch(built.url + path)).text();
  const [health, page] = [await read('/health'), await read('/hr/offices')];
  expect(await built.stop()).toEqual([0, null]);
  expect(health).toBe('{"status":"ok"}');
  expect(page).toContain('<title>Tapat</title>');
});
