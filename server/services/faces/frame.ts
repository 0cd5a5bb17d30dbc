import sharp from 'sharp';

export interface Frame {
  rgb: Uint8Array;
  width: number;
  height: number;
}
export interface Point {
  x: number;
  y: number;
}

/** Maps a model's input pixel to the frame: turned and scaled by (`cos`, `sin`), then moved by (`x`, `y`). */
export interface View extends Point {
  cos: number;
  sin: number;
}

export async function decodeFrame(jpeg: Uint8Array): Promise<Frame> {
  const { data, info } = await sharp(jpeg, { autoOrient: true })
    .resize(640, 640, { fit: 'inside', withoutEnlargement: true })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { rgb: data, width: info.width, height: info.height };
}

export const squareView = (centre: Point, size: number, side: number): View => ({
  cos: size / side,
  sin: 0,
  x: centre.x - size / 2,
  y: centre.y - size / 2,
});

export const toFramePoint = (view: View, x: number, y: number): Point => ({
  x: view.cos * x - view.sin * y + view.x,
  y: view.sin * x + view.cos * y + view.y,
});

/** A square of interleaved RGB values, sampled bilinearly and black beyond the frame. */
export function sample({ rgb, width, height }: Frame, view: View, side: number, normalise: (value: number) => number) {
  const pixels = new Float32Array(side * side * 3);
  const at = (x: number, y: number, channel: number) =>
    x < 0 || y < 0 || x >= width || y >= height ? 0 : rgb[(y * width + x) * 3 + channel]!;
  for (let index = 0; index < side * side; index++) {
    const { x, y } = toFramePoint(view, index % side, Math.floor(index / side));
    const left = Math.floor(x);
    const top = Math.floor(y);
    for (let channel = 0; channel < 3; channel++) {
      const upper = at(left, top, channel) * (1 + left - x) + at(left + 1, top, channel) * (x - left);
      const lower = at(left, top + 1, channel) * (1 + left - x) + at(left + 1, top + 1, channel) * (x - left);
      pixels[index * 3 + channel] = normalise(upper * (1 + top - y) + lower * (y - top));
    }
  }
  return pixels;
}

export function toBgrPlanes(pixels: Float32Array): Float32Array {
  const area = pixels.length / 3;
  return pixels.map((_, index) => pixels[(index % area) * 3 + 2 - Math.floor(index / area)]!);
}
