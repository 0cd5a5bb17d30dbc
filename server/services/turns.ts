import { setImmediate as nextTurn } from 'node:timers/promises';

/** A request waits for one turn at each of its queries, and a punch makes about twenty. */
const LONGEST_TURN_MS = 2;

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

/** Runs work that pauses by yielding, with the same pauses, and gives what it returns. */
export async function finishInTurns<Result>(work: Generator<unknown, Result>) {
  let result!: Result;
  function* steps() {
    result = yield* work;
  }
  await mapInTurns(steps(), () => undefined);
  return result;
}

/** Runs the next tasks while the caller uses a result, in their order. However the loop ends, no task outlives it. */
export async function* workingAhead<Result>(
  tasks: AsyncIterable<() => Promise<Result>> | Iterable<() => Promise<Result>>,
  atOnce = 1,
) {
  const started: Promise<Result>[] = [];
  try {
    for await (const task of tasks) {
      const oldest = started.length === atOnce ? started.shift() : undefined;
      await oldest;
      const running = task();
      // Its failure is thrown when its turn comes.
      running.catch(() => {});
      started.push(running);
      if (oldest) yield oldest;
    }
    yield* started;
  } finally {
    await Promise.allSettled(started);
  }
}
