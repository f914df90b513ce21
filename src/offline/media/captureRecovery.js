import { getFileName } from '../../utils/files';
import { log, logUnexpectedError } from '../../utils/logging';

/**
 * Keeps the route that resumes an open form, because Android may kill the app while the camera is open. A draft
 * belongs to its user, and outlives a session that expires with the form open.
 */
export function createCaptureRecovery({ fileStore, keyValueStore, mediaPicker, sessionStore }) {
  function getDraftKey() {
    const { user } = sessionStore.getState();
    return user && `captureDraft/${user.id}`;
  }

  // The draft is a precaution, so a storage error must not prevent the capture.
  async function saveDraft(resumeRoute) {
    const draftKey = getDraftKey();
    if (draftKey) {
      await keyValueStore.setItem(draftKey, JSON.stringify(resumeRoute)).catch(logUnexpectedError);
    }
  }

  async function clearDraft() {
    const draftKey = getDraftKey();
    if (draftKey) await keyValueStore.removeItem(draftKey).catch(logUnexpectedError);
  }

  /** Copies the file of a queue item for a draft, because the queue deletes its own once the item is sent. */
  async function copyQueuedFile({ id, file: { mime } }, sourceUri) {
    const relativePath = `${getDraftKey()}/${getFileName(id, mime)}`;
    await fileStore.saveFile(sourceUri, relativePath);
    return { uri: await fileStore.findFileUri(relativePath), mime };
  }

  async function removeCopiedFiles() {
    const draftKey = getDraftKey();
    if (draftKey) await fileStore.removeDirectory(draftKey).catch(logUnexpectedError);
  }

  /**
   * @param {'camera' | 'gallery' | 'files'} source
   * @param {{ name: string, params: object }} resumeRoute
   */
  async function pickFile(source, resumeRoute) {
    await saveDraft({ ...resumeRoute, launchTimeMs: Date.now() });
    try {
      return await mediaPicker.pickFile(source);
    } finally {
      await clearDraft();
    }
  }

  /** Resolves with the interrupted form's route, with the photo in `params.capturedFile`, or with null. */
  async function recoverRoute() {
    const route = JSON.parse(await keyValueStore.getItem(getDraftKey()));
    if (!route) return null;

    await clearDraft();
    // A photo that the camera left incomplete must not cost the rest of the form.
    const capturedFile = await mediaPicker.recoverPhoto(route.launchTimeMs).catch(logUnexpectedError);
    log.info(`Form ${route.name} restored ${capturedFile ? 'with' : 'without'} a recovered photo`);
    return { name: route.name, params: { ...route.params, capturedFile } };
  }

  return { pickFile, saveDraft, clearDraft, copyQueuedFile, removeCopiedFiles, recoverRoute };
}
