import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Button, IconTile, ItemRow, RowGroup } from '../../../components/ui';
import { getNextStep, hasReachedStatus, JOB_STEPS } from '../../../domain/jobs';
import { isStepProofMissing, PROOF_ICONS } from '../../../domain/proofs';
import { getDraftForType, getRetakeDraft } from '../../proofs/capture/proofValues';
import MissingHistoryRow from './MissingHistoryRow';
import ProofRow from './ProofRow';

function needsMissingProofRow(job, step) {
  if (job.status === 'cancelled' || !isStepProofMissing(job, step)) return false;

  const invalidProofs = job.proofs.filter((proof) => proof.type === step.requiredProofType);
  // A completed step lacks its proof only while the phone has just the job's list row.
  if (invalidProofs.length === 0) return !hasReachedStatus(job, step.status);
  // The row of a rejected proof offers Retake.
  return !invalidProofs.some((proof) => proof.isAwaitingReplacement);
}

/** Sorts the proofs with `isAwaitingReplacement` first. */
function orderProofs(proofs) {
  return [
    ...proofs.filter((proof) => proof.isAwaitingReplacement),
    ...proofs.filter((proof) => !proof.isAwaitingReplacement),
  ];
}

function MissingProofRow({ job, step, onPress }) {
  const { t } = useTranslation();
  const isStepCompleted = hasReachedStatus(job, step.status);
  const isDue = isStepCompleted || step === getNextStep(job);

  return (
    <ItemRow
      leading={<IconTile icon={PROOF_ICONS[step.requiredProofType]} tone={isDue ? 'warning' : 'neutral'} />}
      title={t(`proofs.type.${step.requiredProofType}`)}
      subtitle={
        isStepCompleted
          ? t('proofs.replacementNeeded')
          : t('proofs.neededBefore', { status: t(`jobs.status.${step.status}`) })
      }
      trailing={isDue && <Badge tone="warning" label={t('proofs.needed')} />}
      onPress={onPress}
    />
  );
}

export default function ProofChecklist({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function addProof(draft) {
    navigation.navigate('AddProof', { jobId: job.id, draft });
  }

  return (
    <RowGroup
      title={t('proofs.title')}
      action={
        <Button
          variant="link"
          size="inline"
          label={t('common.add')}
          aria-label={t('proofs.form.title')}
          onPress={() => addProof()}
        />
      }
    >
      {job.isHistoryMissing && job.hasRejectedProof && (
        <ItemRow
          leading={<IconTile icon="close-circle-outline" tone="error" />}
          title={t('jobs.warning.rejectedProof')}
          subtitle={t('proofs.replacementNeeded')}
          onPress={() => addProof()}
        />
      )}
      {job.isHistoryMissing && <MissingHistoryRow jobId={job.id} />}
      {job.status === 'cancelled' && job.proofs.length === 0 && !job.isHistoryMissing && (
        <ItemRow
          leading={<IconTile icon="receipt-outline" tone="neutral" />}
          title={t('proofs.emptyTitle')}
          subtitle={t('proofs.emptyMessage')}
        />
      )}
      {orderProofs(job.proofs).map((proof) => (
        <ProofRow
          key={proof.id}
          proof={proof}
          hasAlternatives={job.proofs.some(
            (other) => other !== proof && other.type === proof.type && other.weightT,
          )}
          onRetake={proof.isAwaitingReplacement ? () => addProof(getRetakeDraft(proof)) : undefined}
        />
      ))}
      {JOB_STEPS.filter((step) => needsMissingProofRow(job, step)).map((step) => (
        <MissingProofRow
          key={step.status}
          job={job}
          step={step}
          onPress={() => addProof(getDraftForType(job, step.requiredProofType))}
        />
      ))}
    </RowGroup>
  );
}
