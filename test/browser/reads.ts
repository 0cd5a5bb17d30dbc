import { setTimeout as pause } from 'node:timers/promises';

/** Some tests hold a reply back on purpose. */
const LONGEST_WAIT_MS = 1500;

const unanswered = new WeakMap();

export function watchReads(page) {
  const reads = new Set();
  unanswered.set(page, reads);
  page.on('request', (request) => {
    if (request.isNavigationRequest()) reads.clear();
    if (request.method() === 'GET' && request.resourceType() === 'xhr') reads.add(request);
  });
  for (const ending of ['requestfinished', 'requestfailed']) page.on(ending, (request) => reads.delete(request));
}

/** A screen shows what it last knew while it reads again, and a test is quick enough to act on that. */
export async function readsAnswered(page) {
  const until = performance.now() + LONGEST_WAIT_MS;
  while (unanswered.get(page)?.size && performance.now() < until) await pause(25);
}
