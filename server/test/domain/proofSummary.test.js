import { expect, test } from 'vitest';
import { listIdsAwaitingReplacement, summarizeProofs } from '../../src/domain/proofs/summary.js';
import { toTicketKey } from '../../src/domain/proofs/tickets.js';

/** Receipts in order of arrival. Each one's `id` and `sequenceNumber` is its position, from 1. */
function buildReceipts(fieldsList) {
  return fieldsList.map((fields, index) => ({
    id: index + 1,
    sequenceNumber: index + 1,
    type: 'offloading_receipt',
    review: 'pending',
    weightT: null,
    isReplacementRequired: true,
    ...fields,
  }));
}

function buildRejection(rejectedAfterNumber, fields) {
  return { review: 'rejected', rejectedAfterNumber, ...fields };
}

test.each([
  ['the newest pending weight', [{ weightT: 30 }, { weightT: 31 }], 31],
  [
    'an accepted weight before a newer pending one',
    [{ weightT: 30, review: 'accepted' }, { weightT: 34.1 }],
    30,
  ],
  [
    'the newest accepted weight',
    [
      { weightT: 30, review: 'accepted' },
      { weightT: 31, review: 'accepted' },
    ],
    31,
  ],
  ['a pending weight when the accepted proof has none', [{ weightT: 30 }, { review: 'accepted' }], 30],
  ['no rejected weight', [buildRejection(1, { weightT: 30 })], null],
  ['no pending weight that was handed in', [{ weightT: 30 }, { weightT: 31, isHandedIn: true }], 30],
])('counts %s', (description, receipts, deliveredWeightT) => {
  expect(summarizeProofs({ plannedWeightT: 34 }, buildReceipts(receipts))).toMatchObject({
    deliveredWeightT,
  });
});

test.each([
  ['a proof that arrived before the rejection replaces nothing', [buildRejection(2), {}], [1]],
  ['a proof that arrived after the rejection replaces it', [buildRejection(1), {}], []],
  ['one proof replaces one of two rejections', [buildRejection(2), buildRejection(2), {}], [2]],
  [
    'a proof replaces the rejection that it names',
    [buildRejection(2), buildRejection(2), { replacesProofId: 2 }],
    [1],
  ],
  ['a rejected replacement leaves one rejection', [buildRejection(1), buildRejection(2)], [2]],
  ['a proof of another type replaces nothing', [buildRejection(1), { type: 'other' }], [1]],
  ['a pending proof that was handed in replaces nothing', [buildRejection(1), { isHandedIn: true }], [1]],
  ['a rejection can need no replacement', [buildRejection(1, { isReplacementRequired: false })], []],
])('%s', (description, receipts, expectedIds) => {
  expect(listIdsAwaitingReplacement(buildReceipts(receipts))).toEqual(expectedIds);
});

test.each([
  ['0048213', '48213'],
  [' wb-0048 213 ', 'wb48213'],
  ['WB/48213', 'wb48213'],
  ['10-02', '1002'],
  ['000', '0'],
  ['--', null],
])('the key of ticket "%s" is %s', (ticketNo, expectedKey) => {
  expect(toTicketKey(ticketNo)).toBe(expectedKey);
});
