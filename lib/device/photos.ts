import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { discardCopy } from './files';

/** A JPEG no longer than `side` either way, which a weak signal can carry. It takes the full-size one's place. */
export async function shrinkPhoto(uri: string, side: number): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const original = await editor.renderAsync();
  const width = Math.round(original.width * Math.min(1, side / Math.max(original.width, original.height)));
  const shrunk = await editor.resize({ width }).renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  // A full-size picture takes tens of megabytes, which a cheap phone can't spare through a few retakes.
  for (const held of [editor, original, shrunk]) held.release();
  discardCopy(uri).catch(() => {});
  return saved.uri;
}

/** Undefined if the person chose none. */
export async function pickPhoto(side: number): Promise<string | undefined> {
  const uri = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri;
  return uri && shrinkPhoto(uri, side);
}
