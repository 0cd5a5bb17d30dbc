import { setTimeout as pause } from 'node:timers/promises';
import type { Browser, Request, ViewportSize } from '@playwright/test';
import type { sessionOf } from '@/dev/company/actors';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1360, height: 900 };
const PERMISSIONS = ['geolocation', 'camera'];
const LONGEST_REQUEST_MS = 3000;

export interface VisitorOptions {
  url: string;
  viewport: ViewportSize;
  session?: Awaited<ReturnType<typeof sessionOf>>;
  place?: { lat: number; lng: number };
  locale?: string;
  serviceWorkers?: 'allow' | 'block';
}

/** One person's tab. It keeps its cache from screen to screen, and nothing else. */
export async function openVisitor(
  browser: Browser,
  { url, viewport, session, place, locale, serviceWorkers = 'block' }: VisitorOptions,
) {
  const geolocation = place && { latitude: place.lat, longitude: place.lng, accuracy: 15 };
  const context = await browser.newContext({
    baseURL: url,
    viewport,
    geolocation,
    locale,
    serviceWorkers,
    permissions: PERMISSIONS,
  });
  context.setDefaultTimeout(20_000);
  const state = session && { area: session.scope, sessions: { [session.scope]: session } };
  if (state)
    await context.addInitScript(
      (stored) => location.host && localStorage.setItem('tapat.session', stored),
      JSON.stringify({ version: 0, state }),
    );
  const page = await context.newPage();

  const underWay = new Set<Request>();
  page.on('request', (request) => underWay.add(request));
  page.on('requestfinished', (request) => underWay.delete(request));
  page.on('requestfailed', (request) => underWay.delete(request));

  return {
    page,

    /** Waits until the screen has loaded, and has asked for nothing more after `quietMs`. */
    async settle(quietMs: number) {
      await page.getByRole('heading').first().waitFor();
      const deadline = Date.now() + LONGEST_REQUEST_MS;
      for (let quiet = 0; quiet < quietMs && Date.now() < deadline; quiet = underWay.size ? 0 : quiet + 25)
        await pause(25);
      await page.getByText('Loading…').filter({ visible: true }).first().waitFor({ state: 'detached' });
    },

    /** Leaves the app first, so that it can't send what a stop held back. */
    async reset() {
      await page.goto('/health');
      await page.evaluate(() => localStorage.clear());
      await Promise.all([
        page.unrouteAll({ behavior: 'ignoreErrors' }),
        context.unrouteAll({ behavior: 'ignoreErrors' }),
        context.setGeolocation(geolocation ?? null),
        context.grantPermissions(PERMISSIONS),
      ]);
      underWay.clear();
    },
  };
}

export type Visitor = Awaited<ReturnType<typeof openVisitor>>;
