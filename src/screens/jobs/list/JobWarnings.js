import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../../components/ui';

/** A badge for each thing about the job that needs attention. */
export default function JobWarnings({ job }) {
  const { t } = useTranslation();
  const warnings = [
    job.hasRejectedProof && {
      tone: 'error',
      icon: 'close-circle-outline',
      label: t('jobs.warning.rejectedProof'),
    },
    job.hasWeightWarning && { tone: 'warning', icon: 'scale-outline', label: t('jobs.warning.weight') },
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
