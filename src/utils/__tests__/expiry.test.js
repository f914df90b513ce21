import { countDaysUntil, getExpiryTone, sortByExpiry } from '../expiry';

test.each([
  ['2027-01-08T21:59:00Z', 'Africa/Johannesburg', 0],
  ['2027-01-08T22:00:00Z', 'Africa/Johannesburg', -1],
  ['2027-01-08T18:30:00Z', 'Asia/Kolkata', -1],
  ['2027-01-08T03:00:00Z', 'America/Chicago', 1],
])('counts the days from %s in %s to 2027-01-08 as %i', (time, timeZone, expectedDayCount) => {
  expect(countDaysUntil('2027-01-08', Date.parse(time), timeZone)).toBe(expectedDayCount);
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
