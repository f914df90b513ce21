import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFileUri } from '../../../hooks/useMedia';
import { useRuntime } from '../../../hooks/useRuntime';
import { getCorrectionDraft } from './proofValues';

/** `openCorrection()` opens the form with the values of a queued `proof` and a copy of its file. */
export function useProofCorrection(proof) {
  const navigation = useNavigation();
  const { captureRecovery } = useRuntime();
  const { showError } = useFeedback();
  const { uri } = useFileUri(proof);
  const { mutate, isPending } = useMutation({
    mutationFn: () => captureRecovery.copyQueuedFile(proof.queueItem, uri),
    onError: showError,
  });

  function openForm(file) {
    navigation.replace('AddProof', { jobId: proof.jobId, draft: getCorrectionDraft(proof, file.uri) });
  }

  return {
    canOpenCorrection: Boolean(uri) && !isPending,
    openCorrection: () => mutate(undefined, { onSuccess: openForm }),
  };
}
