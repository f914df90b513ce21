import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocatedWrite } from '../../hooks/useLocatedWrite';
import { useRuntime } from '../../hooks/useRuntime';

/**
 * Queues an issue and then its photos, and calls `onSaved(issueId)`. When the phone has no space for a photo, the
 * issue is still sent: `unsavedPhotos` is then `{ issueId, files }`, and `retryPhotos` queues only those.
 */
export function useReportIssue(job, onSaved) {
  const { offlineQueue } = useRuntime();
  const { position, submitWrite, isSaving, error } = useLocatedWrite();
  const [unsavedPhotos, setUnsavedPhotos] = useState(null);

  function enqueuePhoto(issueId, sourceFile) {
    const write = { kind: 'issuePhoto', job, payload: { issueId }, sourceFile, dependsOnId: issueId };
    return offlineQueue.enqueueWrite(write);
  }

  const { mutate: savePhotos, isPending: isSavingPhotos } = useMutation({
    async mutationFn({ issueId, files }) {
      const results = await Promise.allSettled(files.map((file) => enqueuePhoto(issueId, file)));
      const unsavedFiles = files.filter((file, index) => results[index].status === 'rejected');
      setUnsavedPhotos(unsavedFiles.length > 0 ? { issueId, files: unsavedFiles } : null);
      if (unsavedFiles.length === 0) onSaved(issueId);
    },
  });

  function reportIssue({ category, severity, text, photos }) {
    const payload = { category, severity, text: text.trim() };
    submitWrite({ kind: 'issue', job, payload, isUrgent: severity === 'critical' }, (issueId) =>
      savePhotos({ issueId, files: photos }),
    );
  }

  function skipPhotos() {
    setUnsavedPhotos(null);
    onSaved(unsavedPhotos.issueId);
  }

  return {
    position,
    reportIssue,
    isSaving: isSaving || isSavingPhotos,
    error,
    unsavedPhotos,
    retryPhotos: () => savePhotos(unsavedPhotos),
    skipPhotos,
  };
}
