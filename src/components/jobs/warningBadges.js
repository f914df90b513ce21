import { SEVERITY_APPEARANCES } from '../../domain/issues';
import { hasInactiveDriver, isDeclined } from '../../domain/jobs';
import { i18n } from '../../i18n';
import { formatTimestamp } from '../../utils/dates';

/** Badge props, or null while the live job is not late. */
export function getLateWarning({ isLate }) {
  return isLate ? { tone: 'warning', icon: 'time-outline', label: i18n.t('map.late') } : null;
}

/** Badge props, or null while the live job's positions are recent. */
export function getNoSignalWarning({ noSignalSince }) {
  if (!noSignalSince) return null;
  const label = i18n.t('map.noSignalSince', { time: formatTimestamp(noSignalSince) });
  return { tone: 'warning', icon: 'cloud-offline-outline', label };
}

/** Badge props, or null while the job has no open issue. */
export function getIssueWarning({ openIssue }) {
  if (!openIssue) return null;
  return {
    ...SEVERITY_APPEARANCES[openIssue.severity],
    label: i18n.t(`issues.category.${openIssue.category}`),
  };
}

/** Badge props, or null while the job has an active driver who has not declined it and need not take it over. */
export function getDriverWarning(job, isDriver) {
  if (hasInactiveDriver(job)) {
    return { tone: 'error', icon: 'person-remove-outline', label: i18n.t('jobs.warning.needsDriver') };
  }
  if (isDeclined(job)) {
    return { tone: 'error', icon: 'hand-left-outline', label: i18n.t('jobs.warning.declined') };
  }
  if (!job.isAwaitingTakeover) return null;
  const label = isDriver
    ? i18n.t('jobs.warning.takeOver')
    : i18n.t('jobs.warning.awaitingTakeover', { name: job.driverName.split(' ')[0] });
  return { tone: 'warning', icon: 'hourglass-outline', label };
}
