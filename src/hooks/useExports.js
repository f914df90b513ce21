import { useMutation } from '@tanstack/react-query';
import { PDF_MIME } from '../utils/files';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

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
