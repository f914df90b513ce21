import { getReferenceWeight } from '../../../domain/weights';
import { formatWeightDifference } from '../review/reviewText';

test.each([
  [34.18, '+0.5%'],
  [33.42, '−1.7%'],
  [33.99, '0%'],
])('%f t against 34 t is %s', (weightT, expectedText) => {
  expect(formatWeightDifference(weightT, 34)).toBe(expectedText);
});

test.each([
  ['weighbridge_bill', 33, 'planned'],
  ['offloading_receipt', 33, 'loaded'],
  ['offloading_receipt', null, 'planned'],
])('compares a %s with loadedWeightT %s against the %s weight', (type, loadedWeightT, expectedName) => {
  expect(getReferenceWeight({ type, plannedWeightT: 34, loadedWeightT }).name).toBe(expectedName);
});
