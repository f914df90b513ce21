import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { listViewportTiles, selectDrawableTiles } from '../domain/map/basemapTiles';
import { useRuntime } from './useRuntime';

/** The best tiles that the phone has for `bounds`. Missing ones are downloaded. */
export function useBasemapTiles(bounds, zoom) {
  const { basemapCache } = useRuntime();

  useEffect(() => {
    basemapCache.loadViewportTiles(listViewportTiles(bounds, zoom));
  }, [basemapCache, bounds, zoom]);

  return useStore(
    basemapCache.store,
    useShallow(({ loadedTiles }) => selectDrawableTiles(loadedTiles, listViewportTiles(bounds, zoom))),
  );
}
