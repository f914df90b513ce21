import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { getDeliveryGroupQuery, getDeliveryReportQuery } from '../../queries/reports';

/** Totalling a period is too costly to repeat on every job event, so it is refetched when its screen gains focus. */
export function useDeliveryReport(period) {
  const { api } = useRuntime();
  const { data, error, refetch } = useQuery({
    ...getDeliveryReportQuery(api, period),
    subscribed: useIsFocused(),
  });
  return { report: data, error, refetch };
}

export function useDeliveryGroup(period, group) {
  const { api } = useRuntime();
  return usePagedQuery(getDeliveryGroupQuery(api, period, group));
}
