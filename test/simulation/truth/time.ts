import { sumOf } from '@/shared/money';

// Time is a list of [from, to] in minutes. The product has its own arithmetic for these, which is under test.

export const minutesIn = (time) => sumOf(time, ([from, to]) => to - from);

export const within = (time, bounds) =>
  time
    .flatMap(([from, to]) => bounds.map(([opens, closes]) => [Math.max(from, opens), Math.min(to, closes)]))
    .filter(([from, to]) => from < to);

export function without(time, holes) {
  let left = time;
  for (const [from, to] of holes) left = [...within(left, [[-Infinity, from]]), ...within(left, [[to, Infinity]])];
  return left;
}

export const firstToLast = (time) => (time.length ? [[time[0][0], time.at(-1)[1]]] : []);

export const widened = (time, minutes) => time.map(([from, to]) => [from - minutes, to + minutes]);
