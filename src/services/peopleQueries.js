import { jobKeys } from './jobQueries';
import { fetchAllItems, getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagedQueries';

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

export function getUserQuery(api, userId) {
  return { queryKey: peopleKeys.user(userId), queryFn: () => api.people.getUser(userId) };
}

/** A driver's open jobs, those in progress first. Its key is a job list's, so that job changes refresh it. */
export function getDriverJobsQuery(api, driverId) {
  const fetchSegment = (segment) =>
    fetchAllItems((page) => api.jobs.listJobs({ segment, driverId, ...page }));
  return {
    queryKey: [...jobKeys.lists, 'openByDriver', driverId],
    queryFn: async () => (await Promise.all([fetchSegment('in_progress'), fetchSegment('assigned')])).flat(),
  };
}
