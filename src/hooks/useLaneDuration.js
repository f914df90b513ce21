import { useQuery } from '@tanstack/react-query';
import { getLaneSummaryQuery } from '../queries/tracking';
import { useRuntime } from './useRuntime';

/** The usual duration of the loaded leg between two sites, which may be null. Undefined without earlier trips. */
export function useLaneDurationMs(loading, offloading) {
  const { data: lane } = useQuery(getLaneSummaryQuery(useRuntime().api, loading, offloading));
  return lane?.durationSeconds ? lane.durationSeconds * 1000 : undefined;
}
