import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { VIEWPORT } from '../../../test/mapFixtures';
import { CAMERA, renderMap, VEHICLE_MARKER } from '../../../test/renderMap';
import { selectMapAdapter } from '../mapView';
import NativeMap from '../NativeMap';

const mockCommands = { animateToRegion: jest.fn(), animateMarkerToCoordinate: jest.fn(), redraw: jest.fn() };

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createNativeView = (testID) =>
    function NativeView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: createNativeView('native-map'),
    Marker: createNativeView('native-marker'),
    Polyline: createNativeView('native-line'),
  };
});

// 390 px at zoom 8.
const REGION = { latitude: -26.5, longitude: 30, latitudeDelta: 2.3, longitudeDelta: 2.14233 };

function configureBuild(platform, apiKey) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.replaceProperty(process, 'env', { ...process.env, GOOGLE_MAPS_ANDROID_API_KEY: apiKey });
  jest.isolateModules(() => {
    Constants.expoConfig = jest.requireActual('../../../app.config');
  });
}

async function renderReadyMap(props) {
  const map = await renderMap(NativeMap, props);
  fireEvent(screen.getByTestId('native-map'), 'mapReady');
  jest.clearAllMocks();
  return map;
}

function completeMove(details) {
  fireEvent(screen.getByTestId('native-map'), 'regionChangeComplete', REGION, details);
}

afterEach(() => jest.restoreAllMocks());

describe('selectMapAdapter', () => {
  test('an Android build with no Google key shows a map without mounting react-native-maps', async () => {
    configureBuild('android', '');
    const { MapView } = selectMapAdapter();
    jest.restoreAllMocks();

    await renderMap(MapView, { markers: [VEHICLE_MARKER] });

    expect(screen.getByText('KX42RT MP')).toBeOnTheScreen();
    expect(screen.queryByTestId('native-map')).toBeNull();
  });

  test.each([
    ['android', 'test-key'],
    ['ios', ''],
  ])('%s with the key "%s" uses react-native-maps', (platform, apiKey) => {
    configureBuild(platform, apiKey);

    expect(selectMapAdapter()).toEqual({ MapView: NativeMap, isBasemapRequired: false });
  });

  test('the key reaches the config plugin', () => {
    configureBuild('android', 'test-key');

    expect(Constants.expoConfig.plugins).toContainEqual([
      'react-native-maps',
      { androidGoogleMapsApiKey: 'test-key' },
    ]);
  });
});

describe('NativeMap', () => {
  test('opens on the region of the camera', async () => {
    await renderMap(NativeMap);

    expect(screen.getByTestId('native-map').props.initialRegion).toMatchObject({
      latitude: -26.5,
      longitude: 30,
      longitudeDelta: expect.closeTo(REGION.longitudeDelta),
    });
  });

  test("keeps the vendor's logo clear of the overlays", async () => {
    await renderReadyMap();

    expect(screen.getByTestId('native-map').props.mapPadding).toMatchObject({
      top: VIEWPORT.top,
      bottom: VIEWPORT.bottom,
    });
  });

  test("follows the app's appearance", async () => {
    await renderMap(NativeMap, { appearance: 'dark' });

    expect(screen.getByTestId('native-map')).toHaveProp('userInterfaceStyle', 'dark');
  });

  test('animates to a new camera', async () => {
    const { setProps } = await renderReadyMap();

    await setProps({ camera: { ...CAMERA, lat: -28 } });

    expect(mockCommands.animateToRegion.mock.calls).toMatchObject([[{ latitude: -28 }, expect.any(Number)]]);
  });

  test('reports a gesture on Google Maps as a camera', async () => {
    const { onCameraChange } = await renderReadyMap();

    completeMove({ isGesture: true });

    expect(onCameraChange).toHaveBeenCalledWith({ lat: -26.5, lng: 30, zoom: expect.closeTo(8) });
  });

  test('reports a move that follows a touch on Apple Maps', async () => {
    const { onCameraChange } = await renderReadyMap();

    fireEvent(screen.getByTestId('native-map'), 'touchStart');
    completeMove({});

    expect(onCameraChange).toHaveBeenCalledTimes(2);
  });

  test('reports the current camera at the start of a touch', async () => {
    const { onCameraChange } = await renderReadyMap();

    fireEvent(screen.getByTestId('native-map'), 'touchStart');

    expect(onCameraChange).toHaveBeenCalledWith(CAMERA);
  });

  test('does not report its own animation', async () => {
    const { onCameraChange } = await renderReadyMap();

    completeMove({ isGesture: false });

    expect(onCameraChange).not.toHaveBeenCalled();
  });

  test('does not animate to the camera that it reported', async () => {
    const { onCameraChange, setProps } = await renderReadyMap();
    completeMove({ isGesture: true });

    await setProps({ camera: onCameraChange.mock.lastCall[0] });

    expect(mockCommands.animateToRegion).not.toHaveBeenCalled();
  });

  test('draws an estimate as a dashed line', async () => {
    await renderMap(NativeMap, {
      lines: [{ id: 'route', kind: 'estimate', positions: [CAMERA, { lat: -28, lng: 32 }] }],
    });

    expect(screen.getByTestId('native-line').props).toMatchObject({
      coordinates: [
        { latitude: -26.5, longitude: 30 },
        { latitude: -28, longitude: 32 },
      ],
      lineDashPattern: [10, 8],
      lineCap: 'butt',
    });
  });

  test("reports a pressed marker's id", async () => {
    const { onMarkerPress } = await renderMap(NativeMap, { markers: [VEHICLE_MARKER] });

    fireEvent.press(screen.getByTestId('native-marker'));

    expect(onMarkerPress).toHaveBeenCalledWith('driver-1');
  });

  test('animates a vehicle to its next position', async () => {
    const { setProps } = await renderReadyMap({ markers: [VEHICLE_MARKER] });

    await setProps({ markers: [{ ...VEHICLE_MARKER, lat: -26, lng: 30 }] });

    expect(mockCommands.animateMarkerToCoordinate).toHaveBeenCalledWith(
      { latitude: -26, longitude: 30 },
      1000,
    );
  });

  test('redraws only the changed marker, and only on Android', async () => {
    const otherMarker = { ...VEHICLE_MARKER, id: 'driver-2' };
    const { setProps } = await renderReadyMap({ markers: [VEHICLE_MARKER, otherMarker] });

    await setProps({ markers: [{ ...VEHICLE_MARKER, heading: 180 }, { ...otherMarker }] });

    expect(mockCommands.redraw).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});
