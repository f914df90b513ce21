import { useTranslation } from 'react-i18next';
import { isOnTime } from '../../domain/jobs';
import { getLateWarning } from '../jobs/warningBadges';
import { Badge } from '../ui';

/** "Late", "On time", or nothing when the live job's ETA is too uncertain to say. */
export default function PunctualityBadge({ job }) {
  const { t } = useTranslation();
  if (job.isLate) return <Badge {...getLateWarning(job)} />;
  if (!isOnTime(job)) return null;
  return <Badge tone="success" label={t('map.onTime')} />;
}
