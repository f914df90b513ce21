import { useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapterViews } from '../../hooks/useAdapters';
import { useTheme } from '../../hooks/useTheme';
import MapControls from './MapControls';

const NO_ITEMS = [];
const MIN_UNCOVERED_HEIGHT_PX = 120;

/** A function that keeps its identity and calls the latest `callback`, for the handlers of memoised components. */
function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callArguments) => callbackRef.current(...callArguments), []);
}

/**
 * Fills its parent with the MapView adapter, under a `header` and a `footer` that float on it. `mapCamera` comes
 * from useMapCamera, and `children` cover the area between the header and the footer.
 *
 *   <MapFrame mapCamera={mapCamera} lines={lines} markers={markers} footer={<Card>…</Card>} />
 */
export default function MapFrame({
  mapCamera,
  lines = NO_ITEMS,
  markers = NO_ITEMS,
  hasControls = true,
  isSatellite = false,
  onMarkerPress,
  header,
  footer,
  children,
}) {
  const { MapView } = useAdapterViews();
  const { colors } = useTheme();
  const { camera, viewport, moveCamera, onFrameLayout, onUncoveredAreaLayout } = mapCamera;
  const handleCameraChange = useStableCallback(moveCamera);
  const handleMarkerPress = useStableCallback(onMarkerPress);
  const handleRecentre = useStableCallback(mapCamera.recentreCamera);
  const handleShowOverview = useStableCallback(mapCamera.showOverview);

  return (
    <View
      testID="map-frame"
      onLayout={onFrameLayout}
      style={[styles.frame, { backgroundColor: colors.mapLand }]}
    >
      {camera && (
        <MapView
          camera={camera}
          viewport={viewport}
          lines={lines}
          markers={markers}
          isSatellite={isSatellite}
          onCameraChange={handleCameraChange}
          onMarkerPress={handleMarkerPress}
        />
      )}
      {header}
      <View testID="map-uncovered-area" onLayout={onUncoveredAreaLayout} style={styles.uncoveredArea}>
        {children}
        {camera && hasControls && (
          <MapControls
            camera={camera}
            viewport={viewport}
            isFollowing={mapCamera.isFollowing}
            onCameraChange={handleCameraChange}
            onRecentre={handleRecentre}
            onShowOverview={handleShowOverview}
          />
        )}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  uncoveredArea: { flex: 1, minHeight: MIN_UNCOVERED_HEIGHT_PX, pointerEvents: 'box-none' },
});
