import { i18n } from '../i18n';
import { logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';

/**
 * A session service that refreshes the signed-in user, and keeps one language for the app and the account, in which
 * the server writes notifications and SMS. A choice on this phone is sent; otherwise the account's language applies.
 */
export function createProfileSynchronizer({ api, queryClient, session, sessionStore, settingsStore }) {
  async function synchronizeLanguage(profile) {
    const { language, accountLanguage } = settingsStore.getState();
    const hasUnsentChoice = language !== accountLanguage;
    if (profile.language === language) {
      if (hasUnsentChoice) settingsStore.setState({ accountLanguage: language });
      return;
    }

    if (hasUnsentChoice) {
      await session.updateUser(await api.profile.editProfile({ language }));
      settingsStore.setState({ accountLanguage: language });
    } else {
      settingsStore.setState({ language: profile.language, accountLanguage: profile.language });
    }
    // Cached notifications and deleted users' names are in the previous language.
    await queryClient.invalidateQueries();
  }

  const synchronizeProfile = serializeRuns(async () => {
    const profile = await api.profile.getProfile();
    await session.updateUser(profile);
    if (profile.id === sessionStore.getState().user?.id) await synchronizeLanguage(profile);
  });

  /** Call it before the session begins, so that its first screen has the right language. */
  function selectSignInLanguage(user) {
    const { language, isLanguageChosen } = settingsStore.getState();
    settingsStore.setState({
      language: isLanguageChosen ? language : user.language,
      accountLanguage: user.language,
    });
  }

  i18n.changeLanguage(settingsStore.getState().language);
  settingsStore.subscribe(({ language, accountLanguage }, previousSettings) => {
    if (language === previousSettings.language) return;
    i18n.changeLanguage(language);
    if (sessionStore.getState().user && language !== accountLanguage) {
      synchronizeProfile().catch(logUnexpectedError);
    }
  });

  return {
    selectSignInLanguage,
    synchronize: synchronizeProfile,
    stop: () => settingsStore.setState({ isLanguageChosen: false }),
  };
}
