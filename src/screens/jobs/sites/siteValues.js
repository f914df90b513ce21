import { formatPhone, parsePhone } from '../../../utils/phoneNumbers';

const LINK_PATTERN = /https?:\/\/|www\.|goo\.gl\/|maps\.\w+\./i;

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

export function containsLink(text) {
  return LINK_PATTERN.test(text);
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

/** Keeps a `query` that says more than the town's name, and completes a partly typed name at its end. */
function getAddress({ isExact, town, region }, query) {
  const isTypedAddress = !isExact && !containsLink(query) && countWords(query) > countWords(town);
  if (!isTypedAddress) return [town, region].filter(Boolean).join(', ');

  const parts = query.split(/\s*[,\n]\s*/).filter(Boolean);
  const endsWithTown = town.toLowerCase().startsWith(parts.at(-1).toLowerCase());
  return (endsWithTown ? [...parts.slice(0, -1), town] : parts).join(', ');
}

/** The form values that `location`, a `GeocodeResult` found by `query`, fills in. */
export function getLocationValues(location, query) {
  const { town, lat, lng } = location;
  return { town, address: getAddress(location, query), position: { lat, lng } };
}

/** Applies the values of a search result. A window that is already set stays. */
export function mergeFoundValues(values, foundValues) {
  const { windowStart, windowEnd } = values;
  return { ...values, ...foundValues, ...(windowStart && { windowStart, windowEnd }) };
}
