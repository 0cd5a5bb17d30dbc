import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { workingAhead } from '@/server/services/turns';

function loggedTasks(failing?: number) {
  const log: string[] = [];
  const tasks = [1, 2, 3].map((number) => async () => {
    log.push(`start ${number}`);
    await nextTurn();
    if (number === failing) throw new Error(`Task ${number} failed`);
    log.push(`end ${number}`);
    return number;
  });
  return { log, tasks };
}

test('one task runs while the result of the one before is used, and no more', async () => {
  const { log, tasks } = loggedTasks();
  for await (const number of workingAhead(tasks)) log.push(`use ${number}`);
  expect(log).toEqual(['start 1', 'end 1', 'start 2', 'use 1', 'end 2', 'start 3', 'use 2', 'end 3', 'use 3']);
});

test('several tasks can run at once, and their results keep their order', async () => {
  const { log, tasks } = loggedTasks();
  for await (const number of workingAhead(tasks, 2)) log.push(`use ${number}`);
  expect(log).toEqual(['start 1', 'start 2', 'end 1', 'start 3', 'use 1', 'end 2', 'use 2', 'end 3', 'use 3']);
});

test('leaving the loop waits for the task that is running, so that no query outlives its transaction', async () => {
  const { log, tasks } = loggedTasks();
  for await (const number of workingAhead(tasks)) if (number === 1) break;
  expect(log).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
});

test('a task that fails while the caller is busy fails the loop afterwards', async () => {
  const { log, tasks } = loggedTasks(2);
  async function readSlowly() {
    for await (const number of workingAhead(tasks)) {
      await nextTurn().then(() => nextTurn());
      log.push(`use ${number}`);
    }
  }
  await expect(readSlowly()).rejects.toThrow('Task 2 failed');
  expect(log).toEqual(['start 1', 'end 1', 'start 2', 'use 1']);
});
