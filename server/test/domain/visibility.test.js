import { expect, test } from 'vitest';
import { isJobVisible } from '../../src/domain/visibility.js';

const JOB = { orgId: 'org-1', transporterId: 'transporter-1', driverId: 'driver-1' };

test.each([
  [{ role: 'admin', orgId: 'org-1' }, true],
  [{ role: 'admin', orgId: 'org-2' }, false],
  [{ role: 'transporter', orgId: 'org-1', transporterId: 'transporter-1' }, true],
  [{ role: 'transporter', orgId: 'org-1', transporterId: 'transporter-2' }, false],
  [{ role: 'driver', id: 'driver-1', transporterId: 'transporter-1' }, true],
  [{ role: 'driver', id: 'driver-2', transporterId: 'transporter-1' }, false],
])('isJobVisible for %j is %s', (user, expectedResult) => {
  expect(isJobVisible(JOB, user)).toBe(expectedResult);
});
