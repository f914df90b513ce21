import { useEffect, useMemo, useRef } from 'react';
import { useFilePicker } from '../../../hooks/useFilePicker';
import { useRuntime } from '../../../hooks/useRuntime';

/**
 * The proof form's `picker`. A form that has a file reopens after a kill, until `closeDraft()`: the driver may
 * already have handed the paper over.
 */
export function useProofCapture(jobId, { type, file, weight, note }, onPicked) {
  const { saveDraft, clearDraft } = useRuntime().captureRecovery;
  const resumeRoute = useMemo(
    () => ({ name: 'AddProof', params: { jobId, draft: { type, file, weight, note } } }),
    [jobId, type, file, weight, note],
  );
  const picker = useFilePicker({ getResumeRoute: () => resumeRoute, onPicked });
  const isClosed = useRef(false);

  useEffect(() => {
    // An open picker stores the draft itself.
    if (picker.isPicking || isClosed.current) return;
    if (file) saveDraft(resumeRoute);
    else clearDraft();
  }, [picker.isPicking, file, resumeRoute, saveDraft, clearDraft]);

  function closeDraft() {
    isClosed.current = true;
    clearDraft();
  }

  return { picker, closeDraft };
}
