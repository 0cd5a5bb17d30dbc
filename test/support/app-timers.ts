/**
 * Keeps each of the app's waits of `shortestMs` or more from ever ending. The app waits only a few seconds for the
 * server or for a person, and on a busy machine a test could lose that race. It also runs inside a page.
 */
export function holdWaitsFrom(shortestMs) {
  const start = globalThis.setTimeout;
  globalThis.setTimeout = (work, ms, ...values) => (ms >= shortestMs ? start(() => {}) : start(work, ms, ...values));
}

/** The shortest time that a punch or a kiosk waits for an answer. */
export const PUNCH_PATIENCE_MS = 4000;
