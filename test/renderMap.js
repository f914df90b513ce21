import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { RuntimeContext } from '../src/context/RuntimeContext';
import { i18n } from '../src/i18n';
import { buildUser } from './builders';
import { createTestRuntime, signInUser } from './createTestRuntime';
import { buildBasemap, VIEWPORT } from './mapFixtures';

export const CAMERA = { lat: -26.5, lng: 30, zoom: 8 };
export const VEHICLE_MARKER = {
  id: 'driver-1',
  kind: 'vehicle',
  lat: CAMERA.lat,
  lng: CAMERA.lng,
  condition: 'normal',
  heading: 90,
  label: 'KX42RT MP',
  buttonLabel: 'KX42RT MP',
};

/** Renders a MapView adapter alone. Returns its props and `setProps`. `towns` are in every tile that has them. */
export async function renderMap(MapView, { towns = [], appearance = 'light', ...overrides } = {}) {
  const runtime = createTestRuntime();
  runtime.server.setHandler('GET /basemap', ({ params: { west, south, east, north } }) => ({
    data: buildBasemap(
      towns.filter(({ lat, lng }) => lng >= west && lng < east && lat >= south && lat < north),
    ),
  }));
  await signInUser(runtime, buildUser());
  runtime.settingsStore.setState({ appearance });

  const props = {
    camera: CAMERA,
    viewport: VIEWPORT,
    lines: [],
    markers: [],
    onCameraChange: jest.fn(),
    onMarkerPress: jest.fn(),
    ...overrides,
  };
  const wrapper = ({ children }) => (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </RuntimeContext>
  );
  const { rerender } = render(<MapView {...props} />, { wrapper });
  const setProps = (changes) => act(async () => rerender(<MapView {...props} {...changes} />));
  await setProps();
  return { ...props, setProps };
}
