import { getBackoffDelayMs } from '../timing';

const BACKOFF = { initialDelayMs: 1000, maxDelayMs: 60_000 };

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, 1000],
  [1, 2000],
  [5, 32_000],
  [6, 60_000],
  [5000, 60_000],
])('waits after retry %d for at most %d ms', (retryCount, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(1 - Number.EPSILON);

  expect(getBackoffDelayMs({ ...BACKOFF, retryCount })).toBe(expectedDelayMs);
});

test('shortens the delay by up to half at random', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getBackoffDelayMs({ ...BACKOFF, retryCount: 6 })).toBe(30_000);
});
