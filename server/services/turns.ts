import { setImmediate as nextTurn } from 'node:timers/promises';

const LONGEST_TURN_MS = 15;

/** Goes through many items, pausing often enough for the server to keep answering punches. */
export async function* takingTurns<Item>(items: Iterable<Item> | AsyncIterable<Item>): AsyncGenerator<Item> {
  let began = performance.now();
  for await (const item of items) {
    yield item;
    if (performance.now() - began < LONGEST_TURN_MS) continue;
    await nextTurn();
    began = performance.now();
  }
}
