import { useState } from 'react';
import { useExport } from '../../../hooks/useExports';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSpreadsheetPreview } from '../../../hooks/useSpreadsheetPreview';
import { useAccountMutation } from '../../../hooks/useUsers';

// Small enough for the API's body limit, and for visible progress.
const BATCH_SIZE = 100;

export function useDriverListPreview() {
  return useSpreadsheetPreview((api, upload, options) => api.accounts.previewDriverImport(upload, options));
}

export function useSampleDriverList() {
  return useExport({ apiPath: '/driver-imports/sample.csv', fileName: 'drivers.csv', mime: 'text/csv' });
}

/**
 * `mutate({ invitations, isSmsRequested })` resolves with the number invited. An invitation keeps its ID, so a retry
 * after a lost response counts it and does not store it again.
 */
export function useInviteDrivers() {
  const { api, generateId } = useRuntime();
  const [idsByPhone] = useState(() => new Map());
  const [sentCount, setSentCount] = useState(0);

  function addId(invitation) {
    if (!idsByPhone.has(invitation.phone)) idsByPhone.set(invitation.phone, generateId());
    return { id: idsByPhone.get(invitation.phone), ...invitation };
  }

  const mutation = useAccountMutation(async ({ invitations, isSmsRequested }) => {
    let invitedCount = 0;
    for (let index = 0; index < invitations.length; index += BATCH_SIZE) {
      const batch = invitations.slice(index, index + BATCH_SIZE).map(addId);
      const { items } = await api.accounts.createInvitationBatch({ invitations: batch, isSmsRequested });
      invitedCount += items.length;
      setSentCount(index + batch.length);
    }
    return invitedCount;
  });
  return { ...mutation, sentCount };
}
