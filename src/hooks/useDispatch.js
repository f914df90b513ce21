import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { MAX_QUERY_LENGTH } from '../constants/limits';
import { createJobBatchSender } from '../services/jobBatchSender';
import { jobKeys } from '../services/jobQueries';
import { TRANSIENT_QUERY_OPTIONS } from '../services/pagedQueries';
import { getUserQuery, getUsersQuery } from '../services/peopleQueries';
import { useDebouncedValue } from './useDebouncedValue';
import { useJobMutation } from './useJob';
import { usePagedQuery } from './usePagedQuery';
import { useTransporters, useUsers } from './usePeople';
import { useRuntime } from './useRuntime';

const ACTIVE_DRIVER_FILTERS = { role: 'driver', active: true };
const FIRST_DRIVER_POLL_INTERVAL_MS = 15_000;

// No socket event invalidates the queries of this module, so each has `staleTime: 0` and refetches on mount.

/** Empty until loaded. */
export function useRecentRoutes() {
  const { api } = useRuntime();
  const { data } = useQuery({ queryKey: ['recentRoutes'], queryFn: api.jobs.listRecentRoutes, staleTime: 0 });
  return data?.items ?? [];
}

async function searchSites(api, query) {
  const [usedSitePage, locationPage] = await Promise.all([
    query.length <= MAX_QUERY_LENGTH ? api.sites.listUsedSites(query) : null,
    query ? api.sites.geocodeQuery(query) : null,
  ]);
  return { query, usedSites: usedSitePage?.items ?? [], locations: locationPage?.items ?? [] };
}

/** `data` is `{ query, usedSites, locations }`, and holds the previous results while the next ones load. */
export function useSiteSearch(searchText) {
  const { api } = useRuntime();
  const query = useDebouncedValue(searchText.trim());
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['siteSearch', query],
    queryFn: () => searchSites(api, query),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

/** The active drivers that match `searchText`, of one company when `transporterId` is given. */
export function useActiveDrivers({ searchText = '', transporterId } = {}) {
  const query = useDebouncedValue(searchText.trim());
  return useUsers({ ...ACTIVE_DRIVER_FILTERS, transporterId, query });
}

/** The full record of `driver`. A driver taken from a job has only `id` and `name` until it has loaded. */
export function useDriverRecord(driver) {
  const { api } = useRuntime();
  const isComplete = driver.role !== undefined;
  const { data } = useQuery({
    ...getUserQuery(api, driver.id),
    enabled: !isComplete,
    staleTime: 0,
  });
  return isComplete ? driver : (data ?? driver);
}

/** @returns {'inviteTransporter' | 'inviteDriver' | 'createJob' | undefined} Undefined until it is known. */
export function useNextSetupStep() {
  const { api } = useRuntime();
  const drivers = usePagedQuery({
    ...getUsersQuery(api, { ...ACTIVE_DRIVER_FILTERS, limit: 1 }),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.pages[0].items.length === 0 && FIRST_DRIVER_POLL_INTERVAL_MS,
  }).items;
  const transporters = useTransporters().items;

  if (drivers?.length > 0) return 'createJob';
  if (!drivers || !transporters) return undefined;
  return transporters.length > 0 ? 'inviteDriver' : 'inviteTransporter';
}

/** Resolves with `{ assignedJobs, cancelledJobs }`. Use one instance a form. */
export function useCreateJobs() {
  const runtime = useRuntime();
  const [sendJobBatch] = useState(() => createJobBatchSender(runtime));
  return useMutation({
    mutationFn: sendJobBatch,
    onSuccess() {
      runtime.queryClient.invalidateQueries({ queryKey: jobKeys.lists });
    },
  });
}

export function useEditJob(jobId) {
  return useJobMutation((api, changes) => api.jobs.editJob(jobId, changes));
}

export function useReassignJob(jobId) {
  return useJobMutation((api, reassignment) => api.jobs.reassignJob(jobId, reassignment));
}
