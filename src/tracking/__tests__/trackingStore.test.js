import { FIX_TIMEOUT_MS, getSharingStatus } from '../trackingStore';

const CURRENT_TIME_MS = Date.parse('2027-01-08T10:00:00Z');

function buildPosition(ageMs) {
  return { at: new Date(CURRENT_TIME_MS - ageMs).toISOString() };
}

test.each([
  ['sharing', 'a recent fix was acknowledged', {}],
  ['idle', 'no job is active', { activeJobs: [], access: 'blocked' }],
  ['paused', 'the permission is refused', { access: 'blocked' }],
  ['paused', 'location services are off', { access: 'servicesOff' }],
  ['approximate', 'only the approximate location is allowed', { access: 'approximate' }],
  ['searching', 'no fix has arrived', { position: null }],
  ['searching', 'the last fix has timed out', { position: buildPosition(FIX_TIMEOUT_MS + 1) }],
  ['searching', 'the first upload is pending', { uploadResult: null }],
  ['buffering', 'the last upload failed', { uploadResult: 'deferred' }],
  ['buffering', 'the phone is offline', { isOnline: false }],
])('is "%s" when %s', (expectedStatus, _condition, { isOnline = true, ...fields }) => {
  const state = {
    access: 'granted',
    activeJobs: [{}],
    position: buildPosition(0),
    uploadResult: 'sent',
    ...fields,
  };

  expect(getSharingStatus(state, { currentTimeMs: CURRENT_TIME_MS, isOnline })).toBe(expectedStatus);
});
