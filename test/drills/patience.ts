import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 180_000;

/** Asks until the answer is truthy, and gives it. */
export async function until(what, ask) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await pause(150)) {
    const answer = await ask();
    if (answer) return answer;
  }
  throw new Error(`Waited ${PATIENCE_MS / 1000} s in vain until ${what}.`);
}

/** Tries again after no answer or a 503, as the app does. Any other refusal fails the drill. */
export async function persistently(act) {
  const retryOutage = (error) => ([0, 503].includes(error.status) ? undefined : Promise.reject(error));
  return (await until('the server answered', () => act().then((reply) => ({ reply }), retryOutage))).reply;
}

export const secondsSince = (start) => Math.round((performance.now() - start) / 100) / 10;
