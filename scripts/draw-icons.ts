import sharp from 'sharp';
import { LOGO } from '@/shared/logo';

const mark = LOGO.strokes
  .map(
    ({ path, color, width }) =>
      `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`,
  )
  .join('');
const ground = (radius: number) => `<rect width="100" height="100" rx="${radius}" fill="${LOGO.green}"/>`;

const draw = (name: string, size: number, shapes: string, viewBox = '0 0 100 100') =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${shapes}</svg>`,
    ),
  ).toFile(`assets/${name}.png`);

void draw('icon', 1024, ground(0) + mark);
void draw('favicon', 96, ground(26) + mark);
// Android crops an adaptive icon to its middle two thirds.
void draw('mark', 1024, mark, '-20 -20 140 140');
void draw('notification', 96, mark, '14 14 72 72');
