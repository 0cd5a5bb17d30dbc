import type { Minute } from '@/shared/company-time';
import { sumOf } from '@/shared/money';

/** From its first minute up to, and not including, its second. Lists of them are in order and never overlap. */
export type Span = readonly [from: Minute, to: Minute];

export const span = (from: Minute, to: Minute): Span[] => (to > from ? [[from, to]] : []);

export const lengthOf = (spans: Span[]) => sumOf(spans, (each) => each[1] - each[0]);

export function intersect(spans: Span[], others: Span[]): Span[] {
  const shared: Span[] = [];
  for (const a of spans) {
    for (const b of others) {
      if (a[0] < b[1] && b[0] < a[1]) shared.push([Math.max(a[0], b[0]), Math.min(a[1], b[1])]);
    }
  }
  return shared;
}

function without(spans: Span[], hole: Span): Span[] {
  const rest: Span[] = [];
  for (const each of spans) {
    if (each[0] < hole[0]) rest.push([each[0], Math.min(each[1], hole[0])]);
    if (hole[1] < each[1]) rest.push([Math.max(each[0], hole[1]), each[1]]);
  }
  return rest;
}

export const subtract = (spans: Span[], holes: Span[]): Span[] => holes.reduce(without, spans);

/** Those that meet or overlap become one. */
export function unite(spans: Span[], others: Span[]): Span[] {
  if (!others.length) return spans;
  const united: Span[] = [];
  for (const next of [...spans, ...others].sort((a, b) => a[0] - b[0])) {
    const last = united.at(-1);
    if (last && next[0] <= last[1]) united[united.length - 1] = [last[0], Math.max(last[1], next[1])];
    else united.push(next);
  }
  return united;
}

/** How many of the spans' minutes lie between `from` and `to`. */
export const overlapOf = (spans: readonly Span[], from: Minute, to: Minute) =>
  sumOf(spans, (each) => Math.max(0, Math.min(each[1], to) - Math.max(each[0], from)));

/** Zero where they meet or overlap. */
export const gapBetween = (a: Span, b: Span) => Math.max(0, a[0] - b[1], b[0] - a[1]);

/** The first `minutes` of the spans. */
export function leading(spans: Span[], minutes: number): Span[] {
  const taken: Span[] = [];
  let left = minutes;
  for (const [from, to] of spans) {
    if (left > 0) taken.push([from, Math.min(to, from + left)]);
    left -= to - from;
  }
  return taken;
}

/** What is left of the spans after their first `minutes`. */
export const beyond = (spans: Span[], minutes: number) => subtract(spans, leading(spans, minutes));
