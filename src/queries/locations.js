import { TRANSIENT_QUERY_OPTIONS } from './pagination';

// About 1 km, the precision of a description. A moving vehicle thus needs no request for most positions.
const COORDINATE_DECIMAL_COUNT = 2;

export function getLocationDescriptionQuery(api, location) {
  const [lat, lng] = [location?.lat, location?.lng].map((degrees) =>
    degrees?.toFixed(COORDINATE_DECIMAL_COUNT),
  );
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['locationDescription', lat, lng],
    queryFn: () => api.geography.getLocationDescription({ lat, lng }),
    enabled: lat !== undefined,
    staleTime: Infinity,
  };
}
