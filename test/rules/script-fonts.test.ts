import { create } from 'fontkit';
import { expect, test } from 'vitest';
import { fontFinder } from '@/server/services/pdf/script-fonts';

// A PDF's text can be read back even where its embedded font draws nothing.
test.each([...'陈鴻さ김مकสᜋ'])('%s still has its outline in the part of the font that a PDF embeds', (character) => {
  const font = fontFinder(character)(character);
  const glyph = font.glyphForCodePoint(character.codePointAt(0));
  const subset = font.createSubset();
  const id = subset.includeGlyph(glyph);
  expect(glyph.path.commands.length).toBeGreaterThan(5);
  expect(create(subset.encode()).getGlyph(id).path.commands.length).toBeGreaterThan(5);
});
