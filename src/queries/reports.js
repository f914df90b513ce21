import { jobKeys } from './jobs';
import { getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';

export function getDeliveryReportQuery(api, params) {
  return { queryKey: ['deliveryReport', params], queryFn: () => api.reports.getDeliveryReport(params) };
}

export function getDeliveriesQuery(api, params) {
  return {
    ...getPagedQuery([...jobKeys.lists, 'deliveries', params], (cursor) =>
      api.reports.listDeliveries({ ...params, cursor }),
    ),
    ...TRANSIENT_QUERY_OPTIONS,
  };
}

export function getDriverMonthQuery(api) {
  return { queryKey: [...jobKeys.lists, 'driverMonth'], queryFn: () => api.reports.getDriverMonth() };
}
