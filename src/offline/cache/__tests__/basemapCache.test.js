import { waitFor } from '@testing-library/react-native';
import { buildJob, buildUser } from '../../../../test/builders';
import { createTestRuntime, serveJobs, signInUser } from '../../../../test/createTestRuntime';
import { buildBasemap } from '../../../../test/mapFixtures';
import { listJobTiles } from '../../../domain/map/basemapTiles';
import { MAX_TILE_COUNT } from '../basemapCache';

const [TILE] = listJobTiles(buildJob());

async function createSignedInRuntime(jobs = []) {
  const runtime = createTestRuntime();
  runtime.server.setData('GET /basemap', buildBasemap());
  serveJobs(runtime.server, jobs);
  await signInUser(runtime, buildUser());
  return runtime;
}

function listLoadedKeys({ basemapCache }) {
  return Object.keys(basemapCache.store.getState().loadedTiles);
}

function listStorageKeys({ device }) {
  return [...device.storedValues.keys()].filter((key) => key.startsWith('basemap/'));
}

test("downloads the tiles of a driver's open job ahead", async () => {
  const job = buildJob();

  const runtime = await createSignedInRuntime([job]);

  await waitFor(() => expect(listLoadedKeys(runtime)).toEqual(listJobTiles(job).map((tile) => tile.key)));
});

test('has a tile offline after a restart', async () => {
  const { basemapCache, device } = await createSignedInRuntime();
  await basemapCache.loadViewportTiles([TILE]);
  const restartedRuntime = createTestRuntime({ device });

  await restartedRuntime.basemapCache.loadViewportTiles([TILE]);

  expect(listLoadedKeys(restartedRuntime)).toEqual([TILE.key]);
});

test('requests a tile once', async () => {
  const { basemapCache, server } = await createSignedInRuntime();

  await Promise.all([basemapCache.loadViewportTiles([TILE]), basemapCache.loadViewportTiles([TILE])]);
  await basemapCache.loadViewportTiles([TILE]);

  expect(server.listRequests('GET /basemap')).toHaveLength(1);
});

test('retries the tiles on screen after reconnecting', async () => {
  const runtime = await createSignedInRuntime();
  runtime.server.setHandler('GET /basemap', () => null);
  await runtime.basemapCache.loadViewportTiles([TILE]);
  runtime.server.setData('GET /basemap', buildBasemap());

  await runtime.session.synchronizeServices();

  expect(listLoadedKeys(runtime)).toEqual([TILE.key]);
});

test('stores no more than MAX_TILE_COUNT tiles', async () => {
  const runtime = await createSignedInRuntime();
  const tiles = Array.from({ length: MAX_TILE_COUNT + 5 }, (value, index) => ({
    ...TILE,
    key: `9/0/${index}`,
  }));

  await runtime.basemapCache.loadViewportTiles(tiles);

  expect(listStorageKeys(runtime)).toHaveLength(MAX_TILE_COUNT);
});

test('removes the tiles at sign-out', async () => {
  const runtime = await createSignedInRuntime();
  await runtime.basemapCache.loadViewportTiles([TILE]);

  await runtime.session.endSession();

  expect(listStorageKeys(runtime)).toEqual([]);
});
