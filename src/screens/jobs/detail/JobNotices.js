import { Notice } from '../../../components/ui';
import { hasInactiveDriver, isDeclined, isDistantStep } from '../../../domain/jobs';
import { translateReason } from '../../../domain/reasons';
import { describeShortfall, describeSurplus, formatWeight } from '../../../domain/weights';
import { useIsDriver } from '../../../hooks/useSession';
import { i18n } from '../../../i18n';
import { formatDayAndTime } from '../../../utils/dates';
import { formatDistance } from '../../../utils/geography';
import { joinDetails } from '../../../utils/text';

function getStateNotice(job, audience) {
  const { t } = i18n;
  if (job.isManuallyDelivered) {
    const time = formatDayAndTime(job.deliveredAt, { isInline: true });
    return {
      tone: 'success',
      text: t('jobs.notice.manualDelivery', {
        name: job.manualDeliveryByName,
        time,
        note: job.manualDeliveryNote,
      }),
    };
  }
  if (job.status === 'cancelled') {
    const reason = job.events.find((event) => event.to === 'cancelled')?.note;
    return {
      tone: 'error',
      icon: 'close-circle-outline',
      text: joinDetails(t('errors.job_cancelled'), reason),
    };
  }
  if (hasInactiveDriver(job)) {
    return {
      tone: 'error',
      icon: 'person-remove-outline',
      text: t('jobs.notice.inactiveDriver', { name: job.driverName }),
    };
  }
  if (isDeclined(job)) {
    return {
      tone: 'error',
      icon: 'hand-left-outline',
      text: t(`jobs.notice.declined.${audience}`, {
        name: job.driverName,
        reason: translateReason(job.declineReason),
      }),
    };
  }
  return (
    job.isAwaitingTakeover && {
      icon: 'hourglass-outline',
      text: t(`jobs.notice.takeover.${audience}`, { name: job.driverName }),
    }
  );
}

/** The API sends these flags only to staff. */
function listWarnings(job) {
  const { t } = i18n;
  const { plannedWeightT, loadedWeightT, deliveredWeightT } = job;
  const distantStep = job.hasDistantStep && job.events.findLast(isDistantStep);
  return [
    job.hasEditAfterDeparture && { icon: 'create-outline', text: t('jobs.notice.editAfterDeparture') },
    distantStep && {
      icon: 'location-outline',
      text: t('jobs.notice.distantStep', {
        step: t(`jobs.status.${distantStep.to}`),
        distance: formatDistance(distantStep.siteDistanceM),
      }),
    },
    job.hasWeightWarning && {
      icon: 'scale-outline',
      text: t('jobs.notice.weightVariance', {
        loaded: formatWeight(loadedWeightT),
        planned: formatWeight(plannedWeightT),
      }),
    },
    job.hasWeightShortfall && {
      icon: 'trending-down',
      text: describeShortfall(loadedWeightT, deliveredWeightT),
    },
    job.hasWeightSurplus && { icon: 'trending-up', text: describeSurplus(loadedWeightT, deliveredWeightT) },
    job.hasDuplicateTicket && { icon: 'copy-outline', text: t('jobs.notice.duplicateTicket') },
    job.hasDuplicateFile && { icon: 'copy-outline', text: t('jobs.notice.duplicateFile') },
  ];
}

export default function JobNotices({ job }) {
  const notices = [getStateNotice(job, useIsDriver() ? 'driver' : 'staff'), ...listWarnings(job)];
  return notices.filter(Boolean).map((notice) => <Notice key={notice.text} tone="warning" {...notice} />);
}
