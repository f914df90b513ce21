import { getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagedQueries';

export const peopleKeys = {
  all: ['people'],
  users: (filters) => ['people', 'users', filters],
  user: (userId) => ['people', 'user', userId],
  invitations: (filters) => ['people', 'invitations', filters],
  transporters: ['people', 'transporters'],
};

/** @param {{ role?: string, active?: boolean, transporterId?: string, query?: string }} filters */
export function getUsersQuery(api, filters) {
  return {
    ...getPagedQuery(peopleKeys.users(filters), (cursor) => api.people.listUsers({ ...filters, cursor })),
    ...(filters.query && TRANSIENT_QUERY_OPTIONS),
  };
}

/** @param {{ query?: string }} filters */
export function getInvitationsQuery(api, filters) {
  return {
    ...getPagedQuery(peopleKeys.invitations(filters), (cursor) =>
      api.people.listInvitations({ ...filters, cursor }),
    ),
    ...(filters.query && TRANSIENT_QUERY_OPTIONS),
  };
}

export function getTransportersQuery(api) {
  return getPagedQuery(peopleKeys.transporters, (cursor) => api.people.listTransporters({ cursor }));
}
