import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRuntime } from '../../../hooks/useRuntime';

/** `submitResponse(reason)` queues the driver's `decision` once, and then calls `onSaved`. */
export function useAssignmentResponse(job, decision, onSaved) {
  const { t } = useTranslation();
  const { offlineQueue } = useRuntime();
  const { showSuccess } = useFeedback();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (reason) =>
      offlineQueue.enqueueWrite({ kind: 'response', job, payload: { decision, reason } }),
    onSuccess() {
      showSuccess(t(`jobs.response.${decision}.saved`));
      onSaved();
    },
  });
  return { submitResponse: mutate, isSaving: isPending, error };
}
