import { describeShortfall, describeSurplus, formatWeight } from '../../../domain/weights';
import { i18n } from '../../../i18n';
import { formatDistance } from '../../../utils/geography';

/** "+0.5%", "−1.2%" or "0%" */
export function formatWeightDifference(weightT, referenceWeightT) {
  const percent = Number(((Math.abs(weightT - referenceWeightT) / referenceWeightT) * 100).toFixed(1));
  const sign = weightT > referenceWeightT ? '+' : '−';
  return `${percent === 0 ? '' : sign}${percent}%`;
}

/** Why the proof of a previous transporter or driver does not count. Null for any other proof. */
export function describeProofOrigin({ isFromPreviousTransporter, isHandedIn, review, uploadedByName: name }) {
  if (isFromPreviousTransporter) return i18n.t('proofs.fromPreviousTransporter', { name });
  return isHandedIn && review === 'pending' ? i18n.t('proofs.handedIn', { name }) : null;
}

/** Who is told of a rejection. `jobDriverName` is absent until the proof's detail has loaded. */
export function describeRejectionEffect(proof, isReplacementRequired) {
  if (proof.isFromPreviousTransporter) return i18n.t('review.reject.previousTransporterMessage');
  return i18n.t(isReplacementRequired ? 'review.reject.message' : 'review.reject.noReplacementMessage', {
    name: proof.jobDriverName ?? proof.driverName,
  });
}

/** @returns {{ icon: string, text: string }[]} */
export function listProofWarnings(proof) {
  const originText = describeProofOrigin(proof);
  return [
    proof.hasDuplicateTicket && {
      icon: 'ticket-outline',
      text: proof.duplicateTicketJobRef
        ? i18n.t('review.warning.duplicateTicketOnJob', { ref: proof.duplicateTicketJobRef })
        : i18n.t('review.warning.duplicateTicket'),
    },
    proof.hasDuplicateFile && {
      icon: 'copy-outline',
      text: proof.duplicateJobRef
        ? i18n.t('review.warning.duplicateOnJob', { ref: proof.duplicateJobRef })
        : i18n.t('review.warning.duplicate'),
    },
    originText && { icon: 'swap-horizontal', text: originText },
    proof.hasWeightSurplus && {
      icon: 'trending-up',
      text: describeSurplus(proof.loadedWeightT, proof.weightT),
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
