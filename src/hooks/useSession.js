import { useMutation } from '@tanstack/react-query';
import { useContext } from 'react';
import { useStore } from 'zustand';
import { UserContext } from '../context/UserContext';
import { logUnexpectedError } from '../utils/logging';
import { useRuntime } from './useRuntime';
import { useLanguage } from './useSettings';

export function useCurrentUser() {
  return useContext(UserContext);
}

export function useIsDriver() {
  return useCurrentUser().role === 'driver';
}

export function useRequestCode() {
  const { api } = useRuntime();
  const language = useLanguage();
  return useMutation({ mutationFn: (phone) => api.auth.requestCode({ phone, language }) });
}

export function useVerifyCode() {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async (verification) => session.beginSession(await api.auth.verifyCode(verification)),
  });
}

export function useSignOut() {
  const { api, session, sessionStore } = useRuntime();

  // Signing out works offline; the server then expires the unused token by itself.
  return function signOut() {
    const { token } = sessionStore.getState();
    session.endSession();
    api.auth.revokeToken(token).catch(logUnexpectedError);
  };
}

/** `{ status, user, hasExpired }` */
export function useSessionState() {
  return useStore(useRuntime().sessionStore);
}
