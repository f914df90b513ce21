import { useTranslation } from 'react-i18next';
import { useLiveJob } from '../../hooks/useLiveJob';
import { Badge, Row } from '../ui';
import { getIssueWarning, getLateWarning, getNoSignalWarning } from './warningBadges';

/** A badge for each thing about the job that needs attention. */
export default function JobWarnings({ job }) {
  const { t } = useTranslation();
  const liveJob = useLiveJob(job);
  const warnings = [
    getIssueWarning(job),
    getNoSignalWarning(liveJob),
    getLateWarning(liveJob),
    job.hasRejectedProof && {
      tone: 'error',
      icon: 'close-circle-outline',
      label: t('jobs.warning.rejectedProof'),
    },
    job.hasWeightWarning && { tone: 'warning', icon: 'scale-outline', label: t('jobs.warning.weight') },
    job.hasWeightShortfall && { tone: 'warning', icon: 'trending-down', label: t('jobs.warning.shortfall') },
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
