import type { Page } from '@playwright/test';
import type { ROLE_HOLDERS } from '@/dev/demo/logins';
import type { Demo } from '@/dev/demo/organisation';

/** One picture of the tour. */
export interface Stop {
  name: string;
  as: 'nobody' | 'hr' | 'approver' | 'employee' | keyof typeof ROLE_HOLDERS;
  path: string | ((demo: Demo) => string | Promise<string>);
  /** What holds before the screen opens, such as an altered reply. */
  given?: ((page: Page) => Promise<unknown>)[];
  /** A call is meant to fail, so the browser's line about it is no fault. */
  callFails?: boolean;
  /** What to do on the screen before the picture. It runs once for each size, so it should store nothing. */
  act?: (page: Page) => Promise<unknown>;
}

export const pressing =
  (...names: (string | RegExp)[]) =>
  async (page: Page) => {
    for (const name of names)
      await page
        .getByRole('button', { name, exact: typeof name === 'string' })
        .first()
        .click();
  };

export const scrollingTo = (text: string) => (page: Page) => page.getByText(text).scrollIntoViewIfNeeded();

export const openingFirstRow = (text: RegExp) => (page: Page) =>
  page.getByText(text).filter({ visible: true }).first().click();
