import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import { launchChromium } from '@/dev/chromium';
import { sessionOf } from '@/dev/company/actors';
import { ROLE_HOLDERS } from '@/dev/demo/logins';
import type { Demo } from '@/dev/demo/organisation';
import { shootPortrait } from '@/dev/portraits/shoot';
import { placeNorthOf } from '@/shared/geofence';
import { accessFaults, brokenWords, cutText, rawText, tooWide } from './checks';
import { enlargeText } from './large-text';
import type { Stop } from './stop';
import { DESKTOP, openVisitor, PHONE, type Visitor } from './visitor';

const PERSON = { nobody: 2, hr: 0, approver: 1, employee: 2, ...ROLE_HOLDERS };

export interface TourOptions {
  only: RegExp;
  phoneWidth: number;
  textScale: number;
}

export function allStops(): Stop[] {
  const folder = path.join(__dirname, 'stops');
  return readdirSync(folder).flatMap((file) => createRequire(__filename)(path.join(folder, file)).stops);
}

async function openBothSizes(browser: Browser, demo: Demo, as: Stop['as'], phoneWidth: number) {
  const { id, office } = demo.people[PERSON[as]]!;
  const session =
    as === 'nobody'
      ? undefined
      : await sessionOf(demo.server, id, as === 'hr' || as in ROLE_HOLDERS ? 'admin' : 'mobile');
  const person = { url: demo.server.url, session, place: placeNorthOf(office, 60) };
  return {
    phone: await openVisitor(browser, { ...person, viewport: { ...PHONE, width: phoneWidth } }),
    desktop: await openVisitor(browser, { ...person, viewport: DESKTOP }),
  };
}

/** Photographs one stop at one size, light and dark, and gives what is wrong with it. */
async function visit(
  { page, settle, reset }: Visitor,
  size: string,
  stop: Stop,
  { address, folder, textScale }: { address: string; folder: string; textScale: number },
) {
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => ['error', 'warning'].includes(message.type()) && faults.push(message.text()));
  // The checks see the last scheme, so that each size and each scheme is checked once.
  const schemes = size === 'phone' ? (['dark', 'light'] as const) : (['light', 'dark'] as const);
  try {
    await page.emulateMedia({ colorScheme: schemes[0] });
    for (const arrange of stop.given ?? []) await arrange(page);
    await page.goto(address);
    await stop.act?.(page);
    await page.mouse.move(0, 0);
    // A search waits for a pause in the typing.
    await settle(stop.act ? 350 : 150);
    if (textScale !== 1) await enlargeText(page, textScale).then(() => settle(150));
  } catch (error) {
    faults.push(`${size}: ${String(error)}`);
  }
  for (const colorScheme of schemes) {
    await page.emulateMedia({ colorScheme });
    // Long tables are drawn in slices, and the page is idle only after the last.
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestIdleCallback(drawn, { timeout: 5000 }))),
    );
    await page.screenshot({ path: path.join(folder, `${stop.name}.${size}.${colorScheme}.png`), caret: 'initial' });
  }
  for (const check of [rawText, tooWide, brokenWords, cutText, accessFaults]) faults.push(...(await check(page)));
  page.removeAllListeners('pageerror').removeAllListeners('console');
  await reset();
  return faults
    .filter((fault) => fault !== 'Service Worker registration blocked by Playwright')
    .filter((fault) => !(stop.callFails && fault.startsWith('Failed to load resource')));
}

export async function saveScreens(
  demo: Demo,
  folder: string,
  { only, phoneWidth, textScale }: TourOptions,
): Promise<string[]> {
  mkdirSync(folder, { recursive: true });
  const cameraFile = path.resolve(folder, 'camera.mjpeg');
  writeFileSync(cameraFile, await shootPortrait(demo.people[PERSON.employee]!.portrait, 1));
  const browser = await launchChromium(cameraFile);
  const visitors: Partial<Record<Stop['as'], Record<string, Visitor>>> = {};
  const faults: string[] = [];
  for (const stop of allStops().filter(({ name }) => only.test(name))) {
    const sizes = (visitors[stop.as] ??= await openBothSizes(browser, demo, stop.as, phoneWidth));
    const address = typeof stop.path === 'string' ? stop.path : await stop.path(demo);
    const found = await Promise.all(
      Object.entries(sizes).map(([size, visitor]) => visit(visitor, size, stop, { address, folder, textScale })),
    );
    faults.push(...[...new Set(found.flat())].map((fault) => `${stop.name}: ${fault}`));
  }
  await browser.close();
  rmSync(cameraFile);
  return faults;
}
