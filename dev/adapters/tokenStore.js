const TOKEN_KEY = 'sessionToken';

export const tokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_KEY),
};
