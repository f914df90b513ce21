import { isDistantStep } from '../../../domain/jobs';
import { formatJobStatus } from '../../../domain/jobText';
import { translateReason } from '../../../domain/reasons';
import { i18n } from '../../../i18n';
import { formatDistance } from '../../../utils/geography';
import { joinDetails } from '../../../utils/text';
import { formatValueChange } from '../changeText';

function formatAuthor({ byUserName, codeIssuerName }) {
  const key = codeIssuerName ? 'users.code.stepAuthor' : 'jobs.timeline.author';
  return byUserName && i18n.t(key, { name: byUserName, codeIssuerName });
}

/** Another transporter's step has neither an author nor a location. */
function describeLocation(event) {
  if (isDistantStep(event)) {
    return i18n.t('jobs.timeline.distant', { distance: formatDistance(event.siteDistanceM) });
  }
  return event.lat === null && event.byUserId !== null && i18n.t('jobs.timeline.noLocation');
}

function describeEvent(event, job) {
  if (event.newDriverId) {
    return {
      title: i18n.t('jobs.timeline.reassigned', { name: event.newDriverName }),
      description: formatAuthor(event),
    };
  }
  if (event.to === 'cancelled') {
    const isManuallyDelivered = job.isManuallyDelivered && event.note === job.manualDeliveryNote;
    return {
      title: formatJobStatus({ status: event.to, isManuallyDelivered }),
      description: joinDetails(formatAuthor(event), event.note),
    };
  }
  return { title: formatJobStatus({ status: event.to }), description: describeLocation(event) };
}

function describeChange(change) {
  const details = joinDetails(
    formatAuthor(change),
    change.isAfterDeparture && i18n.t('jobs.timeline.afterDeparture'),
  );
  if (change.field === 'manualDelivery') {
    return {
      title: i18n.t(change.newValue ? 'jobs.timeline.counted' : 'jobs.timeline.uncounted'),
      description: details,
    };
  }
  return {
    title: i18n.t('jobs.timeline.changed', { field: i18n.t(`jobs.field.${change.field}`) }),
    description: `${formatValueChange(change)}\n${details}`,
  };
}

/** A decline, and the confirmation of a job that was handed over in progress. A change of vehicle repeats them. */
function listResponseEntries({ assignments = [], events }) {
  const driverAssignments = assignments.filter(
    ({ driverId }, index) => driverId !== assignments[index + 1]?.driverId,
  );
  return driverAssignments.flatMap(
    ({ id, driverId, driverName: name, confirmedAt, declinedAt, declineReason }) => {
      if (declinedAt) {
        return {
          id,
          at: declinedAt,
          title: i18n.t('jobs.timeline.declined', { name }),
          description: translateReason(declineReason),
        };
      }
      const isTakeover = events.some((event) => event.newDriverId === driverId && event.to !== 'assigned');
      return confirmedAt && isTakeover
        ? { id, at: confirmedAt, title: i18n.t('jobs.timeline.takenOver', { name }) }
        : [];
    },
  );
}

/**
 * The job's events in the server's order, with its changes and its drivers' responses inserted by time.
 * @returns {{ id: string, at: string, title: string, description?: string, queueItem?: object }[]}
 */
export function listTimelineEntries(job) {
  const entries = [{ id: job.id, to: 'assigned', at: job.createdAt }, ...job.events].map((event) => ({
    ...event,
    ...describeEvent(event, job),
  }));
  const changeEntries = (job.changes ?? []).map((change) => ({ ...change, ...describeChange(change) }));
  for (const entry of [...changeEntries, ...listResponseEntries(job)]) {
    const previousIndex = entries.findLastIndex(({ at }) => Date.parse(at) <= Date.parse(entry.at));
    entries.splice(previousIndex + 1, 0, entry);
  }
  return entries;
}
