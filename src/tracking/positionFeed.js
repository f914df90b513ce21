import { createStore } from 'zustand/vanilla';
import { VEHICLES_KEY } from '../queries/tracking';

// A large fleet changes a job every second.
const VEHICLE_REFRESH_INTERVAL_MS = 10_000;

/**
 * A session service that holds the latest `positions:updated` item of each job. The items stay in memory, out of
 * the query cache, so that an event causes neither a request nor a write to storage.
 */
export function createPositionFeed({ queryClient }) {
  const store = createStore(() => ({ updatesByJobId: {} }));
  let refreshTimeoutId = null;

  function refreshVehicles() {
    refreshTimeoutId = null;
    queryClient.invalidateQueries({ queryKey: VEHICLES_KEY }, { cancelRefetch: false });
  }

  function storeUpdates({ items }) {
    const updatesByJobId = { ...store.getState().updatesByJobId };
    for (const update of items) updatesByJobId[update.jobId] = update;
    store.setState({ updatesByJobId });
  }

  function scheduleVehicleRefresh() {
    const queryStates = queryClient
      .getQueryCache()
      .findAll({ queryKey: VEHICLES_KEY })
      .map(({ state }) => state);
    if (queryStates.length === 0) return;
    const ageMs = Math.min(
      ...queryStates.map(({ fetchStatus, dataUpdatedAt }) =>
        fetchStatus === 'fetching' ? 0 : Date.now() - dataUpdatedAt,
      ),
    );
    refreshTimeoutId ??= setTimeout(refreshVehicles, Math.max(VEHICLE_REFRESH_INTERVAL_MS - ageMs, 0));
  }

  function clearUpdates() {
    clearTimeout(refreshTimeoutId);
    refreshTimeoutId = null;
    store.setState({ updatesByJobId: {} });
  }

  return { store, storeUpdates, scheduleVehicleRefresh, stop: clearUpdates };
}
