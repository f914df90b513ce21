import plusCodes from 'pluscodes';
import { toValidLocation } from './coordinateText.js';

const DIGIT = '[23456789CFGHJMPQRVWX]';
const PLUS_CODE_PATTERN = new RegExp(String.raw`\b(?:${DIGIT}{2}){2,4}\+${DIGIT}{2,7}\b`, 'i');
const FULL_CODE_SEPARATOR_INDEX = 8;

export function findPlusCode(text) {
  return text.match(PLUS_CODE_PATTERN)?.[0];
}

/** A short code, such as "46JJ+22", repeats about every 100 km. */
export function isShortPlusCode(code) {
  return code.indexOf('+') < FULL_CODE_SEPARATOR_INDEX;
}

export function decodePlusCode(fullCode) {
  const { latitude, longitude } = plusCodes.decode(fullCode.toUpperCase());
  return toValidLocation(latitude, longitude);
}

function expandPlusCode(shortCode, { lat, lng }) {
  // `expand` assumes exactly two digits after the "+".
  const splitIndex = shortCode.indexOf('+') + 3;
  const fullCode = plusCodes.expand(shortCode.slice(0, splitIndex).toUpperCase(), {
    latitude: lat,
    longitude: lng,
  });
  return fullCode + shortCode.slice(splitIndex);
}

/** The location of `shortCode` near `towns`, or null unless they all give the same one. */
export function locateShortPlusCode(shortCode, towns) {
  const fullCodes = [...new Set(towns.map((town) => expandPlusCode(shortCode, town)))];
  return fullCodes.length === 1 ? decodePlusCode(fullCodes[0]) : null;
}
