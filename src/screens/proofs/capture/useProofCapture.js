import { useEffect, useMemo, useRef } from 'react';
import { toDraftJob } from '../../../domain/jobs';
import { useFilePicker } from '../../../hooks/useFilePicker';
import { useRuntime } from '../../../hooks/useRuntime';

/**
 * The proof form's `picker`. A form that has a file reopens after a kill, until `closeDraft()`: the driver may
 * already have handed the paper over.
 */
export function useProofCapture(job, draft, onPicked) {
  const { saveDraft, clearDraft } = useRuntime().captureRecovery;
  const { file } = draft;
  const resumeRoute = useMemo(
    () => ({ name: 'AddProof', params: { jobId: job.id, draftJob: toDraftJob(job), draft } }),
    [job, draft],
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
