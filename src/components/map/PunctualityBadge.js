import { useTranslation } from 'react-i18next';
import { isOnTime } from '../../utils/trackingState';
import { Badge } from '../ui';
import { getLateWarning } from '../jobs/warningBadges';

/** "Late", "On time", or nothing when the live job's ETA is too uncertain to say. */
export default function PunctualityBadge({ job }) {
  const { t } = useTranslation();
  if (job.isLate) return <Badge {...getLateWarning(job)} />;
  if (job.noSignalSince || job.etaOutdatedSince || !isOnTime(job)) return null;
  return <Badge tone="success" label={t('map.onTime')} />;
}
