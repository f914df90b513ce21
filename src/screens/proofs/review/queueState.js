/** `inFlightIds` are those of `decidedIds` whose request has not completed. */
export const INITIAL_QUEUE_STATE = { pinnedProof: null, decidedIds: [], inFlightIds: [], skippedIds: [] };

function removeId(ids, proof) {
  return ids.filter((id) => id !== proof.id);
}

function appendId(ids, proof) {
  return [...removeId(ids, proof), proof.id];
}

/** The reviewer's progress through the server's list of pending proofs. */
export function reduceProofQueue(state, { type, proof }) {
  const { decidedIds, inFlightIds, skippedIds } = state;
  switch (type) {
    case 'pinned':
      return { ...state, pinnedProof: proof };
    case 'skipped':
      return { ...state, pinnedProof: null, skippedIds: appendId(skippedIds, proof) };
    case 'decided':
      return {
        ...state,
        pinnedProof: null,
        decidedIds: appendId(decidedIds, proof),
        inFlightIds: appendId(inFlightIds, proof),
      };
    case 'stored':
      return { ...state, inFlightIds: removeId(inFlightIds, proof) };
    case 'restored':
      return {
        ...state,
        pinnedProof: proof,
        decidedIds: removeId(decidedIds, proof),
        inFlightIds: removeId(inFlightIds, proof),
      };
    default:
      throw new Error(`Unknown action type "${type}"`);
  }
}

/** The proofs that still need a decision, in the server's order, with the skipped ones last. */
export function orderProofs(pendingProofs, { inFlightIds, skippedIds }) {
  const proofs = pendingProofs.filter(({ id }) => !inFlightIds.includes(id));
  const skippedProofs = skippedIds.flatMap((skippedId) => proofs.filter(({ id }) => id === skippedId));
  return [...proofs.filter(({ id }) => !skippedIds.includes(id)), ...skippedProofs];
}
