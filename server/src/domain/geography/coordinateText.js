// A text is matched against every notation. It has a location only when all of its readings agree on one, and no
// reading is accepted that would leave out a sign, a hemisphere or a label.
import { normalizeDigits } from '../text.js';

// In upper-case text. Afterwards "−" is a minus sign, and "-" a dash that may be one.
const REPLACEMENTS = [
  [/[\p{Pd}−]/gu, '-'],
  [/[\s()\p{Cf}]+/gu, ' '],
  [/ ?(?:[°º˚]|DEG(?:REES)?\b)/g, '°'],
  [/ ?(?:["″”“]|['′’‘´]{2})/g, '"'],
  [/ ?['′’‘´]/g, "'"],
  [/(?<=^|[ ,;:=/"'])-(?=\d)|(?<=^ ?|[,;=] ?|: )- (?=\d)/g, '−'],
  [/(?<![A-Z])(?:NORTH|SOUTH|EAST|WEST)\b(?! (?!LAT|LON|LNG)[A-Z]{2})/g, (word) => word[0]],
  [/"?(?:\b(?:LATITUDE|LAT)(?![A-Z])|अक्षांश)[".:= ]*/g, 'LAT '],
  [/"?(?:\b(?:LONGITUDE|LONG|LNG|LON)(?![A-Z])|देशांतर)[".:= ]*/g, 'LNG '],
  // The heading "Lon/Lat" labels the first value.
  [/(?<!\d.{0,3})\b(LAT|LNG) [,/& -]*(?:LAT|LNG) /g, '$1 '],
  [/(?<=\b[NSEW]) ?[:=] ?|(?<=\d):(?=\d)/g, ' '],
  [/ ?[;:=/] ?/g, ', '],
  [/^ ?(?:GPS|COORDINATES|LOCATION)\b[, ]*/, ''],
];

const MINUTES = String.raw`\d{1,2}(?:[.,]\d+)?`;
const ANGLE_NOTATIONS = [
  String.raw`\d{1,3}[.,]\d+°?`,
  String.raw`\d{1,3}°(?: ?${MINUTES}(?:(?:' ?| )${MINUTES}"?|')?)?`,
  String.raw`\d{1,3} ${MINUTES}'?`,
  String.raw`\d{1,3} \d{1,2}(?:' ?| )${MINUTES}"?`,
];

/** The patterns of one value, with its hemisphere before or after the angle. `name` prefixes the group names. */
function listValuePatterns(name, notation) {
  const label = `(?:(?<${name}Label>LAT|LNG) )?`;
  const hemisphere = `(?<![A-Z])(?<${name}Hemisphere>[NSEW])(?![A-Z])`;
  const angle = String.raw`(?<${name}Sign>[+−])?(?<!\d)(?<${name}Angle>${notation})(?!\d)`;
  return [`${label}${hemisphere} ?${angle}`, `${label}${angle} ?${hemisphere}`, label + angle];
}

const PAIR_PATTERNS = ANGLE_NOTATIONS.flatMap((notation) =>
  listValuePatterns('first', notation).flatMap((first) =>
    listValuePatterns('second', notation).map(
      (second) => new RegExp(`${first}(?<separator> ?,? ?)${second}`, 'g'),
    ),
  ),
);

const COORDINATE_FRAGMENT_PATTERN = /\d\.\d{3}|\d,\d{4}|\d°|(?:LAT|LNG) [NSEW −-]*\d/g;
// In the text beside a pair, this is a value of another point: a signed one, one with a hemisphere, or six numbers.
const OTHER_VALUE_PATTERN =
  /(?:−|\b[NSEW] ?)\d+(?:[.,]\d|(?: \d\d?\b){2})|(?:\d[.,]\d+|\d(?: \d\d?){2}) ?[NSEW]\b|\d(?: \d\d?){2}[, ]+\d+(?: \d\d?\b){2}/;
const WORD_PATTERN = /(?![NSEW])\p{L}/u;
// Text beside a pair that belongs to it. "POINT", "[" and "X/Y" precede pairs with the longitude first.
const PRECEDING_PART_PATTERN =
  /(?:\d\.|[\p{L}+−]|\b(?:[NSEWZ]|POINT) |\[ ?|(?:^[NSEW]|\b(?:LAT|LNG|Y))\W*)$/u;
// Before an unsigned value, a dash may be its sign, and a number its degrees unless it follows a word: "Gate 3".
const PRECEDING_VALUE_PART_PATTERN = /(?:- *|(?<!\d|\p{L}{2} )\d+ +)$/u;
// A decimal number before a pair may be its latitude.
const PRECEDING_DECIMAL_PATTERN = /\d[.,]\d+,? ?$/;
const FOLLOWING_PART_PATTERN =
  /^(?:[. ]?\d|,\d+$|[\p{L}°]| (?:[NSEWO]|NORTH|SOUTH|EAST|WEST)\b|\W*(?:[NSEW]$|LNG))/u;
const USUAL_HEMISPHERES_PATTERN = /^(?:LAT )?(?:[NS].+[EW].+|.+[NS](?!G).+[EW])$/;

function normalizeCoordinateText(text) {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeDigits(text).toUpperCase(),
  ).trim();
}

/** `degrees` is NaN when the parts of the value contradict each other. `axis` is undefined when none names it. */
function readValue(groups, name) {
  const [label, hemisphere, sign, angle] = ['Label', 'Hemisphere', 'Sign', 'Angle'].map(
    (part) => groups[name + part],
  );
  const numbers = angle.match(/[\d.,]+/g).map((number) => Number(number.replace(',', '.')));
  const [degrees, minutes = 0, seconds = 0] = numbers;
  const axis = { N: 'LAT', S: 'LAT', E: 'LNG', W: 'LNG' }[hemisphere] ?? label;
  const direction = { N: '+', E: '+', S: '−', W: '−' }[hemisphere] ?? sign;

  const isConsistent =
    numbers.slice(0, -1).every(Number.isInteger) &&
    minutes < 60 &&
    seconds < 60 &&
    axis === (label ?? axis) &&
    direction === (sign ?? direction);
  const magnitude = isConsistent ? degrees + minutes / 60 + seconds / 3600 : NaN;
  return { angle, axis, direction, hemisphere, degrees: direction === '−' ? -magnitude : magnitude };
}

/** False for numbers that could as well be part of an address: "12, 14", or "Shop 10.5, 12.5". */
function isPairDistinctive(first, second, hasOtherText) {
  if (first.axis && second.axis) return true;
  if ([first, second].every(({ angle }) => /°|^\d+\.\d{3}/.test(angle))) return true;
  if (hasOtherText) return first.direction === '−' && /^\d+[.,]/.test(first.angle);
  return /\d[.,]\d|\d\D+\d+\D+\d/.test(first.angle);
}

/**
 * False when a value may have taken in a neighbouring number: the house number in "25°52', 29°13' 14 Main Road", or
 * the other value's degrees in "25 52 12,29 13 48 14". Marks on both values rule that out, as does a common form.
 */
function areValuesSeparate(first, second) {
  const angles = [first.angle, second.angle];
  if (angles.every((angle) => /[°'"]$/.test(angle))) return true;

  const [firstForm, secondForm] = angles.map(
    (angle) => `${angle.match(/[\d.,]+/g).length} ${angle.includes(',')}`,
  );
  return firstForm === secondForm;
}

/** False when the text beside a pair could change its meaning. */
function isPairDelimited(textBefore, pairText, textAfter) {
  if (PRECEDING_PART_PATTERN.test(textBefore) || FOLLOWING_PART_PATTERN.test(textAfter)) return false;
  if (/^\d/.test(pairText) && PRECEDING_VALUE_PART_PATTERN.test(textBefore)) return false;
  if (PRECEDING_DECIMAL_PATTERN.test(textBefore)) return false;
  // In "25,81° 26,07° 18", the 81 is a fraction and no angle.
  if (/\d,$/.test(textBefore) && /^\d+[° ]/.test(pairText)) return false;
  return ![textBefore, textAfter].some(
    (text) => text.match(COORDINATE_FRAGMENT_PATTERN) || OTHER_VALUE_PATTERN.test(text),
  );
}

/** Among other text, a hemisphere can be part of a name, as in "Delhi South", so both values must have theirs alike. */
function areHemispheresCertain(pairText, separator, hasOtherText) {
  const hemisphereCount = pairText.match(/(?<![A-Z])[NSEW]/g)?.length ?? 0;
  if (hemisphereCount < 2 && separator === '') return false;
  // With a hemisphere at each end, nothing marks where the first value stops.
  if (/^[NSEW].+[NSEW]$/.test(pairText) && !separator.includes(',')) return false;
  return !hasOtherText || hemisphereCount === 0 || USUAL_HEMISPHERES_PATTERN.test(pairText);
}

/** Returns `{ lat, lng }`, or null when either is out of range or NaN. */
export function toValidLocation(lat, lng) {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

function readPair({ 0: pairText, groups, index, input }) {
  const [first, second] = ['first', 'second'].map((name) => readValue(groups, name));
  const textBefore = input.slice(0, index);
  const textAfter = input.slice(index + pairText.length);
  const hasOtherText = /[\p{L}\d]/u.test(textBefore + textAfter);
  const isReadable =
    isPairDistinctive(first, second, hasOtherText) &&
    areValuesSeparate(first, second) &&
    isPairDelimited(textBefore, pairText, textAfter) &&
    areHemispheresCertain(pairText, groups.separator, hasOtherText);
  if (!isReadable) return null;

  const [latitude, longitude] = first.axis === 'LNG' ? [second, first] : [first, second];
  if (latitude.axis === 'LNG' || longitude.axis === 'LAT') return null;
  return toValidLocation(latitude.degrees, longitude.degrees);
}

/** Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds. Null for other or ambiguous text. */
export function parseCoordinates(text) {
  const normalizedText = normalizeCoordinateText(text);
  const locations = PAIR_PATTERNS.flatMap((pattern) => [...normalizedText.matchAll(pattern)])
    .map(readPair)
    .filter(Boolean);
  return new Set(locations.map(({ lat, lng }) => `${lat},${lng}`)).size === 1 ? locations[0] : null;
}

/** True for text that is meant as coordinates, whether or not it can be read. */
export function resemblesCoordinates(text) {
  const normalizedText = normalizeCoordinateText(text);
  if (normalizedText.match(COORDINATE_FRAGMENT_PATTERN)?.length >= 2) return true;
  return !WORD_PATTERN.test(normalizedText) && /\d[.,]\d|\d°/.test(normalizedText);
}
