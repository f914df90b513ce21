import { i18n } from '../i18n';
import { getPhotoReference } from './files';
import { formatCoordinates } from './geography';

export function hasLocation({ lat }) {
  return typeof lat === 'number';
}

/** File references to an issue's photos: those on the server, then those that are queued. */
export function listIssuePhotos({ photoKeys, photoItems = [] }) {
  return [
    ...photoKeys.map((objectKey) => ({ id: objectKey, ...getPhotoReference(objectKey) })),
    ...photoItems.map(({ id, file }) => ({ id, ...file })),
  ];
}

/** True for a queued critical issue that has no signal, or whose first attempt has failed. */
export function isCriticalIssueUnsent({ severity, queueItem }, isOnline) {
  if (severity !== 'critical' || !queueItem) return false;
  return !isOnline || queueItem.failedAttemptCount > 0 || Boolean(queueItem.rejectionCode);
}

/** The text of an SMS that stands in for a critical issue. */
export function formatIssueSms(job, issue) {
  const summary = i18n.t('issues.sms.summary', {
    category: i18n.t(`issues.category.${issue.category}`),
    ref: job.ref,
    vehicleReg: job.vehicleReg,
  });
  const location =
    hasLocation(issue) && i18n.t('issues.sms.location', { coordinates: formatCoordinates(issue) });
  return [summary, location, issue.text].filter(Boolean).join('\n');
}
