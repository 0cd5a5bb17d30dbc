import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { launchChromium, showInOpenCamera } from '@/dev/chromium';
import { codeIn } from '@/dev/server/mail-catcher';
import { DESKTOP, PHONE } from '@/dev/tour/visitor';
import { startFaceMatcher } from '@/server/services/faces/matcher';
import { placeNorthOf } from '@/shared/geofence';
import { MAKATI, startTestServer } from '@/test/support/company';
import { faces, rewindShots } from '@/test/support/faces';
import { hasShownNotice, keepNotices } from './notices';
import { readsAnswered, watchReads } from './reads';

export { DESKTOP };

export const standingAt = (metres, accuracy = 15) => ({
  latitude: placeNorthOf(MAKATI, metres).lat,
  longitude: MAKATI.lng,
  accuracy,
});

/** Every browser test runs on the production build. Only its clock is handed in. */
export const test = base.extend({
  builtServer: [
    async ({}, provide) => {
      const { createServer } = createRequire(__filename)(path.resolve('dist/server/create-server.js'));
      const server = await startTestServer({
        factory: createServer,
        webFolder: 'dist/web',
        faces: startFaceMatcher(path.resolve('dist/server/face-worker.js'), { warm: false }),
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** Chromium's camera, which shows whatever photo it was given before the app opened it. */
  camera: [
    async ({}, provide) => {
      const folder = mkdtempSync(path.join(tmpdir(), 'tapat-camera-'));
      const file = path.join(folder, 'frame.mjpeg');
      await provide({ file, show: async (person) => writeFileSync(file, await person.selfie()) });
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  browser: [
    async ({ camera }, provide) => {
      await camera.show(faces.own);
      const browser = await launchChromium(camera.file);
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],

  async server({ builtServer }, provide) {
    await builtServer.reset();
    rewindShots();
    await provide(builtServer);
  },

  /** Opens the app on a new device: a phone 60 m from the office, unless `options` say otherwise. */
  async openDevice({ browser, server }, provide) {
    const [contexts, faults] = [[], []];
    await provide(async (options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: PHONE,
        permissions: ['geolocation', 'camera'],
        geolocation: standingAt(60),
        ...options,
      });
      contexts.push(context);
      await context.addInitScript(keepNotices);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.message));
      watchReads(page);
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export async function press(page, name) {
  const button = page.getByRole('button', { name, exact: typeof name === 'string' }).last();
  await button.waitFor();
  await readsAnswered(button.page());
  await button.click();
}
/** By keyboard, once any dialog has closed. */
export async function pressBack(page) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: 'Back', exact: true }).last().press('Enter');
}
export const fill = (page, label, value) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
export async function fillAll(page, values) {
  for (const [label, value] of Object.entries(values)) await fill(page, label, String(value));
}
export const punchState = (page) => page.getByRole('status', { name: 'Punch state' });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** The text is on the screen, or was in a notice that the last press raised. */
export async function see(page, text) {
  const shown = page
    .getByText(text, { exact: typeof text === 'string' })
    .filter({ visible: true })
    .first();
  try {
    await expect(shown).toBeVisible();
  } catch (failure) {
    if (!(await hasShownNotice(shown.page(), text))) throw failure;
  }
}

/** Chooses one option of a select or a record picker. */
export async function choose(page, label, option) {
  await press(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').last().getByRole('radio', { name: option }).click();
}

export async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return { fileName: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

export async function upload(page, button, name, contents) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
  await see(page, name);
}

export async function publishRoster(page) {
  await press(page, 'Publish…');
  await press(page, 'Publish');
  await see(page, 'All published');
}

export async function signIn(page, server, email) {
  await fill(page, 'E-mail', email);
  await press(page, 'Send code');
  await fill(page, 'One-time code', codeIn(await server.inbox.take(email, 'sign-in code')));
  await press(page, 'Sign in');
}

/** Answers the request for a head turn. */
export async function turnHead(page, person = faces.own) {
  const side = (await page.getByText(/turn your head to your/).textContent()).split(' ').at(-1);
  await showInOpenCamera(page, await person.turned(side));
  await press(page, 'Take photo');
}

/** The three taps of a punch, from Home to its result. */
export async function punch(page, camera, label, person = faces.own) {
  await camera.show(person);
  await press(page, label);
  await press(page, 'Take selfie');
  await press(page, 'Submit');
}
