import { useMutation } from '@tanstack/react-query';
import { useContext } from 'react';
import { useStore } from 'zustand';
import { UserContext } from '../context/UserContext';
import { useRuntime } from './useRuntime';
import { useLanguage } from './useSettings';

export function useCurrentUser() {
  return useContext(UserContext);
}

export function useIsDriver() {
  return useCurrentUser().role === 'driver';
}

export function useIsAdmin() {
  return useCurrentUser().role === 'admin';
}

export function useRequestCode() {
  const { api } = useRuntime();
  const language = useLanguage();
  return useMutation({ mutationFn: (phone) => api.auth.requestCode({ phone, language }) });
}

export function useVerifyCode() {
  const { api, profileSynchronizer, session } = useRuntime();
  const language = useLanguage();
  return useMutation({
    async mutationFn(verification) {
      // Only a new account takes `language`.
      const { user, token } = await api.auth.verifyCode({ ...verification, language });
      profileSynchronizer.selectSignInLanguage(user);
      await session.beginSession({ user, token });
    },
  });
}

export function useSignOut() {
  const { session, sessionStore, tokenRevoker } = useRuntime();

  return function signOut() {
    const { token } = sessionStore.getState();
    if (token) tokenRevoker.revokeToken(token);
    session.endSession();
  };
}

/** `{ status, user, hasExpired }` */
export function useSessionState() {
  return useStore(useRuntime().sessionStore);
}
