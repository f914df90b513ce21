import { describe, expect, test } from 'vitest';
import { parseJobRef } from '../../src/domain/jobs/fields.js';
import { assertTransitionAllowed } from '../../src/domain/jobs/status.js';

describe('assertTransitionAllowed', () => {
  test.each([
    ['driver', 'assigned', 'accepted'],
    ['driver', 'at_offloading', 'delivered'],
    ['transporter', 'loaded', 'cancelled'],
  ])('allows role %s to change "%s" to "%s"', (role, status, targetStatus) => {
    expect(() => assertTransitionAllowed({ status }, { role }, targetStatus)).not.toThrow();
  });

  test.each([
    ['driver', 'assigned', 'loaded', 'invalid_transition'],
    ['driver', 'cancelled', 'loaded', 'job_cancelled'],
    ['driver', 'loaded', 'cancelled', 'forbidden'],
    ['admin', 'at_offloading', 'delivered', 'forbidden'],
    ['admin', 'delivered', 'cancelled', 'invalid_transition'],
  ])('refuses role %s a change from "%s" to "%s" with %s', (role, status, targetStatus, code) => {
    expect(() => assertTransitionAllowed({ status }, { role }, targetStatus)).toThrow(
      expect.objectContaining({ code }),
    );
  });
});

test.each([
  ['4821', 'J-004821'],
  ['j004821', 'J-004821'],
  ['kx42', null],
])('parseJobRef reads "%s" as %s', (searchKey, expectedRef) => {
  expect(parseJobRef(searchKey)).toBe(expectedRef);
});
