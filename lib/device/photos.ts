import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** A JPEG no longer than `side` either way, which a weak signal can carry. */
export async function shrinkPhoto(uri: string, side: number): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const width = Math.round(original.width * Math.min(1, side / Math.max(original.width, original.height)));
  const shrunk = await ImageManipulator.manipulate(uri).resize({ width }).renderAsync();
  return (await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

/** Undefined if the person chose none. */
export async function pickPhoto(side: number): Promise<string | undefined> {
  const uri = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri;
  return uri && shrinkPhoto(uri, side);
}
