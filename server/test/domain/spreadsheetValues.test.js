import { describe, expect, test } from 'vitest';
import { parseTable } from '../../src/domain/spreadsheets/table.js';

function parseColumn(type, cells, header = 'Value') {
  const fields = { value: { type, headerPatterns: [/^value$/] } };
  const rows = [header, ...cells].map((cell, index) => ({ rowNumber: index + 1, cells: [cell, 'Note'] }));
  return parseTable(rows, fields, new Map()).rows.map(
    ({ values, errors }) => errors[0]?.code ?? values.value,
  );
}

describe('a date column', () => {
  test.each([
    '2029-03-14',
    '2029/3/14',
    '14/03/2029',
    '3/14/2029',
    '14.03.29',
    '14-Mar-29',
    'March 14th, 2029',
    'Wed 14 MARCH 2029',
    '20290314',
    '2029-03-14T06:00:00Z',
    '14/03/2029 06:12',
    '१४/०३/२०२९',
    47191,
    new Date('2029-03-14'),
  ])('reads %j', (cell) => {
    expect(parseColumn('date', [cell])).toEqual(['2029-03-14']);
  });

  test.each([
    [['25/04/2027'], '2027-04-03'],
    [['04/25/2027'], '2027-03-04'],
    [['2027-04-25'], 'ambiguous_date'],
    [['25/04/2027', '04/25/2027'], 'ambiguous_date'],
  ])('beside %j reads 03/04/2027 as %s', (otherCells, expectedValue) => {
    expect(parseColumn('date', ['03/04/2027', ...otherCells])[0]).toBe(expectedValue);
  });

  test.each(['31/02/2029', 'March 2029', '2029', '14 Mrt 2029', '1 abcé 2029'])('reports "%s"', (cell) => {
    expect(parseColumn('date', [cell])).toEqual(['invalid_date']);
  });
});

describe('a weight column', () => {
  test.each([
    '34.18',
    '34,18',
    '34180',
    '34,180',
    '34.180',
    '34 180,00',
    '34.180,00',
    '34,180.00 kg',
    '34.18t',
    34180,
  ])('reads %j as 34.18 t', (cell) => {
    expect(parseColumn('weight', [cell])).toEqual([34.18]);
  });

  test("applies the header's unit", () => {
    expect(parseColumn('weight', ['180'], 'Value (kg)')).toEqual([0.18]);
  });

  test.each([
    ['Value (lb)', '75000'],
    ['Value (Qtl)', '180.5'],
  ])('does not read the values of "%s" as kilograms or tonnes', (header, cell) => {
    expect(parseColumn('weight', [cell], header)).toEqual(['invalid_weight']);
  });

  test.each(['about 34', '-34', '0', '341.8', '34.1.8'])('reports "%s"', (cell) => {
    expect(parseColumn('weight', [cell])).toEqual(['invalid_weight']);
  });
});

test.each([
  ['="0048213"', '0048213'],
  ["'0048213", '0048213'],
  ['48213.0', '48213'],
  ['2.7825550171E+10', '27825550171'],
  ['2.78256E+10', 'damaged_value'],
  ['#REF!', 'damaged_value'],
  ['n/a', null],
])('an identifier column reads %j as %j', (cell, expectedValue) => {
  expect(parseColumn('identifier', [cell])).toEqual([expectedValue]);
});
