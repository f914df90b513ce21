import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 4000;

export function getApiUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (__DEV__) {
    const metroHost = Constants.expoConfig.hostUri?.split(':')[0] ?? 'localhost';
    return configuredUrl || `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`A release build requires an https EXPO_PUBLIC_API_URL, received "${configuredUrl}"`);
  }
  return configuredUrl;
}
