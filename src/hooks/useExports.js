import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { PDF_MIME } from '../utils/files';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

/** @param {{ apiPath: string, fileName: string, mime: string }} exportFile */
export function useExport(exportFile) {
  const { exportFiles } = useRuntime();
  const { showError } = useFeedback();
  const [downloadedFraction, setDownloadedFraction] = useState(0);
  const { mutate, isPending } = useMutation({ mutationFn: exportFiles.shareExport, onError: showError });

  function shareExport() {
    setDownloadedFraction(0);
    mutate({ ...exportFile, onProgress: setDownloadedFraction });
  }

  return { shareExport, isExporting: isPending, downloadedFraction };
}

/** `params` holds the period and any IDs to filter by. */
export function useDeliveriesExport(params) {
  const { startDate, endDate } = params;
  const definedParams = Object.entries(params).filter(([, value]) => value);
  return useExport({
    apiPath: `/reports/deliveries.csv?${new URLSearchParams(Object.fromEntries(definedParams))}`,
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
