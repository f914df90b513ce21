import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { getVehicleWarningsQuery } from '../queries/documents';
import { fetchAllItems } from '../queries/pagination';
import { useDebouncedValue } from './useDebouncedValue';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

/** `mutate(transporterId)` resolves with the transporter's active drivers who have no open job. */
export function useFetchFreeDrivers(onFetched) {
  const { api } = useRuntime();
  const { showError } = useFeedback();
  return useMutation({
    mutationFn: (transporterId) =>
      fetchAllItems((page) =>
        api.accounts.listUsers({ role: 'driver', active: true, isFree: true, transporterId, ...page }),
      ),
    onSuccess: onFetched,
    onError: showError,
  });
}

/** Empty while loading and after a failure, because a warning never blocks a dispatch. */
export function useVehicleWarnings(registrationKeys) {
  const { api } = useRuntime();
  const joinedKeys = useDebouncedValue(registrationKeys.join(' '));
  const { data } = useQuery({
    ...getVehicleWarningsQuery(api, joinedKeys.split(' ')),
    enabled: joinedKeys !== '',
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
  return data?.items ?? [];
}
