import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
const ENDED_TOKENS_KEY = 'endedSessionTokens';
// By default a locked iPhone cannot read the keychain, and background tasks run while it is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),

  /** The tokens of ended sessions that the server has yet to revoke. */
  getEndedTokens: async () => JSON.parse(await SecureStore.getItemAsync(ENDED_TOKENS_KEY, OPTIONS)) ?? [],
  setEndedTokens: (tokens) => SecureStore.setItemAsync(ENDED_TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
};
