import { keepPreviousData } from '@tanstack/react-query';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLiveTotals } from '../../hooks/useLiveTotals';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { getDeliveriesQuery, getDeliveryReportQuery, getDriverMonthQuery } from '../../queries/reports';

export function useDeliveryReport(params) {
  const { api } = useRuntime();
  return useScreenQuery(useLiveTotals(getDeliveryReportQuery(api, params)));
}

export function useDeliveries(params, searchText) {
  const { api } = useRuntime();
  const query = useDebouncedValue(searchText.trim());
  return usePagedQuery({
    ...getDeliveriesQuery(api, { ...params, query }),
    placeholderData: keepPreviousData,
  });
}

export function useDriverMonth() {
  const { api } = useRuntime();
  return useScreenQuery(useLiveTotals(getDriverMonthQuery(api)));
}
