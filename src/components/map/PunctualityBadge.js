import { useTranslation } from 'react-i18next';
import { getCurrentSiteField } from '../../domain/jobs';
import { getLateWarning } from '../jobs/warningBadges';
import { Badge } from '../ui';

/** False with no current ETA, and during a rest stop that moves the ETA past the window without making the job late. */
function isOnTime(job) {
  if (job.isLate || job.noSignalSince || job.etaOutdatedSince || job.precedingJobRef) return false;
  return Date.parse(job.etaAt) <= Date.parse(job[getCurrentSiteField(job)].windowEnd);
}

/** "Late", "On time", or nothing when the live job's ETA is too uncertain to say. */
export default function PunctualityBadge({ job }) {
  const { t } = useTranslation();
  if (job.isLate) return <Badge {...getLateWarning(job)} />;
  if (!isOnTime(job)) return null;
  return <Badge tone="success" label={t('map.onTime')} />;
}
