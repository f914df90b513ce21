import { describe, expect, test } from 'vitest';
import { estimatePace } from '../../src/domain/orders/progress.js';
import { matchTickets } from '../../src/domain/orders/ticketMatching.js';

test.each([
  ['2027-01-11T12:00+02:00', 100, 'unknown', null],
  ['2027-01-13T00:00+02:00', 0, 'unknown', null],
  ['2027-01-14T00:00+02:00', 0, 'behind', null],
  ['2027-01-13T00:00+02:00', 1600, 'on_track', '2027-01-14'],
  ['2027-01-13T00:00+02:00', 900, 'behind', '2027-01-17'],
  ['2027-01-13T00:00+02:00', 0.001, 'behind', null],
  ['2027-01-20T00:00+02:00', 3000, 'complete', null],
])(
  'at %s with %d of 3,000 t for 11 to 15 January, the pace is %s',
  (time, deliveredWeightT, pace, estimatedEndDate) => {
    const order = { startDate: '2027-01-11', endDate: '2027-01-15', targetWeightT: 3000, deliveredWeightT };

    expect(estimatePace(order, new Date(time), 'Africa/Johannesburg')).toEqual({ pace, estimatedEndDate });
  },
);

describe('matchTickets', () => {
  const ROW = { rowNumber: 2, ticketNo: '0048213', weightT: 34.18, vehicleReg: 'kx 42 rt mp' };
  const PROOF = {
    id: 'proof-1',
    ticketKey: '48213',
    ticketNo: '48213',
    weightT: 34.18,
    vehicleReg: 'KX42RT MP',
  };

  test.each([
    [{ weightT: 34.19 }, { status: 'matched' }],
    [{ vehicleReg: null }, { status: 'matched' }],
    [{ weightT: 34.191 }, { status: 'different', difference: 'weight' }],
    [{ vehicleReg: 'HB17LM MP' }, { status: 'different', difference: 'vehicle' }],
    [
      { weightT: 30, vehicleReg: 'HB17LM MP' },
      { status: 'different', difference: 'weight_and_vehicle' },
    ],
  ])('gives a row with %j the outcome %j', (fields, expectedOutcome) => {
    expect(matchTickets([{ ...ROW, ...fields }], [PROOF])).toMatchObject([
      { ...expectedOutcome, proofId: 'proof-1' },
    ]);
  });

  test('gives the proof to the row that agrees when the file repeats a number', () => {
    const rows = matchTickets([{ ...ROW, weightT: 33.66 }, ROW], [PROOF]);

    expect(rows.map(({ status }) => status)).toEqual(['only_in_file', 'matched']);
  });

  test('matches no row that agrees with two proofs', () => {
    const rows = matchTickets([ROW], [PROOF, { ...PROOF, id: 'proof-2' }]);

    expect(rows).toMatchObject([{ status: 'different', difference: 'several_proofs' }]);
  });

  test('reports both copies of a row that agrees with two proofs as ambiguous', () => {
    const rows = matchTickets([ROW, { ...ROW, rowNumber: 3 }], [PROOF, { ...PROOF, id: 'proof-2' }]);

    expect(rows.map(({ difference }) => difference)).toEqual(['several_proofs', 'several_proofs']);
  });

  test("matches no row that also agrees with another row's proof", () => {
    const rows = matchTickets(
      [ROW, { ...ROW, rowNumber: 3, vehicleReg: null }],
      [PROOF, { ...PROOF, id: 'proof-2', vehicleReg: 'HB17LM MP' }],
    );

    expect(rows.map(({ status }) => status)).toEqual(['matched', 'different']);
  });

  test('pairs a proof with the closest weight when the file repeats its number', () => {
    const rows = matchTickets(
      [
        { ...ROW, weightT: 28 },
        { ...ROW, weightT: 34.28 },
      ],
      [PROOF],
    );

    expect(rows.map(({ proofId }) => proofId)).toEqual([null, 'proof-1']);
  });

  test('pairs a row with the closest weight when two proofs have its number', () => {
    const [row] = matchTickets(
      [ROW],
      [
        { ...PROOF, weightT: 28 },
        { ...PROOF, id: 'proof-2', weightT: 34.28 },
      ],
    );

    expect(row.proofId).toBe('proof-2');
  });

  test('reports a proof with no weight as different', () => {
    expect(matchTickets([ROW], [{ ...PROOF, weightT: null }])).toMatchObject([{ difference: 'weight' }]);
  });

  test('never pairs a row and a proof that both lack a number', () => {
    const rows = matchTickets([{ ...ROW, ticketNo: '#' }], [{ ...PROOF, ticketKey: null, ticketNo: null }]);

    expect(rows.map(({ status }) => status)).toEqual(['only_in_file', 'only_in_app']);
  });
});
