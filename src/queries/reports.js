import { jobKeys } from './jobs';
import { getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';

export function getDeliveryReportQuery(api, period) {
  return {
    queryKey: ['deliveryReport', period],
    queryFn: () => api.reports.getDeliveryReport(period),
    staleTime: 0,
  };
}

export function getDeliveryGroupQuery(api, period, group) {
  return {
    ...getPagedQuery([...jobKeys.lists, 'deliveries', period, group], (cursor) =>
      api.reports.listDeliveries({ ...period, group, cursor }),
    ),
    ...TRANSIENT_QUERY_OPTIONS,
  };
}
