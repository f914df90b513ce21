import { AppError } from '../../utils/errors';

export const EXPORT_DIRECTORY = 'exports';

/** A session service for exports. A file stays until sign-out, because the receiving app may read it late. */
export function createExportFiles({ fileStore, mediaCache }) {
  /** Downloads `apiPath` as `fileName`, which the recipient sees, and opens the share sheet. */
  async function shareExport({ apiPath, fileName, mime, onProgress }) {
    const uri = await mediaCache
      .downloadFromApi(apiPath, `${EXPORT_DIRECTORY}/${fileName}`, onProgress)
      .catch((error) => {
        throw new AppError('export_failed', `Cannot download export "${fileName}"`, { cause: error });
      });
    await fileStore.shareFile({ uri, mime });
  }

  return { shareExport, stop: () => fileStore.removeDirectory(EXPORT_DIRECTORY) };
}
