import * as fc from 'fast-check';
import { VIEWPORT } from '../../../../test/mapFixtures';
import { listViewportTiles, selectDrawableTiles } from '../basemapTiles';
import { getVisibleBounds, MAX_ZOOM, MIN_ZOOM } from '../camera';

const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });

function listTilesForCamera(camera) {
  return listViewportTiles(getVisibleBounds(camera, VIEWPORT, 160), camera.zoom);
}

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
    listTilesForCamera({ lat: -26.5, lng: 30, zoom: 12 }),
  );

  expect(tiles).toEqual([coarseTile]);
});
