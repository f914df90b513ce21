import { useMutation } from '@tanstack/react-query';
import { useFeedback } from '../../hooks/useFeedback';
import { useRuntime } from '../../hooks/useRuntime';

/** `sendRequest(api)` resolves with the changed profile. */
function useProfileMutation(sendRequest, onSuccess) {
  const { api, session } = useRuntime();
  return useMutation({ mutationFn: async () => session.updateUser(await sendRequest(api)), onSuccess });
}

export function useRequestDeletion(onSuccess) {
  return useProfileMutation((api) => api.profile.requestDeletion(), onSuccess);
}

export function useWithdrawDeletionRequest(onSuccess) {
  return useProfileMutation((api) => api.profile.withdrawDeletionRequest(), onSuccess);
}

export function useRefreshProfile() {
  const { api, session } = useRuntime();
  const { showError } = useFeedback();
  return () => api.profile.getProfile().then(session.updateUser).catch(showError);
}
