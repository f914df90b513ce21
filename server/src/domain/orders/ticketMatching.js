import { toTicketKey } from '../proofs/tickets.js';
import { toKilograms } from '../proofs/weights.js';
import { toSearchKey } from '../text.js';

const WEIGHT_TOLERANCE_KG = 10;
// A row is paired with the proof whose difference comes first.
const DIFFERENCES = ['weight', 'vehicle', 'weight_and_vehicle'];

/** A proof with no weight counts as 0 t. */
function getWeightGapKg(row, proof) {
  return Math.abs(toKilograms(row.weightT) - toKilograms(proof.weightT ?? 0));
}

/** One of DIFFERENCES, or null when the row agrees with the proof. A registration that either lacks is not compared. */
function findDifference(row, proof) {
  const hasSameWeight = proof.weightT !== null && getWeightGapKg(row, proof) <= WEIGHT_TOLERANCE_KG;
  const hasSameVehicle =
    !row.vehicleReg || !proof.vehicleReg || toSearchKey(row.vehicleReg) === toSearchKey(proof.vehicleReg);
  if (hasSameVehicle) return hasSameWeight ? null : 'weight';
  return hasSameWeight ? 'vehicle' : 'weight_and_vehicle';
}

function findClosestProof(row, proofs) {
  return proofs.reduce((closestProof, proof) =>
    getWeightGapKg(row, proof) < getWeightGapKg(row, closestProof) ? proof : closestProof,
  );
}

function sortByWeightGap(rows, proofs) {
  return rows
    .map((row) => ({ row, gapKg: getWeightGapKg(row, findClosestProof(row, proofs)) }))
    .sort((first, second) => first.gapKg - second.gapKg)
    .map(({ row }) => row);
}

/**
 * Pairs the rows and proofs of one ticket number, by agreement and then by closest weight, so that a number which
 * the weighbridge has used twice never takes the proof of its other row. Adds each paired row to `outcomesByRow`.
 * @returns {object[]} The proofs that no row refers to.
 */
function pairTicketGroup({ rows, proofs }, outcomesByRow) {
  const sortedRows = sortByWeightGap(rows, proofs);
  let unpairedProofs = proofs;
  for (const difference of [null, ...DIFFERENCES]) {
    for (const row of sortedRows.filter((candidate) => !outcomesByRow.has(candidate))) {
      const hasDifference = (proof) => findDifference(row, proof) === difference;
      const candidates = unpairedProofs.filter(hasDifference);
      // A proof that is paired with another row still makes this row ambiguous.
      const agreeingProofs = difference === null ? proofs.filter(hasDifference) : [];

      if (agreeingProofs.length > 1) {
        outcomesByRow.set(row, {
          proof: candidates.at(-1) ?? agreeingProofs[0],
          difference: 'several_proofs',
        });
        unpairedProofs = unpairedProofs.filter((proof) => !hasDifference(proof));
      } else if (candidates.length > 0) {
        const closestProof = findClosestProof(row, candidates);
        outcomesByRow.set(row, { proof: closestProof, difference });
        unpairedProofs = unpairedProofs.filter((proof) => proof !== closestProof);
      }
    }
  }
  return unpairedProofs;
}

function groupByTicket(rows, proofs) {
  const groupsByKey = new Map();
  for (const proof of proofs) {
    if (!groupsByKey.has(proof.ticketKey)) groupsByKey.set(proof.ticketKey, { rows: [], proofs: [] });
    groupsByKey.get(proof.ticketKey).proofs.push(proof);
  }
  for (const row of rows) {
    const ticketKey = toTicketKey(row.ticketNo);
    if (ticketKey) groupsByKey.get(ticketKey)?.rows.push(row);
  }
  return [...groupsByKey.values()];
}

function describeProof({ id, ticketKey, ...proof }) {
  return proof;
}

function describeFileRow({ rowNumber, ticketNo, weightT, vehicleReg, error }, outcome) {
  if (!outcome) {
    const status = error ? 'invalid' : 'only_in_file';
    return { status, rowNumber, ticketNo, weightT, vehicleReg, error, proofId: null };
  }
  const { proof, difference } = outcome;
  return {
    status: difference ? 'different' : 'matched',
    rowNumber,
    ticketNo,
    weightT,
    vehicleReg,
    difference: difference ?? undefined,
    proofId: proof.id,
    proof: describeProof(proof),
  };
}

function describeUnpairedProof(proof) {
  const { id: proofId, ticketNo, weightT, vehicleReg } = proof;
  return {
    status: 'only_in_app',
    rowNumber: null,
    ticketNo,
    weightT,
    vehicleReg,
    proofId,
    proof: describeProof(proof),
  };
}

/**
 * The contract's `TicketRow` for each of `rows`, and then for each proof that no row refers to.
 * @param {{ rowNumber, ticketNo, weightT, vehicleReg, error? }[]} rows
 */
export function matchTickets(rows, proofs) {
  const outcomesByRow = new Map();
  const groups = groupByTicket(
    rows.filter((row) => !row.error),
    proofs,
  );
  const unpairedProofs = groups.flatMap((group) => pairTicketGroup(group, outcomesByRow));
  return [
    ...rows.map((row) => describeFileRow(row, outcomesByRow.get(row))),
    ...unpairedProofs.map(describeUnpairedProof),
  ];
}
