import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getLocationDescriptionQuery } from '../queries/locations';
import { formatCoordinates, formatLocationDescription } from '../utils/geography';
import { useRuntime } from './useRuntime';

/**
 * `text` is "18 km north of Ermelo", and `secondaryText` the coordinates. Offline, and until the first response,
 * `text` is the coordinates. Both are undefined when `location` is null or has no coordinates.
 *
 * The previous description remains while a moved location loads, so key a component that switches between records.
 */
export function useLocationText(location) {
  const { api } = useRuntime();
  const query = getLocationDescriptionQuery(api, location);
  const { data: description } = useQuery({ ...query, placeholderData: keepPreviousData });

  if (!query.enabled) return {};
  if (!description) return { text: formatCoordinates(location) };
  return { text: formatLocationDescription(description), secondaryText: formatCoordinates(location) };
}
