const DRAFT_STORAGE_KEY = 'session/captureDraft';

/**
 * A session service for the camera. Android may kill the app while the camera is open, so the route that
 * resumes the form is stored first.
 */
export function createCaptureRecovery({ keyValueStore, mediaPicker }) {
  function clearDraft() {
    return keyValueStore.removeItem(DRAFT_STORAGE_KEY);
  }

  /**
   * @param {'camera' | 'gallery' | 'files'} source
   * @param {{ name: string, params: object }} resumeRoute
   */
  async function pickFile(source, resumeRoute) {
    await keyValueStore.setItem(DRAFT_STORAGE_KEY, JSON.stringify(resumeRoute));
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

  return { pickFile, recoverRoute, stop: clearDraft };
}
