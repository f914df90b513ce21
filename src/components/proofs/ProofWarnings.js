import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../utils/geography';
import { describeShortfall } from '../../utils/proofReview';
import { formatWeight } from '../../utils/weights';
import { Notice } from '../ui';

export default function ProofWarnings({ proof }) {
  const { t } = useTranslation();
  const warnings = [
    proof.hasDuplicateFile && {
      icon: 'copy-outline',
      text: proof.duplicateJobRef
        ? t('review.warning.duplicateOnJob', { ref: proof.duplicateJobRef })
        : t('review.warning.duplicate'),
    },
    proof.hasWeightShortfall && {
      icon: 'trending-down',
      text: describeShortfall(proof.loadedWeightT, proof.weightT),
    },
    proof.hasWeightWarning && {
      icon: 'scale-outline',
      text: t('jobs.notice.weightVariance', {
        loaded: formatWeight(proof.weightT),
        planned: formatWeight(proof.plannedWeightT),
      }),
    },
    proof.isFarFromSite && {
      icon: 'location-outline',
      text: t('review.warning.farFromSite', {
        distance: formatDistance(proof.siteDistanceM),
        siteName: proof.siteName,
      }),
    },
  ].filter(Boolean);

  return warnings.map((warning) => <Notice key={warning.icon} tone="warning" {...warning} />);
}
