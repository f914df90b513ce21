import * as Location from 'expo-location';

export const locationProvider = {
  /** Resolves with `{ lat, lng }`, or with null without permission. It may never settle, and never prompts. */
  async getCurrentPosition() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted) return null;

    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
