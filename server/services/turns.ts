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

/** Like `map`, with the same pauses. It leaves out undefined results. */
export async function mapInTurns<Item, Result>(items: Iterable<Item>, work: (item: Item) => Result | undefined) {
  const results: Result[] = [];
  let began = performance.now();
  for (const item of items) {
    const result = work(item);
    if (result !== undefined) results.push(result);
    if (performance.now() - began < LONGEST_TURN_MS) continue;
    await nextTurn();
    began = performance.now();
  }
  return results;
}
