import { createRequire } from 'node:module';
import anyAscii from 'any-ascii';
import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

const FONT_FILES = {
  'latin-regular': '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'latin-bold': '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  'devanagari-regular': '@expo-google-fonts/hind/400Regular/Hind_400Regular.ttf',
  'devanagari-bold': '@expo-google-fonts/hind/600SemiBold/Hind_600SemiBold.ttf',
};

const FONTS = Object.fromEntries(
  Object.entries(FONT_FILES).map(([name, file]) => [name, openSync(require.resolve(file))]),
);

export function registerFonts(document) {
  for (const [name, file] of Object.entries(FONT_FILES)) document.registerFont(name, require.resolve(file));
}

/**
 * Hind has Latin letters too, so one font serves a paragraph that mixes both scripts.
 * @param {'regular' | 'bold'} weight
 */
export function selectFontName(text, weight) {
  return `${/\p{Script=Devanagari}/u.test(text) ? 'devanagari' : 'latin'}-${weight}`;
}

/** A character that the font lacks would print as an empty box, so "深圳" becomes "ShenZhen" and "🚚" ":truck:". */
export function transliterateMissingGlyphs(text, fontName) {
  return text
    .normalize()
    .replace(/\P{ASCII}/gu, (character) =>
      FONTS[fontName].hasGlyphForCodePoint(character.codePointAt(0)) ? character : anyAscii(character),
    );
}
