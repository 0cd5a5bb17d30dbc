import Ionicons from '@expo/vector-icons/Ionicons';
import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import medium from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import heavy from '@fontsource/inter/files/inter-latin-800-normal.woff2';
import regularExtended from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import mediumExtended from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';
import heavyExtended from '@fontsource/inter/files/inter-latin-ext-800-normal.woff2';
import { loadAsync } from 'expo-font';
import { fonts } from '@/constants/theme';

const FAMILIES = [
  [fonts.regular, regular, regularExtended],
  [fonts.medium, medium, mediumExtended],
  [fonts.heavy, heavy, heavyExtended],
] as const;

/** Rarer letters and the peso sign, which a browser fetches when one first shows. */
const EXTENDED = { unicodeRange: 'U+0100-02FF, U+1E00-1EFF, U+20AD-20C0', display: 'swap' } as const;

/** For a weak signal, the first screen waits only for the common letters, and not for the icons. */
export async function loadFonts() {
  const common = FAMILIES.map(([family, latin, extended]) => {
    const face = new FontFace(family, `url("${latin}")`);
    document.fonts.add(face);
    document.fonts.add(new FontFace(family, `url("${extended}")`, EXTENDED));
    return face.load();
  });
  await Promise.allSettled(common);
  loadAsync(Ionicons.font).catch(() => {});
}
