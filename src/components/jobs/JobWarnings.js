import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsDriver } from '../../hooks/useSession';
import { listAlertBadges } from '../map/alertBadges';
import { Badge, Row } from '../ui';
import { getDriverWarning, getIssueWarning, getLateWarning, getNoSignalWarning } from './warningBadges';

/** A badge for each warning of a live job. `isLatenessShown` omits "Late". */
export default function JobWarnings({ job, isLatenessShown = false }) {
  const { t } = useTranslation();
  const isDriver = useIsDriver();

  const currentTimeMs = useCurrentTime();
  const warnings = [
    getIssueWarning(job),
    getDriverWarning(job, isDriver),
    !job.isAwaitingTakeover && getNoSignalWarning(job),
    ...listAlertBadges(job, currentTimeMs),
    !isLatenessShown && getLateWarning(job),
    job.hasRejectedProof && {
      tone: 'error',
      icon: 'close-circle-outline',
      label: t('jobs.warning.rejectedProof'),
    },
    job.hasWeightWarning && { tone: 'warning', icon: 'scale-outline', label: t('jobs.warning.weight') },
    job.hasWeightShortfall && { tone: 'warning', icon: 'trending-down', label: t('jobs.warning.shortfall') },
    job.hasWeightSurplus && { tone: 'warning', icon: 'trending-up', label: t('jobs.warning.surplus') },
    job.hasDistantStep && { tone: 'warning', icon: 'location-outline', label: t('jobs.warning.distantStep') },
    job.hasEditAfterDeparture && {
      tone: 'warning',
      icon: 'create-outline',
      label: t('jobs.warning.editAfterDeparture'),
    },
    job.hasDuplicateTicket && {
      tone: 'warning',
      icon: 'copy-outline',
      label: t('jobs.warning.duplicateTicket'),
    },
    job.hasDuplicateFile && { tone: 'warning', icon: 'copy-outline', label: t('jobs.warning.duplicateFile') },
  ].filter(Boolean);
  if (warnings.length === 0) return null;

  return (
    <Row canWrap>
      {warnings.map((warning) => (
        <Badge key={warning.label} {...warning} />
      ))}
    </Row>
  );
}
