import { parseCoordinates, resemblesCoordinates, toValidLocation } from './coordinateText.js';
import { findLinks, readLinkTarget } from './mapLinks.js';
import { decodePlusCode, findPlusCode, isShortPlusCode } from './plusCodes.js';

// In a link, a comma never marks decimals, and whole degrees are as exact as any other value.
const LINK_COORDINATES_PATTERN = /^ ?(-?\d+(?:\.\d+)?), ?(-?\d+(?:\.\d+)?)$/;

function parsePlainText(text) {
  const location = parseCoordinates(text);
  if (location) return { location };

  const plusCode = findPlusCode(text);
  if (plusCode && isShortPlusCode(plusCode)) {
    return {
      shortPlusCode: plusCode,
      address: text.replace(plusCode, ','),
      errorCode: 'incomplete_plus_code',
    };
  }
  if (plusCode) return { location: decodePlusCode(plusCode), errorCode: 'unreadable_coordinates' };
  return resemblesCoordinates(text) ? { errorCode: 'unreadable_coordinates' } : { address: text };
}

function parseLinkTarget(target) {
  const [, lat, lng] = target.match(LINK_COORDINATES_PATTERN) ?? [];
  return lat ? { location: toValidLocation(Number(lat), Number(lng)) } : parsePlainText(target);
}

function parseTextWithLinks(text, links) {
  const targets = [...new Set(links.map(readLinkTarget))];
  const otherText = links.reduce((remainingText, link) => remainingText.replace(link, ''), text);
  const result = targets.length === 1 && targets[0] ? parseLinkTarget(targets[0]) : parsePlainText(otherText);
  return { ...result, errorCode: 'unreadable_link' };
}

/**
 * Reads a query that may hold coordinates, a plus code or a map link.
 * @returns {{ location: ?{ lat: number, lng: number }, address: string, shortPlusCode?: string, errorCode: ?string }}
 *   Without a `location`, `address` is the text to search for, and `errorCode` says why a query that is meant as a
 *   point gives none.
 */
export function parseLocationQuery(query) {
  const links = findLinks(query);
  const result = links.length > 0 ? parseTextWithLinks(query, links) : parsePlainText(query);
  const { location = null, address = '', shortPlusCode, errorCode = null } = result;
  return { location, address, shortPlusCode, errorCode: location ? null : errorCode };
}
