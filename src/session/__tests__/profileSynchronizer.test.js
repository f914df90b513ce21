import { buildUser } from '../../../test/builders';
import { createTestRuntime, signInUser } from '../../../test/createTestRuntime';
import { i18n } from '../../i18n';

/** Signs in on a phone with `settings`. `account` is the server's record. */
async function signInAccount(accountLanguage, settings) {
  const runtime = createTestRuntime();
  const account = buildUser({ language: accountLanguage });
  runtime.server.setHandler('GET /me', () => ({ data: { ...account } }));
  runtime.server.setHandler('PATCH /me', ({ body }) => ({ data: { ...Object.assign(account, body) } }));
  runtime.settingsStore.setState(settings);

  runtime.profileSynchronizer.selectSignInLanguage(account);
  await signInUser(runtime, account);
  await runtime.session.synchronizeServices();
  return { ...runtime, account };
}

function listLanguages({ account }) {
  return { account: account.language, app: i18n.language };
}

test("applies the account's language in place of the phone's", async () => {
  const runtime = await signInAccount('hi', { language: 'en' });

  expect(listLanguages(runtime)).toEqual({ account: 'hi', app: 'hi' });
});

test('stores a language that was chosen at this sign-in', async () => {
  const runtime = await signInAccount('hi', { language: 'en', isLanguageChosen: true });

  expect(listLanguages(runtime)).toEqual({ account: 'en', app: 'en' });
});

test("does not pass a user's choice to the next user of the phone", async () => {
  const { profileSynchronizer, session } = await signInAccount('en', {
    language: 'hi',
    isLanguageChosen: true,
  });
  await session.endSession();

  profileSynchronizer.selectSignInLanguage(buildUser({ language: 'en' }));

  expect(i18n.language).toBe('en');
});

test('applies a language that was chosen on another phone', async () => {
  const runtime = await signInAccount('en', { language: 'en', isLanguageChosen: true });
  runtime.account.language = 'hi';

  await runtime.session.synchronizeServices();

  expect(listLanguages(runtime)).toEqual({ account: 'hi', app: 'hi' });
});
