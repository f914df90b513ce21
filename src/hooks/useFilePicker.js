import { useMutation } from '@tanstack/react-query';
import { MAX_FILE_SIZE_BYTES } from '../domain/limits';
import { AppError } from '../utils/errors';
import { useRuntime } from './useRuntime';

function assertFileSize({ sizeBytes }) {
  if (sizeBytes === 0) throw new AppError('file_empty', 'The picked file is empty');
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new AppError(
      'file_too_large',
      `The picked file has ${sizeBytes} bytes; the limit is ${MAX_FILE_SIZE_BYTES}`,
    );
  }
}

/**
 * `pickFile('camera' | 'gallery' | 'files')` calls `onPicked({ uri, mime })` unless the user cancels.
 * `getResumeRoute()` returns the `{ name, params }` to open if Android kills the app meanwhile; that screen then
 * receives the photo as `params.capturedFile`.
 */
export function useFilePicker({ getResumeRoute, onPicked }) {
  const { captureRecovery } = useRuntime();

  const { mutate, isPending, error } = useMutation({
    async mutationFn(source) {
      const file = await captureRecovery.pickFile(source, getResumeRoute());
      if (!file) return;
      assertFileSize(file);
      onPicked(file);
    },
  });

  return { pickFile: mutate, isPicking: isPending, error };
}
