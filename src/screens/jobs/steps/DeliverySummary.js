import { useTranslation } from 'react-i18next';
import { Badge, RowGroup, ValueRow } from '../../../components/ui';
import { findDistantSite } from '../../../domain/jobs';
import { formatWeight } from '../../../domain/weights';
import { formatDuration, formatTimestamp } from '../../../utils/dates';

const WEIGHT_FIELDS = ['loadedWeightT', 'deliveredWeightT'];

/** Undefined when the phone has only the job's list row, which has no history. */
function findStepTime(job, status) {
  return job.events.find((event) => event.to === status)?.at;
}

export default function DeliverySummary({ job }) {
  const { t } = useTranslation();
  const departedAt = findStepTime(job, 'en_route_to_load');
  const arrivedAt = findStepTime(job, 'at_offloading');
  const isAwayFromSite = job.events.some(
    (event) => ['at_offloading', 'delivered'].includes(event.to) && findDistantSite(job, event.to, event),
  );
  const isOnTime = !isAwayFromSite && Date.parse(arrivedAt) <= Date.parse(job.offloading.windowEnd);

  return (
    <RowGroup
      title={t('delivery.summary')}
      action={isOnTime && <Badge tone="success" label={t('map.onTime')} />}
    >
      <ValueRow label={t('jobs.details.cargo')} value={job.cargo} valueVariant="bodyStrong" />
      {WEIGHT_FIELDS.filter((field) => job[field]).map((field) => (
        <ValueRow key={field} label={t(`jobs.details.${field}`)} value={formatWeight(job[field])} />
      ))}
      {arrivedAt && <ValueRow label={t('delivery.arrival')} value={formatTimestamp(arrivedAt)} />}
      {departedAt && (
        <ValueRow
          label={t('delivery.duration')}
          value={formatDuration(Date.parse(job.statusChangedAt) - Date.parse(departedAt))}
        />
      )}
    </RowGroup>
  );
}
