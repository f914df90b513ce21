import { invalidateAllAfterResponse } from './invalidation';
import { jobKeys } from './jobs';
import { fetchAllItems, getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';

export const VEHICLES_KEY = ['vehicles'];
const USUAL_STOPS_KEY = ['usualStops'];
const ROUTE_KEY_SUFFIX = 'route';
const VEHICLE_PAGE_SIZE = 50;

function toVehicleParams({ filter, ...params }) {
  return filter === 'all' ? params : { ...params, filter };
}

/** `view` is the filter and bounds. It is null for a fleet that the server sends whole. */
export function getVehicleMapQuery(api, view) {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: view ? [...VEHICLES_KEY, view] : VEHICLES_KEY,
    queryFn: () => api.tracking.getVehicleMap(toVehicleParams({ ...view })),
  };
}

export function getVehicleListQuery(api, criteria) {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    ...getPagedQuery(['vehicleList', criteria], (cursor) =>
      api.tracking.listActiveVehicles({ ...toVehicleParams(criteria), cursor, limit: VEHICLE_PAGE_SIZE }),
    ),
  };
}

export function getJobRouteQuery(api, jobId) {
  return {
    queryKey: [...jobKeys.job(jobId), ROUTE_KEY_SUFFIX],
    queryFn: () => api.tracking.getJobRoute(jobId),
  };
}

/** Resolves with the server's `noSignalSince` for a job of which this phone has had no position since `lastSignalAt`. */
export function getSignalCheckQuery(api, jobId, lastSignalAt) {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['signalCheck', jobId, lastSignalAt],
    queryFn: async () => (await api.tracking.getJobRoute(jobId)).noSignalSince,
  };
}

export function getLaneSummaryQuery(api, loading, offloading) {
  const params = {
    loadingLat: loading?.lat,
    loadingLng: loading?.lng,
    offloadingLat: offloading?.lat,
    offloadingLng: offloading?.lng,
  };
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['lane', params],
    queryFn: () => api.tracking.getLaneSummary(params),
    enabled: Object.values(params).every(Number.isFinite),
  };
}

export function getUsualStopsQuery(api) {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: USUAL_STOPS_KEY,
    queryFn: () => fetchAllItems(api.tracking.listUsualStops),
  };
}

/** A route names the usual stops among its stops. */
export function invalidateUsualStops(queryClient) {
  invalidateAllAfterResponse(queryClient, { queryKey: USUAL_STOPS_KEY });
  invalidateAllAfterResponse(queryClient, {
    predicate: ({ queryKey }) => queryKey.at(-1) === ROUTE_KEY_SUFFIX,
  });
}
