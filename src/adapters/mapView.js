import Constants from 'expo-constants';
import { Platform } from 'react-native';
import VectorMap from '../components/map/vector/VectorMap';
import NativeMap from './NativeMap';

/**
 * Chooses the `MapView` of this build. Google Maps crashes on Android without an API key. Both maps take:
 * - `camera` and `viewport`, as in domain/map/camera.js, and `onCameraChange(camera)` for the user's gestures.
 * - `lines`, as in lineStyles.js.
 * - `markers`, as in markerKinds.js, and `onMarkerPress(id)`.
 *
 * NativeMap also takes `isSatellite`.
 */
export function selectMapAdapter() {
  const hasNativeMap = Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleMapsKey;
  return { MapView: hasNativeMap ? NativeMap : VectorMap, isBasemapRequired: !hasNativeMap };
}
