import * as fc from 'fast-check';
import { VIEWPORT } from '../../../test/mapFixtures';
import { listViewportTiles, selectDrawableTiles } from '../basemapTiles';
import {
  createProjection,
  fitCamera,
  getViewportCenter,
  getVisibleBounds,
  MAX_ZOOM,
  MIN_ZOOM,
  TOWN_ZOOM,
  zoomCameraAround,
} from '../mapCamera';

const CAMERA = { lat: -26.5, lng: 30, zoom: 7 };

const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });

function listTilesForCamera(camera) {
  return listViewportTiles(getVisibleBounds(camera, VIEWPORT, 160), camera.zoom);
}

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

test('every tile has bounds that the API accepts', () => {
  const cameras = fc.record({
    lat: generateNumber(-80, 80),
    lng: generateNumber(-180, 180),
    zoom: generateNumber(MIN_ZOOM, MAX_ZOOM),
  });

  fc.assert(
    fc.property(cameras, (camera) => {
      const invalidTiles = listTilesForCamera(camera).filter(
        ({ bounds }) => bounds.west < -180 || bounds.east > 180 || bounds.south < -90 || bounds.north > 90,
      );

      expect(invalidTiles).toEqual([]);
    }),
  );
});

test('a coarser tile is drawn in place of missing ones', () => {
  const [coarseTile] = listViewportTiles({ west: 30, east: 30.1, south: -26.6, north: -26.5 }, 5);

  const tiles = selectDrawableTiles(
    { [coarseTile.key]: coarseTile },
    listTilesForCamera({ ...CAMERA, zoom: 12 }),
  );

  expect(tiles).toEqual([coarseTile]);
});
