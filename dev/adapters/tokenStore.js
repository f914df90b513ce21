const TOKEN_KEY = 'sessionToken';
const ENDED_TOKENS_KEY = 'endedSessionTokens';

export const tokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_KEY),
  getEndedTokens: async () => JSON.parse(localStorage.getItem(ENDED_TOKENS_KEY)) ?? [],
  setEndedTokens: async (tokens) => localStorage.setItem(ENDED_TOKENS_KEY, JSON.stringify(tokens)),
};
