import { expect, test } from 'vitest';
import { resolveDeviceTime } from '../../src/domain/deviceTime.js';

const RECEIVED_AT = '2027-01-31T12:00:00.000Z';

test.each([
  ['absent', undefined, RECEIVED_AT],
  ['5 minutes ahead', '2027-01-31T12:05:00.000Z', '2027-01-31T12:05:00.000Z'],
  ['over 5 minutes ahead', '2027-01-31T12:05:01.000Z', RECEIVED_AT],
  ['30 days behind', '2027-01-01T12:00:00.000Z', '2027-01-01T12:00:00.000Z'],
  ['over 30 days behind', '2027-01-01T11:59:59.000Z', RECEIVED_AT],
])('resolves a device time that is %s', (description, deviceTime, expectedTime) => {
  expect(resolveDeviceTime(deviceTime, new Date(RECEIVED_AT)).toISOString()).toBe(expectedTime);
});
