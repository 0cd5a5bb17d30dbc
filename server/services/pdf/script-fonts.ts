import { readFileSync } from 'node:fs';
import path from 'node:path';
import { create, type Font } from 'fontkit';

/** Each package is a typeface in slices, and this file of it says which characters each slice has. */
const TYPEFACES = {
  arabic: require.resolve('@fontsource/noto-sans-arabic/unicode.json'),
  devanagari: require.resolve('@fontsource/noto-sans-devanagari/unicode.json'),
  thai: require.resolve('@fontsource/noto-sans-thai/unicode.json'),
  baybayin: require.resolve('@fontsource/noto-sans-tagalog/unicode.json'),
  simplifiedChinese: require.resolve('@fontsource-variable/noto-sans-sc/unicode.json'),
  traditionalChinese: require.resolve('@fontsource-variable/noto-sans-tc/unicode.json'),
  japanese: require.resolve('@fontsource-variable/noto-sans-jp/unicode.json'),
  korean: require.resolve('@fontsource-variable/noto-sans-kr/unicode.json'),
};

const REGULAR_WEIGHT = 400;

function sliceOf(index: string, subset: string, written: string) {
  const ranges = written.split(',').map((range) =>
    range
      .slice('U+'.length)
      .split('-')
      .map((hex) => parseInt(hex, 16)),
  );
  let font: Font | undefined;
  function open() {
    const folder = path.dirname(index);
    const isVariable = path.basename(path.dirname(folder)) === '@fontsource-variable';
    // fontkit embeds blanks from a WOFF2 file, unless it has redrawn the letters at another weight.
    const ending = isVariable ? 'wght-normal.woff2' : `${REGULAR_WEIGHT}-normal.woff`;
    const name = [path.basename(folder), subset.replace(/[[\]]/g, ''), ending].join('-');
    const opened = create(readFileSync(path.join(folder, 'files', name))) as Font;
    return isVariable ? opened.getVariation({ wght: REGULAR_WEIGHT }) : opened;
  }
  return (codePoint: number) => {
    if (!ranges.some(([first, last = first]) => codePoint >= first! && codePoint <= last!)) return undefined;
    font ??= open();
    return font.hasGlyphForCodePoint(codePoint) ? font : undefined;
  };
}

const slices = new Map<string, ReturnType<typeof sliceOf>[]>();

function slicesOf(index: string) {
  if (!slices.has(index)) {
    const subsets: Record<string, string> = JSON.parse(readFileSync(index, 'utf8'));
    slices.set(
      index,
      Object.entries(subsets).map(([subset, ranges]) => sliceOf(index, subset, ranges)),
    );
  }
  return slices.get(index)!;
}

/** Inter has Latin with Vietnamese, Greek, Cyrillic, punctuation and signs. */
export const isBeyondInter = (text: string) => /[^\0-\u052F\u1AB0-\u2BFF]/.test(text);

/** Gives the font for each character of a text that Inter lacks. Nothing is read from disk until one needs it. */
export function fontFinder(text: string) {
  // Japanese draws some Chinese characters its own way.
  const isJapanese = /[\p{Script=Hiragana}\p{Script=Katakana}]/u.test(text);
  const typefaces = [...(isJapanese ? [TYPEFACES.japanese] : []), ...Object.values(TYPEFACES)];
  return (character: string) => {
    if (!isBeyondInter(character)) return undefined;
    for (const typeface of typefaces)
      for (const fontWith of slicesOf(typeface)) {
        const font = fontWith(character.codePointAt(0)!);
        if (font) return font;
      }
    return undefined;
  };
}
