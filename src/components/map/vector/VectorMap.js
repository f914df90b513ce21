import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createProjection, getViewportCenter, getVisibleBounds } from '../../../domain/map/camera';
import { useBasemapTiles } from '../../../hooks/useBasemapTiles';
import { createMapGesture, OVERSCAN_PX } from './createMapGesture';
import MapLegend from './MapLegend';
import MapShapes from './MapShapes';
import { projectVisibleItems } from './projectVisibleItems';
import TownLabels from './TownLabels';
import VectorMarker from './VectorMarker';

// Unclipped, a dashed route is millions of pixels long at a close zoom.
function createClippedProjection(camera, viewport) {
  return createProjection(camera, getViewportCenter(viewport)).clipExtent([
    [-OVERSCAN_PX, -OVERSCAN_PX],
    [viewport.width + OVERSCAN_PX, viewport.height + OVERSCAN_PX],
  ]);
}

/** The MapView adapter that needs no map vendor: it draws land, borders and towns from the API's own data. */
export default function VectorMap({ camera, viewport, lines, markers, onCameraChange, onMarkerPress }) {
  const [{ gesture, transform, inverseScale, setDrawnMap, stopFling }] = useState(createMapGesture);
  const center = useMemo(() => getViewportCenter(viewport), [viewport]);
  const projection = useMemo(() => createClippedProjection(camera, viewport), [camera, viewport]);
  const bounds = useMemo(() => getVisibleBounds(camera, viewport, OVERSCAN_PX), [camera, viewport]);
  const tiles = useBasemapTiles(bounds, camera.zoom);
  const visibleMarkers = projectVisibleItems(markers, projection, bounds);

  useLayoutEffect(
    () => setDrawnMap({ camera, center, onCameraChange }),
    [setDrawnMap, camera, center, onCameraChange],
  );
  useEffect(() => stopFling, [stopFling]);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="vector-map" collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[StyleSheet.absoluteFill, { transform, transformOrigin: `${center[0]}px ${center[1]}px` }]}
        >
          <MapShapes
            projection={projection}
            viewport={viewport}
            bounds={bounds}
            zoom={camera.zoom}
            tiles={tiles}
            lines={lines}
          />
          <TownLabels
            projection={projection}
            viewport={viewport}
            bounds={bounds}
            tiles={tiles}
            markers={visibleMarkers}
            inverseScale={inverseScale}
          />
          {visibleMarkers.map(({ lat, lng, ...marker }) => (
            <VectorMarker
              key={marker.id}
              {...marker}
              projection={projection}
              inverseScale={inverseScale}
              onPress={onMarkerPress}
            />
          ))}
        </Animated.View>
        <MapLegend camera={camera} viewport={viewport} />
      </View>
    </GestureDetector>
  );
}
