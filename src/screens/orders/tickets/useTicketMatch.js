import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSpreadsheetPreview } from '../../../hooks/useSpreadsheetPreview';
import { getTicketSitesQuery, invalidateOrders } from '../../../queries/orders';
import { listCachedProofDetails } from '../../../queries/proofs';
import { applyProofChanges } from './ticketRows';

const ACCEPTANCE_BATCH_SIZE = 100;
const COMPARED_PROOF_FIELDS = ['review', 'weightT', 'ticketNo'];

export function useTicketSites(matchNumber) {
  return useQuery(getTicketSitesQuery(useRuntime().api, matchNumber));
}

/** Accepts `rows` in batches. `onAccepted(proofIds)` follows each, so that a failure loses none of the earlier ones. */
function useAcceptance({ onAccepted, onSkipped }) {
  const { api, queryClient } = useRuntime();
  const [sentFraction, setSentFraction] = useState(0);

  async function acceptRows(rows) {
    let acceptedCount = 0;
    for (let index = 0; index < rows.length; index += ACCEPTANCE_BATCH_SIZE) {
      setSentFraction(index / rows.length);
      const batch = rows.slice(index, index + ACCEPTANCE_BATCH_SIZE);
      const { acceptedIds } = await api.orders.acceptProofs(
        batch.map(({ proofId, proof }) => ({
          id: proofId,
          ticketNo: proof.ticketNo,
          weightT: proof.weightT,
        })),
      );
      onAccepted(acceptedIds);
      acceptedCount += acceptedIds.length;
    }
    if (acceptedCount < rows.length) onSkipped();
    return acceptedCount;
  }

  const mutation = useMutation({
    mutationFn: acceptRows,
    onSettled() {
      invalidateOrders(queryClient);
    },
  });
  return { ...mutation, sentFraction };
}

/** Returns `watchRow(row)`. When the screen regains focus, `onChanged()` runs if that row's proof has been changed. */
function useProofWatcher(onChanged) {
  const { queryClient } = useRuntime();
  const watchedRow = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const row = watchedRow.current;
      const proof = row && listCachedProofDetails(queryClient).find(({ id }) => id === row.proofId);
      if (!proof || COMPARED_PROOF_FIELDS.every((field) => proof[field] === row.proof[field])) return;
      watchedRow.current = null;
      onChanged();
    }, [onChanged, queryClient]),
  );

  return function watchRow(row) {
    watchedRow.current = row;
  };
}

/**
 * `rows` is undefined until a file has been read, and then follows the admin's changes without another upload.
 * @param {{ type: string, siteName: string, startDate: string, endDate: string }} selection
 */
export function useTicketMatch(selection) {
  const [changesByProofId, setChangesByProofId] = useState({});
  const spreadsheet = useSpreadsheetPreview((api, fields, options) => {
    setChangesByProofId({});
    return api.orders.reconcileTickets({ ...selection, ...fields }, options);
  });
  const { preview, readAgain } = spreadsheet;
  const rows = useMemo(
    () => preview && applyProofChanges(preview.rows, changesByProofId),
    [preview, changesByProofId],
  );

  function recordChanges(proofIds, changes) {
    setChangesByProofId((current) => ({
      ...current,
      ...Object.fromEntries(proofIds.map((id) => [id, { ...current[id], ...changes }])),
    }));
  }

  return {
    spreadsheet,
    rows,
    acceptance: useAcceptance({
      onAccepted: (ids) => recordChanges(ids, { review: 'accepted' }),
      onSkipped: readAgain,
    }),
    recordWeight: ({ id, weightT }) => recordChanges([id], { weightT }),
    watchRow: useProofWatcher(readAgain),
  };
}
