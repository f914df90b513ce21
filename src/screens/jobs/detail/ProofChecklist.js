import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Button, IconTile, ItemRow, RowGroup } from '../../../components/ui';
import { getNextStep, hasReachedStatus, JOB_STEPS } from '../../../domain/jobs';
import { isStepProofMissing, PROOF_ICONS } from '../../../domain/proofs';
import ProofRow from './ProofRow';

/** True when a later proof of the same type has reached the server, or is still going to. */
function isProofReplaced(proof, proofs) {
  return proofs
    .slice(proofs.indexOf(proof) + 1)
    .some((laterProof) => laterProof.type === proof.type && !laterProof.queueItem?.rejectionCode);
}

function needsMissingProofRow(job, step) {
  if (job.status === 'cancelled' || !isStepProofMissing(job, step)) return false;

  const invalidProofs = job.proofs.filter((proof) => proof.type === step.requiredProofType);
  // A completed step lacks its proof only while the phone has just the job's list row.
  if (invalidProofs.length === 0) return !hasReachedStatus(job, step.status);
  // The row of a rejected proof offers Retake.
  return !invalidProofs.some((proof) => proof.review === 'rejected');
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

  function addProof(type) {
    navigation.navigate('AddProof', { jobId: job.id, draft: type && { type } });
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
      {job.status === 'cancelled' && job.proofs.length === 0 && (
        <ItemRow
          leading={<IconTile icon="receipt-outline" tone="neutral" />}
          title={t('proofs.emptyTitle')}
          subtitle={t('proofs.emptyMessage')}
        />
      )}
      {job.proofs.map((proof) => (
        <ProofRow
          key={proof.id}
          proof={proof}
          onRetake={isProofReplaced(proof, job.proofs) ? undefined : () => addProof(proof.type)}
        />
      ))}
      {JOB_STEPS.filter((step) => needsMissingProofRow(job, step)).map((step) => (
        <MissingProofRow
          key={step.status}
          job={job}
          step={step}
          onPress={() => addProof(step.requiredProofType)}
        />
      ))}
    </RowGroup>
  );
}
