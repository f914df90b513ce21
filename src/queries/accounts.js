import { fetchAllItems, getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';

// The prefix is part of the persisted cache's format.
export const accountKeys = {
  all: ['people'],
  users: (filters) => ['people', 'users', filters],
  user: (userId) => ['people', 'user', userId],
  invitations: (filters) => ['people', 'invitations', filters],
  transporters: ['people', 'transporters'],
};

/** @param {{ role?: string, active?: boolean, transporterId?: string, query?: string }} filters */
export function getUsersQuery(api, filters) {
  return {
    ...getPagedQuery(accountKeys.users(filters), (cursor) => api.accounts.listUsers({ ...filters, cursor })),
    ...(filters.query && TRANSIENT_QUERY_OPTIONS),
  };
}

/** @param {{ query?: string }} filters */
export function getInvitationsQuery(api, filters) {
  return {
    ...getPagedQuery(accountKeys.invitations(filters), (cursor) =>
      api.accounts.listInvitations({ ...filters, cursor }),
    ),
    ...(filters.query && TRANSIENT_QUERY_OPTIONS),
  };
}

/** All transporters as one page, because forms compare a typed name with each. */
export function getTransportersQuery(api) {
  return getPagedQuery(accountKeys.transporters, async () => ({
    items: await fetchAllItems(api.accounts.listTransporters),
    nextCursor: null,
  }));
}

export function getUserQuery(api, userId) {
  return { queryKey: accountKeys.user(userId), queryFn: () => api.accounts.getUser(userId) };
}

/**
 * A session store listener. A query that no screen shows is not refetched, so it would keep a deleted user's name and
 * phone on a staff member's phone.
 */
export function evictDeletedUsers(queryClient, { user }, { user: previousUser }) {
  const hasNewDeletion =
    previousUser && user?.lastDeletionAt && user.lastDeletionAt !== previousUser.lastDeletionAt;
  if (!hasNewDeletion || user.role === 'driver') return;
  queryClient.removeQueries({ type: 'inactive' });
  queryClient.invalidateQueries();
}
