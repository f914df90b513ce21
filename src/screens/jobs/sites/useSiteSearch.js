import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useRuntime } from '../../../hooks/useRuntime';
import { getSiteSearchQuery, getSuggestedPinQuery } from '../../../queries/sites';
import { formatCoordinates } from '../../../utils/geography';

/** A mutation that takes `{ lat, lng }` and resolves with the name of the nearest town. */
export function useTownLookup() {
  const { api } = useRuntime();
  return useMutation({
    async mutationFn(position) {
      const { items } = await api.geography.geocodeQuery(formatCoordinates(position));
      return items[0].town;
    },
  });
}

/** `data` is `{ query, usedSites, locations, errorCode }`, and holds the previous results while the next ones load. */
export function useSiteSearch(searchText) {
  const { api } = useRuntime();
  const query = useDebouncedValue(searchText.trim());
  return useQuery({
    ...getSiteSearchQuery(api, query),
    placeholderData: keepPreviousData,
  });
}

/** The `{ lat, lng }` at which drivers arrive at the site, when that is not its `position`. */
export function useSuggestedPin(siteName, position) {
  const { api } = useRuntime();
  const name = useDebouncedValue(siteName.trim());
  return useQuery(getSuggestedPinQuery(api, { name, ...position })).data?.location;
}
