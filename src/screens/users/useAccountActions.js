import { useMutation } from '@tanstack/react-query';
import { useRequestId } from '../../hooks/useRequestId';
import { useRuntime } from '../../hooks/useRuntime';
import { useAccountMutation } from '../../hooks/useUsers';

export function useCreateInvitation() {
  const { api } = useRuntime();
  const getRequestId = useRequestId();
  return useAccountMutation((input) => api.accounts.createInvitation({ id: getRequestId(input), ...input }));
}

export function useRevokeInvitation() {
  const { api } = useRuntime();
  return useAccountMutation((invitationId) => api.accounts.revokeInvitation(invitationId));
}

export function useRenewInvitation(invitationId) {
  const { api } = useRuntime();
  return useAccountMutation(() => api.accounts.renewInvitation(invitationId));
}

export function useSendInvitationSms(invitationId) {
  const { api } = useRuntime();
  return useAccountMutation(() => api.accounts.sendInvitationSms(invitationId));
}

export function useIssueInvitationCode(invitationId) {
  const { api } = useRuntime();
  return useAccountMutation(() => api.accounts.issueInvitationCode(invitationId));
}

export function useIssueUserCode(userId) {
  const { api } = useRuntime();
  return useAccountMutation(() => api.accounts.issueUserCode(userId));
}

export function useEditTransporter(transporterId) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (changes) => api.accounts.editTransporter(transporterId, changes),
    onSuccess() {
      // Jobs, documents and orders carry the name too.
      queryClient.invalidateQueries();
    },
  });
}

export function useDeleteTransporter(transporterId) {
  const { api } = useRuntime();
  return useAccountMutation(() => api.accounts.deleteTransporter(transporterId));
}
