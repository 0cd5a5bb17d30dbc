import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Browser, Page } from '@playwright/test';
import { launchChromium } from '@/dev/chromium';
import { sessionOf } from '@/dev/company/actors';
import type { Demo } from '@/dev/demo/organisation';
import { shootPortrait } from '@/dev/portraits/shoot';
import { placeNorthOf } from '@/shared/geofence';
import type { Stop } from './stop';

const PERSON = { nobody: 2, hr: 0, approver: 1, employee: 2 };
const DESKTOP = { width: 1360, height: 900 };

export interface TourOptions {
  only: RegExp;
  phoneWidth: number;
}

function allStops(): Stop[] {
  const folder = path.join(__dirname, 'stops');
  return readdirSync(folder).flatMap((file) => createRequire(__filename)(path.join(folder, file)).stops);
}

async function settle(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForTimeout(300);
  await page.getByText('Loading…').filter({ visible: true }).first().waitFor({ state: 'detached' });
  await page.waitForTimeout(200);
}

/** Photographs one stop at both widths, light and dark, and gives what is wrong with it. */
async function visit(browser: Browser, demo: Demo, stop: Stop, folder: string, phoneWidth: number) {
  const { id, office } = demo.people[PERSON[stop.as]]!;
  const faults = new Set<string>();
  for (const [size, viewport] of Object.entries({ phone: { width: phoneWidth, height: 844 }, desktop: DESKTOP })) {
    const geolocation = { latitude: placeNorthOf(office, 60).lat, longitude: office.lng, accuracy: 15 };
    const context = await browser.newContext({
      baseURL: demo.server.url,
      viewport,
      geolocation,
      permissions: ['geolocation', 'camera'],
    });
    context.setDefaultTimeout(20_000);
    if (stop.as !== 'nobody') {
      const session = await sessionOf(demo.server, id, stop.as === 'hr' ? 'admin' : 'mobile');
      const stored = JSON.stringify({
        version: 0,
        state: { area: session.scope, sessions: { [session.scope]: session } },
      });
      await context.addInitScript((value) => location.host && localStorage.setItem('tapat.session', value), stored);
    }
    const page = await context.newPage();
    page.on('pageerror', (error) => faults.add(error.message));
    page.on('console', (message) => ['error', 'warning'].includes(message.type()) && faults.add(message.text()));
    try {
      await page.goto(typeof stop.path === 'string' ? stop.path : await stop.path(demo));
      await stop.act?.(page);
      await settle(page);
    } catch (error) {
      faults.add(`${size}: ${String(error)}`);
    }
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(100);
      await page.screenshot({ path: path.join(folder, `${stop.name}.${size}.${colorScheme}.png`) });
      // Each size and each scheme is checked once.
      if ((size === 'phone') !== (colorScheme === 'light')) continue;
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      for (const { impact, id: rule, nodes } of violations)
        if (impact === 'serious' || impact === 'critical') faults.add(`${rule}: ${nodes[0]?.html.slice(0, 200)}`);
    }
    await context.close();
  }
  return [...faults].map((fault) => `${stop.name}: ${fault}`);
}

export async function saveScreens(demo: Demo, folder: string, { only, phoneWidth }: TourOptions): Promise<string[]> {
  mkdirSync(folder, { recursive: true });
  const cameraFile = path.resolve(folder, 'camera.mjpeg');
  writeFileSync(cameraFile, await shootPortrait(demo.people[PERSON.employee]!.portrait, 1));
  const browser = await launchChromium(cameraFile);
  const faults: string[] = [];
  for (const stop of allStops().filter(({ name }) => only.test(name)))
    faults.push(...(await visit(browser, demo, stop, folder, phoneWidth)));
  await browser.close();
  rmSync(cameraFile);
  return faults;
}
