import sharp from 'sharp';
import { LOGO } from '@/shared/logo';

const mark = LOGO.strokes
  .map(
    ({ path, color, width }) =>
      `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`,
  )
  .join('');
const ground = (radius: number) => `<rect width="100" height="100" rx="${radius}" fill="${LOGO.green}"/>`;

const draw = (file: string, size: number, shapes: string, viewBox = '0 0 100 100') =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${shapes}</svg>`,
    ),
  ).toFile(`${file}.png`);

void draw('assets/icon', 1024, ground(0) + mark);
void draw('assets/favicon', 96, ground(26) + mark);
// Android crops an adaptive icon to its middle two thirds.
void draw('assets/mark', 1024, mark, '-20 -20 140 140');
void draw('assets/notification', 96, mark, '14 14 72 72');

void draw('public/apple-touch-icon', 180, ground(0) + mark);
void draw('public/icon-192', 192, ground(26) + mark);
void draw('public/icon-512', 512, ground(26) + mark);
void draw('public/icon-maskable', 512, ground(0) + mark);
