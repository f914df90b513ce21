import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import {
  getOfficeSummaryQuery,
  getOrderPresenceQuery,
  getOrderQuery,
  getOrdersQuery,
  invalidateOrders,
  storeOrder,
} from '../../queries/orders';

export function useOfficeSummary() {
  const { api } = useRuntime();
  return useScreenQuery(getOfficeSummaryQuery(api));
}

/** @param {{ status?: 'open' | 'closed', searchText?: string }} criteria */
export function useOrders({ status, searchText = '' }) {
  const { api } = useRuntime();
  const query = useDebouncedValue(searchText.trim());
  return usePagedQuery({ ...getOrdersQuery(api, { status, query }), enabled: useIsFocused() });
}

/** `data` is undefined for an order that the user may no longer see, even when it is cached. */
export function useOrder(orderId) {
  const { api } = useRuntime();
  const query = useScreenQuery(getOrderQuery(api, orderId));
  return query.error?.code === 'not_found' ? { ...query, data: undefined } : query;
}

/** `sendRequest(ordersApi, variables)` resolves with the changed order. */
export function useOrderMutation(sendRequest) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (variables) => sendRequest(api.orders, variables),
    onSuccess: (order) => storeOrder(queryClient, order),
    onError() {
      // After a conflict or a lost response, the cached order is out of date.
      invalidateOrders(queryClient);
    },
  });
}

export function useHasOrders() {
  const { api } = useRuntime();
  return useQuery(getOrderPresenceQuery(api)).data ?? false;
}
