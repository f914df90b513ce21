import { jobKeys } from './jobs';
import { TRANSIENT_QUERY_OPTIONS } from './pagination';

export const VEHICLES_KEY = ['vehicles'];

export function getVehiclesQuery(api) {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: VEHICLES_KEY,
    queryFn: () => api.tracking.listActiveVehicles(),
  };
}

export function getJobRouteQuery(api, jobId) {
  return { queryKey: [...jobKeys.job(jobId), 'route'], queryFn: () => api.tracking.getJobRoute(jobId) };
}
