import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import StepConfirmationSheet from '../../../components/jobs/StepConfirmationSheet';
import { Button } from '../../../components/ui';
import { getNextStep } from '../../../domain/jobs';
import { isStepProofMissing } from '../../../domain/proofs';
import { useJob } from '../../../hooks/useJob';
import ProofGateSheet from './ProofGateSheet';
import TakeOverButton from './TakeOverButton';

/** Opens the next step's confirmation, by way of capturing its proof when that is missing. */
export default function NextStepButton({ jobId, variant }) {
  const { t } = useTranslation();
  const { job } = useJob(jobId);
  const isFocused = useIsFocused();
  // `{ step, isGated }` from the tap until the step is confirmed or dismissed. It fixes which sheet opens, because
  // iOS cannot replace one with the other when the job's proofs change.
  const [request, setRequest] = useState(null);
  const step = job && getNextStep(job);
  if (!step) return null;
  if (job.isAwaitingTakeover) return <TakeOverButton job={job} variant={variant} />;

  const isRequested = isFocused && request?.step === step;
  const isProofMissing = isStepProofMissing(job, step);
  const closeSheet = () => setRequest(null);

  return (
    <>
      <Button
        variant={variant}
        icon={step.icon}
        label={t(`steps.${step.status}.button`)}
        onPress={() => setRequest({ step, isGated: isProofMissing })}
      />
      {isRequested && isProofMissing && request.isGated && (
        <ProofGateSheet
          job={job}
          step={step}
          onCapture={() => setRequest({ step, isGated: false })}
          onClose={closeSheet}
        />
      )}
      {isRequested && !isProofMissing && !request.isGated && (
        <StepConfirmationSheet job={job} step={step} onClose={closeSheet} />
      )}
    </>
  );
}
