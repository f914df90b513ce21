import { expect, test } from 'vitest';
import { hasWeightShortfall, hasWeightSurplus, hasWeightVariance } from '../../src/domain/proofs/weights.js';

test.each([
  [37.4, false],
  [37.401, true],
  [30.6, false],
  [30.599, true],
  [null, false],
])('hasWeightVariance for %s t loaded of 34 t planned is %s', (loadedWeightT, expectedResult) => {
  expect(hasWeightVariance({ plannedWeightT: 34, loadedWeightT })).toBe(expectedResult);
});

test.each([
  [33.83, false],
  [33.829, true],
  [null, false],
])('hasWeightShortfall for %s t delivered of 34 t loaded is %s', (deliveredWeightT, expectedResult) => {
  expect(hasWeightShortfall({ loadedWeightT: 34, deliveredWeightT })).toBe(expectedResult);
});

test.each([
  [34.17, false],
  [34.171, true],
  [30, false],
  [null, false],
])('hasWeightSurplus for %s t delivered of 34 t loaded is %s', (deliveredWeightT, expectedResult) => {
  expect(hasWeightSurplus({ loadedWeightT: 34, deliveredWeightT })).toBe(expectedResult);
});
