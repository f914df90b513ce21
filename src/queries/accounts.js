import { getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';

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

export function getTransportersQuery(api) {
  return getPagedQuery(accountKeys.transporters, (cursor) => api.accounts.listTransporters({ cursor }));
}

export function getUserQuery(api, userId) {
  return { queryKey: accountKeys.user(userId), queryFn: () => api.accounts.getUser(userId) };
}
