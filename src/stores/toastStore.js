import { createStore } from 'zustand/vanilla';

/** `toast` is `{ text, isError?, action?: { label, onPress } }` or null. */
export function createToastStore() {
  return createStore(() => ({ toast: null, isAtTop: false }));
}
