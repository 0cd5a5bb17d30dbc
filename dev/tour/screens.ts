import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Browser, ViewportSize } from '@playwright/test';
import { launchChromium } from '@/dev/chromium';
import { sessionOf } from '@/dev/company/actors';
import { ROLE_HOLDERS } from '@/dev/demo/logins';
import type { Demo } from '@/dev/demo/organisation';
import { shootPortrait } from '@/dev/portraits/shoot';
import { profileApi } from '@/shared/api/profile';
import { codesOf } from '@/shared/collections';
import { placeNorthOf } from '@/shared/geofence';
import { type Language, LANGUAGES } from '@/shared/languages';
import { accessFaults, brokenWords, cutText, rawText, tooWide } from './checks';
import { enlargeText } from './large-text';
import { answering } from './replies';
import type { Stop } from './stop';
import { findingTranslations, untranslated } from './translated';
import { DESKTOP, openVisitor, PHONE, type Visitor } from './visitor';

const PERSON = { nobody: 2, hr: 0, approver: 1, employee: 2, ...ROLE_HOLDERS };

const NARROWEST_PHONE = { ...PHONE, width: 320 };

/** One way in which a stop is photographed. */
interface View {
  name: string;
  viewport: ViewportSize;
  /** The checks see the last, so that each size and each scheme is checked once. */
  schemes: ('light' | 'dark')[];
  /** The phone's. Such a view checks only how the words fit, and leaves axe to the others. */
  language?: Language;
}

export interface TourOptions {
  only: RegExp;
  views: RegExp;
  phoneWidth: number;
  textScale: number;
}

export function allStops(): Stop[] {
  const folder = path.join(__dirname, 'stops');
  return readdirSync(folder).flatMap((file) => createRequire(__filename)(path.join(folder, file)).stops);
}

const isStaff = (as: Stop['as']) => as === 'hr' || as in ROLE_HOLDERS;

function viewsFor(as: Stop['as'], phoneWidth: number): View[] {
  const languages = isStaff(as) ? [] : codesOf(LANGUAGES);
  return [
    { name: 'phone', viewport: { ...PHONE, width: phoneWidth }, schemes: ['dark', 'light'] },
    { name: 'desktop', viewport: DESKTOP, schemes: ['light', 'dark'] },
    ...languages.map((language): View => ({
      name: `narrow-${language}`,
      viewport: NARROWEST_PHONE,
      schemes: ['light'],
      language,
    })),
  ];
}

async function openViews(browser: Browser, demo: Demo, as: Stop['as'], { views, phoneWidth }: TourOptions) {
  const { id, office } = demo.people[PERSON[as]]!;
  // On a device of its own, since signing in on the demo's would end the session that a stop's path may use.
  const session =
    as === 'nobody'
      ? undefined
      : await sessionOf(demo.server, id, isStaff(as) ? 'admin' : 'mobile', { device: 'tour' });
  const person = { url: demo.server.url, session, place: placeNorthOf(office, 60) };
  const visitors = new Map<View, Visitor>();
  for (const view of viewsFor(as, phoneWidth).filter(({ name }) => views.test(name)))
    visitors.set(view, await openVisitor(browser, { ...person, viewport: view.viewport, locale: view.language }));
  return visitors;
}

/** If one phone's language were stored, the same person's other views would follow it. */
const leavingLanguageUnstored = answering(profileApi.setLanguage, () => ({}));

/** Photographs one stop in one view, and gives what is wrong with it. */
async function visit(
  { page, settle, reset }: Visitor,
  { name, schemes, language }: View,
  stop: Stop,
  { address, folder, textScale }: { address: string; folder: string; textScale: number },
) {
  const sentences = language && (await LANGUAGES[language].load?.())?.sentences;
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => ['error', 'warning'].includes(message.type()) && faults.push(message.text()));
  try {
    await page.emulateMedia({ colorScheme: schemes[0] });
    for (const arrange of [leavingLanguageUnstored, ...(stop.given ?? [])]) await arrange(page);
    await page.goto(address);
    await stop.act?.(sentences ? findingTranslations(page, sentences) : page);
    await page.mouse.move(0, 0);
    // A search waits for a pause in the typing.
    await settle(stop.act ? 350 : 150);
    if (textScale !== 1) await enlargeText(page, textScale).then(() => settle(150));
  } catch (error) {
    faults.push(`${name}: ${String(error)}`);
  }
  for (const colorScheme of schemes) {
    await page.emulateMedia({ colorScheme });
    // Long tables are drawn in slices, and the page is idle only after the last.
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestIdleCallback(drawn, { timeout: 5000 }))),
    );
    await page.screenshot({ path: path.join(folder, `${stop.name}.${name}.${colorScheme}.png`), caret: 'initial' });
  }
  for (const check of [rawText, tooWide, brokenWords, cutText]) faults.push(...(await check(page)));
  if (!language) faults.push(...(await accessFaults(page)));
  if (sentences) faults.push(...(await untranslated(page, sentences)));
  page.removeAllListeners('pageerror').removeAllListeners('console');
  await reset();
  return faults
    .filter((fault) => fault !== 'Service Worker registration blocked by Playwright')
    .filter((fault) => !(stop.callFails && fault.startsWith('Failed to load resource')));
}

export async function saveScreens(demo: Demo, folder: string, options: TourOptions): Promise<string[]> {
  const { only, textScale } = options;
  mkdirSync(folder, { recursive: true });
  const cameraFile = path.resolve(folder, 'camera.mjpeg');
  writeFileSync(cameraFile, await shootPortrait(demo.people[PERSON.employee]!.portrait, 1));
  const browser = await launchChromium(cameraFile);
  const visitors: Partial<Record<Stop['as'], Map<View, Visitor>>> = {};
  const faults: string[] = [];
  for (const stop of allStops().filter(({ name }) => only.test(name))) {
    const views = (visitors[stop.as] ??= await openViews(browser, demo, stop.as, options));
    if (!views.size) continue;
    const address = typeof stop.path === 'string' ? stop.path : await stop.path(demo);
    const found = await Promise.all(
      [...views].map(([view, visitor]) => visit(visitor, view, stop, { address, folder, textScale })),
    );
    faults.push(...[...new Set(found.flat())].map((fault) => `${stop.name}: ${fault}`));
  }
  await browser.close();
  rmSync(cameraFile);
  return faults;
}
