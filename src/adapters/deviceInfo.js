import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

export const deviceInfo = {
  getAppVersion: () => Constants.expoConfig.version,
  /** An ISO 3166 code, or null when the phone has no region. */
  getCountry: () => getLocales()[0].regionCode,
  /** ISO 639 codes, most preferred first. */
  listLanguages: () => getLocales().map((locale) => locale.languageCode),
};
