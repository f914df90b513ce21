import { createStore } from 'zustand/vanilla';
import { buildFix } from '../../../test/trackingFixtures';
import { createServerClock } from '../../offline/serverClock';
import { createPosition, selectSamples } from '../sampling';

const HOUR_MS = 3_600_000;

function createClock(clockOffsetMs = 0) {
  return createServerClock(createStore(() => ({ clockOffsetMs, clockVerifiedAtMs: Date.now() })));
}

function buildPosition(fields) {
  return createPosition(buildFix(fields), createClock());
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T10:00:00Z') }));

test.each([
  { offsetSeconds: 29, distanceM: 199, sampleCount: 0 },
  { offsetSeconds: 30, distanceM: 0, sampleCount: 1 },
  { offsetSeconds: 5, distanceM: 201, sampleCount: 1 },
  { offsetSeconds: -3600, distanceM: 0, sampleCount: 1 },
])('selects $sampleCount samples after $offsetSeconds s and $distanceM m', ({ sampleCount, ...fields }) => {
  expect(selectSamples([buildPosition(fields)], buildPosition())).toHaveLength(sampleCount);
});

test('measures the distance from the last sample, not from the last fix', () => {
  const positions = [0, 150, 300, 450].map((distanceM) => buildPosition({ distanceM }));

  expect(selectSamples(positions, null)).toEqual([positions[0], positions[2]]);
});

test('corrects a fix that is timed by a wrong phone clock', () => {
  expect(createPosition(buildFix(), createClock(HOUR_MS)).at).toBe('2027-01-08T11:00:00.000Z');
});

test('does not correct a fix that is timed by the satellites', () => {
  const fix = buildFix({ offsetSeconds: 3600 });

  expect(createPosition(fix, createClock(HOUR_MS)).at).toBe('2027-01-08T11:00:00.000Z');
});
