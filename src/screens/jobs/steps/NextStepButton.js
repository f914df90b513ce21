import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import StepConfirmationSheet from '../../../components/jobs/StepConfirmationSheet';
import { Button } from '../../../components/ui';
import { useJob } from '../../../hooks/useJob';
import { getNextStep } from '../../../utils/jobStatus';
import { findValidProof } from '../../../utils/proofs';
import ProofGateSheet from './ProofGateSheet';

/** Opens the next step's confirmation, by way of capturing its proof when that is missing. */
export default function NextStepButton({ jobId, variant }) {
  const { t } = useTranslation();
  const { job } = useJob(jobId);
  const isFocused = useIsFocused();
  // `{ step, isCapturingProof }` from the tap until the step is confirmed or dismissed.
  const [request, setRequest] = useState(null);
  const step = job && getNextStep(job);
  if (!step) return null;

  const isRequested = isFocused && request?.step === step;
  const isProofMissing =
    Boolean(step.requiredProofType) && !findValidProof(job.proofs, step.requiredProofType);
  const closeSheet = () => setRequest(null);

  return (
    <>
      <Button
        variant={variant}
        icon={step.icon}
        label={t(`steps.${step.status}.button`)}
        onPress={() => setRequest({ step })}
      />
      {isRequested && isProofMissing && !request.isCapturingProof && (
        <ProofGateSheet
          job={job}
          step={step}
          onCapture={() => setRequest({ step, isCapturingProof: true })}
          onClose={closeSheet}
        />
      )}
      {isRequested && !isProofMissing && <StepConfirmationSheet job={job} step={step} onClose={closeSheet} />}
    </>
  );
}
