/** In the order in which they need attention. */
export const TICKET_STATUSES = ['different', 'only_in_file', 'only_in_app', 'invalid', 'matched'];

export function groupRowsByStatus(rows) {
  return Object.fromEntries(
    TICKET_STATUSES.map((status) => [status, rows.filter((row) => row.status === status)]),
  );
}

/** `rows` after the admin's own changes. `changesByProofId` holds a proof's new `review`, or the row's `weightT`. */
export function applyProofChanges(rows, changesByProofId) {
  return rows.map((row) => {
    const changes = changesByProofId[row.proofId];
    return changes ? { ...row, status: 'matched', proof: { ...row.proof, ...changes } } : row;
  });
}

/** Without a net column, the server subtracts the two weighings. */
export function hasRequiredColumns({ ticketNo, weightT, firstWeightT, secondWeightT }) {
  return Boolean(ticketNo && (weightT || (firstWeightT && secondWeightT)));
}
