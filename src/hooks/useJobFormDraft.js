import { useEffect, useMemo, useRef } from 'react';
import { toDraftJob } from '../domain/jobs';
import { useFilePicker } from './useFilePicker';
import { useRuntime } from './useRuntime';

/**
 * Stores the `values` of a job's form while it `hasInput`, so that the route `routeName` reopens with them after a
 * restart, until `closeDraft()`. `picker` is the form's file picker.
 */
export function useJobFormDraft({ routeName, job, values, hasInput, onPicked }) {
  const { saveDraft, clearDraft, removeCopiedFiles } = useRuntime().captureRecovery;
  const resumeRoute = useMemo(
    () => ({ name: routeName, params: { jobId: job.id, draftJob: toDraftJob(job), draft: values } }),
    [routeName, job, values],
  );
  const picker = useFilePicker({ getResumeRoute: () => resumeRoute, onPicked });
  const isClosed = useRef(false);

  useEffect(() => {
    // An open picker stores the draft itself.
    if (picker.isPicking || isClosed.current) return;
    if (hasInput) saveDraft(resumeRoute);
    else clearDraft();
  }, [picker.isPicking, hasInput, resumeRoute, saveDraft, clearDraft]);

  function closeDraft() {
    isClosed.current = true;
    clearDraft();
    removeCopiedFiles();
  }

  return { picker, closeDraft };
}
