import { getDistanceM } from '../../../utils/geography';
import { formatPhone, parsePhone } from '../../../utils/phoneNumbers';

const MAX_MOVE_WITHIN_TOWN_M = 10_000;

const EMPTY_SITE_VALUES = {
  name: '',
  address: '',
  town: '',
  position: null,
  windowStart: null,
  windowEnd: null,
  contactRole: '',
  contactPhone: '',
  instructions: '',
};

export function isMoveWithinTown(position, newPosition) {
  return getDistanceM(position, newPosition) <= MAX_MOVE_WITHIN_TOWN_M;
}

/** The form values of the API's `Site`; blank for null. */
export function getSiteValues(site) {
  if (!site) return EMPTY_SITE_VALUES;
  const { lat, lng, contactPhone, ...fields } = site;
  return {
    ...EMPTY_SITE_VALUES,
    ...fields,
    position: { lat, lng },
    contactPhone: contactPhone ? formatPhone(contactPhone) : '',
  };
}

/** @param {string} country The country in which a national `contactPhone` is read. */
export function buildSiteInput({ position, name, contactPhone, ...fields }, country) {
  return { ...fields, ...position, name: name.trim(), contactPhone: parsePhone(contactPhone, country) };
}

function countWords(text) {
  return text.split(/[\s,]+/).filter(Boolean).length;
}

/** Keeps a `typedAddress` that says more than the town's name, and completes a partly typed name at its end. */
function getAddress({ town, region }, typedAddress) {
  if (countWords(typedAddress) <= countWords(town)) return [town, region].filter(Boolean).join(', ');

  const parts = typedAddress.split(/\s*[,\n]\s*/).filter(Boolean);
  const endsWithTown = town.toLowerCase().startsWith(parts.at(-1).toLowerCase());
  return (endsWithTown ? [...parts.slice(0, -1), town] : parts).join(', ');
}

/** The form values that `location`, a `GeocodeResult`, fills in. */
export function getLocationValues(location, typedAddress) {
  const { town, lat, lng } = location;
  return { town, address: getAddress(location, typedAddress), position: { lat, lng } };
}

/** Applies the values of a search result. A window that is already set stays; with `isPinOnly`, so does an address. */
export function mergeFoundValues(values, foundValues, { isPinOnly } = {}) {
  const { address, position, windowStart, windowEnd } = values;
  if (isPinOnly && position) {
    const town = isMoveWithinTown(position, foundValues.position) ? values.town : foundValues.town;
    return { ...values, town, address: address || foundValues.address, position: foundValues.position };
  }
  return { ...values, ...foundValues, ...(windowStart && { windowStart, windowEnd }) };
}
