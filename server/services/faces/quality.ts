import { type Frame, sample, type View } from './frame';

const HIGHLIGHT_SHARE = 0.02;

export function highlightLevel(levels: Uint8Array): number {
  const counts = new Uint32Array(256);
  for (let index = 0; index < levels.length; index++) counts[levels[index]!]!++;
  let brighter = 0;
  return counts.findLastIndex((count) => (brighter += count) >= levels.length * HIGHLIGHT_SHARE);
}

function spread(values: number[]): number {
  const mean = values.reduce((total, value) => total + value) / values.length;
  return Math.sqrt(values.reduce((total, value) => total + (value - mean) ** 2, 0) / values.length);
}

/** The light and sharpness of a square that holds only face. */
export function measureQuality(frame: Frame, view: View, side: number) {
  const pixels = sample(frame, view, side, (value) => value);
  const green = (x: number, y: number) => pixels[(y * side + x) * 3 + 1]!;
  const [levels, edges]: [number[], number[]] = [[], []];
  for (let y = 1; y < side - 1; y++) {
    for (let x = 1; x < side - 1; x++) {
      levels.push(green(x, y));
      edges.push(4 * green(x, y) - green(x - 1, y) - green(x + 1, y) - green(x, y - 1) - green(x, y + 1));
    }
  }
  return { faceLight: highlightLevel(Uint8Array.from(pixels)), sharpness: spread(edges) / Math.max(1, spread(levels)) };
}
