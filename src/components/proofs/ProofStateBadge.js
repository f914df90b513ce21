import { useTranslation } from 'react-i18next';
import { useIsDriver } from '../../hooks/useSession';
import UploadStateBadge from '../queue/UploadStateBadge';
import { Badge } from '../ui';

/** The outcome of the review. Until then, the upload state for a driver and "To review" for staff. */
export default function ProofStateBadge({ proof }) {
  const { t } = useTranslation();
  const isDriver = useIsDriver();
  if (proof.review === 'accepted') return <Badge tone="success" label={t('proofs.review.accepted')} />;
  if (proof.review === 'rejected') return <Badge tone="error" label={t('proofs.review.rejected')} />;
  if (proof.isAfterStatement) return <Badge tone="neutral" label={t('proofs.review.notCounted')} />;
  if (!isDriver && !proof.queueItem) return <Badge tone="warning" label={t('proofs.review.pending')} />;
  return <UploadStateBadge uploadState={proof.queueItem?.uploadState ?? proof.uploadState} />;
}
