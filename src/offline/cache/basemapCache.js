import { createStore } from 'zustand/vanilla';
import { isJobOpen } from '../../domain/jobs';
import { listJobTiles } from '../../domain/map/basemapTiles';
import { isJobDetailKey } from '../../queries/jobs';
import { logUnexpectedError } from '../../utils/logging';

const STORAGE_KEY_PREFIX = 'basemap/';
// A tile takes about 10 KB of the 6 MB that AsyncStorage has on Android.
export const MAX_TILE_COUNT = 80;

/**
 * A session service that keeps the most recently used tiles of VectorMap on the phone, and downloads those of a
 * driver's open jobs ahead. Tiles stay out of the query cache, where they would displace jobs.
 */
export function createBasemapCache({ api, isBasemapRequired, keyValueStore, queryClient, sessionStore }) {
  const store = createStore(() => ({ loadedTiles: {} }));
  // Least recently used first.
  const tilesByKey = new Map();
  const pendingKeys = new Set();
  let viewportTiles = [];
  let restoration = null;

  function publishTiles() {
    store.setState({ loadedTiles: Object.fromEntries(tilesByKey) });
  }

  async function listStorageKeys() {
    return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
  }

  async function restoreTiles() {
    const values = await Promise.all((await listStorageKeys()).map((key) => keyValueStore.getItem(key)));
    for (const tile of values.map((value) => JSON.parse(value))) tilesByKey.set(tile.key, tile);
    publishTiles();
  }

  async function storeTile(tile) {
    tilesByKey.set(tile.key, tile);
    const evictedKeys = [...tilesByKey.keys()].slice(0, -MAX_TILE_COUNT);
    for (const key of evictedKeys) tilesByKey.delete(key);
    publishTiles();
    await Promise.all([
      keyValueStore.setItem(STORAGE_KEY_PREFIX + tile.key, JSON.stringify(tile)),
      ...evictedKeys.map((key) => keyValueStore.removeItem(STORAGE_KEY_PREFIX + key)),
    ]);
  }

  async function downloadTile(tile) {
    pendingKeys.add(tile.key);
    const basemap = await api.geography.getBasemap(tile.bounds).finally(() => pendingKeys.delete(tile.key));
    if (sessionStore.getState().user) await storeTile({ ...tile, ...basemap });
  }

  async function loadTile(tile) {
    const loadedTile = tilesByKey.get(tile.key);
    if (loadedTile) {
      tilesByKey.delete(tile.key);
      tilesByKey.set(tile.key, loadedTile);
    } else if (!pendingKeys.has(tile.key)) {
      await downloadTile(tile);
    }
  }

  async function loadTiles(tiles) {
    restoration ??= restoreTiles().catch(logUnexpectedError);
    await restoration;
    await Promise.all(tiles.map((tile) => loadTile(tile).catch(logUnexpectedError)));
  }

  function loadViewportTiles(tiles) {
    viewportTiles = tiles;
    return loadTiles(tiles);
  }

  async function retryViewportTiles() {
    if (viewportTiles.length > 0) await loadTiles(viewportTiles);
  }

  // The tiles reveal where the user has been.
  async function clearTiles() {
    viewportTiles = [];
    tilesByKey.clear();
    publishTiles();
    await Promise.all((await listStorageKeys()).map((key) => keyValueStore.removeItem(key)));
  }

  function prefetchJobTiles({ action, query }) {
    const job = action?.type === 'success' && isJobDetailKey(query.queryKey) ? query.state.data : null;
    if (job && isJobOpen(job) && sessionStore.getState().user?.role === 'driver') {
      loadTiles(listJobTiles(job));
    }
  }

  if (isBasemapRequired) queryClient.getQueryCache().subscribe(prefetchJobTiles);

  return { store, loadViewportTiles, synchronize: retryViewportTiles, stop: clearTiles };
}
