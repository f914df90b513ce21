import { invalidateAllAfterResponse } from './invalidation';
import { jobKeys } from './jobs';
import { getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';
import { statementKeys } from './statements';

/** An order's totals derive from its jobs, so these keys extend `jobKeys`. */
const orderKeys = {
  office: [...jobKeys.lists, 'office'],
  list: (criteria) => [...jobKeys.lists, 'orders', criteria],
  detail: (orderId) => [...jobKeys.lists, 'order', orderId],
  linkable: (jobId) => [...jobKeys.job(jobId), 'linkableOrders'],
  nextLoadOffer: [...jobKeys.lists, 'nextLoadOffer'],
};

export function getOfficeSummaryQuery(api) {
  // No job event reports a new driver or document.
  return { queryKey: orderKeys.office, queryFn: () => api.orders.getOfficeSummary(), staleTime: 0 };
}

/** @param {{ status?: 'open' | 'closed', query?: string }} criteria */
export function getOrdersQuery(api, criteria) {
  return {
    ...getPagedQuery(orderKeys.list(criteria), (cursor) => api.orders.listOrders({ ...criteria, cursor })),
    ...(criteria.query && TRANSIENT_QUERY_OPTIONS),
  };
}

/** Whether the user can see any order. It does not depend on jobs. */
export function getOrderPresenceQuery(api) {
  return {
    queryKey: ['hasOrders'],
    queryFn: async () => (await api.orders.listOrders({ limit: 1 })).items.length > 0,
    staleTime: 0,
  };
}

export function getOrderQuery(api, orderId) {
  return { queryKey: orderKeys.detail(orderId), queryFn: () => api.orders.getOrder(orderId) };
}

export function getLinkableOrdersQuery(api, jobId) {
  return {
    queryKey: orderKeys.linkable(jobId),
    queryFn: () => api.orders.listLinkableOrders(jobId),
    ...TRANSIENT_QUERY_OPTIONS,
  };
}

export function getNextLoadOfferQuery(api) {
  return {
    queryKey: orderKeys.nextLoadOffer,
    queryFn: () => api.orders.getNextLoadOffer(),
    ...TRANSIENT_QUERY_OPTIONS,
  };
}

/** Each match loads the sites anew, because its default site and period follow from what is still pending. */
export function getTicketSitesQuery(api, matchNumber) {
  return {
    queryKey: ['ticketSites', matchNumber],
    queryFn: () => api.orders.listTicketSites(),
    ...TRANSIENT_QUERY_OPTIONS,
    gcTime: 0,
  };
}

/** A change to an order or a statement can change any job. */
export function invalidateOrders(queryClient) {
  const scopes = [jobKeys.lists, jobKeys.job(), statementKeys.all].map(([scope]) => scope);
  return invalidateAllAfterResponse(queryClient, {
    predicate: ({ queryKey }) => scopes.includes(queryKey[0]),
  });
}

/** Stores the server's response to a write. */
export async function storeOrder(queryClient, order) {
  // A read that started before the write would overwrite it with older data.
  await queryClient.cancelQueries({ queryKey: orderKeys.detail(order.id) });
  queryClient.setQueryData(orderKeys.detail(order.id), order);
  invalidateOrders(queryClient);
}
