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

export interface Photo {
  jpeg: Uint8Array;
  /** Degrees to turn it clockwise before it is read. */
  rotation: 0 | 90 | 180 | 270;
}

export async function decodeFrame({ jpeg, rotation }: Photo, longestSide: number): Promise<Frame> {
  const { data, info } = await sharp(jpeg, { autoOrient: true })
    .rotate(rotation)
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { rgb: data, width: info.width, height: info.height };
}

/** A square of `size` frame pixels, seen as `side` input pixels and turned about its centre by `roll` radians. */
export function squareView(centre: Point, size: number, side: number, roll = 0): View {
  const cos = (Math.cos(roll) * size) / side;
  const sin = (Math.sin(roll) * size) / side;
  return { cos, sin, x: centre.x - ((cos - sin) * side) / 2, y: centre.y - ((sin + cos) * side) / 2 };
}

/** The slope of the line between two eyes, in radians clockwise from level. */
export const rollOf = (left: Point, right: Point) => Math.atan2(right.y - left.y, right.x - left.x);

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
