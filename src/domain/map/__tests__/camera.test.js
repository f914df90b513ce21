import * as fc from 'fast-check';
import { VIEWPORT } from '../../../../test/mapFixtures';
import { createProjection, fitCamera, getViewportCenter, TOWN_ZOOM, zoomCameraAround } from '../camera';

const CAMERA = { lat: -26.5, lng: 30, zoom: 7 };

const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });

test('a fitted camera shows every position between the overlays', () => {
  const positionLists = fc.array(fc.record({ lat: generateNumber(-35, 0), lng: generateNumber(10, 40) }), {
    minLength: 1,
  });

  fc.assert(
    fc.property(positionLists, (positions) => {
      const projection = createProjection(fitCamera(positions, VIEWPORT), getViewportCenter(VIEWPORT));
      const coveredPoints = positions
        .map(({ lat, lng }) => projection([lng, lat]))
        .filter(
          ([x, y]) =>
            !(x > 0 && x < VIEWPORT.width && y > VIEWPORT.top && y < VIEWPORT.height - VIEWPORT.bottom),
        );

      expect(coveredPoints).toEqual([]);
    }),
  );
});

test('a single position is fitted at the zoom of a town', () => {
  expect(fitCamera([CAMERA], VIEWPORT).zoom).toBe(TOWN_ZOOM);
});

test('zooming around a point leaves it where it was', () => {
  const coordinates = createProjection(CAMERA).invert([120, -80]);

  const point = createProjection(zoomCameraAround(CAMERA, 1.5, 120, -80))(coordinates);

  expect(point).toEqual([expect.closeTo(120), expect.closeTo(-80)]);
});
