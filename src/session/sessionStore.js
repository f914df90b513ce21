import { createStore } from 'zustand/vanilla';

/** `status` is 'restoring', 'signedOut' or 'signedIn'. Only the session controller writes to it. */
export function createSessionStore() {
  return createStore(() => ({ status: 'restoring', user: null, token: null, hasExpired: false }));
}
