import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { translateReason } from '../../../domain/reasons';
import { useQueueItems } from '../../../hooks/useQueue';
import { useUnsentWork } from '../../../hooks/useUnsentWork';
import { getRetakeDraft } from '../../proofs/capture/proofValues';

function RejectionNotice({ jobId, proof }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Notice
      tone="error"
      text={t('delivery.rejected', {
        type: t(`proofs.type.${proof.type}`),
        reason: translateReason(proof.rejectReason),
      })}
      action={{
        label: t('files.retake'),
        onPress: () => navigation.navigate('AddProof', { jobId, draft: getRetakeDraft(proof) }),
      }}
    />
  );
}

function SendStatus({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useQueueItems().filter((item) => item.jobId === job.id).length;
  const { positionCount } = useUnsentWork();

  if (count === 0 && positionCount === 0) {
    return (
      !job.hasRejectedProof && <Notice tone="success" icon="cloud-done-outline" text={t('delivery.sent')} />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      text={count > 0 ? t('delivery.unsent', { count }) : t('delivery.unsentPositions')}
      action={{ label: t('common.view'), onPress: () => navigation.navigate('UnsentItems') }}
    />
  );
}

/** What the server still lacks of a delivered job, each with its action, or that it lacks nothing. */
export default function OutstandingWork({ job }) {
  return (
    <>
      {job.proofs
        .filter((proof) => proof.isAwaitingReplacement)
        .map((proof) => (
          <RejectionNotice key={proof.id} jobId={job.id} proof={proof} />
        ))}
      <SendStatus job={job} />
    </>
  );
}
