import { memo, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import PlatformMap, { Marker, Polyline } from 'react-native-maps';
import { LINE_STYLES } from '../components/map/lineStyles';
import { getMarkerZIndex, MARKER_ANIMATION_MS } from '../components/map/markers/markerKinds';
import MarkerSymbol from '../components/map/markers/MarkerSymbol';
import { getDegreesPerPixel, getZoomForSpan } from '../domain/map/camera';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { useTheme } from '../hooks/useTheme';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CAMERA_ANIMATION_MS = 350;

// Apple Maps has no zoom level. A region far wider than it is high is fitted by its width on both platforms.
function convertToRegion({ lat, lng, zoom }, widthPx) {
  const longitudeDelta = getDegreesPerPixel(zoom) * widthPx;
  return { latitude: lat, longitude: lng, latitudeDelta: longitudeDelta / 100, longitudeDelta };
}

function convertToCamera({ latitude, longitude, longitudeDelta }, widthPx) {
  // Android reports a negative delta across the antimeridian.
  const spanDegrees = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lng: longitude, zoom: getZoomForSpan(spanDegrees, widthPx) };
}

const NativeLine = memo(function NativeLine({ kind, positions, zIndex }) {
  const { colors } = useTheme();
  const { color, width, dashPattern } = LINE_STYLES[kind];

  return (
    <Polyline
      coordinates={positions.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }))}
      strokeColor={colors[color]}
      strokeWidth={width}
      lineDashPattern={dashPattern}
      // Android turns the dashes of a line with round caps into dots.
      lineCap={dashPattern ? 'butt' : 'round'}
      zIndex={zIndex}
    />
  );
});

/** Animates the marker to a new location. The returned coordinate follows afterwards, because a change of it is a jump. */
function useSettledCoordinate(markerRef, latitude, longitude, isAnimated) {
  const [coordinate, setCoordinate] = useState({ latitude, longitude });
  const hasMoved = isAnimated && (coordinate.latitude !== latitude || coordinate.longitude !== longitude);

  useEffect(() => {
    if (!hasMoved) return undefined;
    markerRef.current.animateMarkerToCoordinate({ latitude, longitude }, MARKER_ANIMATION_MS);
    const timeoutId = setTimeout(() => setCoordinate({ latitude, longitude }), MARKER_ANIMATION_MS);
    return () => clearTimeout(timeoutId);
  }, [markerRef, hasMoved, latitude, longitude]);
  return isAnimated ? coordinate : { latitude, longitude };
}

const NativeMarker = memo(function NativeMarker({ id, lat, lng, buttonLabel, onPress, ...symbolProps }) {
  const markerRef = useRef(null);
  const isAnimated = !useIsMotionReduced() && symbolProps.kind === 'vehicle';
  const coordinate = useSettledCoordinate(markerRef, lat, lng, isAnimated);

  // Android shows a bitmap of the symbol, and does not notice a change that leaves its size the same.
  useEffect(() => {
    if (Platform.OS === 'android') markerRef.current.redraw();
  });

  return (
    <Marker
      ref={markerRef}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={getMarkerZIndex(symbolProps)}
      accessibilityLabel={buttonLabel}
      onPress={buttonLabel ? () => onPress(id) : undefined}
    >
      <MarkerSymbol {...symbolProps} />
    </Marker>
  );
});

function ThemedMap({
  colorScheme,
  camera,
  viewport,
  lines,
  markers,
  isSatellite,
  onCameraChange,
  onMarkerPress,
}) {
  const mapRef = useRef(null);
  const reportedCameraRef = useRef(null);
  // Only Google Maps says whether a move came from a gesture.
  const isTouchedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => convertToRegion(camera, viewport.width));
  const { width, top, bottom } = viewport;

  useEffect(() => {
    if (!isReady || camera === reportedCameraRef.current) return;
    isTouchedRef.current = false;
    reportedCameraRef.current = null;
    mapRef.current.animateToRegion(convertToRegion(camera, width), CAMERA_ANIMATION_MS);
  }, [isReady, camera, width, top, bottom]);

  function reportUserMove(region, details) {
    if (!details?.isGesture && !isTouchedRef.current) return;
    reportedCameraRef.current = convertToCamera(region, width);
    onCameraChange(reportedCameraRef.current);
  }

  // Reporting the current camera stops it from following the vehicle, whose next position would interrupt the gesture.
  function reportTouch() {
    isTouchedRef.current = true;
    reportedCameraRef.current = camera;
    onCameraChange(camera);
  }

  return (
    <PlatformMap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      mapType={isSatellite ? 'hybrid' : 'standard'}
      initialRegion={initialRegion}
      mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
      // A heading arrow assumes that north is up.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onTouchStart={reportTouch}
      onRegionChangeComplete={reportUserMove}
    >
      {lines.map(({ id, kind, positions }, index) => (
        <NativeLine key={id} kind={kind} positions={positions} zIndex={index} />
      ))}
      {markers.map((marker) => (
        <NativeMarker key={marker.id} {...marker} onPress={onMarkerPress} />
      ))}
    </PlatformMap>
  );
}

/** The MapView adapter over Apple Maps or Google Maps. */
export default function NativeMap(props) {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  // Google Maps reads its colour scheme only when it is created.
  return <ThemedMap key={colorScheme} colorScheme={colorScheme} {...props} />;
}
