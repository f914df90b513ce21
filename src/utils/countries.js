import countryNames from 'i18n-iso-countries/langs/en.json';

/** "South Africa" for "ZA". Undefined for a code that ISO 3166 does not assign. */
export function getCountryName(countryCode) {
  return [countryNames.countries[countryCode]].flat()[0];
}
