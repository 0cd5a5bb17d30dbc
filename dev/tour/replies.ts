import type { Page, Route as Interception } from '@playwright/test';
import type { Received, Route, Sent } from '@/shared/contract/route';

const intercepting = (route: Route, reply: (call: Interception) => Promise<void>) => (page: Page) =>
  page.route(
    ({ pathname }) => new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(pathname),
    (call) => (call.request().method() === route.method ? reply(call) : call.fallback()),
  );

/** Alters the server's reply on its way to this tab, to show a state that the demo company is not in. */
export const altering = <R extends Route>(route: R, change: (reply: Received<R>) => Received<R>) =>
  intercepting(route, async (call) => call.fulfill({ json: change(await (await call.fetch()).json()) }));

/** Answers in the server's place, so that a write stores nothing. */
export const answering = <R extends Route>(route: R, reply: (sent: Sent<R>) => Received<R>) =>
  intercepting(route, (call) => call.fulfill({ json: reply(call.request().postDataJSON()) }));

export const refusing = (route: Route, status: number, error: { code: string; message: string }) =>
  intercepting(route, (call) => call.fulfill({ status, json: error }));

export const losing = (route: Route) => intercepting(route, (call) => call.abort());
