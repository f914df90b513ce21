import { logUnexpectedError } from '../utils/logging';

const DRAFT_STORAGE_KEY = 'session/captureDraft';

/**
 * A session service for the camera. Android may kill the app while the camera is open, so the route that
 * resumes the form is stored first.
 */
export function createCaptureRecovery({ keyValueStore, mediaPicker }) {
  // The draft is a precaution, so a storage error must not prevent the capture.
  function saveDraft(resumeRoute) {
    return keyValueStore.setItem(DRAFT_STORAGE_KEY, JSON.stringify(resumeRoute)).catch(logUnexpectedError);
  }

  function clearDraft() {
    return keyValueStore.removeItem(DRAFT_STORAGE_KEY).catch(logUnexpectedError);
  }

  /**
   * @param {'camera' | 'gallery' | 'files'} source
   * @param {{ name: string, params: object }} resumeRoute
   */
  async function pickFile(source, resumeRoute) {
    await saveDraft(resumeRoute);
    try {
      return await mediaPicker.pickFile(source);
    } finally {
      await clearDraft();
    }
  }

  /** Resolves with the interrupted form's route, with the photo in `params.capturedFile`, or with null. */
  async function recoverRoute() {
    const route = JSON.parse(await keyValueStore.getItem(DRAFT_STORAGE_KEY));
    if (!route) return null;

    await clearDraft();
    return { ...route, params: { ...route.params, capturedFile: await mediaPicker.recoverPhoto() } };
  }

  return { pickFile, saveDraft, clearDraft, recoverRoute, stop: clearDraft };
}
