import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useJobMutation } from '../../hooks/useJob';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTransporters, useUsers } from '../../hooks/useUsers';
import { getUserQuery, getUsersQuery } from '../../queries/accounts';
import { jobKeys } from '../../queries/jobs';
import { getRecentRoutesQuery } from '../../queries/sites';
import { createJobBatchSender } from './form/jobBatchSender';

const ACTIVE_DRIVER_FILTERS = { role: 'driver', active: true };
const FIRST_DRIVER_POLL_INTERVAL_MS = 15_000;

/** Empty until loaded. */
export function useRecentRoutes() {
  const { api } = useRuntime();
  const { data } = useQuery(getRecentRoutesQuery(api));
  return data?.items ?? [];
}

/** The active drivers that match `searchText`, of one transporter when `transporterId` is given. */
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
  return useJobMutation(jobId, (api, changes) => api.jobs.editJob(jobId, changes));
}

export function useReassignJob(jobId) {
  return useJobMutation(jobId, (api, reassignment) => api.jobs.reassignJob(jobId, reassignment));
}

export function useRecordManualDelivery(jobId) {
  return useJobMutation(jobId, (api, manualDelivery) => api.jobs.recordManualDelivery(jobId, manualDelivery));
}

export function useWithdrawManualDelivery(jobId) {
  return useJobMutation(jobId, (api) => api.jobs.withdrawManualDelivery(jobId));
}
