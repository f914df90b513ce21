import { i18n } from '../i18n';
import { logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';

/**
 * A session service that refreshes the signed-in user, and applies the phone's language to the app and to the
 * server, which writes notifications and SMS in it.
 */
export function createProfileSynchronizer({ api, queryClient, session, sessionStore, settingsStore }) {
  const synchronizeProfile = serializeRuns(async () => {
    const profile = await api.profile.getProfile();
    await session.updateUser(profile);

    const { language } = settingsStore.getState();
    if (profile.language === language) return;
    await session.updateUser(await api.profile.editProfile({ language }));
    // Cached notifications and deleted users' names are in the previous language.
    await queryClient.invalidateQueries();
  });

  i18n.changeLanguage(settingsStore.getState().language);
  settingsStore.subscribe(({ language }, previousSettings) => {
    if (language === previousSettings.language) return;
    i18n.changeLanguage(language);
    if (sessionStore.getState().user) synchronizeProfile().catch(logUnexpectedError);
  });

  return { synchronize: synchronizeProfile };
}
