import { useTranslation } from 'react-i18next';
import UploadStateBadge from '../queue/UploadStateBadge';
import { Badge } from '../ui';

/** The upload state until the proof has been reviewed, and then the outcome. */
export default function ProofStateBadge({ proof }) {
  const { t } = useTranslation();
  if (proof.review === 'accepted') return <Badge tone="success" label={t('proofs.review.accepted')} />;
  if (proof.review === 'rejected') return <Badge tone="error" label={t('proofs.review.rejected')} />;
  return <UploadStateBadge uploadState={proof.queueItem?.uploadState ?? proof.uploadState} />;
}
