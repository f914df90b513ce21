import { i18n } from '../i18n';
import { getPhotoReference } from '../utils/files';
import { formatCoordinates } from '../utils/geography';

export const ISSUE_ICONS = {
  breakdown: 'construct-outline',
  accident: 'medkit-outline',
  delay: 'time-outline',
  load_problem: 'cube-outline',
  road_closure: 'remove-circle-outline',
  document_problem: 'document-text-outline',
  other: 'help-circle-outline',
};

export const ISSUE_CATEGORIES = Object.keys(ISSUE_ICONS);

export const SEVERITY_APPEARANCES = {
  low: { tone: 'neutral', icon: 'information-circle-outline' },
  high: { tone: 'warning', icon: 'alert-circle-outline' },
  critical: { tone: 'danger', icon: 'warning' },
};

/** In ascending order. */
export const ISSUE_SEVERITIES = Object.keys(SEVERITY_APPEARANCES);

export const MAX_ISSUE_PHOTO_COUNT = 3;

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

/** True for a queued critical issue while offline, or whose first attempt has failed. */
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
