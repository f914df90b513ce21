import { formatPeriod, getPresetPeriod, validatePeriod } from '../reportPeriods';

test.each([
  ['thisWeek', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisWeek', '2027-01-04', '2027-01-04', '2027-01-04'],
  ['thisMonth', '2027-01-08', '2027-01-01', '2027-01-08'],
  ['lastMonth', '2027-01-08', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
])('%s on %s is %s to %s', (preset, currentDate, startDate, endDate) => {
  expect(getPresetPeriod(preset, currentDate)).toEqual({ startDate, endDate });
});

test.each([
  ['2028-01-01', '2028-01-01', undefined],
  ['2028-01-01', '2028-12-31', undefined],
  ['2028-01-01', '2029-01-01', 'tooLong'],
  ['2028-01-02', '2028-01-01', 'reversed'],
])('the error code of %s to %s is %s', (startDate, endDate, expectedErrorCode) => {
  expect(validatePeriod({ startDate, endDate })).toBe(expectedErrorCode);
});

test.each([
  ['2027-01-08', '2027-01-08', '8 Jan 2027'],
  ['2027-01-01', '2027-01-08', '1–8 Jan 2027'],
  ['2027-01-25', '2027-02-07', '25 Jan – 7 Feb 2027'],
  ['2026-01-28', '2027-01-03', '28 Jan 2026 – 3 Jan 2027'],
])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(formatPeriod({ startDate, endDate })).toBe(expectedText);
});
