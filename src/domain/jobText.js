import { i18n } from '../i18n';
import { formatDayAndTime } from '../utils/dates';
import { joinDetails } from '../utils/text';

/** "eMalahleni to Richards Bay" */
export function formatRoute({ loading, offloading }) {
  return i18n.t('jobs.route', { loadingTown: loading.town, offloadingTown: offloading.town });
}

/** "J-004821 · eMalahleni to Richards Bay" */
export function formatJobSubtitle(job) {
  return joinDetails(job.ref, formatRoute(job));
}

/** "Pickup today 08:00" */
export function formatPickup(job) {
  return i18n.t('jobs.pickup', { time: formatDayAndTime(job.pickupAt, { isInline: true }) });
}

export function formatJobStatus(job) {
  return i18n.t(job.isManuallyDelivered ? 'jobs.manualDelivery.status' : `jobs.status.${job.status}`);
}
