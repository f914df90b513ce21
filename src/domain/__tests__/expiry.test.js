import { getDateAtOffset } from '../../utils/dates';
import { countDaysUntil, getExpiryTone, sortByExpiry } from '../expiry';

test.each([
  ['2027-01-08T21:59:00Z', 120, 0],
  ['2027-01-08T22:00:00Z', 120, -1],
  ['2027-01-08T18:30:00Z', 330, -1],
  ['2027-01-08T03:00:00Z', -360, 1],
])('counts the days from %s at offset %i to 2027-01-08 as %i', (time, offsetMinutes, expectedDayCount) => {
  const currentDate = getDateAtOffset(Date.parse(time), offsetMinutes);

  expect(countDaysUntil('2027-01-08', currentDate)).toBe(expectedDayCount);
});

test.each([
  [null, null],
  [31, null],
  [30, 'warning'],
  [0, 'warning'],
  [-1, 'error'],
])('maps %p days until expiry to tone %p', (daysUntilExpiry, expectedTone) => {
  expect(getExpiryTone(daysUntilExpiry)).toBe(expectedTone);
});

test('sorts documents that never expire last', () => {
  const documents = [null, '2030-03-14', '2027-01-07'].map((expiresOn) => ({ expiresOn }));

  expect(sortByExpiry(documents).map((document) => document.expiresOn)).toEqual([
    '2027-01-07',
    '2030-03-14',
    null,
  ]);
});
