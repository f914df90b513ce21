import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { CAMERA, renderMap, VEHICLE_MARKER } from '../../../../test/renderMap';
import VectorMap from '../vector/VectorMap';

const ERMELO = { id: 1, name: 'Ermelo', lat: -26.53, lng: 29.98, population: 100_000 };
const WESSELTON = { id: 2, name: 'Wesselton', lat: -26.5, lng: 29.96, population: 30_000 };
const VOLKSRUST = { id: 3, name: 'Volksrust', lat: -27.37, lng: 29.88, population: 40_000 };

async function listTownLabels() {
  const labels = await screen.findAllByText(/Ermelo|Wesselton|Volksrust/, { includeHiddenElements: true });
  return labels.map((label) => label.props.children);
}

test('labels only the larger of two towns that would overlap', async () => {
  await renderMap(VectorMap, { towns: [WESSELTON, ERMELO, VOLKSRUST] });

  expect(await listTownLabels()).toEqual(['Ermelo', 'Volksrust']);
});

test('omits a label that a marker would cover', async () => {
  await renderMap(VectorMap, { towns: [ERMELO, VOLKSRUST], markers: [VEHICLE_MARKER] });

  expect(await listTownLabels()).toEqual(['Volksrust']);
});

test.each([
  [8, '20 km'],
  [15, '200 m'],
])('at zoom %d the scale bar reads %s', async (zoom, expectedText) => {
  await renderMap(VectorMap, { camera: { ...CAMERA, zoom } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('credits its data', async () => {
  await renderMap(VectorMap);

  expect(screen.getByText('GeoNames · Natural Earth')).toBeOnTheScreen();
});

test('a pinch to twice the size zooms in by one level', async () => {
  const { onCameraChange } = await renderMap(VectorMap);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-pinch'), [
      { state: State.BEGAN, scale: 1 },
      { state: State.ACTIVE, scale: 1 },
      { scale: 2 },
    ]),
  );

  expect(onCameraChange.mock.lastCall[0].zoom).toBe(CAMERA.zoom + 1);
});
