import { MAX_QUERY_LENGTH } from '../domain/limits';
import { TRANSIENT_QUERY_OPTIONS } from './pagination';

async function searchSites(api, query) {
  const [usedSitePage, locationPage] = await Promise.all([
    query.length <= MAX_QUERY_LENGTH ? api.geography.listUsedSites(query) : null,
    query ? api.geography.geocodeQuery(query) : null,
  ]);
  return {
    query,
    usedSites: usedSitePage?.items ?? [],
    locations: locationPage?.items ?? [],
    errorCode: locationPage?.errorCode,
  };
}

// No socket event invalidates these queries, so each has `staleTime: 0` and refetches on mount.
export function getSiteSearchQuery(api, query) {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['siteSearch', query],
    queryFn: () => searchSites(api, query),
    staleTime: 0,
  };
}

export function getRecentRoutesQuery(api) {
  return { queryKey: ['recentRoutes'], queryFn: api.jobs.listRecentRoutes, staleTime: 0 };
}

export function getSuggestedPinQuery(api, { name, lat, lng }) {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['suggestedPin', name, lat, lng],
    queryFn: () => api.geography.getSuggestedPin({ name, lat, lng }),
    enabled: name !== '',
    staleTime: 0,
  };
}
