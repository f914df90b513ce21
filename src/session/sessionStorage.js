const USER_STORAGE_KEY = 'session/user';

/** The stored session. The user is kept apart from the token, which a locked phone may be unable to read. */
export function createSessionStorage({ keyValueStore, tokenStore }) {
  async function loadUser() {
    return JSON.parse(await keyValueStore.getItem(USER_STORAGE_KEY));
  }

  function saveUser(user) {
    return keyValueStore.setItem(USER_STORAGE_KEY, JSON.stringify(user));
  }

  // In this order, an interruption never pairs the new token with an earlier user.
  async function saveSession({ user, token }) {
    await keyValueStore.removeItem(USER_STORAGE_KEY);
    await tokenStore.setToken(token);
    await saveUser(user);
  }

  function removeSession() {
    return Promise.all([keyValueStore.removeItem(USER_STORAGE_KEY), tokenStore.removeToken()]);
  }

  return { loadUser, loadToken: () => tokenStore.getToken(), saveUser, saveSession, removeSession };
}
