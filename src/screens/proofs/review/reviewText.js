import { describeShortfall, formatWeight } from '../../../domain/weights';
import { i18n } from '../../../i18n';
import { formatDistance } from '../../../utils/geography';

/**
 * The weight that a proof's own weight is compared with.
 * @returns {{ name: 'planned' | 'loaded', weightT: number }}
 */
export function getReferenceWeight({ type, plannedWeightT, loadedWeightT }) {
  return type === 'offloading_receipt' && loadedWeightT
    ? { name: 'loaded', weightT: loadedWeightT }
    : { name: 'planned', weightT: plannedWeightT };
}

/** "+0.5%", "−1.2%" or "0%" */
export function formatWeightDifference(weightT, referenceWeightT) {
  const percent = Number(((Math.abs(weightT - referenceWeightT) / referenceWeightT) * 100).toFixed(1));
  const sign = weightT > referenceWeightT ? '+' : '−';
  return `${percent === 0 ? '' : sign}${percent}%`;
}

/** @returns {{ icon: string, text: string }[]} */
export function listProofWarnings(proof) {
  return [
    proof.hasDuplicateFile && {
      icon: 'copy-outline',
      text: proof.duplicateJobRef
        ? i18n.t('review.warning.duplicateOnJob', { ref: proof.duplicateJobRef })
        : i18n.t('review.warning.duplicate'),
    },
    proof.hasWeightShortfall && {
      icon: 'trending-down',
      text: describeShortfall(proof.loadedWeightT, proof.weightT),
    },
    proof.hasWeightWarning && {
      icon: 'scale-outline',
      text: i18n.t('jobs.notice.weightVariance', {
        loaded: formatWeight(proof.weightT),
        planned: formatWeight(proof.plannedWeightT),
      }),
    },
    proof.isFarFromSite && {
      icon: 'location-outline',
      text: i18n.t('review.warning.farFromSite', {
        distance: formatDistance(proof.siteDistanceM),
        siteName: proof.siteName,
      }),
    },
  ].filter(Boolean);
}
