import { getCountries, getCountryCallingCode } from 'libphonenumber-js';
import { getCountryName } from '../../utils/countries';
import { matchesSearch, toSearchKey } from '../../utils/text';

// Shown before the user has typed anything, after the selected country.
const SUGGESTED_COUNTRY_CODES = ['ZA', 'IN', 'KE', 'ZM', 'ZW', 'MZ'];
const MAX_RESULT_COUNT = 8;

const COUNTRIES = getCountries()
  .filter(getCountryName)
  .map((code) => ({
    code,
    name: getCountryName(code),
    callingCode: `+${getCountryCallingCode(code)}`,
  }));

/** The country with this ISO code, or the first suggestion when there is none. */
export function getCountry(countryCode) {
  return COUNTRIES.find(({ code }) => code === countryCode) ?? getCountry(SUGGESTED_COUNTRY_CODES[0]);
}

/** Matches a name or a calling code. */
export function searchCountries(query, selectedCode) {
  const searchText = toSearchKey(query);
  if (!searchText) return [...new Set([selectedCode, ...SUGGESTED_COUNTRY_CODES])].map(getCountry);

  const prefixMatches = COUNTRIES.filter(
    ({ name, callingCode }) => toSearchKey(name).startsWith(searchText) || callingCode === `+${searchText}`,
  );
  const substringMatches = COUNTRIES.filter(({ name }) => matchesSearch(query, [name]));
  return [...new Set([...prefixMatches, ...substringMatches])].slice(0, MAX_RESULT_COUNT);
}
