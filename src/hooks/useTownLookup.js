import { useMutation } from '@tanstack/react-query';
import { formatCoordinates } from '../utils/geography';
import { useRuntime } from './useRuntime';

/** A mutation that takes `{ lat, lng }` and resolves with the name of the nearest town. */
export function useTownLookup() {
  const { api } = useRuntime();
  return useMutation({
    async mutationFn(position) {
      const { items } = await api.sites.geocodeQuery(formatCoordinates(position));
      return items[0].town;
    },
  });
}
