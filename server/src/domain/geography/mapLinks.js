import { unescape } from 'node:querystring';
import { parseCoordinates, toValidLocation } from './coordinateText.js';

const LAT = String.raw`(?<lat>-?\d+(?:\.\d+)?)`;
const LNG = String.raw`(?<lng>-?\d+(?:\.\d+)?)`;

const LINK_PATTERN = /\b(https?:\/\/|geo:|www\.|maps\.\w)\S+/i;
const SEARCH_TEXT_PATTERN =
  /(?:[?&](?:q|query|destination|daddr|address)=|\/(?:place|search|dir(?:\/[^/@?]*)+)\/)([^&/?#@]+)/;
// Google Maps, OpenStreetMap, Apple Maps and Waze.
const MARKER_PATTERNS = [
  new RegExp(`!3d${LAT}!4d${LNG}(?!.*!3d)`),
  new RegExp(`/dir/.*!1d${LNG}!2d${LAT}`),
  new RegExp(`[?&]mlat=${LAT}&mlon=${LNG}`),
  new RegExp(`[?&](?:coordinate=|to=ll\\.)${LAT},${LNG}`),
];
const VIEWPORT_PATTERNS = [
  new RegExp(`(?:/@|^geo:(?!0,0)|[?&](?:ll|center)=)${LAT}, ?${LNG}`),
  new RegExp(`#map=[\\d.]+/${LAT}/${LNG}`),
];

function findLocation(link, patterns) {
  const match = patterns.map((pattern) => link.match(pattern)).find(Boolean);
  return match ? toValidLocation(Number(match.groups.lat), Number(match.groups.lng)) : null;
}

/**
 * Reads a query that may hold coordinates or a map link. A link is never requested, so a shortened one
 * gives nothing.
 * @returns {{ location: ?{ lat: number, lng: number }, address: string }} `address` is the text to search
 *   for when `location` is null.
 */
export function parseLocationQuery(query) {
  const encodedLink = query.match(LINK_PATTERN)?.[0];
  if (!encodedLink) return { location: parseCoordinates(query), address: query };

  // Unlike decodeURIComponent, `unescape` does not throw on a truncated escape sequence.
  const link = unescape(encodedLink.replaceAll('+', ' '));
  const address = link.match(SEARCH_TEXT_PATTERN)?.[1] ?? query.replace(encodedLink, '');
  // The centre of the viewport can be far from the marker, so it is the last choice.
  const location =
    findLocation(link, MARKER_PATTERNS) ?? parseCoordinates(address) ?? findLocation(link, VIEWPORT_PATTERNS);
  return { location, address };
}
