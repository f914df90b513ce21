import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Button, IconTile, ItemRow, RowGroup } from '../../../components/ui';
import { JOB_STEPS } from '../../../constants/jobs';
import { PROOF_ICONS } from '../../../constants/proofs';
import { countCompletedSteps } from '../../../utils/jobStatus';
import { findValidProof } from '../../../utils/proofs';
import ProofRow from './ProofRow';

function listStepsWithoutProof(job) {
  if (job.status === 'cancelled') return [];
  return JOB_STEPS.filter(
    (step) => step.requiredProofType && !findValidProof(job.proofs, step.requiredProofType),
  );
}

function MissingProofRow({ job, step, onPress }) {
  const { t } = useTranslation();
  const remainingStepCount = countCompletedSteps(step.status) - countCompletedSteps(job.status);
  const isDue = remainingStepCount <= 1;

  return (
    <ItemRow
      leading={<IconTile icon={PROOF_ICONS[step.requiredProofType]} tone={isDue ? 'warning' : 'neutral'} />}
      title={t(`proofs.type.${step.requiredProofType}`)}
      subtitle={
        remainingStepCount > 0
          ? t('proofs.neededBefore', { status: t(`jobs.status.${step.status}`) })
          : t('proofs.replacementNeeded')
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
      {job.proofs.map((proof, index) => {
        const isReplaced = Boolean(findValidProof(job.proofs.slice(index + 1), proof.type));
        return (
          <ProofRow
            key={proof.id}
            proof={proof}
            onRetake={isReplaced ? undefined : () => addProof(proof.type)}
          />
        );
      })}
      {listStepsWithoutProof(job).map((step) => (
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
