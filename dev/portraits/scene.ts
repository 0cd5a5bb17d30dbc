import { seededRandom } from '@/dev/random';
import type { TurnSide } from '@/shared/api/face-check';
import { drawPerson } from './draw';

const WALLS = ['#dfe6e3', '#e9e2d4', '#d5dde8', '#e6dcdc'];

/** With a cheap camera's grain. */
const DARKNESS = `<rect width="480" height="640" opacity="0.85"/>
  <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="0.45"/></filter>
  <rect width="480" height="640" filter="url(#grain)" opacity="0.3"/>`;

export interface Pose {
  turn?: TurnSide;
  dark?: boolean;
}

/** An SVG of a drawn person, or with a null seed of the empty room. Each `shot` number is framed differently. */
export function drawScene(seed: number | null, shot: number, { turn, dark }: Pose = {}): string {
  const { between, pick } = seededRandom(shot);
  const framing = `translate(${between(215, 265)} ${between(285, 330)}) rotate(${between(-4, 4)}) scale(${between(92, 108) / 100})`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640" viewBox="0 0 480 640">
    <rect width="480" height="640" fill="${pick(WALLS)}"/>
    <rect x="${between(-60, 380)}" y="${between(10, 90)}" width="150" height="190" fill="#f7fafc" stroke="#b9c2c7" stroke-width="8"/>
    <rect y="${between(430, 520)}" width="480" height="220" fill="#b8a892"/>
    ${seed === null ? '' : `<g transform="${framing}">${drawPerson(seed, turn)}</g>`}
    ${dark ? DARKNESS : ''}
  </svg>`;
}
