/** Joins the parts that are present: "Coal · 34 t". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "SM" for "Sipho Mahlangu". */
export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

// The zero of each script's ten consecutive digits: Arabic, Urdu, Devanagari, Bengali, Gurmukhi, Gujarati, Odia,
// Tamil, Telugu, Kannada, Malayalam, Thai, Lao, Burmese, Khmer and full-width.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040, 0x17e0,
  0xff10,
];
const ASCII_DIGITS = new Map(
  ZERO_CODE_POINTS.flatMap((zero) =>
    [...'0123456789'].map((digit, index) => [String.fromCharCode(zero + index), digit]),
  ),
);

/** Converts other scripts' digits to ASCII, and removes the invisible marks that a pasted number carries. */
export function normalizeDigits(text) {
  return text.replace(/\p{Cf}/gu, '').replace(/\p{Nd}/gu, (digit) => ASCII_DIGITS.get(digit) ?? digit);
}

/** Removes letter case, Latin accents, spaces and punctuation, so that "KX 42-RT" and "kx42rt" have one key. */
export function toSearchKey(text) {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');
}

/** The search rule, which the server applies too: each word of the text is part of some value, in any order. */
export function matchesSearch(searchText, values) {
  const searchedText = values.filter(Boolean).map(toSearchKey).join(' ');
  return searchText.split(/\s+/).every((word) => searchedText.includes(toSearchKey(word)));
}

/** Replaces spaces with no-break spaces, so that a date or a phone number wraps as a whole. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00a0');
}
