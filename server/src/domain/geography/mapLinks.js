// Each reader returns the text of the one point that a link leads to: "lat,lng", a plus code or a name. It returns
// nothing when the link holds only other points, such as a route's origin or the viewport of a search.
import { unescape } from 'node:querystring';
import { findPlusCode } from './plusCodes.js';

const NUMBER = String.raw`-?\d+(?:\.\d+)?`;
// From this zoom level, a viewport that is centred on a named place shows little else.
const MIN_PLACE_ZOOM = 15;

const LINK_PATTERN =
  /(?:\b\w{2,20}:\/\/|\b(?:[Gg]eo:|[Ww]ww\.)|\b(?:[\w-]{1,63}\.){1,4}[a-z]{2,6}\/(?=\S*[\dA-Z?]))\S+/g;
const GOOGLE_VIEWPORT_PATTERN = new RegExp(`/@(?<centre>${NUMBER},${NUMBER})(?:,(?<zoom>${NUMBER})z)?`);
const GOOGLE_MARKER_PATTERN = new RegExp(`!3d(${NUMBER})!4d(${NUMBER})`, 'g');
const GOOGLE_STOP_PATTERN = new RegExp(`!2m2!1d(${NUMBER})!2d(${NUMBER})`, 'g');
const OSM_VIEWPORT_PATTERN = new RegExp(`map=(${NUMBER})/(${NUMBER})/(${NUMBER})`);

function getFirstParameter(url, ...names) {
  return names.map((name) => url.searchParams.get(name)).find(Boolean);
}

function isName(text) {
  return /\p{L}{3}/u.test(text) && !findPlusCode(text);
}

/** A stop that has a name in the path has its coordinates in `data`, in a group that starts with "!1m". */
function readGoogleRoute(stops, data) {
  const destination = stops.length > 1 ? stops.at(-1) : '';
  if (!isName(destination)) return destination;

  const matches = [...data.matchAll(GOOGLE_STOP_PATTERN)];
  const isComplete =
    matches.length >= stops.filter(isName).length && !data.includes('!1m', matches.at(-1).index);
  return isComplete ? `${matches.at(-1)[2]},${matches.at(-1)[1]}` : destination;
}

function readGoogleLink(url) {
  // Unlike decodeURIComponent, `unescape` does not throw on a truncated escape sequence.
  const data = unescape(url.pathname + url.search);
  const [path] = url.pathname.split(/\/(?:@|data=|am=|$)/);
  const [action, ...segments] = path
    .split('/')
    .slice(2)
    .map((segment) => unescape(segment.replaceAll('+', ' ')));

  const destination = getFirstParameter(url, 'destination', 'daddr');
  if (destination || url.searchParams.has('saddr')) return destination?.split(' to:').at(-1);
  if (action === 'dir') return readGoogleRoute(segments, data);
  if (action && action !== 'place' && action !== 'search') return null;

  const marker = [...data.matchAll(GOOGLE_MARKER_PATTERN)].at(-1);
  if (marker) return `${marker[1]},${marker[2]}`;

  const query = getFirstParameter(url, 'q', 'query')?.replace(/^loc:|^.*@/, '') ?? segments[0];
  const { centre, zoom } = data.match(GOOGLE_VIEWPORT_PATTERN)?.groups ?? {};
  if (!query) return centre ?? getFirstParameter(url, 'll', 'center', 'viewpoint');
  return action === 'place' && isName(query) && zoom >= MIN_PLACE_ZOOM ? centre : query;
}

function readAppleLink(url) {
  const destination = getFirstParameter(url, 'destination', 'daddr');
  if (destination || getFirstParameter(url, 'source', 'saddr')) return destination;
  return getFirstParameter(url, 'coordinate', 'll', 'address', 'q', 'query', 'center');
}

function readOpenStreetMapLink(url) {
  if (url.pathname === '/directions') {
    return getFirstParameter(url, 'route')?.split(';').slice(1).at(-1) ?? getFirstParameter(url, 'to');
  }
  if (url.searchParams.has('mlat')) return `${url.searchParams.get('mlat')},${url.searchParams.get('mlon')}`;
  if (url.searchParams.has('lat')) return `${url.searchParams.get('lat')},${url.searchParams.get('lon')}`;
  if (url.pathname === '/search') return getFirstParameter(url, 'query');

  const [, zoom, lat, lng] = url.hash.match(OSM_VIEWPORT_PATTERN) ?? [];
  return lat && (url.pathname === '/' || zoom >= MIN_PLACE_ZOOM) ? `${lat},${lng}` : null;
}

function readWazeLink(url) {
  if (getFirstParameter(url, 'to', 'from')) return url.searchParams.get('to')?.match(/^ll[.:](.+)/)?.[1];
  return getFirstParameter(url, 'll', 'latlng', 'q');
}

function readGeoUri(url) {
  const centre = url.pathname.split(/[,;]/).slice(0, 2).join();
  const query = getFirstParameter(url, 'q');
  const hasCentre = /[1-9]/.test(centre);
  return hasCentre && (!query || isName(removeLabel(query))) ? centre : query;
}

// No other service is guessed at, because some put the longitude first.
const SERVICES = [
  { hostPattern: /(^|\.)google\.(com?\.)?[a-z]{2,3}$/, readLink: readGoogleLink },
  { hostPattern: /(^|\.)maps\.apple\.com$/, readLink: readAppleLink },
  { hostPattern: /(^|\.)(openstreetmap|osm)\.org$/, readLink: readOpenStreetMapLink },
  { hostPattern: /(^|\.)waze\.com$/, readLink: readWazeLink },
  {
    hostPattern: /(^|\.)plus\.codes$/,
    readLink: (url) => unescape(url.pathname.slice(1)).replace(/^map\b.*/, ''),
  },
];

/** "-25.87,29.23(Gate 3)" has a label. */
function removeLabel(text) {
  return text.replace(/(?<=\d) ?\(.*$/, '');
}

export function findLinks(text) {
  return text.match(LINK_PATTERN) ?? [];
}

/** A link is never requested, so a shortened one gives an empty text. */
export function readLinkTarget(link) {
  const trimmedLink = link.replace(/[.,;)>"]{1,3}$/, '');
  const url = URL.parse(/^\w+:/.test(trimmedLink) ? trimmedLink : `https://${trimmedLink}`);
  if (!url) return '';

  const service = SERVICES.find(({ hostPattern }) => hostPattern.test(url.hostname));
  const target = url.protocol === 'geo:' ? readGeoUri(url) : service?.readLink(url);
  return removeLabel(target ?? '');
}
