import { createRequire } from 'node:module';
import anyAscii from 'any-ascii';
import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

// Each of these also has Latin letters. Inter has Greek and Cyrillic too.
const DEFAULT_FAMILY = { packageName: 'inter', name: 'Inter' };
const SCRIPT_FAMILIES = [
  { pattern: /\p{Script=Devanagari}/u, packageName: 'hind', name: 'Hind' },
  {
    pattern: /[\p{Script=Arabic}،؛؟ـ]/u,
    packageName: 'noto-sans-arabic',
    name: 'NotoSansArabic',
    isRightToLeft: true,
  },
  { pattern: /\p{Script=Bengali}/u, packageName: 'noto-sans-bengali', name: 'NotoSansBengali' },
  { pattern: /\p{Script=Gujarati}/u, packageName: 'noto-sans-gujarati', name: 'NotoSansGujarati' },
  { pattern: /\p{Script=Gurmukhi}/u, packageName: 'noto-sans-gurmukhi', name: 'NotoSansGurmukhi' },
  { pattern: /\p{Script=Kannada}/u, packageName: 'noto-sans-kannada', name: 'NotoSansKannada' },
  { pattern: /\p{Script=Malayalam}/u, packageName: 'noto-sans-malayalam', name: 'NotoSansMalayalam' },
  { pattern: /\p{Script=Oriya}/u, packageName: 'noto-sans-oriya', name: 'NotoSansOriya' },
  { pattern: /\p{Script=Tamil}/u, packageName: 'noto-sans-tamil', name: 'NotoSansTamil' },
  { pattern: /\p{Script=Telugu}/u, packageName: 'noto-sans-telugu', name: 'NotoSansTelugu' },
];
const STYLES_BY_WEIGHT = { regular: '400Regular', bold: '600SemiBold' };

const FONT_PATHS = new Map(
  [DEFAULT_FAMILY, ...SCRIPT_FAMILIES].flatMap(({ packageName, name }) =>
    Object.entries(STYLES_BY_WEIGHT).map(([weight, style]) => [
      `${name}-${weight}`,
      require.resolve(`@expo-google-fonts/${packageName}/${style}/${name}_${style}.ttf`),
    ]),
  ),
);

const openFonts = new Map();

function hasGlyph(fontName, character) {
  if (!openFonts.has(fontName)) openFonts.set(fontName, openSync(FONT_PATHS.get(fontName)));
  return openFonts.get(fontName).hasGlyphForCodePoint(character.codePointAt(0));
}

function listScriptFamilies(text) {
  return SCRIPT_FAMILIES.filter(({ pattern }) => pattern.test(text));
}

/** pdfkit reads and embeds only the fonts that are used. */
export function registerFonts(document) {
  for (const [fontName, fontPath] of FONT_PATHS) document.registerFont(fontName, fontPath);
}

/** Whether `text` needs several fonts or runs from right to left. pdfkit supports neither. */
export function isMixedText(text) {
  const families = listScriptFamilies(text);
  return families.length > 1 || families.some(({ isRightToLeft }) => isRightToLeft);
}

/**
 * @param {'regular' | 'bold'} weight
 * @param {string} [previousFontName] Keeps a mark that several scripts share, such as "।", in the font of its word.
 */
export function selectFontName(text, weight, previousFontName) {
  const [family] = listScriptFamilies(text);
  if (!family && previousFontName && hasGlyph(previousFontName, text)) return previousFontName;
  return `${(family ?? DEFAULT_FAMILY).name}-${weight}`;
}

/** A character that the font lacks would print as an empty box, so "深圳" becomes "ShenZhen" and "🚚" ":truck:". */
export function transliterateMissingGlyphs(text, fontName) {
  return text.replace(/\P{ASCII}/gu, (character) =>
    hasGlyph(fontName, character) ? character : anyAscii(character),
  );
}
