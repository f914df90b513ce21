import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import { AppError } from '../utils/errors';

async function openUrl(url) {
  try {
    await Linking.openURL(url);
  } catch (error) {
    throw new AppError('no_app', `No app opens the URL scheme "${url.split(':')[0]}"`, { cause: error });
  }
}

function getMapsUrl({ name, lat, lng }) {
  // Android's geo: URI delimits the label with parentheses, which encodeURIComponent leaves in place.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Platform.OS === 'ios' ? `maps:?ll=${lat},${lng}&q=${label}` : `geo:0,0?q=${lat},${lng}(${label})`;
}

export const linkOpener = {
  openMaps: (site) => openUrl(getMapsUrl(site)),
  callPhone: (phone) => openUrl(`tel:${phone}`),
  composeSms: (phone, text) =>
    openUrl(`sms:${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`),
  openUrl,
  shareText: (text) => Share.share({ message: text }),
  openSettings: () => Linking.openSettings(),
  /** Android only. Some manufacturers remove this page, and the app's own page also has a Battery entry. */
  openBatterySettings: () =>
    Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS').catch(() =>
      Linking.openSettings(),
    ),
};
