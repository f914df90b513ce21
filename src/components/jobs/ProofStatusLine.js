import { useTranslation } from 'react-i18next';
import { isDelivered } from '../../domain/jobs';
import { useQueueState } from '../../hooks/useQueue';
import { Icon, Row, Text } from '../ui';

const APPEARANCES = {
  unsent: { icon: 'cloud-upload-outline', color: 'warning', variant: 'smallStrong' },
  pending: { icon: 'hourglass-outline', color: 'textMuted', variant: 'small' },
  accepted: { icon: 'checkmark-circle', color: 'success', variant: 'smallStrong' },
  reviewed: { icon: 'checkmark-circle', color: 'success', variant: 'smallStrong' },
};

function getProofStatus(job, hasUnsentItems) {
  if (job.hasRejectedProof) return null;
  if (hasUnsentItems) return 'unsent';
  if (job.hasPendingProof) return 'pending';
  // A job that an earlier release cached has no `hasPendingProof`.
  if (!isDelivered(job) || job.hasPendingProof === undefined) return null;
  // A weight is also missing when its only proof was rejected with no replacement required.
  return job.loadedWeightT && job.deliveredWeightT ? 'accepted' : 'reviewed';
}

/** The state of an ended job's proof, for its driver. JobWarnings shows a rejection. */
export default function ProofStatusLine({ job }) {
  const { t } = useTranslation();
  const hasUnsentItems = useQueueState((queue) => queue.items.some((item) => item.jobId === job.id));
  const status = getProofStatus(job, hasUnsentItems);
  if (!status) return null;

  const { icon, color, variant } = APPEARANCES[status];
  return (
    <Row>
      <Icon name={icon} size={16} color={color} />
      <Text variant={variant} color={color}>
        {t(`jobs.papers.${status}`)}
      </Text>
    </Row>
  );
}
