const NUMBER = String.raw`\d{1,2}(?:[.,]\d+)?`;
const SEPARATOR = '(?: ?[,;/] ?| )';

// The notations of an angle, once its symbols have been replaced by spaces.
const DECIMAL_DEGREES = String.raw`\d{1,3}[.,]\d+`;
const DEGREES_MINUTES = String.raw`\d{1,3} ${NUMBER}`;
const DEGREES_MINUTES_SECONDS = String.raw`\d{1,3} \d{1,2} ${NUMBER}`;

function buildHemispherePatterns(angle) {
  return [
    String.raw`(?<![\w.-])(?<lat>-?${angle} ?[NS])${SEPARATOR}?(?<lng>-?${angle} ?[EW])\b`,
    String.raw`\b(?<lat>[NS] ?${angle})${SEPARATOR}?(?<lng>[EW] ?${angle})(?!\d)`,
    `^(?<lng>${angle} ?[EW])${SEPARATOR}?(?<lat>${angle} ?[NS])$`,
  ];
}

function buildSignedPattern(angle) {
  return `^(?<lat>[+-]?${angle})${SEPARATOR}(?<lng>[+-]?${angle})$`;
}

const PAIR_PATTERNS = [
  ...[DEGREES_MINUTES_SECONDS, DEGREES_MINUTES, DECIMAL_DEGREES].flatMap(buildHemispherePatterns),
  ...[DEGREES_MINUTES_SECONDS, DECIMAL_DEGREES].map(buildSignedPattern),
  // Among other text, a pair without hemispheres is taken for coordinates only when it is precise.
  String.raw`(?<![\w.-])(?<lat>-?\d{1,2}\.\d{3,})${SEPARATOR}(?<lng>-?\d{1,3}\.\d{3,})`,
].map((source) => new RegExp(source));

function normalizeCoordinateText(text) {
  return text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/\b(LATITUDE|LAT|LONGITUDE|LONG|LNG|LON)\b|[°º'"′″’”():=]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^- /, '-');
}

function parseAngle(text) {
  const numbers = text.match(/[\d.,]+/g).map((number) => Number(number.replace(',', '.')));
  const [degrees, minutes = 0, seconds = 0] = numbers;
  if (minutes >= 60 || seconds >= 60) return NaN;
  const sign = /[-SW]/.test(text) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

/** Returns `{ lat, lng }`, or null when either is out of range or NaN. */
export function toValidLocation(lat, lng) {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Reads decimal degrees, with a point or a comma, or degrees, minutes and seconds. Null for other text. */
export function parseCoordinates(text) {
  const normalizedText = normalizeCoordinateText(text);
  const match = PAIR_PATTERNS.map((pattern) => normalizedText.match(pattern)).find(Boolean);
  return match ? toValidLocation(parseAngle(match.groups.lat), parseAngle(match.groups.lng)) : null;
}
