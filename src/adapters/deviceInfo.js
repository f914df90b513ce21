import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export const deviceInfo = {
  getAppVersion: () => Constants.expoConfig.version,

  /** Such as "android 34, samsung SM-A055F". iOS reports no model. */
  describeSystem() {
    const { Manufacturer, Model } = Platform.constants ?? {};
    return [`${Platform.OS} ${Platform.Version}`, Model && `${Manufacturer} ${Model}`]
      .filter(Boolean)
      .join(', ');
  },
  /** An ISO 3166 code, or null when the phone has no region. */
  getCountry: () => getLocales()[0].regionCode,
  /** ISO 639 codes, most preferred first. */
  listLanguages: () => getLocales().map((locale) => locale.languageCode),
};
