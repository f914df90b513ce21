import { jobKeys } from './jobQueries';
import { TRANSIENT_QUERY_OPTIONS } from './pagedQueries';

export const VEHICLES_KEY = ['vehicles'];

export function getVehiclesQuery(api) {
  return { ...TRANSIENT_QUERY_OPTIONS, queryKey: VEHICLES_KEY, queryFn: () => api.map.listActiveVehicles() };
}

export function getJobRouteQuery(api, jobId) {
  return { queryKey: [...jobKeys.job(jobId), 'route'], queryFn: () => api.map.getJobRoute(jobId) };
}
