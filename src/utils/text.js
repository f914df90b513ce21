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

/** Converts the digits of a Hindi keyboard to ASCII. */
export function normalizeDigits(text) {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - '०'.charCodeAt(0)));
}

/** Replaces spaces with no-break spaces, so that a date or a phone number wraps as a whole. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00a0');
}
