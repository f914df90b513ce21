import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { jobKeys } from '../services/jobQueries';
import { getPagedQuery, TRANSIENT_QUERY_OPTIONS } from '../services/pagedQueries';
import { PDF_MIME } from '../utils/files';
import { useFeedback } from './useFeedback';
import { usePagedQuery } from './usePagedQuery';
import { useRuntime } from './useRuntime';

/** Totalling a period is too costly to repeat on every job event, so it is refetched when its screen gains focus. */
export function useDeliveryReport(period) {
  const { api } = useRuntime();
  const { data, error, refetch } = useQuery({
    queryKey: ['deliveryReport', period],
    queryFn: () => api.reports.getDeliveryReport(period),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
  return { report: data, error, refetch };
}

export function useDeliveryGroup(period, group) {
  const { api } = useRuntime();
  return usePagedQuery({
    ...getPagedQuery([...jobKeys.lists, 'deliveries', period, group], (cursor) =>
      api.reports.listDeliveries({ ...period, group, cursor }),
    ),
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

function useExport(exportFile) {
  const { exportFiles } = useRuntime();
  const { showError } = useFeedback();
  const { mutate, isPending } = useMutation({ mutationFn: exportFiles.shareExport, onError: showError });
  return { shareExport: () => mutate(exportFile), isExporting: isPending };
}

export function useDeliveriesExport({ startDate, endDate }) {
  return useExport({
    apiPath: `/reports/deliveries.csv?startDate=${startDate}&endDate=${endDate}`,
    fileName: `deliveries-${startDate}-to-${endDate}.csv`,
    mime: 'text/csv',
  });
}

export function useDeliveryRecordExport(job) {
  return useExport({
    apiPath: `/jobs/${job.id}/delivery-record.pdf`,
    fileName: `delivery-record-${job.ref}.pdf`,
    mime: PDF_MIME,
  });
}
