import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import {
  accountKeys,
  getInvitationsQuery,
  getTransportersQuery,
  getUserQuery,
  getUsersQuery,
} from '../queries/accounts';
import { refetchAfterConflict } from '../queries/edits';
import { getDriverJobsQuery } from '../queries/jobs';
import { findInCachedPages } from '../queries/pagination';
import { usePagedQuery } from './usePagedQuery';
import { useRuntime } from './useRuntime';
import { getStaleSince } from './useScreenQuery';
import { useCurrentUser } from './useSession';

// No socket event reports a first sign-in or a deletion request, so each mount refetches.
const REFETCH_OPTIONS = { staleTime: 0 };
const LIST_OPTIONS = { ...REFETCH_OPTIONS, placeholderData: keepPreviousData };

export function useUsers(filters) {
  const { api } = useRuntime();
  return usePagedQuery({ ...getUsersQuery(api, filters), ...LIST_OPTIONS });
}

export function useInvitations(filters) {
  const { api } = useRuntime();
  return usePagedQuery({ ...getInvitationsQuery(api, filters), ...LIST_OPTIONS });
}

export function useTransporters() {
  const { api } = useRuntime();
  return usePagedQuery({ ...getTransportersQuery(api), ...REFETCH_OPTIONS });
}

/** Until the request succeeds, `user` is the row of a cached list, if any. */
export function useUser(userId) {
  const { api, queryClient } = useRuntime();
  const query = useQuery({ ...getUserQuery(api, userId), ...REFETCH_OPTIONS });
  const { data, error, refetch } = query;
  if (error?.code === 'not_found') return { error, refetch };
  return {
    user: data ?? findInCachedPages(queryClient, accountKeys.all, userId),
    error,
    staleSince: getStaleSince(query),
    refetch,
  };
}

export function useDriverJobs(driverId) {
  const { api } = useRuntime();
  const { data, error, refetch } = useQuery(getDriverJobsQuery(api, driverId));
  return { items: data, error, refetch };
}

export function useAccountMutation(mutationFn, options) {
  const { queryClient } = useRuntime();
  return useMutation({
    mutationFn,
    ...options,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: accountKeys.all });
    },
  });
}

/** `sendRequest(api, variables)` resolves with the changed user. */
function useUserMutation(userId, sendRequest, onStored) {
  const { api, queryClient, session } = useRuntime();
  const currentUser = useCurrentUser();

  async function storeUser(user) {
    queryClient.setQueryData(accountKeys.user(user.id), user);
    if (user.id === currentUser.id) await session.updateUser({ ...currentUser, ...user });
    onStored?.();
  }

  return useAccountMutation((variables) => sendRequest(api, variables), {
    onSuccess: storeUser,
    onError: (error) => refetchAfterConflict(queryClient, accountKeys.user(userId), error),
  });
}

export function useEditUser(userId) {
  return useUserMutation(userId, (api, changes) => api.accounts.editUser(userId, changes));
}

export function useDeactivateUser(userId) {
  return useUserMutation(userId, (api) => api.accounts.deactivateUser(userId));
}

export function useReactivateUser(userId, onReactivated) {
  return useUserMutation(userId, (api) => api.accounts.reactivateUser(userId), onReactivated);
}
