import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { MAX_SPREADSHEET_SIZE_BYTES } from '../domain/spreadsheets';
import { AppError } from '../utils/errors';
import { useRuntime } from './useRuntime';

/**
 * Picks a spreadsheet and has the server read it. `requestPreview(api, { file, columns, sheetName }, { onProgress })`
 * posts those multipart fields, and resolves with the preview.
 */
export function useSpreadsheetPreview(requestPreview) {
  const { api, fileStore, mediaPicker } = useRuntime();
  const [uploadedFraction, setUploadedFraction] = useState(0);

  const reading = useMutation({
    async mutationFn({ file, columns, sheetName }) {
      if (file.sizeBytes > MAX_SPREADSHEET_SIZE_BYTES) {
        throw new AppError(
          'file_too_large',
          `The file has ${file.sizeBytes} bytes; the limit is ${MAX_SPREADSHEET_SIZE_BYTES}`,
        );
      }
      setUploadedFraction(0);
      const fields = {
        sheetName,
        columns: columns && JSON.stringify(columns),
        file: await fileStore.getUploadPart(file),
      };
      return requestPreview(api, fields, { onProgress: setUploadedFraction });
    },
  });
  const picking = useMutation({
    mutationFn: () => mediaPicker.pickSpreadsheet(),
    onSuccess: (file) => file && reading.mutate({ file }),
  });

  return {
    fileName: reading.variables?.file.name,
    preview: reading.data,
    isReading: reading.isPending,
    uploadedFraction,
    error: picking.error ?? reading.error,
    pickFile: () => picking.isPending || picking.mutate(),
    changeColumns: (columns) => reading.mutate({ ...reading.variables, columns }),
    changeSheet: (sheetName) => reading.mutate({ file: reading.variables.file, sheetName }),
    readAgain: () => reading.mutate(reading.variables),
  };
}
